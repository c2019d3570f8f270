import { randomUUID } from 'node:crypto';
import { DAY, DRIVER_DOCUMENTS, VEHICLE_DOCUMENTS } from '#core';
import { markProved } from '../accounts/codes.js';
import { createClient } from './client.js';
import { form, JPEG, uploadDocument } from './uploads.js';

export const PASSWORD = 'a test password';

export const ROMA = '058091';
export const POSITANO = '065100';
export const ROMA_PROVINCE = '058';

const asPerson = (server, { token, user }, password) => ({
  ...user,
  password,
  server,
  ...createClient(server, token),
});

export const logIn = async (server, { email, password }) =>
  asPerson(server, await createClient(server).post('/auth/login', { email, password }), password);

/**
 * Signs up, and gives the user's fields together with a client that is signed in. Where the
 * server asks for a proved address it is marked so, unless `proved` is false.
 */
export async function signUp(server, { proved = true, ...overrides } = {}) {
  const body = { email: `${randomUUID()}@example.com`, password: PASSWORD, ...overrides };
  const session = await createClient(server).post('/auth/signup', body);
  if (proved && server.environment?.SMTP_URL) await markProved(server, session.user);
  return asPerson(server, session, body.password);
}

export const createPassenger = (server, overrides) =>
  signUp(server, {
    role: 'passenger',
    displayName: 'Test Passenger',
    phone: '+393331234567',
    ...overrides,
  });

export const SALOON = { make: 'Mercedes-Benz', model: 'E-Class', seats: 4, luggage: 4 };

/**
 * A driver with a complete profile, taken as far as `status`. `vehicles` are parts of a vehicle's
 * body, and every document expires on `expiresOn`. Other fields go to sign-up.
 */
export async function createDriver(server, options = {}) {
  const {
    status = 'approved',
    areas = [{ level: 'province', placeCode: ROMA_PROVINCE }],
    vehicles = [SALOON],
    expiresOn = '2099-12-31',
    paypalId,
    ...account
  } = options;
  const driver = await signUp(server, {
    role: 'driver',
    displayName: 'Test Driver',
    phone: '+393477654321',
    ...account,
  });

  const fleet = [];
  const papers = DRIVER_DOCUMENTS.map((type) => ({ type }));
  for (const vehicle of vehicles) {
    fleet.push(await driver.post('/driver/vehicles', { ...SALOON, ...vehicle }));
    papers.push(...VEHICLE_DOCUMENTS.map((type) => ({ type, vehicleId: fleet.at(-1).id })));
  }
  await Promise.all([
    driver.patch('/driver', { paypalId }),
    driver.put('/driver/areas', { areas }),
    driver.post('/driver/photo', form(JPEG)),
    ...papers.map((paper) => uploadDocument(driver, { ...paper, expiresOn })),
  ]);

  if (status !== 'draft') await driver.post('/driver/submit');
  const decide = async (path, body) => (await server.admin()).post(`/admin/${path}`, body);
  const reason = 'A test reason';
  if (status === 'rejected') await decide(`drivers/${driver.id}/reject`, { reason });
  if (['approved', 'suspended'].includes(status)) await decide(`drivers/${driver.id}/approve`);
  if (status === 'suspended') await decide(`users/${driver.id}/suspend`, { reason });
  return { ...driver, vehicles: fleet };
}

/** The body of a transfer from Roma to Positano in three days, for the province of Roma. */
export const requestFields = (server, overrides) => ({
  clientKey: randomUUID(),
  type: 'transfer',
  fromPlaceId: ROMA,
  toPlaceId: POSITANO,
  passengers: 2,
  luggage: 2,
  departAt: new Date(server.clock.now() + 3 * DAY).toISOString(),
  target: 'province',
  targetCode: ROMA_PROVINCE,
  ...overrides,
});

export const sendRequest = (passenger, overrides) =>
  passenger.post('/requests', requestFields(passenger.server, overrides));

export const sendQuote = (driver, request, overrides) =>
  driver.put(`/offers/${request.id}/quote`, {
    priceCents: 12000,
    vehicleId: driver.vehicles[0].id,
    ...overrides,
  });

/** Accepts and confirms a quote, and gives it as booked. */
export async function book(passenger, driver, quote, paymentMode = 'pay_later') {
  await passenger.post(`/quotes/${quote.id}/accept`, { version: quote.version });
  return driver.post(`/quotes/${quote.id}/confirm`, { paymentMode });
}

/** A passenger, a driver with a PayPal ID, and a request with that driver's quote. */
export async function quotedTrip(server, options = {}) {
  const [passenger, driver] = await Promise.all([
    createPassenger(server, options.passenger),
    createDriver(server, { paypalId: 'driver@example.com', ...options.driver }),
  ]);
  const request = await sendRequest(passenger, options.request);
  return { passenger, driver, request, quote: await sendQuote(driver, request, options.quote) };
}

/** The same, booked. */
export async function bookedTrip(server, paymentMode, options) {
  const trip = await quotedTrip(server, options);
  return { ...trip, quote: await book(trip.passenger, trip.driver, trip.quote, paymentMode) };
}
