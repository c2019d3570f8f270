import assert from 'node:assert/strict';
import {
  book,
  createDriver,
  createPassenger,
  logIn,
  sendQuote,
  sendRequest,
} from '../server/test/support/people.js';
import { control, fill, gone, inspect, journey, openTab, see, tap } from './support/journey.js';

journey('a suspended driver is signed out, and returns once restored', async ({ server, open }) => {
  const driver = await createDriver(server, { email: 'driver@example.com' });
  await createPassenger(server, { displayName: 'W'.repeat(100), kind: 'professional' });
  const page = await open(driver, { path: 'profile' });
  await see(page, 'Approved');

  const admin = await open(await server.admin());
  await openTab(admin, 'Accounts');
  await see(admin, 'WWW');
  await inspect(admin, 'accounts');
  await admin.reload();
  await fill(admin, 'Search accounts', '347 765');
  await gone(admin, 'WWW');
  await tap(admin, 'Suspend Test Driver');
  await fill(admin, 'Reason', 'Licence withdrawn');
  await inspect(admin, 'suspend');
  await tap(admin, 'Suspend account');

  await see(page, 'Your account is suspended: Licence withdrawn');
  await inspect(page, 'suspended-welcome');
  await tap(page, 'Sign in');
  await fill(page, 'E-mail', driver.email);
  await fill(page, 'Password', driver.password);
  await tap(page, 'Sign in');
  await page.getByRole('alert').getByText('Licence withdrawn').waitFor();
  await inspect(page, 'suspended-sign-in');

  await tap(admin, 'Restore Test Driver');
  await tap(admin, 'Restore account');
  await control(admin, 'Suspend Test Driver').waitFor();
  await tap(page, 'Sign in');
  await openTab(page, 'Profile');
  await see(page, 'Approved');
});

journey('a passenger edits the profile and changes the password', async ({ server, open }) => {
  const passenger = await createPassenger(server);
  const page = await open(passenger, { path: 'account' });
  await tap(page, /^Edit profile/);
  await fill(page, 'Name', 'Hotel Desk');
  await fill(page, 'Phone', '0039 06 1234567');
  await tap(page, 'Professional', 'radio');
  await inspect(page, 'edit-profile');
  await tap(page, 'Save');
  await see(page, '+39 06 123 4567');

  await tap(page, 'Change password');
  await fill(page, 'Current password', 'not the password');
  await fill(page, 'New password', 'another password');
  await tap(page, 'Save password');
  await page.getByRole('alert').waitFor();
  await inspect(page, 'password');
  await fill(page, 'Current password', passenger.password);
  await tap(page, 'Save password');
  await control(page, 'Sign out').waitFor();
  const { kind } = await logIn(server, { ...passenger, password: 'another password' });
  assert.equal(kind, 'professional');
});

journey('deleting an account warns about upcoming bookings', async ({ server, open }) => {
  const driver = await createDriver(server);
  const passenger = await createPassenger(server);
  const request = await sendRequest(passenger);
  await book(passenger, driver, await sendQuote(driver, request));

  const page = await open(driver, { path: 'account' });
  await tap(page, 'Delete account');
  await see(page, 'You have 1 upcoming booking');
  await inspect(page, 'delete-account');
  await tap(page, 'Delete for good');
  await see(page, 'Your account has been deleted');

  const { quotes } = await passenger.get(`/requests/${request.id}`);
  assert.equal(quotes[0].driver.displayName, 'Deleted user');
  await assert.rejects(logIn(server, driver), { status: 401 });
});
