import assert from 'node:assert/strict';
import { createPassenger } from '../server/test/support/people.js';
import { fill, inspect, journey, openTab, see, tap } from './support/journey.js';

journey('a newcomer signs in by code, chooses a role and signs out', async ({ server, open }) => {
  const page = await open();
  await see(page, 'Licensed chauffeurs');
  await inspect(page, 'welcome');
  await tap(page, 'Create account');
  await tap(page, 'Create account');
  await see(page, 'Enter your name');
  await inspect(page, 'sign-up');

  await fill(page, 'E-mail', 'Newcomer@Example.com ');
  await tap(page, 'Use an e-mailed code instead');
  await tap(page, 'Send code');
  await fill(page, 'Six-digit code', '123');
  await inspect(page, 'code');
  const [mail] = await server.mails();
  await fill(page, 'Six-digit code', mail.text.match(/\d{6}/)[0]);

  await tap(page, /Passenger/, 'radio');
  await fill(page, 'Name', 'Newcomer');
  await fill(page, 'Phone', '333 123 4567');
  await inspect(page, 'role-choice');
  await tap(page, 'Continue');

  await openTab(page, 'Account');
  await page.reload();
  await see(page, 'newcomer@example.com');
  await inspect(page, 'account');
  await tap(page, 'Sign out');
  await inspect(page, 'sign-out');
  await tap(page, 'Yes, sign out');
  await see(page, 'Licensed chauffeurs');
  assert.doesNotMatch(await page.evaluate(() => JSON.stringify(localStorage)), /newcomer/i);
});

journey('a link opened before signing in is followed afterwards', async ({ server, open }) => {
  const { email, password } = await createPassenger(server);
  const page = await open(null, { path: 'account/credits' });
  await tap(page, 'Sign in');
  await fill(page, 'E-mail', email);
  await fill(page, 'Password', password);
  await inspect(page, 'sign-in');
  await tap(page, 'Sign in');

  await see(page, 'GeoNames');
  await inspect(page, 'credits');
  assert.match(page.url(), /\/app\/account\/credits$/);
});
