import { sql } from 'kysely';
import { readPage } from '../platform/paging.js';
import { hasStatus } from './fragments.js';
import { receivedBy } from './recipients.js';

// Which of a driver's offers are at each of `offerStanding`'s stages. Each stage is found through
// an index that keeps the rest of a long history unread.

/** The requests that a driver received, each with that driver's own quote as `own`. */
export const receivedRequests = (db, driver) =>
  db
    .selectFrom('recipients')
    .innerJoin('requests', 'requests.seq', 'recipients.requestSeq')
    .leftJoin('quotes as own', (join) =>
      join.onRef('own.requestId', '=', 'requests.id').on('own.driverId', '=', driver.id),
    )
    .where('recipients.driverSeq', '=', driver.seq);

/** Those of `receivedRequests` that have not departed yet. */
export const stillAhead = async (db, driver, now) =>
  sql`${await receivedBy(db, driver)} and recipients."departAt" > ${now}`;

/** A condition on `requests` and `own`. */
export function inStage(stage, now) {
  const open = hasStatus(['open'], now);
  return {
    open: sql`${open} and (own.status is null or own.status = 'withdrawn')`,
    quoted: sql`own.status = 'sent' and ${open}`,
    accepted: sql`own.status = 'accepted' and ${open}`,
    booked: sql`own.status = 'booked'`,
    closed: sql`own.status is distinct from 'booked'
      and (not ${open} or own.status in ('rejected', 'declined'))`,
  }[stage];
}

/** Where a stage's offers are looked for, and the columns that put the newest first there. */
async function candidates(db, driver, stage, now) {
  if (['quoted', 'accepted', 'booked'].includes(stage)) {
    const quoted = db
      .selectFrom('quotes as own')
      .innerJoin('requests', 'requests.seq', 'own.requestSeq')
      .where('own.driverId', '=', driver.id);
    return [quoted, ['own.requestSeq']];
  }
  const received = receivedRequests(db, driver);
  return stage === 'open'
    ? [received.where(await stillAhead(db, driver, now)), ['recipients.requestSeq']]
    : [received.where(await receivedBy(db, driver)), ['recipients.batch', 'recipients.requestSeq']];
}

/** One page of the offers at a stage, or of all, as the `seqs` of their requests. */
export async function findStagePage(db, driver, { stage, cursor, now }) {
  const [offers, order] = await candidates(db, driver, stage, now);
  const query = offers.select(order).$if(stage !== null, (all) => all.where(inStage(stage, now)));
  const keys = Object.fromEntries(order.map((column) => [column, 'number']));
  const { rows, nextCursor } = await readPage(query, { cursor, keys });
  return { seqs: rows.map(({ requestSeq }) => requestSeq), nextCursor };
}
