import Database from 'better-sqlite3';
import { SetupError } from '../settings.js';
import { makeDataFolder, sqlitePath } from './index.js';

/** A server that has just been told to stop may need a moment. */
const PATIENCE = 1000;

/**
 * Lets one server at a time use a SQLite file, since events would not reach another's users. The
 * lock is the system's own, on an empty file beside it, and so ends with its process however that
 * ends. Gives a function that releases it.
 */
export async function lockForServing(settings) {
  if (settings.databaseUrl) return () => {};
  await makeDataFolder(settings);
  let lock;
  try {
    lock = new Database(`${sqlitePath(settings)}-lock`, { timeout: PATIENCE });
    lock.pragma('journal_mode = memory');
    lock.exec('begin exclusive');
  } catch (error) {
    lock?.close();
    throw new SetupError(
      error.code === 'SQLITE_BUSY'
        ? `Another server is using the database in DATA_DIR (${settings.dataDir}). ` +
            'Stop it first, or set DATABASE_URL to run several on PostgreSQL'
        : `Cannot use DATA_DIR: ${error.message}`,
    );
  }
  return () => lock.close();
}
