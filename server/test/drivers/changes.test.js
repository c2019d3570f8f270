import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createDriver, createPassenger } from '../support/people.js';
import { startServer } from '../support/server.js';
import { refused } from '../support/suite.js';
import { form, JPEG, PDF, uploadDocument } from '../support/uploads.js';

const server = await startServer();
after(() => server.stop());
const admin = await server.admin();

const dossier = ({ id }) => admin.get(`/admin/drivers/${id}`);
const approve = ({ id }, body) => admin.post(`/admin/drivers/${id}/approve`, body);
const queued = async ({ id }) =>
  (await admin.get('/admin/drivers')).items.find((driver) => driver.id === id);
const unchecked = async (driver) =>
  (await dossier(driver)).documents.flatMap(({ type, verified }) => (verified ? [] : type)).sort();

test('a new name takes the check from both licences and the ID card', async () => {
  const driver = await createDriver(server, { displayName: 'Mario Rossi' });
  await driver.patch('/me', { displayName: 'MARIO  ROSSI', kind: 'professional' });
  assert.equal(await queued(driver), undefined);

  await driver.patch('/me', { displayName: 'Luigi Verdi' });
  assert.deepEqual(await unchecked(driver), ['id_card', 'ncc_licence', 'professional_licence']);
  assert.equal((await queued(driver)).status, 'approved');
  assert.deepEqual((await dossier(driver)).changes, [
    { subject: 'displayName', vehicleId: null, earlier: 'MARIO  ROSSI' },
  ]);
});

test('an approved driver can change their phone number, but not clear it', async () => {
  const driver = await createDriver(server);
  await refused(driver.patch('/me', { phone: null }), 400, 'bad_input', /Keep a phone number/);
  assert.equal((await driver.get('/me')).phone, driver.phone);
  assert.equal((await driver.patch('/me', { phone: '+393331112233' })).phone, '+393331112233');
});

test('a new photo waits in the queue until it is approved', async () => {
  const driver = await createDriver(server);
  await driver.post('/driver/photo', form(JPEG));
  const { newPhoto, uncheckedDocuments } = await queued(driver);
  assert.deepEqual([newPhoto, uncheckedDocuments], [true, 0]);
  assert.deepEqual((await approve(driver)).changes, []);
  assert.equal(await queued(driver), undefined);
});

test('approval holds only for the profile as the administrator saw it', async () => {
  const driver = await createDriver(server, { status: 'pending' });
  const vehicle = `/driver/vehicles/${driver.vehicles[0].id}`;
  for (const change of [
    () => driver.patch(vehicle, { seats: 8 }),
    () => driver.post(`${vehicle}/photos`, form(JPEG)),
    () => driver.patch('/me', { displayName: 'Someone Else' }),
    () => driver.post('/driver/photo', form(JPEG)),
    () => driver.patch('/driver', { notes: 'New notes' }),
  ]) {
    const { revision, documents } = await dossier(driver);
    await change();
    await refused(approve(driver, { revision }), 409, 'profile_changed');
    const verify = admin.post(`/admin/documents/${documents[0].id}/verify`, { revision });
    await refused(verify, 409, 'profile_changed');
  }

  const { revision } = await dossier(driver);
  await driver.patch(vehicle, { seats: 8, rates: { perKmCents: 150 } });
  assert.equal((await approve(driver, { revision })).status, 'approved');
});

test('a resubmission shows the earlier reason and what has changed since', async () => {
  const driver = await createDriver(server, { status: 'rejected' });
  const vehicleId = driver.vehicles[0].id;
  await uploadDocument(driver, { type: 'id_card' });
  await driver.patch(`/driver/vehicles/${vehicleId}`, { model: 'S-Class' });
  await driver.post('/driver/submit');
  await driver.post('/driver/submit');

  const { earlierReason, changes } = await dossier(driver);
  assert.equal(earlierReason, 'A test reason');
  assert.deepEqual(changes, [
    { subject: 'id_card', vehicleId: null, earlier: null },
    { subject: 'vehicle', vehicleId, earlier: 'Mercedes-Benz E-Class' },
  ]);
  const approved = await approve(driver);
  assert.deepEqual([approved.earlierReason, approved.changes], [null, []]);
});

test('one document is refused, and its driver stays approved and replaces it', async () => {
  const [driver, passenger] = [await createDriver(server), await createPassenger(server)];
  const { id } = await uploadDocument(driver, { type: 'ncc_licence' });
  const socket = await driver.connect();
  await admin.post(`/admin/documents/${id}/refuse`, { reason: 'The stamp is cut off' });
  await socket.waitFor('driver:update', ({ change }) => change === 'profile');

  const { status, documents } = await driver.get('/driver');
  assert.deepEqual([status, documents.at(-1).refusalReason], ['approved', 'The stamp is cut off']);
  assert.equal(await queued(driver), undefined);
  assert.doesNotMatch(JSON.stringify(await passenger.get(`/drivers/${driver.id}`)), /stamp/);
  await approve(driver);
  assert.deepEqual(await unchecked(driver), ['ncc_licence']);

  assert.equal((await uploadDocument(driver, { type: 'ncc_licence' })).refusalReason, null);
  assert.equal((await queued(driver)).uncheckedDocuments, 1);
});

test('an ID card is sent as two photos, both private, and both go with it', async () => {
  const [driver, passenger] = [await createDriver(server), await createPassenger(server)];
  const { id, fileUrl } = await uploadDocument(driver, { type: 'id_card' }, JPEG);
  await admin.post(`/admin/documents/${id}/verify`);
  const { backFileUrl, verified } = await driver.post(`/driver/documents/${id}/back`, form(JPEG));
  assert.equal(verified, false);
  assert.equal((await admin.call('GET', backFileUrl)).status, 200);
  await refused(passenger.get(backFileUrl), 404);

  const pdf = await uploadDocument(driver, { type: 'id_card' }, PDF);
  for (const side of [fileUrl, backFileUrl]) await refused(driver.get(side), 404);
  await refused(driver.post(`/driver/documents/${pdf.id}/back`, form(JPEG)), 409);
});

test('passengers hear when a favourite goes and returns, but not why', async () => {
  const [driver, passenger] = [await createDriver(server), await createPassenger(server)];
  await passenger.put(`/favourites/${driver.id}`);
  for (const [path, status] of [
    [`users/${driver.id}/suspend`, 'unavailable'],
    [`users/${driver.id}/restore`, 'approved'],
    [`drivers/${driver.id}/reject`, 'unavailable'],
  ]) {
    const socket = await passenger.connect();
    await admin.post(`/admin/${path}`, { reason: 'Complaints' });
    const event = await socket.waitFor('driver:update', (sent) => sent.status === status);
    assert.deepEqual(event, {
      requestId: null,
      driverId: driver.id,
      status,
      change: 'availability',
    });
  }
});
