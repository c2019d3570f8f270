import assert from 'node:assert/strict';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import test from 'node:test';
import { checkDatabase } from '../../src/commands/check/database.js';
import { checkMail } from '../../src/commands/check/mail.js';
import { checkPublicUrl } from '../../src/commands/check/publicUrl.js';
import { sqlitePath } from '../../src/platform/database/index.js';
import { readSettings } from '../../src/platform/settings.js';
import { installation } from '../support/installation.js';
import { mailServer } from '../support/smtp.js';
import { serverFor } from '../support/suite.js';

/** A loopback HTTP server that answers with `handle`, as its address. */
async function httpServer(t, handle) {
  const server = createServer(handle);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

test('check passes a good installation, and names each fault of a bad one without a secret', async (t) => {
  const inbox = await mailServer(t);
  const server = await serverFor(t, { paypal: true, settings: inbox.settings, alone: true });
  const { run } = await installation(t);
  const good = { ...server.environment, PUBLIC_URL: server.url };
  const stranger = await httpServer(t, (_request, response) => response.end('It works'));
  const passing = run(['check'], good);
  const failing = run(['check'], {
    ...good,
    DATABASE_URL: `postgres://trips:secret@${new URL(stranger).host}/trips`,
    SMTP_URL: good.SMTP_URL.replace(inbox.password, 'secret'),
    PAYPAL_CLIENT_SECRET: 'secret-1',
    PUBLIC_URL: stranger,
  });

  assert.equal(await passing.status, 0, passing.output);
  assert.match(
    passing.output,
    /^ok +Database .*up to date\nok +Mail .*password without TLS\nok +PayPal .*\nok +PUBLIC_URL /,
  );
  assert.equal(await failing.status, 1);
  assert.match(
    failing.output,
    /^FAILED +Database .*DATABASE_URL.*\nFAILED +Mail .*refuses the user.*\nFAILED +PayPal .*\nFAILED +PUBLIC_URL .*not as this server/,
  );
  assert.doesNotMatch(failing.output, /:secret|secret-1/);
  assert.deepEqual(inbox.asked, []);
});

test('check says what is not set up, and creates nothing', async (t) => {
  const { run, environment } = await installation(t);
  const check = run(['check']);
  assert.equal(await check.status, 0);
  assert.match(check.output, /^ok +Database .*serve will make.*\noff +Mail.*\noff +PayPal.*\noff/);
  assert.equal(existsSync(environment.DATA_DIR), false);
});

test('a database that serve would refuse is found', async (t) => {
  const { context } = await serverFor(t, { alone: true });
  const { db, settings } = context;
  await db.insertInto('demoMark').values({ marked: 1 }).execute();
  await assert.rejects(checkDatabase(settings), /holds demo accounts/);
  await db.insertInto('kysely_migration').values({ name: '999-later', timestamp: '' }).execute();
  await assert.rejects(checkDatabase(settings), /a newer release/);

  const dataDir = `${settings.dataDir}/damaged`;
  await mkdir(dataDir);
  await writeFile(sqlitePath({ dataDir }), 'This is not a database. '.repeat(100));
  await assert.rejects(checkDatabase({ dataDir }), /not a database/);
  await assert.rejects(checkDatabase({ dataDir: sqlitePath({ dataDir }) }), /not a folder/);
});

test('a mail server without TLS, or not there, and a sender at localhost are found', async (t) => {
  const inbox = await mailServer(t);
  const { SMTP_URL } = inbox.settings;
  const check = (more) => checkMail(readSettings({ ...inbox.settings, ...more }));
  await assert.rejects(check({ SMTP_URL: `${SMTP_URL}?requireTLS=true` }), /offers no TLS/);
  await assert.rejects(check({ MAIL_FROM: '' }), /MAIL_FROM is at localhost/);
  await inbox.close();
  await assert.rejects(check(), /cannot be reached/);
});

test('a PUBLIC_URL that is unset, redirects or drops WebSockets is found', async (t) => {
  const server = await serverFor(t, { alone: true });
  await assert.rejects(checkPublicUrl({ smtpUrl: 'smtp://127.0.0.1' }), /not set/);

  const moved = await httpServer(t, ({ url }, response) =>
    response.writeHead(301, { location: server.url + url }).end(),
  );
  await assert.rejects(checkPublicUrl({ publicUrl: moved }), /redirects to/);

  const plainProxy = await httpServer(t, async ({ url }, response) =>
    response.end(await (await fetch(server.url + url)).text()),
  );
  await assert.rejects(checkPublicUrl({ publicUrl: plainProxy }), /does not pass WebSockets/);
});
