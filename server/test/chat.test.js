import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { MINUTE } from '#core';
import { eventually } from './support/client.js';
import { createDriver, createPassenger, sendQuote, sendRequest } from './support/people.js';
import { startServer } from './support/server.js';

let server;
before(async () => (server = await startServer({ settings: { RATE_LIMIT_SCALE: 1 } })));
after(() => server.stop());

const send = (socket, message) => socket.timeout(20_000).emitWithAck('message:send', message);

/** A request with one quote, and both parties connected. */
async function openChat() {
  const passenger = await createPassenger(server, { displayName: 'Hotel desk' });
  const driver = await createDriver(server, { displayName: 'Van driver' });
  const request = await sendRequest(passenger);
  await sendQuote(driver, request);
  const historyPath = `/requests/${request.id}/messages/${driver.id}`;
  return {
    passenger,
    driver,
    request,
    passengerSocket: await passenger.connect(),
    driverSocket: await driver.connect(),
    threadPath: `/requests/${request.id}/threads/${driver.id}`,
    historyPath,
    line: (text) => ({ clientKey: randomUUID(), requestId: request.id, driverId: driver.id, text }),
    texts: async () => (await driver.get(historyPath)).items.map(({ text }) => text),
  };
}

test('a line reaches both parties as typed, and each sees who the other is', async () => {
  const chat = await openChat();
  const line = chat.line('<b>"Terminal 3"</b> & l’uscita\n🚐');
  const { id } = await send(chat.passengerSocket, line);

  const [stored] = (await chat.driver.get(chat.historyPath)).items;
  assert.deepEqual(stored, { ...line, id, senderId: chat.passenger.id, sentAt: stored.sentAt });
  for (const socket of [chat.passengerSocket, chat.driverSocket]) {
    assert.deepEqual(await socket.waitFor('message:new'), { ...stored, senderName: 'Hotel desk' });
  }
  assert.equal((await chat.driver.get(chat.threadPath)).peerName, 'Hotel desk');
  const thread = await chat.passenger.get(chat.threadPath);
  assert.deepEqual([thread.peerName, thread.peerAvailable], ['Van driver', true]);
  assert.match(thread.tripTitle, /Roma.*→ Positano/);
});

test('a line whose acknowledgement was lost arrives exactly once', async () => {
  const chat = await openChat();
  const line = chat.line('Are you there?');
  chat.passengerSocket.emit('message:send', line);
  const { id } = await chat.driverSocket.waitFor('message:new');
  chat.passengerSocket.close();

  assert.deepEqual(await send(await chat.passenger.connect(), line), { id });
  await send(chat.driverSocket, { ...line, text: 'Yes' });
  await chat.driverSocket.waitFor('message:new', ({ text }) => text === 'Yes');
  assert.equal(chat.driverSocket.received('message:new').length, 2);
  assert.deepEqual(await chat.texts(), ['Yes', 'Are you there?']);
});

test('one line sent over two connections at once is stored once', async () => {
  const chat = await openChat();
  const line = chat.line('Once');
  const sockets = [chat.passengerSocket, await chat.passenger.connect()];
  const [first, second] = await Promise.all(sockets.map((socket) => send(socket, line)));
  assert.deepEqual(second, { id: first.id });
  assert.deepEqual(await chat.texts(), ['Once']);
});

test('a burst keeps its order, across pages that a new line does not shift', async () => {
  const chat = await openChat();
  const texts = Array.from({ length: 70 }, (_, index) => `Line ${index}`);
  await Promise.all(texts.map((text) => send(chat.passengerSocket, chat.line(text))));

  const history = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await chat.driver.get(`${chat.historyPath}?cursor=${cursor}`);
    history.unshift(...page.items.toReversed());
    cursor = page.nextCursor;
    await send(chat.driverSocket, chat.line('Newer'));
  }
  assert.deepEqual(
    history.map(({ text }) => text),
    texts,
  );
  const times = history.map(({ sentAt }) => sentAt);
  assert.deepEqual([...new Set(times)].sort(), times);
});

test('lines are unread for their recipient until the thread is marked read', async () => {
  const chat = await openChat();
  const { passenger, driver, request } = chat;
  for (const text of ['One', 'Two']) await send(chat.driverSocket, chat.line(text));
  await send(chat.passengerSocket, chat.line('Three'));
  const unread = async (person, path) => (await person.get(path)).unreadMessages;

  const detail = await passenger.get(`/requests/${request.id}`);
  assert.deepEqual([detail.unreadMessages, detail.quotes[0].unreadMessages], [2, 2]);
  assert.equal(await unread(passenger, '/me/activity'), 2);
  await passenger.post(`${chat.threadPath}/read`);
  assert.equal(await unread(passenger, `/requests/${request.id}`), 0);
  assert.equal(await unread(driver, `/offers/${request.id}`), 1);
});

test('a thread opens with the quote, and only for its two parties', async () => {
  const chat = await openChat();
  const [rival, silent] = [await createDriver(server), await createDriver(server)];
  const request = await sendRequest(chat.passenger);
  for (const driver of [chat.driver, rival]) await sendQuote(driver, request);
  const rivalSocket = await rival.connect();
  const lineTo = (driver) => ({
    ...chat.line('Hello'),
    requestId: request.id,
    driverId: driver.id,
  });
  await send(chat.passengerSocket, lineTo(chat.driver));

  for (const [person, driver] of [
    [rival, chat.driver],
    [await createPassenger(server), chat.driver],
    [silent, silent],
    [chat.passenger, silent],
  ]) {
    assert.equal((await send(await person.connect(), lineTo(driver))).error.code, 'not_found');
    for (const part of ['messages', 'threads']) {
      await assert.rejects(person.get(`/requests/${request.id}/${part}/${driver.id}`), {
        status: 404,
      });
    }
  }
  await send(chat.passengerSocket, { ...lineTo(rival), text: 'For the rival' });
  assert.equal((await rivalSocket.waitFor('message:new')).text, 'For the rival');
});

test('a bad payload is refused in words, with or without an acknowledgement', async () => {
  const chat = await openChat();
  const lines = [' ', 'x'.repeat(1001), 'a\0b', 7].map(chat.line);
  const badKey = { ...chat.line('Hello'), clientKey: 'key' };
  for (const payload of [...lines, badKey, null, 'text', [], Buffer.from('bytes')]) {
    chat.driverSocket.emit('message:send', payload);
    const { error } = await send(chat.driverSocket, payload);
    assert.equal(error.code, 'bad_input');
    assert.ok(error.message);
  }
  chat.driverSocket.emit('message:send');
  chat.driverSocket.emit('message:send', chat.line('Still here'), 'not a function');
  await eventually(async () => (await chat.texts()).length);
  assert.deepEqual(await chat.texts(), ['Still here']);
});

test('the 121st line in a minute is refused, but never a repeat', async () => {
  const chat = await openChat();
  const lines = Array.from({ length: 121 }, () => chat.line('Hello'));
  const answers = await Promise.all(lines.map((line) => send(chat.driverSocket, line)));
  assert.equal(answers.filter(({ id }) => id).length, 120);
  assert.equal(answers[120].error.code, 'too_many');
  assert.deepEqual(await send(chat.driverSocket, lines[0]), answers[0]);

  server.clock.advance(MINUTE);
  assert.ok((await send(chat.driverSocket, lines[120])).id);
});

test('deleting an account erases its lines and closes the thread to new ones', async () => {
  const chat = await openChat();
  await send(chat.passengerSocket, chat.line('Room 12'));
  await send(chat.driverSocket, chat.line('Noted'));
  await chat.passenger.delete('/me');

  assert.deepEqual(await chat.texts(), ['Noted']);
  const { peerName, peerAvailable } = await chat.driver.get(chat.threadPath);
  assert.deepEqual([peerName, peerAvailable], ['Deleted user', false]);
  assert.equal((await send(chat.driverSocket, chat.line('Hello?'))).error.code, 'peer_unavailable');
});
