import { distanceKm } from './places/distance.js';
import { DAY, HOUR, MINUTE } from './time.js';
import { routePoints, waitingAtStops } from './trip.js';

/** Over water there is no estimate, so a crossing counts at this speed along the straight line. */
const CROSSING_KM_AN_HOUR = 40;

/** Trips whose departures are further apart than this are not compared. */
export const CLASH_WINDOW = 4 * DAY;

function travelTime(from, to, estimateRoute) {
  if (from.placeId === to.placeId) return 0;
  const route = estimateRoute([from.placeId, to.placeId]);
  const byRoad = (route?.minutes ?? 0) * MINUTE;
  if (route && !route.ferry) return byRoad;
  return Math.max(byRoad, (distanceKm(from, to) / CROSSING_KM_AN_HOUR) * HOUR);
}

function drivingTime({ route }, points, estimateRoute) {
  if (route && !route.ferry) return route.minutes * MINUTE;
  const legs = points.slice(1).map((to, index) => travelTime(points[index], to, estimateRoute));
  return legs.reduce((sum, time) => sum + time, 0);
}

/** Each way of a trip: when and where it starts, and when and where it frees the driver. */
function waysOf(trip, estimateRoute) {
  const points = routePoints(trip);
  const [from, to] = [points[0], trip.toPlaceId ? points.at(-1) : points[0]];
  const way = (departure, duration, ends) => {
    const start = new Date(departure).getTime();
    return { start, end: start + duration, ...ends };
  };
  if (trip.type === 'time') return [way(trip.departAt, trip.durationHours * HOUR, { from, to })];

  const out = way(
    trip.departAt,
    drivingTime(trip, points, estimateRoute) + waitingAtStops(trip) * MINUTE,
    { from, to },
  );
  if (!trip.returnAt) return [out];
  return [out, way(trip.returnAt, travelTime(to, from, estimateRoute), { from: to, to: from })];
}

/** More than any road takes, even round a mountain, so that most pairs need no route. */
const longestDrive = (from, to) => (5 + distanceKm(from, to) / 15) * HOUR;

function collide(a, b, estimateRoute) {
  const [first, next] = a.start <= b.start ? [a, b] : [b, a];
  if (first.start === next.start) return true;
  const free = next.start - first.end;
  if (free > longestDrive(first.to, next.from)) return false;
  return travelTime(first.to, next.from, estimateRoute) > free;
}

const departuresOf = ({ departAt, returnAt }) =>
  [departAt, returnAt].filter(Boolean).map((instant) => new Date(instant).getTime());

const areNear = (a, b) =>
  departuresOf(a).some((one) =>
    departuresOf(b).some((other) => Math.abs(one - other) <= CLASH_WINDOW),
  );

/** Whether a driver could not do one trip, drive to the other's start and be on time. */
export function tripsClash(a, b, estimateRoute) {
  if (!areNear(a, b)) return false;
  const others = waysOf(b, estimateRoute);
  return waysOf(a, estimateRoute).some((way) =>
    others.some((other) => collide(way, other, estimateRoute)),
  );
}
