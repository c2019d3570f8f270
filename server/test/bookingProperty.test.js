import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY, isBooking, isLiveQuote } from '#core';
import { createDriver, createPassenger, sendQuote, sendRequest } from './support/people.js';
import { startServer } from './support/server.js';

const DRIVERS = 3;
const CAPTURE_RESULTS = ['COMPLETED', 'COMPLETED', 'PENDING', 'DECLINED', 'INSTRUMENT_DECLINED'];

const pick = (list, n) => list[n % list.length];
const onQuote =
  (action, body) =>
  ({ drivers, quotes }, n) =>
    pick(quotes, n) && pick(drivers, n).post(`/quotes/${pick(quotes, n).id}/${action}`, body);
const onOrder = (act) => (world, n) => world.orders.length && act(world, pick(world.orders, n), n);
const finish = (action) =>
  onOrder(({ passenger }, id) => passenger.post(`/payments/paypal/order/${id}/${action}`));

/** `[weight, action]`. An action takes the world and a number that picks its driver or order. */
const ACTIONS = {
  quote: [
    3,
    async ({ drivers, quotes, request }, n) => {
      quotes[n % DRIVERS] = await sendQuote(pick(drivers, n), request, { priceCents: 10000 + n });
    },
  ],
  accept: [
    6,
    ({ passenger, quotes }, n) => {
      const { id, version } = pick(quotes, n);
      return passenger.post(`/quotes/${id}/accept`, { version });
    },
  ],
  unaccept: [
    1,
    ({ passenger, quotes }, n) => passenger.post(`/quotes/${pick(quotes, n).id}/unaccept`),
  ],
  withdraw: [1, onQuote('withdraw')],
  decline: [1, onQuote('decline')],
  confirmPayNow: [8, onQuote('confirm', { paymentMode: 'pay_now' })],
  confirmPayLater: [1, onQuote('confirm', { paymentMode: 'pay_later' })],
  cancel: [1, ({ passenger, request }) => passenger.post(`/requests/${request.id}/cancel`)],
  wait: [1, ({ server }, n) => server.clock.advance((n % 4) * DAY)],
  hourlyJob: [1, ({ server }) => server.runHourlyJob()],
  order: [
    8,
    async ({ passenger, quoteId, orders }) => {
      if (quoteId) orders.push((await passenger.post('/payments/paypal/order', { quoteId })).id);
    },
  ],
  approve: [
    6,
    onOrder(({ server }, id, n) => server.paypal.book.approve(id, pick(CAPTURE_RESULTS, n))),
  ],
  approveAll: [2, ({ server, orders }) => orders.forEach((id) => server.paypal.book.approve(id))],
  capture: [6, finish('capture')],
  cancelOrder: [6, finish('cancel')],
  settle: [
    2,
    ({ server: { paypal } }, n) => {
      const pending = paypal.book.charged().find(({ capture }) => capture.status === 'PENDING');
      if (pending) paypal.book.settle(pending.id, n % 2 ? 'COMPLETED' : 'DECLINED');
    },
  ],
};

const anyAction = fc.tuple(
  fc.constantFrom(
    ...Object.entries(ACTIONS).flatMap(([name, [weight]]) => Array(weight).fill(name)),
  ),
  fc.nat(59),
);
/** The actions of one step run at the same time. */
const anySteps = fc.array(fc.array(anyAction, { minLength: 1, maxLength: 4 }), {
  maxLength: 30,
  size: 'max',
});

async function act(world, [name, n]) {
  try {
    await ACTIONS[name][1](world, n);
  } catch (error) {
    if (error.status !== 409 && error.status !== 404) throw error;
  }
}

/** Checks what is stored, which no reply can tidy up, and what PayPal has charged. */
async function checkInvariants(world) {
  const { db } = world.server.context;
  const rows = (table, column, values) =>
    db.selectFrom(table).selectAll().where(column, 'in', values).execute();
  const [request] = await rows('requests', 'id', [world.request.id]);
  const quotes = await rows('quotes', 'requestId', [request.id]);
  const payments = await rows(
    'payments',
    'quoteId',
    quotes.map(({ id }) => id),
  );

  const booked = quotes.filter(({ status }) => status === 'booked');
  assert.deepEqual(
    booked.map(({ id }) => id),
    isBooking(request.status) ? [request.bookedQuoteId] : [],
  );
  assert.ok(request.status === 'open' || !quotes.some(({ status }) => isLiveQuote(status)));
  assert.deepEqual(
    payments.map(({ quoteId, amountCents }) => [quoteId, amountCents]),
    booked
      .filter(({ paymentMode }) => paymentMode === 'pay_now')
      .map(({ id, priceCents }) => [id, priceCents]),
  );

  const [payment] = payments;
  const charges = world.server.paypal.book
    .charged()
    .filter(({ unit }) => unit.invoice_id === payment?.id);
  assert.ok(charges.length <= 1, 'charged twice');
  if (payment?.status === 'paid') assert.equal(charges[0].capture.status, 'COMPLETED');
  if (charges.length) assert.notEqual(payment.status, 'failed');

  world.quoteId = payment?.quoteId;
  return payment ? `payment ${payment.status}` : request.status;
}

test('no sequence of actions books twice, leaves a live quote on a closed request or pays twice', async (t) => {
  const server = await startServer({ paypal: true });
  t.after(() => server.stop());
  // With PayPal's own guard off, only ours stands between two approved orders and two charges.
  server.paypal.book.blocksRepeatedInvoices = false;
  const passenger = await createPassenger(server);
  const drivers = await Promise.all(
    Array.from({ length: DRIVERS }, (_, n) =>
      createDriver(server, { paypalId: `d${n}@example.com` }),
    ),
  );

  const reached = new Set();
  await fc.assert(
    fc.asyncProperty(anySteps, async (steps) => {
      const request = await sendRequest(passenger);
      const quotes = await Promise.all(drivers.map((driver) => sendQuote(driver, request)));
      const world = { server, passenger, drivers, request, quotes, orders: [] };
      for (const step of steps) {
        await Promise.all(step.map((action) => act(world, action)));
        reached.add(await checkInvariants(world));
      }
    }),
    { seed: 20270710, numRuns: 100, unbiased: true },
  );
  for (const state of ['booked', 'cancelled', 'payment failed', 'payment paid']) {
    assert.ok(reached.has(state), `no sequence reached "${state}"`);
  }
});
