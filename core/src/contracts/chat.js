import { z } from 'zod';
import { complaint } from '../language.js';
import { LIMITS } from '../limits.js';
import { clientKey, id, instant, requiredText } from './fields.js';
import { headingReply } from './requestReplies.js';

/** The payload of the socket event `message:send`. */
export const messageBody = z.object({
  clientKey,
  requestId: id,
  driverId: id,
  text: requiredText(LIMITS.chatMessage, complaint('Write a message')),
});

export const messageReply = z.object({
  id,
  clientKey,
  requestId: id,
  driverId: id,
  senderId: id,
  text: z.string(),
  sentAt: instant,
});
/**
 * `peerAvailable` is false once the other party is suspended or deleted. `trip` holds what the
 * English `tripTitle` is made of.
 */
export const threadReply = z.object({
  requestId: id,
  driverId: id,
  peerName: z.string(),
  peerAvailable: z.boolean(),
  tripTitle: z.string(),
  trip: headingReply,
});
