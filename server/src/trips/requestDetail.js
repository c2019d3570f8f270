import { sql } from 'kysely';
import { DOCUMENT_TYPES, PUBLIC_DOCUMENTS } from '#core';
import { paymentOf, readBackSoon } from '../payments/index.js';
import { batched, isAmong, nestedRows, prepared } from '../platform/database/index.js';
import { notFound } from '../platform/errors.js';
import { reviewOf } from '../reviews/index.js';
import { QUOTE_COLUMNS } from './fragments.js';
import { showDetail } from './views.js';

const verifiedExpiry = (type) =>
  sql`(select coalesce("expiresOn", '') from documents
    where documents."driverId" = quotes."driverId" and documents.type = ${sql.lit(type)}
    ${DOCUMENT_TYPES[type].of === 'vehicle' ? sql`and documents."vehicleId" = quotes."vehicleId"` : sql``}
    and verified = 1 limit 1)`;

const comparedQuotes = nestedRows({
  ...QUOTE_COLUMNS,
  driverName: 'users.displayName',
  photoFileId: 'driverProfiles.photoFileId',
  ratingSum: 'driverProfiles.ratingSum',
  ratingCount: 'driverProfiles.ratingCount',
  recommendations: 'driverProfiles.recommendations',
  driverStatus: 'driverProfiles.status',
  favourite: sql`(select 1 from favourites where favourites."passengerId" = requests."passengerId"
    and favourites."driverId" = quotes."driverId")`,
  unreadMessages: sql`(select count(*) from messages
    where messages."recipientId" = requests."passengerId" and messages."requestId" = requests.id
    and messages."driverId" = quotes."driverId" and messages."readAt" is null)`,
  ...Object.fromEntries(PUBLIC_DOCUMENTS.map((type) => [type, verifiedExpiry(type)])),
});

// One statement, so that the request and its quotes are from the same moment.
const selectDetails = prepared((db, $) =>
  db
    .selectFrom('requests')
    .selectAll()
    .select((eb) =>
      eb
        .selectFrom('quotes')
        .innerJoin('users', 'users.id', 'quotes.driverId')
        .innerJoin('driverProfiles', 'driverProfiles.userId', 'quotes.driverId')
        .select(comparedQuotes.aggregate(db).as('rows'))
        .whereRef('quotes.requestId', '=', 'requests.id')
        .as('quotes'),
    )
    .where(isAmong(db, 'id', $('ids'))),
);
const findDetail = batched(
  async (db, ids) => {
    const requests = await selectDetails(db, { ids: JSON.stringify(ids) });
    return ids.map((id) => requests.find((request) => request.id === id));
  },
  { size: 6 },
);

/** Adds what a booking brings to a detail: the driver's contacts, the payment and the review. */
async function addBooking(context, detail) {
  const { db } = context;
  const quote = detail.quotes.find(({ id }) => id === detail.bookedQuoteId);
  const contacts = db
    .selectFrom('users')
    .select(['phone', 'email'])
    .where('id', '=', quote.driverId);
  Object.assign(quote.driver, await contacts.executeTakeFirst());
  if (quote.paymentMode === 'pay_now') detail.payment = await paymentOf(db, quote.id);
  if (detail.status === 'completed') detail.review = await reviewOf(db, quote.id);
  readBackSoon(context, detail.payment);
}

export async function readRequestDetail(context, passenger, id) {
  const { db, clock } = context;
  const request = await findDetail(db, id);
  if (request?.passengerId !== passenger.id) throw notFound('request');
  const quotes = comparedQuotes.read(request.quotes).sort((a, b) => a.seq - b.seq);

  const detail = showDetail(request, quotes, clock.now());
  if (request.bookedQuoteId) await addBooking(context, detail);
  return detail;
}
