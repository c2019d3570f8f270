import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import test from 'node:test';
import { MINUTE } from '#core';
import { createDriver, sendQuote, sendRequest } from '../support/people.js';
import { accept, PRIVATE_TRIP } from '../trips/scene.js';
import { linksIn, quietScene, SOON, to, topics } from './scene.js';

async function say(sender, thread, text) {
  const socket = await sender.connect();
  await socket.emitWithAck('message:send', { ...thread, clientKey: randomUUID(), text });
  socket.close();
}

test('each step of a trip is mailed to whoever must act, with a link and nothing private', async (t) => {
  const { passenger, a, b, after } = await quietScene(t);
  const all = [];
  async function next() {
    const notices = await after(SOON);
    all.push(...notices);
    return notices;
  }
  const stops = [{ placeId: '063058', detail: 'Villa Riservata', waitMinutes: 150 }];
  const request = await sendRequest(passenger, { ...PRIVATE_TRIP, stops });
  const asked = await next();
  assert.deepEqual(asked.map((notice) => notice.to).sort(), [a.email, b.email].sort());
  assert.match(asked[0].subject, /^New request: Roma.*Pompei.*Positano.*\d\d:\d\d$/);
  assert.match(asked[0].text, /2 h 30 wait.*about \d+ km.*2 people · 2 bags/s);
  assert.deepEqual(linksIn(asked[0]), [`offers/${request.id}`]);

  const quote = await sendQuote(a, request, { message: 'Call me on 333' });
  await sendQuote(b, request, { priceCents: 15050 });
  const [quoted, ...others] = await next();
  assert.deepEqual([quoted.to, topics([quoted]), others], [passenger.email, ['2 new quotes'], []]);
  assert.match(quoted.text, /2 prices: from €120 to €150\.50/);
  assert.deepEqual(linksIn(quoted), [`requests/${request.id}`]);

  await accept(passenger, quote);
  // A hidden app reads the offer too, which is no sign that its driver has seen it.
  await a.get(`/offers/${request.id}?peek=1`);
  const [accepted] = to(a, await next());
  assert.match(accepted.subject, /^Your quote was accepted/);
  assert.match(accepted.text, /Price: €120/);

  await a.post(`/quotes/${quote.id}/decline`);
  assert.deepEqual(topics(to(passenger, await next())), ['A driver has declined']);

  const thread = { requestId: request.id, driverId: b.id };
  for (const text of ['A private line', 'Another']) await say(b, thread, text);
  const [chat] = to(passenger, await next());
  assert.deepEqual(topics([chat]), ['2 new messages']);
  assert.deepEqual(linksIn(chat), [`chat/${request.id}/${b.id}`]);

  assert.equal(all.length, 6);
  const contacts = [passenger, a, b].flatMap(({ phone, email }) => [phone, email]);
  const typed = [...Object.values(PRIVATE_TRIP), 'Riservata', 'Call me', 'A private line'];
  for (const { subject, text, html } of all) {
    for (const secret of [...typed, ...contacts]) {
      assert.ok(!(subject + text + html).includes(secret), secret);
    }
  }
});

test('nothing is mailed that has meanwhile been seen, skipped or closed', async (t) => {
  const { passenger, a, b, after } = await quietScene(t);
  await Promise.all([passenger, a, b].map((person) => person.connect()));
  const [first, cancelled] = [await sendRequest(passenger), await sendRequest(passenger)];
  await passenger.post(`/requests/${cancelled.id}/cancel`);
  await b.post(`/offers/${first.id}/skip`);
  await a.get(`/offers/${first.id}`);

  const quote = await sendQuote(a, first);
  await passenger.get(`/requests/${first.id}`);
  await accept(passenger, quote);
  await passenger.post(`/quotes/${quote.id}/unaccept`);
  await say(a, { requestId: first.id, driverId: a.id }, 'Hello');
  await passenger.post(`/requests/${first.id}/threads/${a.id}/read`);
  assert.deepEqual(await after(6 * MINUTE), []);
});

test('administrators hear of a driver who waits, and the driver of each decision', async (t) => {
  const { server, after } = await quietScene(t);
  const admin = await server.admin();
  const driver = await createDriver(server, { status: 'pending' });
  const [waiting] = to(admin, await after(16 * MINUTE));
  assert.equal(waiting.subject, 'A driver waits for review');
  assert.deepEqual(linksIn(waiting), [`review/${driver.id}`]);

  await admin.post(`/admin/drivers/${driver.id}/reject`, { reason: '<b>Blurred</b>' });
  const [rejected] = to(driver, await after(SOON));
  assert.equal(rejected.subject, 'Your profile was not approved');
  assert.match(rejected.html, /&lt;b&gt;Blurred/);

  await driver.post('/driver/submit');
  await admin.post(`/admin/drivers/${driver.id}/approve`);
  assert.deepEqual(topics(await after(SOON)), ['Your profile is approved']);
  assert.deepEqual(await after(16 * MINUTE), [], 'the driver no longer waits');
});

test('a decision or a queue that has been looked at is not mailed', async (t) => {
  const { server, after } = await quietScene(t);
  const admin = await server.admin();
  await admin.connect();
  const [decided] = [
    await createDriver(server, { status: 'pending' }),
    await createDriver(server, { status: 'pending' }),
  ];
  await decided.connect();
  await admin.get('/admin/drivers');
  await admin.post(`/admin/drivers/${decided.id}/approve`);
  await decided.get('/driver');
  assert.deepEqual(await after(16 * MINUTE), []);
});

test('a decision or a queue that a hidden tab has read is still mailed', async (t) => {
  const { server, after } = await quietScene(t);
  const admin = await server.admin();
  const driver = await createDriver(server, { status: 'pending' });
  await Promise.all([admin.connect(), driver.connect()]);
  await admin.get('/admin/drivers?peek=1');
  await admin.get(`/admin/drivers/${driver.id}?peek=1`);
  assert.deepEqual(topics(await after(16 * MINUTE)), ['A driver waits for review']);

  await admin.post(`/admin/drivers/${driver.id}/approve`);
  await driver.get('/driver?peek=1');
  assert.deepEqual(topics(await after(6 * MINUTE)), ['Your profile is approved']);
});

test('each reader is mailed in their own language, and a widened request only to its new drivers', async (t) => {
  const { server, passenger, a, b, after } = await quietScene(t);
  await a.patch('/me', { locale: 'it' });
  const request = await sendRequest(passenger, { type: 'time', durationHours: 4 });
  const notices = await after(SOON);
  assert.match(to(a, notices)[0].subject, /^Nuova richiesta: Roma/);
  assert.match(to(a, notices)[0].html, /lang="it".*2 persone/s);
  assert.match(to(b, notices)[0].subject, /^New request: Roma.*4 hours/);

  const area = { level: 'province', placeCode: '065' };
  const local = await createDriver(server, { areas: [area] });
  await after(16 * MINUTE);
  await passenger.post(`/requests/${request.id}/recipients`, {
    target: area.level,
    targetCode: area.placeCode,
  });
  assert.deepEqual(
    (await after(SOON)).map((notice) => notice.to),
    [local.email],
  );
});
