import { constants, existsSync } from 'node:fs';
import { access, stat } from 'node:fs/promises';
import { dirname } from 'node:path';
import { sql } from 'kysely';
import { refuseDemoDatabase } from '../../platform/database/demoMark.js';
import { connect, migratorFor, sqlitePath } from '../../platform/database/index.js';

const NO_LOG = { warn() {} };

/** The folder may be missing, if the server can make it. */
async function checkFolder(folder) {
  if (!existsSync(folder)) return checkFolder(dirname(folder));
  if (!(await stat(folder)).isDirectory()) throw new Error(`${folder} is not a folder`);
  return access(folder, constants.W_OK);
}

async function checkRights(db) {
  const { rows } = await sql`select has_schema_privilege('public', 'create') as "mayCreate",
    current_schema() as schema, pg_is_in_recovery() as "isStandby"`.execute(db);
  const [{ mayCreate, schema, isStandby }] = rows;
  if (isStandby) throw new Error('it is a standby, which takes no writes');
  if (!schema || (schema === 'public' && !mayCreate)) {
    throw new Error('its user may not create tables');
  }
}

async function stateOfTables(db) {
  const known = await migratorFor(db).getMigrations();
  if (!known.some(({ executedAt }) => executedAt))
    return 'is empty, and serve will make its tables';
  const applied = await db.selectFrom('kysely_migration').select('name').execute();
  if (applied.some(({ name }) => !known.some((migration) => migration.name === name))) {
    throw new Error('it belongs to a newer release');
  }
  await refuseDemoDatabase(db);
  return applied.length < known.length ? 'will be upgraded when serve starts' : 'is up to date';
}

export async function checkDatabase(settings) {
  const { databaseUrl, dataDir } = settings;
  await checkFolder(dataDir).catch(({ message }) => {
    throw new Error(`Cannot use DATA_DIR: ${message}`);
  });
  if (!databaseUrl && !existsSync(sqlitePath(settings))) {
    return { ok: `There is none in ${dataDir} yet, and serve will make one` };
  }

  const name = databaseUrl ? 'PostgreSQL at DATABASE_URL' : `SQLite in ${dataDir}`;
  const db = connect(settings, NO_LOG);
  try {
    await (databaseUrl ? checkRights(db) : access(sqlitePath(settings), constants.W_OK));
    return { ok: `${name} ${await stateOfTables(db)}` };
  } catch ({ message }) {
    throw new Error(`Cannot use ${name}: ${message}`);
  } finally {
    await db.destroy();
  }
}
