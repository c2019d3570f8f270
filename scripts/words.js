// Extracts the code's messages into core/locales/*.po and compiles them. A missing translation fails.
import { writeFile } from 'node:fs/promises';
import { LANGUAGES } from '../core/src/language.js';
import { compileLanguage, extractMessages } from './words/catalogue.js';

await extractMessages();
for (const language of Object.keys(LANGUAGES)) {
  const { source, problems } = await compileLanguage(language);
  await writeFile(new URL(`../core/locales/${language}.js`, import.meta.url), source);
  for (const problem of problems) console.error(problem);
  if (problems.length) process.exitCode = 1;
}
