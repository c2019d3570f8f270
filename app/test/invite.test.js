import { waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { openApp, people, restartApp, see, server, tap } from './support/app';
import { signIn } from './support/account';

async function createInviter() {
  const person = await people.createDriver(server, { displayName: 'Inviting Driver' });
  const { inviteCode, inviteUrl } = await person.get('/driver');
  return { person, inviteUrl, path: `invite/${inviteCode}` };
}

test('a driver shares the link through the share sheet', async () => {
  const { person, inviteUrl } = await createInviter();
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await openApp({ person, path: 'share' });
  await tap('Share your link');
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(inviteUrl) });
});

test('the link leads a visitor through sign-in to the driver, also across a restart', async () => {
  const inviter = await createInviter();
  const passenger = await people.createPassenger(server);
  await openApp({ path: inviter.path });
  await see('Inviting Driver invites you');
  await restartApp();
  await tap('Sign in');
  await signIn(passenger);
  await tap('Add to favourites');
  await waitFor(async () =>
    expect((await passenger.get('/favourites')).items).toMatchObject([{ id: inviter.person.id }]),
  );
});

test('an invitation that was left does not capture the next to sign in', async () => {
  const { path } = await createInviter();
  const passenger = await people.createPassenger(server);
  await openApp({ path });
  await see('Inviting Driver invites you');
  await tap('Back');
  await see('Private Driver');
  await restartApp();
  await tap('Sign in');
  await signIn(passenger);
  await see('No requests yet');
});

test('a driver is told who invites, and an unknown code says so', async () => {
  const { path } = await createInviter();
  await openApp({ person: await people.createDriver(server), path });
  await see(/You already drive with us/);
  await restartApp({ path: 'invite/UNKNOWN' });
  await see('This invitation is not valid');
});
