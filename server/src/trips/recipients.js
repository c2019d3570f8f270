import { sql } from 'kysely';
import { jsonTable, prepared } from '../platform/database/index.js';
import { literals } from './fragments.js';

/**
 * Recipient rows are indexed by batch and then by driver. Led by driver alone, the index would make
 * a request to a thousand drivers write a thousand scattered pages; this way it touches only the
 * newest batch, and My Offers pays with one index probe for each batch.
 */
const BATCH_ROWS = 50_000;
export const batchOf = ({ recipientsBefore }) => Math.floor(recipientsBefore / BATCH_ROWS);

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

/** A condition on `recipients` that finds one driver's rows through the index. */
export async function receivedBy(executor, driver) {
  // Requests sent at the same moment can leave the count a little behind, hence the spare batch.
  const newest = batchOf({ recipientsBefore: await recipientsSoFar(executor) }) + 1;
  const batches = Array.from({ length: newest + 1 }, (_, batch) => batch);
  return sql`recipients.batch in ${literals(batches)} and recipients."driverSeq" = ${driver.seq}`;
}

const insertRecipients = prepared((db, $) =>
  db
    .insertInto('recipients')
    .columns(['requestSeq', 'batch', 'departAt', 'driverSeq'])
    .expression(
      sql`select cast(${$('requestSeq')} as bigint), cast(${$('batch')} as integer),
        cast(${$('departAt')} as bigint), cast(value as bigint) from ${jsonTable(db, $('driverSeqs'))}`,
    ),
);

export const addRecipients = (trx, request, drivers) =>
  insertRecipients(trx, {
    requestSeq: request.seq,
    batch: batchOf(request),
    departAt: request.departAt,
    driverSeqs: JSON.stringify(drivers.map(({ seq }) => seq).sort((a, b) => a - b)),
  });

const selectRecipientIds = prepared((db, $) =>
  db
    .selectFrom('recipients')
    .innerJoin('users', 'users.seq', 'recipients.driverSeq')
    .select('users.id')
    .where('requestSeq', '=', $('seq')),
);

export const recipientIds = async (executor, request) =>
  (await selectRecipientIds(executor, request)).map(({ id }) => id);
