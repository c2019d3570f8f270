import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { LIMITS } from '#core';
import { createPassenger, POSITANO, ROMA } from './support/people.js';
import { startServer } from './support/server.js';

const server = await startServer();
after(() => server.stop());

const HOTEL = { name: 'My hotel', placeId: POSITANO, detail: 'Via Pasitea 1' };
const placesOf = async (passenger) => (await passenger.get('/saved-places')).items;

test('saving again changes the place, and the list is in order of name', async () => {
  const desk = await createPassenger(server);
  await Promise.all([desk.put('/saved-places/a', HOTEL), desk.put('/saved-places/a', HOTEL)]);
  await desk.put('/saved-places/b', { name: ' <b>casa</b> ', placeId: ROMA });
  await desk.put('/saved-places/a', { ...HOTEL, name: 'Reception' });
  assert.deepEqual(await placesOf(desk), [
    { id: 'b', name: '<b>casa</b>', placeId: ROMA, detail: null },
    { id: 'a', ...HOTEL, name: 'Reception' },
  ]);

  await desk.delete('/saved-places/b');
  await desk.delete('/saved-places/b');
  assert.equal((await placesOf(desk)).length, 1);
});

test('the same id reaches nobody else’s place', async () => {
  const [desk, stranger] = await Promise.all([createPassenger(server), createPassenger(server)]);
  await desk.put('/saved-places/a', HOTEL);
  assert.deepEqual(await placesOf(stranger), []);
  await stranger.put('/saved-places/a', { name: 'Home', placeId: ROMA });
  await stranger.delete('/saved-places/a');
  assert.deepEqual(await placesOf(desk), [{ id: 'a', ...HOTEL }]);
});

test('a bad id, place or name, a name in use and one place too many are refused', async () => {
  const desk = await createPassenger(server);
  const save = (id, changes) => desk.put(`/saved-places/${id}`, { ...HOTEL, ...changes });
  await assert.rejects(save('a%00b'), ({ status }) => status === 400 || status === 404);
  await assert.rejects(save('a', { placeId: 'nowhere' }), { status: 400 });
  await assert.rejects(save('a', { name: ' ' }), { status: 400 });
  await save('a');
  await assert.rejects(save('b', { name: 'MY HOTEL' }), { status: 409, code: 'name_taken' });

  for (let count = 1; count < LIMITS.savedPlaces; count += 1) {
    await save(count, { name: `Villa ${count}` });
  }
  await assert.rejects(save('b', { name: 'Office' }), { status: 409, code: 'limit_reached' });
  assert.equal((await save('a', { name: 'Office' })).name, 'Office');
});

test('deleting the account erases its places', async () => {
  const desk = await createPassenger(server);
  await desk.put('/saved-places/a', HOTEL);
  await desk.delete('/me');
  const rows = server.context.db.selectFrom('savedPlaces').selectAll();
  assert.deepEqual(await rows.where('passengerId', '=', desk.id).execute(), []);
});
