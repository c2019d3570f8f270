// Turns names into the sorted keys that core/src/places/search/key-index.js reads.
import { ROLE, ROLE_COUNT } from '../../core/src/places/search/key-index.js';

import { keyOf, plain } from './names.js';

const withoutUmlauts = (name) =>
  name.replaceAll('ä', 'ae').replaceAll('ö', 'oe').replaceAll('ü', 'ue');

// "Santa Maria del Cedro" gives "santamariadelcedro", "san maria cedro", "maria cedro" and "cedro".
// Minor names go without the first, to keep the index small.
function keysOf(name, role) {
  const key = keyOf(name);
  const laterKeys = [...key.matchAll(/ /g)].map(({ index }) => [
    key.slice(index + 1),
    ROLE.laterWords,
  ]);
  const joined = role === ROLE.minorName ? [] : [[plain(name), role]];
  return [...joined, [key || plain(name), role], ...laterKeys];
}

/** Indexes rows given as `{names: [{ text, role }], code?}`. */
export function buildIndex(rows) {
  const entries = rows.flatMap(({ names, code }, row) => {
    const keys = names.flatMap(({ text, role }) =>
      [text, withoutUmlauts(text)].flatMap((name) => keysOf(name, role)),
    );
    if (code) keys.push([code.toLowerCase(), ROLE.code]);
    // Where a row has one key in two roles, the better role is the last to be set.
    const roles = new Map(keys.sort((a, b) => b[1] - a[1]));
    return [...roles].map(([key, role]) => ({ key, posting: row * ROLE_COUNT + role }));
  });
  // The search bisects on the character after "z", and would never get past a later one.
  const unfolded = entries.find(({ key }) => /[^ -z]/.test(key));
  if (unfolded) throw new Error(`Write "${unfolded.key}" in letters that fold to a to z`);
  entries.sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key) || a.posting - b.posting);
  return {
    keys: entries.map(({ key }) => key).join('\n'),
    postings: JSON.stringify(entries.map(({ posting }) => posting)),
    rowCount: rows.length,
  };
}
