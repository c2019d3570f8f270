import { sql } from 'kysely';

const required = (column) => column.notNull();

export async function up(db) {
  const addToOutbox = (name, build) =>
    db.schema.alterTable('outbox').addColumn(name, 'text', build).execute();
  await addToOutbox('lane', (column) => column.notNull().defaultTo('booking'));
  // Both are JSON. A mail with a `recipe` has no text until its turn comes.
  await addToOutbox('attachments');
  await addToOutbox('recipe');
  await sql`update outbox set lane = 'code'
    where subject = 'Your Private Driver sign-in code'`.execute(db);
  await db.schema.dropIndex('outbox_dueAt').execute();
  await db.schema.createIndex('outbox_due').on('outbox').columns(['lane', 'dueAt']).execute();

  await db.schema
    .createTable('news')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('kind', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('waited', 'integer', required)
    .addColumn('dueAt', 'bigint', required)
    .addColumn('readerIds', 'text', required)
    .execute();
  await db.schema.createIndex('news_due').on('news').column('dueAt').execute();

  const perReader = (name) =>
    db.schema
      .createTable(name)
      .addColumn('userId', 'text', required)
      .addColumn('kind', 'text', required);

  await perReader('noticeDrafts')
    .addColumn('dueAt', 'bigint', required)
    .addPrimaryKeyConstraint('noticeDrafts_key', ['userId', 'kind'])
    .execute();
  await db.schema.createIndex('noticeDrafts_due').on('noticeDrafts').column('dueAt').execute();

  // A draft's subjects come several to a row, joined by commas.
  await perReader('noticeSubjects').addColumn('subjects', 'text', required).execute();
  await db.schema
    .createIndex('noticeSubjects_draft')
    .on('noticeSubjects')
    .columns(['userId', 'kind'])
    .execute();

  await perReader('unseenNews')
    .addColumn('subject', 'text', required)
    .addPrimaryKeyConstraint('unseenNews_key', ['userId', 'kind', 'subject'])
    .execute();

  await perReader('sentNotices')
    .addColumn('sentAt', 'bigint', required)
    .addColumn('id', 'text', required)
    .addPrimaryKeyConstraint('sentNotices_key', ['userId', 'id'])
    .execute();

  await sql`create index users_administrators on users (role) where role = 'admin'`.execute(db);

  await db.schema
    .createTable('secrets')
    .addColumn('name', 'text', (column) => column.primaryKey())
    .addColumn('value', 'text', required)
    .execute();
}
