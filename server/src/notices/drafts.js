import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { DAY } from '#core';
import { isAmong, jsonRecords, prepared, takeTurn, transact } from '../platform/database/index.js';
import { nextNoticeAt } from './pace.js';
import { readersAmong } from './readers.js';

// A reader has at most one draft of each kind, which gathers subjects until it may be posted.

const DRAFTS_PER_STEP = 100;

/** Drafts are changed by one process at a time, so that each goes once and the counts hold. */
export const inTurn = (db, work) =>
  transact(db, async (trx) => {
    await takeTurn(trx, 'notices');
    return work(trx);
  });

const addForEachReader = (table, column, value) =>
  prepared((db, $) =>
    db
      .insertInto(table)
      .columns(['userId', 'kind', column])
      // Without a condition, SQLite would read "on conflict" as part of a join.
      .expression(
        sql`select "userId", cast(${$('kind')} as text), ${value($)}
          from ${jsonRecords(db, $('readers'), { userId: 'text', subjects: 'text' })} as readers
          where true`,
      )
      .onConflict((clash) => clash.doNothing()),
  );
const addSubjects = addForEachReader('noticeSubjects', 'subjects', () => sql`subjects`);
const addDrafts = addForEachReader(
  'noticeDrafts',
  'dueAt',
  ($) => sql`cast(${$('now')} as bigint)`,
);

/** Adds to the drafts of one kind. `subjectsByReader` maps each user's id to a list. */
export async function addToDrafts(context, trx, kind, subjectsByReader) {
  const readers = await readersAmong(context, trx, [...subjectsByReader.keys()]);
  if (!readers.length) return;
  const subjectsOf = (id) => subjectsByReader.get(id).join();
  await addSubjects(trx, {
    kind,
    readers: JSON.stringify(readers.map(({ id }) => ({ userId: id, subjects: subjectsOf(id) }))),
  });
  const ids = JSON.stringify(readers.map(({ id }) => ({ userId: id })));
  await addDrafts(trx, { kind, readers: ids, now: context.clock.now() });
}

const ofDraft = ($) => (query) =>
  query.where('userId', '=', $('userId')).where('kind', '=', $('kind'));

const selectDue = prepared((db, $) =>
  db
    .selectFrom('noticeDrafts')
    .selectAll()
    .where('dueAt', '<=', $('now'))
    .orderBy('dueAt')
    .limit(DRAFTS_PER_STEP),
);
const selectSent = prepared((db, $) =>
  db
    .selectFrom('sentNotices')
    .selectAll()
    .where(isAmong(db, 'userId', $('userIds'))),
);
const setDue = prepared((db, $) =>
  db
    .updateTable('noticeDrafts')
    .set({ dueAt: $('dueAt') })
    .$call(ofDraft($)),
);
const removeDraft = prepared((db, $) => db.deleteFrom('noticeDrafts').$call(ofDraft($)));
const takeSubjects = prepared((db, $) =>
  db.deleteFrom('noticeSubjects').$call(ofDraft($)).returning('subjects'),
);

async function postDue(context, trx, now) {
  const drafts = await selectDue(trx, { now });
  const userIds = drafts.map(({ userId }) => userId);
  const sent = await selectSent(trx, { userIds: JSON.stringify(userIds) });
  const readers = new Map(
    (await readersAmong(context, trx, userIds)).map((user) => [user.id, user]),
  );
  const posted = [];

  for (const { userId, kind } of drafts) {
    const theirs = [...sent, ...posted].filter((notice) => notice.userId === userId);
    const dueAt = nextNoticeAt(kind, theirs);
    if (dueAt > now) {
      await setDue(trx, { userId, kind, dueAt });
      continue;
    }
    await removeDraft(trx, { userId, kind });
    const rows = await takeSubjects(trx, { userId, kind });
    const subjects = [...new Set(rows.flatMap((row) => row.subjects.split(',')))];
    if (readers.has(userId)) posted.push({ id: randomUUID(), userId, kind, sentAt: now, subjects });
  }
  if (!posted.length) return;

  const counted = posted.map(({ subjects: _subjects, ...notice }) => notice);
  await trx.insertInto('sentNotices').values(counted).execute();
  const mails = posted.map((recipe) => ({ to: readers.get(recipe.userId).email, recipe }));
  await context.outbox.queueNotices(trx, mails);
}

/** Gives some of the drafts that are due to the outbox, or a later time. Says whether any were. */
export async function postDrafts(context) {
  const now = context.clock.now();
  if (!(await selectDue(context.db, { now })).length) return false;
  await inTurn(context.db, (trx) => postDue(context, trx, now));
  return true;
}

const ofNotice =
  ({ userId, id }) =>
  (query) =>
    query.where('userId', '=', userId).where('id', '=', id);

/** A notice that goes late, as after an outage, counts from then. */
export const countFromNow = ({ db, clock }, notice) =>
  db.updateTable('sentNotices').set({ sentAt: clock.now() }).$call(ofNotice(notice)).execute();

/** A notice that turned out to have nothing to say holds no other back. */
export const uncount = ({ db, clock }, notice) =>
  inTurn(db, async (trx) => {
    await trx.deleteFrom('sentNotices').$call(ofNotice(notice)).execute();
    await trx
      .updateTable('noticeDrafts')
      .set({ dueAt: clock.now() })
      .where('userId', '=', notice.userId)
      .execute();
  });

export const forgetSentNotices = ({ db, clock }) =>
  db
    .deleteFrom('sentNotices')
    .where('sentAt', '<=', clock.now() - DAY)
    .execute();
