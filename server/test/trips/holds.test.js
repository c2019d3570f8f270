import assert from 'node:assert/strict';
import test from 'node:test';
import { DAY } from '#core';
import { bookWithPayNow } from '../support/payments.js';
import { book, sendQuote, sendRequest } from '../support/people.js';
import { refused, serverFor } from '../support/suite.js';
import { accept, ahead, manage, quotedRequest, readersOf, restore } from './scene.js';

async function booking(t, options) {
  const scene = await quotedRequest(t, options);
  await book(scene.passenger, scene.a, scene.quoteA);
  const { id } = scene.request;
  return { ...scene, own: `/requests/${id}`, offered: `/offers/${id}` };
}
const holdOf = ({ status, onHold, hold }) => [status, onHold, hold];
const held = (warned, returned) => ['booked', true, { warned, returned }];
const FREE = ['booked', false, null];

test("a driver's return leaves the booking on hold until the passenger keeps it", async (t) => {
  const { server, passenger, a, b, own, offered, detail, offer } = await booking(t);
  await refused(passenger.post(`${own}/cancel`), 409, 'already_booked');
  await manage(server, 'suspend', a);
  assert.deepEqual(holdOf((await passenger.get('/requests')).items[0]), held('passenger', false));
  assert.equal((await offer(b)).onHold, false);
  await refused(passenger.post(`${own}/keep`), 409, 'wrong_state', /still unavailable/);

  await passenger.patch('/me', { locale: 'it' });
  const socket = await passenger.connect();
  const driver = await restore(server, a);
  assert.equal(
    (await socket.waitFor('request:update', ({ change }) => change === 'hold')).hold.returned,
    true,
  );
  assert.deepEqual(holdOf(await detail()), held('passenger', true));
  assert.deepEqual(holdOf((await driver.get('/offers')).items[0]), held('passenger', true));
  assert.deepEqual(await readersOf(server, 'Il tuo autista è di nuovo'), [passenger.email]);
  assert.deepEqual(await readersOf(server, 'Booking on hold'), [a.email]);
  for (const choice of ['keep', 'release']) await refused(driver.post(`${offered}/${choice}`), 409);

  await passenger.post(`${own}/keep`);
  assert.deepEqual(holdOf(await passenger.post(`${own}/keep`)), FREE);
  assert.deepEqual(await readersOf(server, 'Booking kept'), [a.email]);
  await refused(passenger.post(`${own}/cancel`), 409, 'already_booked');
  server.clock.advance(3.5 * DAY);
  assert.deepEqual(holdOf(await offer(driver)), FREE);
});

test('a release is final, whoever comes back', async (t) => {
  const { server, passenger, a, offered, own, offer } = await booking(t, {
    trip: { note: 'Ring' },
  });
  await manage(server, 'suspend', passenger);
  assert.deepEqual(holdOf(await offer(a)), held('driver', false));
  const released = await a.post(`${offered}/release`);
  assert.deepEqual(await a.post(`${offered}/release`), released);
  assert.deepEqual(
    [
      released.status,
      released.closedCode,
      released.quote.status,
      released.note,
      released.passenger.phone,
    ],
    ['cancelled', 'released', 'rejected', '', null],
  );

  const back = await restore(server, passenger);
  assert.deepEqual(holdOf(await back.get(own)), ['cancelled', false, null]);
  await refused(back.post(`${own}/keep`), 409, 'request_closed');
  assert.deepEqual(
    (await readersOf(server, 'Booking released')).sort(),
    [a.email, passenger.email].sort(),
  );
  assert.equal((await a.get('/me/activity')).upcomingBookings, 0);
});

test('a withdrawn approval holds the booking for both, past a suspension, until a new approval', async (t) => {
  const { server, a, offer, detail } = await booking(t);
  const decide = async (decision) =>
    (await server.admin()).post(`/admin/drivers/${a.id}/${decision}`, { reason: 'A test reason' });
  await decide('reject');
  assert.deepEqual(holdOf(await offer(a)), held('passenger', false));
  assert.deepEqual(await readersOf(server, 'Booking on hold'), [a.email]);

  await manage(server, 'suspend', a);
  const driver = await restore(server, a);
  assert.deepEqual(holdOf(await detail()), held('passenger', false));
  assert.equal((await readersOf(server, 'Your driver is no longer')).length, 1);
  await driver.post('/driver/submit');
  await decide('approve');
  assert.deepEqual(holdOf(await detail()), held('passenger', true));
});

test('when both were away, both choose', async (t) => {
  const { server, own, offered, ...scene } = await booking(t);
  for (const user of [scene.a, scene.passenger]) await manage(server, 'suspend', user);
  const [driver, passenger] = [
    await restore(server, scene.a),
    await restore(server, scene.passenger),
  ];
  assert.deepEqual(holdOf(await passenger.post(`${own}/keep`)), held('driver', true));
  assert.deepEqual(holdOf(await driver.post(`${offered}/keep`)), FREE);
});

test('a booking still on hold at its next departure is released, before the job and by it', async (t) => {
  const { server, passenger, a, b, detail } = await booking(t);
  const both = await sendRequest(passenger, { returnAt: ahead(server, 6 * DAY) });
  await book(passenger, b, await sendQuote(b, both));
  await manage(server, 'suspend', a);
  server.clock.advance(5 * DAY);
  const lapsed = await detail();
  assert.deepEqual([lapsed.status, lapsed.bookedQuote.closedCode], ['cancelled', 'released']);

  await manage(server, 'suspend', b);
  const returning = async () => holdOf(await passenger.get(`/requests/${both.id}`));
  await server.runHourlyJob();
  assert.deepEqual(
    [(await detail()).status, await returning()],
    ['cancelled', held('passenger', false)],
  );
  assert.equal((await readersOf(server, 'Booking released')).length, 2);
  server.clock.advance(DAY);
  assert.deepEqual(await returning(), ['cancelled', false, null]);
});

test('releasing a paid booking keeps the payment and says how the money goes back', async (t) => {
  const server = await serverFor(t, { paypal: true });
  const { passenger, driver, request, ...trip } = await bookWithPayNow(server);
  await trip.capture(await trip.approvedOrder());
  await manage(server, 'suspend', driver);
  const { status, payment } = await passenger.post(`/requests/${request.id}/cancel`);
  assert.deepEqual([status, payment.status], ['cancelled', 'paid']);
  const mails = (await server.mails()).filter(({ subject }) =>
    subject.startsWith('Booking released'),
  );
  assert.match(mails.find(({ to }) => to === passenger.email).text, /get your money back/);
  assert.match(mails.find(({ to }) => to === driver.email).text, /Refund the passenger/);
});

test('a quote rejected by a suspension says so, and can be sent again after it', async (t) => {
  const { server, passenger, a, request, quoteA, detail, offer } = await quotedRequest(t);
  await accept(passenger, quoteA);
  await manage(server, 'suspend', a);
  assert.equal((await detail()).quotes[0].closedCode, 'driver_unavailable');
  const driver = await restore(server, a);
  assert.equal((await offer(driver)).stage, 'open');
  const { id, status, version, acceptedAt } = await sendQuote(driver, request);
  assert.deepEqual([id, status, version, acceptedAt], [quoteA.id, 'sent', 2, null]);
});
