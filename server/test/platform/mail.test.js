import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import test from 'node:test';
import { MINUTE } from '#core';
import { createJobs } from '../../src/platform/jobs.js';
import { createOutbox } from '../../src/platform/mail/outbox.js';
import { mailFolder } from '../../src/platform/mail/transport.js';
import { book } from '../support/people.js';
import { mailServer } from '../support/smtp.js';
import { serverFor } from '../support/suite.js';
import { quotedRequest } from '../trips/scene.js';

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
