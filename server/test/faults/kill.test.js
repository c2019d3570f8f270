import assert from 'node:assert/strict';
import { once } from 'node:events';
import test from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { MINUTE } from '#core';
import { eventually } from '../support/client.js';
import { installation } from '../support/installation.js';
import { createLoad, PAY_NOW } from '../support/load.js';
import { startServer } from '../support/server.js';

/** Starting a process takes most of the time, so two installations share the twenty kills. */
const DELAYS = [0, 3].map((first) => Array.from({ length: 10 }, (_, kill) => first + kill * 6));

/** Starts the writers, and sends `signal` once they have booked a trip and `delay` ms have passed. */
async function interrupt(server, load, signal, delay) {
  const booked = load.acknowledged.bookings.length;
  const writing = load.write();
  await eventually(() => load.acknowledged.bookings.length > booked);
  await pause(delay);
  const status = await server.process.end(signal);
  const errors = await writing;
  assert.ok(errors.length, 'the signal came while the writers were busy');
  assert.deepEqual(
    errors.filter((error) => error.status),
    [],
    'no call was answered with an error',
  );
  return status;
}

async function killAfterEach(t, delays) {
  const { environment, serve } = await installation(t, PAY_NOW);
  const server = await serve();
  const load = await createLoad(server);
  for (const delay of delays) {
    assert.equal(await interrupt(server, load, 'SIGKILL', delay), 'SIGKILL');
    await server.start();
  }
  const booked = await load.verify();
  assert.ok(booked.length >= delays.length);
  await server.process.end('SIGTERM');

  // A mail that a dead process had claimed is due again after a few minutes.
  const settings = { ...environment, LOG_LEVEL: 'error' };
  const later = await startServer({ settings, now: Date.now() + 5 * MINUTE });
  const mails = await later.mails().finally(later.stop);
  for (const { email } of [load.passenger, load.driver]) {
    const own = mails.filter(({ to }) => to === email);
    assert.equal(new Set(own.map(({ messageId }) => messageId)).size, booked.length);
  }
}

test('twenty kills under write load lose no acknowledged write and leave no half booking', (t) =>
  Promise.all(DELAYS.map((delays) => killAfterEach(t, delays))));

test('SIGTERM under write load answers every call that it took, and lets sockets reconnect', async (t) => {
  const server = await (await installation(t, PAY_NOW)).serve();
  const load = await createLoad(server);
  const dropped = once(await load.passenger.connect(), 'disconnect');

  assert.equal(await interrupt(server, load, 'SIGTERM', 0), 0);
  // After "io server disconnect" a client would stay away.
  assert.equal((await dropped)[0], 'transport close');
  assert.doesNotMatch(server.process.output, /"level":50/);

  await server.start();
  const booked = await load.verify();
  assert.equal(booked.length, load.acknowledged.bookings.length);
  const { items } = await load.passenger.get('/requests');
  assert.ok(items.every(({ id }) => load.acknowledged.requests.includes(id)));
});
