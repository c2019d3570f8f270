import { sql } from 'kysely';
import { unreadCount, upcomingBookingsOf } from './fragments.js';
import { untouched } from './recipients.js';
import { inStage, receivedRequests, stillAhead } from './stages.js';

const countWhere = (condition) => sql`count(*) filter (where ${condition})`;

async function driverCounts(db, driver, now) {
  return receivedRequests(db, driver)
    .where(await stillAhead(db, driver, now))
    .select([
      countWhere(sql`${untouched} and ${inStage('open', now)}`).as('unseenOffers'),
      countWhere(sql`own.seq is not null and ${inStage('accepted', now)}`).as('awaitingConfirmation'),
    ]);
}

const passengerCounts = (db) =>
  db.selectNoFrom([sql`0`.as('unseenOffers'), sql`0`.as('awaitingConfirmation')]);

export async function readActivity({ db, clock }, user) {
  const now = clock.now();
  const countsOf = user.role === 'driver' ? driverCounts : passengerCounts;
  const bookings = upcomingBookingsOf(db, user, now).select(sql`count(*)`.as('count'));
  return (await countsOf(db, user, now))
    .select([unreadCount(user.id).as('unreadMessages'), bookings.as('upcomingBookings')])
    .executeTakeFirst();
}
