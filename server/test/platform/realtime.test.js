import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import test from 'node:test';
import { notSignedIn } from '../../src/platform/errors.js';
import { createRealtime } from '../../src/platform/realtime.js';
import { createWriteQueue } from '../../src/platform/writeQueue.js';
import { createClient, eventually } from '../support/client.js';

const USER = { id: randomUUID(), tokenHash: randomUUID() };

/** The sockets alone, with `authenticate` in the test's hands, and one client's socket. */
async function connected(t, authenticate) {
  const server = createServer();
  const realtime = await createRealtime({ server }, { settings: {}, log: console, authenticate });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close());
  const url = `http://127.0.0.1:${server.address().port}`;
  const socket = await createClient({ url, onStop: (close) => t.after(close) }, 'token').connect();
  return { realtime, socket };
}

test('a token that ends during the handshake does not keep its socket', async (t) => {
  let checks = 0;
  const { socket } = await connected(t, async () => {
    if (checks++) throw notSignedIn();
    return USER;
  });
  assert.ok(await eventually(() => socket.disconnected));
});

test('a client is told to give up on a silent line within nine seconds', async (t) => {
  const { socket } = await connected(t, async () => USER);
  const handshake = new Promise((opened) =>
    socket.disconnect().connect().io.engine.once('handshake', opened),
  );
  const { pingInterval, pingTimeout } = await handshake;
  assert.ok(pingInterval + pingTimeout <= 9000);
});

test('a burst to many sockets keeps its order, and leaves turns for other work', async () => {
  const enqueue = createWriteQueue();
  const done = [];
  for (const name of ['first', 'second', 'third']) enqueue(1000, () => done.push(name));
  enqueue(1, () => done.push('small'));
  setImmediate(() => done.push('other work'));
  await eventually(() => done.length === 5);
  assert.deepEqual(done, ['first', 'second', 'other work', 'third', 'small']);
});

test('an event for people who are away reaches nobody else', async (t) => {
  const { realtime, socket } = await connected(t, async () => USER);
  const away = randomUUID();
  realtime.emit({}, [away], 'news', 'private');
  realtime.emit({}, [away, USER.id], 'news', 'shared');
  assert.equal(await socket.waitFor('news'), 'shared');
  assert.deepEqual(await realtime.connectedAmong([away, USER.id]), new Set([USER.id]));
});

test('two hundred events of a socket may wait their turn, and more are refused at once', async (t) => {
  const { realtime, socket } = await connected(t, async () => USER);
  let release;
  const held = new Promise((resolve) => (release = resolve));
  realtime.on('echo', (_user, payload) => held.then(() => payload));

  const numbers = [...Array(200).keys()];
  const answers = Promise.all(numbers.map((number) => socket.emitWithAck('echo', number)));
  assert.equal((await socket.emitWithAck('echo', 200)).error.code, 'too_many');
  release();
  assert.deepEqual(await answers, numbers);
  assert.equal(await socket.emitWithAck('echo', 201), 201);
});
