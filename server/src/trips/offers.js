import { sql } from 'kysely';
import { requestStatusAt } from '#core';
import { paymentOf, readBackSoon } from '../payments/index.js';
import { nestedRows, prepared, transact } from '../platform/database/index.js';
import { notFound } from '../platform/errors.js';
import { readPage } from '../platform/paging.js';
import { announceRequest } from './events.js';
import { hasStatus, QUOTE_COLUMNS, unreadOnRequest } from './fragments.js';
import { receivedBy } from './recipients.js';
import { showOffer } from './views.js';

const ownQuote = nestedRows(QUOTE_COLUMNS);
const NEWEST_FIRST = { 'recipients.batch': 'number', 'recipients.requestSeq': 'number' };

/** The requests that a driver received, each with that driver's own quote as `own`. */
export const receivedRequests = (db, driver) =>
  db
    .selectFrom('recipients')
    .innerJoin('requests', 'requests.seq', 'recipients.requestSeq')
    .leftJoin('quotes as own', (join) =>
      join.onRef('own.requestId', '=', 'requests.id').on('own.driverId', '=', driver.id),
    )
    .where('recipients.driverSeq', '=', driver.seq);

const offersOf = (db, driver) =>
  receivedRequests(db, driver)
    .innerJoin('users', 'users.id', 'requests.passengerId')
    .selectAll('requests')
    .select((eb) => [
      ...['batch', 'requestSeq', 'seenAt'].map((column) => `recipients.${column}`),
      ...['displayName', 'kind', 'phone', 'email', 'suspendedAt', 'deletedAt'],
      'own.status as ownStatus',
      unreadOnRequest(driver.id).as('unreadMessages'),
      eb
        .selectFrom('quotes')
        .select(ownQuote.aggregate(db).as('rows'))
        .whereRef('quotes.seq', '=', 'own.seq')
        .as('quotes'),
    ]);

/** `offerStanding`'s stages as conditions. Those with a quote are found from the driver's quotes. */
export async function inStage(db, driver, stage, now) {
  const open = hasStatus(['open'], now);
  if (stage === 'booked') return sql`own.status = 'booked'`;
  if (stage === 'quoted') return sql`own.status = 'sent' and ${open}`;
  if (stage === 'accepted') return sql`own.status = 'accepted' and ${open}`;

  const received = await receivedBy(db, driver);
  if (stage === 'open')
    return sql`${received} and ${open} and (own.status is null or own.status = 'withdrawn')`;
  if (stage === 'closed') {
    return sql`${received} and own.status is distinct from 'booked'
      and (not ${open} or own.status in ('rejected', 'declined'))`;
  }
  return received;
}

async function show(db, row, now) {
  const [quote] = ownQuote.read(row.quotes);
  const payment = quote?.paymentMode === 'pay_now' ? await paymentOf(db, quote.id) : null;
  return showOffer({ request: row, passenger: row, quote, payment }, now);
}

export async function listOffers({ db, clock }, driver, { filter, cursor }) {
  const now = clock.now();
  const query = offersOf(db, driver).where(await inStage(db, driver, filter, now));
  const { rows, nextCursor } = await readPage(query, { cursor, keys: NEWEST_FIRST });
  return { items: await Promise.all(rows.map((row) => show(db, row, now))), nextCursor };
}

const selectOffer = prepared((db, $) =>
  offersOf(db, { id: $('driverId'), seq: $('driverSeq') }).where('requests.id', '=', $('id')),
);

export async function findOffer(db, driver, id) {
  const [row] = await selectOffer(db, { id, driverId: driver.id, driverSeq: driver.seq });
  if (!row) throw notFound('request');
  return row;
}

const markSeen = (context, driver, request, now) =>
  transact(context.db, async (trx) => {
    const { numUpdatedRows } = await trx
      .updateTable('recipients')
      .set({ seenAt: now })
      .where('requestSeq', '=', request.seq)
      .where('driverSeq', '=', driver.seq)
      .where('seenAt', 'is', null)
      .executeTakeFirst();
    if (!numUpdatedRows) return;
    const counted = await trx
      .updateTable('requests')
      .set({ seenCount: sql`"seenCount" + 1` })
      .where('seq', '=', request.seq)
      .returning(['id', 'status', 'departAt'])
      .executeTakeFirst();
    const current = { id: counted.id, status: requestStatusAt(counted, now) };
    announceRequest(context, trx, [request.passengerId], current, 'seen');
  });

export async function openOffer(context, driver, id) {
  const now = context.clock.now();
  const row = await findOffer(context.db, driver, id);
  if (row.seenAt === null) await markSeen(context, driver, row, now);
  const offer = await show(context.db, { ...row, seenAt: row.seenAt ?? now }, now);
  readBackSoon(context, offer.payment);
  return offer;
}
