import { sql } from 'kysely';
import { requestStatusAt } from '#core';
import {
  coalesced,
  ignoreStorageTrouble,
  isAmong,
  jsonRecords,
  prepared,
  retryingDeadlocks,
} from '../platform/database/index.js';
import { announceRequest } from './events.js';
import { seenCount, STATUS_COLUMNS } from './fragments.js';
import { shownSeenCount } from './requestViews.js';

// Who has opened what. No mark holds the request's row, so a crowd of drivers delays no booking.

/** Sets `mark`, `passengerSeen` or `driverSeen`, on those of some quotes' rows that lack it. */
export async function markQuotesSeen(db, mark, quotes) {
  const seqs = quotes.filter((quote) => !quote[mark]).map(({ seq }) => seq);
  if (!seqs.length) return;
  const update = db
    .updateTable('quotes')
    .set({ [mark]: 1 })
    .where(isAmong(db, 'seq', JSON.stringify(seqs), 'bigint'));
  await retryingDeadlocks(() => update.execute()).catch(ignoreStorageTrouble);
}

const OPENING = { request: 'bigint', driver: 'bigint', now: 'bigint' };

const storeOpenings = prepared((db, $) =>
  db
    .updateTable('recipients')
    .set({ seenAt: sql`opened.now` })
    .from(jsonRecords(db, $('openings'), OPENING).as('opened'))
    .whereRef('requestSeq', '=', 'opened.request')
    .whereRef('driverSeq', '=', 'opened.driver')
    .where('seenAt', 'is', null)
    .returning('requestSeq'),
);

const countOpenings = prepared((db, $) =>
  db
    .selectFrom('requests')
    .select(['id', 'passengerId', ...STATUS_COLUMNS, seenCount.as('opened')])
    .select(sql`(select count(*) from quotes where "requestId" = requests.id)`.as('quoted'))
    .where(isAmong(db, 'seq', $('seqs'), 'bigint')),
);

/** Stores that a driver opened a request, given as an `OPENING`, and tells its passenger the count. */
export const markOfferSeen = coalesced(
  async (context, openings) => {
    const { db, clock } = context;
    const stored = await retryingDeadlocks(() =>
      storeOpenings(db, { openings: JSON.stringify(openings) }),
    ).catch(ignoreStorageTrouble);
    if (!stored) return [];
    // Counted after the commit, so that the last count includes every other process's.
    const seqs = JSON.stringify([...new Set(stored.map(({ requestSeq }) => requestSeq))]);
    for (const request of await countOpenings(db, { seqs })) {
      const current = { id: request.id, status: requestStatusAt(request, clock.now()) };
      announceRequest(context, db, [request.passengerId], current, 'seen', {
        seenCount: shownSeenCount(request.opened, request.quoted),
      });
    }
    return [];
  },
  { size: 200 },
);
