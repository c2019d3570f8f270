import assert from 'node:assert/strict';
import { eventually } from '../server/test/support/client.js';
import {
  createDriver,
  createPassenger,
  PASSWORD,
  sendQuote,
  sendRequest,
} from '../server/test/support/people.js';
import { pdfFile, photoFile, pick } from './support/files.js';
import { installed } from './support/installed.js';
import { control, fill, gone, inspect, journey, openTab, see, tap } from './support/journey.js';

async function upload(page, button, file) {
  await tap(page, button);
  await pick(page, /^Choose a file/, file);
  await page.getByLabel('Expiry date').fill('2099-12-31');
  await tap(page, 'Upload');
  await gone(page, 'Expiry date');
}

async function addArea(page, level, name) {
  await tap(page, `Add a ${level}`);
  await fill(page, `Search for a ${level}`, name);
  await control(page.getByRole('dialog'), new RegExp(`^${name}`))
    .first()
    .click();
  await control(page, `Remove the ${level} of ${name}`).waitFor();
}

async function signUpAsDriver(page) {
  await tap(page, 'Create account');
  await fill(page, 'Name', 'First Driver');
  await fill(page, 'E-mail', 'driver@example.com');
  await fill(page, 'Password', PASSWORD);
  await tap(page, 'Create account');
  await tap(page, /^Driver/, 'radio');
  await fill(page, 'Phone', '+39 347 765 4321');
  await tap(page, 'Continue');
}

async function completeProfile(page) {
  await tap(page, 'Add your photo');
  await inspect(page, 'photo-sheet');
  await pick(page, 'Choose from your photos', await photoFile('#6a7f96'));
  await upload(page, /^Professional licence/, await photoFile('#d8d2c0'));
  await upload(page, /^Hire-with-driver licence/, pdfFile());
  await tap(page, /^ID card/);
  await pick(page, 'Choose from your photos', await photoFile('#c0d2d8'));
  await tap(page, 'Add a photo of the back');
  await pick(page, 'Choose from your photos', await photoFile('#a0b2b8'));
  await control(page, 'Upload').dblclick({ delay: 75 });
  await see(page, 'Front and back');
  await addArea(page, 'region', 'Umbria');
  await addArea(page, 'province', 'Roma');
  await addArea(page, 'municipality', 'Positano');
  await inspect(page, 'onboarding-areas');

  await page.reload();
  await see(page, '7 of 10');
  await tap(page, /^Add your vehicle/);
  await fill(page, 'Make', 'Mercedes-Benz');
  await fill(page, 'Model', 'E-Class');
  await inspect(page, 'vehicle-new');
  await tap(page, 'Save and continue');
  await upload(page, /^Insurance/, pdfFile());
  await upload(page, /^Vehicle registration/, pdfFile());
  await tap(page, 'Add photos');
  await pick(page, 'Choose from your photos', await photoFile('#39424e'));
  await control(page, 'Delete photo 1').waitFor();
  await tap(page, 'Save');

  await tap(page, /^Notes/);
  await fill(page, 'About you and your services', 'English & <b>French</b> spoken');
  await inspect(page, 'driver-notes');
  await tap(page, 'Save');
  await see(page, 'Shown on your profile');
  await inspect(page, 'onboarding-about');
}

journey(
  'from an empty installation, a driver is rejected, approved, and sends a first quote',
  async ({ server, open }) => {
    const command = server.run(['create-admin', 'admin@example.com'], { ADMIN_PASSWORD: PASSWORD });
    assert.equal(await command.status, 0);
    const admin = await open(null, { path: 'sign-in' });
    await fill(admin, 'E-mail', 'admin@example.com');
    await fill(admin, 'Password', PASSWORD);
    await tap(admin, 'Sign in');
    await see(admin, 'Nothing to review');

    const driver = await open();
    await signUpAsDriver(driver);
    await see(driver, '2 of 10');
    await inspect(driver, 'onboarding-empty');
    await tap(driver, 'Submit for review');
    await see(driver, 'Still missing: Photo');
    await inspect(driver, 'onboarding-refused');
    await completeProfile(driver);
    await tap(driver, 'Submit for review');
    await see(driver, 'Waiting for review');

    await see(admin, 'Awaits approval');
    await inspect(admin, 'review-queue');
    await tap(admin, /First Driver/);
    await see(admin, 'English & <b>French</b> spoken');
    await inspect(admin, 'driver-review');
    for (const document of [/^Open ID card/, /^Open Insurance/]) {
      await tap(admin, document);
      await admin
        .getByRole('dialog')
        .locator('[src^="blob:"]')
        .first()
        .waitFor({ state: 'attached' });
      await tap(admin, 'Close');
    }
    await tap(admin, 'Reject');
    await fill(admin, 'Reason', 'The ID card is blurred');
    await inspect(admin, 'driver-reject');
    await tap(admin, 'Reject driver');
    await see(admin, 'Nothing to review');

    await see(driver, 'The ID card is blurred');
    await control(driver, 'Change your photo').scrollIntoViewIfNeeded();
    await inspect(driver, 'onboarding-rejected');
    await upload(driver, 'Replace ID card', pdfFile());
    await tap(driver, 'Submit for review');
    await tap(admin, /First Driver/);
    await see(admin, 'The ID card is blurred');
    await see(admin, 'Changed since the last review');
    await tap(admin, 'Approve');
    await see(driver, '0 recommendations');
    await control(driver, 'Change your photo').scrollIntoViewIfNeeded();
    await inspect(driver, 'onboarding-approved');

    await openTab(driver, 'Offers');
    const passenger = await createPassenger({ ...server, clock: Date });
    const request = await sendRequest(passenger);
    await tap(driver, /^New Roma.*Positano/);
    await fill(driver, 'Price', '120');
    await tap(driver, /^Send/);
    const { quotes } = await eventually(async () => {
      const reply = await passenger.get(`/requests/${request.id}`);
      return reply.quotes.length && reply;
    });
    assert.equal(quotes[0].priceCents, 12000);
  },
  { start: installed('serve') },
);

journey('a refused upload says why, and a failed one is retried', async ({ server, open }) => {
  const driver = await createDriver(server);
  const documents = async () => (await driver.get('/driver')).documents;
  const before = await documents();
  const page = await open(driver, { path: 'profile' });
  await tap(page, 'Replace ID card');
  await pick(page, /^Choose a file/, pdfFile(Buffer.alloc(10 * 1024 ** 2 + 1)));
  await see(page, 'The limit is 10 MB');
  await pick(page, /^Choose a file/, pdfFile(Buffer.from('<html></html>')));
  await tap(page, 'Upload');
  await see(page, 'Files of this type are not accepted');
  await inspect(page, 'upload-refused');
  assert.deepEqual(await documents(), before);

  await pick(page, /^Choose a file/, pdfFile());
  await page.getByLabel('Expiry date').fill('2020-01-01');
  await see(page, 'This date has passed');
  await page.getByLabel('Expiry date').fill('2098-06-30');
  await inspect(page, 'upload-document');
  await page.route('**/driver/documents', (route) => route.abort(), { times: 1 });
  await tap(page, 'Upload');
  await see(page, 'Cannot reach the server');
  await tap(page, 'Try again');
  await see(page, 'Until 30 Jun 2098');
  await see(page, 'Not checked');

  const admin = await open(await server.admin());
  await tap(admin, /1 new document/);
  await control(admin, 'Verify').waitFor();
  await inspect(admin, 'driver-review-later');
  await tap(admin, 'Verify');
  await gone(page, 'Not checked');
});

journey(
  'a driver edits the fleet, but cannot delete a quoted vehicle',
  async ({ server, open }) => {
    const driver = await createDriver(server);
    await sendQuote(driver, await sendRequest(await createPassenger(server)));
    const page = await open(driver, { path: 'fleet' });
    await tap(page, 'Add vehicle');
    await fill(page, 'Make', 'Ford');
    await fill(page, 'Model', 'Tourneo');
    await tap(page, 'Back');
    await tap(page, 'Keep editing');
    const loseReply = (route) => route.fetch().then(() => route.abort());
    await page.route('**/driver/vehicles', loseReply, { times: 1 });
    await tap(page, 'Save and continue');
    await see(page, 'Cannot reach the server');
    await tap(page, 'Save and continue');
    await tap(page, 'Add photos');
    const photos = await Promise.all(['#39424e', '#6a7f96', '#8a7a5a'].map(photoFile));
    await pick(page, 'Choose from your photos', ...photos);
    await tap(page, 'Delete photo 3');
    await tap(page, 'Delete');
    await control(page, 'Delete photo 3').waitFor({ state: 'detached' });
    await inspect(page, 'vehicle');
    await fill(page, 'Seats', '8');
    await tap(page, 'Save');
    await see(page, '8 seats · 3 bags');
    await see(page, '2 photos');
    await inspect(page, 'fleet');

    await tap(page, /E-Class/);
    await tap(page, 'Delete vehicle');
    await tap(page, 'Delete');
    await page.getByRole('alert').getByText(/quote/).waitFor();
    await tap(page, 'Not now');
    await tap(page, 'Back');
    await tap(page, /Tourneo/);
    await tap(page, 'Delete vehicle');
    await tap(page, 'Delete');
    await control(page, 'Add vehicle').waitFor();
    await gone(page, 'Tourneo');
    assert.equal((await driver.get('/driver')).vehicles.length, 1);
  },
);
