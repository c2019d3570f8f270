import assert from 'node:assert/strict';
import test from 'node:test';
import { DAY } from '#core';
import { storeRecipients } from '../../src/trips/recipients.js';
import {
  book,
  createDriver,
  createPassenger,
  requestFields,
  sendQuote,
  sendRequest,
} from '../support/people.js';
import { idsOf, refused } from '../support/suite.js';
import { ahead, openRequest } from './scene.js';

const SALERNO = { level: 'province', placeCode: '065' };
const LAZIO = { level: 'region', placeCode: '12' };

test('more areas and more drivers reach each driver once', async (t) => {
  const { server, passenger, a, request } = await openRequest(t);
  const local = await createDriver(server, { areas: [SALERNO] });
  const wide = requestFields(server, { moreAreas: [SALERNO, LAZIO] });
  const reach = async (body) => (await passenger.post('/requests/reach', body)).drivers;
  assert.deepEqual([await reach(wide), await reach({ ...wide, requestId: request.id })], [3, 1]);
  const stranger = await createPassenger(server);
  await refused(stranger.post('/requests/reach', { ...wide, requestId: request.id }), 404);

  const sockets = await Promise.all([a.connect(), local.connect()]);
  const sendOn = (body) => passenger.post(`/requests/${request.id}/recipients`, body);
  const replies = await Promise.all([sendOn(wide), sendOn(wide)]);
  assert.deepEqual(
    replies.map(({ recipientCount, addedCount }) => [recipientCount, addedCount]),
    [
      [3, 1],
      [3, 1],
    ],
  );
  assert.deepEqual(idsOf(await local.get('/offers?filter=open')), [request.id]);
  await refused(sendOn({ target: 'province', targetCode: '015' }), 409, 'no_recipients');

  const second = await passenger.post('/requests', wide);
  assert.deepEqual([second.recipientCount, second.moreAreas], [3, [SALERNO, LAZIO]]);
  await Promise.all(
    sockets.map((socket) => socket.waitFor('offer:new', ({ id }) => id === second.id)),
  );
  assert.deepEqual(
    sockets.map((socket) => socket.received('offer:new').length),
    [1, 2],
  );

  await book(passenger, local, await sendQuote(local, request));
  await refused(sendOn(wide), 409, 'already_booked');
});

test('a request keeps its chosen favourites, and no driver learns them', async (t) => {
  const { passenger, a, b, request: toArea } = await openRequest(t);
  for (const { id } of [a, b]) await passenger.put(`/favourites/${id}`);
  const request = await sendRequest(passenger, { target: 'favourites', driverIds: [a.id] });
  assert.deepEqual([request.driverIds, toArea.driverIds], [[a.id], null]);
  const widened = await passenger.post(`/requests/${request.id}/recipients`, {
    target: 'favourites',
  });
  assert.deepEqual([widened.driverIds, widened.addedCount], [[a.id, b.id], 0]);
  assert.ok(!JSON.stringify(await b.get(`/offers/${request.id}`)).includes(a.id));
});

test('a repeated key says when its request differs or was cancelled', async (t) => {
  const { server, passenger } = await openRequest(t);
  const body = requestFields(server);
  const first = await passenger.post('/requests', body);
  assert.deepEqual(await passenger.post('/requests', body), first);
  const edited = await passenger.post('/requests', { ...body, passengers: 3 });
  assert.deepEqual(edited, { ...first, differs: true });
  await passenger.post(`/requests/${first.id}/cancel`);
  assert.equal((await passenger.post('/requests', body)).status, 'cancelled');
});

test('a skipped request leaves the Open list and the badge until it is put back or quoted', async (t) => {
  const { a, b, request } = await openRequest(t);
  const path = `/offers/${request.id}/skip`;
  const open = async (driver) => [
    idsOf(await driver.get('/offers?filter=open')).length,
    (await driver.get('/me/activity')).unseenOffers,
  ];
  await a.post(path);
  assert.equal((await a.post(path)).skipped, true);
  assert.deepEqual(
    [await open(a), await open(b)],
    [
      [0, 0],
      [1, 1],
    ],
  );
  assert.equal((await a.delete(path)).skipped, false);
  assert.deepEqual(await open(a), [1, 1]);

  await a.post(path);
  await a.post(`/quotes/${(await sendQuote(a, request)).id}/withdraw`);
  assert.deepEqual(await open(a), [1, 0]);
});

test('events tell a passenger the count, and a driver without a quote all that changed', async (t) => {
  const { server, passenger, a, b, offer } = await openRequest(t);
  const absent = await createDriver(server);
  const request = await sendRequest(passenger);
  const [ofPassenger, ofB, ofAbsent] = await Promise.all(
    [passenger, b, absent].map((user) => user.connect()),
  );
  await Promise.all([a, b, b].map((driver) => driver.get(`/offers/${request.id}`)));
  await ofPassenger.waitFor('request:update', ({ seenCount }) => seenCount === 2);
  assert.equal((await offer(a)).stage, 'open');

  await book(passenger, a, await sendQuote(a, request));
  const closed = {
    requestId: request.id,
    status: 'booked',
    change: 'status',
    involved: false,
    closedCode: 'booked_by_another',
  };
  assert.deepEqual(await ofB.waitFor('request:update'), { ...closed, unseen: false });
  assert.deepEqual(await ofAbsent.waitFor('request:update'), { ...closed, unseen: true });
});

test('90 days after a trip only the recipients who quoted stay, and the counts do', async (t) => {
  const { server, passenger, a, b, request, detail, offer } = await openRequest(t);
  const { db } = server.context;
  await Promise.all([offer(a), offer(b)]);
  await sendQuote(a, request);

  // Fifty-one more requests to a thousand drivers each fill the first segment of the index.
  const crowded = [];
  for (let count = 0; count < 51; count++) {
    const { id } = await sendRequest(passenger);
    const { seq, departAt, recipientsBefore } = await db
      .updateTable('requests')
      .set({ recipientCount: 1002 })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirst();
    const strangers = Array.from({ length: 1000 }, (_, at) => ({ seq: 1000 + at }));
    await storeRecipients(db, { seq, departAt, recipientsBefore }, strangers);
    crowded.push(id);
  }
  const later = await sendRequest(passenger, { returnAt: ahead(server, 20 * DAY) });
  const rows = async () => (await db.selectFrom('recipients').select('segment').execute()).length;
  assert.equal(await rows(), 51_106);
  assert.deepEqual(idsOf(await b.get('/offers')).slice(0, 2), [later.id, crowded.at(-1)]);

  // Tokens lapse when they lie unused for as long.
  for (const days of [46, 46]) {
    server.clock.advance(days * DAY);
    await Promise.all([passenger, a, b].map((user) => user.get('/me')));
  }
  await server.runHourlyJob();
  assert.equal(await rows(), 51_106);
  const before = await detail();
  server.clock.advance(2 * DAY);
  await server.runHourlyJob();
  assert.equal(await rows(), 3);
  assert.deepEqual([await detail(), before.seenCount], [before, 2]);
  assert.deepEqual(idsOf(await a.get('/offers')), [later.id, request.id]);
  await refused(offer(b), 404);
});
