import { sql } from 'kysely';
import { upcomingBookingsOf } from './fragments.js';
import { inStage, receivedRequests, stillAhead } from './stages.js';

const count = sql`count(*)`;
const countWhere = (condition) => sql`count(*) filter (where ${condition})`;

async function driverCounts(db, driver, now) {
  return receivedRequests(db, driver)
    .where(await stillAhead(db, driver, now))
    .select([
      countWhere(sql`${inStage('open', now)} and "seenAt" is null`).as('unseenOffers'),
      countWhere(inStage('accepted', now)).as('awaitingConfirmation'),
      countWhere(inStage('booked', now)).as('upcomingBookings'),
    ]);
}

const passengerCounts = (db, passenger, now) =>
  upcomingBookingsOf(db, passenger, now).select([
    sql`0`.as('unseenOffers'),
    sql`0`.as('awaitingConfirmation'),
    count.as('upcomingBookings'),
  ]);

export async function readActivity({ db, clock }, user) {
  const countsOf = user.role === 'driver' ? driverCounts : passengerCounts;
  const unread = db
    .selectFrom('messages')
    .select(count.as('count'))
    .where('recipientId', '=', user.id)
    .where('readAt', 'is', null);
  const counts = await countsOf(db, user, clock.now());
  return counts.select(unread.as('unreadMessages')).executeTakeFirst();
}
