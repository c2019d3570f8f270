import { wordsOf } from '../src/accounts/searchWords.js';

const PAGE = 500;

/** Adds the spellings that search has learnt, such as "soren" for Søren. */
async function addSearchWords(db, afterSeq = 0) {
  const users = await db
    .selectFrom('users')
    .select(['seq', 'displayName', 'email'])
    .where('email', 'is not', null)
    .where('seq', '>', afterSeq)
    .orderBy('seq')
    .limit(PAGE)
    .execute();
  for (const user of users.filter(({ displayName, email }) =>
    /[^a-z\d .@]/i.test(displayName + email),
  )) {
    await db
      .insertInto('userWords')
      .values([...wordsOf(user)].map((word) => ({ word, userSeq: user.seq })))
      .onConflict((clash) => clash.doNothing())
      .execute();
  }
  if (users.length === PAGE) await addSearchWords(db, users.at(-1).seq);
}

export async function up(db) {
  const addColumn = (table, name, type, build) =>
    db.schema.alterTable(table).addColumn(name, type, build).execute();
  const required = (column) => column.notNull();

  await addColumn('users', 'locale', 'text', (column) => column.notNull().defaultTo('en'));
  await addColumn('users', 'mailNotices', 'integer', (column) => column.notNull().defaultTo(1));

  // Null stands for the time of its creation. The last use of an older token was not recorded, so
  // its time starts now.
  await addColumn('sessions', 'usedAt', 'bigint');
  await db.updateTable('sessions').set({ usedAt: Date.now() }).execute();

  await db.schema
    .createTable('addressCodes')
    .addColumn('userId', 'text', (column) => column.primaryKey().references('users.id'))
    .addColumn('codeHash', 'text', required)
    .addColumn('tries', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();

  await addSearchWords(db);
}
