import { randomUUID } from 'node:crypto';
import { prepared } from '../platform/database/index.js';
import { addToDrafts, inTurn } from './drafts.js';
import { KINDS } from './kinds/index.js';
import { markUnseen } from './looks.js';
import { WAIT_IF_AWAY, WAIT_IF_CONNECTED } from './pace.js';

const NEWS_PER_STEP = 50;

const insertNews = prepared((db, $) =>
  db.insertInto('news').values({
    id: $('id'),
    kind: $('kind'),
    subject: $('subject'),
    waited: $('waited'),
    dueAt: $('dueAt'),
    readerIds: $('readerIds'),
  }),
);
const addNews = (trx, news, readerIds) =>
  insertNews(trx, { ...news, id: randomUUID(), readerIds: JSON.stringify(readerIds) });

const selectDue = prepared((db, $) =>
  db
    .selectFrom('news')
    .selectAll()
    .where('dueAt', '<=', $('now'))
    .orderBy('dueAt')
    .limit(NEWS_PER_STEP),
);
const takeNews = prepared((db, $) =>
  db.deleteFrom('news').where('id', '=', $('id')).returning('id'),
);

const announcers = new WeakSet();

/** Records each change that somebody may have to be mailed about, in its own transaction. */
export function announceNews({ hooks, clock }) {
  for (const [kind, { hook, newsOf, needsLook }] of Object.entries(KINDS)) {
    const announce = async (trx, ...details) => {
      const { subject, readerIds } = await newsOf(trx, ...details);
      if (!readerIds.length) return;
      if (needsLook) await markUnseen(trx, kind, subject, readerIds);
      await addNews(
        trx,
        { kind, subject, waited: 0, dueAt: clock.now() + WAIT_IF_AWAY },
        readerIds,
      );
    };
    announcers.add(announce);
    hooks[hook].push(announce);
  }
}

/** A copy of the hooks for changes that nobody is to be mailed about. */
export const withoutNotices = (hooks) =>
  Object.fromEntries(
    Object.entries(hooks).map(([name, all]) => [name, all.filter((hook) => !announcers.has(hook))]),
  );

/** Gives the readers whose drafts take this news now. For those who may yet look, it comes round again. */
async function readersNow({ clock }, trx, news, connected) {
  const { kind, subject, waited, readerIds } = news;
  const mayLook = (id) => !waited && connected.has(id);
  const looking = readerIds.filter(mayLook);
  const dueAt = news.dueAt - WAIT_IF_AWAY + WAIT_IF_CONNECTED;
  if (looking.length) await addNews(trx, { kind, subject, waited: 1, dueAt }, looking);

  const others = readerIds.filter((id) => !mayLook(id));
  if (!others.length) return [];
  const isUnseenByAny = async (ids) =>
    (
      await KINDS[kind].unseen(trx, {
        readerIds: ids,
        subjects: [subject],
        now: clock.now(),
        most: 1,
      })
    ).length;
  // One reader is enough, and mostly the first: each is checked when their own mail is written.
  return (await isUnseenByAny(others.slice(0, 1))) || (await isUnseenByAny(others)) ? others : [];
}

async function sortAll(context, trx, due, connected) {
  const byKind = new Map();
  for (const news of due) {
    // Another process may have taken it since it was read.
    if (!(await takeNews(trx, news)).length) continue;
    const byReader = byKind.get(news.kind) ?? new Map();
    byKind.set(news.kind, byReader);
    for (const id of await readersNow(context, trx, news, connected)) {
      if (!byReader.has(id)) byReader.set(id, []);
      byReader.get(id).push(news.subject);
    }
  }
  for (const [kind, byReader] of byKind) await addToDrafts(context, trx, kind, byReader);
}

/**
 * Passes some of the news that is due to the drafts of its readers, and says whether there was any.
 * A burst of requests to the same drivers so costs each of them one row.
 */
export async function sortNews(context) {
  const { db, clock, realtime } = context;
  const rows = await selectDue(db, { now: clock.now() });
  if (!rows.length) return false;
  const due = rows.map((row) => ({ ...row, readerIds: JSON.parse(row.readerIds) }));
  const everyone = new Set();
  for (const { readerIds } of due) for (const id of readerIds) everyone.add(id);
  const connected = await realtime.connectedAmong([...everyone]);
  await inTurn(db, (trx) => sortAll(context, trx, due, connected));
  return true;
}
