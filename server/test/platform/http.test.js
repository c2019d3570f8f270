import assert from 'node:assert/strict';
import test from 'node:test';
import { createClient } from '../support/client.js';
import { createPassenger, logIn } from '../support/people.js';
import { refused, serverFor } from '../support/suite.js';

test('health answers GET and HEAD, and the root leads to the app', async (t) => {
  const server = await serverFor(t);
  for (const method of ['GET', 'HEAD']) {
    assert.equal((await createClient(server).call(method, '/health')).status, 204);
  }
  const root = await fetch(server.url, { redirect: 'manual' });
  assert.equal(root.headers.get('location'), '/app/');
});

test('a call that cannot be read gets a clear refusal', async (t) => {
  const server = await serverFor(t);
  const passenger = await createPassenger(server);
  async function send(path, body, type = 'application/json') {
    const headers = { authorization: `Bearer ${passenger.token}`, 'content-type': type };
    const response = await fetch(server.url + path, { method: 'POST', headers, body });
    return [response.status, (await response.json()).code];
  }

  for (const body of ['{', '[]', 'null', '"text"', '']) {
    assert.deepEqual(await send('/requests/reach', body), [400, 'bad_input'], body);
  }
  assert.deepEqual(await send('/requests', `"${'x'.repeat(103_000)}"`), [413, 'too_large']);
  assert.deepEqual(await send('/requests', 'hello', 'text/plain'), [415, 'wrong_type']);
  assert.deepEqual(await send('/requests/%E0/cancel'), [400, 'bad_input']);
  for (const id of ['%00', 'unknown', 'x'.repeat(500)]) {
    const labelledEmpty = await send(`/requests/${id}/cancel`, '', 'text/plain');
    assert.deepEqual(labelledEmpty, [404, 'not_found']);
  }
  await refused(passenger.get('/no/such/route'), 404);
  await refused(createClient(server).get('/me'), 401);
  await refused(createClient(server, 'not-a-token').get('/me'), 401);
});

test('security headers suit plain http, and tighten behind https', async (t) => {
  const headersOf = async (settings) =>
    (await createClient(await serverFor(t, { settings })).call('GET', '/health')).headers;

  const plain = await headersOf({});
  assert.equal(plain.get('x-content-type-options'), 'nosniff');
  assert.equal(plain.get('strict-transport-security'), null);
  assert.match(plain.get('content-security-policy'), /script-src 'self';.*ws:\/\/127\.0\.0\.1:\d+/);
  assert.doesNotMatch(plain.get('content-security-policy'), /upgrade-insecure/);

  const secure = await headersOf({ PUBLIC_URL: 'https://trips.example.com' });
  assert.match(secure.get('strict-transport-security'), /max-age/);
  assert.match(secure.get('content-security-policy'), /upgrade-insecure/);
});

test('sign-in is limited for each network address', async (t) => {
  const server = await serverFor(t, { settings: { RATE_LIMIT_SCALE: 0.01 }, alone: true });
  const attempt = (n) => logIn(server, { email: `user${n}@example.com`, password: 'a guess' });
  for (const n of [1, 2, 3]) await refused(attempt(n), 401);
  await refused(attempt(4), 429, 'too_many', 'Too many tries. Try again in 5 minutes');
  const inItalian = createClient(server).speaking('it').post('/auth/login', {});
  await refused(inItalian, 429, 'too_many', 'Troppi tentativi. Riprova tra 5 minuti');
});

test('behind a proxy each caller has a sign-in limit, which one IPv6 network shares', async (t) => {
  const settings = { RATE_LIMIT_SCALE: 0.01 };
  const server = await serverFor(t, { settings, alone: true });
  const statuses = [];
  for (const address of ['1::1', '1::2', '1::3', '1::4', '2::1']) {
    const headers = { 'x-forwarded-for': `2001:db8:${address}` };
    statuses.push((await fetch(`${server.url}/auth/login`, { method: 'POST', headers })).status);
  }
  assert.deepEqual(statuses, [400, 400, 400, 429, 400]);
});
