import { REQUEST_MOVES, REQUEST_STATUSES } from '#core';
import { nestedRows } from '../platform/database/index.js';
import { readPage } from '../platform/paging.js';
import { hasStatus, unreadOnRequest } from './fragments.js';
import { matching } from './search.js';
import { showRequest } from './views.js';

const UPCOMING = ['open', 'booked'];
const PAST = REQUEST_STATUSES.filter((status) => !UPCOMING.includes(status));
const BY_DEPARTURE = { 'requests.departAt': 'number', 'requests.seq': 'number' };
const prices = nestedRows({ status: 'quotes.status', priceCents: 'quotes.priceCents' });

const requestsOf = (db, passenger, requests = 'requests') =>
  db
    .selectFrom(requests)
    .selectAll()
    .select((eb) => [
      unreadOnRequest(passenger.id).as('unreadMessages'),
      eb
        .selectFrom('quotes')
        .select(prices.aggregate(db).as('rows'))
        .whereRef('quotes.requestId', '=', 'requests.id')
        .as('quotes'),
    ])
    .where('passengerId', '=', passenger.id);

const show = (row, now) => showRequest(row, prices.read(row.quotes), now);

/** The `requestReply` of a request that is known to be the passenger's. */
export const readRequest = async (executor, passenger, id, now) =>
  show(await requestsOf(executor, passenger).where('id', '=', id).executeTakeFirstOrThrow(), now);

export async function listRequests({ db, clock }, passenger, { when, q, cursor }) {
  const now = clock.now();
  const query = requestsOf(db, passenger, await matching(db, passenger, q))
    .$if(when === 'past', (all) => all.where(hasStatus(PAST, now)))
    .$if(when === 'upcoming', (all) =>
      all
        .where('departAt', '>', now - REQUEST_MOVES.complete.afterDeparture)
        .where(hasStatus(UPCOMING, now)),
    );

  const { rows, nextCursor } = await readPage(query, {
    cursor,
    keys: when ? BY_DEPARTURE : { 'requests.seq': 'number' },
    direction: when === 'upcoming' ? 'asc' : 'desc',
  });
  return { items: rows.map((row) => show(row, now)), nextCursor };
}
