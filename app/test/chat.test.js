import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { fill, openApp, people, restartApp, see, server, setOnline, tap } from './support/app';

const Notifications = jest.requireMock('expo-notifications');

async function chatting() {
  const trip = await people.quotedTrip(server);
  const thread = { requestId: trip.request.id, driverId: trip.driver.id };
  const socket = await trip.driver.connect();
  return {
    ...trip,
    socket,
    path: `chat/${thread.requestId}/${thread.driverId}`,
    driverSays: (text) =>
      socket.emitWithAck('message:send', { ...thread, text, clientKey: randomUUID() }),
  };
}

async function say(text) {
  await fill('Message', text);
  await tap('Send');
}

const allDelivered = () => waitFor(() => expect(screen.queryByText('Pending')).toBeNull());
const listed = () => Notifications.tray.map(({ title, body }) => `${title}: ${body}`);

test('messages written offline survive a restart, and arrive once and in order', async () => {
  const { passenger, path, socket } = await chatting();
  await openApp({ person: passenger, path });
  await see('No messages yet');
  await setOnline(false);
  await say('First');
  await say('Second');

  await restartApp({ path });
  await see('Second');
  expect(screen.getAllByText('Pending')).toHaveLength(2);
  await setOnline(true);
  await allDelivered();
  await socket.waitFor('message:new', ({ text }) => text === 'Second');
  expect(socket.received('message:new').map(({ text }) => text)).toEqual(['First', 'Second']);
  expect(screen.getAllByText('First')).toHaveLength(1);
});

test('a refused message is kept with its reason until it is removed', async () => {
  const { passenger, driver, path } = await chatting();
  await openApp({ person: passenger, path });
  await see('No messages yet');
  await setOnline(false);
  await say('Are you there?');
  await driver.delete('/me');
  await setOnline(true);

  await see('Not sent. This person can no longer receive messages');
  await see('Are you there?');
  await tap('Remove');
  await see('No messages yet');
});

test('a message raises a notification that opens its chat, unless it is ours or that chat is open', async () => {
  const { passenger, path, driverSays } = await chatting();
  await openApp({ person: passenger, path });
  // Its delivery shows that the socket is up.
  await say('Hello');
  await allDelivered();
  await driverSays('Good morning');
  await see('Good morning');
  await waitFor(async () => expect((await passenger.get('/me/activity')).unreadMessages).toBe(0));
  expect(listed()).toEqual([]);

  await tap('Back');
  await driverSays('I am outside');
  await screen.findByLabelText('Requests, 1 new');
  expect(listed()).toEqual(['Test Driver: I am outside']);

  const [notification] = Notifications.tray;
  screen.unmount();
  act(() => Notifications.tapNotification(notification));
  await openApp();
  await see('I am outside');
  await see('Good morning');
});

test('each side is told of what the other did, and signing out clears the notifications', async () => {
  const { passenger, driver, path, request, quote } = await chatting();
  await openApp({ person: driver, path });
  await say('Hello');
  await allDelivered();

  const other = await people.sendRequest(passenger);
  await people.sendQuote(driver, other);
  await people.book(passenger, driver, quote);
  await passenger.post(`/requests/${other.id}/cancel`);
  await passenger.delete('/me');
  await see('A booking is on hold');
  expect(
    Notifications.tray.map(({ title, data }) => [title, data.target.params.requestId]),
  ).toEqual([
    ['New request', other.id],
    ['Quote accepted: confirm it', request.id],
    ['Quote rejected', other.id],
    ['A booking is on hold', request.id],
  ]);

  act(() => Notifications.tapNotification(Notifications.tray[2]));
  await see('This request was cancelled');
  await tap('Back');
  await tap('Back');
  fireEvent.press(await screen.findByLabelText('Account'));
  await tap('Sign out');
  await tap('Yes, sign out');
  await see('Private Driver');
  expect(listed()).toEqual([]);
});
