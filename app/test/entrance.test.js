import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { fill, openApp, people, restartApp, see, server, setOnline, tap } from './support/app';

const { secrets } = jest.requireMock('expo-secure-store');

// As in the demo, codes reach people and nothing needs a proved address.
beforeEach(() => void (server.context.codesReachPeople = true));

const signedIn = async () => expect(await screen.findByLabelText('Account')).toBeOnTheScreen();

async function pasteLatestCode() {
  const [code] = (await server.mails()).at(-1).text.match(/\d{6}/);
  await fill('Six-digit code', `Your code is ${code.slice(0, 3)} ${code.slice(3)}`);
}

async function askForCode(email) {
  await tap('Sign in');
  await fill('E-mail', email);
  await tap('E-mail me a code instead');
  await tap('Send code');
  await see('Check your e-mail');
}

test('signing up asks for a role and offers to prove the address, and outlasts a restart', async () => {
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
  await fill('Phone', '(212) 555-0100');
  await tap('Continue');
  await see(/with its country code/);
  await tap('Country code: IT +39, Italy');
  await fill('Search countries', 'united st');
  await tap(/^United States/);
  await see('Read as +1 212 555 0100 (United States)');
  await tap('Continue');

  await fill('E-mail', 'right@example.com');
  await tap('Send code');
  await see(/sent to right@example.com/);
  await pasteLatestCode();
  await waitFor(() => expect(screen.queryByText('Confirm your e-mail')).toBeNull());

  await restartApp({ path: 'account' });
  await see('right@example.com');
  await see('+1 212 555 0100');
});

test('without mail no code is offered, and a wrong password shows the message of the server', async () => {
  server.context.codesReachPeople = false;
  const { email, password } = await people.createPassenger(server);
  await openApp();
  await tap('Sign in');
  await see('This server sends no e-mail, so it cannot offer codes.');
  expect(screen.queryByText('E-mail me a code instead')).toBeNull();
  await fill('E-mail', email);
  await fill('Password', 'not the password');
  await tap('Sign in');
  await see('Wrong e-mail address or password');

  await fill('Password', password);
  await tap('Sign in');
  await signedIn();
});

test('the code screen outlasts a restart, and a new code clears the digits', async () => {
  await openApp();
  await askForCode('by-code@example.com');
  await restartApp();
  await fill('Six-digit code', '123');
  await tap('Send a new code');
  await see('A new code is on its way');
  await waitFor(() => expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue(''));
  await pasteLatestCode();
  await see('Who are you?');
});

test('the first code clears the password and offers to set a new one', async () => {
  const { email } = await people.createPassenger(server);
  await openApp();
  await askForCode(email);
  await pasteLatestCode();
  await tap('Set a password');
  await fill('New password', 'a new password');
  await tap('Save password');
  await signedIn();

  expect((await people.logIn(server, { email, password: 'a new password' })).email).toBe(email);
});

test('signing out clears the phone at once, and ends the token when the server is back', async () => {
  const person = await people.createPassenger(server);
  await openApp({ person, path: 'account' });
  await tap('Sign out');
  await setOnline(false);
  await tap('Yes, sign out');
  await see('Private Driver');
  const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(stored).not.toContain(person.token);
  expect(stored).not.toContain(person.email);
  expect((await person.call('GET', '/me')).status).toBe(200);

  screen.unmount();
  await setOnline(true);
  await openApp();
  await see('Private Driver');
  await waitFor(() => expect([...secrets.values()].join()).not.toContain(person.token));
  expect((await person.call('GET', '/me')).status).toBe(401);
});
