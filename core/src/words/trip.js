import { formatList, formatNumber, say } from '../language.js';
import { shownName } from '../places/names.js';
import { roundMinutes, tripEnd } from '../time.js';
import { addressOf, waitingAtStops } from '../trip.js';
import { formatHours, formatItalianTime, formatMinutes } from './time.js';

const NAMED_STOPS = 2;

const stopCount = (count) => say('{count, plural, one {# stop} other {# stops}}', { count });

/** "Roma (RM) → Positano (SA)", "Roma (RM) → 3 stops → Bari (BA) and back", "Siena (SI) · 4 hours". */
export function tripTitle({ type, fromName, stops = [], toName, durationHours, returnAt }) {
  const between =
    stops.length > NAMED_STOPS ? [stopCount(stops.length)] : stops.map(({ name }) => name);
  const way = [fromName, ...between, toName].filter(Boolean).map(shownName).join(' → ');
  if (type === 'time') return `${way} · ${formatHours(durationHours)}`;
  return returnAt ? say('{way} and back', { way }) : way;
}

/** "about 50 km · 1 h 5", or null without a route. The time at sea is not in it. */
export function roadLine(route) {
  if (!route) return null;
  if (route.ferry && route.km < 1) return say('includes a ferry');
  const km = formatNumber(Math.max(1, Math.round(route.km)));
  const time = formatMinutes(roundMinutes(route.minutes));
  return route.ferry
    ? say('about {km} km · {time} by road · includes a ferry', { km, time })
    : say('about {km} km · {time}', { km, time });
}

/** A trip's `roadLine`, which with a return says that it counts one way only. */
export function tripRoadLine({ route, returnAt, stops }) {
  const road = roadLine(route);
  if (!road || !returnAt) return road;
  return stops?.length ? say('{road} on the way out', { road }) : say('{road} each way', { road });
}

/** "2 h 30 wait", or null for a stop without one. */
export const waitLine = ({ waitMinutes }) =>
  waitMinutes ? say('{time} wait', { time: formatMinutes(waitMinutes) }) : null;

/** "via Pompei (NA), 2 h 30 wait", or null without stops. */
export function stopsLine(trip) {
  if (!trip.stops?.length) return null;
  const places = formatList(trip.stops.map(({ name }) => shownName(name)));
  return [say('via {places}', { places }), waitLine({ waitMinutes: waitingAtStops(trip) })]
    .filter(Boolean)
    .join(', ');
}

/**
 * `[label, value]` pairs of when a trip leaves, each of its points, its hours or its return, and
 * its road. `lines: false` leaves out streets and hotels; with `now` the current year is left out.
 */
export function tripFacts(trip, { now, lines = true } = {}) {
  const { type, stops = [], returnAt } = trip;
  const address = (name, detail) => addressOf({ name: shownName(name), detail: lines && detail });
  const when = (instant) => say('{time} Italy time', { time: formatItalianTime(instant, now) });
  const hours = () =>
    say('{hours}, until {time}', {
      hours: formatHours(trip.durationHours),
      time: formatItalianTime(tripEnd(trip), now),
    });

  return [
    [say('When'), when(trip.departAt)],
    [say('From'), address(trip.fromName, trip.fromDetail)],
    ...stops.map((stop, index) => [
      say('Stop {number}', { number: index + 1 }),
      [address(stop.name, stop.detail), waitLine(stop)].filter(Boolean).join(' · '),
    ]),
    trip.toName && [
      type === 'time' ? say('Ends at') : say('To'),
      address(trip.toName, trip.toDetail),
    ],
    type === 'time' && [say('Duration'), hours()],
    returnAt && [say('Return'), when(returnAt)],
    trip.route && [returnAt ? say('Road, way out') : say('Road'), roadLine(trip.route)],
  ].filter(Boolean);
}

export const childSeatsLine = (count) =>
  say('{count, plural, one {# child seat} other {# child seats}}', { count });

export const bagsLine = (count) => say('{count, plural, one {# bag} other {# bags}}', { count });

/** "4 people · 5 bags · 1 child seat". */
export const partySummary = ({ passengers, luggage, childSeats }) =>
  [
    say('{passengers, plural, one {# person} other {# people}}', { passengers }),
    luggage ? bagsLine(luggage) : say('no bags'),
    childSeats && childSeatsLine(childSeats),
  ]
    .filter(Boolean)
    .join(' · ');
