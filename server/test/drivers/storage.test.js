import assert from 'node:assert/strict';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { request, ServerResponse } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { LIMITS } from '#core';
import { deleteAccount } from '../../src/accounts/index.js';
import { eventually } from '../support/client.js';
import { installation } from '../support/installation.js';
import { createDriver, signUp } from '../support/people.js';
import { startServer } from '../support/server.js';
import { refused } from '../support/suite.js';
import { form, JPEG, PDF, uploadDocument } from '../support/uploads.js';

const server = await startServer();
after(() => server.stop());
const { db } = server.context;

const LARGEST = Buffer.concat([PDF, Buffer.alloc(LIMITS.fileBytes - PDF.length, '\n')]);
const filesOf = ({ id }) => db.selectFrom('files').select('id').where('ownerId', '=', id).execute();

test('files stay within 100 MB until approval and 1 GB after it, and a replacement fits', async () => {
  const driver = await createDriver(server, { status: 'pending' });
  const admin = await server.admin();
  const addPhoto = () =>
    driver.post(`/driver/vehicles/${driver.vehicles[0].id}/photos`, form(JPEG));
  const fillWith = (kind, byteCount) =>
    db
      .updateTable('files')
      .set({ byteCount })
      .where((eb) => eb.and({ ownerId: driver.id, kind }))
      .execute();

  await fillWith('id_card', LIMITS.applicantBytes);
  await refused(addPhoto(), 409, 'limit_reached', /100 MB/);
  await admin.post(`/admin/drivers/${driver.id}/approve`);
  await admin.post(`/admin/drivers/${driver.id}/reject`, { reason: 'Approved once' });
  await addPhoto();

  await fillWith('id_card', LIMITS.driverBytes);
  await refused(addPhoto(), 409, 'limit_reached', /1 GB/);
  await uploadDocument(driver, { type: 'id_card' });
  assert.equal((await addPhoto()).photos.length, 2);
});

test('a deleted account’s files are erased, more than one step holds too', async () => {
  const driver = await createDriver(server);
  for (const type of ['id_card', 'ncc_licence']) await uploadDocument(driver, { type }, LARGEST);
  await driver.delete('/me');
  await eventually(async () => (await filesOf(driver)).length === 0);
});

test('files that a stop left unerased are out of reach, and the job erases them', async () => {
  const driver = await createDriver(server);
  const { photoUrl } = await driver.get('/driver');
  const stopped = { ...server.context, hooks: { ...server.context.hooks, afterDeletion: [] } };
  await deleteAccount(stopped, driver.id);
  assert.equal((await filesOf(driver)).length, 6);
  await refused((await server.admin()).get(photoUrl), 404);

  await server.runHourlyJob();
  assert.deepEqual(await filesOf(driver), []);
});

test('a download that takes nothing is dropped', async (t) => {
  const driver = await createDriver(server);
  const { fileUrl } = await uploadDocument(driver, { type: 'id_card' }, LARGEST);
  const { setTimeout: setStall } = ServerResponse.prototype;
  const sped = t.mock.method(ServerResponse.prototype, 'setTimeout', function (ms, drop) {
    return setStall.call(this, ms / 100, drop);
  });

  const headers = { authorization: `Bearer ${driver.token}` };
  const stalled = await fetch(server.url + fileUrl, { headers });
  await eventually(() => sped.mock.calls[0].this.destroyed);
  await assert.rejects(stalled.arrayBuffer(), /terminated/);
});

test('a kill during an upload leaves nothing in the temporary folder', async (t) => {
  const folder = await mkdtemp(join(tmpdir(), 'private-driver-'));
  t.after(() => rm(folder, { recursive: true }));
  const served = await (await installation(t)).serve({ TMPDIR: folder });
  const { token } = await signUp(served, { role: 'driver', displayName: 'Uploading' });

  const whole = new Response(form(LARGEST, { type: 'id_card' }));
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': whole.headers.get('content-type'),
  };
  const upload = request(`${served.url}/driver/documents`, { method: 'POST', headers });
  upload.on('error', () => {});
  const most = Buffer.from(await whole.arrayBuffer()).subarray(0, -1000);
  // More than the sockets hold, so the server has stored some of it once this is written.
  await new Promise((written) => upload.write(most, written));
  await served.process.end('SIGKILL');
  assert.deepEqual(await readdir(folder), []);
});
