import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';

// Hermes lacks parts of Intl, so phones run on the polyfills that the app's config lists.
const read = (name) => readFile(new URL(`../../app/src/config/${name}`, import.meta.url), 'utf8');
const imports = (await read('intl.js')).replace(
  "import './localeData';",
  await read('localeData.js'),
);

process.env.TZ = 'America/Los_Angeles';
for (const [, name] of imports.matchAll(/^import '(.+)';/gm)) {
  await import(name.replace('/polyfill.js', '/polyfill-force.js'));
}
await import('./timeRules.js');
await import('./languageRules.js');

test('the polyfills have taken the place of the built-ins', () => {
  for (const part of ['DateTimeFormat', 'NumberFormat', 'PluralRules', 'ListFormat']) {
    assert.equal(Intl[part].polyfilled, true, part);
  }
});
