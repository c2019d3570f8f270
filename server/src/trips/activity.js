import { sql } from 'kysely';
import { prepared } from '../platform/database/index.js';
import { unreadCount, upcomingBookingsOf } from './fragments.js';
import { segmentsSoFar, untouched } from './recipients.js';
import { inStage, quotedOffers, receivedRequests, stillAhead } from './stages.js';

const counted = (query, name) => query.select(sql`count(*)`.as('count')).as(name);

function driverCounts(db, $) {
  const [driver, now] = [{ id: $('id'), seq: $('seq') }, $('now')];
  const unseen = receivedRequests(db, driver)
    .where(stillAhead(db, $('segments'), now))
    .where(untouched)
    .where(inStage('open', now));
  const accepted = quotedOffers(db, driver, 'accepted').where(inStage('accepted', now));
  return [counted(unseen, 'unseenOffers'), counted(accepted, 'awaitingConfirmation')];
}

const passengerCounts = () => [sql`0`.as('unseenOffers'), sql`0`.as('awaitingConfirmation')];

const activityOf = (role, ownCounts) =>
  prepared((db, $) =>
    db.selectNoFrom([
      ...ownCounts(db, $),
      unreadCount($('id')).as('unreadMessages'),
      counted(upcomingBookingsOf(db, { id: $('id'), role }, $('now')), 'upcomingBookings'),
    ]),
  );
const SELECT = {
  driver: activityOf('driver', driverCounts),
  passenger: activityOf('passenger', passengerCounts),
};

export async function readActivity({ db, clock }, { id, seq, role }) {
  const segments = role === 'driver' ? await segmentsSoFar(db) : null;
  return (await SELECT[role](db, { id, seq, segments, now: clock.now() }))[0];
}
