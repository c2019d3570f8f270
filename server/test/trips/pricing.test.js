import assert from 'node:assert/strict';
import test from 'node:test';
import { DAY, estimateRoute, HOUR } from '#core';
import { book, POSITANO, ROMA, sendQuote, sendRequest } from '../support/people.js';
import { idsOf } from '../support/suite.js';
import { ahead, openRequest, TIVOLI } from './scene.js';

const km = (...placeIds) => estimateRoute(placeIds).km;

test('a base and rates give a price that only their driver sees', async (t) => {
  const { passenger, a, b, request, detail, offer } = await openRequest(t);
  const [{ id: vehicleId }] = a.vehicles;
  const rates = { minimumCents: 4321, perKmCents: 137, perHourCents: 5432 };
  await a.patch('/driver', { basePlaceId: TIVOLI });
  await a.patch(`/driver/vehicles/${vehicleId}`, { rates });

  const priced = await offer(a);
  const priceCents = 137 * (km(TIVOLI, ROMA) + km(ROMA, POSITANO) + km(POSITANO, TIVOLI));
  assert.deepEqual([priced.suggestedPriceCents, priced.kmFromBase], [priceCents, km(TIVOLI, ROMA)]);
  const [suggestion] = priced.suggestions;
  assert.deepEqual([suggestion.vehicleId, suggestion.parts.length], [vehicleId, 2]);
  const { suggestedPriceCents, suggestions, kmFromBase, lastPriceCents } = await offer(b);
  assert.deepEqual(
    [suggestedPriceCents, suggestions, kmFromBase, lastPriceCents],
    [null, [], null, null],
  );

  await sendQuote(a, request, { priceCents: 45600 });
  assert.equal((await offer(a)).lastPriceCents, null);
  assert.doesNotMatch(JSON.stringify(await detail()), /perKm|"058104"|Tivoli/);
  const lastFor = async (driver, trip) =>
    (await driver.get(`/offers/${(await sendRequest(passenger, trip)).id}`)).lastPriceCents;
  const otherRoute = { toPlaceId: TIVOLI };
  assert.deepEqual(
    [await lastFor(a), await lastFor(b), await lastFor(a, otherRoute)],
    [45600, null, null],
  );
});

test('a clash shows to its driver in the event, the list and the offer, and blocks nothing', async (t) => {
  const { server, passenger, a, b, request, offer } = await openRequest(t);
  await book(passenger, a, await sendQuote(a, request));
  const [ofA, ofB] = await Promise.all([a.connect(), b.connect()]);
  const near = await sendRequest(passenger, { departAt: ahead(server, 3 * DAY + 5 * HOUR) });
  const clear = await sendRequest(passenger, { departAt: ahead(server, 3 * DAY - 12 * HOUR) });

  const inTheWay = ({ clashes }) => clashes.map(({ requestId }) => requestId);
  const isNear = ({ id }) => id === near.id;
  assert.deepEqual(inTheWay(await ofA.waitFor('offer:new', isNear)), [request.id]);
  assert.deepEqual(inTheWay(await ofB.waitFor('offer:new', isNear)), []);
  assert.deepEqual((await a.get('/offers')).items.map(inTheWay), [[], [request.id], []]);

  for (const trip of [near, clear]) await book(passenger, a, await sendQuote(a, trip));
  assert.deepEqual(inTheWay(await offer(a)), [near.id]);
  const agenda = async (when) => idsOf(await a.get(`/offers?filter=booked&when=${when}`));
  assert.deepEqual(
    [await agenda('upcoming'), await agenda('past')],
    [[clear.id, request.id, near.id], []],
  );
  server.clock.advance(4 * DAY + HOUR);
  assert.deepEqual(
    [await agenda('upcoming'), await agenda('past')],
    [[near.id], [request.id, clear.id]],
  );
});
