import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import test from 'node:test';
import { findArea, LIMITS } from '#core';
import { eventually } from '../support/client.js';
import { installation } from '../support/installation.js';
import {
  createDriver,
  createPassenger,
  SALOON,
  sendQuote,
  sendRequest,
} from '../support/people.js';
import { refused } from '../support/suite.js';
import { form, PDF, picture, uploadDocument } from '../support/uploads.js';

const HEAP_MB = 128;
const PROCESS_MB = 768;
const NODE_OPTIONS = `--max-old-space-size=${HEAP_MB} --import=${new URL('reportMemory.js', import.meta.url)}`;

const times = (count, call) => Promise.all(Array.from({ length: count }, (_, n) => call(n)));

/** Runs `work(server)` on a process with a small heap, which must survive it within its budget. */
async function underCap(t, work) {
  const server = await (await installation(t)).serve({ NODE_OPTIONS });
  await work(server);
  assert.equal(await server.process.end('SIGTERM'), 0, server.process.output);
  const peak = Number(/Peak: (\d+)/.exec(server.process.output)[1]);
  t.diagnostic(`The server's peak was ${peak} MB`);
  assert.ok(peak < PROCESS_MB, `the server took ${peak} MB`);
}

const pdfOf = (size) =>
  Buffer.concat([Buffer.from(PDF), randomBytes(size - PDF.length).map((byte) => byte | 0x80)]);

test('the largest files, many at once, are taken, refused and sent within the memory budget', async (t) => {
  const largest = pdfOf(LIMITS.fileBytes);
  const tooLarge = Buffer.concat([largest, Buffer.from(' ')]);
  const [jpeg, progressive, png, tooManyPixels] = await Promise.all([
    picture(8000, 8000).jpeg({ optimiseCoding: false }).toBuffer(),
    picture(8000, 8000).jpeg({ progressive: true }).withMetadata({ orientation: 6 }).toBuffer(),
    picture(8000, 8000).png({ compressionLevel: 1 }).toBuffer(),
    picture(8000, 8001).jpeg({ optimiseCoding: false }).toBuffer(),
  ]);

  await underCap(t, async (server) => {
    const driver = await createDriver(server, { status: 'draft' });
    const document = (bytes) => uploadDocument(driver, { type: 'id_card' }, bytes);
    const photo = (bytes) => driver.post('/driver/photo', form(bytes));
    await Promise.all([
      times(8, () => document(largest)),
      times(4, (n) => photo([jpeg, progressive, png][n % 3])),
      times(4, () => refused(photo(tooManyPixels), 413)),
      times(4, () => refused(document(tooLarge), 413)),
      times(4, () => refused(document(randomBytes(LIMITS.fileBytes)), 415)),
    ]);
    const { fileUrl } = await document(largest);
    const headers = { authorization: `Bearer ${driver.token}` };
    const stalled = await times(60, () => fetch(server.url + fileUrl, { headers }));
    await times(4, async () => assert.ok(largest.equals(await driver.get(fileUrl))));
    await Promise.all(stalled.map(({ body }) => body.cancel()));
  });
});

test('the largest profile, oversized bodies and a flood of events stay within it too', (t) =>
  underCap(t, async (server) => {
    const [driver, passenger] = await Promise.all([createDriver(server), createPassenger(server)]);
    const quote = await sendQuote(driver, await sendRequest(passenger));

    const areas = Array.from({ length: 9000 }, (_, n) => String(n).padStart(6, '0'))
      .filter((code) => findArea('municipality', code))
      .map((placeCode) => ({ level: 'municipality', placeCode }));
    const setAreas = (count) => driver.put('/driver/areas', { areas: areas.slice(0, count) });
    await setAreas(LIMITS.serviceAreas);
    await refused(setAreas(LIMITS.serviceAreas + 1), 400);
    await times(LIMITS.vehicles - 1, () => driver.post('/driver/vehicles', SALOON));
    await refused(driver.post('/driver/vehicles', SALOON), 409);
    await times(20, () => passenger.get(`/drivers/${driver.id}`));
    const note = 'x'.repeat(LIMITS.jsonBytes);
    await times(50, () => refused(sendRequest(passenger, { note }), 413));

    const socket = await passenger.connect();
    const line = { requestId: quote.requestId, driverId: driver.id, text: 'Hello' };
    const padding = 'x'.repeat(LIMITS.jsonBytes - 1000);
    // On a slow machine the heartbeat waits behind the flood, and the socket is dropped.
    const answers = await times(2000, () =>
      socket
        .emitWithAck('message:send', { ...line, clientKey: randomUUID(), padding })
        .catch(() => null),
    );
    assert.ok(answers.filter(Boolean).every(({ id, error }) => id || error.code === 'too_many'));

    const another = await passenger.connect();
    assert.ok((await another.emitWithAck('message:send', { ...line, clientKey: randomUUID() })).id);
    another.emit('message:send', { ...line, padding: note });
    await eventually(() => another.disconnected);
  }));
