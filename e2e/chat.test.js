import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { eventually } from '../server/test/support/client.js';
import { quotedTrip } from '../server/test/support/people.js';
import { control, fill, gone, inspect, journey, see, tap } from './support/journey.js';
import { isAcknowledgement, isEvent, socketLine } from './support/line.js';

async function chatting(server) {
  const trip = await quotedTrip(server);
  const thread = { requestId: trip.request.id, driverId: trip.driver.id };
  const socket = await trip.driver.connect();
  return {
    ...trip,
    path: `chat/${thread.requestId}/${thread.driverId}`,
    driverSays: (text) =>
      socket.emitWithAck('message:send', { ...thread, text, clientKey: randomUUID() }),
    async stored() {
      const { items } = await trip.driver.get(
        `/requests/${thread.requestId}/messages/${thread.driverId}`,
      );
      return items.map(({ text }) => text).reverse();
    },
  };
}

async function say(page, text) {
  await fill(page, 'Message', text);
  await tap(page, 'Send');
}

journey(
  'check 11: messages written offline are pending, then delivered in order',
  async ({ server, open }) => {
    const { passenger, driver, request, path, stored } = await chatting(server);
    const page = await open(passenger, { path });
    const driverPage = await open(driver, { path: `offers/${request.id}` });
    await see(page, 'No messages yet');
    await inspect(page, 'chat-empty');
    await say(page, 'Is there room for <b>skis</b>? ⛷️');

    await control(driverPage, 'Chat (1)').waitFor();
    await tap(driverPage, /^Test Passenger.*skis/);
    await fill(driverPage, 'Message', 'Yes, there is a roof box.\nHow many pairs?');
    await driverPage.keyboard.press('Enter');
    await see(page, 'How many pairs?');
    assert.equal(await page.getByRole('alert').count(), 0);

    await page.context().setOffline(true);
    await see(page, 'Offline');
    await say(page, 'Two pairs');
    await say(page, 'And a sledge');
    await page.getByText('Pending').nth(1).waitFor();
    await inspect(page, 'chat');
    assert.equal((await stored()).length, 2);

    await page.context().setOffline(false);
    await gone(page, 'Pending');
    await see(driverPage, 'And a sledge');
    assert.deepEqual((await stored()).slice(2), ['Two pairs', 'And a sledge']);
    await tap(driverPage, 'Back');
    await control(driverPage, 'Chat').waitFor();
  },
);

journey(
  'a lost acknowledgement leaves exactly one message, also across a reload',
  async ({ server, open }) => {
    const { passenger, path, stored } = await chatting(server);
    const line = socketLine();
    const page = await open(passenger, { path, prepare: line.prepare });
    await see(page, 'No messages yet');
    line.holding = (frame) => isAcknowledgement(frame) || isEvent(frame);
    await say(page, 'Only once');
    await eventually(() => line.held.some(isAcknowledgement));
    await say(page, 'Then this');

    Object.assign(line, { holding: null, down: true });
    await line.cut();
    await page.reload();
    await see(page, 'Pending');
    line.down = false;
    await gone(page, 'Pending');
    assert.deepEqual(await stored(), ['Only once', 'Then this']);
    assert.equal(await page.getByText('Only once').count(), 1);
  },
);

journey('a long history loads page by page', async ({ server, open }) => {
  const { passenger, path, driverSays } = await chatting(server);
  for (let number = 1; number <= 70; number += 1) await driverSays(`Line ${number}.`);
  const page = await open(passenger, { path });
  await see(page, 'Line 70.');
  assert.equal(await page.getByText('Line 1.').count(), 0);

  await page.getByText('Line 70.').hover();
  while (!(await page.getByText('Line 1.').count())) await page.mouse.wheel(0, -600);
  await eventually(async () => (await passenger.get('/me/activity')).unreadMessages === 0);
});

journey('Enter sends neither on a touch screen nor while composing', async ({ server, open }) => {
  const { passenger, path, stored } = await chatting(server);
  const phone = await open(passenger, { path, hasTouch: true, isMobile: true });
  await fill(phone, 'Message', 'First line');
  await phone.keyboard.press('Enter');
  assert.equal(await control(phone, 'Message', 'textbox').inputValue(), 'First line\n');

  const desk = await open(passenger, { path });
  await fill(desk, 'Message', 'にほん');
  await control(desk, 'Message', 'textbox').dispatchEvent('keydown', {
    key: 'Enter',
    keyCode: 229,
  });
  await desk.keyboard.insertText('へ');
  await desk.keyboard.press('Enter');
  await eventually(async () => (await stored()).length);
  assert.deepEqual(await stored(), ['にほんへ']);
});
