import { inLanguage, LANGUAGES } from '../language.js';
import { recordAt, rowOf } from './directory.js';
import { placeLabel } from './labels.js';
import { shownName } from './names.js';
import { once } from './once.js';
import { placeIndex } from './search/indexes.js';
import { ROLE, ROLE_COUNT } from './search/key-index.js';
import { fold } from './search/normalise.js';

const namesByRow = once(() => {
  const { keys, postings } = placeIndex();
  const names = [];
  postings.forEach((posting, i) => {
    const role = posting % ROLE_COUNT;
    if (role === ROLE.otherName || role === ROLE.code)
      (names[(posting - role) / ROLE_COUNT] ??= []).push(keys[i]);
  });
  return names;
});

/** The other names and the code that a place goes by, folded: "rome", "fco", "porto di capri". */
export function otherNamesOf(placeId) {
  const row = rowOf(placeId);
  if (row === undefined) return [];
  const label = placeLabel(recordAt(row).place);
  const translations = Object.keys(LANGUAGES)
    .map((language) => inLanguage(language, () => shownName(label)))
    .filter((name) => name !== label);
  return [...(namesByRow()[row] ?? []), ...translations.map(fold)];
}
