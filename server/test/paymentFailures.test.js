import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { after, afterEach, before, test } from 'node:test';
import { ProtocolError } from '../src/demo/paypal/errors.js';
import { createClient } from './support/client.js';
import { bookWithPayNow } from './support/payments.js';
import { startServer } from './support/server.js';

const OUTAGE = { status: 503, code: 'paypal_unavailable', message: /PayPal is not answering/ };

let server;
let paypal;
before(async () => {
  const settings = { PAYPAL_TIMEOUT_MS: 2000, LOG_LEVEL: 'silent' };
  server = await startServer({ paypal: true, settings, alone: true });
  ({ paypal } = server);
});
after(() => server.stop());

function endFaults() {
  for (const operation of Object.keys(paypal.faults)) delete paypal.faults[operation];
}
afterEach(endFaults);

/** The PayPal-Request-Ids of one operation's calls, from now on. */
function keysOf(operation) {
  const start = paypal.calls.length;
  return () => {
    const calls = paypal.calls.slice(start).filter((call) => call.operation === operation);
    return new Set(calls.map(({ headers }) => headers['paypal-request-id']));
  };
}

for (const result of ['DECLINED', 'INSTRUMENT_DECLINED']) {
  test(`a capture that ends ${result} fails, and a new try pays`, async () => {
    const trip = await bookWithPayNow(server);
    assert.equal(await trip.capture(await trip.approvedOrder(result)), 'failed');
    assert.equal(await trip.state(), 'failed declined');

    const captureKeys = keysOf('capture');
    await server.runHourlyJob();
    assert.equal(captureKeys().size, 0, 'a refused card is not tried behind the payer’s back');
    const retry = await trip.approvedOrder();
    assert.equal(await trip.capture(retry), 'paid');
    assert.deepEqual(await trip.charges(), [retry.id]);
  });
}

test('a declined payer can approve the same order with another card', async () => {
  const trip = await bookWithPayNow(server);
  const captureKeys = keysOf('capture');
  const order = await trip.approvedOrder('INSTRUMENT_DECLINED');
  assert.equal(await trip.capture(order), 'failed');
  paypal.book.approve(order.id);
  assert.equal(await trip.capture(order), 'paid');
  assert.equal(captureKeys().size, 2);
});

for (const [result, meanwhile, settlement, end] of [
  ['PENDING', 'pending processing', 'COMPLETED', 'paid'],
  ['UNILATERAL', 'pending processing payee', 'DECLINED', 'failed declined'],
]) {
  test(`a ${result} capture allows no new try until it is ${settlement}`, async () => {
    const trip = await bookWithPayNow(server);
    const order = await trip.approvedOrder(result);
    assert.equal(await trip.capture(order), 'pending');
    assert.equal(await trip.cancel(order), 'pending');
    assert.equal(await trip.state(), meanwhile);
    await assert.rejects(trip.order(), { status: 409, code: 'payment_processing' });

    paypal.book.settle(order.id, settlement);
    await server.runHourlyJob();
    assert.equal(await trip.state(), end);
  });
}

test('a capture of another amount or currency is not a payment', async () => {
  for (const amount of [{ value: '1.00' }, { currency_code: 'USD' }]) {
    const trip = await bookWithPayNow(server);
    const order = await trip.approvedOrder();
    Object.assign(paypal.book.find(order.id).unit.amount, amount);
    assert.equal(await trip.capture(order), 'pending');
  }
});

test('both parties hear of a wrong PayPal ID, and mending it lets the passenger pay', async () => {
  const trip = await bookWithPayNow(server);
  const early = await trip.approvedOrder();
  const socket = await trip.driver.connect();
  paypal.book.refusedPayees.set(trip.paypalId, 'PAYEE_ACCOUNT_RESTRICTED');
  assert.equal(await trip.capture(early), 'failed');
  await socket.waitFor('request:update', ({ change }) => change === 'payment');
  assert.equal((await trip.driver.get(`/offers/${trip.request.id}`)).payment.problem, 'payee');
  await assert.rejects(trip.order(), { status: 409, code: 'payee_problem' });

  await trip.driver.patch('/driver', { paypalId: null });
  await assert.rejects(trip.order(), { status: 409, code: 'payee_problem' });

  await trip.driver.patch('/driver', { paypalId: 'mended@example.com' });
  assert.equal(await trip.state(), 'pending');
  const order = await trip.approvedOrder();
  paypal.book.refusedPayees.clear();
  assert.equal(await trip.capture(early), 'pending', 'the old address is never paid');
  assert.equal(await trip.capture(order), 'paid');
  assert.equal(paypal.book.find(order.id).unit.payee.email_address, 'mended@example.com');
});

for (const fault of ['down', 'silent', 'lost']) {
  test(`when PayPal is ${fault}, ordering and capturing give 503 and then recover`, async () => {
    const trip = await bookWithPayNow(server);
    const [createKeys, captureKeys] = [keysOf('create'), keysOf('capture')];
    const ordersBefore = paypal.book.orders.size;

    paypal.faults.create = fault;
    await assert.rejects(trip.order(), OUTAGE);
    endFaults();
    const order = await trip.approvedOrder();

    paypal.faults.capture = fault;
    await assert.rejects(trip.capture(order), OUTAGE);
    assert.equal(await trip.state(), 'pending checking');
    endFaults();
    assert.equal(await trip.capture(order), 'paid');

    assert.deepEqual([createKeys().size, captureKeys().size], [1, 1]);
    assert.equal(paypal.book.orders.size, ordersBefore + 1);
  });
}

test('a token is kept, renewed when PayPal ends it, and fetched again after a failure', async () => {
  const trip = await bookWithPayNow(server);
  await trip.order();
  const tokensBefore = paypal.tokens.size;
  const order = await trip.order();
  assert.equal(paypal.tokens.size, tokensBefore);

  paypal.tokens.clear();
  assert.deepEqual(await trip.order(), order);

  paypal.tokens.clear();
  paypal.faults.token = 'down';
  await assert.rejects(trip.order(), OUTAGE);
  endFaults();
  assert.deepEqual(await trip.order(), order);
});

test('without PayPal the request opens, and the page says that the payment is being checked', async () => {
  const trip = await bookWithPayNow(server);
  const order = await trip.order();
  paypal.faults.read = 'silent';
  const { payment } = await trip.passenger.get(`/requests/${trip.request.id}`);
  assert.ok(server.context.readBacks.has(payment.id), 'the reply did not wait for PayPal');

  paypal.faults.read = 'down';
  const page = await fetch(`${server.url}/payments/paypal/return?token=${order.id}`);
  assert.equal(page.status, 503);
  assert.match(
    await page.text(),
    /being checked.*Do not pay another way.*PayPal is not answering/s,
  );
});

/** Two orders of one trip, both approved, as when the payer has two windows open. */
async function approveTwoOrders(trip) {
  const first = await trip.order();
  await trip.cancel(first);
  const orders = [first, await trip.order()];
  for (const { id } of orders) paypal.book.approve(id);
  return orders;
}

test('a repeated invoice leads to the earlier try that was paid', async () => {
  const trip = await bookWithPayNow(server);
  const [first, second] = await approveTwoOrders(trip);
  paypal.book.capture(first.id);
  assert.equal(await trip.capture(second), 'paid');
  assert.deepEqual(await trip.charges(), [first.id]);
});

test('an order whose capture has no answer yet keeps any other from being captured', async () => {
  paypal.book.blocksRepeatedInvoices = false;
  const trip = await bookWithPayNow(server);
  const [first, second] = await approveTwoOrders(trip);
  paypal.faults.capture = 'lost';
  await assert.rejects(trip.capture(first), OUTAGE);
  endFaults();
  await trip.capture(second);
  await server.runHourlyJob();
  assert.equal(await trip.state(), 'paid');
  assert.deepEqual(await trip.charges(), [first.id]);
});

/** The address of a second process on the same database, which only PostgreSQL allows. */
async function secondProcess(t) {
  const cli = fileURLToPath(new URL('../src/cli.js', import.meta.url));
  const env = { ...server.environment, PORT: 0 };
  const child = spawn(process.execPath, [cli, 'serve'], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  t.after(() => child.kill() && once(child, 'exit'));
  return /http:\/\/[\d.:]+/.exec(await once(child.stdout, 'data'))[0];
}

test('two orders captured at once charge once, through two processes too', async (t) => {
  paypal.book.blocksRepeatedInvoices = false;
  const url = server.environment.DATABASE_URL ? await secondProcess(t) : server.url;

  for (let round = 0; round < 10; round += 1) {
    const trip = await bookWithPayNow(server);
    const orders = await approveTwoOrders(trip);
    const clients = [trip.passenger, createClient({ url }, trip.passenger.token)];
    await Promise.all(
      clients.flatMap((client) => {
        orders.reverse();
        return orders.map(({ id }) => client.post(`/payments/paypal/order/${id}/capture`));
      }),
    );
    assert.equal(await trip.state(), 'paid');
    assert.equal((await trip.charges()).length, 1);
  }
});

test('orders that PayPal will not show do not keep the hourly job from the others', async (t) => {
  const trips = await Promise.all([1, 2, 3, 4, 5].map(() => bookWithPayNow(server)));
  for (const trip of trips) await trip.approvedOrder();
  const reads = t.mock.method(paypal.book, 'find');
  for (const nth of [0, 1, 2]) {
    reads.mock.mockImplementationOnce(() => {
      throw new ProtocolError(422, 'PERMISSION_DENIED');
    }, nth);
  }
  await server.runHourlyJob();
  const states = await Promise.all(trips.map((trip) => trip.state()));
  assert.ok(states.filter((state) => state === 'paid').length >= 2, states.join());
});

test('rejecting an approved driver warns their passenger once, and blocks the payment', async () => {
  const { passenger, driver, request, order } = await bookWithPayNow(server);
  const admin = await server.admin();
  const socket = await passenger.connect();
  const reject = () => admin.post(`/admin/drivers/${driver.id}/reject`, { reason: 'No licence' });
  await reject();
  await assert.rejects(order(), { status: 409, code: 'driver_unavailable' });
  await socket.waitFor('request:update', ({ change }) => change === 'stranded');

  await driver.post('/driver/submit');
  await reject();
  const warnings = (await server.mails()).filter(
    ({ to, subject }) => to === passenger.email && subject.includes('no longer available'),
  );
  assert.equal(warnings.length, 1);

  await driver.post('/driver/submit');
  await admin.post(`/admin/drivers/${driver.id}/approve`);
  await assert.rejects(order(), { status: 409, code: 'on_hold' });
  await passenger.post(`/requests/${request.id}/keep`);
  assert.ok((await order()).approvalUrl);
});
