import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { open, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import test from 'node:test';
import { freePort } from '../../../scripts/postgres.js';
import { createClient, eventually } from '../support/client.js';
import { installation } from '../support/installation.js';
import { createLoad, PAY_NOW } from '../support/load.js';
import { refused } from '../support/suite.js';
import { uploadDocument } from '../support/uploads.js';

/** Has the kernel refuse the process any write past this many bytes of a file. */
const limitFiles = ({ pid }, bytes) =>
  execFileSync('prlimit', [`--pid=${pid}`, `--fsize=${bytes}:`]);

test('a full disk under the database and the log is a 503 until there is room again', async (t) => {
  const { folder, run, serve } = await installation(t, { DATABASE_URL: '', ...PAY_NOW });
  const server = await serve();
  const load = await createLoad(server);
  await load.bookTrip();
  await server.process.end('SIGTERM');

  const logPath = join(folder, 'log');
  const log = await open(logPath, 'a');
  t.after(() => log.close());
  const PORT = await freePort();
  const serving = run(['serve'], { PORT }, log.fd);
  server.url = `http://127.0.0.1:${PORT}`;
  await eventually(() =>
    createClient(server)
      .get('/info')
      .catch(() => null),
  );
  const socket = await load.passenger.connect();

  // The first limit is met in the middle of a commit, and the second by every write.
  for (const bytes of [1_000_000, 0]) {
    limitFiles(serving, bytes);
    const errors = await load.write();
    assert.ok(errors.length);
    for (const { status, code } of errors) assert.deepEqual([status, code], [503, 'unavailable']);
  }
  await refused(uploadDocument(load.driver, { type: 'id_card' }), 503, 'unavailable', /storage/);
  const [trip] = await load.verify();
  for (const path of ['/driver', `/offers/${trip.id}`]) assert.ok(await load.driver.get(path));
  const line = {
    clientKey: randomUUID(),
    requestId: trip.id,
    driverId: load.driver.id,
    text: 'Hi',
  };
  assert.equal((await socket.emitWithAck('message:send', line)).error.code, 'unavailable');
  assert.match(await readFile(logPath, 'utf8'), /SQLITE_IOERR/);

  limitFiles(serving, 'unlimited');
  await load.bookTrip();
  await uploadDocument(load.driver, { type: 'id_card' });
  assert.ok((await socket.emitWithAck('message:send', line)).id);
  await serving.end('SIGKILL');
  await server.start();
  assert.equal((await load.verify()).length, load.acknowledged.bookings.length);
});
