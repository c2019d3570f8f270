import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import fc from 'fast-check';
import { createDriver, createPassenger, sendQuote, sendRequest } from './support/people.js';
import { startServer } from './support/server.js';

const RACES = 200;
const DRIVERS = 10;

/** For each race, how many milliseconds each caller holds back, so that the lead changes hands. */
const DELAYS = fc.sample(
  fc.record({
    confirms: fc.array(fc.integer({ min: 5, max: 8 }), { minLength: DRIVERS, maxLength: DRIVERS }),
    cancel: fc.nat(15),
  }),
  { seed: 20270710, numRuns: RACES, unbiased: true },
);

test(`${RACES} races of ten confirms and a cancel each leave one outcome and its e-mails`, async (t) => {
  const server = await startServer({ paypal: true });
  t.after(() => server.stop());
  const passenger = await createPassenger(server);
  const drivers = await Promise.all(
    Array.from({ length: DRIVERS }, (_, n) =>
      createDriver(server, { paypalId: `d${n}@example.com` }),
    ),
  );
  const mailsBefore = (await server.mails()).length;
  const expectedMails = [];
  const outcomes = { booked: 0, cancelled: 0 };

  for (const [race, delays] of DELAYS.entries()) {
    const pickUp = `Gate ${race}.`;
    const request = await sendRequest(passenger, { fromDetail: pickUp });
    const quotes = await Promise.all(
      drivers.map(async (driver) => {
        const { id, version } = await sendQuote(driver, request);
        return passenger.post(`/quotes/${id}/accept`, { version });
      }),
    );

    const confirms = drivers.map(async (driver, n) => {
      await pause(delays.confirms[n]);
      const paymentMode = n % 2 ? 'pay_now' : 'pay_later';
      return driver.call('POST', `/quotes/${quotes[n].id}/confirm`, { paymentMode });
    });
    const cancel = pause(delays.cancel).then(() =>
      passenger.call('POST', `/requests/${request.id}/cancel`),
    );
    const replies = await Promise.all([...confirms, cancel]);

    const statuses = replies.map(({ status }) => status);
    assert.deepEqual(statuses.toSorted(), [200, ...Array(DRIVERS).fill(409)], `race ${race}`);
    const winner = statuses.indexOf(200);
    const booked = quotes[winner];
    const after = await passenger.get(`/requests/${request.id}`);
    assert.equal(after.status, booked ? 'booked' : 'cancelled');
    assert.equal(after.bookedQuoteId, booked?.id ?? null);
    assert.equal(after.payment?.quoteId, winner % 2 ? booked?.id : undefined);
    for (const { id, status } of after.quotes) {
      assert.equal(status, id === booked?.id ? 'booked' : 'rejected');
    }
    const reason = booked ? 'Already booked by another driver' : 'This request was cancelled';
    for (const { status, body } of replies.slice(0, DRIVERS)) {
      if (status === 409) assert.equal(body.message, reason);
    }

    outcomes[after.status] += 1;
    if (booked)
      expectedMails.push(`${pickUp} ${passenger.email}`, `${pickUp} ${drivers[winner].email}`);
  }

  const mails = (await server.mails()).slice(mailsBefore);
  const sent = mails.map(({ to, text }) => `${/Gate \d+\./.exec(text)} ${to}`);
  assert.deepEqual(sent.sort(), expectedMails.sort());
  assert.ok(outcomes.booked && outcomes.cancelled, 'each side won some races');
  t.diagnostic(JSON.stringify(outcomes));
});
