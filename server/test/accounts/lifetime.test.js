import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#core';
import { createAdmin } from '../../src/accounts/index.js';
import { eventually } from '../support/client.js';
import { createPassenger, logIn, PASSWORD, quotedTrip } from '../support/people.js';
import { startServer } from '../support/server.js';

async function ownServer(t) {
  const server = await startServer();
  t.after(() => server.stop());
  return server;
}

const statusOf = async (person) => (await person.call('GET', '/me')).status;

test('a token ends after 90 days unused, and that of an administrator after 7', async (t) => {
  const server = await ownServer(t);
  const [regular, absent] = await Promise.all([createPassenger(server), createPassenger(server)]);
  const admin = await server.admin();
  const socket = await absent.connect();
  // The server checks the token once more after the handshake, which counts as a use.
  await absent.get('/me');

  server.clock.advance(6 * DAY);
  assert.equal(await statusOf(admin), 200);
  server.clock.advance(6 * DAY);
  await server.runHourlyJob();
  assert.equal(await statusOf(admin), 200);
  server.clock.advance(7 * DAY);
  assert.deepEqual([await statusOf(admin), await statusOf(regular)], [401, 200]);
  server.clock.advance(71 * DAY);
  assert.deepEqual([await statusOf(absent), await statusOf(regular)], [401, 200]);

  await server.runHourlyJob();
  await eventually(() => socket.disconnected);
  const stored = await server.context.db.selectFrom('sessions').select('userId').execute();
  assert.deepEqual(stored, [{ userId: regular.id }]);
});

test('of two administrators who delete themselves at once, one stays', async (t) => {
  const server = await ownServer(t);
  const account = { email: 'second@example.com', password: PASSWORD };
  await createAdmin(server.context, account);
  const admins = [await server.admin(), await logIn(server, account)];

  const replies = await Promise.all(admins.map((admin) => admin.call('DELETE', '/me')));
  assert.deepEqual(replies.map(({ body }) => body?.code).sort(), ['last_admin', undefined]);
  assert.deepEqual((await Promise.all(admins.map(statusOf))).sort(), [200, 401]);
});

test('a deleted account is named in the language of the reader, and nobody takes that name', async (t) => {
  const server = await ownServer(t);
  const message = 'Name":"Deleted user"';
  const { passenger, driver, request } = await quotedTrip(server, { request: { note: message } });
  await driver.delete('/me');

  const read = (language) => passenger.speaking(language).get(`/requests/${request.id}`);
  const { quotes, note } = await read('it');
  assert.deepEqual([quotes[0].driver.displayName, note], ['Utente eliminato', message]);
  assert.equal((await read()).quotes[0].driver.displayName, 'Deleted user');
  await assert.rejects(passenger.patch('/me', { displayName: 'Deleted user' }), { status: 400 });
});
