import assert from 'node:assert/strict';
import test from 'node:test';
import { book, sendQuote, sendRequest } from '../support/people.js';
import { accept, confirm, manage, PRIVATE_TRIP, quotedRequest, statusesOf } from './scene.js';

const suspend = (server, user) => manage(server, 'suspend', user);
const stranded = ({ change }) => change === 'stranded';
const warnings = async (server) =>
  (await server.mails()).filter(({ subject }) => subject.includes('no longer available'));

test("a suspended driver's live quotes are rejected, and the booked passenger is told", async (t) => {
  const { server, passenger, a, request, quoteA, detail } = await quotedRequest(t);
  await book(passenger, a, quoteA);
  const open = await sendRequest(passenger);
  await sendQuote(a, open);
  const socket = await passenger.connect();
  await suspend(server, a);

  assert.equal((await socket.waitFor('request:update', stranded)).requestId, request.id);
  assert.equal((await socket.waitFor('quote:update')).status, 'rejected');
  assert.deepEqual(statusesOf(await passenger.get(`/requests/${open.id}`)), ['rejected']);
  const { status, quotes } = await detail();
  assert.deepEqual([status, quotes[0].driver.available], ['booked', false]);
  const [mail, ...more] = await warnings(server);
  assert.deepEqual([mail.to, more], [passenger.email, []]);
  assert.match(mail.text, /Repeat/);
});

test("a deleted passenger's requests close, and the booking stays without their words", async (t) => {
  const { server, passenger, a, b, quoteA, offer } = await quotedRequest(t, { trip: PRIVATE_TRIP });
  await book(passenger, a, quoteA);
  const open = await sendRequest(passenger);
  await sendQuote(b, open);
  const socket = await a.connect();
  await passenger.delete('/me');

  await socket.waitFor('request:update', stranded);
  const closed = await b.get(`/offers/${open.id}`);
  assert.deepEqual([closed.status, closed.quote.status], ['cancelled', 'rejected']);
  const kept = await offer(a);
  assert.deepEqual([kept.stage, kept.passenger.displayName], ['booked', 'Deleted user']);
  assert.equal(kept.passenger.available, false);
  const stored = await server.context.db.selectFrom('requests').selectAll().execute();
  assert.doesNotMatch(JSON.stringify([kept, stored]), /segreta|nascosto|ring|az611|guest"|\+39/i);
  assert.deepEqual(
    (await warnings(server)).map(({ to }) => to),
    [a.email],
  );
});

test('a confirmation racing a suspension is refused, or leaves a warned passenger', async (t) => {
  const { server, passenger, a, quoteA, detail } = await quotedRequest(t);
  await accept(passenger, quoteA);
  await server.admin();
  await Promise.allSettled([confirm(a, quoteA), suspend(server, a)]);
  const [status] = statusesOf(await detail());
  assert.deepEqual(
    [status, (await warnings(server)).length],
    status === 'booked' ? ['booked', 1] : ['rejected', 0],
  );
});
