import assert from 'node:assert/strict';
import { DAY, italianClock, italianInstants, MINUTE } from '#core';
import {
  createDriver,
  createPassenger,
  POSITANO,
  sendRequest,
} from '../server/test/support/people.js';
import {
  enterDeparture,
  enterRoute,
  enterTransfer,
  pickerInput,
  pickPlace,
} from './support/entry.js';
import { control, fill, inspect, journey, see, tap } from './support/journey.js';

const NEXT_YEAR = new Date().getFullYear() + 1;
const IN_JULY = { day: `${NEXT_YEAR}-07-10`, time: '10:00' };
const TOO_SOON = 'Choose a time at least 1 hour ahead';
const DETAIL_URL = /\/requests\/[\w-]+$/;

const requestsOf = async (passenger) => (await passenger.get('/requests')).items;

async function send(page, passenger) {
  await tap(page, 'Send');
  await page.waitForURL(DETAIL_URL);
  return (await requestsOf(passenger))[0];
}

/** A passenger, with one approved driver in the province of Roma. */
async function cast(server) {
  const [passenger] = await Promise.all([createPassenger(server), createDriver(server)]);
  return passenger;
}

const sundayEnding = (month) =>
  [25, 26, 27, 28, 29, 30, 31]
    .map((date) => `${NEXT_YEAR}-${month}-${date}`)
    .find((day) => new Date(day).getUTCDay() === 0);

journey('check 3: a departure 30 minutes ahead is refused', async ({ server, open }) => {
  const page = await open(await createPassenger(server), { path: 'new/drivers' });
  await page.waitForURL(/new\/route$/);
  await enterRoute(page);
  await page.goto('new/drivers');
  await page.waitForURL(/new\/details$/);
  await tap(page, 'Next');
  await see(page, 'Choose a date and time');

  await enterDeparture(page, italianClock(Date.now() + 30 * MINUTE));
  await see(page, TOO_SOON);
  await tap(page, 'Next');
  await inspect(page, 'details-too-soon');
  assert.match(page.url(), /new\/details$/);

  await enterDeparture(page, { day: sundayEnding('03'), time: '02:30' });
  await see(page, 'clocks in Italy jump from 02:00 to 03:00');
  await enterDeparture(page, { day: sundayEnding('10'), time: '02:30' });
  await see(page, 'Choose which 02:30 you mean');
  await tap(page, 'Second, winter time', 'radio');
  await tap(page, /^More options/);
  await fill(page, 'Child seats', '6');
  await see(page, 'Choose no more child seats than passengers');
  await fill(page, 'Passengers', '51');
  await fill(page, 'Guest phone', '12');
  await see(page, 'Enter a whole number from 1 to 50');
  await see(page, 'Enter a phone number');
  await inspect(page, 'details-repeated-hour');
});

journey('check 5: with no favourites that mode is disabled', async ({ server, open }) => {
  const passenger = await createPassenger(server);
  const salerno = await createDriver(server, {
    displayName: 'Coast Driver',
    areas: [{ level: 'municipality', placeCode: POSITANO }],
  });
  const rieti = await createDriver(server, { areas: [{ level: 'province', placeCode: '057' }] });
  const page = await open(passenger);
  await enterTransfer(page, IN_JULY);

  await see(page, 'No favourites yet');
  assert.ok(await control(page, /^Favourites/, 'radio').isDisabled());
  await see(page, 'No driver serves Roma yet');
  assert.ok(await control(page, 'Send').isDisabled());
  await control(page, 'Widen to Lazio: 1 driver').waitFor();
  await inspect(page, 'recipients-none');
  await tap(page, 'Widen to Lazio: 1 driver');
  await see(page, '1 driver will receive it');

  await tap(page, 'Arrival: Campania');
  await control(page, /^Municipality Positano \(SA\) 1 driver 1 with room/, 'radio').waitFor();
  await tap(page, /^Province/, 'radio');
  await tap(page, 'Other province');
  await fill(page, 'Search for a province', 'rie');
  await inspect(page, 'area-picker');
  await tap(page, /^Rieti/);
  await control(page, /^Province Rieti \(RI\) 1 driver/, 'radio').waitFor();

  for (const { id } of [salerno, rieti]) await passenger.put(`/favourites/${id}`);
  await page.reload();
  await tap(page, /^Favourites/, 'radio');
  await see(page, '2 drivers will receive it');
  await tap(page, /Test Driver/, 'checkbox');
  await see(page, '1 driver will receive it');
  await inspect(page, 'recipients-favourites');
  await send(page, passenger);
  assert.equal((await salerno.get('/offers')).items.length, 1);
  assert.equal((await rieti.get('/offers')).items.length, 0);
});

journey('a transfer takes at most 11 taps, and its return at most 8', async ({ server, open }) => {
  const passenger = await cast(server);
  await createDriver(server, { areas: [{ level: 'municipality', placeCode: POSITANO }] });
  const page = await open(passenger);
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => (window.taps += 1), true);
    // A script cannot work the browser's own pickers. Each counts as two taps: open, and pick.
    addEventListener('input', ({ target }) => (window.taps += /date|time/.test(target.type) * 2));
  });
  const taps = () => page.evaluate(() => [window.taps, (window.taps = 0)][0]);

  await enterTransfer(page, IN_JULY);
  await see(page, '1 driver will receive it');
  await inspect(page, 'recipients');
  await send(page, passenger);
  assert.equal(await taps(), 11);

  await page.goBack();
  await see(page, 'Coming up');
  await inspect(page, 'home');
  await tap(page, 'My Requests');
  await tap(page, 'Return trip');
  await enterDeparture(page, { ...IN_JULY, time: '18:00' });
  await tap(page, 'Next');
  const back = await send(page, passenger);
  assert.equal(await taps(), 8);
  assert.deepEqual([back.fromPlaceId, back.toPlaceId], [POSITANO, 'airport-fco']);
  await tap(page, 'Back');
  await page.waitForURL(/\/requests$/);
});

for (const [timezoneId, ownTime] of [
  ['America/Los_Angeles', /10 Jul, 01:00 where you are/],
  ['Asia/Tokyo', /10 Jul, 17:00 where you are/],
]) {
  journey(`both service types keep Italian time in ${timezoneId}`, async ({ server, open }) => {
    const passenger = await cast(server);
    const page = await open(passenger, { timezoneId });
    await enterTransfer(page, IN_JULY);
    const transfer = await send(page, passenger);
    assert.equal(transfer.departAt, `${IN_JULY.day}T08:00:00.000Z`);
    await see(page, /10 Jul \d{4}, 10:00/);

    await page.goto('new/route');
    await enterRoute(page);
    await tap(page, 'Time-based', 'tab');
    await tap(page, 'Increase hours');
    await tap(page, 'Next');
    await enterDeparture(page, IN_JULY);
    await see(page, ownTime);
    await see(page, /Ends .*14:30 Italy time/);
    await inspect(page, 'details');
    await tap(page, 'Next');
    const { type, durationHours, toPlaceId, departAt } = await send(page, passenger);
    assert.deepEqual(
      { type, durationHours, toPlaceId, departAt },
      { type: 'time', durationHours: 4.5, toPlaceId: null, departAt: transfer.departAt },
    );
  });
}

journey('on the evening of 9 July in Los Angeles the first day is the 10th', async (world) => {
  const page = await world.open(await createPassenger(world.server), {
    path: 'new/route',
    timezoneId: 'America/Los_Angeles',
    prepare: ({ clock }) => clock.setSystemTime('2027-07-09T18:00:00-07:00'),
  });
  await enterRoute(page);
  await tap(page, 'Next');
  assert.equal(await pickerInput(page, 'Date').getAttribute('min'), '2027-07-10');
});

journey('a slow passenger is led back to Step 2 and loses nothing', async ({ server, open }) => {
  const passenger = await cast(server);
  const page = await open(passenger);
  await enterTransfer(page, IN_JULY);
  await tap(page, 'Change the details');
  const soon = italianClock(Date.now() + 65 * MINUTE);
  await enterDeparture(page, soon);
  if (italianInstants(soon.day, soon.time).length === 2) await tap(page, /^Second/, 'radio');
  await fill(page, 'Note for the drivers', 'Two <b>skis</b> 🎿');
  await tap(page, 'Next');
  server.clock.advance(10 * MINUTE);
  await tap(page, 'Send');
  await see(page, TOO_SOON);

  await enterDeparture(page, IN_JULY);
  await tap(page, 'Next');
  assert.equal((await send(page, passenger)).note, 'Two <b>skis</b> 🎿');
});

journey('the draft survives a failed Send and a reload, and is sent once', async (world) => {
  const passenger = await cast(world.server);
  const page = await world.open(passenger);
  await enterTransfer(page, IN_JULY);
  await page.context().setOffline(true);
  await see(page, 'Offline');
  await tap(page, 'Send');
  await see(page, 'You are offline');
  await page.context().setOffline(false);

  await page.goto('');
  await see(page, 'Continue your draft');
  await inspect(page, 'home-draft');
  await tap(page, /Continue your draft/);
  await tap(page, 'Change the details');
  await control(page, 'Next').dblclick();
  await see(page, '1 driver will receive it');
  assert.deepEqual(await requestsOf(passenger), []);
  await control(page, 'Send').dblclick();
  await page.waitForURL(DETAIL_URL);
  assert.equal((await requestsOf(passenger)).length, 1);
});

journey('a draft changed after a lost reply is not taken for the old one', async (world) => {
  const passenger = await cast(world.server);
  const page = await world.open(passenger);
  await enterTransfer(page, IN_JULY);
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await page.route(`${world.server.url}/requests`, loseReply, { times: 1 });
  await tap(page, 'Send');
  await see(page, 'Cannot reach the server');

  await tap(page, 'Change the details');
  await fill(page, 'Passengers', '3');
  await tap(page, 'Next');
  await tap(page, 'Send');
  await see(page, 'An earlier version was sent');
  await inspect(page, 'recipients-earlier');
  await tap(page, 'Cancel it and send this one');
  await page.waitForURL(DETAIL_URL);
  const sent = (await requestsOf(passenger)).map(({ passengers, status }) => [passengers, status]);
  assert.deepEqual(sent, [
    [3, 'open'],
    [1, 'cancelled'],
  ]);
});

journey('what happens around an unanswered Send is not lost', async ({ server, open }) => {
  const passenger = await cast(server);
  const page = await open(passenger);
  await enterTransfer(page, IN_JULY);
  let answer;
  const held = new Promise((resolve) => (answer = resolve));
  await page.route(`${server.url}/requests`, (route) => held.then(() => route.continue()), {
    times: 1,
  });
  await tap(page, 'Send');
  await tap(page, 'Back');
  await fill(page, 'Note for the drivers', 'Two skis');
  answer();
  await see(page, 'Your request went out before these changes');

  const [first] = await requestsOf(passenger);
  await passenger.post(`/requests/${first.id}/cancel`);
  await tap(page, 'Next');
  const { status, note } = await send(page, passenger);
  assert.deepEqual([status, note], ['open', 'Two skis']);
});

journey('New request asks about a draft, and each tab keeps its own', async ({ server, open }) => {
  const page = await open(await cast(server));
  await enterTransfer(page, IN_JULY);
  await tap(page, 'Other province');
  await fill(page, 'Search for a province', 'rieti');
  await tap(page, /^Rieti/);
  await tap(page, 'Change the route');
  await tap(page, /^Arrival:/);
  await pickPlace(page, 'arrival', 'como', /^Como/);

  const other = await page.context().newPage();
  await other.goto('');
  await tap(other, 'New request');
  await inspect(other, 'replace-draft');
  await tap(other, 'Start a new request');
  await tap(other, /^Departure:/);
  await pickPlace(other, 'departure', 'siena', /^Siena/);

  await page.goto('new/drivers');
  await see(page, 'Roma Fiumicino Airport → Como (CO)');
  await control(page, /^Province Rieti/, 'radio').waitFor();
  await other.reload();
  await control(other, 'Departure: Siena (SI)').waitFor();
});

journey('My Requests pages and searches, and Repeat asks before replacing', async (world) => {
  const passenger = await cast(world.server);
  const cancelled = await sendRequest(passenger, { toPlaceId: '048017' });
  await passenger.post(`/requests/${cancelled.id}/cancel`);
  for (let day = 1; day <= 35; day += 1) {
    const departAt = new Date(Date.now() + day * DAY).toISOString();
    await sendRequest(passenger, { departAt, guestName: `Guest ${day}` });
  }
  const page = await world.open(passenger, { path: 'requests' });
  await see(page, /^For Guest 1 ·/);
  await inspect(page, 'requests');
  await page.mouse.move(200, 500);
  const last = page.getByText('For Guest 35');
  while (!(await last.count())) await page.mouse.wheel(0, 600);

  await fill(page, 'Search by place, guest or driver', 'firenze');
  await tap(page, 'Show past matches');
  await see(page, 'Cancelled');

  await tap(page, 'New request');
  await tap(page, /^Departure:/);
  await pickPlace(page, 'departure', 'siena', /^Siena/);
  await tap(page, 'Close');
  await tap(page, 'Back');
  await tap(page, 'Repeat');
  await tap(page, 'Keep my draft');
  await control(page, 'Departure: Siena (SI)').waitFor();
  await tap(page, 'Back');
  await tap(page, 'Repeat');
  await tap(page, 'Replace it');
  await tap(page, 'Next');
  assert.equal((await send(page, passenger)).toName, 'Firenze (FI)');
});

journey('Repeat says that drivers added after sending are left out', async ({ server, open }) => {
  const passenger = await cast(server);
  await createDriver(server, { areas: [{ level: 'province', placeCode: '015' }] });
  const { id } = await sendRequest(passenger);
  await passenger.post(`/requests/${id}/recipients`, { target: 'province', targetCode: '015' });
  await passenger.post(`/requests/${id}/cancel`);
  const page = await open(passenger, { path: `requests/${id}` });
  await tap(page, 'Repeat');
  await tap(page, 'Next');
  await see(page, 'also went to 1 driver whom you added after sending');
  await inspect(page, 'repeat-after-adding');
});
