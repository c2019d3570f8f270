import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { startPostgres } from '../../../scripts/postgres.js';
import { createClient, eventually } from '../support/client.js';
import { installation } from '../support/installation.js';
import { createLoad, PAY_NOW } from '../support/load.js';
import { sendRequest } from '../support/people.js';
import { refused } from '../support/suite.js';

// More restarts than a pool has connections, in case each one cost a connection.
const STOPS = ['fast', 'immediate', 'fast', 'immediate', 'fast'];

const postgres = await startPostgres();
after(() => postgres.remove());

test('a PostgreSQL restart is a 503, after which writes and events carry on', async (t) => {
  const { serve } = await installation(t, { DATABASE_URL: postgres.url, ...PAY_NOW });
  const [one, two] = await Promise.all([serve(), serve()]);
  const load = await createLoad(one);
  const connectDriver = () => createClient(two, load.driver.token).connect();
  const health = async () => (await createClient(one).call('GET', '/health')).status;
  let socket = await connectDriver();

  for (const mode of STOPS) {
    const booked = load.acknowledged.bookings.length;
    const writing = load.write();
    await eventually(() => load.acknowledged.bookings.length > booked);
    await postgres.stop(mode);
    for (const error of await writing) assert.equal(error.status, 503, one.process.output);
    await refused(load.passenger.get('/requests'), 503, 'unavailable', /Try again/);
    await eventually(async () => (await health()) === 503);
    await assert.rejects(connectDriver(), ({ data }) => data.status === 503);

    // The socket may have missed events, so it is dropped, and its app reads everything again.
    const dropped = once(socket, 'disconnect', { signal: AbortSignal.timeout(60_000) });
    await postgres.start();
    assert.equal((await dropped)[0], 'transport close');
    await eventually(async () => (await health()) === 204);
    socket = await connectDriver();
    const { id } = await sendRequest(load.passenger);
    await socket.waitFor('offer:new', ({ requestId }) => requestId === id);
  }
  await load.verify();

  assert.equal(await one.process.end('SIGTERM'), 0);
  await postgres.stop();
  assert.equal(await two.process.end('SIGTERM'), 0, 'it also drains without its database');
});
