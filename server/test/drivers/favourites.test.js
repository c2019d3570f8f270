import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { LIMITS } from '#core';
import { createDriver, createPassenger, logIn } from '../support/people.js';
import { startServer } from '../support/server.js';

const server = await startServer();
after(() => server.stop());
const admin = await server.admin();

const suspend = ({ id }) => admin.post(`/admin/users/${id}/suspend`, { reason: 'Abuse' });
const recommendationsOf = async (driver) => (await driver.get('/driver')).recommendations;

test('favourites are listed newest first, and repeating a call changes nothing', async () => {
  const passenger = await createPassenger(server);
  const [first, second] = [await createDriver(server), await createDriver(server)];
  const added = await passenger.put(`/favourites/${first.id}`);
  server.clock.advance(1000);
  await passenger.put(`/favourites/${second.id}`);
  assert.deepEqual(await passenger.put(`/favourites/${first.id}`), added);
  const listed = async () => (await passenger.get('/favourites')).items.map(({ id }) => id);
  assert.deepEqual(await listed(), [second.id, first.id]);
  assert.equal((await passenger.get(`/drivers/${first.id}`)).favourite, true);

  await passenger.delete(`/favourites/${first.id}`);
  await passenger.delete(`/favourites/${first.id}`);
  assert.deepEqual(await listed(), [second.id]);
});

test('only an approved driver can be added; a suspended one stays, a deleted one goes', async () => {
  const passenger = await createPassenger(server);
  const pending = await createDriver(server, { status: 'pending' });
  for (const { id } of [pending, admin, { id: 'nobody' }]) {
    await assert.rejects(passenger.put(`/favourites/${id}`), { status: 404 });
  }
  const [suspended, deleted] = [await createDriver(server), await createDriver(server)];
  for (const { id } of [suspended, deleted]) await passenger.put(`/favourites/${id}`);
  await suspend(suspended);
  await deleted.delete('/me');
  const { items } = await passenger.get('/favourites');
  assert.deepEqual(
    items.map(({ id, available }) => [id, available]),
    [[suspended.id, false]],
  );
});

test('recommendations count the active professional passengers, through every change', async () => {
  const driver = await createDriver(server);
  const path = `/favourites/${driver.id}`;
  await (await createPassenger(server)).put(path);
  let desk = await createPassenger(server, { kind: 'professional' });
  const restore = async () => {
    await admin.post(`/admin/users/${desk.id}/restore`);
    desk = await logIn(server, desk);
  };

  for (const [change, expected] of [
    [() => desk.put(path), 1],
    [() => desk.put(path), 1],
    [() => desk.patch('/me', { kind: 'private' }), 0],
    [() => desk.patch('/me', { kind: 'professional' }), 1],
    [() => suspend(desk), 0],
    [() => suspend(desk), 0],
    [restore, 1],
    [restore, 1],
    [() => desk.delete(path), 0],
    [() => desk.delete(path), 0],
    [() => desk.put(path), 1],
    [() => desk.delete('/me'), 0],
  ]) {
    await change();
    assert.equal(await recommendationsOf(driver), expected, change.toString());
  }
});

test('recommendations stay right when changes race', async () => {
  const driver = await createDriver(server);
  const path = `/favourites/${driver.id}`;
  const desks = await Promise.all([1, 2, 3, 4].map(() => createPassenger(server)));
  await Promise.all(
    desks.flatMap((desk) => [
      desk.put(path),
      desk.patch('/me', { kind: 'professional' }),
      desk.put(path),
    ]),
  );
  assert.equal(await recommendationsOf(driver), desks.length);
});

test('the 501st favourite is refused', async () => {
  const passenger = await createPassenger(server);
  const { db } = server.context;
  const ids = Array.from({ length: LIMITS.favourites }, (_, index) => `filler-${index}`);
  const insert = (table, row) =>
    db
      .insertInto(table)
      .values(ids.map((id) => ({ ...row(id), createdAt: 0 })))
      .execute();
  await insert('users', (id) => ({ id, displayName: id, kind: 'private' }));
  await insert('favourites', (driverId) => ({ passengerId: passenger.id, driverId }));
  const driver = await createDriver(server);
  await assert.rejects(passenger.put(`/favourites/${driver.id}`), { code: 'limit_reached' });
});
