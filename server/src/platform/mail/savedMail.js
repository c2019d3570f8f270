import { createHash } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY } from '#core';
import { isAmong, prepared } from '../database/index.js';

const KEPT_FOR = 30 * DAY;

export const mailFolder = (settings) => join(settings.dataDir, 'mail');

const markOf = (email) => createHash('sha256').update(email).digest('hex').slice(0, 16);

/** A file is named `TIME-ID.MARK.MARK.eml`. The marks stand for the people whose details it holds. */
const marksIn = (name) => name.split('.').slice(1, -1);

const userByEmail = prepared((db, $) =>
  db.selectFrom('users').select('id').where('email', '=', $('email')),
);

/** The mail folder, which takes the place of a mail server where none is set. */
export function createSavedMail({ db, clock, settings, jobs }) {
  const folder = mailFolder(settings);
  const remove = (name) => rm(join(folder, name), { force: true });

  async function list() {
    const names = await readdir(folder).catch((error) => {
      if (error.code === 'ENOENT') return [];
      throw error;
    });
    return names.filter((name) => /^\d+-.*\.eml$/.test(name));
  }

  /** The names of release 1.0.0 have no marks, so the mail itself is read. */
  async function mentions(name, email) {
    const text = await readFile(join(folder, name), 'latin1').catch(() => '');
    const words = text.replaceAll('=\r\n', '').split(/[\s<>]+/);
    return words.includes(email);
  }

  // An account may have been deleted through a process with another folder.
  jobs.hourly('prune saved mail', async () => {
    const names = await list();
    const marks = JSON.stringify([...new Set(names.flatMap(marksIn))]);
    const deleted = await db
      .selectFrom('users')
      .select('id')
      .where(isAmong(db, 'id', marks))
      .where('deletedAt', 'is not', null)
      .execute();
    const gone = new Set(deleted.map(({ id }) => id));
    for (const name of names) {
      const isOld = parseInt(name, 10) <= clock.now() - KEPT_FOR;
      if (isOld || marksIn(name).some((mark) => gone.has(mark))) await remove(name);
    }
  });

  return {
    async save({ id, recipient, aboutUserId }, bytes) {
      const [reader] = await userByEmail(db, { email: recipient });
      const marks = [markOf(recipient), reader?.id, aboutUserId].filter(Boolean);
      await mkdir(folder, { recursive: true });
      // Whoever watches the folder never sees half a mail.
      const draft = join(folder, `.${id}`);
      await writeFile(draft, bytes);
      await rename(draft, join(folder, `${clock.now()}-${[id, ...marks].join('.')}.eml`));
    },
    async erase({ id, email }) {
      const own = [id, markOf(email)];
      for (const name of await list()) {
        const marks = marksIn(name);
        const isTheirs = marks.length
          ? marks.some((mark) => own.includes(mark))
          : await mentions(name, email);
        if (isTheirs) await remove(name);
      }
    },
  };
}
