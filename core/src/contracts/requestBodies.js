import { z } from 'zod';
import { complaint } from '../language.js';
import { OFFER_STAGES } from '../lifecycle/index.js';
import { LIMITS } from '../limits.js';
import { MAX_HOURS, MAX_STOP_MINUTES, MIN_HOURS } from '../trip.js';
import { AREA_LEVELS } from './driverBodies.js';
import {
  clientKey,
  givenInstant,
  id,
  orElse,
  pageQuery,
  phone,
  text,
  wholeNumber,
} from './fields.js';

export const requestTarget = z.enum(
  [...AREA_LEVELS, 'favourites'],
  complaint('Choose who receives the request'),
);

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
export const moreArea = z.object(
  { level: z.enum(AREA_LEVELS, BAD_AREAS), placeCode: id },
  BAD_AREAS,
);

/** With `target: 'favourites'`, no `driverIds` means all of them. */
export const recipientsBody = z.object({
  target: requestTarget,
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
  moreAreas: orElse(z.array(moreArea, BAD_AREAS).max(LIMITS.moreAreas, BAD_AREAS), []),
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
const BAD_FILTER = complaint('Choose a filter from the list');
/** `when` makes the booked offers an agenda, ordered as requests are. */
export const offerListQuery = pageQuery.extend({
  filter: orElse(z.string(BAD_FILTER).toLowerCase().pipe(z.enum(OFFER_STAGES, BAD_FILTER)), null),
  when,
});
