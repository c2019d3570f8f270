import { t } from '@lingui/core/macro';
import { requestBody, stopBody, tripDetailsBody } from '@private-driver/core/contracts';
import {
  departureProblem,
  earliestDeparture,
  italianDay,
  italianInstants,
  latestDeparture,
} from '@private-driver/core/time';
import {
  partyProblem,
  placeFields,
  returnProblem,
  routeOf,
  routeProblem,
} from '@private-driver/core/trip';
import { problemWords } from '@private-driver/core/words/problems';
import { lastSlot, pointAt, slotsOf } from './draftTrip';

const TIME_BASED = requestBody.options[1];
const wordsOf = (problem) => problem && problemWords(problem);
const messageOf = (schema, value) => schema.safeParse(value).error?.issues[0].message;

/** Step 2's fields apart from the times, with the rule that spans them. */
export const detailsSchema = tripDetailsBody.superRefine((details, context) => {
  const problem = partyProblem(details);
  if (problem)
    context.addIssue({ code: 'custom', path: [problem.field], message: wordsOf(problem) });
});

/** The fields of a request's body that Step 1 fills: those of the chosen service type alone. */
export function routeFields(trip) {
  const { type, from, stops, durationHours } = trip;
  const last = trip[lastSlot(trip)];
  return {
    type,
    fromPlaceId: from.id,
    fromDetail: from.line,
    stops: stops.map(({ id, line, waitMinutes }) => ({ placeId: id, detail: line, waitMinutes })),
    toPlaceId: last.id,
    toDetail: last.line,
    ...(type === 'time' && { durationHours }),
  };
}

function readPoint(trip, slot, findPlace) {
  const { id, line, waitMinutes } = pointAt(trip, slot);
  return {
    slot,
    place: findPlace(id),
    detail: line,
    waitMinutes,
    lineError: messageOf(stopBody.shape.detail, line),
    waitError:
      waitMinutes === undefined ? null : messageOf(stopBody.shape.waitMinutes, waitMinutes),
  };
}

/**
 * A draft's route: its `points` with their errors, its places `from` and `to`, what is still
 * `missing`, and a `summary` in the shape of a sent request, whose road waits for `roads`.
 */
export function readRoute(trip, { findPlace, placeLabel }, roads) {
  const { type, durationHours } = trip;
  const points = slotsOf(trip).map((slot) => readPoint(trip, slot, findPlace));
  const [{ place: from, detail: fromDetail }] = points;
  const { place: to, detail: toDetail } = points.at(-1);
  const plan = { type, from, fromDetail, stops: points.slice(1, -1), to, toDetail };
  const hoursError = type === 'time' && messageOf(TIME_BASED.shape.durationHours, durationHours);
  const missing =
    wordsOf(routeProblem(plan)) ||
    hoursError ||
    (points.some(({ lineError }) => lineError) && t`Correct the street line`) ||
    (points.some(({ waitError }) => waitError) && t`Correct the wait`);

  const fields = { type, durationHours: durationHours || 0, ...placeFields(plan, placeLabel) };
  const route = from && roads ? routeOf(fields, roads.estimateRoute) : null;
  return { points, from, to, hoursError, missing, summary: { ...fields, route } };
}

/** The first and last day in Italy on which a trip can leave. */
export const departureDays = (now) => ({
  min: italianDay(earliestDeparture(now)),
  max: italianDay(latestDeparture(now)),
});

/**
 * The `instant` of a day and a clock time, and the `problem` with it, which `check` gives once it
 * is known. `instants` has two entries in the hour that autumn repeats.
 */
function readTime({ day, time, repeatedHour }, check) {
  if (!day || !time) {
    const problem = day ? t`Choose a time` : time ? t`Choose a date` : t`Choose a date and time`;
    return { instants: [], incomplete: true, problem };
  }
  const instants = italianInstants(day, time);
  if (instants.length === 0) {
    const problem = t`There is no ${time} that night: clocks in Italy jump from 02:00 to 03:00`;
    return { instants, problem };
  }
  const instant = instants.length === 1 ? instants[0] : instants[repeatedHour];
  if (!instant) return { instants, incomplete: true, problem: t`Choose which ${time} you mean` };
  return { instants, instant, problem: wordsOf(check(instant)) };
}

/** A draft's `departure` and, if it has a return, `back`, and the `fields` that they give a body. */
export function readTimes(trip, now) {
  const departure = readTime(trip, (instant) => departureProblem(instant, now));
  const departAt = departure.instant;
  const back =
    trip.type === 'transfer' && trip.back
      ? readTime(trip.back, (returnAt) => departAt && returnProblem({ departAt, returnAt }))
      : null;
  return { departure, back, fields: { departAt, returnAt: back?.instant ?? null } };
}

/** The first thing that is wrong on Step 2, in words, if anything is. */
export function detailsProblem({ trip, timeRefusal }, now) {
  const { departure, back } = readTimes(trip, now);
  return (
    timeRefusal || departure.problem || back?.problem || messageOf(detailsSchema, trip.details)
  );
}

/** The first step that still needs input. */
export function stepNeeded(draft, route, now) {
  if (route.missing) return 'RouteStep';
  return detailsProblem(draft, now) ? 'DetailsStep' : 'RecipientsStep';
}
