import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import test from 'node:test';
import { createClient } from '../support/client.js';
import { createPassenger, logIn, signUp } from '../support/people.js';
import { refused, serverFor } from '../support/suite.js';
import { signInByCode } from './codes.js';

// A token is checked when a call's headers arrive, and its body can come much later.

/** Starts a call and waits until its token has passed. Gives a function that sends the body. */
async function beginCall(t, server, person, method, path) {
  const headers = { authorization: `Bearer ${person.token}`, 'content-type': 'application/json' };
  const call = request(server.url + path, { method, headers, agent: false });
  t.after(() => call.destroy());
  await new Promise((sent) => call.write(' ', sent));
  // Calls are admitted in the order of their arrival.
  await person.get('/me');
  return async (body) => {
    const [response] = await once(call.end(JSON.stringify(body)), 'response');
    return { status: response.statusCode, ...(await json(response)) };
  };
}

test('a token that ends while its call is under way sets no password', async (t) => {
  const server = await serverFor(t, { alone: true });
  const squatter = await createPassenger(server);
  const finish = await beginCall(t, server, squatter, 'PUT', '/me/password');
  const owner = createClient(server, (await signInByCode(server, squatter.email)).token);

  const password = 'a late password';
  assert.equal((await finish({ password })).status, 401);
  assert.equal((await owner.get('/me')).hasPassword, false);
  await refused(logIn(server, { email: squatter.email, password }), 401);
});

test('a user who is suspended while their call is under way changes nothing', async (t) => {
  const server = await serverFor(t, { alone: true });
  const admin = await server.admin();
  const user = await signUp(server, { displayName: 'Undecided' });
  const finish = await beginCall(t, server, user, 'PATCH', '/me');
  await admin.post(`/admin/users/${user.id}/suspend`, { reason: 'A test reason' });

  assert.equal((await finish({ role: 'driver' })).code, 'suspended');
  assert.equal((await admin.post(`/admin/users/${user.id}/restore`)).role, null);
});

test('deletion also drops mail that was queued while it waited for a booking', async (t) => {
  const server = await serverFor(t, { alone: true });
  const { hooks, outbox } = server.context;
  hooks.deleted.push((trx, { id }) =>
    outbox.queue(trx, { to: 'driver@example.com', aboutUserId: id, subject: 'Hi', intro: 'Hi' }),
  );
  await (await createPassenger(server)).delete('/me');
  assert.deepEqual(await server.mails(), []);
});
