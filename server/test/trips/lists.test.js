import assert from 'node:assert/strict';
import test from 'node:test';
import { HOUR, searchPlaces } from '#core';
import { book, createPassenger, POSITANO, sendQuote, sendRequest } from '../support/people.js';
import { idsOf, refused } from '../support/suite.js';
import { openRequest } from './scene.js';

const placeId = (text) => searchPlaces(text)[0].id;

async function walk(person, path) {
  const seen = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await person.get(`${path}&cursor=${cursor}`);
    seen.push(...idsOf(page));
    cursor = page.nextCursor;
  }
  return seen;
}

test('a cursor beyond every row gives the first page', async (t) => {
  const { a, request } = await openRequest(t);
  const far = Number.MAX_SAFE_INTEGER;
  assert.deepEqual(idsOf(await a.get(`/offers?cursor=${far}~${far}`)), [request.id]);
});

test('lists are paged without gaps or repeats, in the order of each view', async (t) => {
  const { server, passenger, a, request } = await openRequest(t);
  const ids = [request.id];
  const departAt = new Date(server.clock.now() + 2 * HOUR).toISOString();
  while (ids.length < 65) ids.push((await sendRequest(passenger, { departAt })).id);

  assert.deepEqual(await walk(passenger, '/requests?'), ids.toReversed());
  assert.deepEqual(await walk(a, '/offers?'), ids.toReversed());
  assert.deepEqual(await walk(passenger, '/requests?when=upcoming'), [...ids.slice(1), ids[0]]);
  server.clock.advance(3 * HOUR);
  assert.deepEqual(await walk(passenger, '/requests?when=upcoming'), [ids[0]]);
  assert.deepEqual(await walk(passenger, '/requests?when=past'), ids.slice(1).reverse());
  await refused(passenger.get('/requests?cursor=nonsense'), 400);
});

test('My Requests is searched by place or guest, whatever the case and accents', async (t) => {
  const { passenger } = await openRequest(t);
  const forli = await sendRequest(passenger, { toPlaceId: placeId('Forlì') });
  const aquila = await sendRequest(passenger, { toPlaceId: placeId("L'Aquila") });
  const guest = await sendRequest(passenger, { toPlaceId: POSITANO, guestName: 'Zoë Müller' });
  const flight = await sendRequest(passenger, { travelNumber: 'AZ610' });
  for (const [typed, expected] of [
    ['FORLI ', [forli.id]],
    ['l’aquila', [aquila.id]],
    ['muller zoe', [guest.id]],
    ['az610', [flight.id]],
    ['AZ 61', [flight.id]],
    ['610', [flight.id]],
    ['%x_', []],
  ]) {
    assert.deepEqual(
      idsOf(await passenger.get(`/requests?q=${encodeURIComponent(typed)}`)),
      expected,
    );
  }
});

test('each stage of My Offers is paged newest request first, whenever it was quoted', async (t) => {
  const { passenger, a, request } = await openRequest(t);
  const requests = [request];
  while (requests.length < 35) requests.unshift(await sendRequest(passenger));
  const ids = requests.map(({ id }) => id);
  assert.deepEqual(await walk(a, '/offers?filter=open'), ids);

  const quotes = [];
  for (const each of requests) quotes.push(await sendQuote(a, each));
  assert.deepEqual(await walk(a, '/offers?filter=quoted'), ids);
  for (const quote of quotes) await book(passenger, a, quote);
  assert.deepEqual(await walk(a, '/offers?filter=booked'), ids);
  assert.deepEqual(await walk(a, '/offers?filter=open'), []);
  assert.equal((await a.get('/me/activity')).upcomingBookings, ids.length);
});

test("a word in over a hundred requests finds them all, and nobody else's", async (t) => {
  const { server, passenger } = await openRequest(t);
  const ids = [];
  while (ids.length < 105) {
    ids.unshift((await sendRequest(passenger, { guestName: `Rossi ${100 + ids.length}` })).id);
  }
  await sendRequest(await createPassenger(server), { guestName: 'Rossi 204' });
  assert.deepEqual(await walk(passenger, '/requests?q=ross'), ids);
  assert.deepEqual(await walk(passenger, '/requests?q=rossi+204'), [ids[0]]);
});
