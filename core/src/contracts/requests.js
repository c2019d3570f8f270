import { z } from 'zod';
import { complaint } from '../language.js';
import { CLOSED_CODES, OFFER_STAGES, REQUEST_STATUSES } from '../lifecycle/index.js';
import { LIMITS } from '../limits.js';
import { PRICE_PARTS } from '../pricing.js';
import { MAX_HOURS, MAX_STOP_MINUTES, MIN_HOURS } from '../trip.js';
import { userKind } from './accounts.js';
import { AREA_LEVELS } from './driverBodies.js';
import { reviewReply } from './driverReplies.js';
import {
  clientKey,
  givenInstant,
  id,
  instant,
  orElse,
  pageQuery,
  phone,
  text,
  wholeNumber,
} from './fields.js';
import { paymentReply } from './payments.js';
import { comparedQuoteReply, quoteReply } from './quotes.js';

const target = z.enum([...AREA_LEVELS, 'favourites'], complaint('Choose who receives the request'));

const BAD_DURATION = complaint('Choose {min} to {max} hours, in half hours', {
  min: MIN_HOURS,
  max: MAX_HOURS,
});
const durationHours = z
  .number(BAD_DURATION)
  .min(MIN_HOURS, BAD_DURATION)
  .max(MAX_HOURS, BAD_DURATION)
  .multipleOf(0.5, BAD_DURATION);

const party = {
  passengers: wholeNumber(1, LIMITS.passengers),
  luggage: wholeNumber(0, LIMITS.luggage),
};

const BAD_AREAS = complaint('Add at most {max} more areas from the list', {
  max: LIMITS.moreAreas,
});
const area = z.object({ level: z.enum(AREA_LEVELS, BAD_AREAS), placeCode: id }, BAD_AREAS);

/** With `target: 'favourites'`, no `driverIds` means all of them. */
export const recipientsBody = z.object({
  target,
  targetCode: orElse(id, null),
  driverIds: orElse(
    z
      .array(id, complaint('Choose the drivers'))
      .max(
        LIMITS.favourites,
        complaint('Choose at most {max} drivers', { max: LIMITS.favourites }),
      ),
    null,
  ),
  moreAreas: orElse(z.array(area, BAD_AREAS).max(LIMITS.moreAreas, BAD_AREAS), []),
});

/** Step 2, apart from the time. */
export const tripDetailsBody = z.object({
  ...party,
  note: orElse(text(LIMITS.note), ''),
  childSeats: orElse(wholeNumber(0, LIMITS.childSeats), 0),
  travelNumber: orElse(text(30), null),
  guestName: orElse(text(LIMITS.name), null),
  guestPhone: orElse(phone, null),
});

const streetLine = orElse(text(LIMITS.streetLine), null);
const BAD_STOPS = complaint('Add at most {max} stops, each a place from the list', {
  max: LIMITS.stops,
});
export const stopBody = z.object(
  { placeId: id, detail: streetLine, waitMinutes: orElse(wholeNumber(0, MAX_STOP_MINUTES), 0) },
  BAD_STOPS,
);
const anyRequest = tripDetailsBody.extend({
  clientKey,
  fromPlaceId: id,
  fromDetail: streetLine,
  stops: orElse(z.array(stopBody, BAD_STOPS).max(LIMITS.stops, BAD_STOPS), []),
  toDetail: streetLine,
  departAt: givenInstant,
  ...recipientsBody.shape,
});
/** The rules that span fields, or need the directory or the clock, are the `…Problem` functions. */
export const requestBody = z.discriminatedUnion(
  'type',
  [
    anyRequest.extend({
      type: z.literal('transfer'),
      toPlaceId: id,
      returnAt: orElse(givenInstant, null),
    }),
    anyRequest.extend({
      type: z.literal('time'),
      durationHours,
      toPlaceId: orElse(id, null),
      returnAt: orElse(z.null(complaint('Only a transfer can have a return')), null),
    }),
  ],
  complaint('Choose Transfer or Time-based'),
);
/** With `requestId`, it counts the drivers who do not have that request yet. */
export const reachBody = recipientsBody.extend({ ...party, requestId: orElse(id, null) });

const when = orElse(z.enum(['upcoming', 'past'], complaint('Choose upcoming or past')), null);
/** Upcoming (open or booked) runs soonest first, past latest first, and neither newest first. */
export const requestListQuery = pageQuery.extend({ when, q: orElse(text(100), '') });
/** With `peek`, reading a request or an offer marks nothing as seen. */
export const requestQuery = z.object({
  peek: orElse(z.stringbool(complaint('Choose 1 or 0')), false),
});
const BAD_FILTER = complaint('Choose a filter from the list');
/** `when` makes the booked offers an agenda, ordered as requests are. */
export const offerListQuery = pageQuery.extend({
  filter: orElse(z.string(BAD_FILTER).toLowerCase().pipe(z.enum(OFFER_STAGES, BAD_FILTER)), null),
  when,
});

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
  target,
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
  moreAreas: z.array(area),
  recipientCount: z.int(),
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
