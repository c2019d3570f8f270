import assert from 'node:assert/strict';
import { DAY } from '#core';
import { eventually } from '../server/test/support/client.js';
import { book, sendQuote, sendRequest } from '../server/test/support/people.js';
import { control, gone, inspect, journey, openTab, see, tap } from './support/journey.js';
import { firm, twelveQuotes } from './support/twelveQuotes.js';

const row = (page, name) => control(page, `Quote from ${name}`, 'article');

/** How many of the rows' prices show whole above the bar at the foot of the list. */
async function pricesInView(page) {
  const bar = await control(page, /^Compare top/).boundingBox();
  const prices = await page
    .getByRole('article')
    .getByText(/^€\d+$/)
    .all();
  const boxes = await Promise.all(prices.map((price) => price.boundingBox()));
  return boxes.filter(({ y, height }) => y + height <= bar.y - 12).length;
}

journey(
  'of twelve quotes, the cheapest that fits and is paid after is taken',
  async (world) => {
    const { passenger, request } = await twelveQuotes(world.server);
    const page = await world.open(passenger, { path: `requests/${request.id}` });
    for (const figure of ['Fit: 10 of 12', 'Lowest: €410', 'Middle: €487.50', 'Highest: €640']) {
      await control(page, figure, 'group').waitFor();
    }
    await see(page, 'For Ms Carter');
    await see(row(page, firm('Positano')), firm('Positano'));
    await inspect(page, 'twelve');
    assert.ok((await pricesInView(page)) >= 4);

    await tap(page, 'Price', 'radio');
    await tap(page, 'Fits my party', 'checkbox');
    await tap(page, 'Pay after', 'checkbox');
    await page
      .getByRole('article')
      .first()
      .getByRole('button', { name: /^Accept/ })
      .click();
    const dialog = page.getByRole('dialog');
    await see(dialog, 'Pay after the trip');
    await see(dialog, 'Speaks Italian and English');
    await see(dialog, 'Price of an extra hour not stated');
    await tap(page, 'Accept €465');
    await see(row(page, 'Lucia Ferrara'), 'The driver has yet to confirm');
    await inspect(page, 'twelve-accepted');

    await tap(page, 'Take back from Lucia Ferrara');
    await tap(page, 'Yes, take it back');
    await control(page, 'Accept Lucia Ferrara').waitFor();
    await gone(page, 'Waiting for the driver');

    await tap(page, 'Pay after', 'checkbox');
    await tap(page, 'Accept Paolo Greco');
    await see(dialog, 'The driver may ask you to pay in advance');
  },
  { paypal: true },
);

journey('a wide window shows My Requests beside eight prices, by keyboard', async (world) => {
  const { server } = world;
  const { passenger, drivers } = await twelveQuotes(server);
  const later = (days) => new Date(server.clock.now() + days * DAY).toISOString();
  const booked = await sendRequest(passenger, { departAt: later(4), returnAt: later(5) });
  await book(passenger, drivers[1], await sendQuote(drivers[1], booked));

  const page = await world.open(passenger, { viewport: { width: 1440, height: 900 } });
  await see(page, '12 quotes from €410');
  await see(page, '12 new quotes');
  await openTab(page, 'Requests');
  await row(page, 'Paolo Greco').waitFor();
  await gone(page, '12 new quotes');
  await inspect(page, 'twelve-wide');
  await eventually(async () => (await pricesInView(page)) >= 8, 'eight prices');

  await control(page, /Paolo Greco · Pay later/).press('Enter');
  await see(page, 'Your driver has confirmed');
  await page.reload();
  await see(page, 'Your driver has confirmed');

  await (await server.admin()).post(`/admin/users/${drivers[1].id}/suspend`, { reason: 'A test' });
  await control(page, /On hold.*Your driver is no longer available/).waitFor();
  await inspect(page, 'requests-wide-on-hold');
});
