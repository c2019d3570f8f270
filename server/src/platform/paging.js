import { sql } from 'kysely';
import { id, phrase } from '#core';
import { badField } from './errors.js';

const PAGE_SIZE = 30;

const KEY_CHECKS = { number: Number.isSafeInteger, text: (key) => id.safeParse(key).success };

/** The sort keys of the last row seen, as SQL values. `types` holds "number" or "text" for each. */
function readCursor(cursor, types) {
  const keys = cursor
    .split('~')
    .map((key, index) => (types[index] === 'number' ? Number(key) : key));
  if (keys.length !== types.length || !keys.every((key, index) => KEY_CHECKS[types[index]](key))) {
    throw badField('cursor', phrase('This page is not valid. Load the list again'));
  }
  // PostgreSQL would otherwise read a number as its column's type, which may be too small for it.
  return keys.map((key) => (typeof key === 'number' ? sql`cast(${key} as bigint)` : key));
}

/**
 * One page of a select as `{rows, nextCursor}`. `keys` maps the sort columns, which must be
 * selected and together unique, to their types: `{ 'reviews.seq': 'number' }`.
 */
export async function readPage(query, { cursor, keys, direction = 'desc' }) {
  const columns = Object.keys(keys);
  let page = query.limit(PAGE_SIZE + 1);
  for (const column of columns) page = page.orderBy(column, direction);
  if (cursor) {
    const last = sql.join(readCursor(cursor, Object.values(keys)));
    const sortKey = sql.join(columns.map((column) => sql.ref(column)));
    page = page.where(sql`(${sortKey})`, direction === 'desc' ? '<' : '>', sql`(${last})`);
  }

  const rows = await page.execute();
  if (rows.length <= PAGE_SIZE) return { rows, nextCursor: null };
  const lastKeys = columns.map((column) => rows[PAGE_SIZE - 1][column.split('.').at(-1)]);
  return { rows: rows.slice(0, PAGE_SIZE), nextCursor: lastKeys.join('~') };
}
