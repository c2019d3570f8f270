import { isActive } from '../accounts/index.js';
import { prepared } from '../platform/database/index.js';
import { notFound } from '../platform/errors.js';
import { englishTitle, HEADING_COLUMNS, headingOf } from '../trips/index.js';

// A thread is not stored: it exists between a request's passenger and each driver who has quoted.

const threadWithPeer = prepared((db, $) =>
  db
    .selectFrom('quotes')
    .innerJoin('requests', 'requests.id', 'quotes.requestId')
    .innerJoin('users as peer', (join) =>
      join.on('peer.id', '=', (eb) =>
        eb
          .case()
          .when('requests.passengerId', '=', $('userId'))
          .then(eb.ref('quotes.driverId'))
          .when('quotes.driverId', '=', $('userId'))
          .then(eb.ref('requests.passengerId'))
          .end(),
      ),
    )
    .select(HEADING_COLUMNS)
    .select(['peer.id', 'peer.displayName', 'peer.suspendedAt', 'peer.deletedAt'])
    .where('quotes.requestId', '=', $('requestId'))
    .where('quotes.driverId', '=', $('driverId')),
);

/** The `threadReply` and `peerId` of a thread that the user is a party to. */
export async function openThread(executor, user, { requestId, driverId }) {
  const [row] = await threadWithPeer(executor, { requestId, driverId, userId: user.id });
  if (!row) throw notFound('chat');
  const trip = headingOf(row);
  return {
    peerId: row.id,
    thread: {
      requestId,
      driverId,
      peerName: row.displayName,
      peerAvailable: isActive(row),
      tripTitle: englishTitle(trip),
      trip,
    },
  };
}
