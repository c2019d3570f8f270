// Turns names into the sorted keys that core/src/places/search/key-index.js reads.
import { ROLE, ROLE_COUNT } from '../../core/src/places/search/key-index.js';
import { keyWord } from '../../core/src/places/search/normalise.js';
import { wordsOf } from './names.js';

const withoutUmlauts = (name) =>
  name.replaceAll('ä', 'ae').replaceAll('ö', 'oe').replaceAll('ü', 'ue');

// "Santa Maria del Cedro" gives "santamariadelcedro", "san maria cedro", "maria cedro" and "cedro".
function keysOf(name, role) {
  const words = wordsOf(name);
  const keyWords = words.map(keyWord).filter(Boolean);
  return [
    [words.join(''), role],
    ...keyWords.map((_, i) => [keyWords.slice(i).join(' '), i === 0 ? role : ROLE.laterWords]),
  ];
}

/** Indexes rows given as `{names: [{text, isMinor}], code?}`. */
export function buildIndex(rows) {
  const entries = rows.flatMap(({ names, code }, row) => {
    const keys = names.flatMap(({ text, isMinor }) =>
      [text, withoutUmlauts(text)].flatMap((name) =>
        keysOf(name, isMinor ? ROLE.minorName : ROLE.name),
      ),
    );
    if (code) keys.push([code.toLowerCase(), ROLE.code]);
    // Where a row has one key in two roles, the better role is the last to be set.
    const roles = new Map(keys.sort((a, b) => b[1] - a[1]));
    return [...roles].map(([key, role]) => ({ key, posting: row * ROLE_COUNT + role }));
  });
  entries.sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key) || a.posting - b.posting);
  return {
    keys: entries.map(({ key }) => key).join('\n'),
    postings: JSON.stringify(entries.map(({ posting }) => posting)),
    rowCount: rows.length,
  };
}
