import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import test from 'node:test';
import { openAccount, startSession } from '../../src/accounts/index.js';
import { transact } from '../../src/platform/database/index.js';
import { createClient, eventually } from '../support/client.js';
import { installation } from '../support/installation.js';
import {
  createDriver,
  createPassenger,
  logIn,
  ROMA_PROVINCE,
  sendQuote,
  sendRequest,
} from '../support/people.js';
import { startServer } from '../support/server.js';
import { mailServer } from '../support/smtp.js';
import { refused } from '../support/suite.js';
import { PDF, uploadDocument } from '../support/uploads.js';

const RACES = 15;
const CROWD = 1000;

/** Approved drivers of the province of Roma, written straight to the database. Gives their tokens. */
async function addDrivers(environment, count) {
  const { context, stop } = await startServer({ settings: { ...environment, LOG_LEVEL: 'error' } });
  const area = { level: 'province', placeCode: ROMA_PROVINCE, name: 'Roma', region: '12' };
  return transact(context.db, async (trx) => {
    const tokens = [];
    while (tokens.length < count) {
      const fields = {
        email: `${randomUUID()}@example.com`,
        displayName: 'D',
        role: 'driver',
        emailProved: 1,
      };
      const user = await openAccount(context, trx, fields);
      await trx
        .insertInto('serviceAreas')
        .values({ id: randomUUID(), driverId: user.id, ...area })
        .execute();
      tokens.push((await startSession(context, trx, user)).token);
    }
    await trx.updateTable('driverProfiles').set({ status: 'approved' }).execute();
    return tokens;
  }).finally(stop);
}

test('two server processes on one PostgreSQL', async (t) => {
  const inbox = await mailServer(t);
  const { folder, environment, serve } = await installation(t, inbox.settings);
  // They start together on an empty database, and share no folder.
  const [one, two] = await Promise.all([serve(), serve({ DATA_DIR: `${folder}/other` })]);
  const passenger = await createPassenger(one);
  const [a, b] = [await createDriver(one), await createDriver(two)];
  const through = (server, { token }) => createClient(server, token);

  await t.test('events and chat cross in both directions', async () => {
    const [near, far] = [await passenger.connect(), await b.connect()];
    const request = await sendRequest(passenger);
    assert.equal((await far.waitFor('offer:new')).requestId, request.id);
    const quote = await sendQuote(b, request);
    assert.equal((await near.waitFor('quote:new')).quoteId, quote.id);

    const line = { clientKey: randomUUID(), requestId: request.id, driverId: b.id, text: 'Ciao' };
    const { id } = await near.emitWithAck('message:send', line);
    assert.equal((await far.waitFor('message:new')).id, id);
  });

  await t.test('an upload through one is read through the other', async () => {
    const { fileUrl } = await uploadDocument(a, { type: 'id_card' });
    assert.deepEqual(await through(two, a).get(fileUrl), Buffer.from(PDF));
  });

  await t.test('a confirm race has one winner, and each e-mail goes once', async () => {
    const expected = [];
    for (let race = 0; race < RACES; race++) {
      const request = await sendRequest(passenger);
      const quotes = await Promise.all([a, b].map((driver) => sendQuote(driver, request)));
      for (const { id, version } of quotes)
        await passenger.post(`/quotes/${id}/accept`, { version });
      const replies = await Promise.all(
        [a, b].map((driver, n) =>
          driver.call('POST', `/quotes/${quotes[n].id}/confirm`, { paymentMode: 'pay_later' }),
        ),
      );
      const outcomes = replies.map(({ body }) => body.status ?? body.code);
      assert.deepEqual(outcomes.toSorted(), ['already_booked', 'booked']);
      expected.push(passenger.email, [a, b][outcomes.indexOf('booked')].email);
    }
    await eventually(() => inbox.mails.length >= expected.length);
    await Promise.all([one, two].map((server) => server.process.end('SIGTERM')));
    await Promise.all([one, two].map((server) => server.start()));
    assert.deepEqual(inbox.recipients(), expected.sort());
  });

  await t.test('a suspension or a sign-out closes sockets on both', async () => {
    const again = await logIn(one, passenger);
    const sockets = await Promise.all(
      [one, two].flatMap((server) => [a, again].map((user) => through(server, user).connect())),
    );
    await (await one.admin()).post(`/admin/users/${a.id}/suspend`, { reason: 'A reason' });
    await again.post('/auth/logout');
    await eventually(() => sockets.every((socket) => socket.disconnected));
    await refused(through(two, a).get('/me'), 403, 'suspended');
  });

  const tokens = await addDrivers(environment, CROWD);

  await t.test(
    'of a thousand drivers, those connected to neither are mailed, once each',
    async () => {
      const present = await Promise.all(
        [one, two].map((server, n) => createClient(server, tokens[n]).connect()),
      );
      const { id } = await sendRequest(passenger);
      const readers = () =>
        inbox.notices
          .filter(({ text, to }) => text.includes(id) && to.text !== b.email)
          .map(({ to }) => to.text);
      await eventually(() => readers().length >= CROWD - present.length);
      await Promise.all([one, two].map((server) => server.process.end('SIGTERM')));
      await Promise.all([one, two].map((server) => server.start()));

      assert.equal(new Set(readers()).size, readers().length);
      assert.equal(readers().length, CROWD - present.length);
    },
  );

  await t.test('a request reaches a thousand drivers, once each', async () => {
    const sockets = [];
    while (sockets.length < CROWD) {
      const next = tokens.slice(sockets.length, sockets.length + 100);
      const opening = next.map((token, n) => createClient(n % 2 ? one : two, token).connect());
      sockets.push(...(await Promise.all(opening)));
    }
    const { id } = await sendRequest(passenger);
    await eventually(() => sockets.every((socket) => socket.events.length));
    await through(two, passenger).post(`/requests/${id}/cancel`);
    await eventually(() => sockets.every((socket) => socket.received('request:update').length));
    for (const { events } of sockets) {
      assert.deepEqual(
        events.map(({ name, payload }) => `${name} ${payload.requestId}`),
        [`offer:new ${id}`, `request:update ${id}`],
      );
    }
  });
});
