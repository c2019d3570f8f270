import assert from 'node:assert/strict';
import test from 'node:test';
import { HOUR, MINUTE } from '#core';
import { createClient, eventually } from '../support/client.js';
import { createPassenger, logIn, PASSWORD } from '../support/people.js';
import { refused, serverFor } from '../support/suite.js';
import { mailedCode, signInByCode, verify } from './codes.js';

const EMAIL = 'new@example.com';
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

test('asking for a code answers alike for known and unknown addresses', async (t) => {
  const server = await serverFor(t);
  for (const email of [EMAIL, (await createPassenger(server)).email]) {
    const { status, body } = await createClient(server).call('POST', '/auth/code/request', {
      email,
    });
    assert.deepEqual([status, body], [204, null]);
  }
});

test('a code creates the account, may be pasted with a gap, and works once', async (t) => {
  const server = await serverFor(t);
  const code = await mailedCode(server, ' New@Example.com');
  await refused(verify(server, 'other@example.com', code), 401);
  const { token, user } = await verify(server, EMAIL, `${code.slice(0, 3)} ${code.slice(3)}`);
  assert.deepEqual([user.email, user.role, user.hasPassword], [EMAIL, null, false]);
  await refused(verify(server, EMAIL, code), 401, 'wrong_code');

  const client = createClient(server, token);
  await refused(client.patch('/me', { role: 'passenger' }), 400);
  const named = await client.patch('/me', { role: 'passenger', displayName: 'Named' });
  assert.equal(named.role, 'passenger');
});

test('a code lasts ten minutes, dies after five wrong tries, and yields to a newer one', async (t) => {
  const server = await serverFor(t);
  async function tryAfter({ minutes = 0, wrongTries = 0 }) {
    const code = await mailedCode(server, EMAIL);
    server.clock.advance(minutes * MINUTE);
    const guess = () => refused(verify(server, EMAIL, otherThan(code)), 401);
    await Promise.all(Array.from({ length: wrongTries }, guess));
    return verify(server, EMAIL, code);
  }
  await refused(tryAfter({ minutes: 10 }), 401);
  await refused(tryAfter({ wrongTries: 5 }), 401);
  assert.ok((await tryAfter({ minutes: 9, wrongTries: 4 })).token);

  const older = await mailedCode(server, EMAIL);
  await mailedCode(server, EMAIL);
  await refused(verify(server, EMAIL, older), 401);
});

test('the first code clears the password and tokens of whoever signed up', async (t) => {
  const server = await serverFor(t);
  const claimant = await createPassenger(server, { email: EMAIL });
  const socket = await claimant.connect();

  const first = await signInByCode(server, EMAIL);
  assert.deepEqual([first.passwordCleared, first.user.hasPassword], [true, false]);
  await eventually(() => socket.disconnected);
  await refused(claimant.get('/me'), 401);
  await refused(logIn(server, claimant), 401);

  const { token } = await createClient(server, first.token).put('/me/password', {
    password: PASSWORD,
  });
  const second = await signInByCode(server, EMAIL);
  assert.deepEqual([second.passwordCleared, second.user.hasPassword], [undefined, true]);
  assert.equal((await createClient(server, token).get('/me')).id, claimant.id);
});

test('after a code, a forgotten password can be replaced for 15 minutes', async (t) => {
  const server = await serverFor(t);
  const setPassword = ({ token }, password) =>
    createClient(server, token).put('/me/password', { password });
  await setPassword(await signInByCode(server, EMAIL), 'a forgotten password');

  const stale = await signInByCode(server, EMAIL);
  server.clock.advance(15 * MINUTE);
  await refused(setPassword(stale, PASSWORD), 400);
  const byPassword = await logIn(server, { email: EMAIL, password: 'a forgotten password' });
  await refused(setPassword(byPassword, PASSWORD), 400);

  const fresh = await signInByCode(server, EMAIL);
  server.clock.advance(14 * MINUTE);
  const renewed = await setPassword(fresh, PASSWORD);
  await refused(setPassword(renewed, 'yet another password'), 400);
  assert.equal((await logIn(server, { email: EMAIL, password: PASSWORD })).email, EMAIL);
});

test('an address gets ten codes an hour, and its neighbours are not held up', async (t) => {
  const server = await serverFor(t, { settings: { RATE_LIMIT_SCALE: 1 } });
  const ask = (email) => createClient(server).post('/auth/code/request', { email });
  for (let asked = 0; asked < 10; asked++) await ask(EMAIL);
  await refused(ask(EMAIL), 429);
  await ask('other@example.com');
  server.clock.advance(HOUR);
  assert.ok((await signInByCode(server, EMAIL)).token);
});
