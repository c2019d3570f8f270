import { existsSync } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import Database from 'better-sqlite3';
import { sqlitePath } from '../platform/database/index.js';
import { readSettings, SetupError } from '../platform/settings.js';

async function flush(path) {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

/**
 * VACUUM INTO reads one snapshot and holds up no writer, whereas SQLite's backup API starts again
 * whenever another process writes.
 */
async function copyDatabase(source, target) {
  await (await open(target, 'wx', 0o600)).close();
  const database = new Database(source, { readonly: true });
  try {
    database.prepare('vacuum into ?').run(target);
  } finally {
    database.close();
  }
  await flush(target);
}

/** Makes `folder` a data folder with everything that was saved when the command began. */
export async function run(folder) {
  const settings = readSettings(process.env);
  if (settings.databaseUrl) {
    throw new SetupError(
      'DATABASE_URL is set, and this command copies only SQLite. ' +
        'Use pg_dump: the database holds everything, uploads included',
    );
  }
  const dataDir = resolve(folder);
  const [source, target] = [sqlitePath(settings), sqlitePath({ dataDir })];
  if (!existsSync(source)) {
    throw new SetupError(`There is no database in DATA_DIR (${settings.dataDir})`);
  }
  if (existsSync(target)) {
    throw new SetupError(`${dataDir} already holds a database. Choose a new folder`);
  }

  // A copy that is cut short never bears the name of a database.
  const draft = `${target}.${process.pid}.partial`;
  try {
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    await copyDatabase(source, draft);
    await rename(draft, target);
    await flush(dataDir);
  } catch (error) {
    if (existsSync(draft)) await rm(draft);
    throw new SetupError(`Cannot make a backup in ${dataDir}: ${error.message}`);
  }
  console.log(
    `Saved a backup in ${dataDir}. To restore it, serve a copy of that folder as DATA_DIR`,
  );
}
