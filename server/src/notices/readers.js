import { isAmong, prepared } from '../platform/database/index.js';

const selectReaders = prepared((db, $) =>
  db
    .selectFrom('users')
    .select(['id', 'email', 'emailProved', 'locale', 'role'])
    .where(isAmong(db, 'id', $('ids')))
    .where('mailNotices', '=', 1)
    .where('suspendedAt', 'is', null)
    .where('deletedAt', 'is', null),
);

/** Those of some users who take notices. Real mail goes only to an address that was proved. */
export async function readersAmong({ settings }, executor, ids) {
  const users = await selectReaders(executor, { ids: JSON.stringify(ids) });
  return settings.smtpUrl ? users.filter(({ emailProved }) => emailProved) : users;
}

export async function forgetReader(trx, userId) {
  for (const table of ['noticeDrafts', 'noticeSubjects', 'unseenNews', 'sentNotices']) {
    await trx.deleteFrom(table).where('userId', '=', userId).execute();
  }
}
