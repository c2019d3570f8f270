import { sql } from 'kysely';
import { upcomingBookingsOf } from './fragments.js';
import { inStage, receivedRequests } from './offers.js';

const count = (query) => query.select(sql`count(*)`.as('count'));

export async function readActivity({ db, clock }, user) {
  const now = clock.now();
  const counts = {
    unseenOffers: sql`0`,
    awaitingConfirmation: sql`0`,
    unreadMessages: count(
      db.selectFrom('messages').where('recipientId', '=', user.id).where('readAt', 'is', null),
    ),
    upcomingBookings: count(upcomingBookingsOf(db, user, now)),
  };
  if (user.role === 'driver') {
    const offers = receivedRequests(db, user);
    const open = await inStage(db, user, 'open', now);
    const accepted = await inStage(db, user, 'accepted', now);
    counts.unseenOffers = count(offers.where(open).where('seenAt', 'is', null));
    counts.awaitingConfirmation = count(offers.where(accepted));
  }
  return db
    .selectNoFrom(Object.entries(counts).map(([name, query]) => query.as(name)))
    .executeTakeFirst();
}
