import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY, HOUR } from '#core';
import { createClient, eventually } from './support/client.js';
import { bookWithPayNow, pressOnApprovalPage } from './support/payments.js';
import { book, createDriver, createPassenger, sendQuote, sendRequest } from './support/people.js';
import { startServer } from './support/server.js';

let server;
before(async () => (server = await startServer({ paypal: true })));
after(() => server.stop());

const callsTo = (operation) => server.paypal.calls.filter((call) => call.operation === operation);

test('neither start-up nor confirming calls PayPal', async () => {
  const trip = await bookWithPayNow(server);
  const { payment } = await trip.passenger.get(`/requests/${trip.request.id}`);
  assert.equal(payment.status, 'pending');
  assert.equal(payment.amountCents, 12050);
  assert.deepEqual(server.paypal.calls, []);
});

test("an order is for the booked price and the driver's PayPal ID, whatever the app says", async () => {
  const trip = await bookWithPayNow(server);
  const body = { quoteId: trip.quote.id, amountCents: 100, payee: 'other@example.com' };
  await trip.passenger.post('/payments/paypal/order', body);

  const { purchase_units: units, payment_source: source } = callsTo('create').at(-1).body;
  assert.deepEqual(units[0].amount, { currency_code: 'EUR', value: '120.50' });
  assert.deepEqual(units[0].payee, { email_address: trip.paypalId });
  assert.deepEqual(source.paypal.experience_context, {
    return_url: `${server.url}/payments/paypal/return`,
    cancel_url: `${server.url}/payments/paypal/cancel`,
    shipping_preference: 'NO_SHIPPING',
    user_action: 'PAY_NOW',
    payment_method_preference: 'IMMEDIATE_PAYMENT_REQUIRED',
  });

  await (await bookWithPayNow(server, { paypalId: 'ABCDEFGH23456' })).order();
  const [unit] = callsTo('create').at(-1).body.purchase_units;
  assert.deepEqual(unit.payee, { merchant_id: 'ABCDEFGH23456' });
});

test('a capture pays the trip and tells both parties, and a repeat captures nothing', async () => {
  const trip = await bookWithPayNow(server);
  const order = await trip.approvedOrder();
  const sockets = [await trip.passenger.connect(), await trip.driver.connect()];
  const capturesBefore = callsTo('capture').length;

  assert.deepEqual(await Promise.all([trip.capture(order), trip.capture(order)]), ['paid', 'paid']);
  const capturesSent = callsTo('capture').slice(capturesBefore);
  assert.equal(new Set(capturesSent.map(({ headers }) => headers['paypal-request-id'])).size, 1);
  assert.equal(await trip.capture(order), 'paid');
  assert.equal(await trip.cancel(order), 'paid');
  assert.equal(callsTo('capture').length, capturesBefore + capturesSent.length);

  for (const socket of sockets) {
    const event = await socket.waitFor('request:update', ({ change }) => change === 'payment');
    assert.deepEqual(event, { requestId: trip.request.id, status: 'booked', change: 'payment' });
  }
  const { payment } = await trip.driver.get(`/offers/${trip.request.id}`);
  assert.deepEqual([payment.status, payment.providerRef], ['paid', order.id]);
  await assert.rejects(trip.order(), { status: 409, code: 'already_paid' });
});

test('cancelling fails the payment, keeps the booking and allows a new try', async () => {
  const trip = await bookWithPayNow(server);
  assert.equal(await trip.cancel(await trip.order()), 'failed');
  const { status, payment } = await trip.passenger.get(`/requests/${trip.request.id}`);
  assert.deepEqual([status, payment.status, payment.problem], ['booked', 'failed', 'cancelled']);

  const retry = await trip.order();
  assert.equal(await trip.state(), 'pending');
  server.paypal.book.approve(retry.id);
  assert.equal(await trip.capture(retry), 'paid');
});

test('claiming to have paid pays nothing, and a later approval still counts', async () => {
  const trip = await bookWithPayNow(server);
  const order = await trip.order();
  assert.equal(await trip.capture(order), 'failed');
  const page = await fetch(`${server.url}/payments/paypal/return?token=${order.id}&PayerID=X`);
  assert.doesNotMatch(await page.text(), /Payment received/);
  assert.deepEqual(await trip.charges(), []);

  server.paypal.book.approve(order.id);
  assert.equal(await trip.capture(order), 'paid');
});

test('a double tap makes one order, and an old one is replaced', async () => {
  const trip = await bookWithPayNow(server);
  const [first, second] = await Promise.all([trip.order(), trip.order()]);
  assert.deepEqual(second, first);
  assert.deepEqual(await trip.order(), first);

  server.clock.advance(2 * HOUR);
  const later = await trip.order();
  assert.notEqual(later.id, first.id);
  assert.equal(await trip.cancel(first), 'pending', 'leaving an old try fails no newer one');

  server.paypal.book.orders.delete(later.id);
  assert.notEqual((await trip.order()).id, later.id);
});

test('a browser alone can cancel, be declined and then pay', async () => {
  const trip = await bookWithPayNow(server);
  const steps = [
    ['cancel', '/payments/paypal/cancel', /Payment cancelled/, 'failed cancelled'],
    ['decline', '/payments/paypal/return', /Payment failed/, 'failed declined'],
    ['pay', '/payments/paypal/return', /Payment received.*€120\.50/s, 'paid'],
  ];
  for (const [choice, path, words, state] of steps) {
    const order = await trip.order();
    assert.match(await (await fetch(order.approvalUrl)).text(), /stand-in.*€120\.50/s);
    const { url, html } = await pressOnApprovalPage(order, choice);
    assert.deepEqual([url.pathname, url.searchParams.get('token')], [path, order.id]);
    assert.match(html, words);
    assert.match(await (await fetch(url)).text(), words, 'the page may be seen twice');
    assert.equal(await trip.state(), state);
  }
  assert.equal((await trip.charges()).length, 1);
});

test('the pages answer a wrong token with a page that does not repeat it', async () => {
  for (const query of ['', '?token=UNKNOWN', '?token=<b>x</b>', '?token=A&token=B']) {
    const { status, body } = await createClient(server).call(
      'GET',
      `/payments/paypal/cancel${query}`,
    );
    assert.equal(status, 404);
    assert.match(String(body), /This payment was not found/);
    assert.doesNotMatch(String(body), /<b>/);
  }
});

const WAYS_OF_READING_BACK = {
  'opening the request': (trip) => trip.passenger.get(`/requests/${trip.request.id}`),
  'the driver opening it': (trip) => trip.driver.get(`/offers/${trip.request.id}`),
  'a new try': (trip) => assert.rejects(trip.order(), { code: 'already_paid' }),
  cancelling: (trip, order) => trip.cancel(order),
  'the hourly job': () => server.runHourlyJob(),
  'a restart': () => server.restart(),
};
for (const [way, readBack] of Object.entries(WAYS_OF_READING_BACK)) {
  test(`an order approved as the app died is captured by ${way}`, async () => {
    const trip = await bookWithPayNow(server);
    const order = await trip.approvedOrder();
    await readBack(trip, order);
    await eventually(async () => (await trip.state()) === 'paid');
    assert.deepEqual(await trip.charges(), [order.id]);
  });
}

test('only the passenger of a Pay Now booking can pay it', async () => {
  const trip = await bookWithPayNow(server);
  const order = await trip.approvedOrder();
  const stranger = await createPassenger(server);
  for (const [caller, status] of [
    [stranger, 404],
    [trip.driver, 403],
  ]) {
    await assert.rejects(caller.post('/payments/paypal/order', { quoteId: trip.quote.id }), {
      status,
    });
    await assert.rejects(caller.post(`/payments/paypal/order/${order.id}/capture`), { status });
    await assert.rejects(caller.post(`/payments/paypal/order/${order.id}/cancel`), { status });
  }

  const driver = await createDriver(server);
  const later = await book(stranger, driver, await sendQuote(driver, await sendRequest(stranger)));
  await assert.rejects(stranger.post('/payments/paypal/order', { quoteId: later.id }), {
    status: 404,
  });
});

test('a suspended or deleted driver cannot be paid, even by an approved order', async () => {
  const admin = await server.admin();
  const removals = [
    ({ id }) => admin.post(`/admin/users/${id}/suspend`, { reason: 'Test' }),
    (driver) => driver.delete('/me'),
  ];
  for (const remove of removals) {
    const trip = await bookWithPayNow(server);
    const order = await trip.approvedOrder();
    await remove(trip.driver);
    await assert.rejects(trip.capture(order), { status: 409, code: 'driver_unavailable' });
    await assert.rejects(trip.order(), { status: 409, code: 'driver_unavailable' });
    await server.runHourlyJob();
    assert.deepEqual(await trip.charges(), []);
  }
});

test("deleting a driver erases the PayPal ID from their trips' orders", async () => {
  const trip = await bookWithPayNow(server);
  await trip.capture(await trip.approvedOrder());
  await trip.driver.delete('/me');
  const orders = await server.context.db.selectFrom('paypalOrders').selectAll().execute();
  assert.ok(!JSON.stringify(orders).includes(trip.paypalId));
  assert.equal(await trip.state(), 'paid');
});

test('the hourly job sees refunds until the trip completes, and then lets go', async () => {
  const trips = [];
  for (const status of ['REFUNDED', 'PARTIALLY_REFUNDED']) {
    const trip = await bookWithPayNow(server);
    const order = await trip.approvedOrder();
    await trip.capture(order);
    server.paypal.book.settle(order.id, status);
    trips.push(trip);
  }
  await server.runHourlyJob();
  assert.deepEqual([await trips[0].state(), await trips[1].state()], ['refunded', 'paid']);
  await assert.rejects(trips[0].order(), { status: 409, code: 'refunded' });

  server.clock.advance(5 * DAY);
  await server.runHourlyJob();
  const reads = callsTo('read').length;
  await server.runHourlyJob();
  assert.equal(callsTo('read').length, reads);
});
