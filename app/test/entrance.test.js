import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { fill, openApp, people, restartApp, see, server, tap } from './support/app';

const signedIn = async () => expect(await screen.findByLabelText('Account')).toBeOnTheScreen();

async function signInByCode(email) {
  await tap('Sign in');
  await fill('E-mail', email);
  await tap('E-mail me a code instead');
  await tap('Send code');
  await see('Check your e-mail');
  const [code] = (await server.mails()).at(-1).text.match(/\d{6}/);
  await fill('Six-digit code', `Your code is ${code.slice(0, 3)} ${code.slice(3)}`);
}

test('signing up asks for a role, and the sign-in survives a restart', async () => {
  await openApp();
  await tap('Create account');
  await fill('Name', 'New Passenger');
  await fill('E-mail', 'New@Example.com ');
  await fill('Password', 'short');
  await tap('Create account');
  await see('Use at least 8 characters');

  await fill('Password', 'long enough');
  await tap('Create account');
  await tap('Continue');
  await see('Choose Passenger or Driver');
  await tap(/Passenger/, 'radio');
  await fill('Phone', '333 123 4567');
  await tap('Continue');
  await signedIn();

  await restartApp({ path: 'account' });
  await see('new@example.com');
  await see('+39 333 123 4567');
});

test('a wrong password shows the message of the server', async () => {
  const { email, password } = await people.createPassenger(server);
  await openApp();
  await tap('Sign in');
  await fill('E-mail', email);
  await fill('Password', 'not the password');
  await tap('Sign in');
  await see('Wrong e-mail address or password');

  await fill('Password', password);
  await tap('Sign in');
  await signedIn();
});

test('a pasted code signs a new address in', async () => {
  await openApp();
  await signInByCode('by-code@example.com');
  await see('Who are you?');
});

test('the first code clears the password and offers to set a new one', async () => {
  const { email } = await people.createPassenger(server);
  await openApp();
  await signInByCode(email);
  await tap('Set a password');
  await fill('New password', 'a new password');
  await tap('Save password');
  await signedIn();

  expect((await people.logIn(server, { email, password: 'a new password' })).email).toBe(email);
});

test('signing out ends the token and leaves nothing of the user on the phone', async () => {
  const person = await people.createPassenger(server);
  await openApp({ person, path: 'account' });
  await tap('Sign out');
  await tap('Yes, sign out');
  await see('Private Driver');

  const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(stored).not.toContain(person.token);
  expect(stored).not.toContain(person.email);
  expect((await person.call('GET', '/me')).status).toBe(401);
});
