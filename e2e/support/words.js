import { readFile } from 'node:fs/promises';
import { formatter } from '@lingui/format-po';

/** Gives a function from an English label to a pattern for the start of its translation. */
export async function labelsIn(language) {
  const file = await readFile(
    new URL(`../../core/locales/${language}.po`, import.meta.url),
    'utf8',
  );
  const messages = Object.values(await formatter().parse(file, {}));
  return (english, rest = '') => {
    const { translation } = messages.find(({ message }) => message === english);
    return new RegExp(`^${translation.split('{')[0]}${rest}`);
  };
}
