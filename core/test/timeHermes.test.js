import assert from 'node:assert/strict';
import { test } from 'node:test';

// On phones @date-fns/tz runs on these polyfills, since Hermes lacks parts of Intl.
const POLYFILLS = [
  'intl-getcanonicallocales/polyfill-force',
  'intl-locale/polyfill-force',
  'intl-pluralrules/polyfill-force',
  'intl-pluralrules/locale-data/en',
  'intl-numberformat/polyfill-force',
  'intl-numberformat/locale-data/en',
  'intl-datetimeformat/polyfill-force',
  'intl-datetimeformat/locale-data/en-GB',
  'intl-datetimeformat/add-golden-tz',
];

process.env.TZ = 'America/Los_Angeles';
for (const polyfill of POLYFILLS) await import(`@formatjs/${polyfill}.js`);
await import('./timeRules.js');

test('the polyfill has taken the place of the built-in', () => {
  assert.equal(Intl.DateTimeFormat.polyfilled, true);
});
