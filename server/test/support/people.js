import { randomUUID } from 'node:crypto';
import { DAY } from '#core';
import { createClient } from './client.js';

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

/** Signs up, and gives the user's fields together with a client that is signed in. */
export async function signUp(server, overrides) {
  const body = { email: `${randomUUID()}@example.com`, password: PASSWORD, ...overrides };
  return asPerson(server, await createClient(server).post('/auth/signup', body), body.password);
}

export const createPassenger = (server, overrides) =>
  signUp(server, {
    role: 'passenger',
    displayName: 'Test Passenger',
    phone: '+393331234567',
    ...overrides,
  });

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
