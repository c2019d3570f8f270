import assert from 'node:assert/strict';
import test from 'node:test';
import { italianDay, OFFER_STAGES } from '#core';
import { book, createDriver, sendQuote, sendRequest } from '../support/people.js';
import { idsOf, refused } from '../support/suite.js';
import { form, JPEG, uploadDocument } from '../support/uploads.js';
import { accept, openRequest, quotedRequest, statusesOf } from './scene.js';

test('a quote reaches the passenger live, with its driver, vehicle and inclusions', async (t) => {
  const { passenger, a, request, detail, offer } = await openRequest(t);
  const socket = await passenger.connect();
  await passenger.put(`/favourites/${a.id}`);
  const { photos } = await a.post(`/driver/vehicles/${a.vehicles[0].id}/photos`, form(JPEG));
  const terms = { message: 'Water "on" board\n🚗', tollsIncluded: true, waitingMinutes: 60 };
  const quote = await sendQuote(a, request, { ...terms, kmIncluded: 300 });

  assert.deepEqual(await socket.waitFor('quote:new'), {
    requestId: request.id,
    quoteId: quote.id,
    status: 'sent',
    version: 1,
    priceCents: 12000,
    driverName: 'Driver A',
    tripTitle: 'Roma (RM) → Positano (SA)',
    trip: {
      type: 'transfer',
      fromName: 'Roma (RM)',
      stops: [],
      toName: 'Positano (SA)',
      durationHours: null,
      returnAt: null,
    },
  });
  const [compared] = (await detail()).quotes;
  const { driver, papers: _papers, payNow: _payNow, unreadMessages: _unread, ...shown } = compared;
  assert.deepEqual(shown, { ...quote, ...terms, kmIncluded: 300 });
  assert.deepEqual((await offer(a)).quote, quote);
  assert.equal(quote.vehicle.photoUrl, photos[0]);
  assert.deepEqual(
    [driver.displayName, driver.favourite, driver.available],
    ['Driver A', true, true],
  );
});

test('a price is whole cents from €1 to €50,000, with a vehicle of your own', async (t) => {
  const { a, b, request, detail } = await openRequest(t, { trip: { passengers: 20 } });
  for (const priceCents of [99, 5_000_001, 120.5, '120', null]) {
    await refused(sendQuote(a, request, { priceCents }), 400);
  }
  await refused(sendQuote(a, request, { vehicleId: b.vehicles[0].id }), 404);
  assert.deepEqual((await detail()).quotes, []);
  // The vehicle is too small for the party, which is allowed.
  assert.equal((await sendQuote(a, request, { priceCents: 100 })).vehicle.seats, 4);
});

test('a driver has one quote, and each edit raises its version', async (t) => {
  const { passenger, a, request, detail } = await openRequest(t);
  const socket = await passenger.connect();
  const together = await Promise.all([1, 2, 3].map(() => sendQuote(a, request)));
  assert.deepEqual(together.map(({ version }) => version).sort(), [1, 2, 3]);

  const edited = await sendQuote(a, request, { priceCents: 11000 });
  assert.deepEqual([edited.version, edited.previousPriceCents], [4, 12000]);
  assert.equal(edited.sentAt, together[0].sentAt);
  await socket.waitFor('quote:update', ({ version }) => version === 4);
  assert.equal(socket.received('quote:new').length, 1);
  assert.equal((await detail()).quotes.length, 1);
});

test('accepting a price that has moved is refused, and the new one can be accepted', async (t) => {
  const { passenger, a, request, quoteA, detail } = await quotedRequest(t);
  await sendQuote(a, request, { priceCents: 18000 });
  await refused(accept(passenger, quoteA), 409, 'quote_changed');

  const [current] = (await detail()).quotes;
  assert.deepEqual([current.status, current.priceCents], ['sent', 18000]);
  const accepted = await accept(passenger, current);
  assert.equal(accepted.status, 'accepted');
  assert.deepEqual(await accept(passenger, current), accepted);
  await refused(sendQuote(a, request), 409, 'wrong_state');
});

test('an edit racing an accept never changes the accepted price', async (t) => {
  const { passenger, a } = await openRequest(t);
  for (let round = 0; round < 20; round++) {
    const request = await sendRequest(passenger);
    const quote = await sendQuote(a, request);
    await Promise.allSettled([
      accept(passenger, quote),
      sendQuote(a, request, { priceCents: 18000 }),
    ]);
    const [{ status, priceCents }] = (await passenger.get(`/requests/${request.id}`)).quotes;
    assert.equal(priceCents, status === 'accepted' ? 12000 : 18000);
  }
});

test('a withdrawn quote can be sent again, and a declined one is final', async (t) => {
  const { passenger, a, request, quoteA, detail } = await quotedRequest(t);
  const socket = await passenger.connect();
  const move = (name) => a.post(`/quotes/${quoteA.id}/${name}`);
  const summary = async () => (await passenger.get('/requests')).items[0];

  await refused(move('decline'), 409, 'wrong_state');
  assert.equal((await move('withdraw')).status, 'withdrawn');
  assert.deepEqual([(await summary()).quoteCount, (await summary()).priceCents], [1, 15000]);
  await refused(accept(passenger, quoteA), 409, 'wrong_state');

  const again = await sendQuote(a, request);
  assert.deepEqual([again.id, again.status], [quoteA.id, 'sent']);
  assert.equal((await socket.waitFor('quote:new')).version, 2);
  assert.deepEqual([(await summary()).quoteCount, (await summary()).priceCents], [2, 12000]);

  await accept(passenger, again);
  await refused(move('withdraw'), 409, 'wrong_state');
  assert.equal((await move('decline')).status, 'declined');
  await refused(sendQuote(a, request), 409, 'wrong_state');
  assert.deepEqual(statusesOf(await detail()), ['declined', 'sent']);
});

test('a quote keeps its copy of the vehicle, which cannot shrink or go meanwhile', async (t) => {
  const { a, quoteA, detail } = await quotedRequest(t);
  const path = `/driver/vehicles/${quoteA.vehicleId}`;
  const namesTheTrip = /Roma \(RM\) → Positano \(SA\) on \w{3} \d+/;
  for (const changes of [{ model: 'Smaller' }, { seats: 3 }, { luggage: 3 }]) {
    await refused(a.patch(path, changes), 409, 'vehicle_in_use', namesTheTrip);
  }
  await refused(a.delete(path), 409, 'vehicle_in_use', namesTheTrip);
  await a.patch(path, { seats: 5, plate: 'AB123CD' });
  await a.post(`/quotes/${quoteA.id}/withdraw`);
  await a.patch(path, { model: 'Smaller', seats: 2 });
  await a.delete(path);
  assert.deepEqual((await detail()).quotes[0].vehicle, quoteA.vehicle);
});

test("papers are judged for the quoted vehicle, on Italy's day of travel", async (t) => {
  const { server, passenger } = await openRequest(t);
  const admin = await server.admin();
  // Late evening in UTC is already the next day in Italy.
  const eve = italianDay(server.clock.now() + 1e9);
  const departAt = `${eve}T23:30:00Z`;
  const driver = await createDriver(server, {
    vehicles: [{}, {}],
    expiresOn: italianDay(departAt),
  });
  const request = await sendRequest(passenger, { departAt });
  async function papersWith(vehicle) {
    await sendQuote(driver, request, { vehicleId: vehicle.id });
    return Object.values((await passenger.get(`/requests/${request.id}`)).quotes[0].papers);
  }
  assert.deepEqual(await papersWith(driver.vehicles[0]), ['valid', 'valid', 'valid']);

  for (const fields of [
    { type: 'professional_licence', expiresOn: eve },
    { type: 'ncc_licence' },
  ]) {
    await admin.post(`/admin/documents/${(await uploadDocument(driver, fields)).id}/verify`);
  }
  await uploadDocument(driver, { type: 'insurance', vehicleId: driver.vehicles[1].id });
  assert.deepEqual(await papersWith(driver.vehicles[0]), ['expires', 'no_expiry', 'valid']);
  assert.deepEqual(await papersWith(driver.vehicles[1]), ['expires', 'no_expiry', 'unchecked']);
});

test('each filter of My Offers lists exactly the offers at that stage', async (t) => {
  const { server, passenger, a, b } = await openRequest(t);
  const takeBack = (quote, move) => a.post(`/quotes/${quote.id}/${move}`);
  for (const story of [
    () => {},
    (quote) => takeBack(quote, 'withdraw'),
    (quote) => accept(passenger, quote),
    (quote) => accept(passenger, quote).then(() => takeBack(quote, 'decline')),
    (quote) => book(passenger, a, quote),
    (quote) => passenger.post(`/requests/${quote.requestId}/cancel`),
    async (quote) => book(passenger, b, await sendQuote(b, { id: quote.requestId })),
  ]) {
    await story(await sendQuote(a, await sendRequest(passenger)));
  }

  async function countsByStage() {
    const { items } = await a.get('/offers');
    const counts = [];
    for (const stage of OFFER_STAGES) {
      const expected = items.filter((offer) => offer.stage === stage);
      assert.deepEqual(idsOf(await a.get(`/offers?filter=${stage}`)), idsOf({ items: expected }));
      counts.push(expected.length);
    }
    return counts;
  }
  assert.deepEqual(await countsByStage(), [2, 1, 1, 1, 3]);
  assert.deepEqual(await a.get('/me/activity'), {
    unseenOffers: 2,
    awaitingConfirmation: 1,
    unreadMessages: 0,
    upcomingBookings: 1,
  });
  assert.equal((await passenger.get('/me/activity')).upcomingBookings, 2);
  server.clock.advance(1e9);
  assert.deepEqual(await countsByStage(), [0, 0, 0, 1, 7]);
});

test('a quote sent while the passenger is away is there after a restart', async (t) => {
  const { server, passenger, a, request, detail } = await openRequest(t);
  const socket = await passenger.connect({ reconnection: true, reconnectionDelay: 50 });
  const back = new Promise((resolve) => socket.once('connect', resolve));
  await server.restart();
  await sendQuote(a, request);
  await back;
  assert.deepEqual(statusesOf(await detail()), ['sent']);
});
