import { z } from 'zod';
import { complaint } from '../language.js';
import { LIMITS } from '../limits.js';
import { id, orElse, requiredText, text } from './fields.js';

/** The caller chooses the id in the path, so that saving again changes the place and adds none. */
export const savedPlaceBody = z.object({
  name: requiredText(LIMITS.name, complaint('Give the place a name, such as My hotel')),
  placeId: id,
  detail: orElse(text(LIMITS.streetLine), null),
});

export const savedPlaceReply = z.object({
  id,
  name: z.string(),
  placeId: id,
  detail: z.string().nullable(),
});
