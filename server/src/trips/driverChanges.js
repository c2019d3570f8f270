import {
  formatItalianTime,
  formatList,
  isAnotherVehicle,
  LIVE_QUOTE_STATUSES,
  phrase,
  QUOTE_MOVES,
  requestStatusAt,
  say,
  tripTitle,
} from '#core';
import { userById } from '../accounts/index.js';
import { lockRows } from '../platform/database/index.js';
import { conflict } from '../platform/errors.js';
import {
  hasStatus,
  literals,
  paperExpiries,
  QUOTE_EXTRAS,
  quotesWithRequests,
  selections,
  upcomingBookingsOf,
} from './fragments.js';
import { papersMail } from './warningMails.js';
import { applyMove } from './moveQuote.js';
import { HEADING_COLUMNS, headingOf, validPapersFor } from './rows.js';

// How quotes follow a driver's papers and vehicles. Each runs in that change's transaction.

const NAMED_TRIPS = 3;

/** A quote whose papers no longer all hold as they did is a new version, and no longer accepted. */
async function followPapers(context, trx, quote) {
  const request = await trx
    .selectFrom('requests')
    .selectAll()
    .where('seq', '=', quote.requestSeq)
    .executeTakeFirstOrThrow();
  const valid = validPapersFor(request, quote);
  const validPapers = valid.join();
  if (validPapers === quote.validPapers) return;
  if (requestStatusAt(request, context.clock.now()) !== 'open') return;

  if (quote.validPapers.split(',').every((type) => !type || valid.includes(type))) {
    await trx.updateTable('quotes').set({ validPapers }).where('seq', '=', quote.seq).execute();
    return;
  }
  const changes = { validPapers, version: quote.version + 1, acceptedAt: null };
  await applyMove(context, trx, 'papers', { request, quote }, changes);
  if (quote.status !== 'accepted') return;
  const passenger = await userById(trx, request.passengerId).executeTakeFirstOrThrow();
  await context.outbox.queue(trx, papersMail(context, passenger, request));
}

async function recheckPapers(context, trx, driverId) {
  const quotes = await trx
    .selectFrom('quotes')
    .selectAll()
    .select([...QUOTE_EXTRAS, ...selections(paperExpiries('quotes'))])
    .where('driverId', '=', driverId)
    .where('status', 'in', literals(QUOTE_MOVES.papers.from))
    .$call(lockRows(trx))
    .execute();
  for (const quote of quotes) await followPapers(context, trx, quote);
}

const liveQuotesOf = (executor, driverId, now) =>
  quotesWithRequests(executor)
    .where('quotes.driverId', '=', driverId)
    .where('quotes.status', 'in', literals(LIVE_QUOTE_STATUSES))
    .where(hasStatus(['open'], now));

const tripsWith = (vehicleId, quotes) =>
  quotes
    .select([...HEADING_COLUMNS, 'requests.departAt'])
    .where('quotes.vehicleId', '=', vehicleId)
    .execute();

/** "Roma (RM) → Positano (SA) on Sat 10 Jul, 10:00", for the soonest few of some requests. */
function tripList(requests, now) {
  const named = requests
    .toSorted((a, b) => a.departAt - b.departAt)
    .slice(0, NAMED_TRIPS)
    .map((request) =>
      say('{trip} on {time}', {
        trip: tripTitle(headingOf(request)),
        time: formatItalianTime(request.departAt, now),
      }),
    );
  const count = requests.length - named.length;
  const rest = count
    ? [say('{count, plural, one {# more trip} other {# more trips}}', { count })]
    : [];
  return formatList([...named, ...rest]);
}

async function refuseRemoval({ clock }, trx, driverId, vehicleId) {
  const now = clock.now();
  // In this order, a quote that is being confirmed is found by one or the other.
  const requests = [
    ...(await tripsWith(vehicleId, liveQuotesOf(trx, driverId, now))),
    ...(await tripsWith(vehicleId, upcomingBookingsOf(trx, { id: driverId, role: 'driver' }, now))),
  ];
  if (!requests.length) return;
  throw conflict(
    'vehicle_in_use',
    phrase('This vehicle is on a live quote or an upcoming booking: {trips}', {
      trips: () => tripList(requests, now),
    }),
  );
}

async function refuseChange({ clock }, trx, driverId, vehicle, changes) {
  const after = { ...vehicle, ...changes };
  const keepsRoom = after.seats >= vehicle.seats && after.luggage >= vehicle.luggage;
  if (keepsRoom && !isAnotherVehicle(vehicle, after)) return;
  const now = clock.now();
  const requests = await tripsWith(vehicle.id, liveQuotesOf(trx, driverId, now));
  if (!requests.length) return;
  throw conflict(
    'vehicle_in_use',
    phrase(
      'A vehicle on a live quote cannot change its make or model, or lose room. It is quoted for {trips}',
      { trips: () => tripList(requests, now) },
    ),
  );
}

export function followDrivers(context) {
  const { hooks } = context;
  hooks.papersChanged.push((trx, driverId) => recheckPapers(context, trx, driverId));
  hooks.removingVehicle.push((trx, ...vehicle) => refuseRemoval(context, trx, ...vehicle));
  hooks.changingVehicle.push((trx, ...change) => refuseChange(context, trx, ...change));
}
