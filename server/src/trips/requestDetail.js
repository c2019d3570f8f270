import { readBackSoon } from '../payments/index.js';
import { coalesced, isAmong, nestedRows, prepared } from '../platform/database/index.js';
import { notFound } from '../platform/errors.js';
import { reviewOf } from '../reviews/index.js';
import { addBookings, COMPARED_COLUMNS, withDrivers } from './comparedQuotes.js';
import { seenCount } from './fragments.js';
import { showDetail } from './requestViews.js';
import { markQuotesSeen } from './seen.js';

const comparedQuotes = nestedRows(COMPARED_COLUMNS);

// One statement, so that the request and its quotes are from the same moment.
const selectDetails = prepared((db, $) =>
  db
    .selectFrom('requests')
    .selectAll()
    .select((eb) => [
      seenCount.as('seenCount'),
      withDrivers(eb.selectFrom('quotes'))
        .select(comparedQuotes.aggregate(db).as('rows'))
        .whereRef('quotes.requestId', '=', 'requests.id')
        .as('quotes'),
    ])
    .where(isAmong(db, 'id', $('ids'))),
);
const findDetail = coalesced(
  async (db, ids) => {
    const requests = await selectDetails(db, { ids: JSON.stringify(ids) });
    return ids.map((id) => requests.find((request) => request.id === id));
  },
  { size: 6 },
);

async function addBooking(context, detail) {
  await addBookings(context, context.db, [detail]);
  const { bookedQuote, quotes, status } = detail;
  detail.quotes = quotes.map((quote) => (quote.id === bookedQuote.id ? bookedQuote : quote));
  if (status === 'completed') detail.review = await reviewOf(context.db, bookedQuote.id);
  readBackSoon(context, detail.payment);
}

export async function readRequestDetail(context, passenger, id, { peek } = {}) {
  const { db, clock, settings } = context;
  const request = await findDetail(db, id);
  if (request?.passengerId !== passenger.id) throw notFound('request');
  const quotes = comparedQuotes.read(request.quotes).sort((a, b) => a.seq - b.seq);
  if (!peek) await markQuotesSeen(db, 'passengerSeen', quotes);

  const detail = showDetail(settings, request, quotes, clock.now());
  if (!peek) detail.newQuoteCount = 0;
  if (request.bookedQuoteId) await addBooking(context, detail);
  return detail;
}
