import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { join } from 'node:path';
import test from 'node:test';
import { readSettings } from '../../src/platform/settings.js';
import { createClient, eventually } from '../support/client.js';
import { CLI } from '../support/command.js';
import { ADMIN, installation } from '../support/installation.js';
import { logIn, PASSWORD } from '../support/people.js';

test('create-admin works on an empty folder, and serve logs no secret', async (t) => {
  const { run, serve } = await installation(t);
  assert.equal(await run(['create-admin', ADMIN.email], { ADMIN_PASSWORD: 'short' }).status, 1);
  const asked = run(['create-admin', ' Admin@Example.com']);
  asked.stdin.end(`${PASSWORD}\n`);
  assert.equal(await asked.status, 0);

  const server = await serve();
  const serving = server.process;
  const admin = await logIn(server, ADMIN);
  assert.equal((await admin.get('/me')).role, 'admin');
  await createClient(server).post('/auth/code/request', ADMIN);
  serving.kill('SIGTERM');
  assert.equal(await serving.status, 0);

  assert.match(serving.output, /e-mails are saved in .*mail/);
  for (const secret of [PASSWORD, admin.token, 'code is']) {
    assert.ok(!(asked.output + serving.output).includes(secret));
  }
});

test('SIGTERM lets a call under way finish', async (t) => {
  const server = await (await installation(t)).serve();
  const serving = server.process;
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const call = request(`${server.url}/auth/signup`, { method: 'POST', headers });
  await once(call, 'continue');

  serving.kill('SIGTERM');
  await eventually(() => fetch(`${server.url}/health`).then(() => false, Boolean));
  call.end(JSON.stringify({ ...ADMIN, displayName: 'Just in time' }));
  const [response] = await once(call, 'response');
  assert.equal(response.resume().statusCode, 200);
  assert.equal(await serving.status, 0);
});

test('a start that cannot work ends with a message that names the setting', async (t) => {
  const { folder, run, serve } = await installation(t);
  const { port } = new URL((await serve()).url);
  const starts = [
    [{ PORT: 'eighty' }, /^PORT must be/],
    [{ PORT: port, DATA_DIR: join(folder, 'other') }, /PORT \d+: another program is using it/],
    [{ DATA_DIR: CLI }, /^Cannot use DATA_DIR/],
    [{ DATABASE_URL: `postgres://trips:secret@127.0.0.1:${port}/trips` }, /at DATABASE_URL/],
  ].map(([settings, message]) => [run(['serve'], settings), message]);
  for (const [child, message] of starts) {
    assert.equal(await child.status, 1);
    assert.match(child.output, message);
    assert.doesNotMatch(child.output, /secret|\n +at /);
  }
});

test('each wrong setting is named, without its value', () => {
  for (const [name, value] of [
    ['DATABASE_URL', 'mysql://user:secret@db/trips'],
    ['SMTP_URL', 'secret.example.com'],
    ['MAIL_FROM', 'secret'],
    ['PUBLIC_URL', 'secret.example.com'],
    ['TRUST_PROXY', 'secret'],
    ['PAYPAL_CLIENT_ID', 'secret'],
    ['PAYPAL_BASE_URL', 'secret'],
    ['PAYPAL_TIMEOUT_MS', 'secret'],
    ['RATE_LIMIT_SCALE', '0'],
    ['LOG_LEVEL', 'secret'],
  ]) {
    assert.throws(
      () => readSettings({ [name]: value }),
      ({ message }) => message.startsWith(name) && !message.includes('secret'),
    );
  }
  const { host, port, trustProxy } = readSettings({ PORT: ' ' });
  assert.deepEqual([host, port, trustProxy], ['127.0.0.1', 4000, ['loopback']]);
});

test('a proxy is trusted unasked only where nothing else can call', () => {
  for (const [settings, trusted] of [
    [{ HOST: '::1' }, ['loopback']],
    [{ HOST: 'localhost' }, ['loopback']],
    [{ HOST: '0.0.0.0' }, false],
    [{ HOST: '127.example.com' }, false],
    [{ TRUST_PROXY: 'false' }, false],
  ]) {
    assert.deepEqual(readSettings(settings).trustProxy, trusted);
  }
});

test('a SQLite file has one server, whose lock lets other commands in and dies with it', async (t) => {
  const { folder, run, serve } = await installation(t, { DATABASE_URL: '' });
  const server = await serve();
  const second = run(['serve']);
  const others = [
    run(['backup', join(folder, 'copy')]),
    run(['create-admin', ADMIN.email], { ADMIN_PASSWORD: PASSWORD }),
  ];
  assert.deepEqual(await Promise.all([second, ...others].map(({ status }) => status)), [1, 0, 0]);
  assert.match(second.output, /^Another server is using the database in DATA_DIR/);

  await server.process.end('SIGKILL');
  await server.start();
  assert.equal((await logIn(server, ADMIN)).role, 'admin');
});
