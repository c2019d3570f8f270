import { z } from 'zod';
import { QUOTE_STATUSES, REQUEST_STATUSES } from '../lifecycle/index.js';
import { messageReply } from './chat.js';
import { id } from './fields.js';
import { offerReply } from './requests.js';

const quoteEvent = z.object({
  requestId: id,
  quoteId: id,
  status: z.enum(QUOTE_STATUSES),
  version: z.int(),
  priceCents: z.int(),
  driverName: z.string(),
  tripTitle: z.string(),
});

/** What the server sends. Events are hints: the routes tell the truth. */
export const SERVER_EVENTS = {
  /** To each recipient. */
  'offer:new': offerReply.extend({ requestId: id }),
  /** To the passenger, also when a withdrawn quote is sent again. */
  'quote:new': quoteEvent,
  /** To the passenger and the quote's driver. A rejected quote comes with the reason. */
  'quote:update': quoteEvent.extend({ closedReason: z.string().nullable() }),
  /**
   * `status` goes to the passenger and every recipient, `seen` to the passenger, and `payment` to
   * both parties. `stranded` tells one party that the other is no longer available.
   */
  'request:update': z.object({
    requestId: id,
    status: z.enum(REQUEST_STATUSES),
    change: z.enum(['status', 'seen', 'payment', 'stranded']),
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
