import assert from 'node:assert/strict';
import { after } from 'node:test';
import { DAY } from '#core';
import { eventually } from '../server/test/support/client.js';
import { fiveQuotes } from '../server/test/support/fiveQuotes.js';
import {
  createDriver,
  createPassenger,
  SALOON,
  sendQuote,
  sendRequest,
} from '../server/test/support/people.js';
import { startServer } from '../server/test/support/server.js';
import { mailServer } from '../server/test/support/smtp.js';
import { uploadDocument } from '../server/test/support/uploads.js';
import { control, gone, inspect, journey, see, tap } from './support/journey.js';

const VITERBO_PROVINCE = '056';

// Tall enough for the list to draw all five rows at once, also unfolded.
const TALL = { viewport: { width: 390, height: 2400 } };

const card = (page, name) => control(page, `Quote from ${name} Driver`, 'article');
const unfold = (page, name) => card(page, name).getByRole('button', { expanded: false }).click();
const order = async (page) =>
  (await page.getByRole('article').getByRole('heading').allTextContents())
    .map((name) => name.replace(' Driver', ''))
    .join(' ');
const seeOrder = (page, names) => eventually(async () => (await order(page)) === names, names);
const statusOf = async ({ passenger, request }, quote) =>
  (await passenger.get(`/requests/${request.id}`)).quotes.find(({ id }) => id === quote.id).status;

async function openFive({ server, open }, options) {
  const scene = await fiveQuotes(server);
  const page = await open(scene.passenger, { path: `requests/${scene.request.id}`, ...options });
  await see(page, '5 reached · 5 saw it · 5 quoted');
  return { ...scene, page };
}

journey('five quotes are held against the trip, sorted and filtered', async (world) => {
  const { page } = await openFive(world);
  await see(card(page, 'Proven'), 'Best rated');
  await inspect(page, 'request');

  await page.setViewportSize(TALL.viewport);
  await seeOrder(page, 'Proven Grand Lapsing Lucky Small');
  await unfold(page, 'Proven');
  for (const [name, ...lines] of [
    ['Proven', '€125 a person', 'Recommended by 1 hotel or agency', 'Water <b>on</b> board'],
    ['Proven', 'Fits your party', 'verified, valid on', 'Tolls and parking', '60 min free waiting'],
    ['Lapsing', 'Lowest price', 'Insurance: Expires before your trip'],
    ['Lucky', 'Hire-with-driver licence: Not checked'],
    ['Small', '1 bag space short', 'Tolls extra'],
  ]) {
    for (const line of lines) await see(card(page, name), line);
  }

  await inspect(page, 'request-unfolded');

  await tap(page, 'Price', 'radio');
  await seeOrder(page, 'Small Lapsing Lucky Proven Grand');
  await tap(page, 'Rating', 'radio');
  await seeOrder(page, 'Proven Lucky Small Lapsing Grand');
  await tap(page, 'Newest', 'radio');
  await tap(page, 'Fits my party', 'checkbox');
  await seeOrder(page, 'Grand Proven Lucky Lapsing');
  await tap(page, 'Favourites', 'checkbox');
  await seeOrder(page, 'Proven');
});

journey('the table survives a reload, is shared, and accepts two', async (world) => {
  const permissions = ['clipboard-read', 'clipboard-write'];
  const { page, drivers, quotes } = await openFive(world, { ...TALL, permissions });
  await tap(page, 'Compare Proven Driver', 'checkbox');
  assert.ok(await control(page, 'Pick one more').isDisabled());
  for (const name of ['Lucky', 'Grand', 'Small']) {
    await tap(page, `Compare ${name} Driver`, 'checkbox');
  }
  await tap(page, 'Compare 4 quotes');
  await see(page, 'Total price');
  await page.setViewportSize({ width: 390, height: 844 });
  await page.reload();

  for (const cell of [
    'Lucky Driver: €480, €120 a person',
    'Small Driver: €300, Does not fit',
    'Small Driver: 4, a problem',
    'Proven Driver: 60 min, best',
  ]) {
    await control(page, cell, 'cell').waitFor();
  }
  await inspect(page, 'compare');
  await tap(page, /^Hide \d+ rows/, 'checkbox');
  await gone(page, 'Extra hour');
  await tap(page, 'Share shortlist');
  await see(page, 'Shortlist copied');
  assert.match(await page.evaluate(() => navigator.clipboard.readText()), /3\. €480: Lucky Driver/);

  await tap(page, 'Accept Lucky Driver');
  await see(page, 'The first of those drivers to confirm is booked, and that binds you both');
  await tap(page, 'Accept €480');
  await control(page, 'Accepted Lucky Driver').waitFor();
  await tap(page, 'Accept Grand Driver');
  await see(page, 'You will pay one of these: €480 to €540');
  await inspect(page, 'accept');
  await tap(page, 'Accept €540');
  await control(page, 'Accepted Grand Driver').waitFor();
  await see(page, 'You will pay one of these: €480 to €540');

  await drivers.Grand.post(`/quotes/${quotes.Grand.id}/confirm`, { paymentMode: 'pay_later' });
  await tap(page, 'Go to the request');
  await see(card(page, 'Grand'), 'Booked');
  await inspect(page, 'request-booked');
});

journey('quotes that arrive, change or leave move no button', async (world) => {
  const { page, requote, drivers, quotes } = await openFive(world, TALL);
  await seeOrder(page, 'Proven Grand Lapsing Lucky Small');
  const buttons = await Promise.all(
    Object.keys(drivers).map((name) => control(page, `Accept ${name} Driver`).elementHandle()),
  );
  const places = () => Promise.all(buttons.map((button) => button.boundingBox()));
  const before = await places();

  await requote('Grand', { priceCents: 123450 });
  await requote('Lucky', { priceCents: 9000, message: 'A long new message. '.repeat(20) });
  await drivers.Proven.post(`/quotes/${quotes.Proven.id}/withdraw`);
  await see(card(page, 'Grand'), 'Was €540');
  await see(card(page, 'Lucky'), 'Lowest price');
  await see(card(page, 'Proven'), 'Withdrawn');
  assert.deepEqual(await places(), before);

  await unfold(page, 'Lucky');
  await see(card(page, 'Lucky'), 'A long new message');
  await tap(page, 'Sort again');
  await seeOrder(page, 'Grand Lucky Lapsing Small Proven');
  await inspect(page, 'request-changed');

  await tap(page, 'Back');
  await requote('Lapsing', { priceCents: 5000 });
  await requote('Grand', { priceCents: 4000 });
  await requote('Lucky', { priceCents: 90000 });
  await tap(page, /quotes from €40\b/);
  await seeOrder(page, 'Grand Lapsing Lucky Small Proven');
});

journey('a new quote is marked, and joins the end until sorted in', async ({ server, open }) => {
  const passenger = await createPassenger(server);
  const dear = await createDriver(server, { displayName: 'Dear Driver' });
  const keen = await createDriver(server, { displayName: `Keen ${'Longname'.repeat(11)}` });
  const request = await sendRequest(passenger);
  const page = await open(passenger, { path: `requests/${request.id}` });
  await see(page, 'Your request went to 2 drivers');
  assert.equal(await page.getByText('You may close the app').count(), 0, 'no mail is sent here');
  await dear.get(`/offers/${request.id}`);
  await see(page, '2 reached · 1 saw it · 0 quoted');
  await inspect(page, 'request-waiting');

  await sendQuote(dear, request, { priceCents: 20000 });
  const before = await control(page, 'Accept Dear Driver').boundingBox();
  await sendQuote(keen, request);
  await seeOrder(page, `Dear ${keen.displayName}`);
  assert.deepEqual(await control(page, 'Accept Dear Driver').boundingBox(), before);
  // One is the mark, and the other the rating of a driver without reviews.
  assert.equal(await page.getByRole('article').last().getByText(/^New$/).count(), 2);

  await tap(page, 'Sort 2 new');
  await seeOrder(page, `${keen.displayName} Dear`);
  await tap(page, 'Compare top 2');
  await see(page, 'Total price');
  await inspect(page, 'compare-two');
});

async function startWithMail() {
  const { settings } = await mailServer({ after });
  return startServer({ settings });
}

journey(
  'the waiting screen promises an e-mail, and sends to more drivers',
  async ({ server, open }) => {
    const passenger = await createPassenger(server);
    await createDriver(server);
    await createDriver(server, { areas: [{ level: 'province', placeCode: VITERBO_PROVINCE }] });
    const request = await sendRequest(passenger);
    const page = await open(passenger, { path: `requests/${request.id}` });
    await see(page, `You will get an e-mail at ${passenger.email}`);
    await inspect(page, 'request-waiting-mail');

    await tap(page, 'Send to more drivers');
    await see(page, '1 more driver will receive it');
    await tap(page, 'Send');
    await see(page, 'Your request went to 2 drivers');

    await passenger.patch('/me', { mailNotices: false });
    await page.reload();
    await see(page, 'No quotes yet');
    await gone(page, 'You may close the app');
  },
  { start: startWithMail },
);

journey('every change made during Accept is in view, and needs a new decision', async (world) => {
  const scene = await openFive(world, { viewport: { width: 375, height: 667 } });
  const { page, requote, quotes } = scene;
  await tap(page, 'Accept Proven Driver');
  await control(page, 'Accept €500').waitFor();
  await inspect(page, 'accept-small');
  const { Proven } = scene.drivers;
  const saloon = await Proven.post('/driver/vehicles', SALOON);
  const terms = { vehicleId: saloon.id, tollsIncluded: false, childSeats: 1 };
  await requote('Proven', { priceCents: 56000, ...terms });
  const box = await control(page, 'I have read the new terms', 'checkbox').boundingBox();
  const notice = await page.getByText(/^To accept, tick/).boundingBox();
  assert.ok(box.y + box.height <= notice.y, 'the box, below the changes, shows without scrolling');
  for (const change of [
    'Total price: was €500, now €560',
    'Vehicle: was Mercedes-Benz V-Class, now Mercedes-Benz E-Class',
    'Insurance: was Verified and valid, now Not checked',
    'Tolls and parking: was Included, now Not included',
    'Child seats: was None, now 1',
  ]) {
    await control(page, change, 'listitem').waitFor();
  }
  assert.ok(await control(page, 'Accept €560').isDisabled());
  await inspect(page, 'accept-changed');

  // This edit lands while the acceptance is on its way, so the server refuses it.
  await page.route(
    '**/accept',
    (route) => requote('Proven', { priceCents: 60000 }).then(() => route.continue()),
    { times: 1 },
  );
  const refused = page.waitForResponse('**/accept');
  await tap(page, 'I have read the new terms', 'checkbox');
  await tap(page, 'Accept €560');
  assert.equal((await refused).status(), 409);
  assert.ok(await control(page, 'Accept €600').isDisabled());
  assert.equal(await statusOf(scene, quotes.Proven), 'sent');

  await tap(page, 'I have read the new terms', 'checkbox');
  await tap(page, 'Accept €600');
  await see(page, 'Waiting for the driver to confirm €600');
  assert.equal(await statusOf(scene, quotes.Proven), 'accepted');
});

journey('Accept says when it is offline, and when the quote has gone', async (world) => {
  const { page, drivers, quotes } = await openFive(world);
  await tap(page, 'Accept Proven Driver');
  await page.context().setOffline(true);
  await see(page, 'Offline. Showing saved data');
  await tap(page, 'Accept €500');
  await see(page, 'You are offline');

  await drivers.Proven.post(`/quotes/${quotes.Proven.id}/withdraw`);
  await page.context().setOffline(false);
  await see(page, 'This quote was withdrawn');
  await gone(page, 'Accept €500');
});

journey('a paper that lapses and a driver who is suspended are said in the rows', async (world) => {
  const { page, drivers } = await openFive(world, TALL);
  await tap(page, 'Accept Proven Driver');
  const vehicleId = drivers.Proven.vehicles[0].id;
  await uploadDocument(drivers.Proven, { type: 'insurance', vehicleId, expiresOn: '2099-01-01' });
  await control(page, 'Insurance: was Verified and valid, now Not checked', 'listitem').waitFor();
  assert.ok(await control(page, 'Accept €500').isDisabled());
  await tap(page, 'Not now');
  await see(card(page, 'Proven'), 'Papers have changed');

  const admin = await world.server.admin();
  await admin.post(`/admin/users/${drivers.Grand.id}/suspend`, { reason: 'A test' });
  await see(card(page, 'Grand'), 'the driver’s account became unavailable');

  await tap(page, 'View profile of Lapsing Driver');
  await see(page, 'Papers are shown as they stand for your trip');
});

journey('a closed request says why, and can be repeated', async (world) => {
  const { page, passenger } = await openFive(world);
  await tap(page, /Details/);
  await inspect(page, 'request-details');
  await tap(page, 'More actions');
  await inspect(page, 'request-menu');
  await tap(page, /Cancel request/);
  await tap(page, 'Yes, cancel it');
  await see(page, 'This request was cancelled');
  await see(card(page, 'Proven'), 'Rejected');
  await inspect(page, 'request-cancelled');

  const { id } = await sendRequest(passenger);
  world.server.clock.advance(4 * DAY);
  await page.goto(`requests/${id}`);
  await see(page, 'This request has expired');
  await tap(page, 'Return trip');
  await page.waitForURL(/\/new\//);
});
