import assert from 'node:assert/strict';
import { createPassenger } from '../server/test/support/people.js';
import { enterRoute, pickPlace } from './support/entry.js';
import { control, fill, gone, inspect, journey, see, tap } from './support/journey.js';

const valueOf = (page, label) => control(page, label, 'textbox').inputValue();

journey('check 1: a new passenger sees the empty My Requests state', async ({ open }) => {
  const page = await open();
  await tap(page, 'Create account');
  await fill(page, 'Name', 'New Passenger');
  await fill(page, 'E-mail', 'new@example.com');
  await fill(page, 'Password', 'long enough');
  await tap(page, 'Create account');
  await tap(page, /Passenger/, 'radio');
  await fill(page, 'Phone', '333 123 4567');
  await tap(page, 'Continue');

  await see(page, 'No requests yet');
  await page.locator('svg path').first().waitFor();
  await inspect(page, 'home-empty');
  await tap(page, 'My Requests');
  await page.waitForURL(/\/requests$/);
  await tap(page, 'New request');
  await see(page, 'Step 1 of 3');
});

journey('check 2: with no arrival Next stays disabled', async ({ server, open }) => {
  const page = await open(await createPassenger(server), { path: 'new/route' });
  await see(page, 'Choose where the trip starts');
  assert.ok(await control(page, 'Next').isDisabled());
  await inspect(page, 'route-empty');

  await tap(page, /^Departure:/);
  await see(page, 'Main airports');
  await inspect(page, 'place-search-start');
  await fill(page, 'Search for the departure', 'zzqqxx');
  await see(page, /Try the town alone|Which town is it in/);
  await fill(page, 'Search for the departure', 'san gi');
  await inspect(page, 'place-search');
  await pickPlace(page, 'departure', 'Via Roma 12, Firenze', /^Firenze/);
  await control(page, 'Search for the arrival', 'textbox').waitFor();
  await tap(page, 'Close');

  await see(page, 'Choose where the trip ends');
  assert.ok(await control(page, 'Next').isDisabled());
  assert.equal(await valueOf(page, 'Departure street or hotel'), 'Via Roma 12');

  await tap(page, /^Arrival:/);
  await pickPlace(page, 'arrival', 'Via Roma 12, Firenze', /^Firenze/);
  await see(page, 'Both ends are the same place');
  await fill(page, 'Arrival street or hotel', 'Piazzale Michelangelo');
  await control(page, 'Next').click({ trial: true });
  await gone(page, /^about \d+ km/);
});

journey('Step 1 swaps the ends and keeps both service types', async ({ server, open }) => {
  const page = await open(await createPassenger(server), { path: 'new/route' });
  await enterRoute(page);
  await fill(page, 'Departure street or hotel', 'Terminal 3');
  await see(page, /^about \d{3} km · \d h/);
  await page.evaluate(() => document.activeElement.blur());
  await inspect(page, 'route');

  await tap(page, 'Swap departure and arrival');
  await control(page, 'Departure: Positano (SA)').waitFor();
  assert.equal(await valueOf(page, 'Arrival street or hotel'), 'Terminal 3');

  await tap(page, 'Time-based', 'tab');
  await fill(page, 'Hours', '25');
  await see(page, 'Choose 1 to 24 hours, in half hours');
  assert.ok(await control(page, 'Next').isDisabled());
  await tap(page, '8 h', 'radio');
  await tap(page, 'Increase hours');
  await inspect(page, 'route-hours');

  await tap(page, 'Transfer', 'tab');
  assert.equal(await valueOf(page, 'Arrival street or hotel'), 'Terminal 3');
  await tap(page, 'Time-based', 'tab');
  assert.equal(await valueOf(page, 'Hours'), '8.5');

  await tap(page, 'Start again');
  await tap(page, 'Clear the draft');
  await see(page, 'Choose where the trip starts');
  await tap(page, /^Departure:/);
  await see(page, 'Recent');
  await control(page, /^Positano/).waitFor();
});

journey('suggestions and the map work offline', async ({ server, open }) => {
  const page = await open(await createPassenger(server));
  await see(page, 'No requests yet');
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);
  await see(page, 'Offline');

  await tap(page, 'New request');
  await tap(page, /^Departure:/);
  await fill(page, 'Search for the departure', 'forli ');
  assert.equal(await page.getByTestId('matched').first().textContent(), 'Forlì');
  await page.keyboard.press('Enter');
  await control(page, 'Search for the arrival', 'textbox').waitFor();
  await page.keyboard.type('L’Aquila');
  await page.keyboard.press('Enter');
  await control(page, "Arrival: L'Aquila (AQ)").waitFor();
  await see(page, /^about \d+ km/);
  await inspect(page, 'route-offline');
});

journey('"Use my location" shows its pick, or says why it has none', async ({ server, open }) => {
  const passenger = await createPassenger(server);
  async function locate(options, message) {
    const page = await open(passenger, { path: 'new/route', ...options });
    await tap(page, 'Use my location');
    await see(page, message);
    return page;
  }
  const at = (latitude, longitude) => ({
    permissions: ['geolocation'],
    geolocation: { latitude, longitude },
  });
  const withDevice = (script) => ({ ...at(0, 0), prepare: (page) => page.addInitScript(script) });

  const found = await locate(at(43.3186, 11.3306), 'The nearest place to you');
  await control(found, 'Departure: Siena (SI)').waitFor();
  await locate(at(34.05, -118.24), 'far from Italy');
  await locate(
    withDevice(() => (navigator.geolocation.getCurrentPosition = (_, fail) => fail({ code: 2 }))),
    'cannot tell where it is',
  );
  const viewport = { width: 375, height: 667 };
  const denied = await locate({ permissions: [], viewport }, 'Location is not allowed');
  const { y, height } = await denied.getByText('Location is not allowed').boundingBox();
  assert.ok(y + height < (await control(denied, 'Next').boundingBox()).y);
  await inspect(denied, 'route-denied');

  const slow = await locate(
    withDevice(() => (navigator.geolocation.getCurrentPosition = (done) => (window.answer = done))),
    'taking a while',
  );
  await enterRoute(slow);
  await slow.evaluate(() => window.answer({ coords: { latitude: 43.3186, longitude: 11.3306 } }));
  await tap(slow, 'Next');
  await see(slow, 'Roma Fiumicino Airport → Positano (SA)');
});

journey('a line stays with its town, and a saved place comes first', async ({ server, open }) => {
  const passenger = await createPassenger(server);
  const page = await open(passenger, { path: 'new/route' });
  await enterRoute(page);
  await fill(page, 'Arrival street or hotel', 'Le Sirenuse');
  await tap(page, 'Save the arrival');
  await fill(page, 'Name of the place', 'My hotel');
  await inspect(page, 'save-place');
  await tap(page, 'Save');
  await control(page, 'Saved as My hotel').waitFor();

  await tap(page, /^Arrival:/);
  await pickPlace(page, 'arrival', 'como', /^Como/);
  assert.equal(await valueOf(page, 'Arrival street or hotel'), '');

  await tap(page, /^Arrival:/);
  await fill(page, 'Search for the arrival', 'Hotel Danieli, Italy');
  await see(page, 'Which town is it in?');
  await page.keyboard.press('Enter');
  await inspect(page, 'place-search-town');
  await pickPlace(page, 'arrival', 'venezia', /^Venezia Venezia/);
  assert.equal(await valueOf(page, 'Arrival street or hotel'), 'Hotel Danieli');
  await see(page, 'Cars cannot reach the door');
  await inspect(page, 'route-car-free');

  const desk = await open(passenger, { path: 'new/route', viewport: { width: 1440, height: 900 } });
  await control(desk, /^Departure:/).press('Enter');
  await control(desk, /^My hotel/).waitFor();
  await desk.keyboard.type('sirenu');
  await desk.keyboard.press('Enter');
  await control(desk, 'Search for the arrival', 'textbox').waitFor();
  await desk.keyboard.type('capri');
  await desk.keyboard.press('Enter');
  await see(desk, 'includes a ferry');
  assert.equal(await valueOf(desk, 'Departure street or hotel'), 'Le Sirenuse');
  await inspect(desk, 'route-wide');
});

journey('a directory that fails to load can be tried again', async ({ server, open }) => {
  const isDirectory = async (response) => (await response.text()).includes('Pamparato');
  const failDirectory = async (route) => {
    const response = await route.fetch();
    return (await isDirectory(response)) ? route.abort() : route.fulfill({ response });
  };
  const page = await open(await createPassenger(server), {
    path: 'new/route',
    prepare: (opening) => opening.route('**/*.js', failDirectory),
  });
  await see(page, 'The list of places did not load');
  await page.unrouteAll({ behavior: 'wait' });
  await control(page, 'Try again').last().click();
  await enterRoute(page);
  await see(page, /^about \d+ km/);
});
