import assert from 'node:assert/strict';
import test from 'node:test';
import { sql } from 'kysely';
import { afterCommit, isPostgres, transact } from '../../src/platform/database/index.js';
import { createPassenger } from '../support/people.js';
import { refused, serverFor } from '../support/suite.js';

const write = (executor, key) =>
  executor.insertInto('attempts').values({ key, count: 1, expiresAt: 9e12 }).execute();
const keysIn = async (db) =>
  (await db.selectFrom('attempts').select('key').orderBy('key').execute()).map(({ key }) => key);

test('a failed transaction undoes its own writes and none of its neighbours', async (t) => {
  const { db } = (await serverFor(t)).context;
  const followed = [];
  const attempt = (key) =>
    transact(db, async (trx) => {
      await write(trx, key);
      afterCommit(trx, () => followed.push(key));
      if (key === 'b') throw new Error('Refused');
    });
  await write(db, 'd');

  const results = await Promise.allSettled([...['a', 'b', 'c'].map(attempt), write(db, 'd')]);
  assert.deepEqual(
    results.map(({ status }) => status),
    ['fulfilled', 'rejected', 'fulfilled', 'rejected'],
  );
  assert.deepEqual(await keysIn(db), ['a', 'c', 'd']);
  assert.deepEqual(followed.sort(), ['a', 'c']);
});

test('readers see a write when it is acknowledged, and not before it commits', async (t) => {
  const { db } = (await serverFor(t)).context;
  await transact(db, async (trx) => {
    await write(trx, 'slow');
    await new Promise((resolve) => setTimeout(resolve, 20));
    assert.deepEqual([await keysIn(trx), await keysIn(db)], [['slow'], []]);
  });
  await Promise.all(
    ['a', 'b', 'c'].map(async (key) => {
      await write(db, key);
      assert.ok((await keysIn(db)).includes(key));
    }),
  );
});

test('storage that takes no more writes is a 503, and then recovers', async (t) => {
  const server = await serverFor(t, { settings: { LOG_LEVEL: 'silent' } });
  const { db } = server.context;
  const run = (statement) => transact(db, (trx) => sql.raw(statement).execute(trx));
  const [fill, free] = isPostgres(db)
    ? [
        `create function disk_full() returns trigger language plpgsql as 'begin raise disk_full; end';
         create trigger disk_full before insert on users execute function disk_full()`,
        'drop trigger disk_full on users',
      ]
    : ['pragma max_page_count = 1', 'pragma max_page_count = 1000000'];

  await run(fill);
  const acknowledged = [];
  const displayName = 'x'.repeat(100);
  await refused(
    async () => {
      for (let round = 0; round < 20; round++) {
        const group = [1, 2, 3, 4].map(() => createPassenger(server, { displayName }));
        for (const { value } of await Promise.allSettled(group))
          if (value) acknowledged.push(value);
        await Promise.all(group);
      }
    },
    503,
    'unavailable',
  );
  await run(free);

  acknowledged.push(await createPassenger(server));
  const stored = await db.selectFrom('users').select('id').execute();
  assert.deepEqual(stored.map(({ id }) => id).sort(), acknowledged.map(({ id }) => id).sort());
});
