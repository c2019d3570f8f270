import { setImmediate as nextTurn } from 'node:timers/promises';

/**
 * Turns `runAll(db, items)`, which gives a result for each item in their order, into
 * `(db, item) => result`. The calls of one turn of the event loop share a statement, which starts
 * after all of them, so no answer is stale. A statement takes at most `size` items, so that PostgreSQL
 * can work on several at once, and no two for which `clash(a, b)` holds.
 */
export function coalesced(runAll, { size, clash = () => false }) {
  const filling = new Map();
  function open(db) {
    const items = [];
    const results = nextTurn().then(() => {
      if (filling.get(db)?.items === items) filling.delete(db);
      return runAll(db, items);
    });
    filling.set(db, { items, results });
    return filling.get(db);
  }
  const takes = ({ items }, item) =>
    items.length < size && !items.some((other) => clash(other, item));

  return async (db, item) => {
    const latest = filling.get(db);
    const { items, results } = latest && takes(latest, item) ? latest : open(db);
    const place = items.push(item) - 1;
    return (await results)[place];
  };
}
