import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import test from 'node:test';
import { fileURLToPath } from 'node:url';
import { readSettings } from '../../src/platform/settings.js';
import { createClient, eventually } from '../support/client.js';
import { freshPostgresDatabase } from '../support/database.js';
import { logIn, PASSWORD } from '../support/people.js';

const CLI = fileURLToPath(new URL('../../src/cli.js', import.meta.url));
const ADMIN = { email: 'admin@example.com', password: PASSWORD };

/** Gives a function that runs the command on one empty installation. */
async function installation(t) {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'private-driver-'));
  const database = await freshPostgresDatabase();
  const children = [];
  t.after(async () => {
    for (const child of children) child.kill('SIGKILL');
    await database?.drop();
    await rm(DATA_DIR, { recursive: true, force: true });
  });

  return (words, settings) => {
    const env = { DATA_DIR, DATABASE_URL: database?.url, PORT: 0, LOG_LEVEL: 'info', ...settings };
    const child = Object.assign(spawn(process.execPath, [CLI, ...words], { env }), { output: '' });
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => (child.output += chunk));
    }
    child.status = once(child, 'close').then(([status]) => status);
    children.push(child);
    return child;
  };
}

const addressOf = async (child) => ({
  url: await eventually(() => /running at (http:\/\/[\d.:]+)/.exec(child.output)?.[1]),
});

test('create-admin works on an empty folder, and serve logs no secret', async (t) => {
  const run = await installation(t);
  assert.equal(await run(['create-admin', ADMIN.email], { ADMIN_PASSWORD: 'short' }).status, 1);
  const asked = run(['create-admin', ' Admin@Example.com']);
  asked.stdin.end(`${PASSWORD}\n`);
  assert.equal(await asked.status, 0);

  const serving = run(['serve']);
  const server = await addressOf(serving);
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
  const serving = (await installation(t))(['serve']);
  const server = await addressOf(serving);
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
  const run = await installation(t);
  const { port } = new URL((await addressOf(run(['serve']))).url);
  for (const [settings, message] of [
    [{ PORT: 'eighty' }, /^PORT must be/],
    [{ PORT: port }, /PORT \d+: another program is using it/],
    [{ DATA_DIR: CLI }, /^Cannot use DATA_DIR/],
  ]) {
    const child = run(['serve'], settings);
    assert.equal(await child.status, 1);
    assert.match(child.output, message);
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
    ['RATE_LIMIT_SCALE', '0'],
  ]) {
    assert.throws(
      () => readSettings({ [name]: value }),
      ({ message }) => message.startsWith(name) && !message.includes('secret'),
    );
  }
  const { host, port, trustProxy } = readSettings({ PORT: ' ' });
  assert.deepEqual([host, port, trustProxy], ['127.0.0.1', 4000, false]);
});
