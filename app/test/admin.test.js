import { screen, waitFor } from '@testing-library/react-native';
import { fill, openApp, people, restartApp, see, server, tap } from './support/app';

const { uploadDocument } = global.world.uploads;

test('a driver is rejected with a reason, approved, and has a later document verified', async () => {
  const driver = await people.createDriver(server, { status: 'pending' });
  const profile = () => driver.get('/driver');
  const admin = await server.admin();
  await openApp({ person: admin });
  await tap(/Test Driver/);
  await tap('Reject');
  await tap('Reject driver');
  await see('Give a reason');
  await fill('Reason', 'The licence is blurred');
  await tap('Reject driver');
  await see('Nothing to review');
  expect(await profile()).toMatchObject({ statusReason: 'The licence is blurred' });

  await driver.post('/driver/submit');
  await restartApp();
  await tap(/Test Driver/);
  await tap('Approve');
  await see('Nothing to review');
  expect(await profile()).toMatchObject({ status: 'approved' });

  await uploadDocument(driver, { type: 'ncc_licence' });
  await restartApp();
  await tap(/1 new document/);
  await tap('Verify');
  await waitFor(() => expect(screen.queryByText('Not checked')).toBeNull());
  expect((await profile()).documents.every(({ verified }) => verified)).toBe(true);
});

test('an account is found, suspended and restored', async () => {
  const passenger = await people.createPassenger(server, { displayName: 'Hotel Desk' });
  await openApp({ person: await server.admin(), path: 'accounts' });
  await fill('Search accounts', 'nobody');
  await see('No account found');
  await fill('Search accounts', 'hot');
  await tap('Suspend Hotel Desk');
  await fill('Reason', 'Abusive messages');
  await tap('Suspend account');
  await see('Suspended');
  await expect(people.logIn(server, passenger)).rejects.toThrow(/Abusive messages/);

  await tap('Restore Hotel Desk');
  await tap('Restore account');
  await screen.findByLabelText('Suspend Hotel Desk');
  expect((await people.logIn(server, passenger)).id).toBe(passenger.id);
});

test('approval stops at a change made during the review, and asks about an expired paper', async () => {
  const driver = await people.createDriver(server, { status: 'pending', displayName: 'Changing' });
  await uploadDocument(driver, { type: 'ncc_licence', expiresOn: '2020-01-31' });
  await openApp({ person: await server.admin(), path: `review/${driver.id}` });
  await see('Mercedes-Benz E-Class');
  await tap('Approve');
  await see('Hire-with-driver licence: expired on 31 Jan 2020');
  await driver.patch(`/driver/vehicles/${driver.vehicles[0].id}`, { model: 'Vito' });
  await tap('Accept anyway');
  await tap('See what changed');
  await see(/Vehicle \(Mercedes-Benz Vito\), before: Mercedes-Benz E-Class/);
  expect(await driver.get('/driver')).toMatchObject({ status: 'pending' });

  await tap('Approve');
  await tap('Accept anyway');
  await waitFor(async () => expect((await driver.get('/driver')).status).toBe('approved'));
});
