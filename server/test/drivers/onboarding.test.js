import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY, italianDay, LIMITS } from '#core';
import { createClient } from '../support/client.js';
import { createDriver, createPassenger, ROMA, SALOON, signUp } from '../support/people.js';
import { startServer } from '../support/server.js';
import { form, JPEG, uploadDocument } from '../support/uploads.js';

const server = await startServer();
after(() => server.stop());
const admin = await server.admin();

const queued = async ({ id }) =>
  (await admin.get('/admin/drivers')).items.find((driver) => driver.id === id);
const newDriver = (fields) => signUp(server, { role: 'driver', displayName: 'New', ...fields });

test('submitting an empty draft lists what is missing', async () => {
  const driver = await newDriver();
  const { status, body } = await driver.call('POST', '/driver/submit');
  assert.equal(status, 409);
  assert.equal(
    body.message,
    'Still missing: Phone number, Photo, Professional licence, Hire-with-driver licence, ' +
      'ID card, Service area, Vehicle, Insurance, Vehicle registration',
  );
  assert.equal((await driver.get('/driver')).status, 'draft');
  await assert.rejects(admin.post(`/admin/drivers/${driver.id}/approve`), { status: 409 });
});

test('rejection, resubmission and approval each reach the driver at once', async () => {
  const driver = await createDriver(server, { status: 'pending' });
  const socket = await driver.connect();
  assert.equal((await queued(driver)).uncheckedDocuments, 5);

  await assert.rejects(admin.post(`/admin/drivers/${driver.id}/reject`, { reason: ' ' }), {
    status: 400,
  });
  await admin.post(`/admin/drivers/${driver.id}/reject`, { reason: 'The <b>scan</b> is blurred' });
  await socket.waitFor('driver:update', ({ status }) => status === 'rejected');
  assert.equal((await driver.get('/driver')).statusReason, 'The <b>scan</b> is blurred');
  assert.equal(await queued(driver), undefined);

  assert.equal((await driver.post('/driver/submit')).statusReason, null);
  const approved = await admin.post(`/admin/drivers/${driver.id}/approve`);
  await socket.waitFor('driver:update', ({ status }) => status === 'approved');
  assert.ok(approved.documents.every(({ verified }) => verified));
  assert.equal(await queued(driver), undefined);
  await assert.rejects(driver.post('/driver/submit'), { status: 409 });
});

test('a pending driver who removes their only vehicle cannot be approved', async () => {
  const driver = await createDriver(server, { status: 'pending' });
  await driver.delete(`/driver/vehicles/${driver.vehicles[0].id}`);
  await assert.rejects(admin.post(`/admin/drivers/${driver.id}/approve`), { code: 'incomplete' });
});

test('a document replaced after approval is unverified until it is checked', async () => {
  const driver = await createDriver(server);
  const document = await uploadDocument(driver, { type: 'ncc_licence' });
  assert.equal(document.verified, false);
  const { status, uncheckedDocuments } = await queued(driver);
  assert.deepEqual([status, uncheckedDocuments], ['approved', 1]);

  assert.equal((await admin.post(`/admin/documents/${document.id}/verify`)).verified, true);
  assert.equal(await queued(driver), undefined);
});

test('the queue runs longest wait first, and an edit keeps a place in it', async () => {
  const first = await createDriver(server, { status: 'pending' });
  const second = await createDriver(server, { status: 'pending' });
  await uploadDocument(first, { type: 'id_card' });
  await first.post('/driver/submit');
  const { items } = await admin.get('/admin/drivers');
  assert.deepEqual(
    items.slice(-2).map(({ id }) => id),
    [first.id, second.id],
  );
});

test('notes and the PayPal ID are edited one at a time', async () => {
  const driver = await newDriver();
  const edit = async (body) => {
    const { notes, paypalId } = await driver.patch('/driver', body);
    return [notes, paypalId];
  };
  const notes = 'Ciao "<b>" 🚗\nSecond line';
  assert.deepEqual(await edit({ paypalId: ' Pay@Example.com ' }), ['', 'pay@example.com']);
  assert.deepEqual(await edit({ notes, status: 'approved' }), [notes, 'pay@example.com']);
  assert.deepEqual(await edit({ paypalId: '' }), [notes, null]);
  assert.equal((await driver.patch('/driver', {})).status, 'draft');
  await assert.rejects(edit({ paypalId: 'not an id' }), { status: 400 });
});

test('service areas are named by the directory, and a bad list changes nothing', async () => {
  const driver = await newDriver();
  const town = { level: 'municipality', placeCode: ROMA };
  const { areas } = await driver.put('/driver/areas', {
    areas: [
      town,
      { level: 'province', placeCode: '052' },
      town,
      { level: 'region', placeCode: '12' },
    ],
  });
  assert.deepEqual(
    areas.map(({ name }) => name),
    ['Lazio', 'Siena', 'Roma'],
  );
  for (const bad of [[{ ...town, level: 'region' }], Array(LIMITS.serviceAreas + 1).fill(town)]) {
    await assert.rejects(driver.put('/driver/areas', { areas: bad }), { status: 400 });
  }
  assert.deepEqual((await driver.get('/driver')).areas, areas);
  assert.deepEqual((await driver.put('/driver/areas', { areas: [] })).areas, []);
});

test('a vehicle is edited, and deleting it takes its photos and papers', async () => {
  const driver = await createDriver(server, { vehicles: [SALOON, { model: 'V-Class', seats: 7 }] });
  const { id } = driver.vehicles[1];
  const path = `/driver/vehicles/${id}`;
  const edited = await driver.patch(path, { luggage: 0 });
  assert.deepEqual([edited.model, edited.seats, edited.luggage], ['V-Class', 7, 0]);
  assert.deepEqual(await driver.patch(path, {}), edited);

  await driver.post(`${path}/photos`, form(JPEG));
  const [first, second] = (await driver.post(`${path}/photos`, form(JPEG))).photos;
  assert.deepEqual((await driver.delete(first.replace('/files', `${path}/photos`))).photos, [
    second,
  ]);

  const { documents } = await driver.get('/driver');
  const papers = documents
    .filter(({ vehicleId }) => vehicleId === id)
    .map(({ fileUrl }) => fileUrl);
  await driver.delete(path);
  assert.equal((await driver.get('/driver')).documents.length, documents.length - 2);
  for (const file of [first, second, ...papers]) {
    await assert.rejects(driver.get(file), { status: 404 });
  }
});

test('the fleet and gallery limits hold for calls sent together', async () => {
  const driver = await newDriver();
  const refusalsAmong = async (count, path, body) => {
    const calls = Array.from({ length: count }, () => driver.call('POST', path, body()));
    return (await Promise.all(calls)).filter(({ status }) => status === 409).length;
  };
  assert.equal(await refusalsAmong(LIMITS.vehicles + 3, '/driver/vehicles', () => SALOON), 3);
  const [{ id }] = (await driver.get('/driver')).vehicles;
  const gallery = `/driver/vehicles/${id}/photos`;
  assert.equal(await refusalsAmong(LIMITS.vehiclePhotos + 2, gallery, () => form(JPEG)), 2);
});

test('a document replaced while the administrator was reading is not approved unseen', async () => {
  const driver = await createDriver(server, { status: 'pending' });
  const path = `/admin/drivers/${driver.id}`;
  const read = async () => ({ documentIds: (await admin.get(path)).documents.map(({ id }) => id) });
  const seen = await read();
  await uploadDocument(driver, { type: 'ncc_licence' });
  await assert.rejects(admin.post(`${path}/approve`, seen), { code: 'documents_changed' });
  assert.equal((await admin.post(`${path}/approve`, await read())).status, 'approved');
});

test('a passenger sees both licences and the insurance, and nothing private', async () => {
  const driver = await createDriver(server, { paypalId: 'secret@example.com' });
  const profile = await (await createPassenger(server)).get(`/drivers/${driver.id}`);
  assert.deepEqual(profile.documents.map(({ type }) => type).sort(), [
    'insurance',
    'ncc_licence',
    'professional_licence',
  ]);
  assert.deepEqual([profile.ratingCount, profile.chatRequestId], [0, null]);
  assert.doesNotMatch(JSON.stringify(profile), /secret@/);
});

test('an invite link names its driver, and credits them for drivers who join by it', async () => {
  const inviter = await createDriver(server, { displayName: 'Inviter' });
  const { inviteCode, inviteUrl } = await inviter.get('/driver');
  assert.equal(inviteUrl, `${server.url}/app/invite/${inviteCode}`);
  const anyone = createClient(server);
  assert.deepEqual(await anyone.get(`/invites/${inviteCode.toLowerCase()}`), {
    driverId: inviter.id,
    displayName: 'Inviter',
  });

  const undecided = await signUp(server, { displayName: 'Undecided' });
  await undecided.patch('/me', { role: 'driver', inviteCode });
  for (const driver of [undecided, await newDriver({ inviteCode })]) {
    assert.equal((await driver.get('/driver')).invitedBy, inviter.id);
  }
  const stray = await (await newDriver({ inviteCode: 'NOBODY' })).get('/driver');
  assert.equal(stray.invitedBy, null);
  await assert.rejects(anyone.get(`/invites/${stray.inviteCode}`), { status: 404 });
});

test('passengers see an expired document as no longer verified', async () => {
  const passenger = await createPassenger(server);
  for (const [days, verified] of [
    [1, true],
    [-1, false],
  ]) {
    const expiresOn = italianDay(server.clock.now() + days * DAY);
    const driver = await createDriver(server, { expiresOn });
    const { documents } = await passenger.get(`/drivers/${driver.id}`);
    assert.deepEqual(
      documents.map((document) => document.verified),
      Array(3).fill(verified),
    );
  }
});

test('null in an edit clears an optional value, and keeps a required one', async () => {
  const driver = await newDriver({ kind: 'professional', phone: '333 123 4567' });
  const me = await driver.patch('/me', { displayName: null, role: null, kind: null, phone: null });
  assert.deepEqual(
    [me.displayName, me.role, me.kind, me.phone],
    ['New', 'driver', 'professional', null],
  );

  await driver.patch('/driver', { notes: 'Some notes' });
  assert.equal((await driver.patch('/driver', { paypalId: null })).notes, 'Some notes');
  assert.equal((await driver.patch('/driver', { notes: null })).notes, '');
});
