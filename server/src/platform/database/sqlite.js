import Database from 'better-sqlite3';
import { SqliteAdapter, SqliteDialect } from 'kysely';
import { prepareStatement } from './rows.js';

const MAX_CACHED_STATEMENTS = 1000;
const BUSY_TIMEOUT = 5000;
/** A statement that cannot run inside a transaction, so the driver gives it a turn of its own. */
export const EMPTY_LOG = 'pragma wal_checkpoint(truncate)';

export const PRAGMAS = [
  'journal_mode = WAL',
  // A reopened WAL file falls back to NORMAL, which can lose the last commits in a power cut.
  'synchronous = FULL',
  'foreign_keys = ON',
  'secure_delete = ON',
  'temp_store = MEMORY',
];

/** One handle on the file, which prepares each statement once. */
function openHandle(path) {
  const handle = new Database(path, { timeout: BUSY_TIMEOUT });
  for (const pragma of PRAGMAS) handle.pragma(pragma);

  const statements = new Map();
  const prepare = (sql) => {
    let statement = statements.get(sql);
    if (!statement) {
      if (statements.size >= MAX_CACHED_STATEMENTS) statements.clear();
      statements.set(sql, (statement = prepareStatement(handle, sql)));
    }
    return statement;
  };
  const run = ({ sql, parameters = [] }) => {
    const statement = prepare(sql);
    if (statement.reader) return { rows: statement.all(parameters) };
    return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
  };
  return { handle, prepare, run };
}

/**
 * Group commit. Transactions take turns on the writing handle, each inside a savepoint, and those
 * of one turn of the event loop share a COMMIT, and so one flush to disk. None of them returns
 * before that COMMIT. Reads use a second handle, which sees committed rows only.
 */
class GroupCommitDriver {
  #path;
  #writer;
  #reader;
  #lastTurn = Promise.resolve();
  #group = null;

  constructor(path) {
    this.#path = path;
  }

  async init() {
    this.#writer = openHandle(this.#path);
    this.#reader = openHandle(this.#path);
  }

  async acquireConnection() {
    const connection = {
      endTurn: null,
      executeQuery: async (query) => {
        if (connection.endTurn) return this.#write(query);
        if (query.sql === EMPTY_LOG) return this.#emptyLog();
        if (this.#reader.prepare(query.sql).readonly) return this.#reader.run(query);
        return this.#writeAlone(connection, query);
      },
    };
    return connection;
  }

  async beginTransaction(connection) {
    const endTurn = await this.#takeTurn();
    try {
      // A full disk makes SQLite roll back by itself, which fails the whole group.
      if (this.#group && !this.#writer.handle.inTransaction) this.#commit(this.#group);
      this.#group ??= this.#openGroup();
      this.#write({ sql: 'savepoint turn' });
      connection.endTurn = endTurn;
    } catch (error) {
      endTurn();
      throw error;
    }
  }

  commitTransaction(connection) {
    return this.#finish(connection, ['release turn']);
  }

  async rollbackTransaction(connection) {
    // Kysely also calls this after a failed commit, when the turn is already over.
    if (connection.endTurn) await this.#finish(connection, ['rollback to turn', 'release turn']);
  }

  async releaseConnection() {}

  async destroy() {
    const endTurn = await this.#takeTurn();
    if (this.#group) this.#commit(this.#group);
    this.#reader.handle.close();
    this.#writer.handle.close();
    endTurn();
  }

  #write(query) {
    if (!this.#writer.handle.inTransaction) {
      throw this.#group.failure ?? new Database.SqliteError('Rolled back', 'SQLITE_IOERR');
    }
    try {
      return this.#writer.run(query);
    } catch (error) {
      if (!this.#writer.handle.inTransaction) this.#group.failure = error;
      throw error;
    }
  }

  async #writeAlone(connection, query) {
    await this.beginTransaction(connection);
    try {
      return this.#write(query);
    } finally {
      // A statement that fails has undone its own changes.
      await this.commitTransaction(connection);
    }
  }

  async #emptyLog() {
    const endTurn = await this.#takeTurn();
    try {
      if (this.#group) this.#commit(this.#group);
      // Waiting for another process's read, such as a backup, would stall every call.
      this.#writer.handle.pragma('busy_timeout = 0');
      return this.#writer.run({ sql: EMPTY_LOG });
    } finally {
      this.#writer.handle.pragma(`busy_timeout = ${BUSY_TIMEOUT}`);
      endTurn();
    }
  }

  async #finish(connection, statements) {
    const { committed } = this.#group;
    try {
      for (const sql of statements) this.#write({ sql });
    } finally {
      connection.endTurn();
      connection.endTurn = null;
    }
    await committed;
  }

  #takeTurn() {
    return new Promise((start) => {
      this.#lastTurn = this.#lastTurn.then(() => new Promise(start));
    });
  }

  #openGroup() {
    this.#writer.run({ sql: 'begin immediate' });
    const group = {};
    group.committed = new Promise((resolve, reject) => Object.assign(group, { resolve, reject }));
    // Each member hears of a failure by awaiting it, but a group may have none left.
    group.committed.catch(() => {});
    setImmediate(async () => {
      const endTurn = await this.#takeTurn();
      if (this.#group === group) this.#commit(group);
      endTurn();
    });
    return group;
  }

  #commit(group) {
    try {
      this.#write({ sql: 'commit' });
      group.resolve();
    } catch (error) {
      group.reject(error);
      if (this.#writer.handle.inTransaction) this.#writer.run({ sql: 'rollback' });
    }
    this.#group = null;
  }
}

class TransactionalAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

/** Kysely's SQLite dialect, with group commit and all-or-nothing migrations. */
export function sqliteDialect(path) {
  return Object.assign(new SqliteDialect({}), {
    createDriver: () => new GroupCommitDriver(path),
    createAdapter: () => new TransactionalAdapter(),
  });
}
