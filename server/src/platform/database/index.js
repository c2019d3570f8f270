import { mkdir, readdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { Kysely, Migrator, sql } from 'kysely';
import { SetupError } from '../settings.js';
import { ConnectionError, openPool, postgresDialect } from './postgres.js';
import { isPostgres } from './prepared.js';
import { EMPTY_LOG, sqliteDialect } from './sqlite.js';

export { coalesced } from './coalesced.js';
export { isAmong, jsonRecords, jsonTable, nestedRows } from './json.js';
export { isPostgres, prepared } from './prepared.js';

const MIGRATIONS = new URL('../../../migrations/', import.meta.url);
export const POOL_SIZE = 16;
const DEADLOCK = '40P01';

export const sqlitePath = (settings) => join(settings.dataDir, 'private-driver.sqlite');

export function migratorFor(db) {
  async function getMigrations() {
    const migrations = {};
    for (const file of await readdir(MIGRATIONS)) {
      const { up } = await import(new URL(file, MIGRATIONS));
      migrations[basename(file, '.js')] = { up: (trx) => up(trx, { postgres: isPostgres(db) }) };
    }
    return migrations;
  }
  return new Migrator({ db, provider: { getMigrations } });
}

export const makeDataFolder = ({ dataDir }) =>
  mkdir(dataDir, { recursive: true, mode: 0o700 }).catch((error) => {
    throw new SetupError(`Cannot use DATA_DIR: ${error.message}`);
  });

/** The database that the settings name, as it is. */
export const connect = (settings, log) =>
  new Kysely({
    dialect: settings.databaseUrl
      ? postgresDialect(openPool(settings.databaseUrl, { max: POOL_SIZE, log }))
      : sqliteDialect(sqlitePath(settings)),
  });

/** Connects to the database and brings its tables up to date. */
export async function openDatabase(settings, log) {
  await makeDataFolder(settings);
  const db = connect(settings, log);
  const { error } = await migratorFor(db).migrateToLatest();
  if (error) {
    await db.destroy();
    const setting = settings.databaseUrl ? 'at DATABASE_URL' : 'in DATA_DIR';
    throw new SetupError(`Cannot open the database ${setting}: ${error.message}`);
  }
  return db;
}

/** Runs `work` again if PostgreSQL ends it to break a deadlock. */
export const retryingDeadlocks = (work, triesLeft = 3) =>
  work().catch((error) => {
    if (error.code === DEADLOCK && triesLeft > 1) return retryingDeadlocks(work, triesLeft - 1);
    throw error;
  });

const followUps = new WeakMap();

/**
 * Runs `work(trx)` in one transaction, then whatever it passed to `afterCommit`. It should wait
 * for nothing but the database, and it runs again after a deadlock.
 */
export const transact = (db, work) =>
  retryingDeadlocks(async () => {
    const actions = [];
    const result = await db.transaction().execute((trx) => {
      followUps.set(trx, actions);
      return work(trx);
    });
    for (const action of actions) action();
    return result;
  });

/** Holds `action` back until the transaction commits. Outside a transaction it runs at once. */
export function afterCommit(executor, action) {
  if (executor.isTransaction) followUps.get(executor).push(action);
  else action();
}

/** For `.$call(lockRows(trx))`: FOR UPDATE on PostgreSQL. SQLite's writers already take turns. */
export const lockRows = (trx) => (query) => (isPostgres(trx) ? query.forNoKeyUpdate() : query);

/** Makes the transactions that give one name run one after another, across processes too. */
export async function takeTurn(trx, name) {
  if (isPostgres(trx)) await sql`select pg_advisory_xact_lock(hashtext(${name}))`.execute(trx);
}

/** SQLite overwrites deleted rows in its file, but its log keeps copies until this empties it. */
export async function dropDeletedCopies(db) {
  if (!isPostgres(db)) await sql.raw(EMPTY_LOG).execute(db);
}

const SQLITE_TROUBLE = /^SQLITE_(BUSY|FULL|IOERR|CANTOPEN|READONLY|NOMEM)/;
// PostgreSQL's classes for lost connections, rollbacks, exhausted resources, shutdown and I/O.
const POSTGRES_TROUBLE = /^(08|40|53|57|58)\w{3}$/;
const DISK_TROUBLE = /^(ENOSPC|EDQUOT|EFBIG|EIO|EROFS)$/;

/** Whether an error comes from the database or disk being unavailable, rather than from a bug. */
export const isStorageTrouble = (error) =>
  error instanceof ConnectionError ||
  [SQLITE_TROUBLE, POSTGRES_TROUBLE, DISK_TROUBLE].some((codes) => codes.test(error.code));

/** For `.catch` on a write that a read makes in passing, so that a full disk does not stop reading. */
export function ignoreStorageTrouble(error) {
  if (!isStorageTrouble(error)) throw error;
}
