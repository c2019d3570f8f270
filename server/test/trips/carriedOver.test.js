import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import test from 'node:test';
import { gunzipSync } from 'node:zlib';
import Database from 'better-sqlite3';
import { DAY, estimateRoute } from '#core';
import { sqlitePath } from '../../src/platform/database/index.js';
import { RELEASES } from '../fixtures/replies.js';
import { createClient } from '../support/client.js';
import { logIn, POSITANO, ROMA, sendRequest } from '../support/people.js';
import { startServer } from '../support/server.js';
import { uploadDocument } from '../support/uploads.js';

const unpack = async (name) => gunzipSync(await readFile(new URL(`1.0.0/${name}.gz`, RELEASES)));

test('the trips of 1.0.0 gain their roads, search words, holds and papers', async (t) => {
  if (process.env.TEST_POSTGRES_URL?.startsWith('postgres')) return t.skip('The file is SQLite’s');
  const dataDir = await mkdtemp(join(tmpdir(), 'private-driver-'));
  await writeFile(sqlitePath({ dataDir }), await unpack('database.sqlite'));
  const { now, confirmable, ...record } = JSON.parse(await unpack('replies.json'));
  // The booking of the driver who was deleted moves ahead, and the completed one went to favourites.
  const stored = new Database(sqlitePath({ dataDir }));
  stored.exec(`update requests set status = 'booked', departAt = ${Math.max(now, Date.now()) + 9 * DAY}
      where seq = 3;
    update requests set target = 'favourites', targetCode = null where seq = 1`);
  stored.close();
  const server = await startServer({ settings: { DATA_DIR: dataDir }, now });
  t.after(() => server.stop().finally(() => rm(dataDir, { recursive: true })));
  const passenger = await logIn(server, record.passenger);
  const driver = createClient(server, confirmable.token);
  const list = async (query = '') => (await passenger.get(`/requests?${query}`)).items;

  const requests = (await list()).reverse();
  assert.deepEqual(requests[0].route, estimateRoute([ROMA, POSITANO]));
  assert.equal(requests[0].driverIds.length, requests[0].recipientCount);
  assert.deepEqual(
    requests.filter(({ onHold }) => onHold),
    [requests[2]],
  );
  assert.equal((await list('q=rome')).length, requests.length);
  assert.equal((await list('q=test+driver')).length, 3);

  assert.equal((await driver.get('/offers?filter=booked&when=upcoming')).items.length, 2);
  const offer = await driver.get(`/offers/${(await sendRequest(passenger)).id}`);
  assert.deepEqual([offer.lastPriceCents, offer.clashes.length], [12000, 2]);

  const quoteNow = async () => (await driver.get(`/offers/${requests.at(-1).id}`)).quote;
  await uploadDocument(driver, { type: 'id_card' });
  assert.equal((await quoteNow()).status, 'accepted');
  await uploadDocument(driver, { type: 'ncc_licence', expiresOn: '2099-01-01' });
  assert.equal((await quoteNow()).status, 'sent');
});
