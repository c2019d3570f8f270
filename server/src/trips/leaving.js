import { sql } from 'kysely';
import { LIVE_QUOTE_STATUSES, REQUEST_MOVES, requestStatusAt } from '#core';
import { userById } from '../accounts/index.js';
import { conflict } from '../platform/errors.js';
import { moveRequests, rejectLiveQuotes } from './closeRequests.js';
import { announceQuote, announceRequest } from './events.js';
import { literals, upcomingBookingsOf } from './fragments.js';
import { strandedMail } from './mails.js';
import { eraseWordsOf } from './search.js';
import { GUEST_DETAILS, PRIVATE_LINES } from './views.js';

// What becomes of trips when a user or a vehicle goes. Each runs in that change's transaction.

async function rejectQuotesOf(context, trx, driverId) {
  const now = context.clock.now();
  for (const quote of await rejectLiveQuotes(trx, 'driverId', driverId)) {
    const request = await trx
      .selectFrom('requests')
      .selectAll()
      .where('id', '=', quote.requestId)
      .executeTakeFirstOrThrow();
    announceQuote(context, trx, { ...request, status: requestStatusAt(request, now) }, quote);
  }
}

async function warnOtherParties(context, trx, user, now) {
  const bookings = await upcomingBookingsOf(trx, user, now)
    .selectAll('requests')
    .select('quotes.driverId')
    .execute();
  for (const booking of bookings) {
    const otherId = user.role === 'driver' ? booking.passengerId : booking.driverId;
    const other = await userById(trx, otherId).executeTakeFirst();
    if (!other) continue;
    announceRequest(context, trx, [other.id], booking, 'stranded');
    await context.outbox.queue(trx, strandedMail(context.settings, other, booking));
  }
}

/**
 * For suspension, deletion and lost approval: cancels a user's open requests, rejects their live
 * quotes, and gives the other party to each upcoming booking a notice and an e-mail. `user` has `id`
 * and `role`.
 */
async function closeTripsOf(context, trx, user) {
  const now = context.clock.now();
  await moveRequests(context, trx, REQUEST_MOVES.cancel, (update) =>
    update.where('passengerId', '=', user.id).where('departAt', '>', now),
  );
  await rejectQuotesOf(context, trx, user.id);
  await warnOtherParties(context, trx, user, now);
}

/** For deletion: erases what a user wrote in requests and quotes. */
async function eraseTripTextOf(trx, userId) {
  await trx
    .updateTable('requests')
    .set({ ...PRIVATE_LINES, ...GUEST_DETAILS })
    .where('passengerId', '=', userId)
    .execute();
  await trx.updateTable('quotes').set({ message: '' }).where('driverId', '=', userId).execute();
}

async function keepVehicleInUse({ clock }, executor, driverId, vehicleId) {
  const use = await executor
    .selectFrom('quotes')
    .innerJoin('requests', 'requests.id', 'quotes.requestId')
    .select(sql`1`.as('found'))
    .where('quotes.driverId', '=', driverId)
    .where('quotes.status', 'in', literals([...LIVE_QUOTE_STATUSES, 'booked']))
    .where('quotes.vehicleId', '=', vehicleId)
    .where('requests.departAt', '>', clock.now())
    .limit(1)
    .executeTakeFirst();
  if (use) {
    throw conflict('vehicle_in_use', 'This vehicle is on a live quote or an upcoming booking');
  }
}

export function followLeavers(context) {
  const { hooks } = context;
  const closeTrips = (trx, user) => closeTripsOf(context, trx, user);
  hooks.suspended.push(closeTrips);
  hooks.deleted.push(closeTrips, (trx, user) => eraseTripTextOf(trx, user.id), eraseWordsOf);
  hooks.driverRejected.push((trx, driverId) => closeTrips(trx, { id: driverId, role: 'driver' }));
  hooks.removingVehicle.push((trx, ...vehicle) => keepVehicleInUse(context, trx, ...vehicle));
}
