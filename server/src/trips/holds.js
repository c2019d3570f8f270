import { holdRefusal, OTHER_PARTY, REQUEST_MOVES, requestStatusAt } from '#core';
import { userById } from '../accounts/index.js';
import { paymentsOf } from '../payments/index.js';
import { lockRows } from '../platform/database/index.js';
import { announceRequest } from './events.js';
import { hasStatus, upcomingBookingsOf } from './fragments.js';
import { holdMail, releaseMail } from './warningMails.js';
import { moveRequests } from './moveRequests.js';
import { refuseIf } from './refusals.js';
import { holdOf } from './rows.js';

// A booking is on hold from when one party becomes unavailable until the other keeps or releases it.

const absenceOf = (role) => `${role}Absence`;

/** The accounts of a booking's parties, without one that was deleted. */
async function partiesTo(trx, request) {
  const driverId = trx
    .selectFrom('quotes')
    .select('driverId')
    .where('id', '=', request.bookedQuoteId);
  const passenger = await userById(trx, request.passengerId).executeTakeFirst();
  return [passenger, await userById(trx, driverId).executeTakeFirst()].filter(Boolean);
}

/**
 * Stores a party's absence, and tells both. `news` names the mail that each role gets, and
 * `stranded` is also the change that its reader hears of.
 */
async function changeHold(context, trx, request, role, absence, news) {
  const changes = { [absenceOf(role)]: absence };
  const stillHeld = absence ?? request[absenceOf(OTHER_PARTY[role])];
  const nextDeparture = [request.departAt, request.returnAt].find((at) => at > context.clock.now());
  changes.holdUntil = stillHeld ? nextDeparture : null;
  await trx.updateTable('requests').set(changes).where('seq', '=', request.seq).execute();

  const changed = { ...request, ...changes };
  for (const reader of await partiesTo(trx, request)) {
    const kind = news[reader.role];
    const hold = holdOf(reader.role, changed, changed.status);
    const change = kind === 'stranded' ? kind : 'hold';
    announceRequest(context, trx, [reader.id], changed, change, { hold });
    if (kind) await context.outbox.queue(trx, holdMail(context, kind, reader, changed));
  }
}

/** The status is checked again, for a row that was released while this waited for it. */
function lockUpcomingBookings({ clock }, trx, user) {
  const now = clock.now();
  return trx
    .selectFrom('requests')
    .selectAll()
    .where('seq', 'in', upcomingBookingsOf(trx, user, now).select('requests.seq'))
    .where(hasStatus(['booked'], now))
    .orderBy('seq')
    .$call(lockRows(trx))
    .execute();
}

/** Puts the bookings of a user, `{id, role}`, on hold. `ownNews` names a mail for that user. */
export async function holdBookingsOf(context, trx, user, ownNews) {
  const { role } = user;
  const news = { [OTHER_PARTY[role]]: 'stranded', [role]: ownNews };
  for (const request of await lockUpcomingBookings(context, trx, user)) {
    if (request[absenceOf(role)] === 'away') continue;
    await changeHold(context, trx, request, role, 'away', news);
  }
}

/** For a user who is available again: leaves each of their held bookings to the other's choice. */
export async function offerBookingsBack(context, trx, user) {
  const { role } = user;
  const news = { [OTHER_PARTY[role]]: 'returned', [role]: 'awaiting' };
  for (const request of await lockUpcomingBookings(context, trx, user)) {
    if (request[absenceOf(role)] !== 'away') continue;
    await changeHold(context, trx, request, role, 'back', news);
  }
}

function stateOf({ clock }, role, request) {
  const status = requestStatusAt(request, clock.now());
  return { status, hold: holdOf(role, request, status) };
}

/** `request` is held by `trx`. A booking that is not on hold is already kept. */
export async function keepBooking(context, trx, role, request) {
  const state = stateOf(context, role, request);
  if (state.status === 'booked' && !state.hold) return;
  refuseIf(holdRefusal('keep', role, state));
  const other = OTHER_PARTY[role];
  // While the other party also has a choice to make, the booking is not yet certain.
  const news = request[absenceOf(role)] ? {} : { [other]: 'kept' };
  await changeHold(context, trx, request, other, null, news);
}

/** Mails both parties of a booking that has just been released. */
export async function mailRelease(context, trx, request) {
  const payment = (await paymentsOf(trx, [request.bookedQuoteId])).get(request.bookedQuoteId);
  for (const reader of await partiesTo(trx, request)) {
    await context.outbox.queue(trx, releaseMail(context, reader, request, payment));
  }
}

/** `request` is held by `trx`. */
export async function releaseBooking(context, trx, role, request) {
  refuseIf(holdRefusal('release', role, stateOf(context, role, request)));
  await moveRequests(context, trx, REQUEST_MOVES.release, (update) =>
    update.where('seq', '=', request.seq),
  );
  await mailRelease(context, trx, request);
}
