import { ignoreStorageTrouble, isAmong, prepared } from '../platform/database/index.js';

// Requests, quotes and chat record who has seen them. For the other kinds of news, this file does.

export const markUnseen = (trx, { kind, subject, readerIds }) =>
  trx
    .insertInto('unseenNews')
    .values(readerIds.map((userId) => ({ userId, kind, subject })))
    .onConflict((clash) => clash.doNothing())
    .execute();

/** The start of a kind's `unseen` query. */
export const selectUnseen = (db, $, kind) =>
  db
    .selectFrom('unseenNews')
    .select(['unseenNews.userId as readerId', 'subject'])
    .where(isAmong(db, 'unseenNews.userId', $('readerIds')))
    .where('kind', '=', kind)
    .where(isAmong(db, 'subject', $('subjects')));

const firstUnseen = prepared((db, $) =>
  db.selectFrom('unseenNews').select('subject').where('userId', '=', $('userId')).limit(1),
);

/** Nearly every look finds nothing new, and so writes nothing. */
async function markSeen(db, userId, subject) {
  if (!(await firstUnseen(db, { userId })).length) return;
  const match = { userId, ...(subject && { subject }) };
  await db
    .deleteFrom('unseenNews')
    .where((eb) => eb.and(match))
    .execute()
    .catch(ignoreStorageTrouble);
}

export function followLooks({ hooks }) {
  hooks.profileSeen.push(markSeen);
  hooks.queueSeen.push(markSeen);
}
