import assert from 'node:assert/strict';
import {
  createDriver,
  createPassenger,
  quotedTrip,
  sendRequest,
} from '../server/test/support/people.js';
import { control, fill, gone, inspect, journey, see, tap } from './support/journey.js';

const CARD = /Roma.*Positano/;
const FLEET = [
  { model: 'Sprinter', seats: 16, luggage: 16 },
  { model: 'V-Class', seats: 7, luggage: 7 },
  { model: 'E-Class', seats: 3, luggage: 3 },
];
const offerCard = (page) => control(page, CARD).filter({ hasText: 'Italy time' });

journey(
  'check 4: a request reaches exactly the drivers of its province',
  async ({ server, open }) => {
    const milano = { areas: [{ level: 'province', placeCode: '015' }] };
    const drivers = await Promise.all([{}, {}, milano].map((how) => createDriver(server, how)));
    const [first, second, elsewhere] = await Promise.all(drivers.map((driver) => open(driver)));
    for (const page of [first, second, elsewhere]) await see(page, 'No requests yet');
    await inspect(first, 'offers-empty');

    await sendRequest(await createPassenger(server));
    for (const page of [first, second]) await offerCard(page).waitFor();
    await control(first, 'Offers, 1 new', 'tab').waitFor();
    await elsewhere.reload();
    await see(elsewhere, 'No requests yet');

    await offerCard(first).click();
    await see(first, 'Your price');
    await tap(first, 'Back');
    await control(first, 'Offers', 'tab').waitFor();
    await gone(offerCard(first), 'New');
  },
);

journey('check 6: a €120 quote reaches the passenger, with a notice', async ({ server, open }) => {
  const passenger = await createPassenger(server, {
    displayName: 'Hotel Aurora',
    kind: 'professional',
  });
  const driver = await createDriver(server, { vehicles: FLEET });
  const trip = {
    passengers: 4,
    luggage: 5,
    childSeats: 1,
    fromDetail: 'Via Veneto 12',
    note: 'Two golf bags',
  };
  const request = await sendRequest(passenger, trip);
  const asking = await open(passenger, { path: `requests/${request.id}` });
  const page = await open(driver);
  await see(asking, 'Positano');

  await offerCard(page).click();
  await see(page, 'Mercedes-Benz V-Class');
  await see(page, '1 child seat short');
  await inspect(page, 'offer-editor');
  await tap(page, 'Price', 'textbox');
  await page.keyboard.type('120');
  await tap(page, 'Send quote · €120');

  await control(asking, /^New quote: €120/).waitFor();
  const backIsFree = await control(asking, 'Back').evaluate((back) => {
    const { x, y, width, height } = back.getBoundingClientRect();
    return back.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  });
  assert.ok(backIsFree, 'the notice leaves the way back free');
  await inspect(asking, 'notice');
  await control(asking, /^Accept/).waitFor();
  await see(asking.getByRole('article'), '€120');
  await see(page, 'Quote sent: €120');
  await inspect(page, 'offer-quoted');
});

journey(
  'a quote is edited, withdrawn and sent again, and its inclusions are remembered',
  async ({ server, open }) => {
    const { passenger, driver, request } = await quotedTrip(server, {
      driver: { vehicles: FLEET },
      request: { passengers: 4 },
    });
    const page = await open(driver, { path: `offers/${request.id}` });
    await fill(page, 'Price', '12,3,4');
    await tap(page, 'Update quote');
    await see(page, 'Enter a price such as');
    await fill(page, 'Price', '1.200,50');
    await tap(page, 'Change vehicle');
    await inspect(page, 'offer-vehicles');
    await tap(page, /E-Class/, 'radio');
    await see(page, 'This vehicle is too small');
    await tap(page, /Tolls/, 'checkbox');
    await tap(page, 'Increase free waiting');
    await inspect(page, 'offer-inclusions');
    await tap(page, 'Update quote · €1,200.50');
    await see(page, 'Quote sent: €1,200.50');

    await tap(page, 'Withdraw quote');
    await tap(page, 'Withdraw');
    await see(page, 'You withdrew this quote');
    await tap(page, /^Send quote/);
    await see(page, 'Quote sent');

    const hourly = await sendRequest(passenger, { type: 'time', durationHours: 4 });
    await page.goto(`offers/${hourly.id}`);
    await see(page, 'Tolls included · 15 min wait');
    await fill(page, 'Price', '€ 300');
    await fill(page, 'Kilometres included (optional)', '1.200');
    await tap(page, /^Send quote/);
    await see(page, 'Quote sent: €300');
    const { quote } = await driver.get(`/offers/${hourly.id}`);
    assert.deepEqual(
      [quote.tollsIncluded, quote.waitingMinutes, quote.kmIncluded],
      [true, 15, 1200],
    );

    await passenger.post(`/requests/${hourly.id}/cancel`);
    await see(page, 'This request was cancelled');
    await tap(page, 'Back');
    await sendRequest(passenger);
    await control(page, /^New request/).waitFor();
    await inspect(page, 'offers');
    await tap(page, 'Closed', 'radio');
    await gone(page, '€1,200.50');
    await see(page, 'This request was cancelled');
  },
);

journey('check 12: a pending driver receives no requests', async ({ server, open }) => {
  const [pending] = await Promise.all(
    ['pending', 'approved'].map((status) => createDriver(server, { status })),
  );
  const page = await open(pending);
  await see(page, 'Waiting for review');

  const request = await sendRequest(await createPassenger(server));
  assert.equal(request.recipientCount, 1);
  await page.goto(`offers/${request.id}`);
  await see(page, 'This request was not found');
  await tap(page, 'Back');
  await see(page, 'Waiting for review');
  await inspect(page, 'offers-pending');

  await (await server.admin()).post(`/admin/drivers/${pending.id}/approve`);
  await see(page, 'No requests yet');
});
