export async function up(db) {
  await db.schema
    .createTable('savedPlaces')
    .addColumn('passengerId', 'text', (column) => column.notNull().references('users.id'))
    .addColumn('id', 'text', (column) => column.notNull())
    .addColumn('name', 'text', (column) => column.notNull())
    .addColumn('placeId', 'text', (column) => column.notNull())
    .addColumn('detail', 'text')
    .addPrimaryKeyConstraint('savedPlaces_key', ['passengerId', 'id'])
    .execute();
}
