import { z } from 'zod';
import { OFFER_STAGES, REQUEST_STATUSES } from '../lifecycle/index.js';
import { LIMITS } from '../limits.js';
import { MAX_HOURS, MIN_HOURS } from '../trip.js';
import { userKind } from './accounts.js';
import { AREA_LEVELS, reviewReply } from './drivers.js';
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

const target = z.enum([...AREA_LEVELS, 'favourites'], 'Choose who receives the request');

const BAD_DURATION = `Choose ${MIN_HOURS} to ${MAX_HOURS} hours, in half hours`;
const durationHours = z
  .number(BAD_DURATION)
  .min(MIN_HOURS, BAD_DURATION)
  .max(MAX_HOURS, BAD_DURATION)
  .multipleOf(0.5, BAD_DURATION);

const party = {
  passengers: wholeNumber(1, LIMITS.passengers),
  luggage: wholeNumber(0, LIMITS.luggage),
};
/** With `target: 'favourites'`, no `driverIds` means all of them. */
const recipients = {
  target,
  targetCode: orElse(id, null),
  driverIds: orElse(
    z
      .array(id, 'Choose the drivers')
      .max(LIMITS.favourites, `Choose at most ${LIMITS.favourites} drivers`),
    null,
  ),
};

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
const anyRequest = tripDetailsBody.extend({
  clientKey,
  fromPlaceId: id,
  fromDetail: streetLine,
  departAt: givenInstant,
  ...recipients,
});
/** The rules that need the directory or the clock are `routeProblem` and `departureProblem`. */
export const requestBody = z.discriminatedUnion(
  'type',
  [
    anyRequest.extend({ type: z.literal('transfer'), toPlaceId: id, toDetail: streetLine }),
    anyRequest.extend({ type: z.literal('time'), durationHours }),
  ],
  'Choose Transfer or Time-based',
);
export const reachBody = z.object({ ...party, ...recipients });

/** Upcoming (open or booked) runs soonest first, past latest first, and neither newest first. */
export const requestListQuery = pageQuery.extend({
  when: orElse(z.enum(['upcoming', 'past']), null),
  q: orElse(text(100), ''),
});
export const offerListQuery = pageQuery.extend({
  filter: orElse(z.string().toLowerCase().pipe(z.enum(OFFER_STAGES)), null),
});

export const reachReply = z.object({ drivers: z.int(), fitting: z.int() });

const maybeText = z.string().nullable();
/** A name is the place's label; an address is the street line, if any, and the name. */
const trip = z.object({
  id,
  passengerId: id,
  type: z.enum(['transfer', 'time']),
  fromPlaceId: id,
  fromName: z.string(),
  fromDetail: maybeText,
  fromAddress: z.string(),
  fromLat: z.number(),
  fromLng: z.number(),
  fromRegion: maybeText,
  fromProvince: maybeText,
  fromMunicipality: maybeText,
  toPlaceId: id.nullable(),
  toName: maybeText,
  toDetail: maybeText,
  toAddress: maybeText,
  toLat: z.number().nullable(),
  toLng: z.number().nullable(),
  durationHours: z.number().nullable(),
  passengers: z.int(),
  luggage: z.int(),
  childSeats: z.int(),
  departAt: instant,
  note: z.string(),
  travelNumber: maybeText,
  guestName: maybeText,
  guestPhone: maybeText,
  target,
  targetCode: maybeText,
  status: z.enum(REQUEST_STATUSES),
  bookedQuoteId: id.nullable(),
  createdAt: instant,
});

/** `quoteCount` leaves out withdrawn quotes. `priceCents` is the booked or the lowest live price. */
export const requestReply = trip.extend({
  recipientCount: z.int(),
  quoteCount: z.int(),
  priceCents: z.int().nullable(),
  unreadMessages: z.int(),
});
/** Quotes come oldest first. The booked quote's `driver` also has `phone` and `email`. */
export const requestDetailReply = requestReply.extend({
  seenCount: z.int(),
  quotes: z.array(comparedQuoteReply),
  payment: paymentReply.nullable(),
  review: reviewReply.nullable(),
});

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
  closedReason: maybeText,
  seenAt: instant.nullable(),
  quote: quoteReply.nullable(),
  payment: paymentReply.nullable(),
  unreadMessages: z.int(),
});

/** The counts behind tab badges and the warning before an account is deleted. */
export const activityReply = z.object({
  unseenOffers: z.int(),
  awaitingConfirmation: z.int(),
  unreadMessages: z.int(),
  upcomingBookings: z.int(),
});
