import assert from 'node:assert/strict';
import { eventually } from '../server/test/support/client.js';
import { createDriver, createPassenger, logIn, PASSWORD } from '../server/test/support/people.js';
import { startServer } from '../server/test/support/server.js';
import { mailServer } from '../server/test/support/smtp.js';
import { enterTransfer } from './support/entry.js';
import { control, fill, inspect, journey, openTab, see, tap } from './support/journey.js';

/** A server with a mail server behind it, whose `codeFor(address)` waits for that address's code. */
async function start() {
  const inbox = await mailServer({ after() {} });
  const server = await startServer({ settings: inbox.settings });
  server.onStop(inbox.close);
  server.mailTo = (address) => eventually(() => inbox.mails.find(({ to }) => to.text === address));
  server.codeFor = async (address) => (await server.mailTo(address)).text.match(/\d{6}/)[0];
  return server;
}

journey(
  'a newcomer signs in by code, chooses a role and signs out',
  async ({ server, open }) => {
    const page = await open();
    await see(page, 'Licensed chauffeurs');
    await inspect(page, 'welcome');
    await tap(page, 'Create account');
    await see(page, 'Free for passengers');
    await tap(page, 'Create account');
    await see(page, 'Enter your name');
    await inspect(page, 'sign-up');

    await fill(page, 'E-mail', 'Newcomer@Example.com ');
    await tap(page, 'Use an e-mailed code instead');
    await tap(page, 'Send code');
    await see(page, 'Check your e-mail');
    await page.reload();
    await fill(page, 'Six-digit code', '123');
    await inspect(page, 'code');
    await fill(page, 'Six-digit code', await server.codeFor('newcomer@example.com'));

    await tap(page, /Passenger/, 'radio');
    await fill(page, 'Name', 'Newcomer');
    await fill(page, 'Phone', '020 7946 0958');
    await see(page, 'Read as +44 20 7946 0958 (United Kingdom)');
    await inspect(page, 'role-choice');
    await tap(page, 'Continue');

    await openTab(page, 'Account');
    await page.reload();
    await see(page, 'newcomer@example.com');
    await see(page, '+44 20 7946 0958');
    await inspect(page, 'account');
    await tap(page, 'Sign out');
    await inspect(page, 'sign-out');
    await tap(page, 'Yes, sign out');
    await see(page, 'Licensed chauffeurs');
    const stored = await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
    assert.doesNotMatch(stored, /newcomer/i);
  },
  { start },
);

journey(
  'in Italian on a small phone, a mistyped address is corrected after signing up',
  async ({ server, open }) => {
    const page = await open(null, { locale: 'it-IT', viewport: { width: 320, height: 568 } });
    await see(page, 'Gli autisti NCC');
    await inspect(page, 'it-welcome');
    await tap(page, 'Crea un account');
    await fill(page, 'Nome', 'Hotel Südtirol');
    await fill(page, 'E-mail', 'ifno@example.com');
    await fill(page, 'Password', PASSWORD);
    await inspect(page, 'it-sign-up');
    await tap(page, 'Crea un account');
    await tap(page, /^Passeggero/, 'radio');
    await fill(page, 'Telefono', '333 123 4567');
    await inspect(page, 'it-role-choice');
    await tap(page, /^Prefisso/);
    await inspect(page, 'it-countries');
    await tap(page, /^Italia/);
    await tap(page, 'Continua');

    await see(page, 'Conferma l’e-mail');
    await inspect(page, 'it-address');
    await tap(page, 'Non ora');
    await openTab(page, 'Account');
    await inspect(page, 'it-account');
    await control(page, 'Avvisi via e-mail', 'switch').scrollIntoViewIfNeeded();
    await inspect(page, 'it-account-mail');
    await tap(page, 'Conferma l’e-mail');
    await fill(page, 'E-mail', 'info@example.com');
    await tap(page, 'Invia il codice');
    assert.match((await server.mailTo('info@example.com')).subject, /^Conferma/);
    await fill(page, 'Codice di sei cifre', '12');
    await inspect(page, 'it-address-code');
    await fill(page, 'Codice di sei cifre', await server.codeFor('info@example.com'));
    await control(page, 'Cambia e-mail').waitFor();

    const account = await logIn(server, { email: 'info@example.com', password: PASSWORD });
    assert.deepEqual([account.emailProved, account.locale], [true, 'it']);
    await tap(page, 'English', 'radio');
    await control(page, 'Change e-mail address').waitFor();
    await eventually(async () => (await account.get('/me')).locale === 'en');
  },
  { start },
);

journey(
  'a request from an unproved address goes once its code is entered on the spot',
  async ({ server, open }) => {
    await createDriver(server);
    const passenger = await createPassenger(server, { proved: false });
    const page = await open(passenger);
    const day = new Date(Date.now() + 5 * 86_400_000).toISOString().slice(0, 10);
    await enterTransfer(page, { day, time: '10:00' });
    await tap(page, /^Send/);
    await tap(page, 'Send code');
    await fill(page, 'Six-digit code', await server.codeFor(passenger.email));
    await page.waitForURL(/\/app\/requests\/./);
    assert.equal((await passenger.get('/requests')).items.length, 1);
  },
  { start },
);

journey('a link opened before signing in is followed afterwards', async ({ server, open }) => {
  const { email, password } = await createPassenger(server);
  const page = await open(null, { path: 'account/credits' });
  await see(page, 'This server sends no e-mail');
  await page.reload();
  await fill(page, 'E-mail', email);
  await fill(page, 'Password', password);
  await inspect(page, 'sign-in');
  await tap(page, 'Sign in');

  await see(page, 'GeoNames');
  await inspect(page, 'credits');
  assert.match(page.url(), /\/app\/account\/credits$/);
});
