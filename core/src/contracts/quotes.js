import { z } from 'zod';
import { complaint } from '../language.js';
import { CLOSED_CODES, QUOTE_MOVES, QUOTE_STATUSES } from '../lifecycle/index.js';
import { LIMITS } from '../limits.js';
import { formatPrice, MAX_PRICE_CENTS, MIN_PRICE_CENTS } from '../money.js';
import { PAPER_STATES, PUBLIC_DOCUMENTS } from '../papers.js';
import { driverCardReply } from './driverReplies.js';
import { id, instant, orElse, text, wholeNumber } from './fields.js';

const paymentMode = z.enum(['pay_now', 'pay_later'], complaint('Choose Pay Now or Pay Later'));

const price = (min, max) =>
  wholeNumber(
    min,
    max,
    complaint('Enter a price from {min} to {max}', {
      min: () => formatPrice(min),
      max: () => formatPrice(max),
    }),
  );

export const MAX_FREE_CANCEL_HOURS = 30 * 24;

/**
 * The price is the total for the trip and all its vehicles, VAT included. `payLater` binds the
 * driver. A term that is null is not stated.
 */
export const quoteBody = z.object({
  priceCents: price(MIN_PRICE_CENTS, MAX_PRICE_CENTS),
  vehicleId: id,
  vehicleCount: orElse(wholeNumber(1, LIMITS.vehicleCount), 1),
  message: orElse(text(LIMITS.quoteMessage), ''),
  tollsIncluded: orElse(z.boolean(complaint('Say whether tolls are included')), false),
  waitingMinutes: orElse(wholeNumber(0, LIMITS.waitingMinutes), 0),
  childSeats: orElse(wholeNumber(0, LIMITS.childSeats), 0),
  kmIncluded: orElse(wholeNumber(1, 5000), null),
  payLater: orElse(z.boolean(complaint('Say whether the passenger may pay after the trip')), false),
  freeCancelHours: orElse(wholeNumber(0, MAX_FREE_CANCEL_HOURS), null),
  extraHourCents: orElse(price(0, 200_000), null),
  extraKmCents: orElse(price(0, 10_000), null),
});
export const acceptBody = z.object({
  version: wholeNumber(0, 2 ** 31 - 1, complaint('Name the version of the quote that you saw')),
});
export const confirmBody = z.object({ paymentMode });
export const reviewBody = z.object({
  stars: wholeNumber(1, 5, complaint('Choose 1 to 5 stars')),
  text: orElse(text(LIMITS.review), ''),
});

export const quoteMove = z.enum(Object.keys(QUOTE_MOVES));

/**
 * `vehicle` is the copy made when the quote was sent; its photo and plate are the current ones.
 * `closedCode` says why a quote was rejected.
 */
export const quoteReply = z.object({
  id,
  requestId: id,
  driverId: id,
  vehicleId: id,
  vehicle: z.object({
    id,
    make: z.string(),
    model: z.string(),
    seats: z.int(),
    luggage: z.int(),
    photoUrl: z.string().nullable().optional(),
    plate: z.string().nullable().optional(),
  }),
  vehicleCount: z.int(),
  priceCents: z.int(),
  previousPriceCents: z.int().nullable(),
  currency: z.literal('EUR'),
  message: z.string(),
  tollsIncluded: z.boolean(),
  waitingMinutes: z.int(),
  childSeats: z.int(),
  kmIncluded: z.int().nullable(),
  payLater: z.boolean(),
  freeCancelHours: z.int().nullable(),
  extraHourCents: z.int().nullable(),
  extraKmCents: z.int().nullable(),
  status: z.enum(QUOTE_STATUSES),
  closedCode: z.enum(CLOSED_CODES).nullable(),
  lastMove: quoteMove.nullable(),
  version: z.int(),
  paymentMode: paymentMode.nullable(),
  sentAt: instant,
  acceptedAt: instant.nullable(),
  confirmedAt: instant.nullable(),
});

/**
 * A quote as its passenger sees it. `papers` holds for the last day of travel, and `payNow` says
 * whether the driver can ask for payment in advance.
 */
export const comparedQuoteReply = quoteReply.extend({
  driver: driverCardReply.extend({
    favourite: z.boolean(),
    phone: z.string().nullable().optional(),
    email: z.string().nullable().optional(),
  }),
  papers: z.record(z.enum(PUBLIC_DOCUMENTS), z.enum(PAPER_STATES)),
  payNow: z.boolean(),
  unreadMessages: z.int(),
});
