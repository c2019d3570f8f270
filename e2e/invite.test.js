import assert from 'node:assert/strict';
import { eventually } from '../server/test/support/client.js';
import { createDriver, createPassenger, logIn, PASSWORD } from '../server/test/support/people.js';
import { control, fill, inspect, journey, see, tap } from './support/journey.js';

async function createInviter(server) {
  const driver = await createDriver(server, { displayName: 'Inviting Driver' });
  return { driver, path: (await driver.get('/driver')).inviteUrl };
}

async function join(page, role) {
  await tap(page, 'Create account');
  await see(page, 'Free for passengers');
  await page.reload();
  await fill(page, 'Name', 'Invited Contact');
  await fill(page, 'E-mail', 'contact@example.com');
  await fill(page, 'Password', PASSWORD);
  await tap(page, 'Create account');
  await see(page, 'Who are you?');
  await page.reload();
  await tap(page, new RegExp(`^${role}`), 'radio');
  await fill(page, 'Phone', '+39 06 1234567');
  await tap(page, 'Professional', 'radio');
  await tap(page, 'Continue');
}

journey('a hotel without an account follows a shared link', async ({ server, open }) => {
  const { driver } = await createInviter(server);
  const permissions = ['clipboard-read', 'clipboard-write'];
  const sender = await open(driver, { path: 'profile', permissions });
  await tap(sender, /^Invite contacts/);
  await tap(sender, 'Share your link');
  await see(sender, 'Copied');
  await inspect(sender, 'invite');
  const [path] = (await sender.evaluate(() => navigator.clipboard.readText())).match(/http\S+/);

  const hotel = await open(null, { path });
  await see(hotel, 'Inviting Driver invites you');
  await inspect(hotel, 'invited');
  await join(hotel, 'Passenger');
  await tap(hotel, 'Add to favourites');
  await eventually(async () => (await driver.get('/driver')).recommendations === 1);
});

journey('a driver who joins through a link is recorded as invited', async ({ server, open }) => {
  const { driver, path } = await createInviter(server);
  const page = await open(null, { path });
  await join(page, 'Driver');
  await see(page, 'Get ready for review');
  const joined = await logIn(server, { email: 'contact@example.com', password: PASSWORD });
  assert.equal((await joined.get('/driver')).invitedBy, driver.id);

  await page.goto(path);
  await see(page, 'You already drive with us');
});

journey('a passenger goes straight to the profile, or is told', async ({ server, open }) => {
  const { path } = await createInviter(server);
  const page = await open(await createPassenger(server), { path });
  await control(page, 'Add to favourites').waitFor();
  await page.goto('invite/UNKNOWN');
  await see(page, 'This invitation is not valid');
  await inspect(page, 'invited-unknown');
});
