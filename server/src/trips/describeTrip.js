import {
  departureProblem,
  estimateRoute,
  findPlace,
  italianDay,
  partyProblem,
  phrase,
  placeFields,
  placeLabel,
  problemWords,
  returnProblem,
  routeOf,
  routePoints,
  routeProblem,
} from '#core';
import { badField } from '../platform/errors.js';

function placeAt(field, placeId) {
  const place = findPlace(placeId);
  if (!place) throw badField(field, phrase('Choose a place from the list'));
  return place;
}

const planOf = (body) => ({
  ...body,
  from: placeAt('fromPlaceId', body.fromPlaceId),
  stops: body.stops.map((stop, index) => ({
    ...stop,
    place: placeAt(`stops.${index}.placeId`, stop.placeId),
  })),
  to: body.toPlaceId && placeAt('toPlaceId', body.toPlaceId),
});

/** Equal for trips through the same places, for the same hours or with a return alike. */
function routeKeyOf(trip) {
  const places = routePoints(trip).map(({ placeId }) => placeId);
  const hours = trip.type === 'time' ? `@${trip.durationHours * 60}` : '';
  return `${places.join('>')}${hours}${trip.returnAt ? '<' : ''}`;
}

/** The columns that describe a body's trip. Names, coordinates and codes come from the directory. */
export function describeTrip({ driverIds: _chosen, ...body }, now) {
  const plan = planOf(body);
  const departAt = Date.parse(body.departAt);
  const problem =
    routeProblem(plan) ??
    departureProblem(departAt, now) ??
    returnProblem(body) ??
    partyProblem(body);
  if (problem) throw badField(problem.field, () => problemWords(problem));

  const trip = { ...body, ...placeFields(plan, placeLabel) };
  return {
    ...trip,
    stops: JSON.stringify(trip.stops),
    route: JSON.stringify(routeOf(trip, estimateRoute)),
    routeKey: routeKeyOf(trip),
    departAt,
    departDay: italianDay(departAt),
    returnAt: body.returnAt && Date.parse(body.returnAt),
    targetCode: body.target === 'favourites' ? null : body.targetCode,
    moreAreas: JSON.stringify(body.moreAreas),
  };
}
