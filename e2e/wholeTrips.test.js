import assert from 'node:assert/strict';
import { createDriver, createPassenger } from '../server/test/support/people.js';
import { enterDeparture, pickerInput, pickPlace } from './support/entry.js';
import { control, fill, gone, inspect, journey, see, tap } from './support/journey.js';

const day = `${new Date().getFullYear() + 1}-07-10`;
const serving = (placeCode) => ({ areas: [{ level: 'province', placeCode }] });

journey('a desk sends stops, a return and an end, and the driver sees each', async (world) => {
  const { server, open } = world;
  const [desk, driver, roman] = await Promise.all([
    createPassenger(server),
    createDriver(server, serving('063')),
    createDriver(server, serving('058')),
  ]);
  const page = await open(desk);
  const driverPage = await open(driver);

  async function startInSorrento() {
    await page.goto('');
    await tap(page, 'New request');
    await tap(page, /^Departure:/);
    await pickPlace(page, 'departure', 'sorrento', /^Sorrento/);
  }
  async function addStop(text, row) {
    await tap(page, 'Add a stop');
    await pickPlace(page, 'stop', text, row);
  }
  async function sendAndRead(...texts) {
    await tap(page, 'Send');
    await page.waitForURL(/\/requests\/[\w-]+$/);
    const [request] = (await desk.get('/requests')).items;
    assert.equal(request.note, '');
    await driverPage.goto(`offers/${request.id}`);
    for (const text of texts) await see(driverPage, text);
    return request;
  }

  await startInSorrento();
  await pickPlace(page, 'arrival', 'roma', /^Roma Roma/);
  await addStop('caserta', /^Caserta/);
  await addStop('pompei', /^Pompei/);
  await fill(page, 'Wait at stop 2', '150');
  await tap(page, 'Move stop 2 earlier');
  await fill(page, 'Stop 1 street or hotel', 'Porta Marina');
  await inspect(page, 'route-stops');
  await tap(page, 'Remove stop 2');
  await tap(page, 'Next');
  await enterDeparture(page, { day, time: '09:00' });
  await see(page, /Likely arrival about 1[45]:\d[05]/);
  await tap(page, 'Next');
  await inspect(page, 'recipients-stops');
  await tap(page, /^Add the arrival’s drivers Province of Roma · 2 drivers in all/, 'checkbox');
  await see(page, '2 drivers will receive it');
  await inspect(page, 'recipients-arrival');
  const tour = await sendAndRead('Pompei (NA)', 'Porta Marina · 2 h 30 wait', /about 2\d\d km/);
  assert.equal(tour.stops.length, 1);
  assert.equal((await roman.get('/offers')).items.length, 1);

  await startInSorrento();
  await pickPlace(page, 'arrival', 'positano', /^Positano/);
  await tap(page, 'Next');
  await enterDeparture(page, { day, time: '19:30' });
  await tap(page, 'Add a return');
  await pickerInput(page, 'Return time').fill('18:00');
  await see(page, 'Choose a return after the outward trip');
  await pickerInput(page, 'Return time').fill('23:00');
  await inspect(page, 'details-return');
  await tap(page, 'Next');
  const dinner = await sendAndRead(/Return .*23:00/);
  assert.equal(dinner.returnAt, `${day}T21:00:00.000Z`);

  await startInSorrento();
  await tap(page, 'Close');
  await tap(page, 'Time-based', 'tab');
  await tap(page, 'Ends at');
  await pickPlace(page, 'end', 'ravello', /^Ravello/);
  await fill(page, 'Hours', '1');
  await see(page, 'more than the 1 hour you chose');
  await control(page, /^Make it/).scrollIntoViewIfNeeded();
  await inspect(page, 'route-end');
  await tap(page, '8 h', 'radio');
  await gone(page, 'Driving and waits take');
  await tap(page, 'Next');
  await enterDeparture(page, { day, time: '10:00' });
  await tap(page, 'Next');
  await sendAndRead('Ends at Ravello (SA)', '8 hours with driver');
});
