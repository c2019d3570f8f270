import assert from 'node:assert/strict';
import test from 'node:test';
import { DAY, estimateRoute, HOUR, italianDay } from '#core';
import { book, createDriver, ROMA, sendQuote, sendRequest } from '../support/people.js';
import { idsOf, refused } from '../support/suite.js';
import { ahead, openRequest, POMPEI, RAVELLO, SORRENTO } from './scene.js';

const VIA_POMPEI = {
  fromPlaceId: SORRENTO,
  stops: [{ placeId: POMPEI, detail: 'Porta Marina', waitMinutes: 150 }],
  toPlaceId: ROMA,
};

test('a stop reaches the driver whole, and its line goes with the other lines', async (t) => {
  const { server, passenger, a, b, request, offer } = await openRequest(t, { trip: VIA_POMPEI });
  const [{ name, detail, waitMinutes }] = request.stops;
  assert.deepEqual([name, detail, waitMinutes], ['Pompei (NA)', 'Porta Marina', 150]);
  assert.deepEqual(request.route, estimateRoute([SORRENTO, POMPEI, ROMA]));
  const seen = await offer(b);
  assert.deepEqual([seen.stops, seen.route], [request.stops, request.route]);

  await book(passenger, a, await sendQuote(a, request));
  assert.deepEqual((await offer(a)).stops, request.stops);
  assert.deepEqual((await offer(b)).stops, [{ ...request.stops[0], detail: null }]);
  await passenger.delete('/me');
  const stored = await server.context.db.selectFrom('requests').selectAll().execute();
  assert.doesNotMatch(JSON.stringify([await offer(a), stored]), /Marina/);
});

test('a time-based service may end somewhere, and a bad route names its field', async (t) => {
  const { server, passenger } = await openRequest(t);
  const hours = { type: 'time', durationHours: 8, fromPlaceId: SORRENTO, toPlaceId: null };
  assert.equal((await sendRequest(passenger, hours)).route, null);
  const ending = await sendRequest(passenger, { ...hours, toPlaceId: RAVELLO, toDetail: 'Villa' });
  assert.equal(ending.toAddress, 'Villa, Ravello (SA)');
  assert.deepEqual(ending.route, estimateRoute([SORRENTO, RAVELLO]));

  const bad = [
    ['stops.0.placeId', { stops: [{ placeId: 'nowhere' }] }],
    ['stops.0.detail', { stops: [{ placeId: ROMA }] }],
    ['stops.0.waitMinutes', { stops: [{ placeId: POMPEI, waitMinutes: -1 }] }],
    ['stops', { stops: Array(6).fill({ placeId: POMPEI }) }],
    ['returnAt', { returnAt: ahead(server, DAY) }],
    ['returnAt', { returnAt: ahead(server, 34 * DAY) }],
    ['returnAt', { ...hours, returnAt: ahead(server, 4 * DAY) }],
    ['childSeats', { childSeats: 3 }],
    ['moreAreas.0.placeCode', { moreAreas: [{ level: 'region', placeCode: '99' }] }],
  ];
  for (const [field, trip] of bad) {
    const error = await sendRequest(passenger, trip).catch((refusal) => refusal);
    assert.deepEqual([error.status, Object.keys(error.fields)], [400, [field]]);
  }
});

test('papers, the lists and completion count from the return', async (t) => {
  const { server, passenger } = await openRequest(t);
  const returnAt = ahead(server, 10 * DAY);
  const driver = await createDriver(server, { expiresOn: italianDay(ahead(server, 5 * DAY)) });
  const request = await sendRequest(passenger, { returnAt });
  const quote = await book(passenger, driver, await sendQuote(driver, request));
  const detail = () => passenger.get(`/requests/${request.id}`);
  assert.equal((await detail()).quotes[0].papers.insurance, 'expires');

  const review = () => passenger.post(`/quotes/${quote.id}/review`, { stars: 5 });
  server.clock.advance(11 * DAY - HOUR);
  await server.runHourlyJob();
  assert.deepEqual(idsOf(await passenger.get('/requests?when=upcoming')), [request.id]);
  assert.deepEqual(idsOf(await driver.get('/offers?filter=booked&when=upcoming')), [request.id]);
  await refused(review(), 409);
  server.clock.advance(HOUR);
  assert.equal((await detail()).status, 'completed');
  assert.deepEqual(idsOf(await driver.get('/offers?filter=booked&when=past')), [request.id]);
  await review();
});

test('search finds a stop, another name of a place, and the booked driver while they exist', async (t) => {
  const { passenger, a, request } = await openRequest(t, { trip: VIA_POMPEI });
  const flight = await sendRequest(passenger, { fromPlaceId: 'airport-fco', guestName: 'Søren' });
  const found = async (q) => idsOf(await passenger.get(`/requests?q=${q}`));
  assert.deepEqual(await found('pompei marina'), [request.id]);
  for (const q of ['FCO', 'Rome positano', 'Soren']) assert.deepEqual(await found(q), [flight.id]);

  await book(passenger, a, await sendQuote(a, request));
  assert.deepEqual(await found('driver a'), [request.id]);
  await a.patch('/me', { displayName: 'Sorrento Limousine' });
  assert.deepEqual([await found('driver'), await found('limo')], [[], [request.id]]);
  await a.delete('/me');
  assert.deepEqual([await found('limo'), await found('sorrento')], [[], [request.id]]);
});
