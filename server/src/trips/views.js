import {
  isLiveQuote,
  offerStage,
  paperState,
  PUBLIC_DOCUMENTS,
  quoteStatusUnder,
  requestStatusAt,
} from '#core';
import { isActive } from '../accounts/index.js';
import { showCard } from '../drivers/index.js';
import { isoTime } from '../platform/clock.js';
import { fileUrl } from '../platform/files/index.js';
import { closedReasonOf } from './refusals.js';

// What each role may see of a trip. Rows never leave the module except through these.

export const address = (detail, name) => (detail ? `${detail}, ${name}` : name);

/** What no driver but the booked one sees, and what the others also lose once a request closes. */
export const GUEST_DETAILS = { guestName: null, guestPhone: null };
export const PRIVATE_LINES = { fromDetail: null, toDetail: null, note: '', travelNumber: null };

const showTrip = (request, status) => ({
  id: request.id,
  passengerId: request.passengerId,
  type: request.type,
  fromPlaceId: request.fromPlaceId,
  fromName: request.fromName,
  fromDetail: request.fromDetail,
  fromAddress: address(request.fromDetail, request.fromName),
  fromLat: request.fromLat,
  fromLng: request.fromLng,
  fromRegion: request.fromRegion,
  fromProvince: request.fromProvince,
  fromMunicipality: request.fromMunicipality,
  toPlaceId: request.toPlaceId,
  toName: request.toName,
  toDetail: request.toDetail,
  toAddress: address(request.toDetail, request.toName),
  toLat: request.toLat,
  toLng: request.toLng,
  durationHours: request.durationHours,
  passengers: request.passengers,
  luggage: request.luggage,
  childSeats: request.childSeats,
  departAt: isoTime(request.departAt),
  note: request.note,
  travelNumber: request.travelNumber,
  guestName: request.guestName,
  guestPhone: request.guestPhone,
  target: request.target,
  targetCode: request.targetCode,
  status,
  bookedQuoteId: request.bookedQuoteId,
  createdAt: isoTime(request.createdAt),
});

/** A `quoteReply`, for the quote's driver or its passenger. */
export const showQuote = (quote, requestId, requestStatus) => ({
  id: quote.id,
  requestId,
  driverId: quote.driverId,
  vehicleId: quote.vehicleId,
  vehicle: {
    id: quote.vehicleId,
    make: quote.vehicleMake,
    model: quote.vehicleModel,
    seats: quote.vehicleSeats,
    luggage: quote.vehicleLuggage,
    photoUrl: fileUrl(quote.vehiclePhotoId),
  },
  priceCents: quote.priceCents,
  previousPriceCents: quote.previousPriceCents,
  currency: 'EUR',
  message: quote.message,
  tollsIncluded: quote.tollsIncluded === 1,
  waitingMinutes: quote.waitingMinutes,
  childSeats: quote.childSeats,
  kmIncluded: quote.kmIncluded,
  status: quoteStatusUnder(requestStatus, quote.status),
  version: quote.version,
  paymentMode: quote.paymentMode,
  sentAt: isoTime(quote.sentAt),
  acceptedAt: isoTime(quote.acceptedAt),
  confirmedAt: isoTime(quote.confirmedAt),
});

/** A `requestReply`. Of `quotes` it needs the status and the price. */
export function showRequest(request, quotes, now) {
  const status = requestStatusAt(request, now);
  const reply = showTrip(request, status);
  const prices = quotes
    .filter(
      (quote) => quote.status === 'booked' || (status === 'open' && isLiveQuote(quote.status)),
    )
    .map((quote) => quote.priceCents);
  reply.recipientCount = request.recipientCount;
  reply.quoteCount = quotes.filter((quote) => quote.status !== 'withdrawn').length;
  reply.priceCents = prices.length ? Math.min(...prices) : null;
  reply.unreadMessages = request.unreadMessages;
  return reply;
}

/**
 * A `comparedQuoteReply`. Under each public document type the row holds the expiry of the driver's
 * verified document: empty when none was given, and null when there is no verified one.
 */
function showComparedQuote(quote, request, requestStatus) {
  const reply = showQuote(quote, request.id, requestStatus);
  reply.driver = showCard({
    userId: quote.driverId,
    displayName: quote.driverName,
    photoFileId: quote.photoFileId,
    ratingSum: quote.ratingSum,
    ratingCount: quote.ratingCount,
    recommendations: quote.recommendations,
    status: quote.driverStatus,
  });
  reply.driver.favourite = quote.favourite === 1;
  reply.papers = {};
  for (const type of PUBLIC_DOCUMENTS) {
    const document = { verified: quote[type] !== null, expiresOn: quote[type] };
    reply.papers[type] = paperState(document, request.departDay);
  }
  reply.unreadMessages = quote.unreadMessages;
  return reply;
}

/** A `requestDetailReply`, apart from what a booking adds. */
export function showDetail(request, quotes, now) {
  const detail = showRequest(request, quotes, now);
  detail.unreadMessages = quotes.reduce((sum, quote) => sum + quote.unreadMessages, 0);
  // A driver can quote straight from the event, without opening the request.
  detail.seenCount = Math.max(request.seenCount, quotes.length);
  detail.quotes = quotes.map((quote) => showComparedQuote(quote, request, detail.status));
  detail.payment = null;
  detail.review = null;
  return detail;
}

/** An `offerReply`: the request as the driver of `quote`, or one with no quote, may see it. */
export function showOffer({ request, passenger, quote = null, payment = null }, now) {
  const requestStatus = requestStatusAt(request, now);
  const { stage, closedCode } = offerStage({ requestStatus, quoteStatus: quote?.status });
  const booked = quote?.status === 'booked';
  const hidden = !booked && {
    bookedQuoteId: null,
    ...GUEST_DETAILS,
    ...(requestStatus !== 'open' && PRIVATE_LINES),
  };
  return {
    ...showTrip({ ...request, ...hidden }, requestStatus),
    passenger: {
      displayName: passenger.displayName,
      kind: passenger.kind,
      phone: booked ? passenger.phone : null,
      email: booked ? passenger.email : null,
      available: isActive(passenger),
    },
    stage,
    closedReason: closedReasonOf(closedCode),
    seenAt: isoTime(request.seenAt ?? null),
    quote: quote && showQuote(quote, request.id, requestStatus),
    payment,
    unreadMessages: request.unreadMessages ?? 0,
  };
}
