import { rowOf } from './directory.js';
import { once } from './once.js';
import { placeIndex } from './search/indexes.js';
import { ROLE, ROLE_COUNT } from './search/key-index.js';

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

/** The other names and the code that a place goes by, folded: "rome", "fco". */
export const otherNamesOf = (placeId) => [...(namesByRow()[rowOf(placeId)] ?? [])];
