import {
  estimateRoute,
  holdFor,
  inLanguage,
  italianDay,
  paperState,
  PUBLIC_DOCUMENTS,
  routeOf,
  SOURCE_LANGUAGE,
  tripTitle,
} from '#core';
import { isoTime } from '../platform/clock.js';

// Stored rows as the values that core's rules take.

/** A request's row with its `stops` and `route` read. */
export function tripOf(request) {
  const trip = { ...request };
  trip.stops = JSON.parse(request.stops);
  trip.route = request.route ? JSON.parse(request.route) : routeOf(trip, estimateRoute);
  return trip;
}

/** The columns of a request that `headingOf` reads. */
export const HEADING_COLUMNS = [
  'type',
  'fromName',
  'stops',
  'toName',
  'durationHours',
  'returnAt',
].map((name) => `requests.${name}`);

/** What `tripTitle` needs of a request's row, which is nothing private. */
export const headingOf = ({ type, fromName, stops, toName, durationHours, returnAt }) => ({
  type,
  fromName,
  stops: JSON.parse(stops).map(({ name }) => ({ name })),
  toName,
  durationHours,
  returnAt: isoTime(returnAt),
});

export const englishTitle = (heading) => inLanguage(SOURCE_LANGUAGE, () => tripTitle(heading));

/** A request's `hold` for one role, given its true status. */
export const holdOf = (role, request, status) =>
  status === 'booked'
    ? holdFor(role, { passenger: request.passengerAbsence, driver: request.driverAbsence })
    : null;

/** The day in Italy on which a request's papers must hold. */
export const papersDayOf = ({ returnAt, departDay }) =>
  returnAt ? italianDay(returnAt) : departDay;

/** How each public paper stands on a day. `row` holds the columns of `paperExpiries`. */
export function papersOn(day, row) {
  const papers = {};
  for (const type of PUBLIC_DOCUMENTS) {
    papers[type] = paperState({ verified: row[type] !== null, expiresOn: row[type] }, day);
  }
  return papers;
}

/** The types of the papers that hold for a request. `row` is as for `papersOn`. */
export function validPapersFor(request, row) {
  const papers = papersOn(papersDayOf(request), row);
  return PUBLIC_DOCUMENTS.filter((type) => papers[type] === 'valid');
}
