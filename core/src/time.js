import { tzOffset } from '@date-fns/tz/tzOffset';
import { addHours } from 'date-fns/addHours';
import { format } from 'date-fns/format';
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

/** Why a trip cannot leave at this instant, or null when it can. */
export function departureProblem(departAt, now) {
  if (isBefore(departAt, earliestDeparture(now))) return 'Choose a time at least 1 hour ahead';
  if (isAfter(departAt, latestDeparture(now))) return 'Choose a date within the next two years';
  return null;
}

/** When a time-based trip ends. Durations are elapsed hours, whatever the clocks do meanwhile. */
export const tripEnd = ({ departAt, durationHours }) =>
  new Date(Date.parse(departAt) + durationHours * HOUR).toISOString();

/** A day in a date-fns pattern. Noon keeps it clear of the device's own clock changes. */
export const formatDay = (day, pattern = 'd MMM yyyy') => format(new Date(`${day}T12:00`), pattern);

/** "Sat 10 Jul 2027, 10:00" in Italian time. Given `now`, the current year is left out. */
export function formatItalianTime(instant, now) {
  const { day, time } = italianClock(instant);
  const thisYear = now !== undefined && italianDay(now).slice(0, 4) === day.slice(0, 4);
  return `${formatDay(day, thisYear ? 'EEE d MMM' : 'EEE d MMM yyyy')}, ${time}`;
}

/** "1 hour", "4½ hours". */
export const formatHours = (hours) =>
  `${Math.floor(hours)}${hours % 1 ? '½' : ''} ${hours === 1 ? 'hour' : 'hours'}`;
