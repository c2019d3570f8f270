import { PostgresAdapter, sql } from 'kysely';

/** The SQL of every prepared query, with the name under which PostgreSQL keeps its plan. */
export const statementNames = new Map();

class Placeholder {
  constructor(name) {
    this.name = name;
  }
}

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

/**
 * A query for a hot path, built and compiled once. `build(db, $)` writes `$('name')` where a value
 * goes; the result is `(db or transaction, {name: value}) => rows`.
 */
export function prepared(build) {
  const byDialect = new Map();
  const compile = (db) => {
    const query = build(db, (name) => sql.val(new Placeholder(name))).compile();
    if (!statementNames.has(query.sql)) statementNames.set(query.sql, `q${statementNames.size}`);
    byDialect.set(isPostgres(db), query);
    return query;
  };

  return async (db, values) => {
    const query = byDialect.get(isPostgres(db)) ?? compile(db);
    const parameters = query.parameters.map((value) =>
      value instanceof Placeholder ? values[value.name] : value,
    );
    return (await db.executeQuery({ ...query, parameters })).rows;
  };
}
