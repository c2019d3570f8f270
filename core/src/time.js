import { tzOffset } from '@date-fns/tz/tzOffset';
import { addHours } from 'date-fns/addHours';
import { isAfter } from 'date-fns/isAfter';
import { isBefore } from 'date-fns/isBefore';

// An instant is anything that `new Date` reads. A day is "2027-07-10", a clock time "10:00".

const ITALY_ZONE = 'Europe/Rome';
export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const offsetAt = (ms) => tzOffset(ITALY_ZONE, new Date(ms)) * MINUTE;

/** What calendars and clocks in Italy show at an instant. */
export function italianClock(instant) {
  const ms = new Date(instant).getTime();
  const wall = new Date(ms + offsetAt(ms)).toISOString();
  return { day: wall.slice(0, 10), time: wall.slice(11, 16) };
}

export const italianDay = (instant) => italianClock(instant).day;

export const dayAfter = (day, days = 1) =>
  new Date(Date.parse(day) + days * DAY).toISOString().slice(0, 10);

/**
 * The instants, earliest first, at which Italian clocks show this day and time: none in the hour
 * that spring skips, two in the hour that autumn repeats, and otherwise one.
 */
export function italianInstants(day, time) {
  const wall = Date.parse(`${day}T${time}:00Z`);
  // Date.parse would take 30 February for a day in March.
  if (new Date(wall).toJSON()?.slice(0, 16) !== `${day}T${time}`) return [];
  return [...new Set([offsetAt(wall - DAY), offsetAt(wall + DAY)])]
    .filter((offset) => offsetAt(wall - offset) === offset)
    .map((offset) => new Date(wall - offset).toISOString());
}

export const earliestDeparture = (now) => addHours(now, 1);

/** Counted in UTC, so that a phone and the server agree whatever their zones. */
export function latestDeparture(now) {
  const latest = new Date(now);
  latest.setUTCFullYear(latest.getUTCFullYear() + 2);
  return latest;
}

/** Why a trip cannot leave at this instant, as `{field, code}`, or null when it can. */
export function departureProblem(departAt, now) {
  if (isBefore(departAt, earliestDeparture(now))) return { field: 'departAt', code: 'too_soon' };
  if (isAfter(departAt, latestDeparture(now))) return { field: 'departAt', code: 'too_far' };
  return null;
}

/** When a time-based trip ends. Durations are elapsed hours, whatever the clocks do meanwhile. */
export const tripEnd = ({ departAt, durationHours }) =>
  new Date(new Date(departAt).getTime() + durationHours * HOUR).toISOString();

/** Minutes from pickup to the end of the road, waits included. Null with no road or with a ferry. */
export const travelMinutes = ({ route, stops = [] }) =>
  route && !route.ferry
    ? stops.reduce((total, stop) => total + (stop.waitMinutes ?? 0), route.minutes)
    : null;

/** An estimate of minutes in steps of five, which is as exact as one can be. */
export const roundMinutes = (minutes) => Math.max(5, Math.round(minutes / 5) * 5);

/** When a transfer probably gets there, without traffic, or null when that cannot be told. */
export function likelyArrival(trip) {
  const minutes = travelMinutes(trip);
  if (minutes === null) return null;
  return new Date(new Date(trip.departAt).getTime() + roundMinutes(minutes) * MINUTE).toISOString();
}
