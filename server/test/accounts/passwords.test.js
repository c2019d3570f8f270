import assert from 'node:assert/strict';
import test from 'node:test';
import { MINUTE } from '#core';
import { createClient, eventually } from '../support/client.js';
import { createPassenger, logIn, PASSWORD, signUp } from '../support/people.js';
import { refused, serverFor } from '../support/suite.js';
import { signInByCode } from './codes.js';

test('an address is one account, whatever its case and blanks', async (t) => {
  const server = await serverFor(t);
  const results = await Promise.allSettled(
    ['Anna@Example.com ', 'anna@example.com'].map((email) => createPassenger(server, { email })),
  );
  const [anna] = results.flatMap(({ value }) => value ?? []);
  assert.deepEqual(
    results.flatMap(({ reason }) => reason?.code ?? []),
    ['email_taken'],
  );
  assert.equal(anna.email, 'anna@example.com');
  assert.equal(
    (await logIn(server, { email: ' ANNA@example.com', password: PASSWORD })).id,
    anna.id,
  );
});

test('sign-up refuses bad fields and the administrator role', async (t) => {
  const server = await serverFor(t);
  for (const fields of [
    { email: 'nobody' },
    { password: 'short' },
    { password: 'x'.repeat(129) },
    { displayName: ' ' },
    { role: 'admin' },
  ]) {
    await assert.rejects(createPassenger(server, fields), (error) => {
      assert.deepEqual([error.status, Object.keys(error.fields)], [400, Object.keys(fields)]);
      return true;
    });
  }
});

test('passwords and tokens are stored hashed, and a sign-in survives a restart', async (t) => {
  const server = await serverFor(t);
  const passenger = await createPassenger(server);
  await server.restart();
  assert.equal((await passenger.get('/me')).id, passenger.id);

  const stored = await server.context.db.selectFrom(['users', 'sessions']).selectAll().execute();
  assert.match(stored[0].passwordHash, /^\$argon2id\$/);
  assert.ok(![PASSWORD, passenger.token].some((secret) => JSON.stringify(stored).includes(secret)));
});

test('signing out ends that token and its sockets, and no other', async (t) => {
  const server = await serverFor(t);
  const phone = await createPassenger(server);
  const laptop = await logIn(server, phone);
  const [phoneSocket, laptopSocket] = await Promise.all([phone.connect(), laptop.connect()]);
  await phone.post('/auth/logout');

  await eventually(() => phoneSocket.disconnected);
  await refused(phone.get('/me'), 401);
  await assert.rejects(phone.connect(), ({ data }) => data.status === 401);
  assert.equal((await laptop.get('/me')).id, phone.id);
  assert.ok(laptopSocket.connected);
});

test('a password change needs the current one, and ends every earlier token', async (t) => {
  const server = await serverFor(t);
  const passenger = await createPassenger(server);
  const socket = await passenger.connect();
  const password = 'another password';
  const change = (currentPassword) => passenger.put('/me/password', { currentPassword, password });
  await refused(change(), 400);
  await refused(change('not this one'), 400);

  const { token } = await change(PASSWORD);
  await eventually(() => socket.disconnected);
  await refused(passenger.get('/me'), 401);
  await refused(logIn(server, passenger), 401);
  assert.equal((await createClient(server, token).get('/me')).id, passenger.id);
  assert.equal((await logIn(server, { ...passenger, password })).id, passenger.id);
});

test('twenty wrong passwords in a row bring a 429 that time or a code lifts', async (t) => {
  const server = await serverFor(t, { settings: { RATE_LIMIT_SCALE: 1 } });
  const [passenger, colleague] = await Promise.all([1, 2].map(() => createPassenger(server)));
  async function guess(times, email = passenger.email) {
    const wrong = { email, password: 'a wrong guess' };
    while (times--) await refused(logIn(server, wrong), 401, 'wrong_password');
  }

  await guess(1, 'unknown@example.com');
  await guess(19);
  await logIn(server, passenger);
  await guess(20);
  await refused(logIn(server, passenger), 429);
  await logIn(server, colleague);
  server.clock.advance(15 * MINUTE);
  await logIn(server, passenger);

  await guess(20);
  assert.equal((await signInByCode(server, passenger.email)).user.id, passenger.id);
});

test('the role is chosen once, and until then only the account is open', async (t) => {
  const server = await serverFor(t);
  const user = await signUp(server, { displayName: 'Undecided' });
  assert.equal(user.role, null);
  await refused(user.get('/requests'), 403);
  await refused(user.patch('/me', { role: 'admin' }), 400);

  const chosen = await user.patch('/me', { role: 'driver', kind: 'professional' });
  assert.deepEqual([chosen.role, chosen.kind], ['driver', 'professional']);
  assert.equal((await user.get('/driver')).status, 'draft');
  assert.deepEqual(await user.patch('/me', { role: 'driver' }), chosen);
  await refused(user.patch('/me', { role: 'passenger' }), 409);
});

test('phone numbers are stored in international form, Italy by default', async (t) => {
  const passenger = await createPassenger(await serverFor(t));
  for (const [typed, stored] of [
    ['333 123 4567', '+393331234567'],
    ['+39 333-1234567', '+393331234567'],
    ['0039 06 1234567', '+39061234567'],
    ['+1 (212) 555-0100', '+12125550100'],
    [undefined, '+12125550100'],
    ['', null],
  ]) {
    assert.equal((await passenger.patch('/me', { phone: typed })).phone, stored);
  }
  await refused(passenger.patch('/me', { phone: '12' }), 400);
});
