import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY } from '#core';
import { markProved } from '../accounts/codes.js';
import { bookedTrip, createDriver, createPassenger, POSITANO, SALOON } from '../support/people.js';
import { startServer } from '../support/server.js';
import { mailServer } from '../support/smtp.js';
import { refused, serverFor } from '../support/suite.js';
import { form, JPEG } from '../support/uploads.js';

const server = await startServer();
after(() => server.stop());

const RATES = { minimumCents: 6123, perKmCents: 157, perHourCents: 5591 };

test('base and rates are the driver’s alone, the plate is the administrators’ too', async () => {
  const driver = await createDriver(server, { vehicles: [{ plate: ' ab123cd', rates: RATES }] });
  const own = await driver.patch('/driver', {
    basePlaceId: POSITANO,
    languages: ['IT', 'en', 'it'],
  });
  assert.deepEqual([own.basePlaceId, own.baseName], [POSITANO, 'Positano (SA)']);
  assert.deepEqual([own.vehicles[0].plate, own.vehicles[0].rates], ['AB123CD', RATES]);

  const reviewed = await (await server.admin()).get(`/admin/drivers/${driver.id}`);
  const shown = await (await createPassenger(server)).get(`/drivers/${driver.id}`);
  assert.equal(reviewed.vehicles[0].plate, 'AB123CD');
  assert.deepEqual(shown.languages, ['it', 'en']);
  assert.doesNotMatch(JSON.stringify([reviewed, shown]), /Positano|basePlaceId|Cents/);
  assert.doesNotMatch(JSON.stringify(shown), /AB123CD/);
});

test('what an edit leaves out stays, null clears it, and nonsense is refused', async () => {
  const driver = await createDriver(server, { vehicles: [{ rates: RATES }] });
  const edit = (body) => driver.patch(`/driver/vehicles/${driver.vehicles[0].id}`, body);
  assert.deepEqual((await edit({ plate: 'AB 123 CD' })).rates, RATES);
  const { rates, plate } = await edit({ rates: { perKmCents: 200, perHourCents: null } });
  assert.deepEqual(
    [rates, plate],
    [{ ...RATES, perKmCents: 200, perHourCents: null }, 'AB 123 CD'],
  );
  assert.equal((await edit({ rates: null })).rates, null);

  for (const bad of [
    { plate: '<b>' },
    { rates: { perKmCents: 1.5 } },
    { rates: { minimumCents: -1 } },
  ]) {
    await refused(edit(bad), 400);
  }
  for (const bad of [{ basePlaceId: 'nowhere' }, { languages: ['xx'] }, { languages: 'en' }]) {
    await refused(driver.patch('/driver', bad), 400);
  }
});

test('a retry after a lost reply makes no second vehicle or photo', async () => {
  const driver = await createDriver(server, { status: 'draft', vehicles: [] });
  const clientKey = randomUUID();
  const { id } = await driver.post('/driver/vehicles', { ...SALOON, clientKey });
  await driver.post('/driver/vehicles', { ...SALOON, seats: 3, clientKey });
  const addPhoto = () => driver.post(`/driver/vehicles/${id}/photos`, form(JPEG, { clientKey }));
  await Promise.all([addPhoto(), addPhoto()]);

  const { vehicles } = await driver.get('/driver');
  assert.deepEqual(
    vehicles.map(({ seats, photos }) => [seats, photos.length]),
    [[3, 1]],
  );
});

test('areas are added and removed one by one, leaving the others', async () => {
  const driver = await createDriver(server);
  const add = (placeCode) => driver.post('/driver/areas', { level: 'region', placeCode });
  await Promise.all([add('10'), add('10'), add('09')]);
  await driver.delete('/driver/areas/09');
  const { areas } = await driver.delete('/driver/areas/09');
  assert.deepEqual(
    areas.map(({ name }) => name),
    ['Umbria', 'Roma'],
  );
  await refused(add('99'), 400);
});

test('what is missing is named in the caller’s language', async () => {
  const driver = await createDriver(server, { status: 'draft', vehicles: [] });
  const { missing } = await driver.speaking('it').get('/driver');
  assert.deepEqual(missing.at(-1), {
    key: 'vehicle_registration',
    label: 'Libretto di circolazione',
  });
});

test('where mail can reach people, submitting needs a proved address', async (t) => {
  const mailing = await serverFor(t, { settings: (await mailServer(t)).settings });
  const driver = await createDriver(mailing, { status: 'draft', proved: false });
  await refused(driver.post('/driver/submit'), 409, 'address_unproved');
  await markProved(mailing, driver);
  assert.equal((await driver.post('/driver/submit')).status, 'pending');
});

test('a driver hears of a new review', async (t) => {
  const own = await serverFor(t);
  const { passenger, driver, quote } = await bookedTrip(own);
  own.clock.advance(5 * DAY);
  const socket = await driver.connect();
  await passenger.post(`/quotes/${quote.id}/review`, { stars: 4 });
  await socket.waitFor('driver:update', ({ change }) => change === 'rating');
  assert.equal((await driver.get('/driver')).ratingAvg, 4);
});
