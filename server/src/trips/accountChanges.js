import { LIVE_QUOTE_STATUSES, REQUEST_MOVES, requestStatusAt } from '#core';
import { announceQuote } from './events.js';
import { holdBookingsOf, offerBookingsBack } from './holds.js';
import { moveRequests, rejectQuotes } from './moveRequests.js';
import { eraseWordsOf, followRenaming } from './search.js';

// What becomes of trips when a user goes or comes back. Each runs in that change's transaction.

async function rejectQuotesOf(context, trx, driverId) {
  const now = context.clock.now();
  for (const quote of await rejectQuotes(trx, LIVE_QUOTE_STATUSES, 'driverId', driverId)) {
    const request = await trx
      .selectFrom('requests')
      .selectAll()
      .where('id', '=', quote.requestId)
      .executeTakeFirstOrThrow();
    announceQuote(context, trx, { ...request, status: requestStatusAt(request, now) }, quote);
  }
}

const cancelRequestsOf = (context, trx, passengerId) =>
  moveRequests(context, trx, REQUEST_MOVES.cancel, (update) =>
    update.where('passengerId', '=', passengerId).where('departAt', '>', context.clock.now()),
  );

const END_OPEN_WORK = { passenger: cancelRequestsOf, driver: rejectQuotesOf };

/** Ends a user's open requests or live quotes, and puts their bookings on hold. */
async function leave(context, trx, user, ownNews) {
  if (!(user.role in END_OPEN_WORK)) return;
  await END_OPEN_WORK[user.role](context, trx, user.id);
  await holdBookingsOf(context, trx, user, ownNews);
}

const isApproved = (trx, driverId) =>
  trx
    .selectFrom('driverProfiles')
    .select('userId')
    .where('userId', '=', driverId)
    .where('status', '=', 'approved')
    .executeTakeFirst();

/** A driver whose approval was withdrawn before their suspension is still away after it. */
async function comeBack(context, trx, user) {
  if (user.role === 'passenger' || (await isApproved(trx, user.id))) {
    await offerBookingsBack(context, trx, user);
  }
}

async function eraseStopLines(trx, passengerId) {
  const requests = await trx
    .selectFrom('requests')
    .select(['seq', 'stops'])
    .where('passengerId', '=', passengerId)
    .where('stops', '!=', '[]')
    .execute();
  for (const request of requests) {
    const stops = JSON.stringify(
      JSON.parse(request.stops).map((stop) => ({ ...stop, detail: null })),
    );
    await trx.updateTable('requests').set({ stops }).where('seq', '=', request.seq).execute();
  }
}

/** Erases what a user wrote in requests and quotes, and the favourites whom they chose. */
async function eraseTextOf(trx, { id }) {
  await trx
    .updateTable('requests')
    .set({ fromDetail: null, toDetail: null, note: '', travelNumber: null })
    .set({ guestName: null, guestPhone: null, driverIds: null, bodyHash: null })
    .where('passengerId', '=', id)
    .execute();
  await eraseStopLines(trx, id);
  await trx.updateTable('quotes').set({ message: '' }).where('driverId', '=', id).execute();
}

export function followAccounts(context) {
  const { hooks } = context;
  const onLeaving = (trx, user) => leave(context, trx, user);
  hooks.accountEdited.push(followRenaming);
  hooks.suspended.push(onLeaving);
  hooks.deleted.push(onLeaving, eraseTextOf, eraseWordsOf);
  hooks.driverRejected.push((trx, id) => leave(context, trx, { id, role: 'driver' }, 'unapproved'));
  hooks.restored.push((trx, user) => comeBack(context, trx, user));
  hooks.driverApproved.push((trx, id) => comeBack(context, trx, { id, role: 'driver' }));
}
