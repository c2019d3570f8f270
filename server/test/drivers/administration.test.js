import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { eventually } from '../support/client.js';
import { createDriver, createPassenger, logIn, sendQuote, sendRequest } from '../support/people.js';
import { startServer } from '../support/server.js';
import { idsOf, refused } from '../support/suite.js';

const server = await startServer();
after(() => server.stop());
const admin = await server.admin();

const suspend = ({ id }) => admin.post(`/admin/users/${id}/suspend`, { reason: 'Complaints' });
const restore = ({ id }) => admin.post(`/admin/users/${id}/restore`);
const search = (q, cursor = '') => admin.get(`/admin/users?${new URLSearchParams({ q, cursor })}`);

test('a suspended driver is cut off and hidden until restored', async () => {
  const [driver, passenger] = [await createDriver(server), await createPassenger(server)];
  const { photoUrl } = await passenger.get(`/drivers/${driver.id}`);
  const socket = await driver.connect();

  assert.equal((await suspend(driver)).suspensionReason, 'Complaints');
  await eventually(() => socket.disconnected);
  await refused(driver.get('/driver'), 403, 'suspended', /Complaints/);
  await refused(logIn(server, driver), 403, 'suspended');
  await refused(passenger.get(`/drivers/${driver.id}`), 404);
  await refused(passenger.get(photoUrl), 404);
  await refused(admin.post(`/admin/drivers/${driver.id}/approve`), 409);
  const { status, statusReason } = await admin.get(`/admin/drivers/${driver.id}`);
  assert.deepEqual([status, statusReason], ['suspended', 'Complaints']);

  assert.equal((await restore(driver)).suspendedAt, null);
  await refused(driver.get('/driver'), 401);
  assert.equal((await passenger.get(`/drivers/${driver.id}`)).available, true);
});

for (const status of ['draft', 'pending', 'rejected']) {
  test(`a ${status} driver is ${status} again once restored`, async () => {
    const driver = await createDriver(server, { status });
    const before = await driver.get('/driver');
    const isQueued = async () => idsOf(await admin.get('/admin/drivers')).includes(driver.id);
    await suspend(driver);
    await suspend(driver);
    assert.equal(await isQueued(), false);
    await restore(driver);
    assert.deepEqual(await (await logIn(server, driver)).get('/driver'), before);
    assert.equal(await isQueued(), status === 'pending');
  });
}

test('restoring an account that is not suspended leaves it signed in', async () => {
  const passenger = await createPassenger(server);
  await restore(passenger);
  assert.equal((await passenger.get('/me')).id, passenger.id);
});

test('an administrator cannot suspend themselves, or an account that is gone', async () => {
  await refused(suspend(admin), 409, 'own_account');
  const passenger = await createPassenger(server);
  await passenger.delete('/me');
  await refused(suspend(passenger), 404);
  await refused(restore(passenger), 404);
});

test('a quoted vehicle cannot be deleted, and rejecting its driver ends the quote', async () => {
  const [driver, passenger] = [await createDriver(server), await createPassenger(server)];
  const request = await sendRequest(passenger);
  const vehicle = `/driver/vehicles/${(await sendQuote(driver, request)).vehicleId}`;
  assert.equal((await passenger.get(`/drivers/${driver.id}`)).chatRequestId, request.id);
  await refused(driver.delete(vehicle), 409);

  await admin.post(`/admin/drivers/${driver.id}/reject`, { reason: 'Forged insurance' });
  const { quotes } = await passenger.get(`/requests/${request.id}`);
  assert.equal(quotes[0].status, 'rejected');
  await driver.delete(vehicle);
});

test('accounts are found by name, address or phone, as people type them', async () => {
  const { id, patch } = await createPassenger(server, {
    displayName: 'Niccolò D’Èrcole',
    email: 'front.desk@albergo.example',
    phone: '+39 06 7654 3210',
  });
  const names = ['niccolo', 'ERCO', "d'ercole nic "];
  const contacts = ['Front.Desk@albergo', 'albergo', '06 7654', '+39 0676543210', '0039 06 765'];
  for (const typed of [...names, ...contacts]) {
    assert.deepEqual(idsOf(await search(typed)), [id], typed);
  }
  assert.deepEqual(idsOf(await search('niccolo rossi')), []);

  await patch('/me', { displayName: 'Ωμέγα' });
  assert.deepEqual(idsOf(await search('niccolo')), []);
  assert.deepEqual(idsOf(await search('ωμε')), [id]);
});

test('a search pages through its matches, newest first', async () => {
  const made = [];
  while (made.length < 32)
    made.unshift((await createPassenger(server, { displayName: 'Paged' })).id);
  const first = await search('paged');
  const second = await search('paged', first.nextCursor);
  assert.deepEqual([...idsOf(first), ...idsOf(second), second.nextCursor], [...made, null]);
});

test('a vehicle that is given another make or model has its papers checked again', async () => {
  const driver = await createDriver(server);
  const [{ id, model }] = driver.vehicles;
  const unchecked = async () =>
    (await driver.get('/driver')).documents.filter((d) => !d.verified).map((d) => d.type);

  await driver.patch(`/driver/vehicles/${id}`, { model: model.toUpperCase(), luggage: 1 });
  assert.deepEqual(await unchecked(), []);

  await driver.patch(`/driver/vehicles/${id}`, { model: 'Another' });
  assert.deepEqual((await unchecked()).sort(), ['insurance', 'vehicle_registration']);
  assert.ok(idsOf(await admin.get('/admin/drivers')).includes(driver.id));
});
