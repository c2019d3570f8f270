import assert from 'node:assert/strict';
import { DAY, italianDay, LANGUAGES } from '#core';
import { AUDIENCES } from '../app/src/navigation/routes.js';
import { eventually } from '../server/test/support/client.js';
import { createDriver, createPassenger, sendRequest } from '../server/test/support/people.js';
import { control, faultsOf, journey, tap } from './support/journey.js';
import { longestOfEverything } from './support/longest.js';
import { labelsIn } from './support/words.js';

// Tall enough for a list to draw the cards that a small phone reaches by scrolling.
const NARROW = { viewport: { width: 320, height: 1400 }, reducedMotion: 'reduce' };

async function drawn(page) {
  await page.getByRole('heading').filter({ visible: true }).first().waitFor();
  const waiting = '[role=progressbar]:not([aria-valuenow])';
  await page.waitForFunction(
    (blocks) => ![...document.querySelectorAll(blocks)].some((block) => block.offsetParent),
    waiting,
  );
  await page.evaluate(() => document.fonts.ready);
}

/** Walks one audience's screens. Each stop is `[screen, path or action, state?]`. */
async function tour(open, language, audience, person, stops) {
  const page = await open(person, { ...NARROW, locale: LANGUAGES[language].tag });
  const faults = [];
  for (const [screen, arrive, state] of stops) {
    const name = ['long', language, audience, screen, state].filter(Boolean).join('-');
    await (typeof arrive === 'string' ? page.goto(arrive) : arrive(page));
    await drawn(page);
    faults.push(...(await faultsOf(page, name, { allLayouts: true })));
  }

  const { tabs = [], stack } = AUDIENCES[audience];
  const unvisited = [...tabs, ...stack].filter(({ name }) => !stops.some(([at]) => at === name));
  return [...faults, ...unvisited.map(({ name }) => `${audience} never reached ${name}`)];
}

const press = (name, role) => (page) => control(page, name, role).first().click();

const ACCOUNT = [
  ['Account', 'account'],
  ['EditProfile', 'account/profile'],
  ['Password', 'account/password'],
  ['Credits', 'account/credits'],
];

const passengerStops = ({ driver, trips }, invite, day, label) => [
  ['Home', ''],
  ['Requests', 'requests'],
  ['Favourites', 'favourites'],
  ['Request', `requests/${trips.unanswered.id}`, 'waiting'],
  ['Request', `requests/${trips.quoted.id}`, 'quoted'],
  [
    'Request',
    (page) => page.getByRole('article').getByRole('button', { expanded: false }).first().click(),
    'unfolded',
  ],
  ['Request', press(label('Accept {displayName}')), 'accepting'],
  [
    'Compare',
    async (page) => {
      await tap(page, label('Not now'));
      for (const name of ['First', 'Wm', 'Third', 'Fourth']) {
        await tap(page, label('Compare {displayName}', name), 'checkbox');
      }
      await tap(page, label('Compare {count} quotes', '4'));
      await page.getByRole('table').waitFor();
    },
  ],
  ['Chat', `chat/${trips.quoted.id}/${driver.id}`],
  ['Driver', `drivers/${driver.id}`],
  ['Request', `requests/${trips.booked.id}`, 'booked'],
  ['Payment', `requests/${trips.booked.id}/pay`],
  ['Rate', `requests/${trips.completed.id}/rate`],
  ['Request', `requests/${trips.reviewed.id}`, 'reviewed'],
  ['DetailsStep', press(label('Repeat'))],
  [
    'RecipientsStep',
    async (page) => {
      await page.locator('input[type=date]:visible').fill(day);
      await page.locator('input[type=time]:visible').fill('10:00');
      await tap(page, label('Next'));
      await control(page, label('Favourites'), 'radio').click();
    },
  ],
  ['RouteStep', press(label('Change the route'))],
  ['RouteStep', press(label('Time-based'), 'tab'), 'hours'],
  ['Invited', invite],
  ...ACCOUNT,
];

const driverStops = ({ driver, trips }, invite) => [
  ['Offers', ''],
  ...['unanswered', 'quoted', 'accepted', 'booked'].map((stage) => [
    'Offer',
    `offers/${trips[stage].id}`,
    stage,
  ]),
  ['Chat', `chat/${trips.quoted.id}/${driver.id}`],
  ['Fleet', 'fleet'],
  ['Vehicle', `vehicle/${driver.vehicles[0].id}`],
  ['Profile', 'profile'],
  ['Paypal', 'profile/paypal'],
  ['Notes', 'profile/notes'],
  ['Base', 'profile/base'],
  ['Languages', 'profile/languages'],
  ['Rates', `rates/${driver.vehicles[0].id}`],
  ['Invite', 'share'],
  ['Invited', invite],
  ...ACCOUNT,
];

for (const language of Object.keys(LANGUAGES)) {
  journey(
    `with the longest texts in ${language}, every screen fits each layout, passes axe and has targets of 44`,
    async ({ server, open }) => {
      const world = await longestOfEverything(server);
      const invite = `invite/${(await world.driver.get('/driver')).inviteCode}`;
      const day = italianDay(server.clock.now() + 3 * DAY);
      const label = await labelsIn(language);
      const walk = (...route) => tour(open, language, ...route);

      const faults = await Promise.all([
        walk('passenger', world.passenger, passengerStops(world, invite, day, label)),
        walk('driver', world.driver, driverStops(world, invite)),
        walk('newcomer', world.newcomer, [['RoleChoice', 'start']]),
        walk('visitor', null, [
          ['Welcome', ''],
          ['SignIn', 'sign-in'],
          ['SignUp', 'sign-up'],
          ['Code', 'code'],
          ['Invited', invite],
        ]),
        walk('admin', await server.admin(), [
          ['Review', ''],
          ['DriverReview', `review/${world.applicant.id}`],
          ['Accounts', 'accounts'],
          ...ACCOUNT,
        ]),
      ]);
      assert.equal([...new Set(faults.flat())].join('\n'), '');
    },
    { paypal: true },
  );
}

journey('on a small phone the hours and the price need no scrolling', async ({ server, open }) => {
  const viewport = { width: 320, height: 568 };
  const showsAbove = (field, footer) =>
    eventually(async () => {
      const [{ y, height }, button] = [await field.boundingBox(), await footer.boundingBox()];
      return y + height < button.y;
    });
  const [passenger, driver] = await Promise.all([createPassenger(server), createDriver(server)]);

  const page = await open(passenger, { viewport, path: 'new/route' });
  await tap(page, 'Time-based', 'tab');
  await showsAbove(control(page, '12 h', 'radio'), control(page, 'Next'));

  const { id } = await sendRequest(passenger, { fromDetail: 'Via Roma 12', travelNumber: 'AZ611' });
  const editor = await open(driver, { viewport, path: `offers/${id}` });
  await showsAbove(control(editor, 'Price', 'textbox'), control(editor, 'Send quote'));
});
