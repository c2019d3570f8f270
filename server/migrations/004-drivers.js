import { sql } from 'kysely';

const COLUMNS = {
  driverProfiles: {
    basePlaceId: 'text',
    // ISO 639-1 codes, joined by commas.
    languages: "text not null default ''",
    // Rises with each change that an administrator would see.
    revision: 'integer not null default 0',
    // Why the profile was last rejected, while it waits for review again.
    earlierReason: 'text',
    everApproved: 'integer not null default 0',
  },
  vehicles: {
    clientKey: 'text',
    plate: 'text',
    minimumCents: 'integer',
    perKmCents: 'integer',
    perHourCents: 'integer',
  },
  vehiclePhotos: { clientKey: 'text' },
  documents: { backFileId: 'text', refusalReason: 'text' },
  // A discarded file is out of everyone's reach, and waits to be erased.
  files: { byteCount: 'integer not null default 0', discarded: 'integer not null default 0' },
};

export async function up(db) {
  for (const [table, columns] of Object.entries(COLUMNS)) {
    for (const [column, type] of Object.entries(columns)) {
      await db.schema.alterTable(table).addColumn(column, sql.raw(type)).execute();
    }
  }

  const statements = [
    // What a driver has changed since the last decision. `itemId` is a vehicle's id, or empty.
    sql`create table "profileChanges" (
      "driverId" text not null references users (id),
      subject text not null,
      "itemId" text not null,
      earlier text,
      primary key ("driverId", subject, "itemId")
    )`,
    sql`create index files_discarded on files (id) where discarded = 1`,
    sql`update files set "byteCount" = (
      select coalesce(sum(length(bytes)), 0) from "fileContents" where "fileId" = files.id
    )`,
    sql`update "driverProfiles" set "everApproved" = 1
      where 'approved' in (status, "statusBeforeSuspension")
      or exists (select 1 from documents where "driverId" = "userId" and verified = 1)`,
  ];
  for (const statement of statements) await statement.execute(db);
}
