import assert from 'node:assert/strict';
import test from 'node:test';
import { OFFER_STAGES } from '#core';
import { book, createPassenger, sendQuote, sendRequest } from '../support/people.js';
import { refused } from '../support/suite.js';
import { accept, confirm, openRequest, PRIVATE_TRIP, quotedRequest } from './scene.js';

const { guestName, guestPhone, ...LINES } = PRIVATE_TRIP;
const among = (seen, secrets) => secrets.filter((secret) => JSON.stringify(seen).includes(secret));

test("no reply or event shows a driver a rival's quote or, unbooked, any contact", async (t) => {
  const { passenger, a, b } = await openRequest(t);
  const [socketA, socketB] = await Promise.all([a.connect(), b.connect()]);
  const request = await sendRequest(passenger, PRIVATE_TRIP);
  const contacts = [passenger.phone, passenger.email, guestName, guestPhone];
  const seen = new Map([a, b].map((driver) => [driver, []]));
  async function look(driver) {
    const lists = ['', ...OFFER_STAGES].map((stage) => `/offers?filter=${stage}`);
    for (const path of [...lists, `/offers/${request.id}`, '/me/activity']) {
      seen.get(driver).push(await driver.get(path));
    }
  }

  await sendQuote(a, request, { priceCents: 4_321_987, message: 'Only for the passenger' });
  const quoteA = await sendQuote(a, request, { priceCents: 4_321_789 });
  const quoteB = await sendQuote(b, request);
  for (const quote of [quoteA, quoteB]) await accept(passenger, quote);
  await Promise.all([look(a), look(b)]);
  await socketA.waitFor('quote:update', ({ status }) => status === 'accepted');
  assert.deepEqual(among([seen.get(a), socketA.events], contacts), []);

  for (const move of ['withdraw', 'decline', 'confirm']) {
    const reply = await b.call('POST', `/quotes/${quoteA.id}/${move}`, {
      paymentMode: 'pay_later',
    });
    assert.equal(reply.status, 404);
  }
  await confirm(a, quoteA);
  await socketB.waitFor('request:update', ({ status }) => status === 'booked');
  await Promise.all([look(a), look(b)]);

  const ofRival = ['4321987', '4321789', 'Only for the passenger', quoteA.id, a.id, 'Driver A'];
  assert.deepEqual(among([seen.get(b), socketB.events], [...ofRival, ...contacts]), []);
  assert.deepEqual(among(seen.get(a), contacts), contacts);
});

test('once a request closes, only the booked driver keeps its street lines and note', async (t) => {
  const { passenger, a, b, quoteA, offer } = await quotedRequest(t, { trip: PRIVATE_TRIP });
  const lines = Object.values(LINES);
  assert.deepEqual(among(await offer(b), lines), lines);
  await book(passenger, a, quoteA);
  assert.deepEqual(among(await offer(a), lines), lines);
  assert.deepEqual(among([await offer(b), await b.get('/offers')], lines), []);
});

test("the passenger gets the booked driver's contacts, and strangers get 404", async (t) => {
  const { server, passenger, a, b, request, quoteA, detail } = await quotedRequest(t);
  const stranger = await createPassenger(server);
  await refused(stranger.get(`/requests/${request.id}`), 404);
  await refused(accept(stranger, quoteA), 404);
  await refused(a.get(`/requests/${request.id}`), 403);
  await refused(passenger.get('/offers'), 403);
  assert.deepEqual(await stranger.get('/requests'), { items: [], nextCursor: null });

  await book(passenger, a, quoteA);
  assert.deepEqual(among(await detail(), [a.email, b.email, 'payee-a']), [a.email]);
});
