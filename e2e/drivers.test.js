import assert from 'node:assert/strict';
import { DAY, italianDay } from '../core/src/index.js';
import { earnReviews, fiveQuotes } from '../server/test/support/fiveQuotes.js';
import { createDriver, createPassenger, quotedTrip } from '../server/test/support/people.js';
import { form, JPEG } from '../server/test/support/uploads.js';
import { control, inspect, journey, openTab, see, tap } from './support/journey.js';

journey('a profile opens its papers, its photos and the chat', async ({ server, open }) => {
  const { passenger, request, drivers } = await fiveQuotes(server);
  const page = await open(passenger, { path: `requests/${request.id}` });
  await tap(page, 'View profile of Proven Driver');
  await control(page, '5 stars: 7 reviews', 'img').waitFor();
  await control(page, 'Call').waitFor();
  assert.equal(await control(page, /^Open .*, Verified/).count(), 3);
  await inspect(page, 'driver');

  await tap(page, /^Open Insurance/);
  await control(page, 'Open elsewhere').waitFor();
  const copy = await page.locator('iframe').getAttribute('src');
  const read = (uri) => fetch(uri).then((reply) => reply.text(), String);
  assert.match(await page.evaluate(read, copy), /^%PDF/);
  await tap(page, 'Close');

  await tap(page, /^Open 2 photos/);
  await tap(page, 'Next picture');
  await see(page, '2 of 2');
  await inspect(page, 'gallery');
  await tap(page, 'Close');

  await tap(page, 'Chat');
  await page.waitForURL(`**/chat/${request.id}/${drivers.Proven.id}`);

  await page.goto(`drivers/${drivers.Lucky.id}`);
  await tap(page, /^Open Hire-with-driver licence, Not checked/);
  await tap(page, 'Zoom in');
  await control(page, 'Hire-with-driver licence', 'img').locator('img').waitFor();
});

journey('reviews are paged, and a favourite is added and removed', async ({ server, open }) => {
  const driver = await createDriver(server);
  await earnReviews(driver, Array(35).fill(4));
  const passenger = await createPassenger(server);
  const page = await open(passenger, { path: `drivers/${driver.id}` });
  await see(page, 'Trip 35');
  await tap(page, 'More reviews');
  await see(page, /^Trip 1$/);

  await tap(page, 'Add to favourites');
  await control(page, 'Remove from favourites').waitFor();
  await tap(page, 'Back');
  await openTab(page, 'Favourites');
  await control(page, /^Test Driver/).waitFor();
  await inspect(page, 'favourites');

  await tap(page, 'Remove Test Driver from favourites');
  await tap(page, 'Remove');
  await see(page, 'No favourites yet');
  await inspect(page, 'favourites-empty');

  await page.goto(`drivers/${driver.id}`);
  await tap(page, 'Chat');
  await tap(page, 'Request a quote');
  await page.waitForURL('**/new/route');
  assert.equal((await passenger.get('/favourites')).items[0].id, driver.id);
});

journey(
  'from a quote, papers are judged on the trip’s day, and a failed photo is retried',
  async ({ server, open }) => {
    const expiresOn = italianDay(server.clock.now() + DAY);
    const { passenger, driver, request } = await quotedTrip(server, { driver: { expiresOn } });
    const { photos } = await driver.post(
      `/driver/vehicles/${driver.vehicles[0].id}/photos`,
      form(JPEG),
    );
    const page = await open(passenger, { path: `requests/${request.id}` });
    await page.route(`**${photos[0]}?size=full`, (route) => route.abort(), { times: 1 });
    await tap(page, 'View profile of Test Driver');
    await see(page, 'The picture did not load');
    assert.equal(await control(page, /^Open .*, Expires before your trip/).count(), 3);
    await control(page, /The picture did not load/).scrollIntoViewIfNeeded();
    await inspect(page, 'driver-for-trip');
    await tap(page, /The picture did not load/);
    await control(page, /^Open 1 photo/)
      .locator('img')
      .waitFor({ state: 'attached' });
  },
);
