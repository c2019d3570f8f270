import { z } from 'zod';
import { CLOSED_CODES, QUOTE_STATUSES, REQUEST_STATUSES } from '../lifecycle/index.js';
import { messageReply } from './chat.js';
import { id } from './fields.js';
import { quoteMove, quoteReply } from './quotes.js';
import { headingReply, holdReply, offerReply } from './requestReplies.js';

const quoteEvent = z.object({
  requestId: id,
  quoteId: id,
  status: z.enum(QUOTE_STATUSES),
  version: z.int(),
  priceCents: z.int(),
  driverName: z.string(),
  tripTitle: z.string(),
  trip: headingReply,
});

/** What the server sends. Events are hints: the routes tell the truth. */
export const SERVER_EVENTS = {
  /** To each recipient. */
  'offer:new': offerReply.extend({ requestId: id }),
  /** To a driver, whose other devices follow: the `quote` that they sent, or a skip or its undoing. */
  'offer:update': z.object({
    requestId: id,
    quote: quoteReply.optional(),
    skipped: z.boolean().optional(),
  }),
  /** To the passenger, also when a withdrawn quote is sent again. */
  'quote:new': quoteEvent,
  /** To the passenger and the quote's driver. A rejected quote comes with the reason. */
  'quote:update': quoteEvent.extend({
    move: quoteMove,
    closedCode: z.enum(CLOSED_CODES).nullable(),
    closedReason: z.string().nullable(),
    quote: quoteReply,
  }),
  /**
   * `status` goes to the passenger and every recipient. One with no quote is not `involved`, gets the
   * `closedCode`, and hears whether the request was still `unseen`, and so in their badge.
   * `seen` and `recipients` give the passenger a new count. `payment` goes to both parties.
   * `stranded` tells one party that the other is no longer available, and `hold` is any other change
   * to a hold.
   */
  'request:update': z.object({
    requestId: id,
    status: z.enum(REQUEST_STATUSES),
    change: z.enum(['status', 'seen', 'recipients', 'payment', 'stranded', 'hold']),
    involved: z.boolean().optional(),
    unseen: z.boolean().optional(),
    closedCode: z.enum(CLOSED_CODES).optional(),
    seenCount: z.int().optional(),
    recipientCount: z.int().optional(),
    addedCount: z.int().optional(),
    hold: holdReply.nullable().optional(),
  }),
  /** To both parties of the thread. */
  'message:new': messageReply.extend({ senderName: z.string() }),
  /**
   * `profile`, after an administrator's decision, and `rating` go to the driver. `availability` goes
   * to the passengers who hold them as favourite, with the status `approved` or `unavailable`.
   */
  'driver:update': z.object({
    requestId: z.null(),
    driverId: id,
    status: z.string(),
    change: z.enum(['profile', 'rating', 'availability']),
  }),
};
