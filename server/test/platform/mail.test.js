import assert from 'node:assert/strict';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import test from 'node:test';
import nodemailer from 'nodemailer';
import { DAY, HOUR, MINUTE, phrase } from '#core';
import { createJobs } from '../../src/platform/jobs.js';
import { createOutbox } from '../../src/platform/mail/outbox.js';
import { mailFolder } from '../../src/platform/mail/savedMail.js';
import { smtpOptions } from '../../src/platform/mail/transport.js';
import { createClient, eventually } from '../support/client.js';
import { book, createPassenger } from '../support/people.js';
import { mailServer } from '../support/smtp.js';
import { serverFor } from '../support/suite.js';
import { quotedRequest } from '../trips/scene.js';

const queue = ({ context: { outbox, db } }, to, more) =>
  outbox.queue(db, { to, subject: 'Hi', intro: 'Hi', ...more });

test('a mail server that is down delays the e-mails and never the booking', async (t) => {
  const inbox = await mailServer(t, 'refusing');
  const { server, passenger, a, quoteA } = await quotedRequest(t, { settings: inbox.settings });
  assert.equal((await book(passenger, a, quoteA)).status, 'booked');
  await server.sendMail();
  assert.deepEqual(inbox.mails, []);

  await server.restart(() => (inbox.fault = null));
  for (const minutes of [5, 60]) {
    server.clock.advance(minutes * MINUTE);
    await server.sendMail();
  }
  assert.deepEqual(inbox.recipients(), [passenger.email, a.email].sort());
  assert.equal(inbox.mails[0].from.value[0].address, 'trips@example.com');
  assert.ok(inbox.mails.every(({ text, html }) => text && html));
});

test('two senders on one outbox send each mail once', async (t) => {
  const inbox = await mailServer(t);
  const { context } = await serverFor(t, { settings: inbox.settings, alone: true });
  const outboxes = [context.outbox, createOutbox({ ...context, jobs: createJobs(context.log) })];
  const readers = Array.from({ length: 20 }, (_, n) => `reader${n}@example.com`);

  await Promise.all(
    readers.map((to, n) => outboxes[n % 2].queue(context.db, { to, subject: 'Hi', intro: 'Hi' })),
  );
  await Promise.all(outboxes.map((outbox) => outbox.sendDue()));
  assert.deepEqual(inbox.recipients(), readers.sort());
});

test('a saved mail keeps its short lines whole, for reading without a mail program', async (t) => {
  const server = await serverFor(t);
  const { outbox, db, settings } = server.context;
  const facts = Array.from({ length: 20 }, (_, n) => [
    `Fact ${n}`,
    `Forlì at 10:00 ${'x'.repeat(n)}`,
  ]);
  await outbox.queue(db, { to: 'reader@example.com', subject: 'Hi', intro: 'Hi', facts });
  await server.sendMail();

  const [name] = await readdir(mailFolder(settings));
  const saved = await readFile(join(mailFolder(settings), name), 'utf8');
  assert.equal(saved.match(/^Fact \d+: Forl=C3=AC at 10:00.*[^=]\r$/gm).length, facts.length);
});

test('mail that hangs holds up no sign-in code', async (t) => {
  const inbox = await mailServer(t);
  const server = await serverFor(t, { settings: inbox.settings, alone: true });
  const askForCode = (email) => createClient(server).post('/auth/code/request', { email });
  inbox.answers['slow@example.com'] = 'never';
  for (let n = 0; n < 30; n++) await queue(server, 'slow@example.com');
  for (let n = 0; n < 5; n++) await askForCode('slow@example.com');
  await eventually(() => inbox.asked.length >= 8);

  await askForCode('quick@example.com');
  await eventually(() => inbox.mails.length);
  assert.deepEqual(inbox.recipients(), ['quick@example.com']);
  // Had a hung mail timed out first, it would have been put back for another try.
  const tried = await server.context.db
    .selectFrom('outbox')
    .select('lane')
    .where('tries', '>', 0)
    .execute();
  assert.equal(tried.filter(({ lane }) => lane === 'booking').length, 8);
});

test('a 5xx ends a mail at once, and a 4xx after a bounded number of tries', async (t) => {
  const inbox = await mailServer(t);
  const server = await serverFor(t, { settings: inbox.settings, alone: true });
  const { db } = server.context;
  inbox.answers = { 'gone@example.com': 550, 'full@example.com': 452 };
  for (const to of Object.keys(inbox.answers)) await queue(server, to);
  const waiting = async () => {
    await server.sendMail();
    server.clock.advance(HOUR);
    return db.selectFrom('outbox').select('recipient').execute();
  };
  assert.deepEqual(await waiting(), [{ recipient: 'full@example.com' }]);

  await db.updateTable('outbox').set({ tries: 139 }).execute();
  assert.deepEqual(await waiting(), []);
  assert.equal(inbox.asked.filter((to) => to === 'gone@example.com').length, 1);
});

test('a wrong SMTP password loses no mail', async (t) => {
  const inbox = await mailServer(t);
  const SMTP_URL = inbox.settings.SMTP_URL.replace(inbox.password, 'mistyped');
  const server = await serverFor(t, { settings: { SMTP_URL }, alone: true });
  await queue(server, 'reader@example.com');
  await server.sendMail();
  assert.ok(inbox.signIns);

  await server.restart(() => Object.assign(server.environment, inbox.settings));
  server.clock.advance(MINUTE);
  await server.sendMail();
  assert.deepEqual(inbox.recipients(), ['reader@example.com']);
});

test('a password goes to another machine only under TLS', async (t) => {
  const inbox = await mailServer(t);
  const { port } = new URL(inbox.settings.SMTP_URL);
  for (const query of ['', '?ignoreTLS=true', '?requireTLS=false&opportunisticTLS=true']) {
    const options = smtpOptions(`smtp://trips:${inbox.password}@mail.example.com:${port}${query}`);
    const mailer = nodemailer.createTransport({ ...options, host: '127.0.0.1' });
    await assert.rejects(mailer.verify(), { code: 'ETLS' });
  }
  assert.equal(inbox.signIns, 0);
  for (const url of ['smtp://a:b@localhost', 'smtp://a:b@[::1]:25', 'smtp://relay.example.com']) {
    assert.equal(smtpOptions(url).requireTLS, undefined, url);
  }
});

test("a mail is worded in its reader's language, keeps text as text, and carries its files", async (t) => {
  const server = await serverFor(t);
  const file = { filename: 'trip.ics', contentType: 'text/calendar', content: 'SUMMARY:Forlì' };
  await queue(server, 'reader@example.com', {
    language: 'it',
    intro: phrase('Choose Passenger or Driver first'),
    subject: 'One\r\nBcc: other@example.com',
    facts: [['Name', '<b>Bold</b>']],
    attachments: [file],
  });
  const [{ subject, html, attachments }] = await server.mails();
  assert.equal(subject, 'One Bcc: other@example.com');
  assert.match(html, /lang="it".*Scegli prima.*&lt;b&gt;Bold/s);
  assert.deepEqual(attachments, [file]);
});

test('saved mail goes with its account, and after 30 days', async (t) => {
  const server = await serverFor(t);
  const folder = mailFolder(server.context.settings);
  const [leaver, stayer] = await Promise.all([createPassenger(server), createPassenger(server)]);
  await queue(server, leaver.email);
  await queue(server, stayer.email, { aboutUserId: leaver.id });
  await queue(server, stayer.email, { subject: 'Kept' });
  assert.equal((await server.mails()).length, 3);
  const ofFirstRelease = join(folder, `${Date.now()}-${leaver.id}.eml`);
  await writeFile(ofFirstRelease, `To: ${leaver.email}\r\nSubject: Old\r\n\r\nHi`);

  await leaver.delete('/me');
  const subjects = async () => (await server.mails()).map(({ subject }) => subject);
  assert.deepEqual(await subjects(), ['Kept']);
  for (const [days, left] of [
    [29, ['Kept']],
    [1, []],
  ]) {
    server.clock.advance(days * DAY);
    await server.runHourlyJob();
    assert.deepEqual(await subjects(), left);
  }
});
