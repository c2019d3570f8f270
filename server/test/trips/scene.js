import { createDriver, createPassenger, logIn, sendQuote, sendRequest } from '../support/people.js';
import { serverFor } from '../support/suite.js';

export const PRIVATE_TRIP = {
  fromDetail: 'Via Segreta 1',
  toDetail: 'Hotel Nascosto',
  note: 'Ring twice',
  travelNumber: 'AZ611',
  guestName: 'Test Guest',
  guestPhone: '+390612345678',
};

/** A passenger, drivers A and B, and a request that reached both. */
export async function openRequest(t, { trip, ...serverOptions } = {}) {
  const server = await serverFor(t, serverOptions);
  const [passenger, a, b] = await Promise.all([
    createPassenger(server),
    createDriver(server, { displayName: 'Driver A', paypalId: 'payee-a@example.com' }),
    createDriver(server, { displayName: 'Driver B' }),
  ]);
  const request = await sendRequest(passenger, trip);
  const detail = () => passenger.get(`/requests/${request.id}`);
  const offer = (driver) => driver.get(`/offers/${request.id}`);
  return { server, passenger, a, b, request, detail, offer };
}

/** The same, with a quote of €120 from A and one of €150 from B. */
export async function quotedRequest(t, options) {
  const scene = await openRequest(t, options);
  const quoteA = await sendQuote(scene.a, scene.request);
  const quoteB = await sendQuote(scene.b, scene.request, { priceCents: 15000 });
  return { ...scene, quoteA, quoteB };
}

export const accept = (passenger, { id, version }) =>
  passenger.post(`/quotes/${id}/accept`, { version });

export const confirm = (driver, { id }, paymentMode = 'pay_later') =>
  driver.post(`/quotes/${id}/confirm`, { paymentMode });

export const statusesOf = ({ quotes }) => quotes.map(({ status }) => status);

export const [SORRENTO, POMPEI, RAVELLO, TIVOLI] = ['063080', '063058', '065104', '058104'];

/** The instant so many milliseconds from now, on the server's clock. */
export const ahead = (server, time) => new Date(server.clock.now() + time).toISOString();

/** Runs an administrator's `suspend` or `restore` on a user. */
export const manage = async (server, action, { id }) =>
  (await server.admin()).post(`/admin/users/${id}/${action}`, { reason: 'A test reason' });

/** Restores a user, and signs them in again. */
export async function restore(server, user) {
  await manage(server, 'restore', user);
  return { ...user, ...(await logIn(server, user)) };
}

/** Who got each mail whose subject starts so. */
export const readersOf = async (server, subject) =>
  (await server.mails()).filter((mail) => mail.subject.startsWith(subject)).map(({ to }) => to);
