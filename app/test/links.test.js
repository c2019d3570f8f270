import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { openApp, people, see, server, tap } from './support/app';
import { openAccount, signIn } from './support/account';

/** Has the phone hand a link to the running app. */
const followLink = (url) =>
  act(() => Linking.addEventListener.mock.calls.findLast(([name]) => name === 'url')[1]({ url }));

test('the launch link leads through sign-in, and is not replayed for the next account', async () => {
  const [first, second] = await Promise.all([1, 2].map(() => people.createPassenger(server)));
  await openApp({ path: 'account/credits' });
  await signIn(first);
  await see('GeoNames');

  await tap('Back');
  await openAccount();
  await tap('Sign out');
  await tap('Yes, sign out');
  await see('Private Driver');
  await tap('Sign in');
  await signIn(second);
  await see('No requests yet');
  expect(screen.queryByText('GeoNames')).toBeNull();
});

test('a link that finds the token ended leads on after signing in again', async () => {
  const person = await people.createPassenger(server);
  const user = await person.get('/me');
  await person.post('/auth/logout');
  await openApp({ person: { ...person, get: async () => user }, path: 'account/credits' });
  await see('Sign in to continue');
  await signIn(person);
  await see('GeoNames');
});

test('the running app follows its own links and those of its server', async () => {
  const person = await people.createPassenger(server);
  await openApp();
  await see('Private Driver');
  followLink(`${server.url}/app/account`);
  await signIn(person);
  await screen.findByRole('button', { name: 'Sign out' });

  followLink('privatedriver://app/account/credits');
  await see('GeoNames');
});
