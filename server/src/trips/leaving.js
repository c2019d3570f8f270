import { sql } from 'kysely';
import { LIVE_QUOTE_STATUSES, REQUEST_MOVES, requestStatusAt } from '#core';
import { userById } from '../accounts/index.js';
import { moveRequests, rejectLiveQuotes } from './closeRequests.js';
import { announceQuote, announceRequest } from './events.js';
import { literals, upcomingBookingsOf } from './fragments.js';
import { strandedMail } from './mails.js';
import { GUEST_DETAILS, PRIVATE_LINES } from './views.js';

// What trips do when a user or a vehicle goes. Each runs in the caller's transaction, after the
// user's or vehicle's own row has been changed: a quote sent at that moment contends on that row.

async function rejectQuotesOf(context, trx, driver, now) {
  for (const quote of await rejectLiveQuotes(trx, 'driverId', driver.id)) {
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
 * For suspension and deletion: cancels a user's open requests, rejects their live quotes, and gives
 * the other party to each upcoming booking a notice and an e-mail. `user` has `id` and `role`.
 */
export async function closeTripsOf(context, trx, user) {
  const now = context.clock.now();
  await moveRequests(context, trx, REQUEST_MOVES.cancel, (update) =>
    update.where('passengerId', '=', user.id).where('departAt', '>', now),
  );
  await rejectQuotesOf(context, trx, user, now);
  await warnOtherParties(context, trx, user, now);
}

/** For deletion: erases what a user wrote in requests and quotes. */
export async function eraseTripTextOf(trx, userId) {
  await trx
    .updateTable('requests')
    .set({ ...PRIVATE_LINES, ...GUEST_DETAILS, searchText: '' })
    .where('passengerId', '=', userId)
    .execute();
  await trx.updateTable('quotes').set({ message: '' }).where('driverId', '=', userId).execute();
}

/** Whether a vehicle, as `{id, driverId}`, is on a live quote or an upcoming booking. */
export async function isVehicleInUse({ clock }, executor, vehicle) {
  const use = await executor
    .selectFrom('quotes')
    .innerJoin('requests', 'requests.id', 'quotes.requestId')
    .select(sql`1`.as('found'))
    .where('quotes.driverId', '=', vehicle.driverId)
    .where('quotes.status', 'in', literals([...LIVE_QUOTE_STATUSES, 'booked']))
    .where('quotes.vehicleId', '=', vehicle.id)
    .where('requests.departAt', '>', clock.now())
    .limit(1)
    .executeTakeFirst();
  return Boolean(use);
}
