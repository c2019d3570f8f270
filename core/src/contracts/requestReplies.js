import { z } from 'zod';
import { CLOSED_CODES, OFFER_STAGES, REQUEST_STATUSES } from '../lifecycle/index.js';
import { PRICE_PARTS } from '../pricing.js';
import { userKind } from './accounts.js';
import { reviewReply } from './driverReplies.js';
import { id, instant } from './fields.js';
import { paymentReply } from './payments.js';
import { comparedQuoteReply, quoteReply } from './quotes.js';
import { moreArea, requestTarget } from './requestBodies.js';

export const reachReply = z.object({ drivers: z.int(), fitting: z.int() });

const maybeText = z.string().nullable();
const tripType = z.enum(['transfer', 'time']);

/** All that a trip's title is made from. */
export const headingReply = z.object({
  type: tripType,
  fromName: z.string(),
  stops: z.array(z.object({ name: z.string() })),
  toName: maybeText,
  durationHours: z.number().nullable(),
  returnAt: instant.nullable(),
});
/** The party who was `warned` may release the booking, and keep it once the other has `returned`. */
export const holdReply = z.object({
  warned: z.enum(['passenger', 'driver']),
  returned: z.boolean(),
});
const stopReply = z.object({
  placeId: id,
  name: z.string(),
  detail: maybeText,
  waitMinutes: z.int(),
  lat: z.number(),
  lng: z.number(),
});
/** An estimate of one way, without waits and without the sea. */
const routeReply = z.object({ km: z.number(), minutes: z.number(), ferry: z.boolean() });

/** A name is the place's label; an address is the street line, if any, and the name. */
const trip = z.object({
  id,
  passengerId: id,
  type: tripType,
  fromPlaceId: id,
  fromName: z.string(),
  fromDetail: maybeText,
  fromAddress: z.string(),
  fromLat: z.number(),
  fromLng: z.number(),
  fromRegion: maybeText,
  fromProvince: maybeText,
  fromMunicipality: maybeText,
  stops: z.array(stopReply),
  toPlaceId: id.nullable(),
  toName: maybeText,
  toDetail: maybeText,
  toAddress: maybeText,
  toLat: z.number().nullable(),
  toLng: z.number().nullable(),
  route: routeReply.nullable(),
  durationHours: z.number().nullable(),
  passengers: z.int(),
  luggage: z.int(),
  childSeats: z.int(),
  departAt: instant,
  returnAt: instant.nullable(),
  note: z.string(),
  travelNumber: maybeText,
  guestName: maybeText,
  guestPhone: maybeText,
  target: requestTarget,
  targetCode: maybeText,
  status: z.enum(REQUEST_STATUSES),
  onHold: z.boolean(),
  hold: holdReply.nullable(),
  bookedQuoteId: id.nullable(),
  createdAt: instant,
});

/**
 * `quoteCount` leaves out withdrawn quotes. `priceCents` is the booked or the lowest live price, and
 * `fittingPriceCents` the same among quotes that fit the party. A released booking keeps its
 * `bookedQuote` and `payment`.
 */
export const requestReply = trip.extend({
  driverIds: z.array(id).nullable(),
  moreAreas: z.array(moreArea),
  recipientCount: z.int(),
  /** Those of them who were added after sending, and whom the fields above do not name. */
  addedCount: z.int(),
  quoteCount: z.int(),
  newQuoteCount: z.int(),
  acceptedCount: z.int(),
  priceCents: z.int().nullable(),
  fittingPriceCents: z.int().nullable(),
  unreadMessages: z.int(),
  bookedQuote: comparedQuoteReply.nullable(),
  payment: paymentReply.nullable(),
});
/** `differs` says that the `clientKey` was first sent with another body, whose request this is. */
export const sentRequestReply = requestReply.extend({ differs: z.literal(true).optional() });
/** Quotes come oldest first. The booked one has the driver's `phone` and `email`, and the `plate`. */
export const requestDetailReply = requestReply.extend({
  seenCount: z.int(),
  quotes: z.array(comparedQuoteReply),
  review: reviewReply.nullable(),
});

const clashReply = headingReply.omit({ stops: true }).extend({ requestId: id, departAt: instant });

/** A request as one of its drivers sees it. What that driver may not see is null or empty. */
export const offerReply = trip.extend({
  passenger: z.object({
    displayName: z.string(),
    kind: userKind,
    phone: maybeText,
    email: maybeText,
    available: z.boolean(),
  }),
  stage: z.enum(OFFER_STAGES),
  closedCode: z.enum(CLOSED_CODES).nullable(),
  closedReason: maybeText,
  seenAt: instant.nullable(),
  skipped: z.boolean(),
  kmFromBase: z.int().nullable(),
  clashes: z.array(clashReply),
  quote: quoteReply.nullable(),
  payment: paymentReply.nullable(),
  unreadMessages: z.int(),
});
const pricePart = z.object({
  code: z.enum(PRICE_PARTS),
  cents: z.int(),
  km: z.number().optional(),
  minutes: z.number().optional(),
});
/** Each suggestion is for one vehicle. `lastPriceCents` is the driver's last quote for this route. */
export const offerDetailReply = offerReply.extend({
  suggestedPriceCents: z.int().nullable(),
  suggestions: z.array(z.object({ vehicleId: id, priceCents: z.int(), parts: z.array(pricePart) })),
  lastPriceCents: z.int().nullable(),
});

/** The counts behind tab badges and the warning before an account is deleted. */
export const activityReply = z.object({
  unseenOffers: z.int(),
  awaitingConfirmation: z.int(),
  unreadMessages: z.int(),
  upcomingBookings: z.int(),
});
