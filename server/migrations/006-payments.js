export async function up(db) {
  await db.schema
    .alterTable('payments')
    .addColumn('disputed', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  // When the hourly job next reads a captured order.
  await db.schema
    .alterTable('paypalOrders')
    .addColumn('nextReadAt', 'bigint', (column) => column.notNull().defaultTo(0))
    .execute();
}
