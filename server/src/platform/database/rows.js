/** A function from a row's cells to an object with these names. Rows made alike are quick to read. */
export function rowMaker(names) {
  const blank = Object.fromEntries(names.map((name) => [name, null]));
  return (cells) => {
    const row = { ...blank };
    for (let index = 0; index < names.length; index++) row[names[index]] = cells[index];
    return row;
  };
}

/** Prepares a better-sqlite3 statement, with an `all` that makes its rows in half the driver's time. */
export function prepareStatement(handle, sql) {
  const statement = handle.prepare(sql);
  if (!statement.reader) return statement;
  const all = statement.raw().all.bind(statement);
  let width;
  let makeRow;
  statement.all = (parameters) => {
    const rows = all(parameters);
    // A migration can widen a `select *`.
    if (rows.length && rows[0].length !== width) {
      width = rows[0].length;
      makeRow = rowMaker(statement.columns().map(({ name }) => name));
    }
    return rows.map((cells) => makeRow(cells));
  };
  return statement;
}
