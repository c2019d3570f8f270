import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY, listAreas } from '#core';
import {
  ADMINISTRATOR,
  HOTEL_DESK,
  PASSWORD,
  PLAYED_DRIVER,
  startDemo,
} from '../src/demo/index.js';
import { readSettings } from '../src/platform/settings.js';
import { start } from '../src/start.js';
import { eventually } from './support/client.js';
import { contractChecks } from './support/contracts.js';
import { freshPostgresDatabase } from './support/database.js';
import { pressOnApprovalPage } from './support/payments.js';
import { createPassenger, logIn, sendQuote, sendRequest } from './support/people.js';
import { idsOf, serverFor } from './support/suite.js';

const DATA_DIR = await mkdtemp(join(tmpdir(), 'private-driver-demo-'));
const database = await freshPostgresDatabase();
const environment = { PORT: 0, DATA_DIR, DATABASE_URL: database?.url };
const breaches = [];
const printed = [];
const options = {
  second: 40,
  onMail: (mail) => printed.push(mail),
  ...contractChecks((error) => breaches.push(error)),
};
const cleanUps = [];

let demo = await startDemo(environment, options);
const server = {
  get url() {
    return demo.url;
  },
  clock: Date,
  onStop: (cleanUp) => cleanUps.push(cleanUp),
};
after(async () => {
  cleanUps.forEach((cleanUp) => cleanUp());
  await demo.stop();
  await database?.drop();
  await rm(DATA_DIR, { recursive: true });
  assert.deepEqual(breaches, []);
});

const signInAs = ({ email }) => logIn(server, { email, password: PASSWORD });
const detailWhen = (passenger, { id }, isReady) =>
  eventually(async () => {
    const detail = await passenger.get(`/requests/${id}`);
    return isReady(detail) && detail;
  }, isReady.toString());
const accept = (passenger, { id, version }) => passenger.post(`/quotes/${id}/accept`, { version });
const quoteOf = ({ quotes }, name) =>
  quotes.find(({ driver }) => driver.displayName.startsWith(name));

test('every region has at least six simulated drivers, one with a coach', async () => {
  const passenger = await createPassenger(server);
  for (const { code, name } of listAreas('region')) {
    const coachParty = { target: 'region', targetCode: code, passengers: 50, luggage: 50 };
    const { drivers, fitting } = await passenger.post('/requests/reach', coachParty);
    assert.ok(drivers > 6 && fitting > 0, name);
  }
});

test('Fiumicino to Positano brings a dozen quotes that are worth comparing', async () => {
  const passenger = await createPassenger(server);
  const request = await sendRequest(passenger, { fromPlaceId: 'airport-fco', passengers: 4 });
  const { quotes } = await detailWhen(
    passenger,
    request,
    ({ quotes }) => quotes.length === 12 && quotes.some((quote) => quote.previousPriceCents),
  );
  const spread = (read) => new Set(quotes.flatMap(read));
  assert.ok(quotes.every(({ priceCents }) => priceCents >= 43_000 && priceCents <= 65_000));
  assert.ok(quotes.every(({ driver }) => driver.displayName.endsWith('(demo)')));
  assert.ok(spread(({ priceCents }) => priceCents).size >= 8);
  assert.equal(spread(({ papers }) => Object.values(papers)).size, 4);
  assert.equal(spread(({ tollsIncluded }) => tollsIncluded).size, 2);
  assert.equal(spread(({ payLater }) => payLater).size, 2);
  for (const term of ['freeCancelHours', 'extraHourCents', 'extraKmCents']) {
    assert.ok(spread((quote) => quote[term]).size >= 3, term);
  }
  assert.ok(spread(({ driver }) => driver.languages).size >= 5);
  const ratings = spread(({ driver }) => `${driver.ratingCount} at ${driver.ratingAvg}`);
  for (const rating of ['0 at 0', '1 at 5', '40 at 4.9']) assert.ok(ratings.has(rating), rating);
});

test('prices follow hours, vehicle size, stops, waits and a return, above a minimum fare', async () => {
  const passenger = await createPassenger(server);
  const priceOf = async (trip) => {
    const request = await sendRequest(passenger, trip);
    const detail = await detailWhen(passenger, request, (found) => quoteOf(found, 'Giulia'));
    return quoteOf(detail, 'Giulia').priceCents;
  };
  const hours = (durationHours) => ({ type: 'time', toPlaceId: undefined, durationHours });
  const viaPerugia = (waitMinutes) => ({ stops: [{ placeId: '054039', waitMinutes }] });
  const [twoHours, fourHours, minibus, nextDoor, plain, detour, waiting, andBack] =
    await Promise.all(
      [
        hours(2),
        hours(4),
        { ...hours(2), passengers: 12 },
        { toPlaceId: '058091', toDetail: 'Next door' },
        {},
        viaPerugia(0),
        viaPerugia(120),
        { returnAt: new Date(Date.now() + 5 * DAY).toISOString() },
      ].map(priceOf),
    );
  assert.equal(fourHours, twoHours * 2);
  assert.ok(minibus > twoHours && nextDoor >= 4500);
  assert.ok(plain < detour && detour < waiting && andBack > plain * 1.5);
});

test('a large party is offered several vehicles', async () => {
  const passenger = await createPassenger(server);
  const request = await sendRequest(passenger, { passengers: 38, luggage: 30 });
  const detail = await detailWhen(passenger, request, (found) => quoteOf(found, 'Davide'));
  const { vehicleCount, vehicle } = quoteOf(detail, 'Davide');
  assert.deepEqual([vehicleCount, vehicle.seats], [5, 8]);
});

test('the played driver is mailed a request, and finds a price suggested; nobody else is mailed', async () => {
  const toDrivers = () =>
    printed.filter(({ lane, recipient }) => lane === 'notice' && recipient.includes('@demo.'));
  const { text } = await eventually(() => toDrivers()[0]);
  assert.deepEqual(
    toDrivers().map(({ recipient }) => recipient),
    [PLAYED_DRIVER.email],
  );
  const [, path] = /\/app(\/offers\/\S+)/.exec(text);
  assert.ok((await (await signInAs(PLAYED_DRIVER)).get(path)).suggestedPriceCents > 0);
});

test('a simulated driver chats, confirms and is paid through the stand-in', async () => {
  const passenger = await createPassenger(server);
  const request = await sendRequest(passenger);
  const quote = quoteOf(
    await detailWhen(passenger, request, (found) => quoteOf(found, 'Marco')),
    'Marco',
  );
  const socket = await passenger.connect();
  const thread = { requestId: request.id, driverId: quote.driverId };
  socket.emit('message:send', { ...thread, clientKey: randomUUID(), text: 'Hello' });
  await socket.waitFor('message:new', ({ text }) => text.includes('simulated'));

  await accept(passenger, quote);
  await detailWhen(passenger, request, ({ payment }) => payment);
  const order = await passenger.post('/payments/paypal/order', { quoteId: quote.id });
  await pressOnApprovalPage(order, 'pay');
  assert.equal((await passenger.post(`/payments/paypal/order/${order.id}/capture`)).status, 'paid');
});

test('simulated drivers hold back while the played driver could confirm', async () => {
  const [passenger, played] = [await createPassenger(server), await signInAs(PLAYED_DRIVER)];
  const [contested, other] = [await sendRequest(passenger), await sendRequest(passenger)];
  const own = await sendQuote({ ...played, ...(await played.get('/driver')) }, contested);
  await accept(passenger, own);
  for (const request of [contested, other]) {
    const detail = await detailWhen(passenger, request, (found) => quoteOf(found, 'Davide'));
    await accept(passenger, quoteOf(detail, 'Davide'));
  }
  await detailWhen(passenger, other, ({ status }) => status === 'booked');
  assert.equal((await passenger.get(`/requests/${contested.id}`)).status, 'open');

  await played.post(`/quotes/${own.id}/decline`);
  await detailWhen(passenger, contested, ({ status }) => status === 'booked');
});

test('a simulated driver who is suspended and restored goes back to work', async () => {
  const [passenger, admin] = [await createPassenger(server), await signInAs(ADMINISTRATOR)];
  const [{ id }] = (await admin.get('/admin/users?q=samir')).items;
  await admin.post(`/admin/users/${id}/suspend`, { reason: 'Trying it out' });
  await admin.post(`/admin/users/${id}/restore`);
  await detailWhen(passenger, await sendRequest(passenger), (found) => quoteOf(found, 'Samir'));
});

test('starting again keeps the data and tops up what was used; a real server refuses it', async () => {
  const pendingDrivers = async (admin) =>
    (await admin.get('/admin/drivers')).items.filter(({ status }) => status === 'pending');
  const newcomer = await createPassenger(server);
  const [hotel, admin, played] = await Promise.all(
    [HOTEL_DESK, ADMINISTRATOR, PLAYED_DRIVER].map(signInAs),
  );
  const favourites = idsOf(await hotel.get('/favourites'));
  assert.equal(favourites.length, 3);
  const [finished] = (await hotel.get('/requests')).items;
  await hotel.post(`/quotes/${finished.bookedQuoteId}/review`, { stars: 5 });
  await admin.post(`/admin/drivers/${(await pendingDrivers(admin))[0].id}/approve`);
  await admin.post(`/admin/users/${favourites[0]}/suspend`, { reason: 'Trying it out' });
  await played.delete('/me');

  // As release 1.0.0 left them.
  await demo.context.db.updateTable('vehicles').set({ plate: null }).execute();
  await demo.context.db.updateTable('driverProfiles').set({ languages: '' }).execute();

  await demo.stop();
  await assert.rejects(start(readSettings(environment)), /holds demo accounts/);
  demo = await startDemo(environment, options);

  assert.equal((await newcomer.get('/me')).id, newcomer.id);
  assert.equal((await pendingDrivers(admin)).length, 1);
  const trips = (await hotel.get('/requests')).items;
  assert.deepEqual(
    trips.map(({ status }) => status),
    ['completed', 'completed'],
  );
  assert.equal(
    (await hotel.get('/favourites')).items.filter(({ available }) => available).length,
    3,
  );
  const { vehicles, languages } = await admin.get(`/admin/drivers/${favourites[0]}`);
  assert.ok(languages.length && vehicles.every(({ plate }) => plate));
  const { status, paypalId, areas } = await (await signInAs(PLAYED_DRIVER)).get('/driver');
  assert.deepEqual([status, paypalId, areas.length], ['approved', PLAYED_DRIVER.email, 20]);
});

test('the demo refuses a database that holds real accounts', async (t) => {
  const real = await serverFor(t);
  await createPassenger(real);
  await real.restart(() => assert.rejects(startDemo(real.environment), /holds real accounts/));
  await assert.rejects(logIn(real, { ...ADMINISTRATOR, password: PASSWORD }), { status: 401 });
});
