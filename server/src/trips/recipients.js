import { sql } from 'kysely';
import { isAmong, jsonTable, prepared } from '../platform/database/index.js';

/**
 * Recipient rows are indexed by segment and then by driver. Led by driver alone, the index would make
 * a request to a thousand drivers write a thousand scattered pages; this way it touches only the
 * newest segment, and My Offers pays with one index probe for each segment.
 */
const SEGMENT_ROWS = 50_000;
export const segmentOf = ({ recipientsBefore }) => Math.floor(recipientsBefore / SEGMENT_ROWS);

const latestRequest = prepared((db) =>
  db
    .selectFrom('requests')
    .select(sql`"recipientsBefore" + "recipientCount"`.as('recipientsBefore'))
    .orderBy('seq', 'desc')
    .limit(1),
);

/** The `recipientsBefore` of the next request. */
export const recipientsSoFar = async (executor) =>
  (await latestRequest(executor))[0]?.recipientsBefore ?? 0;

/** Every segment that can have rows, as JSON for `inSegments`. */
export async function segmentsSoFar(executor) {
  // Requests sent at the same moment can leave the count a little behind, hence the spare segment.
  const newest = segmentOf({ recipientsBefore: await recipientsSoFar(executor) }) + 1;
  return JSON.stringify(Array.from({ length: newest + 1 }, (_, segment) => segment));
}

/** A condition on `recipients` that lets one driver's rows be found through the index. */
export const inSegments = (db, segments) => isAmong(db, 'recipients.segment', segments, 'integer');

const insertRecipients = prepared((db, $) =>
  db
    .insertInto('recipients')
    .columns(['requestSeq', 'segment', 'departAt', 'driverSeq'])
    .expression(
      sql`select cast(${$('requestSeq')} as bigint), cast(${$('segment')} as integer),
        cast(${$('departAt')} as bigint), cast(value as bigint) from ${jsonTable(db, $('driverSeqs'))}`,
    ),
);

export const storeRecipients = (trx, request, drivers) =>
  insertRecipients(trx, {
    requestSeq: request.seq,
    segment: segmentOf(request),
    departAt: request.departAt,
    driverSeqs: JSON.stringify(drivers.map(({ seq }) => seq).sort((a, b) => a - b)),
  });

/** A condition on `recipients`: the driver has neither opened nor skipped the request. */
export const untouched = sql`coalesce(recipients."seenAt", recipients."skippedAt") is null`;

const selectRecipients = prepared((db, $) =>
  db
    .selectFrom('recipients')
    .innerJoin('users', 'users.seq', 'recipients.driverSeq')
    .select(['users.id', untouched.as('untouched')])
    .where('requestSeq', '=', $('seq')),
);

/** A request's recipients, as `{id, untouched}`. */
export const recipientsOf = (executor, { seq }) => selectRecipients(executor, { seq });
