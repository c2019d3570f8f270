import assert from 'node:assert/strict';
import { eventually } from '../server/test/support/client.js';
import {
  createDriver,
  createPassenger,
  quotedTrip,
  sendRequest,
} from '../server/test/support/people.js';
import { control, gone, inspect, journey, see, tap } from './support/journey.js';

const WITH_WORKER = { serviceWorkers: 'allow' };
const workerInCharge = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

journey('the second half of a double tap presses nothing new', async ({ server, open }) => {
  const { passenger, request } = await quotedTrip(server);
  const page = await open(passenger, { path: `requests/${request.id}` });
  const centre = async (locator) => {
    const { x, y, width, height } = await locator.boundingBox();
    return [x + width / 2, y + height / 2];
  };
  await page.mouse.dblclick(...(await centre(control(page, /^Accept/))), { delay: 30 });
  const dialog = page.getByRole('dialog');
  await control(dialog, /^Accept/).click({ trial: true });
  assert.equal((await passenger.get(`/requests/${request.id}`)).quotes[0].status, 'sent');
});

journey('Back closes an open sheet and stays on the screen', async ({ server, open }) => {
  const { passenger } = await quotedTrip(server);
  const page = await open(passenger, { path: 'requests' });
  await tap(page, /Positano/);
  await tap(page, /^Accept/);
  await page.getByRole('dialog').waitFor();
  await page.evaluate(() => history.back());
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  assert.match(page.url(), /requests\/.+/);
  await page.goBack();
  await page.waitForURL(/requests$/);
});

journey('a translated page neither crashes nor keeps old text', async ({ server, open }) => {
  const page = await open(await createPassenger(server), { path: 'new/route' });
  // Chrome's translator puts a <font> in the place of each text node.
  const translate = () =>
    page.evaluate(() => {
      const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
      const nodes = [];
      while (texts.nextNode()) nodes.push(texts.currentNode);
      for (const node of nodes.filter(({ parentNode }) => parentNode.tagName !== 'FONT')) {
        node.replaceWith(Object.assign(document.createElement('font'), { textContent: node.data }));
      }
    });
  await tap(page, /^Departure/);
  const search = page.getByRole('dialog').getByRole('textbox');
  for (const typed of ['San', 'San G', 'Gimi', 'San Gimignano']) {
    await search.fill(typed);
    await control(page.getByRole('dialog'), /San G/).first().waitFor();
    await translate();
  }
  await control(page, /^San Gimignano/)
    .first()
    .click();
  await control(page, /^Departure.*San Gimignano/).waitFor();
  await see(page, 'San Gimignano');
});

journey('a hidden tab counts in its title and notifies', async ({ server, open }) => {
  const [passenger, driver] = await Promise.all([createPassenger(server), createDriver(server)]);
  const page = await open(driver, { ...WITH_WORKER, permissions: ['notifications'] });
  await workerInCharge(page);
  await page.evaluate(() => Object.defineProperty(document, 'hidden', { value: true }));
  await sendRequest(passenger);

  await see(page, 'New request');
  await inspect(page, 'notice-banner');
  await page.waitForFunction(() => document.title === '(1) Private Driver');
  const titles = async () =>
    (await (await navigator.serviceWorker.ready).getNotifications()).map(({ title }) => title);
  assert.equal(await eventually(async () => (await page.evaluate(titles))[0]), 'New request');
});

journey('the web app can be installed, and opens with no server', async ({ server, open }) => {
  const { passenger } = await quotedTrip(server);
  const page = await open(passenger, WITH_WORKER);
  await see(page, 'Positano');
  await workerInCharge(page);
  const tools = await page.context().newCDPSession(page);
  const { errors, data } = await tools.send('Page.getAppManifest');
  assert.deepEqual([errors, JSON.parse(data).display], [[], 'standalone']);

  const stored = async () => (await (await caches.open('parts')).keys()).map(({ url }) => url);
  await eventually(async () => (await page.evaluate(stored)).some((url) => /\/en-/.test(url)));
  await tools.send('Network.clearBrowserCache');
  await server.restart(async () => {
    await page.reload();
    await see(page, 'Offline. Showing saved data');
    await see(page, 'Positano');
  });
  await gone(page, 'Offline. Showing saved data');
});
