import { LIMITS } from './limits.js';
import { DAY } from './time.js';

// A trip's route is a list of points. A "plan" is a route being chosen: `from`, `to` and each
// stop's `place` are directory places, or null while not chosen.

export const MIN_HOURS = 1;
export const MAX_HOURS = 24;
export const MAX_STOP_MINUTES = 12 * 60;

const pointAt = (trip, end) => ({
  placeId: trip[`${end}PlaceId`],
  name: trip[`${end}Name`],
  detail: trip[`${end}Detail`] ?? null,
  waitMinutes: 0,
  lat: trip[`${end}Lat`],
  lng: trip[`${end}Lng`],
});

/**
 * The points of a body, a request or an offer from start to end, each with `placeId`, `detail` and
 * `waitMinutes`. Those of a request or an offer also have `name`, `lat` and `lng`.
 */
export const routePoints = (trip) => [
  pointAt(trip, 'from'),
  ...(trip.stops ?? []).map((stop) => ({ detail: null, waitMinutes: 0, ...stop })),
  ...(trip.toPlaceId ? [pointAt(trip, 'to')] : []),
];

export const waitingAtStops = (trip) =>
  routePoints(trip).reduce((sum, { waitMinutes }) => sum + waitMinutes, 0);

/** A trip's `route`: the road through its points, one way, or null while it stays in one place. */
export function routeOf(trip, estimateRoute) {
  const placeIds = routePoints(trip).map(({ placeId }) => placeId);
  return new Set(placeIds).size > 1 ? estimateRoute(placeIds) : null;
}

/** The street line, if any, and the place's name. */
export const addressOf = ({ detail, name }) => (detail ? `${detail}, ${name}` : name);

/** The fields that a plan gives a trip. The directory is large, so `placeLabel` is passed in. */
export function placeFields({ from, fromDetail, to, toDetail, stops = [] }, placeLabel) {
  const pointOf = (place, detail) => ({
    placeId: place?.id ?? null,
    name: place ? placeLabel(place) : null,
    detail: (place && detail) || null,
    lat: place?.lat ?? null,
    lng: place?.lng ?? null,
  });
  const endFields = (end, { placeId, name, detail, lat, lng }) => ({
    [`${end}PlaceId`]: placeId,
    [`${end}Name`]: name,
    [`${end}Detail`]: detail,
    [`${end}Lat`]: lat,
    [`${end}Lng`]: lng,
  });
  return {
    ...endFields('from', pointOf(from, fromDetail)),
    fromRegion: from?.region ?? null,
    fromProvince: from?.province ?? null,
    fromMunicipality: from?.municipality ?? null,
    stops: stops
      .filter(({ place }) => place)
      .map(({ place, detail, waitMinutes = 0 }) => ({ ...pointOf(place, detail), waitMinutes })),
    ...endFields('to', pointOf(to, toDetail)),
  };
}

const plainLine = (line) => (line ?? '').trim().replace(/\s+/g, ' ').toLowerCase();
const sameSpot = (a, b) => a.place.id === b.place.id && plainLine(a.detail) === plainLine(b.detail);

function endsProblem({ type, from, to }) {
  if (!from) return { field: 'fromPlaceId', code: 'no_start' };
  if (type === 'time') return from.region ? null : { field: 'fromPlaceId', code: 'starts_abroad' };
  if (!to) return { field: 'toPlaceId', code: 'no_end' };
  return from.region || to.region ? null : { field: 'toPlaceId', code: 'all_abroad' };
}

function stopsProblem({ from, fromDetail, to, toDetail, stops = [] }) {
  const unchosen = stops.findIndex(({ place }) => !place);
  if (unchosen >= 0) {
    return { field: `stops.${unchosen}.placeId`, code: 'no_stop', values: { stop: unchosen + 1 } };
  }
  const points = [{ place: from, detail: fromDetail }, ...stops];
  const isEnd = (stop) => to && sameSpot(stop, { place: to, detail: toDetail });
  const idle = stops.findIndex(
    (stop, index) => sameSpot(stop, points[index]) || (index === stops.length - 1 && isEnd(stop)),
  );
  if (idle < 0) return null;
  return { field: `stops.${idle}.detail`, code: 'same_stop', values: { stop: idle + 1 } };
}

function standstillProblem({ type, from, fromDetail, to, toDetail, stops = [] }) {
  if (type === 'time' || stops.length) return null;
  const still = sameSpot({ place: from, detail: fromDetail }, { place: to, detail: toDetail });
  return still ? { field: 'toDetail', code: 'same_place' } : null;
}

/** What keeps a plan from being sent, as `{field, code, values?}`, or null. */
export const routeProblem = (plan) =>
  endsProblem(plan) ?? stopsProblem(plan) ?? standstillProblem(plan);

/** Why a transfer cannot come back at `returnAt`, or null when it can or has no return. */
export function returnProblem({ departAt, returnAt }) {
  if (!returnAt) return null;
  const away = new Date(returnAt) - new Date(departAt);
  if (away <= 0) return { field: 'returnAt', code: 'return_too_soon' };
  const days = LIMITS.returnDays;
  return away > days * DAY ? { field: 'returnAt', code: 'return_too_far', values: { days } } : null;
}

export const partyProblem = ({ passengers, childSeats }) =>
  childSeats > passengers ? { field: 'childSeats', code: 'too_many_child_seats' } : null;

/** Papers must hold on the day of this instant, and completion counts from it. */
export const lastDeparture = ({ departAt, returnAt }) => returnAt ?? departAt;

/** How many of one vehicle the party takes up; Infinity when it has no room for their bags. */
export const vehiclesNeeded = ({ seats, luggage }, party) =>
  Math.max(
    Math.ceil(party.passengers / seats),
    party.luggage && Math.ceil(party.luggage / luggage),
  );

/** Whether so many of one vehicle take the whole party. Seats exclude the driver. */
export const vehicleFits = (vehicle, party, vehicleCount = 1) =>
  vehiclesNeeded(vehicle, party) <= vehicleCount;

/** The smallest vehicle of a fleet that takes the party, or else the largest. */
export function vehicleFor(vehicles, party) {
  const bySize = [...vehicles].sort((a, b) => a.seats - b.seats || a.luggage - b.luggage);
  return bySize.find((vehicle) => vehicleFits(vehicle, party)) ?? bySize.at(-1);
}
