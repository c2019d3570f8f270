import assert from 'node:assert/strict';
import { setTimeout as pause } from 'node:timers/promises';
import { DAY } from '#core';
import { eventually } from '../server/test/support/client.js';
import {
  createDriver,
  createPassenger,
  sendQuote,
  sendRequest,
} from '../server/test/support/people.js';
import { control, fill, gone, inspect, journey, see, tap } from './support/journey.js';
import { socketLine } from './support/line.js';

/** Longer than any wait before the app reads again. */
const QUIET_MS = 1200;

/** Gives a function that lists the page's calls to the server during `action` and just after. */
function countCalls(page) {
  const calls = [];
  page.on('request', (request) => {
    const { protocol, pathname, search } = new URL(request.url());
    if (protocol === 'http:' && !/^\/(app|files|health)/.test(pathname))
      calls.push(pathname + search);
  });
  return async (action) => {
    await pause(QUIET_MS);
    calls.length = 0;
    await action();
    await pause(QUIET_MS);
    return [...calls];
  };
}

async function book(passenger, driver, request) {
  const quote = await sendQuote(driver, request);
  await passenger.post(`/quotes/${quote.id}/accept`, { version: quote.version });
  await driver.post(`/quotes/${quote.id}/confirm`, { paymentMode: 'pay_later' });
}

journey('a driver who is not involved follows events with no call', async ({ server, open }) => {
  const passenger = await createPassenger(server);
  const [onlooker, winner] = await Promise.all([createDriver(server), createDriver(server)]);
  const page = await open(onlooker);
  const callsDuring = countCalls(page);
  const badge = (label) => control(page, label, 'tab').waitFor();
  await badge('Offers');
  let booked, cancelled;

  const calls = await callsDuring(async () => {
    [booked, cancelled] = [await sendRequest(passenger), await sendRequest(passenger)];
    const { departAt } = await sendRequest(passenger);
    await badge('Offers, 3 new');
    await book(passenger, winner, booked);
    await badge('Offers, 2 new');
    await passenger.post(`/requests/${cancelled.id}/cancel`);
    await badge('Offers, 1 new');
    server.clock.advance(Date.parse(departAt) - server.clock.now() + DAY);
    await server.runHourlyJob();
    await badge('Offers');
  });
  assert.deepEqual(calls, []);

  await page.context().setOffline(true);
  await control(page, /Already booked/).click();
  await control(page, 'Test Passenger', 'heading').waitFor();
  await see(page, 'Already booked by another driver');
});

journey('a quote or a skip made on another device shows at once', async ({ server, open }) => {
  const [passenger, driver] = await Promise.all([createPassenger(server), createDriver(server)]);
  const request = await sendRequest(passenger);
  const line = socketLine();
  const page = await open(driver, { path: `offers/${request.id}`, prepare: line.prepare });
  await control(page, 'Price', 'textbox').waitFor();
  await eventually(() => line.connections);
  await pause(QUIET_MS);

  await driver.post(`/offers/${request.id}/skip`);
  await control(page, 'Undo').waitFor();
  await driver.delete(`/offers/${request.id}/skip`);
  await control(page, 'Not interested').waitFor();

  await fill(page, 'Price', '150');
  await sendQuote(driver, request);
  await see(page, 'Quote sent: €120');
  await control(page, /^Update quote/).waitFor();
  assert.equal(await control(page, 'Price', 'textbox').inputValue(), '150');
  await inspect(page, 'quoted-elsewhere');
});

journey(
  'a passenger reads nothing for a "seen", and little for ten quotes',
  async ({ server, open }) => {
    const passenger = await createPassenger(server);
    const drivers = await Promise.all(Array.from({ length: 10 }, () => createDriver(server)));
    const request = await sendRequest(passenger);
    const page = await open(passenger, { path: `requests/${request.id}` });
    const callsDuring = countCalls(page);
    await see(page, /10 reached/);

    const forSeen = await callsDuring(async () => {
      for (const driver of drivers) await driver.get(`/offers/${request.id}`);
      await see(page, /10 saw it/);
    });
    assert.deepEqual(forSeen, []);

    const forQuotes = await callsDuring(async () => {
      await Promise.all(drivers.map((driver) => sendQuote(driver, request)));
      await see(page, /10 quoted/);
    });
    assert.ok(forQuotes.length <= 3, forQuotes.join());
  },
);

journey(
  'a booking made off screen opens offline, with the phone number',
  async ({ server, open }) => {
    const [passenger, driver] = await Promise.all([createPassenger(server), createDriver(server)]);
    const request = await sendRequest(passenger);
    const page = await open(passenger, { path: 'requests' });
    await tap(page, /Positano/);
    await tap(page, 'Back');
    await book(passenger, driver, request);
    await see(page, 'Your trip is booked');
    await tap(page, 'Dismiss');
    await control(page, /Positano.*Booked|Booked.*Positano/is).waitFor();

    await page.context().setOffline(true);
    await tap(page, /Positano.*Booked|Booked.*Positano/is);
    await control(page, /^Call/).waitFor();
  },
);

journey(
  'a silent line raises the banner, and a reconnection reads once',
  async ({ server, open }) => {
    const line = socketLine();
    const page = await open(await createPassenger(server), { prepare: line.prepare });
    const callsDuring = countCalls(page);
    await see(page, 'No requests yet');
    await eventually(() => line.connections);

    const calls = await callsDuring(async () => {
      line.holding = () => true;
      await see(page, 'Offline. Showing saved data');
      const caughtUp = page.waitForResponse('**/me/activity');
      line.holding = null;
      await Promise.all([caughtUp, gone(page, 'Offline. Showing saved data')]);
    });
    assert.deepEqual(calls, [...new Set(calls)]);
  },
);
