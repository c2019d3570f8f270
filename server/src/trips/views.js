import {
  blankLinesOf,
  linesOf,
  offerStage,
  quoteStatusUnder,
  rejectionCode,
  requestStatusAt,
} from '#core';
import { isActive } from '../accounts/index.js';
import { isoTime } from '../platform/clock.js';
import { fileUrl } from '../platform/files/index.js';
import { closedReasonOf } from './refusals.js';
import { holdOf } from './rows.js';

// What each role may see of a trip, in three layers: its outline, core's `linesOf`, and its guest.
// A field that no layer lists reaches nobody.

/** For every recipient, for good. */
const outline = (trip, status, hold) => ({
  id: trip.id,
  passengerId: trip.passengerId,
  type: trip.type,
  fromPlaceId: trip.fromPlaceId,
  fromName: trip.fromName,
  fromLat: trip.fromLat,
  fromLng: trip.fromLng,
  fromRegion: trip.fromRegion,
  fromProvince: trip.fromProvince,
  fromMunicipality: trip.fromMunicipality,
  toPlaceId: trip.toPlaceId,
  toName: trip.toName,
  toLat: trip.toLat,
  toLng: trip.toLng,
  route: trip.route,
  durationHours: trip.durationHours,
  passengers: trip.passengers,
  luggage: trip.luggage,
  childSeats: trip.childSeats,
  departAt: isoTime(trip.departAt),
  returnAt: isoTime(trip.returnAt),
  guestName: null,
  guestPhone: null,
  target: trip.target,
  targetCode: trip.targetCode,
  status,
  onHold: hold !== null,
  hold,
  bookedQuoteId: null,
  createdAt: isoTime(trip.createdAt),
});

/** For the booked driver alone. */
const guest = ({ guestName, guestPhone }) => ({ guestName, guestPhone });

/** All of a trip, as `tripOf` gives it, for its passenger. */
export const showWholeTrip = (trip, status) =>
  Object.assign(
    outline(trip, status, holdOf('passenger', trip, status)),
    linesOf(trip),
    guest(trip),
    {
      bookedQuoteId: trip.bookedQuoteId,
    },
  );

const stateOf = (requestStatus, quote) => ({
  requestStatus,
  quoteStatus: quote?.status,
  confirmed: Boolean(quote?.confirmedAt),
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
  vehicleCount: quote.vehicleCount,
  priceCents: quote.priceCents,
  previousPriceCents: quote.previousPriceCents,
  currency: 'EUR',
  message: quote.message,
  tollsIncluded: quote.tollsIncluded === 1,
  waitingMinutes: quote.waitingMinutes,
  childSeats: quote.childSeats,
  kmIncluded: quote.kmIncluded,
  payLater: quote.payLater === 1,
  freeCancelHours: quote.freeCancelHours,
  extraHourCents: quote.extraHourCents,
  extraKmCents: quote.extraKmCents,
  status: quoteStatusUnder(requestStatus, quote.status),
  closedCode: rejectionCode(stateOf(requestStatus, quote)),
  lastMove:
    quoteStatusUnder(requestStatus, quote.status) === 'rejected' ? 'reject' : quote.lastMove,
  version: quote.version,
  paymentMode: quote.paymentMode,
  sentAt: isoTime(quote.sentAt),
  acceptedAt: isoTime(quote.acceptedAt),
  confirmedAt: isoTime(quote.confirmedAt),
});

/**
 * An `offerReply`: a trip as the driver of `quote`, or one with no quote, may see it. `own` holds
 * what is that driver's alone.
 */
export function showOffer({ trip, passenger, quote = null, payment = null, own = {} }, now) {
  const status = requestStatusAt(trip, now);
  const { stage, closedCode } = offerStage({ ...stateOf(status, quote), approved: own.approved });
  const booked = stage === 'booked';
  const offer = outline(trip, status, booked ? holdOf('driver', trip, status) : null);
  Object.assign(offer, booked || status === 'open' ? linesOf(trip) : blankLinesOf(trip));
  if (booked) Object.assign(offer, guest(trip));
  if (quote?.confirmedAt) offer.bookedQuoteId = quote.id;

  return Object.assign(offer, {
    passenger: {
      displayName: passenger.displayName,
      kind: passenger.kind,
      phone: booked ? passenger.phone : null,
      email: booked ? passenger.email : null,
      available: isActive(passenger),
    },
    stage,
    closedCode,
    closedReason: closedReasonOf(closedCode),
    seenAt: isoTime(own.seenAt ?? null),
    skipped: stage === 'open' && Boolean(own.skipped),
    kmFromBase: own.kmFromBase ?? null,
    clashes: [],
    quote: quote && showQuote(quote, trip.id, status),
    payment,
    unreadMessages: own.unreadMessages ?? 0,
  });
}
