import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '#core';
import { centsOf, checkPaypalKeys } from '../src/payments/index.js';
import { readBackDoubts } from '../src/payments/watch.js';
import { bookWithPayNow, pressOnApprovalPage } from './support/payments.js';
import { startServer } from './support/server.js';

let server;
let paypal;
before(async () => {
  server = await startServer({ paypal: true, settings: { LOG_LEVEL: 'silent' } });
  ({ paypal } = server);
});
after(() => server.stop());
afterEach(() => delete paypal.faults.read);

async function paidTrip(options) {
  const trip = await bookWithPayNow(server, options);
  const order = await trip.approvedOrder();
  await trip.capture(order);
  return { trip, order };
}

async function runJobAfter(wait) {
  server.clock.advance(wait);
  await server.runHourlyJob();
}

test('a paid order is read once a day while its trip is far, then once an hour', async (t) => {
  const departAt = new Date(server.clock.now() + 30 * DAY).toISOString();
  const { order } = await paidTrip({ departAt });
  const find = t.mock.method(paypal.book, 'find');
  const reads = () => find.mock.calls.filter(({ arguments: [id] }) => id === order.id).length;

  const counts = [];
  for (const wait of [0, 0, HOUR, DAY, 25 * DAY, 0, HOUR, 10 * DAY, DAY]) {
    await runJobAfter(wait);
    counts.push(reads());
  }
  assert.deepEqual(counts, [1, 1, 1, 2, 3, 3, 4, 5, 5]);
});

for (const [approves, end] of [
  [true, 'paid'],
  [false, 'failed cancelled'],
]) {
  test(`cancelling during an outage is being checked, until it proves ${end}`, async () => {
    const trip = await bookWithPayNow(server);
    const order = await (approves ? trip.approvedOrder() : trip.order());
    const socket = await trip.driver.connect();
    paypal.faults.read = 'down';
    assert.equal(await trip.cancel(order), 'pending');
    assert.equal(await trip.state(), 'pending checking');
    await socket.waitFor('request:update', ({ change }) => change === 'payment');

    delete paypal.faults.read;
    server.clock.advance(2 * MINUTE);
    await readBackDoubts(server.context, { stopping: () => false });
    assert.equal(await trip.state(), end);
  });
}

test('an order is captured for six hours, and then let go even if PayPal cannot be asked', async () => {
  const trips = [await bookWithPayNow(server), await bookWithPayNow(server)];
  const [late] = await Promise.all(trips.map((trip) => trip.order()));
  await runJobAfter(5.5 * HOUR);
  paypal.book.approve(late.id);
  await runJobAfter(0);
  assert.equal(await trips[0].state(), 'paid');

  paypal.faults.read = 'down';
  await assert.rejects(trips[1].order(), { status: 503 });
  assert.equal(await trips[1].state(), 'pending checking');
  await runJobAfter(HOUR);
  assert.equal(await trips[1].state(), 'pending');
});

for (const [reason, decision, end] of [
  ['BUYER_COMPLAINT', 'COMPLETED', 'paid'],
  ['CHARGEBACK', 'REFUNDED', 'refunded'],
]) {
  test(`a ${reason} stops a payment reading as paid, until it ends ${end} after the trip`, async () => {
    const { trip, order } = await paidTrip();
    paypal.book.dispute(order.id, reason);
    await runJobAfter(HOUR);
    assert.equal(await trip.state(), 'pending disputed');
    await assert.rejects(trip.order(), { status: 409, code: 'payment_processing' });

    await runJobAfter(10 * DAY);
    paypal.book.settle(order.id, decision);
    await runJobAfter(DAY);
    assert.equal(await trip.state(), end);
  });
}

test('a released booking takes no money, and its refund is still seen', async () => {
  const admin = await server.admin();
  const { trip: paid, order } = await paidTrip();
  const unpaid = await bookWithPayNow(server);
  const approved = await unpaid.approvedOrder();
  for (const { driver, passenger, request } of [paid, unpaid]) {
    await admin.post(`/admin/users/${driver.id}/suspend`, { reason: 'Test' });
    await passenger.post(`/requests/${request.id}/cancel`);
    await admin.post(`/admin/users/${driver.id}/restore`);
  }
  await assert.rejects(unpaid.capture(approved), { status: 409, code: 'released' });
  assert.deepEqual(await unpaid.charges(), []);

  await runJobAfter(10 * DAY);
  paypal.book.settle(order.id, 'REFUNDED');
  await runJobAfter(DAY);
  assert.equal(await paid.state(), 'refunded');
});

test('the return page is in the payer’s language', async () => {
  const trip = await bookWithPayNow(server);
  await trip.passenger.patch('/me', { locale: 'it' });
  const { html } = await pressOnApprovalPage(await trip.order(), 'pay');
  assert.match(html, /lang="it.*Pagamento ricevuto.*120,50\s€/s);
});

test('PayPal’s amounts are read as PayPal writes them, not as people do', () => {
  const read = ['120', '120.5', '120.50', '1.200', '120.505', '120,50', '€120', '-1.00', undefined];
  assert.deepEqual(read.map(centsOf), [12000, 12050, 12050, 120, null, null, null, null, null]);
});

test('checking the keys passes good ones, and says what is wrong with others', async () => {
  const keys = server.context.settings.paypal;
  await checkPaypalKeys(keys);
  await assert.rejects(checkPaypalKeys({ ...keys, clientSecret: 'x' }), /refused PAYPAL_CLIENT_ID/);
  await assert.rejects(checkPaypalKeys({ ...keys, baseUrl: server.url }), /with no token/);
});
