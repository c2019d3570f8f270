import assert from 'node:assert/strict';
import test from 'node:test';
import { sql } from 'kysely';
import { quoteBody } from '#core';
import { authenticate } from '../../src/accounts/index.js';
import { isPostgres } from '../../src/platform/database/index.js';
import { readRequestDetail } from '../../src/trips/requestDetail.js';
import { sendQuote } from '../../src/trips/sendQuote.js';
import { createPassenger, sendRequest } from '../support/people.js';
import { openRequest } from './scene.js';

// Calls of one turn of the event loop share a statement. Over HTTP that is left to chance, so these
// go to the use cases.

const outcomes = async (calls) =>
  (await Promise.allSettled(calls)).map(({ value, reason }) => value ?? reason.status);

test('quotes stored together each get their own answer', async (t) => {
  const { server, a, b, request, detail } = await openRequest(t);
  const { context } = server;
  const [userA, userB] = await Promise.all([a, b].map((d) => authenticate(context.db, d.token)));
  const quote = (user, { vehicles }, priceCents, message = '') =>
    sendQuote(
      context,
      user,
      request.id,
      quoteBody.parse({ vehicleId: vehicles[0].id, priceCents, message }),
    );

  const text = '"Ciao" \\ 😀\n100';
  const [first, stolen, again, fromB] = await outcomes([
    quote(userA, a, 10000),
    quote(userB, a, 20000),
    quote(userA, a, 30000),
    quote(userB, b, 40000, text),
  ]);
  assert.deepEqual([first.priceCents, stolen, again.priceCents], [10000, 404, 30000]);
  assert.deepEqual([first.version, again.version].sort(), [1, 2]);
  assert.deepEqual([fromB.driverId, fromB.message], [b.id, text]);
  assert.equal((await detail()).quotes.length, 2);
});

test('requests read together go only to their own passengers', async (t) => {
  const { server, passenger, request } = await openRequest(t);
  const other = await createPassenger(server);
  const theirs = await sendRequest(other);
  const read = (user, { id }) => readRequestDetail(server.context, user, id);
  const answers = await outcomes([
    read(other, request),
    read(passenger, request),
    read(passenger, { id: 'unknown' }),
    read(other, theirs),
  ]);
  assert.deepEqual(
    answers.map((answer) => answer.id ?? answer),
    [404, request.id, 404, theirs.id],
  );
});

test("a request that is held delays no stranger's quote", async (t) => {
  const { server, passenger, a, b, request } = await openRequest(t);
  const { context } = server;
  if (!isPostgres(context.db)) return t.skip("SQLite's writers take turns");
  const free = await sendRequest(passenger);
  const [userA, userB] = await Promise.all([a, b].map((d) => authenticate(context.db, d.token)));
  const quote = (user, { vehicles }, { id }) =>
    sendQuote(context, user, id, quoteBody.parse({ vehicleId: vehicles[0].id, priceCents: 9000 }));

  const { waiting } = await context.db.transaction().execute(async (trx) => {
    await sql`update requests set status = 'cancelled' where id = ${request.id}`.execute(trx);
    const waiting = outcomes([quote(userA, a, request)]);
    assert.equal((await quote(userB, b, free)).status, 'sent');
    return { waiting };
  });
  assert.deepEqual(await waiting, [409]);
});
