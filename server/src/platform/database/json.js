import { sql } from 'kysely';
import { isPostgres } from './prepared.js';
import { rowMaker } from './rows.js';

// JSON lets one statement of a fixed shape take or give any number of rows.

/** A JSON array, passed as text, as a table with one column named `value`. */
export const jsonTable = (db, array) =>
  isPostgres(db) ? sql`json_array_elements_text(${array})` : sql`json_each(${array})`;

/** A JSON array of objects as a table. `columns` maps each field to its type. */
export function jsonRecords(db, array, columns) {
  const list = (column) =>
    sql.join(Object.entries(columns).map(([name, type]) => column(name, sql.raw(type))));
  return isPostgres(db)
    ? sql`(select * from json_to_recordset(${array})
        as (${list((name, type) => sql`${sql.id(name)} ${type}`)}))`
    : sql`(select ${list((name) => sql`value ->> ${sql.lit(name)} as ${sql.id(name)}`)}
        from json_each(${array}))`;
}

/** A condition that a column, of `type`, holds one of the values of a JSON array. */
export const isAmong = (db, column, array, type = 'text') =>
  isPostgres(db)
    ? // As an array, the values become lookups in an index whatever the planner expects of them.
      sql`${sql.ref(column)} = any (array(
        select cast(value as ${sql.raw(type)}) from ${jsonTable(db, array)}))`
    : sql`${sql.ref(column)} in (select value from ${jsonTable(db, array)})`;

/**
 * Rows to nest in another select. `columns` maps each name to a column or an expression. Select
 * `aggregate(db)` in a subquery, and pass what comes back to `read`, which gives plain objects.
 */
export function nestedRows(columns) {
  const values = sql.join(
    Object.values(columns).map((column) => (typeof column === 'string' ? sql.ref(column) : column)),
  );
  const makeRow = rowMaker(Object.keys(columns));
  return {
    aggregate: (db) =>
      isPostgres(db)
        ? sql`cast(json_agg(json_build_array(${values})) as text)`
        : sql`json_group_array(json_array(${values}))`,
    read: (text) => JSON.parse(text ?? '[]').map(makeRow),
  };
}
