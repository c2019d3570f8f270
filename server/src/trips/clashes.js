import { sql } from 'kysely';
import { CLASH_WINDOW, DAY, estimateRoute, lastDeparture, LIMITS, tripsClash } from '#core';
import { isoTime } from '../platform/clock.js';
import { isAmong, prepared } from '../platform/database/index.js';
import { hasStatus, quotesWithRequests } from './fragments.js';
import { HEADING_COLUMNS, tripOf } from './rows.js';

const WHERE_AND_WHEN = [
  ...['id', 'departAt', 'route'],
  ...['fromPlaceId', 'fromLat', 'fromLng', 'toPlaceId', 'toLat', 'toLng'],
].map((name) => `requests.${name}`);

const selectBookings = prepared((db, $) =>
  quotesWithRequests(db)
    .select(['quotes.driverId', ...WHERE_AND_WHEN, ...HEADING_COLUMNS])
    .where(isAmong(db, 'quotes.driverId', $('driverIds')))
    .where('quotes.status', '=', sql.lit('booked'))
    .where('quotes.lastDeparture', '>=', $('from'))
    .where('quotes.lastDeparture', '<=', $('latestReturn'))
    .where('requests.departAt', '<=', $('to'))
    .where(hasStatus(['booked'], $('now'))),
);

/** The bookings that could clash with any of some trips, as a map from driver to trips. */
export async function bookingsAround(executor, driverIds, trips, now) {
  const byDriver = new Map();
  if (!trips.length) return byDriver;
  const to = Math.max(...trips.map(lastDeparture)) + CLASH_WINDOW;
  const rows = await selectBookings(executor, {
    driverIds: JSON.stringify(driverIds),
    from: Math.max(Math.min(...trips.map(({ departAt }) => departAt)) - CLASH_WINDOW, now - DAY),
    to,
    latestReturn: to + LIMITS.returnDays * DAY,
    now,
  });
  for (const row of rows) {
    if (!byDriver.has(row.driverId)) byDriver.set(row.driverId, []);
    byDriver.get(row.driverId).push(tripOf(row));
  }
  return byDriver;
}

/** An offer's `clashes`: those of a driver's bookings that are in the way of a trip, soonest first. */
export const clashesOf = (trip, bookings = []) =>
  bookings
    .filter((booking) => booking.id !== trip.id && tripsClash(trip, booking, estimateRoute))
    .sort((a, b) => a.departAt - b.departAt)
    .map(({ id, type, fromName, toName, durationHours, departAt, returnAt }) => ({
      requestId: id,
      type,
      fromName,
      toName,
      durationHours,
      departAt: isoTime(departAt),
      returnAt: isoTime(returnAt),
    }));
