import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { BLANK_TRIP } from '../src/screens/passenger/request/draftTrip';
import { fill, openApp, people, restartApp, see, server, setOnline, tap } from './support/app';
import { openAccount, signIn } from './support/account';

const storedNote = async () => JSON.parse(await AsyncStorage.getItem('draft')).trip.details.note;

test('the draft and unsent chat wait for the person who was signed out, and for nobody else', async () => {
  const { passenger, driver, request } = await people.quotedTrip(server);
  const stranger = await people.createPassenger(server);
  const socket = await driver.connect();
  const details = { ...BLANK_TRIP.details, note: 'Two dogs' };
  const draft = { edited: true, trip: { ...BLANK_TRIP, details } };
  await AsyncStorage.setItem('draft', JSON.stringify(draft));
  await openApp({ person: passenger, path: `chat/${request.id}/${driver.id}` });
  await see('No messages yet');
  await setOnline(false);
  await fill('Message', 'We have landed');
  await tap('Send');
  const password = 'another password';
  await passenger.put('/me/password', { currentPassword: passenger.password, password });
  await setOnline(true);
  await see('Sign in to continue');

  await restartApp();
  await tap('Sign in');
  await signIn(stranger);
  await openAccount();
  expect(await storedNote()).toBe('');
  await tap('Sign out');
  await tap('Yes, sign out');
  await see('Private Driver');
  expect(socket.received('message:new')).toEqual([]);

  await tap('Sign in');
  await signIn({ ...passenger, password });
  await screen.findByLabelText('Account');
  expect(await storedNote()).toBe('Two dogs');
  expect(await socket.waitFor('message:new')).toMatchObject({
    text: 'We have landed',
    senderId: passenger.id,
  });
});
