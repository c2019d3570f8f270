import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { test } from 'node:test';
import { DAY } from '#core';
import { createClient } from '../support/client.js';
import { pressOnApprovalPage } from '../support/payments.js';
import { book, createDriver, createPassenger, sendQuote, sendRequest } from '../support/people.js';
import { serverFor } from '../support/suite.js';
import { PDF, uploadDocument } from '../support/uploads.js';

const PASSENGER = {
  displayName: 'Ottavia Quercioli',
  email: 'oq1984@example.com',
  phone: '+393398877665',
};
const DRIVER = {
  displayName: 'Zenobio Malaspina',
  email: 'zm1971@example.com',
  phone: '+393471122998',
};
const TRACES = {
  passenger: [
    'ottavia',
    'quercioli',
    'oq1984',
    '3398877665',
    'gelsomini',
    'wexford',
    '3330009988',
    'zq9917',
  ],
  driver: ['zenobio', 'malaspina', 'zm1971', '3471122998', 'till-of-z', 'scanned-card'],
};

/** Settings under which every mail stays queued. */
async function refusingMailServer(t) {
  const smtp = createServer((socket) => socket.on('error', () => {}).end('421 Not now\r\n'));
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  t.after(() => smtp.close());
  return { SMTP_URL: `smtp://127.0.0.1:${smtp.address().port}` };
}

/** Two people with a paid and reviewed trip, a booking and an open request, and chat on each. */
async function liveALife(server) {
  const passenger = await createPassenger(server, { ...PASSENGER, kind: 'professional' });
  const driver = await createDriver(server, { ...DRIVER, paypalId: 'till-of-z@example.com' });
  await driver.patch('/driver', { notes: 'Ask for Zenobio' });
  await uploadDocument(driver, { type: 'id_card' }, `${PDF}% scanned-card\n`);
  await passenger.put(`/favourites/${driver.id}`);
  const chatters = [
    [await passenger.connect(), 'This is Ottavia'],
    [await driver.connect(), 'Zenobio here'],
  ];

  async function quotedTrip() {
    const request = await sendRequest(passenger, {
      fromDetail: 'Via dei Gelsomini 4',
      toDetail: 'Casa Quercioli',
      note: 'Ring Ottavia',
      guestName: 'Lord Wexford',
      guestPhone: '333 000 9988',
      travelNumber: 'ZQ9917',
    });
    const quote = await sendQuote(driver, request, { message: 'Regards, Malaspina' });
    for (const [socket, text] of chatters) {
      const message = { clientKey: randomUUID(), requestId: request.id, driverId: driver.id, text };
      assert.ok((await socket.emitWithAck('message:send', message)).id);
    }
    return quote;
  }

  const past = await book(passenger, driver, await quotedTrip(), 'pay_now');
  const order = await passenger.post('/payments/paypal/order', { quoteId: past.id });
  await pressOnApprovalPage(order, 'pay');
  await passenger.post(`/payments/paypal/order/${order.id}/capture`);
  server.clock.advance(5 * DAY);
  await passenger.post(`/quotes/${past.id}/review`, { stars: 4, text: 'Zenobio is kind. Ottavia' });

  const upcoming = await book(passenger, driver, await quotedTrip(), 'pay_now');
  await passenger.post('/payments/paypal/order', { quoteId: upcoming.id });
  await quotedTrip();
  for (const { email } of [passenger, driver]) {
    await createClient(server).post('/auth/code/request', { email });
  }
  return { passenger, driver, upcoming };
}

/** Everything stored, as `[where, text]`: each table, uploads included, and the data folder. */
async function everythingStored({ context: { db, settings } }) {
  const stored = [];
  for (const { name } of await db.introspection.getTables()) {
    const rows = await db.selectFrom(name).selectAll().execute();
    stored.push([name, rows.flatMap(Object.values).join('\n')]);
  }
  for (const name of await readdir(settings.dataDir)) {
    stored.push([name, await readFile(join(settings.dataDir, name), 'latin1')]);
  }
  return stored.map(([where, text]) => [where, text.toLowerCase()]);
}

async function findTraces(server, traces) {
  const stored = await everythingStored(server);
  return traces.flatMap((trace) =>
    stored.filter(([, text]) => text.includes(trace)).map(([where]) => ({ trace, where })),
  );
}

for (const [role, traces] of Object.entries(TRACES)) {
  test(`a deleted ${role} leaves no trace, and the other party keeps the booking`, async (t) => {
    const server = await serverFor(t, { paypal: true, settings: await refusingMailServer(t) });
    const { upcoming, ...people } = await liveALife(server);
    const before = await findTraces(server, traces);
    assert.deepEqual(new Set(before.map(({ trace }) => trace)), new Set(traces));
    assert.ok(before.some(({ where }) => where === 'outbox'));

    const gone = people[role];
    await gone.delete('/me');
    assert.deepEqual(await findTraces(server, traces), []);
    const { db } = server.context;
    assert.deepEqual(await db.selectFrom('favourites').selectAll().execute(), []);
    await assert.rejects(gone.get('/me'), { status: 401 });

    if (role === 'driver') {
      assert.deepEqual(await db.selectFrom('fileContents').select('fileId').execute(), []);
      const { status, quotes } = await people.passenger.get(`/requests/${upcoming.requestId}`);
      assert.deepEqual([status, quotes[0].driver.displayName], ['booked', 'Deleted user']);
    } else {
      const { status, passenger } = await people.driver.get(`/offers/${upcoming.requestId}`);
      assert.deepEqual([status, passenger.displayName], ['booked', 'Deleted user']);
      const { ratingAvg, recommendations } = await people.driver.get('/driver');
      assert.deepEqual([ratingAvg, recommendations], [4, 0]);
    }
    assert.notEqual((await createPassenger(server, { email: gone.email })).id, gone.id);
  });
}
