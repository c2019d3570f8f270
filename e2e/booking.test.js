import assert from 'node:assert/strict';
import { after } from 'node:test';
import { DAY, formatPhone } from '#core';
import { eventually } from '../server/test/support/client.js';
import {
  book,
  bookedTrip,
  createDriver,
  quotedTrip,
  sendQuote,
} from '../server/test/support/people.js';
import { mailServer } from '../server/test/support/smtp.js';
import { control, fill, inspect, journey, see, tap } from './support/journey.js';
import { socketLine } from './support/line.js';

const LOST = 'Already booked by another driver';
const inbox = await mailServer({ after });

const accept = (passenger, { id, version }) => passenger.post(`/quotes/${id}/accept`, { version });

async function twoQuotes(server) {
  const rival = await createDriver(server, { displayName: 'Driver B' });
  const trip = await quotedTrip(server, {
    driver: { displayName: 'Driver A' },
    request: { guestName: 'Test Guest', guestPhone: '+12125550100' },
    quote: { tollsIncluded: true, waitingMinutes: 60 },
  });
  return {
    ...trip,
    rival,
    rivalQuote: await sendQuote(rival, trip.request, { priceCents: 15000 }),
  };
}

journey(
  'check 7: of two accepted quotes the first to be confirmed is booked, and both parties get an e-mail',
  async ({ server, open }) => {
    const { passenger, driver, rival, request } = await twoQuotes(server);
    const asking = await open(passenger, { path: `requests/${request.id}` });
    const a = await open(driver);
    const b = await open(rival, { path: `offers/${request.id}` });
    await see(a, '€120');

    for (const name of ['Driver A', 'Driver B']) {
      await tap(asking, new RegExp(`^Accept.*${name}`));
      await tap(asking.getByRole('dialog'), /^Accept/);
    }
    await control(b, 'Confirm & Pay Later').waitFor();
    await tap(a, '1 quote to confirm');
    await tap(a, /Confirm to get the job/);
    await tap(a, 'Confirm & Pay Later');

    await control(asking, /^Your trip is booked/).waitFor();
    for (const text of [
      formatPhone(driver.phone),
      driver.email,
      'Pay later',
      'directly with the driver',
    ])
      await see(asking, text);
    await see(b, LOST);
    for (const text of [formatPhone(passenger.phone), passenger.email, '+1 212 555 0100'])
      await see(a, text);
    await inspect(a, 'offer-booked');
    await inspect(b, 'offer-rejected');
    await inspect(asking, 'request-booked');

    const { status, quotes } = await passenger.get(`/requests/${request.id}`);
    assert.deepEqual(
      [status, ...quotes.map((quote) => quote.status)],
      ['booked', 'booked', 'rejected'],
    );
    const confirmations = () =>
      inbox.mails.filter(({ subject }) => subject.startsWith('Booking confirmed'));
    await eventually(() => confirmations().length >= 2);
    assert.deepEqual(
      confirmations()
        .map(({ to }) => to.text)
        .sort(),
      [passenger.email, driver.email].sort(),
    );
    for (const { text } of confirmations()) assert.match(text, /Roma[^]*Positano[^]*€120/);
  },
  { settings: inbox.settings },
);

journey(
  'check 8: the second driver to confirm is told so, and nothing changes',
  async ({ server, open }) => {
    const { passenger, driver, rival, request, quote, rivalQuote } = await twoQuotes(server);
    await accept(passenger, rivalQuote);
    const line = socketLine();
    // Even the news of being connected would have the page read the request again.
    line.holding = () => true;
    const page = await open(rival, { path: `offers/${request.id}`, prepare: line.prepare });
    await control(page, 'Confirm & Pay Later').waitFor();

    await book(passenger, driver, quote);
    const before = await passenger.get(`/requests/${request.id}`);
    const refusal = page.waitForResponse(/\/confirm$/);
    await tap(page, 'Confirm & Pay Later');
    assert.equal((await refusal).status(), 409);
    await see(page, LOST);
    assert.deepEqual(await passenger.get(`/requests/${request.id}`), before);
  },
);

journey(
  'check 9: without a PayPal ID, Confirm & Pay Now is disabled and says why',
  async ({ server, open }) => {
    const { passenger, driver, request, quote } = await quotedTrip(server, {
      driver: { paypalId: undefined },
    });
    await accept(passenger, quote);
    const page = await open(driver, { path: `offers/${request.id}` });
    await see(page, 'Pay Now needs a PayPal ID');
    assert.ok(await control(page, 'Confirm & Pay Now').isDisabled());
    await inspect(page, 'offer-accepted-no-paypal');

    await tap(page, 'Add a PayPal ID');
    await fill(page, 'PayPal e-mail or merchant ID', 'driver@example.com');
    await tap(page, 'Save');
    await control(page, 'Confirm & Pay Now').click({ trial: true });
    await inspect(page, 'offer-accepted');
    await tap(page, 'Confirm & Pay Now');
    await see(page, 'Not paid yet');
  },
  { paypal: true },
);

journey(
  'a server without PayPal offers Pay Later alone, and a driver can decline',
  async ({ server, open }) => {
    const { passenger, driver, request, quote } = await quotedTrip(server);
    await accept(passenger, quote);
    const page = await open(driver, { path: `offers/${request.id}` });
    await see(page, 'this server is not set up for PayPal');
    assert.ok(await control(page, 'Confirm & Pay Now').isDisabled());

    await tap(page, 'Decline');
    await tap(page, 'Decline the trip');
    await see(page, 'This quote was declined');
  },
);

journey(
  'a passenger whose driver has left is told, and repeats the request',
  async ({ server, open }) => {
    const { passenger, driver, request } = await bookedTrip(server, 'pay_now');
    const page = await open(passenger, { path: `requests/${request.id}` });
    await control(page, 'Pay now').waitFor();

    await driver.delete('/me');
    await see(page, 'Your driver is no longer available');
    assert.equal(await control(page, 'Pay now').count(), 0);
    await inspect(page, 'request-stranded');
    await control(page, 'Repeat').first().click();
    await page.waitForURL(/new\/details/);
  },
  { paypal: true },
);

journey('a completed trip is rated once', async ({ server, open }) => {
  const { passenger, driver, request } = await bookedTrip(server);
  server.clock.advance(5 * DAY);
  const page = await open(passenger, { path: `requests/${request.id}` });
  await tap(page, 'Rate');
  await tap(page, 'Send review');
  await see(page, 'Choose 1 to 5 stars');
  await tap(page, '4 stars', 'radio');
  await fill(page, 'Your review (optional)', 'On time, <b>spotless</b> car');
  await inspect(page, 'rate');
  await tap(page, 'Send review');

  await see(page, 'You gave 4 stars');
  await see(page, 'On time, <b>spotless</b> car');
  assert.equal(await control(page, 'Rate').count(), 0);
  assert.equal((await passenger.get(`/drivers/${driver.id}`)).ratingAvg, 4);
});
