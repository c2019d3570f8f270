import { DAY, italianDay } from '#core';
import { PASSWORD, PLAYED_DRIVER } from '../server/src/demo/index.js';
import { logIn } from '../server/test/support/people.js';
import { enterDeparture, pickPlace } from './support/entry.js';
import { installed } from './support/installed.js';
import { control, fill, inspect, journey, see, tap } from './support/journey.js';

// The README's pictures come from this journey.
const SHARP = { deviceScaleFactor: 2 };

async function signUp(page) {
  await tap(page, 'Create account');
  await fill(page, 'Name', 'Demo Newcomer');
  await fill(page, 'E-mail', 'newcomer@example.com');
  await fill(page, 'Password', 'a long password');
  await tap(page, 'Create account');
  await tap(page, /Passenger/, 'radio');
  await fill(page, 'Phone', '+39 333 123 4567');
  await tap(page, 'Continue');
}

async function askForCar(page) {
  await tap(page, 'New request');
  await tap(page, /^Departure:/);
  await pickPlace(page, 'departure', 'fiumicino', /^Roma Fiumicino Airport/);
  await pickPlace(page, 'arrival', 'positano', /^Positano/);
  await see(page, /about \d+ km/);
  await inspect(page, 'demo-route');
  await tap(page, 'Next');
  await enterDeparture(page, { day: italianDay(Date.now() + 20 * DAY), time: '10:00' });
  await fill(page, 'Passengers', '3');
  await fill(page, 'Luggage', '4');
  await inspect(page, 'demo-details');
  await tap(page, 'Next');
  await control(page, /^Province.*\d+ drivers/, 'radio').waitFor();
  await inspect(page, 'demo-recipients');
  await tap(page, 'Send');
}

journey(
  'in the demo a newcomer gets live quotes, and answers one as the driver',
  async ({ server, open }) => {
    const page = await open(null, SHARP);
    await signUp(page);
    await askForCar(page);
    await control(page, /^Accept/)
      .first()
      .waitFor();

    const driver = await open(await logIn(server, { ...PLAYED_DRIVER, password: PASSWORD }), SHARP);
    await control(driver, /Fiumicino.*Positano/)
      .filter({ hasText: 'Italy time' })
      .first()
      .click();
    await fill(driver, 'Price', '420,00');
    await tap(driver, /^Tolls and parking/, 'checkbox');
    await inspect(driver, 'demo-offer');
    await tap(driver, /^Send quote/);
    await see(driver, 'Quote sent: €420');

    await page.getByText(/(\d+) reached · \1 saw it · \1 quoted/).waitFor({ timeout: 90_000 });
    await page.reload();
    await control(page, /^Accept/)
      .first()
      .waitFor();
    await inspect(page, 'demo-quotes');
    await tap(page, 'Compare top 3');
    await see(page, 'Total price');
    await inspect(page, 'demo-table');
    await tap(page, 'Back');
    await tap(page, 'Price', 'radio');
    await see(page.getByRole('article').first(), '€420');
  },
  { start: installed('demo') },
);
