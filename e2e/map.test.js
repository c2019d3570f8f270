import assert from 'node:assert/strict';
import { createPassenger } from '../server/test/support/people.js';
import { pickPlace } from './support/entry.js';
import { gone, inspect, journey, see, tap } from './support/journey.js';

const ferryLines = (page) => page.locator('svg path[stroke-dasharray]');

journey(
  'the map draws the road, a stop and a ferry, also after a failed load',
  async ({ server, open }) => {
    let isReachable = false;
    async function refuseRoads(route) {
      const response = await route.fetch();
      const isRoads = (await response.text()).includes('linkCounts');
      await (isRoads && !isReachable ? route.abort() : route.fulfill({ response }));
    }
    const page = await open(await createPassenger(server), {
      path: 'new/route',
      prepare: (blank) => blank.route('**/*.js', refuseRoads),
    });

    await tap(page, /^Departure:/);
    await pickPlace(page, 'departure', 'NAP', /^Napoli Capodichino/);
    await pickPlace(page, 'arrival', 'Capri', /^Capri/);
    await see(page, 'The road did not load');
    await inspect(page, 'map-failed');

    isReachable = true;
    await tap(page, 'Try again');
    await gone(page, 'The road did not load');
    await tap(page, 'Add a stop');
    await pickPlace(page, 'stop', '40.6281, 14.4850', /^Positano/);
    await ferryLines(page).waitFor({ state: 'attached' });
    assert.equal(await ferryLines(page).count(), 1);
    await inspect(page, 'map-stop-and-ferry');
  },
);
