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
}
