import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDriver, createPassenger, sendRequest } from '../support/people.js';
import { idsOf, serverFor } from '../support/suite.js';

test('a request is found by its places as an Italian reader sees them', async (t) => {
  const server = await serverFor(t);
  const [passenger] = await Promise.all([createPassenger(server), createDriver(server)]);
  const request = await sendRequest(passenger, {
    fromPlaceId: 'airport-nap',
    toPlaceId: 'ch-geneva',
  });
  await sendRequest(passenger);

  for (const q of ['Aeroporto di Napoli', 'Ginevra, Svizzera', 'Capodichino Airport']) {
    const found = await passenger.get(`/requests?q=${encodeURIComponent(q)}`);
    assert.deepEqual(idsOf(found), [request.id], q);
  }
});
