import { setImmediate as nextTurn } from 'node:timers/promises';

/**
 * Turns `findAll(db, keys)`, which gives a Map, into `(db, key) => value`. The lookups of one turn
 * of the event loop share a query, which starts after all of them, so no answer is stale.
 */
export function batched(findAll) {
  const waiting = new Map();
  function open(db) {
    const keys = new Set();
    const found = nextTurn().then(() => {
      waiting.delete(db);
      return findAll(db, [...keys]);
    });
    waiting.set(db, { keys, found });
    return waiting.get(db);
  }

  return async (db, key) => {
    const { keys, found } = waiting.get(db) ?? open(db);
    keys.add(key);
    return (await found).get(key);
  };
}
