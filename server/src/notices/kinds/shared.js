import { formatItalianTime, partySummary, say, tripFacts, tripTitle } from '#core';
import { isoTime } from '../../platform/clock.js';
import { isAmong, prepared } from '../../platform/database/index.js';
import { tripOf } from '../../trips/index.js';

/** A kind's `unseen`, from a query that takes `readerIds` and `subjects` as JSON, and `now`. */
export function unseenQuery(build) {
  const run = prepared((db, $) => build(db, $).limit($('most')));
  return (db, { readerIds, subjects, now, most = readerIds.length * subjects.length }) =>
    run(db, {
      readerIds: JSON.stringify(readerIds),
      subjects: JSON.stringify(subjects),
      now,
      most,
    });
}

const selectRequests = prepared((db, $) =>
  db
    .selectFrom('requests')
    .selectAll()
    .where(isAmong(db, 'id', $('ids'))),
);

/** The trips of some requests, soonest first. */
export async function readTrips(db, requestIds) {
  const rows = await selectRequests(db, { ids: JSON.stringify(requestIds) });
  return rows
    .sort((a, b) => a.departAt - b.departAt)
    .map((row) => ({ ...tripOf(row), departAt: isoTime(row.departAt) }));
}

/** Rows that have a `requestId`, as `{trip, rows}` for each request, soonest first. */
export async function byTrip(db, rows) {
  const trips = await readTrips(
    db,
    rows.map(({ requestId }) => requestId),
  );
  return trips.map((trip) => ({
    trip,
    rows: rows.filter(({ requestId }) => requestId === trip.id),
  }));
}

/** A mail's subject, which names the trip when there is only one. */
export const about = (subject, [{ trip }, another]) =>
  another ? subject : `${subject}: ${tripTitle(trip)}, ${formatItalianTime(trip.departAt)}`;

/** A mail's section on a trip, worded if it is shown: towns, times and party, and nothing private. */
export const tripItem =
  (trip, link, ...moreFacts) =>
  () => ({
    title: tripTitle(trip),
    facts: [...tripFacts(trip, { lines: false }), [say('Party'), partySummary(trip)], ...moreFacts],
    link,
  });
