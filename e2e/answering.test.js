import assert from 'node:assert/strict';
import { DAY, MINUTE } from '../core/src/time.js';
import {
  book,
  createDriver,
  createPassenger,
  sendQuote,
  sendRequest,
} from '../server/test/support/people.js';
import { control, fill, gone, inspect, journey, see, tap } from './support/journey.js';

const RATES = { minimumCents: 6000, perKmCents: 120, perHourCents: 4500 };
const CARD = /Italy time|ora italiana/;
const after = (server, wait) => new Date(server.clock.now() + wait).toISOString();

/** A driver with a base and rates, and `count` requests for them, newest first as the list runs. */
async function busyDriver(server, count) {
  const passenger = await createPassenger(server, { displayName: 'Hotel Aurora' });
  const driver = await createDriver(server, { vehicles: [{ rates: RATES }] });
  const requests = [];
  for (let day = 2; requests.length < count; day += 1) {
    requests.unshift(await sendRequest(passenger, { departAt: after(server, day * DAY) }));
  }
  await driver.patch('/driver', { basePlaceId: requests[0].toPlaceId });
  return { passenger, driver, requests };
}

const cards = (page) => control(page, CARD);
const offerOf = (driver, { id }) => driver.get(`/offers/${id}`);

journey('a quote takes two taps, and twenty follow without the list', async ({ server, open }) => {
  const { driver, requests } = await busyDriver(server, 22);
  const page = await open(driver);
  await cards(page).first().click();
  await see(page, /€[\d.]+\s\(\d+\skm\) \+ €[\d.]+\s\(\d+\skm\sempty\)/);
  await tap(page, /^Send quote · €/);
  await see(page, 'Quote sent');
  await tap(page, 'Next request');

  await see(page, 'Last on this route');
  await tap(page, 'Not interested');
  await tap(page, 'Undo');
  await page.waitForURL(`**/offers/${requests[1].id}`);
  for (const next of requests.slice(2)) {
    await tap(page, 'Send and next');
    await page.waitForURL(`**/offers/${next.id}`);
  }
  await inspect(page, 'offer-next');

  for (const request of requests.slice(0, -1)) {
    const { quote, suggestedPriceCents } = await offerOf(driver, request);
    assert.equal(quote.priceCents, suggestedPriceCents);
  }
  assert.equal((await offerOf(driver, requests.at(-1))).quote, null, 'nothing is sent by itself');
});

journey(
  'an Italian driver sees what is urgent, what clashes, and an agenda',
  async ({ server, open }) => {
    const { passenger, driver, requests } = await busyDriver(server, 2);
    const { fromPlaceId, toPlaceId, departAt } = requests[1];
    const roundTrip = await sendRequest(passenger, { departAt, returnAt: after(server, 6 * DAY) });
    await book(passenger, driver, await sendQuote(driver, roundTrip));
    const { id, version } = await sendQuote(driver, requests[1]);
    await passenger.post(`/quotes/${id}/accept`, { version });
    await sendRequest(passenger, {
      departAt: after(server, 70 * MINUTE),
      stops: [{ placeId: toPlaceId, waitMinutes: 150 }],
      toPlaceId: fromPlaceId,
      note: 'Due sacche da golf',
    });
    const page = await open(driver, { locale: 'it-IT' });

    for (const text of [/^Tra 1 h \d+$/, 'km dalla rimessa', /^Nota$/, '2 h 30']) {
      await see(cards(page).first(), text);
    }
    await see(page, 'Si accavalla con Roma');
    const tops = await page
      .getByRole('radio')
      .evaluateAll((filters) => filters.map((filter) => filter.getBoundingClientRect().top));
    assert.deepEqual(tops, Array(6).fill(tops[0]), 'the filters share one row');
    await inspect(page, 'offers-it');

    await tap(page, 'Aperte', 'radio');
    await control(page, 'Non mi interessa').first().click();
    await gone(page, /^Nota$/);
    await tap(page, 'Ripristina');
    await control(page, /Nota/).click();
    await see(page, 'Suggerito');
    await inspect(page, 'offer-editor-it');
    await tap(page, 'Indietro');

    await tap(page, '1 preventivo da confermare');
    await control(page, /Conferma per avere/).click();
    await see(page, 'Il passeggero ti paga a fine servizio');
    await inspect(page, 'offer-accepted-it');
    await tap(page, 'Conferma e incassa dopo');
    await tap(page, 'Conferma comunque');
    await see(page, 'il servizio è tuo');
    await inspect(page, 'offer-booked-it');
    await tap(page, 'Indietro');

    await tap(page, 'Prenotate', 'radio');
    await control(page, /Ritorno.*Positano.*Roma/).waitFor();
    assert.equal(await control(page, /./, 'heading').count(), 3, 'a title and two days');
    await inspect(page, 'offers-agenda-it');
    await tap(page, 'Conclusi', 'tab');
    await see(page, 'Nessun servizio concluso');
  },
  { paypal: true },
);

journey('a price typed over the suggestion is whole on a busy page', async ({ server, open }) => {
  const { driver, requests } = await busyDriver(server, 1);
  const page = await open(driver, { path: `offers/${requests[0].id}`, hasTouch: true });
  await see(page, 'Suggested');
  // A busy browser handles keys before timers.
  await page.evaluate(() => {
    const onTime = window.setTimeout;
    window.setTimeout = (run, wait, ...rest) => onTime(run, wait || 150, ...rest);
  });

  const price = control(page, 'Price', 'textbox');
  for (const [press, typed] of Object.entries({ click: '120', tap: '345' })) {
    await price[press]();
    await page.keyboard.type(typed, { delay: 300 });
    assert.equal(await price.inputValue(), typed);
    await price.blur();
  }
});

journey('a wide window answers by keyboard, beside the list', async ({ server, open }) => {
  const { driver, requests } = await busyDriver(server, 3);
  const page = await open(driver, { viewport: { width: 1440, height: 900 } });
  await cards(page).first().focus();
  await page.keyboard.press('Enter');
  await see(page, 'Suggested');
  await page.keyboard.type('410');
  await page.keyboard.press('Enter');
  await see(page, 'Quote sent: €410');
  await page.keyboard.press('Enter');
  await see(page, 'Last on this route €410');
  assert.equal((await offerOf(driver, requests[1])).quote, null);

  await fill(page, 'Price', '399');
  await inspect(page, 'offers-desk');
  await page.setViewportSize({ width: 900, height: 1440 });
  await control(page, 'Back').waitFor();
  await page.setViewportSize({ width: 1440, height: 900 });
  await cards(page).last().click();
  await tap(page, 'Keep editing');
  await tap(page, 'Send quote · €399');
  await see(page, 'Quote sent: €399');
  assert.equal((await offerOf(driver, requests[1])).quote.priceCents, 39900);
});
