import { LANGUAGES } from '../../core/src/language.js';

const BY_REGION = ['numberformat', 'datetimeformat', 'listformat'];

/** The module that gives a phone's Intl polyfills the data of every language. */
export function localeDataImports() {
  const files = Object.entries(LANGUAGES).flatMap(([language, { tag }]) => [
    ['pluralrules', language],
    ['displaynames', language],
    ...BY_REGION.map((part) => [part, tag]),
  ]);
  const lines = files.map(
    ([part, locale]) => `import '@formatjs/intl-${part}/locale-data/${locale}.js';\n`,
  );
  return `// Written by \`npm run words\`.\n${lines.join('')}`;
}
