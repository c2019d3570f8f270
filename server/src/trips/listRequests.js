import { DAY, LIMITS, REQUEST_MOVES, REQUEST_STATUSES } from '#core';
import { nestedRows } from '../platform/database/index.js';
import { readPage } from '../platform/paging.js';
import { addBookings, TALLIED_COLUMNS } from './comparedQuotes.js';
import { hasStatus, unreadOnRequest } from './fragments.js';
import { showRequest } from './requestViews.js';
import { matching } from './search.js';

const UPCOMING = ['open', 'booked'];
const PAST = REQUEST_STATUSES.filter((status) => !UPCOMING.includes(status));
/** No request is upcoming for longer than this after it departs. */
const LONGEST_TRIP = LIMITS.returnDays * DAY + REQUEST_MOVES.complete.afterDeparture;
const BY_DEPARTURE = { 'requests.departAt': 'number', 'requests.seq': 'number' };
const tallied = nestedRows(TALLIED_COLUMNS);

const requestsOf = (db, passenger, requests = 'requests') =>
  db
    .selectFrom(requests)
    .selectAll()
    .select((eb) => [
      unreadOnRequest(passenger.id).as('unreadMessages'),
      eb
        .selectFrom('quotes')
        .select(tallied.aggregate(db).as('rows'))
        .whereRef('quotes.requestId', '=', 'requests.id')
        .as('quotes'),
    ])
    .where('passengerId', '=', passenger.id);

async function showAll(context, executor, rows, now) {
  const requests = rows.map((row) => showRequest(row, tallied.read(row.quotes), now));
  await addBookings(context, executor, requests);
  return requests;
}

/** The `requestReply` of a request that is known to be the passenger's. */
export async function readRequest(context, executor, passenger, id) {
  const rows = await requestsOf(executor, passenger).where('id', '=', id).execute();
  return (await showAll(context, executor, rows, context.clock.now()))[0];
}

export async function listRequests(context, passenger, { when, q, cursor }) {
  const { db, clock } = context;
  const now = clock.now();
  const query = requestsOf(db, passenger, await matching(db, passenger, q))
    .$if(when === 'past', (all) => all.where(hasStatus(PAST, now)))
    .$if(when === 'upcoming', (all) =>
      all.where('departAt', '>', now - LONGEST_TRIP).where(hasStatus(UPCOMING, now)),
    );

  const { rows, nextCursor } = await readPage(query, {
    cursor,
    keys: when ? BY_DEPARTURE : { 'requests.seq': 'number' },
    direction: when === 'upcoming' ? 'asc' : 'desc',
  });
  return { items: await showAll(context, db, rows, now), nextCursor };
}
