import { sql } from 'kysely';
import { requestStatusAt } from '#core';
import { paymentOf, readBackSoon } from '../payments/index.js';
import { isAmong, nestedRows, prepared, transact } from '../platform/database/index.js';
import { notFound } from '../platform/errors.js';
import { announceRequest } from './events.js';
import { QUOTE_COLUMNS, unreadOnRequest } from './fragments.js';
import { findStagePage, receivedRequests } from './stages.js';
import { showOffer } from './views.js';

const ownQuote = nestedRows(QUOTE_COLUMNS);

const offersOf = (db, $) =>
  receivedRequests(db, { id: $('driverId'), seq: $('driverSeq') })
    .innerJoin('users', 'users.id', 'requests.passengerId')
    .selectAll('requests')
    .select((eb) => [
      'recipients.seenAt',
      ...['displayName', 'kind', 'phone', 'email', 'suspendedAt', 'deletedAt'],
      'own.status as ownStatus',
      unreadOnRequest($('driverId')).as('unreadMessages'),
      eb
        .selectFrom('quotes')
        .select(ownQuote.aggregate(db).as('rows'))
        .whereRef('quotes.seq', '=', 'own.seq')
        .as('quotes'),
    ]);

const idsOf = (driver) => ({ driverId: driver.id, driverSeq: driver.seq });
const selectOffer = prepared((db, $) => offersOf(db, $).where('requests.id', '=', $('id')));
const selectOffers = prepared((db, $) =>
  offersOf(db, $).where(isAmong(db, 'recipients.requestSeq', $('seqs'), 'bigint')),
);

async function show(db, row, now) {
  const [quote] = ownQuote.read(row.quotes);
  const payment = quote?.paymentMode === 'pay_now' ? await paymentOf(db, quote.id) : null;
  return showOffer({ request: row, passenger: row, quote, payment }, now);
}

export async function listOffers({ db, clock }, driver, { filter, cursor }) {
  const now = clock.now();
  const { seqs, nextCursor } = await findStagePage(db, driver, { stage: filter, cursor, now });
  const rows = await selectOffers(db, { seqs: JSON.stringify(seqs), ...idsOf(driver) });
  rows.sort((a, b) => seqs.indexOf(a.seq) - seqs.indexOf(b.seq));
  const offers = await Promise.all(rows.map((row) => show(db, row, now)));
  // An offer can move on between the two reads.
  return { items: offers.filter(({ stage }) => !filter || stage === filter), nextCursor };
}

export async function findOffer(db, driver, id) {
  const [row] = await selectOffer(db, { id, ...idsOf(driver) });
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
