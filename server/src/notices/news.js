import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { isAmong, jsonRecords, prepared } from '../platform/database/index.js';
import { oneStepOf } from '../platform/jobs.js';
import { addToDrafts, inTurn } from './drafts.js';
import { KINDS } from './kinds/index.js';
import { WAIT_IF_AWAY, WAIT_IF_CONNECTED } from './pace.js';

const STEP = { news: 50, readers: 10_000 };
const COLUMNS = {
  id: 'text',
  kind: 'text',
  subject: 'text',
  waited: 'integer',
  dueAt: 'bigint',
  readerIds: 'text',
};

const insertNews = prepared((db, $) =>
  db
    .insertInto('news')
    .columns(Object.keys(COLUMNS))
    .expression(sql`select * from ${jsonRecords(db, $('rows'), COLUMNS)} as given`),
);
const selectDue = prepared((db, $) =>
  db
    .selectFrom('news')
    .selectAll()
    .where('dueAt', '<=', $('now'))
    .orderBy('dueAt')
    .limit(STEP.news),
);
const takeNews = prepared((db, $) =>
  db
    .deleteFrom('news')
    .where(isAmong(db, 'id', $('ids')))
    .returning('id'),
);

export async function addNews(trx, news) {
  const rows = news.map((item) => ({
    ...item,
    id: randomUUID(),
    readerIds: item.readerIds.join(),
  }));
  if (rows.length) await insertNews(trx, { rows: JSON.stringify(rows) });
}

const narrowedTo = (news, isReader) =>
  news
    .map((item) => ({ ...item, readerIds: item.readerIds.filter((id) => isReader(item, id)) }))
    .filter(({ readerIds }) => readerIds.length);

/** The news that at least one reader has yet to see. Each is checked when their mail is written. */
async function stillUnseen(trx, { unseen }, news, now) {
  const subjects = news.map(({ subject }) => subject);
  const firstReaders = [...new Set(news.map(({ readerIds }) => readerIds[0]))];
  const found = await unseen(trx, { readerIds: firstReaders, subjects, now });
  for (const { subject, readerIds } of news) {
    if (readerIds.length === 1 || found.some((pair) => pair.subject === subject)) continue;
    found.push(...(await unseen(trx, { readerIds, subjects: [subject], now, most: 1 })));
  }
  return news.filter(({ subject }) => found.some((pair) => pair.subject === subject));
}

function subjectsByReader(news) {
  const byReader = new Map();
  for (const { subject, readerIds } of news) {
    for (const id of readerIds) {
      if (!byReader.has(id)) byReader.set(id, []);
      byReader.get(id).push(subject);
    }
  }
  return byReader;
}

async function sortDue(context, trx, due, connected) {
  // Another process may have taken some since they were read.
  const taken = await takeNews(trx, { ids: JSON.stringify(due.map(({ id }) => id)) });
  const news = due.filter(({ id }) => taken.some((row) => row.id === id));
  const mayLook = ({ waited }, id) => !waited && connected.has(id);

  const putOff = (item) => ({
    ...item,
    waited: 1,
    dueAt: item.dueAt - WAIT_IF_AWAY + WAIT_IF_CONNECTED,
  });
  await addNews(trx, narrowedTo(news, mayLook).map(putOff));

  const ready = narrowedTo(news, (item, id) => !mayLook(item, id));
  for (const kind of new Set(ready.map((item) => item.kind))) {
    const ofKind = ready.filter((item) => item.kind === kind);
    const unseen = await stillUnseen(trx, KINDS[kind], ofKind, context.clock.now());
    if (unseen.length) await addToDrafts(context, trx, kind, subjectsByReader(unseen));
  }
}

/** Ids are UUIDs, stored with a comma between them. */
const readerCount = ({ readerIds }) => (readerIds.length + 1) / 37;

/**
 * Passes some of the news that is due to the drafts of its readers, and says whether there was any.
 * For a reader who is connected, and so may yet look, it comes round once more.
 */
export async function sortNews(context) {
  const { db, clock, realtime } = context;
  const rows = await selectDue(db, { now: clock.now() });
  if (!rows.length) return false;
  const due = oneStepOf(rows, readerCount, STEP.readers).map((row) => ({
    ...row,
    readerIds: row.readerIds.split(','),
  }));
  const everyone = new Set();
  for (const { readerIds } of due) for (const id of readerIds) everyone.add(id);
  const connected = await realtime.connectedAmong([...everyone]);
  await inTurn(db, (trx) => sortDue(context, trx, due, connected));
  return true;
}
