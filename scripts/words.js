// Extracts the code's messages into core/locales/*.po and compiles them. A missing translation fails.
import { writeFile } from 'node:fs/promises';
import { LANGUAGES } from '../core/src/language.js';
import { compileLanguage, extractMessages } from './words/catalogue.js';
import { localeDataImports } from './words/localeData.js';

const languages = Object.keys(LANGUAGES);
const write = (path, text) => writeFile(new URL(`../${path}`, import.meta.url), text);

await extractMessages();
for (const language of languages) {
  const { source, problems } = await compileLanguage(language);
  await write(`core/locales/${language}.js`, source);
  for (const problem of problems) console.error(problem);
  if (problems.length) process.exitCode = 1;
}
await write(
  'core/locales/index.js',
  languages.map((name) => `export { messages as ${name} } from './${name}.js';\n`).join(''),
);
await write('app/src/config/localeData.js', localeDataImports());
