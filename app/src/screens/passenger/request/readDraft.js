import { requestBody, tripDetailsBody } from '@private-driver/core/contracts';
import {
  departureProblem,
  earliestDeparture,
  italianDay,
  italianInstants,
  latestDeparture,
} from '@private-driver/core/time';
import { routeProblem } from '@private-driver/core/trip';
import { problemWords } from '@private-driver/core/words/problems';

const [TRANSFER, TIME_BASED] = requestBody.options;
const wordsOf = (problem) => problem && problemWords(problem);
const messageOf = (schema, value) => schema.safeParse(value).error?.issues[0].message;

/** The fields of a request's body that Step 1 fills: those of the active service type alone. */
export const routeFields = ({ type, from, to, durationHours }) => ({
  type,
  fromPlaceId: from.id,
  fromDetail: from.line,
  ...(type === 'transfer' ? { toPlaceId: to.id, toDetail: to.line } : { durationHours }),
});

/**
 * A draft's route: its places `from` and `to`, the `errors` of its typed fields, what is still
 * `missing`, and a `summary` in the shape of a sent request.
 */
export function readRoute(trip, { findPlace, placeLabel }) {
  const fields = routeFields(trip);
  const [from, to] = [fields.fromPlaceId, fields.toPlaceId].map(findPlace);
  const errors = {
    from: messageOf(TRANSFER.shape.fromDetail, fields.fromDetail),
    to: messageOf(TRANSFER.shape.toDetail, fields.toDetail),
    duration:
      trip.type === 'time' ? messageOf(TIME_BASED.shape.durationHours, trip.durationHours) : null,
  };
  const missing =
    wordsOf(routeProblem({ ...fields, from, to })) ??
    errors.duration ??
    (errors.from || errors.to ? 'Correct the street line' : null);
  const describe = (end, place) =>
    place && {
      [`${end}Name`]: placeLabel(place),
      [`${end}Lat`]: place.lat,
      [`${end}Lng`]: place.lng,
      [`${end}Province`]: place.province,
    };

  const summary = { ...fields, ...describe('from', from), ...describe('to', to) };
  return { from, to, errors, missing, summary };
}

/** The first and last day in Italy on which a trip can leave. */
export const departureDays = (now) => ({
  min: italianDay(earliestDeparture(now)),
  max: italianDay(latestDeparture(now)),
});

/**
 * A draft's `departAt`, and the `problem` that keeps it from being sent. `instants` has two
 * entries in the hour that autumn repeats.
 */
export function readDeparture({ day, time, repeatedHour }, now) {
  if (!day || !time) {
    const lacking = [!day && 'date', !time && 'time'].filter(Boolean).join(' and ');
    return { instants: [], incomplete: true, problem: `Choose a ${lacking}` };
  }
  const instants = italianInstants(day, time);
  if (instants.length === 0) {
    const problem = `There is no ${time} that night: clocks in Italy jump from 02:00 to 03:00`;
    return { instants, problem };
  }
  const departAt = instants.length === 1 ? instants[0] : instants[repeatedHour];
  if (!departAt) return { instants, incomplete: true, problem: `Choose which ${time} you mean` };
  return { instants, departAt, problem: wordsOf(departureProblem(departAt, now)) };
}

/** The first step that still needs input. */
export function stepNeeded({ trip, timeRefusal }, route, now) {
  if (route.missing) return 'RouteStep';
  const badTime = timeRefusal || readDeparture(trip, now).problem;
  return badTime || messageOf(tripDetailsBody, trip.details) ? 'DetailsStep' : 'RecipientsStep';
}
