import { sql } from 'kysely';
import { offerStage, QUOTE_STATUSES, REQUEST_MOVES, REQUEST_STATUSES } from '#core';
import { readPage } from '../platform/paging.js';
import { asFilter, hasStatus, literals, statusAt } from './fragments.js';
import { inSegments, segmentsSoFar } from './recipients.js';

// Which of a driver's offers are at each of `offerStage`'s stages. Each stage is found through an
// index that keeps the rest of a long history unread.

const EVERY_STATE = REQUEST_STATUSES.flatMap((requestStatus) =>
  [null, ...QUOTE_STATUSES].flatMap((quoteStatus) =>
    [true, false].map((approved) => ({ requestStatus, quoteStatus, approved })),
  ),
);
const statesAt = (stage) => EVERY_STATE.filter((state) => offerStage(state).stage === stage);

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
export const stillAhead = (db, segments, now) =>
  sql`${inSegments(db, segments)} and recipients."departAt" > ${now}`;

/** A condition on `requests` and `own`: the offer is at this stage for some driver, approved or not. */
export function inStage(stage, now) {
  const states = statesAt(stage).map((at) => `${at.requestStatus} ${at.quoteStatus}`);
  const state = sql`${statusAt(now)} || ' ' || coalesce(own.status, 'null')`;
  return asFilter(sql`${state} in ${literals([...new Set(states)])}`);
}

/** Of `recipients` and `own`. A quote sent after a skip undoes it. */
export const skipped = sql`coalesce(recipients."skippedAt", -1) >= coalesce(own."sentAt", 0)`;

export const quotedOffers = (db, driver, quoteStatus) =>
  db
    .selectFrom('quotes as own')
    .innerJoin('requests', 'requests.seq', 'own.requestSeq')
    .where('own.driverId', '=', driver.id)
    .where('own.status', '=', sql.lit(quoteStatus));

function agenda(db, driver, when, now) {
  const booked = quotedOffers(db, driver, 'booked');
  if (when === 'past') {
    const order = ['own.lastDeparture', 'own.requestSeq'];
    return { offers: booked.where(hasStatus(['completed'], now)), order };
  }
  const offers = booked
    .where('own.lastDeparture', '>', now - REQUEST_MOVES.complete.afterDeparture)
    .where(hasStatus(['booked'], now));
  return { offers, order: ['requests.departAt', 'own.requestSeq'], direction: 'asc' };
}

/** Where a stage's `offers` are looked for, and the columns that `order` them there. */
async function candidates(db, driver, { filter, when }, now) {
  if (filter === 'booked' && when) return agenda(db, driver, when, now);
  const received = receivedRequests(db, driver);
  if (filter === 'open') {
    const offers = received
      .where(stillAhead(db, await segmentsSoFar(db), now))
      .where(sql`not ${skipped}`);
    return { offers, order: ['recipients.requestSeq'] };
  }
  if (filter === null || filter === 'closed') {
    const offers = received.where(inSegments(db, await segmentsSoFar(db)));
    return { offers, order: ['recipients.segment', 'recipients.requestSeq'] };
  }
  const [{ quoteStatus }] = statesAt(filter);
  return { offers: quotedOffers(db, driver, quoteStatus), order: ['own.requestSeq'] };
}

/** One page of an `offerListQuery`, as the `requestIds` of its offers. */
export async function findOfferPage(db, driver, query, now) {
  const { offers, order, direction } = await candidates(db, driver, query, now);
  const atStage = offers
    .select(['requests.id', ...order])
    .$if(query.filter !== null, (all) => all.where(inStage(query.filter, now)));
  const keys = Object.fromEntries(order.map((column) => [column, 'number']));
  const { rows, nextCursor } = await readPage(atStage, { cursor: query.cursor, keys, direction });
  return { requestIds: rows.map(({ id }) => id), nextCursor };
}
