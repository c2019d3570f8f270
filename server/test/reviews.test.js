import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY, MINUTE } from '#core';
import { book, createDriver, createPassenger, sendQuote, sendRequest } from './support/people.js';
import { startServer } from './support/server.js';

let server;
before(async () => (server = await startServer()));
after(() => server.stop());

const bookTrip = async (passenger, driver) =>
  book(passenger, driver, await sendQuote(driver, await sendRequest(passenger)));
const rate = (passenger, quote, body) => passenger.post(`/quotes/${quote.id}/review`, body);

test('a trip is rated once, by its passenger, from 24 hours after departure', async () => {
  const passenger = await createPassenger(server, { displayName: 'Hotel desk' });
  const [driver, loser] = [await createDriver(server), await createDriver(server)];
  const request = await sendRequest(passenger);
  const rejected = await sendQuote(loser, request);
  const quote = await book(passenger, driver, await sendQuote(driver, request));
  const body = { stars: 4, text: '<b>"On time"</b>\n🚐' };

  server.clock.advance(4 * DAY - MINUTE);
  await assert.rejects(rate(passenger, quote, body), { status: 409, message: /24 hours/ });
  server.clock.advance(MINUTE);
  await assert.rejects(rate(passenger, rejected, body), { status: 409 });
  await assert.rejects(rate(await createPassenger(server), quote, body), { status: 404 });
  await assert.rejects(rate(driver, quote, body), { status: 403 });
  await assert.rejects(rate(passenger, quote, { stars: 6 }), { status: 400 });

  const review = await rate(passenger, quote, body);
  assert.deepEqual([review.stars, review.text, review.passengerName], [4, body.text, 'Hotel desk']);
  await assert.rejects(rate(passenger, quote, { stars: 1 }), {
    status: 409,
    code: 'already_reviewed',
  });
  assert.deepEqual((await passenger.get(`/requests/${request.id}`)).review, review);
  assert.deepEqual((await passenger.get(`/drivers/${driver.id}`)).reviews, [review]);
});

test('reviews sent together, each of them twice, all count once', async () => {
  const driver = await createDriver(server);
  const passengers = await Promise.all(Array.from({ length: 8 }, () => createPassenger(server)));
  const trips = [];
  for (const stars of [5, 5, 4, 1]) {
    for (const passenger of passengers)
      trips.push([passenger, await bookTrip(passenger, driver), { stars }]);
  }
  server.clock.advance(4 * DAY);
  const results = await Promise.allSettled([...trips, ...trips].map((trip) => rate(...trip)));
  const refusals = results.flatMap(({ reason }) => reason?.code ?? []);
  assert.deepEqual(refusals, Array(32).fill('already_reviewed'));

  const [reader] = passengers;
  const profile = await reader.get(`/drivers/${driver.id}`);
  assert.deepEqual([profile.ratingCount, profile.ratingAvg], [32, 3.75]);
  assert.deepEqual(profile.ratingSpread, [8, 0, 0, 8, 16]);

  const rest = await reader.get(`/drivers/${driver.id}/reviews?cursor=${profile.reviewsCursor}`);
  assert.equal(rest.nextCursor, null);
  const listed = [...profile.reviews, ...rest.items].map(({ quoteId }) => quoteId);
  assert.deepEqual(listed.sort(), trips.map(([, { id }]) => id).sort());
});

test("a driver's reviews are for those who may see the profile", async () => {
  const [passenger, admin] = [await createPassenger(server), await server.admin()];
  const [approved, waiting] = [
    await createDriver(server),
    await createDriver(server, { status: 'pending' }),
  ];
  const status = async (caller, { id }) =>
    (await caller.call('GET', `/drivers/${id}/reviews`)).status;
  assert.equal(await status(passenger, approved), 200);
  assert.equal(await status(waiting, waiting), 200);
  assert.equal(await status(admin, waiting), 200);
  assert.equal(await status(passenger, waiting), 404);
  assert.equal(await status(waiting, approved), 404);
  assert.equal(await status(passenger, passenger), 404);
});

test("a deleted passenger's review keeps its stars and loses its words and name", async () => {
  const [passenger, driver] = [await createPassenger(server), await createDriver(server)];
  const quote = await bookTrip(passenger, driver);
  server.clock.advance(4 * DAY);
  await rate(passenger, quote, { stars: 2, text: 'He was late at my house' });
  await passenger.delete('/me');

  const [{ stars, text, passengerName }] = (await driver.get(`/drivers/${driver.id}/reviews`))
    .items;
  assert.deepEqual([stars, text, passengerName], [2, '', 'Deleted user']);
});
