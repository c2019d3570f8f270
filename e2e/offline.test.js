import assert from 'node:assert/strict';
import { setTimeout as pause } from 'node:timers/promises';
import { eventually } from '../server/test/support/client.js';
import {
  createDriver,
  createPassenger,
  quotedTrip,
  sendQuote,
  sendRequest,
} from '../server/test/support/people.js';
import { control, fill, gone, inspect, journey, see, tap } from './support/journey.js';
import { socketLine } from './support/line.js';

const BANNER = 'Offline. Showing saved data';

journey('a quote sent while the server restarts appears by itself', async ({ server, open }) => {
  const [passenger, driver] = await Promise.all([createPassenger(server), createDriver(server)]);
  const request = await sendRequest(passenger);
  const line = socketLine();
  const page = await open(passenger, { path: `requests/${request.id}`, prepare: line.prepare });
  await see(page, 'Positano');
  await eventually(() => line.connections);

  line.down = true;
  await server.restart();
  await sendQuote(driver, request);
  line.down = false;
  await see(page, '€120');
});

journey(
  'offline, lists show saved data, writes are refused, and all catches up',
  async ({ server, open }) => {
    const { passenger, driver, request, quote } = await quotedTrip(server);
    const page = await open(driver);
    await tap(page, /€120/);
    await see(page, 'Quote sent');

    await page.context().setOffline(true);
    await see(page, BANNER);
    await fill(page, 'Price', '130');
    await tap(page, /^Update quote/);
    await see(page, 'You are offline');
    await inspect(page, 'offline-editor');
    await tap(page, 'Back');
    await tap(page, 'Discard');
    await sendRequest(passenger, { type: 'time', durationHours: 4 });
    await passenger.post(`/quotes/${quote.id}/accept`, { version: quote.version });
    await see(page, '€120');
    await inspect(page, 'offline-list');

    await page.context().setOffline(false);
    await gone(page, BANNER);
    await see(page, '4 hours with driver');
    await tap(page, /Confirm to get the job/);
    await control(page, 'Confirm & Pay Later').waitFor();
    await page.context().setOffline(true);
    await tap(page, 'Confirm & Pay Later');
    await see(page, 'You are offline');
    await page.context().setOffline(false);
    await gone(page, BANNER);
    const after = await driver.get(`/offers/${request.id}`);
    assert.deepEqual([after.stage, after.quote.priceCents], ['accepted', 12000]);
  },
);

journey(
  'a page that starts with the server out of reach shows the saved lists',
  async ({ server, open }) => {
    const { passenger } = await quotedTrip(server);
    const line = socketLine();
    const page = await open(passenger, { path: 'requests', prepare: line.prepare });
    await tap(page, /Positano.*Italy time/);
    await control(page, /^Accept/).waitFor();
    await page.waitForFunction(() => localStorage.cache?.includes('"papers"'));

    line.down = true;
    await page.route(
      ({ pathname }) => !pathname.startsWith('/app/'),
      (route) => route.abort(),
    );
    await page.reload();
    await see(page, BANNER);
    await tap(page, /^Accept/);
    await tap(page.getByRole('dialog'), /^Accept/);
    await see(page, 'You are offline');
    await page.goto('requests');
    await see(page, 'Positano');
  },
);

journey('the banner stays through every try to reconnect', async ({ server, open }) => {
  const line = socketLine();
  const page = await open(await createPassenger(server), { prepare: line.prepare });
  await see(page, 'No requests yet');
  await eventually(() => line.connections);

  await page.route('**/health', (route) => pause(200).then(() => route.abort()));
  line.down = true;
  await line.cut();
  const banner = await page.getByText(BANNER).elementHandle();
  const refusedBefore = line.refused;
  await eventually(() => line.refused >= refusedBefore + 2);
  assert.equal(await banner.evaluate((element) => element.isConnected), true);
});

journey('a slow call shows a spinner with Retry', async ({ server, open }) => {
  const { driver, request } = await quotedTrip(server);
  const page = await open(driver, { path: `offers/${request.id}` });
  await page.route('**/quote', () => {}, { times: 1 });
  await fill(page, 'Price', '130');
  await tap(page, /^Update quote/);

  await control(page, 'Waiting', 'progressbar').waitFor();
  await inspect(page, 'slow-call');
  await tap(page, 'Retry');
  await see(page, 'Quote sent: €130');
  await gone(page, 'The server is slow to answer');
});

journey('the banner shows while the server is down, and goes after', async ({ server, open }) => {
  const line = socketLine();
  const page = await open(await createPassenger(server), { prepare: line.prepare });
  await see(page, 'No requests yet');
  await eventually(() => line.connections);

  // While it drains, a server still answers on the connections that are open.
  await page.route('**/health', (route) => route.fulfill({ status: 204 }), { times: 1 });
  await server.restart(() => see(page, BANNER));
  await gone(page, BANNER);
});
