import assert from 'node:assert/strict';
import { eventually } from '../server/test/support/client.js';
import { quotedTrip } from '../server/test/support/people.js';
import { pickPlace } from './support/entry.js';
import { fill, journey, see, tap } from './support/journey.js';
import { socketLine } from './support/line.js';

async function leaveFrom(page, town) {
  await page.goto('new/route');
  await tap(page, /^Departure:/);
  await pickPlace(page, 'departure', town, new RegExp(`^${town}`));
  await page.keyboard.press('Escape');
}

journey('two tabs keep their own drafts, and share the rest', async ({ server, open }) => {
  const { passenger, driver, request } = await quotedTrip(server);
  const line = Object.assign(socketLine(), { down: true });
  const first = await open(passenger, { prepare: line.prepare });
  const second = await first.context().newPage();
  await line.prepare(second);

  await leaveFrom(first, 'Positano');
  await leaveFrom(second, 'Taormina');
  for (const [page, town] of [
    [first, 'Positano'],
    [second, 'Taormina'],
  ]) {
    await page.reload();
    await page.getByRole('button', { name: new RegExp(`^Departure:.*${town}`) }).waitFor();
    await page.goto(`chat/${request.id}/${driver.id}`);
  }

  for (const [page, text] of [
    [first, 'From the first tab'],
    [second, 'From the second tab'],
  ]) {
    await fill(page, 'Message', text);
    await tap(page, 'Send');
    await see(second, text);
  }
  await first.reload();
  await see(first, 'From the second tab');
  line.down = false;
  const stored = async () =>
    (await driver.get(`/requests/${request.id}/messages/${driver.id}`)).items.map(
      ({ text }) => text,
    );
  await eventually(async () => (await stored()).length > 1);
  assert.deepEqual(await stored(), ['From the second tab', 'From the first tab']);

  await second.goto('account');
  await tap(second, 'Sign out');
  await tap(second, 'Yes, sign out');
  await see(first, 'Licensed chauffeurs');
  const left = await first.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
  assert.doesNotMatch(left, /065100|first tab/);
});
