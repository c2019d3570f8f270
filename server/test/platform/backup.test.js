import assert from 'node:assert/strict';
import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import test from 'node:test';
import { createClient } from '../support/client.js';
import { CLI } from '../support/command.js';
import { installation } from '../support/installation.js';
import { createLoad, PAY_NOW } from '../support/load.js';
import { logIn } from '../support/people.js';
import { PDF, uploadDocument } from '../support/uploads.js';

const SQLITE = { DATABASE_URL: '', ...PAY_NOW };

test('a backup made under write load restores accounts, bookings and uploads', async (t) => {
  const { folder, run, serve } = await installation(t, SQLITE);
  const live = await serve();
  const load = await createLoad(live);
  const { fileUrl } = await uploadDocument(load.driver, { type: 'id_card' });
  await load.bookTrip();
  const savedBefore = structuredClone(load.acknowledged);

  const copy = join(folder, 'backups', "Monday's copy");
  const backup = run(['backup', copy]);
  assert.deepEqual(await load.write(() => backup.exitCode !== null), []);
  assert.equal(await backup.status, 0, backup.output);
  assert.deepEqual(await readdir(copy), ['private-driver.sqlite']);
  assert.equal((await stat(join(copy, 'private-driver.sqlite'))).mode & 0o077, 0);
  await live.process.end('SIGKILL');

  const restored = await serve({ DATA_DIR: copy });
  const passenger = await logIn(restored, load.passenger);
  await load.verify(passenger, savedBefore);
  const file = await createClient(restored, load.driver.token).get(fileUrl);
  assert.deepEqual(file, Buffer.from(PDF));
});

test('a backup that cannot be made says why, and overwrites nothing', async (t) => {
  const { folder, environment, run, serve } = await installation(t, SQLITE);
  await serve();
  const copy = join(folder, 'copy');
  const backups = [
    [copy, { DATABASE_URL: 'postgres://127.0.0.1:0/trips' }, /Use pg_dump/],
    [copy, { DATA_DIR: join(folder, 'mistyped') }, /no database in DATA_DIR/],
    [environment.DATA_DIR, {}, /already holds a database/],
    [join(CLI, 'copy'), {}, /^Cannot make a backup in .*not a directory/],
  ].map(([target, settings, message]) => [run(['backup', target], settings), message]);
  for (const [backup, message] of backups) {
    assert.equal(await backup.status, 1);
    assert.match(backup.output, message);
  }
  assert.deepEqual(await readdir(folder), ['data']);
});
