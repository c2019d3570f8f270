import { setTimeout as pause } from 'node:timers/promises';
import { sql } from 'kysely';
import { dropDeletedCopies } from '../database/index.js';
import { removeFiles } from './store.js';

// SQLite overwrites what it deletes, on the event loop, and holds a copy until the commit. So an
// account's files, which can come to a gigabyte, go a few at a time after the account has.

const STEP = { files: 50, bytes: 4 * 1024 ** 2, pauseMs: 5 };
/** How long the reply to a deletion waits for its files. The rest go after it. */
const REPLY_WAIT_MS = 2000;

/** Puts a user's files out of reach at once, and leaves them to `eraseDiscardedFiles`. */
export const discardFilesOf = (trx, ownerId) =>
  trx.updateTable('files').set({ discarded: 1 }).where('ownerId', '=', ownerId).execute();

async function nextStep(db) {
  const files = await db
    .selectFrom('files')
    .select(['id', 'byteCount'])
    .where('discarded', '=', sql.lit(1))
    .limit(STEP.files)
    .execute();
  let bytes = 0;
  return files
    .filter(({ byteCount }, index) => (bytes += byteCount) <= STEP.bytes || index === 0)
    .map(({ id }) => id);
}

async function eraseInSteps(db, stopping) {
  let ids = await nextStep(db);
  if (!ids.length) return;
  while (ids.length && !stopping()) {
    await removeFiles(db, ids);
    await pause(STEP.pauseMs);
    ids = await nextStep(db);
  }
  await dropDeletedCopies(db);
}

/** Erases discarded files after each deletion, and as a job for those that a stop left behind. */
export function eraseDiscardedFiles({ db, jobs, hooks }) {
  const erase = jobs.hourly('erase discarded files', ({ stopping }) => eraseInSteps(db, stopping));
  hooks.afterDeletion.push(() =>
    Promise.race([erase(), pause(REPLY_WAIT_MS, null, { ref: false })]),
  );
}
