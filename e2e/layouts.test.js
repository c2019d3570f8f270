import assert from 'node:assert/strict';
import { DAY, italianDay } from '#core';
import { AUDIENCES } from '../app/src/navigation/routes.js';
import { eventually } from '../server/test/support/client.js';
import { createDriver, createPassenger, sendRequest } from '../server/test/support/people.js';
import { enterDeparture } from './support/entry.js';
import { control, inspect, journey, tap } from './support/journey.js';
import { longestOfEverything } from './support/longest.js';
import { layoutFaults } from './support/measure.js';

// Tall enough for a list to draw the cards that a small phone reaches by scrolling.
const NARROW = { viewport: { width: 320, height: 1400 }, reducedMotion: 'reduce' };

async function settled(page) {
  await page.getByRole('heading').filter({ visible: true }).first().waitFor();
  await page.waitForFunction(() => !document.querySelector('[role=progressbar]')?.offsetParent);
  await page.evaluate(() => document.fonts.ready);
}

/** Walks one audience's screens. Each stop is `[screen, path or action, state?]`. */
async function tour(open, audience, person, stops) {
  const page = await open(person, NARROW);
  const faults = [];
  for (const [screen, arrive, state] of stops) {
    const name = ['long', audience, screen, state].filter(Boolean).join('-');
    await (typeof arrive === 'string' ? page.goto(arrive) : arrive(page));
    await settled(page);
    await inspect(page, name);
    faults.push(...(await page.evaluate(layoutFaults)).map((fault) => `${name} ${fault}`));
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

const passengerStops = ({ driver, trips }, invite, day) => [
  ['Home', ''],
  ['Requests', 'requests'],
  ['Favourites', 'favourites'],
  ['Request', `requests/${trips.unanswered.id}`, 'waiting'],
  ['Request', press(/Details/), 'unfolded'],
  ['Request', `requests/${trips.quoted.id}`, 'quoted'],
  ['Request', press(/^Accept/), 'accepting'],
  [
    'Compare',
    async (page) => {
      await tap(page, 'Not now');
      for (const name of ['First', 'Wm', 'Third', 'Fourth']) {
        await tap(page, new RegExp(`^Compare ${name}`), 'checkbox');
      }
      await tap(page, 'Compare 4 quotes');
      await page.getByRole('table').waitFor();
    },
  ],
  ['Chat', `chat/${trips.quoted.id}/${driver.id}`],
  ['Driver', `drivers/${driver.id}`],
  ['Request', `requests/${trips.booked.id}`, 'booked'],
  ['Payment', `requests/${trips.booked.id}/pay`],
  ['Rate', `requests/${trips.completed.id}/rate`],
  ['Request', `requests/${trips.reviewed.id}`, 'reviewed'],
  ['DetailsStep', press('Repeat')],
  [
    'RecipientsStep',
    async (page) => {
      await enterDeparture(page, { day, time: '10:00' });
      await tap(page, 'Next');
      await control(page, /^Favourites/, 'radio').click();
    },
  ],
  ['RouteStep', press('Change the route')],
  ['RouteStep', press('Time-based', 'tab'), 'hours'],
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
  ['Invite', 'share'],
  ['Invited', invite],
  ...ACCOUNT,
];

journey(
  'with the longest texts, every screen fits 320 wide, passes axe and has targets of 44',
  async ({ server, open }) => {
    const world = await longestOfEverything(server);
    const invite = `invite/${(await world.driver.get('/driver')).inviteCode}`;
    const day = italianDay(server.clock.now() + 3 * DAY);

    const faults = await Promise.all([
      tour(open, 'passenger', world.passenger, passengerStops(world, invite, day)),
      tour(open, 'driver', world.driver, driverStops(world, invite)),
      tour(open, 'newcomer', world.newcomer, [['RoleChoice', 'start']]),
      tour(open, 'visitor', null, [
        ['Welcome', ''],
        ['SignIn', 'sign-in'],
        ['SignUp', 'sign-up'],
        ['Code', 'code'],
        ['Invited', invite],
      ]),
      tour(open, 'admin', await server.admin(), [
        ['Review', ''],
        ['DriverReview', `review/${world.applicant.id}`],
        ['Accounts', 'accounts'],
        ...ACCOUNT,
      ]),
    ]);
    assert.deepEqual(faults.flat(), []);
  },
  { paypal: true },
);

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
