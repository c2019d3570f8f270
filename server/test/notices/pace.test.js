import assert from 'node:assert/strict';
import test from 'node:test';
import { DAY, HOUR, MINUTE } from '#core';
import { eventually } from '../support/client.js';
import { createDriver, createPassenger, sendQuote, sendRequest } from '../support/people.js';
import { mailServer } from '../support/smtp.js';
import { serverFor } from '../support/suite.js';
import { accept } from '../trips/scene.js';
import { linksIn, quietScene, SOON, to, topics } from './scene.js';

test('someone away is mailed within seconds, and someone connected after five minutes', async (t) => {
  const { passenger, a, b, after } = await quietScene(t);
  await b.connect();
  await sendRequest(passenger);
  const readers = async (ms) => (await after(ms)).map((notice) => notice.to);
  assert.deepEqual(await readers(SOON), [a.email]);
  assert.deepEqual(await readers(4 * MINUTE), []);
  assert.deepEqual(await readers(MINUTE), [b.email]);
  assert.deepEqual(await readers(HOUR), []);
});

test('further notices of a kind are gathered for 15 minutes, through a restart', async (t) => {
  const { server, passenger, a, after } = await quietScene(t);
  await sendRequest(passenger);
  assert.equal(to(a, await after(SOON)).length, 1);

  const later = [];
  for (let day = 14; day > 1; day--) {
    const departAt = new Date(server.clock.now() + day * DAY).toISOString();
    later.unshift(await sendRequest(passenger, { departAt }));
  }
  assert.deepEqual(await after(13 * MINUTE), []);
  await a.get(`/offers/${later.shift().id}`);
  await server.restart();

  const [gathered, ...others] = to(a, await after(2 * MINUTE));
  assert.deepEqual([gathered.subject, others], ['12 new requests', []]);
  const soonestTen = later.slice(0, 10).map(({ id }) => `offers/${id}`);
  assert.deepEqual(linksIn(gathered), [...soonestTen, '']);
  assert.match(gathered.text, /2 more wait in the app/);
});

test('past twenty in a day the rest wait, but an acceptance never does', async (t) => {
  const { server, passenger, a, b, after } = await quietScene(t);
  await b.patch('/me', { mailNotices: false });
  await after(DAY);
  const began = server.clock.now();
  const mailed = [];
  const requests = [];
  for (let n = 0; n < 22; n++) {
    requests.push(await sendRequest(passenger));
    mailed.push(to(a, await after(16 * MINUTE)).length);
  }
  assert.deepEqual(mailed, [...Array(20).fill(1), 0, 0]);
  assert.deepEqual(topics(to(a, await after(began + DAY + 17 * MINUTE - server.clock.now()))), [
    '2 new requests',
  ]);

  for (const request of requests.slice(0, 2)) {
    await accept(passenger, await sendQuote(a, request));
    assert.deepEqual(topics(to(a, await after(SOON))), ['Your quote was accepted']);
  }
});

test('over SMTP a notice needs a proved address, and after an outage says only what still holds', async (t) => {
  const inbox = await mailServer(t);
  const server = await serverFor(t, { settings: inbox.settings });
  const [passenger, ...drivers] = await Promise.all([
    createPassenger(server),
    ...[1, 2, 3].map(() => createDriver(server)),
  ]);
  const [away, looking, unproved] = drivers;
  await server.context.db
    .updateTable('users')
    .set({ emailProved: 0 })
    .where('id', '=', unproved.id)
    .execute();
  for (const { email } of drivers) inbox.answers[email] = 451;
  for (const driver of drivers) await driver.get('/driver');
  const request = await sendRequest(passenger);
  server.clock.advance(SOON);
  await server.notices();
  await eventually(() => inbox.asked.includes(looking.email));

  await looking.get(`/offers/${request.id}`);
  inbox.answers = {};
  server.clock.advance(HOUR);
  await server.notices();
  const requests = () => inbox.notices.filter(({ subject }) => /request/.test(subject));
  assert.deepEqual(
    requests().map((notice) => notice.to.text),
    [away.email],
  );

  // The late mail starts the 15 minutes, and the one that never went holds nothing back.
  await sendRequest(passenger);
  server.clock.advance(SOON);
  await server.notices();
  assert.deepEqual(
    requests().map((notice) => notice.to.text),
    [away.email, looking.email],
  );
});

test('a deleted or suspended account gets none of the notices that waited for it', async (t) => {
  const { server, passenger, a, b, after } = await quietScene(t);
  await sendRequest(passenger);
  await after(SOON);
  await sendRequest(passenger);
  await after(SOON);
  await a.delete('/me');
  await (await server.admin()).post(`/admin/users/${b.id}/suspend`, { reason: 'A reason' });
  assert.deepEqual(await after(HOUR), []);
  const kept = await server.context.db.selectFrom('sentNotices').select('userId').execute();
  assert.ok(kept.every(({ userId }) => userId !== a.id));
});
