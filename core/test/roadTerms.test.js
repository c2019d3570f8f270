import assert from 'node:assert/strict';
import { test } from 'node:test';
import { commonTerms } from '../src/words/comparison.js';
import { termsOf } from '../src/words/terms.js';
import { tripRoadLine } from '../src/words/trip.js';

const route = { km: 272, minutes: 230, ferry: false };
const hours = { type: 'time', route };

test('the road of a trip with a return says that it counts one way', () => {
  const returnAt = '2027-07-10T21:00:00.000Z';
  assert.equal(tripRoadLine({ route }), 'about 272 km · 3 h 50');
  assert.equal(tripRoadLine({ route, returnAt, stops: [] }), 'about 272 km · 3 h 50 each way');
  assert.equal(
    tripRoadLine({ route, returnAt, stops: [{}] }),
    'about 272 km · 3 h 50 on the way out',
  );
  assert.equal(tripRoadLine({ route: null, returnAt }), null);
});

test('km included that fall well short of the road are a caution', () => {
  const distance = (kmIncluded, trip) =>
    termsOf({ kmIncluded }, trip).find(({ key }) => key === 'distance');

  assert.equal(distance(100, hours).caution, true);
  assert.equal(distance(100, hours).value, '100 km of about 272');
  assert.equal(distance(260, hours).line, 'Up to 260 km');
  assert.equal(distance(100, { ...hours, route: null }).line, 'Up to 100 km');
});

test('a caution that every quote shares is not listed among their common benefits', () => {
  const quote = { kmIncluded: 100, tollsIncluded: true };
  assert.deepEqual(
    commonTerms([quote, quote], hours).map(({ key }) => key),
    ['tolls'],
  );
});
