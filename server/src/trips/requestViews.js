import { isLiveQuote, payNowRefusal, quoteFits, requestStatusAt } from '#core';
import { showCard } from '../drivers/index.js';
import { papersDayOf, papersOn, tripOf } from './rows.js';
import { showQuote, showWholeTrip } from './views.js';

// A request as its passenger sees it.

const lowestPrice = (quotes) =>
  quotes.reduce((lowest, { priceCents }) => Math.min(lowest ?? priceCents, priceCents), null);

const fits = ({ vehicleSeats: seats, vehicleLuggage: luggage, vehicleCount, childSeats }, trip) =>
  quoteFits({ vehicle: { seats, luggage }, vehicleCount, childSeats }, trip);

/** A `requestReply`, apart from what a booking adds. `quotes` have the `TALLIED_COLUMNS`. */
export function showRequest(request, quotes, now) {
  const status = requestStatusAt(request, now);
  const live = status === 'open' ? quotes.filter((quote) => isLiveQuote(quote.status)) : [];
  const booked = quotes.filter((quote) => quote.status === 'booked' && status !== 'cancelled');
  return Object.assign(showWholeTrip(tripOf(request), status), {
    driverIds: JSON.parse(request.driverIds),
    moreAreas: JSON.parse(request.moreAreas),
    recipientCount: request.recipientCount,
    addedCount: request.addedCount,
    quoteCount: quotes.filter((quote) => quote.status !== 'withdrawn').length,
    newQuoteCount: live.filter((quote) => !quote.passengerSeen).length,
    acceptedCount: live.filter((quote) => quote.status === 'accepted').length,
    priceCents: lowestPrice([...booked, ...live]),
    fittingPriceCents: lowestPrice([...booked, ...live.filter((quote) => fits(quote, request))]),
    unreadMessages: request.unreadMessages ?? 0,
    bookedQuote: null,
    payment: null,
  });
}

/** A `comparedQuoteReply`, from a row of `COMPARED_COLUMNS`. */
export function showComparedQuote(settings, quote, request, requestStatus) {
  const reply = showQuote(quote, request.id, requestStatus);
  reply.driver = showCard({
    userId: quote.driverId,
    displayName: quote.driverName,
    photoFileId: quote.photoFileId,
    ratingSum: quote.ratingSum,
    ratingCount: quote.ratingCount,
    recommendations: quote.recommendations,
    languages: quote.languages,
    status: quote.driverStatus,
  });
  reply.driver.favourite = quote.favourite === 1;
  reply.papers = papersOn(request.papersDay, quote);
  reply.payNow = !payNowRefusal({
    payLater: reply.payLater,
    paypalSetUp: settings.paypal,
    hasPaypalId: quote.hasPaypalId,
  });
  reply.unreadMessages = quote.unreadMessages;
  return reply;
}

/** A `requestDetailReply`, apart from what a booking adds. */
export function showDetail(settings, request, quotes, now) {
  const detail = showRequest(request, quotes, now);
  const travel = { id: request.id, papersDay: papersDayOf(request) };
  detail.unreadMessages = quotes.reduce((sum, quote) => sum + quote.unreadMessages, 0);
  detail.seenCount = shownSeenCount(request.seenCount, quotes.length);
  detail.quotes = quotes.map((quote) => showComparedQuote(settings, quote, travel, detail.status));
  detail.review = null;
  return detail;
}

/** A driver can quote straight from the event, without opening the request. */
export const shownSeenCount = (opened, quoted) => Math.max(opened, quoted);
