import { screen } from '@testing-library/react-native';
import { fill, openApp, people, see, server, tap } from './support/app';

test('the profile is edited, and leaving with unsaved changes asks first', async () => {
  await openApp({ person: await people.createPassenger(server), path: 'account' });
  await tap(/^Edit profile/);
  await fill('Name', 'Hotel Desk');
  await tap('Professional', 'radio');
  await tap('Back');
  await tap('Keep editing');
  await tap('Save');
  await screen.findByRole('button', { name: 'Sign out' });
  await see('Hotel Desk');
  await see('Professional');
});

test('changing the password keeps this phone signed in', async () => {
  const person = await people.createPassenger(server);
  await openApp({ person, path: 'account/password' });
  await fill('Current password', person.password);
  await fill('New password', 'another password');
  await tap('Save password');
  await screen.findByLabelText('Account');
  expect((await people.logIn(server, { ...person, password: 'another password' })).id).toBe(
    person.id,
  );
});

test('a suspended user is signed out, and reads the reason', async () => {
  const person = await people.createDriver(server);
  await openApp({ person, path: 'profile' });
  await see('Approved');
  const admin = await server.admin();
  await admin.post(`/admin/users/${person.id}/suspend`, { reason: 'Licence withdrawn' });
  await see('Your account is suspended: Licence withdrawn');
});

test('deleting the account warns about upcoming bookings first', async () => {
  const driver = await people.createDriver(server);
  const person = await people.createPassenger(server);
  const quote = await people.sendQuote(driver, await people.sendRequest(person));
  await people.book(person, driver, quote);
  await openApp({ person, path: 'account' });
  await tap('Delete account');
  await see('You have 1 upcoming booking');
  await tap('Delete for good');
  await see('Your account has been deleted');
  expect((await person.call('GET', '/me')).status).toBe(401);
});
