import assert from 'node:assert/strict';
import test from 'node:test';
import { DAY, HOUR } from '#core';
import { eventually } from '../support/client.js';
import { book, sendQuote, sendRequest } from '../support/people.js';
import { refused } from '../support/suite.js';
import { accept, confirm, openRequest, PRIVATE_TRIP, quotedRequest, statusesOf } from './scene.js';

const LOST = [409, 'already_booked', 'Already booked by another driver'];

test('the first driver to confirm wins, and the other reads why', async (t) => {
  const { server, passenger, a, b, request, quoteA, quoteB, detail, offer } =
    await quotedRequest(t);
  const socketB = await b.connect();
  await refused(confirm(a, quoteA), 409, 'wrong_state');
  for (const quote of [quoteA, quoteB]) await accept(passenger, quote);

  const booked = await confirm(a, quoteA);
  assert.deepEqual([booked.status, booked.paymentMode], ['booked', 'pay_later']);
  const after = await detail();
  assert.deepEqual([after.status, after.bookedQuoteId, after.payment], ['booked', quoteA.id, null]);
  assert.deepEqual(statusesOf(after), ['booked', 'rejected']);
  const rejection = await socketB.waitFor('quote:update', ({ status }) => status === 'rejected');
  assert.equal(rejection.closedReason, LOST[2]);
  assert.equal((await offer(b)).closedReason, LOST[2]);

  await refused(confirm(b, quoteB), ...LOST);
  await refused(confirm(b, quoteB, 'pay_now'), ...LOST);
  await refused(sendQuote(b, request), ...LOST);
  await refused(passenger.post(`/requests/${request.id}/cancel`), 409, 'already_booked');
  assert.deepEqual(await confirm(a, quoteA, 'pay_now'), booked);
  assert.deepEqual(await accept(passenger, quoteA), booked);
  assert.deepEqual(await detail(), after);
  const readers = (await server.mails()).map(({ to }) => to);
  assert.deepEqual(readers.sort(), [passenger.email, a.email].sort());
});

test('a quote sent during a confirmation is refused or rejected, never left live', async (t) => {
  const { server, passenger, a, b } = await openRequest(t);
  for (let round = 0; round < 20; round++) {
    const request = await sendRequest(passenger);
    const quote = await accept(passenger, await sendQuote(a, request));
    const late = new Promise((resolve) => setTimeout(resolve, round % 5));
    await Promise.allSettled([confirm(a, quote), late.then(() => sendQuote(b, request))]);
  }
  const stored = await server.context.db.selectFrom('quotes').select('status').execute();
  const standing = stored.filter(({ status }) => status !== 'rejected');
  assert.deepEqual(standing, Array(20).fill({ status: 'booked' }));
});

test('the e-mails give Italian time, and show what people typed as text', async (t) => {
  const year = new Date().getFullYear() + 1;
  const note = '<b>"Two"</b> & a dog\nBcc: someone@example.com 🐕';
  const trip = { ...PRIVATE_TRIP, note, departAt: `${year}-07-10T10:00:00+02:00` };
  const { server, passenger, a, request, quoteA } = await quotedRequest(t, { trip });
  assert.equal(request.departAt, `${year}-07-10T08:00:00.000Z`);
  assert.deepEqual(await server.mails(), []);
  await passenger.patch('/me', { displayName: 'Test\n<i>Passenger</i>' });
  await book(passenger, a, quoteA);

  const mails = await server.mails();
  assert.equal(mails.length, 2);
  for (const { to, subject, text, html } of mails) {
    const other = to === a.email ? passenger : a;
    assert.match(
      subject,
      /^Booking confirmed: Roma \(RM\) → Positano \(SA\), \w+ 10 Jul \d+, 10:00$/,
    );
    for (const part of ['Via Segreta 1, Roma', 'Hotel Nascosto', '10:00', '€120', other.phone]) {
      assert.ok(text.includes(part) && html.includes(part), part);
    }
    assert.ok(text.includes(note));
    assert.ok(html.includes('&lt;b&gt;&quot;Two&quot;&lt;/b&gt; &amp; a dog<br>'));
    assert.doesNotMatch(html, /<[bi]>/);
    assert.ok(text.includes(`/app/${to === a.email ? 'offers' : 'requests'}/${request.id}`));
  }
});

test('Pay Now leaves a pending payment without calling PayPal, and needs a PayPal ID', async (t) => {
  const { server, passenger, a, b, quoteA, quoteB, detail, offer } = await quotedRequest(t, {
    paypal: true,
  });
  await server.paypal.stop();
  await refused(book(passenger, b, quoteB, 'pay_now'), 409, 'no_paypal_id');
  assert.deepEqual(statusesOf(await detail()), ['sent', 'accepted']);

  await book(passenger, a, quoteA, 'pay_now');
  const { payment } = await detail();
  assert.deepEqual([payment.status, payment.amountCents], ['pending', 12000]);
  assert.deepEqual((await offer(a)).payment, payment);
  assert.equal((await offer(b)).payment, null);
});

test('a server without PayPal credentials says why it offers Pay Later alone', async (t) => {
  const { passenger, a, quoteA } = await quotedRequest(t);
  assert.equal((await a.get('/info')).payNow, false);
  await refused(book(passenger, a, quoteA, 'pay_now'), 409, 'pay_now_unavailable');
  assert.equal((await confirm(a, quoteA)).status, 'booked');
});

test('a request expires at departure for every read and write, before the job runs', async (t) => {
  const { server, passenger, a, b, request, quoteA, quoteB, detail, offer } =
    await quotedRequest(t);
  await accept(passenger, quoteA);
  const socket = await a.connect();
  server.clock.advance(3 * DAY);

  const before = await detail();
  assert.deepEqual([before.status, ...statusesOf(before)], ['expired', 'rejected', 'rejected']);
  assert.equal((await offer(a)).closedReason, 'This request has expired');
  await refused(confirm(a, quoteA), 409, 'request_closed');
  await refused(accept(passenger, quoteB), 409, 'request_closed');
  await refused(sendQuote(b, request), 409, 'request_closed');
  await refused(passenger.post(`/requests/${request.id}/cancel`), 409, 'request_closed');

  await server.runHourlyJob();
  await server.runHourlyJob();
  const marker = await sendRequest(passenger);
  await socket.waitFor('offer:new', ({ id }) => id === marker.id);
  assert.deepEqual(statusesOf({ quotes: socket.received('quote:update') }), ['rejected']);
  assert.deepEqual(socket.received('request:update'), [
    { requestId: request.id, status: 'expired', change: 'status', involved: true, unseen: false },
  ]);
  assert.deepEqual(await detail(), before);
});

test('a booking is completed 24 hours after departure, and start-up stores it', async (t) => {
  const { server, passenger, a, quoteA, detail, offer } = await quotedRequest(t);
  await book(passenger, a, quoteA);
  server.clock.advance(3 * DAY + 23 * HOUR);
  await server.runHourlyJob();
  assert.equal((await detail()).status, 'booked');
  server.clock.advance(HOUR);
  assert.deepEqual([(await detail()).status, (await offer(a)).stage], ['completed', 'booked']);

  await server.restart();
  const stored = () => server.context.db.selectFrom('requests').select('status').executeTakeFirst();
  await eventually(async () => (await stored()).status === 'completed');
  const review = await passenger.post(`/quotes/${quoteA.id}/review`, { stars: 4 });
  assert.deepEqual((await detail()).review, review);
});
