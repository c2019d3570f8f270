import { screen, waitFor } from '@testing-library/react-native';
import { fill, openApp, people, restartApp, see, server, tap } from './support/app';
import { loseReplyTo } from './support/loseReply';
import { openAccount } from './support/account';

test('an edit of the profile sends only what changed, and leaving it unsaved asks first', async () => {
  const person = await people.createPassenger(server);
  await openApp({ person, path: 'account' });
  await tap(/^Edit profile/);
  await fill('Name', 'Hotel Desk');
  await tap('Professional', 'radio');
  await tap('Back');
  await tap('Keep editing');
  await person.patch('/me', { phone: '+39061234567' });
  await tap('Save');
  await screen.findByRole('button', { name: 'Sign out' });
  await see('Hotel Desk');
  await see('Professional');
  await see('+39 06 123 4567');
});

test('an approved driver is warned before saving a new name', async () => {
  await openApp({ person: await people.createDriver(server), path: 'account/profile' });
  await fill('Name', 'Another Driver');
  await see(/^With a new name we check your licences/);
});

test('a new language keeps the screen, and the account takes it and the mail switch', async () => {
  const person = await people.createPassenger(server);
  await openApp({ person, path: 'account/credits' });
  await tap('Back');
  await openAccount();
  await tap('Notices by e-mail', 'switch');
  await tap('Italiano', 'radio');
  await screen.findByRole('button', { name: 'Esci' });
  await waitFor(async () =>
    expect(await person.get('/me')).toMatchObject({ locale: 'it', mailNotices: false }),
  );
  await tap('English', 'radio');
  await screen.findByRole('button', { name: 'Sign out' });
});

test('Account asks the unproved for a code, and then offers to change the address', async () => {
  server.context.codesReachPeople = true;
  const person = await people.createPassenger(server);
  await openApp({ person, path: 'account' });
  await see('Your address is not confirmed');
  await tap('Confirm your e-mail');
  await tap('Send code');
  await see(/^Enter the code/);
  await fill('Six-digit code', (await server.mails()).at(-1).text.match(/\d{6}/)[0]);
  await screen.findByRole('button', { name: 'Change e-mail address' });
  expect((await person.get('/me')).emailProved).toBe(true);
});

test('changing the password keeps this phone signed in, even when the reply is lost', async () => {
  const person = await people.createPassenger(server);
  await openApp({ person, path: 'account/password' });
  await fill('Current password', person.password);
  await fill('New password', 'another password');
  loseReplyTo('put');
  await tap('Save password');
  await screen.findByLabelText('Account');
  expect((await people.logIn(server, { ...person, password: 'another password' })).id).toBe(
    person.id,
  );
});

test('a suspended user is signed out, and reads the reason, which is not left for the next', async () => {
  const person = await people.createDriver(server);
  await openApp({ person, path: 'profile' });
  await see('Approved');
  const admin = await server.admin();
  await admin.post(`/admin/users/${person.id}/suspend`, { reason: 'Licence withdrawn' });
  await see('Your account is suspended: Licence withdrawn');

  await restartApp();
  await see('Private Driver');
  expect(screen.queryByText(/suspended/)).toBeNull();
});

test('deleting the account warns about upcoming bookings, and says when it is done with no reply', async () => {
  const driver = await people.createDriver(server);
  const person = await people.createPassenger(server);
  const quote = await people.sendQuote(driver, await people.sendRequest(person));
  await people.book(person, driver, quote);
  await openApp({ person, path: 'account' });
  await tap('Delete account');
  await see('You have 1 upcoming booking');
  loseReplyTo('delete');
  await tap('Delete for good');
  await see('Your account has been deleted');
  expect((await person.call('GET', '/me')).status).toBe(401);
});
