import { sql } from 'kysely';
import { termsIn, wordsOf } from '../src/trips/searchWords.js';

const COLUMNS = {
  requests: {
    // JSON. A `route` that is null in SQL was never stored, and is estimated when it is read.
    stops: "text not null default '[]'",
    route: 'text',
    moreAreas: "text not null default '[]'",
    driverIds: 'text',
    addedCount: 'integer not null default 0',
    // Equal for trips that a driver would price alike.
    routeKey: "text not null default ''",
    returnAt: 'bigint',
    bodyHash: 'text',
    // 'away', or 'back' until the other party chooses. While either is set, so is `holdUntil`.
    passengerAbsence: 'text',
    driverAbsence: 'text',
    holdUntil: 'bigint',
    pruned: 'integer not null default 0',
  },
  // Marks the words of the booked driver's name.
  requestWords: { driverSeq: 'bigint' },
  recipients: { skippedAt: 'bigint' },
  quotes: {
    vehicleCount: 'integer not null default 1',
    payLater: 'integer not null default 0',
    freeCancelHours: 'integer',
    extraHourCents: 'integer',
    extraKmCents: 'integer',
    lastMove: 'text',
    // The public papers that held for the trip when they last changed, joined by commas.
    validPapers: "text not null default ''",
    // 0 while that party has not opened what the other last did.
    passengerSeen: 'integer not null default 1',
    driverSeen: 'integer not null default 1',
    // Copies of the request's own, for the indexes. A quote has the second once it is booked.
    routeKey: "text not null default ''",
    lastDeparture: 'bigint',
  },
};

const INDEXES = [
  ['requests', ['departAt'], 'pruned = 0'],
  ['quotes', ['driverId', 'routeKey', 'sentAt']],
  ['quotes', ['driverId', 'lastDeparture', 'requestSeq'], "status = 'booked'"],
  ['quotes', ['passengerId', 'lastDeparture'], "status = 'booked'"],
];

const PAGE = 500;

const validPaper = (type, ofVehicle) => sql`coalesce((select ${sql.lit(`${type},`)}
  from documents, requests
  where requests.seq = quotes."requestSeq" and documents."driverId" = quotes."driverId"
    and documents.type = ${sql.lit(type)} and verified = 1 and "expiresOn" >= "departDay"
    ${ofVehicle ? sql`and documents."vehicleId" = quotes."vehicleId"` : sql``} limit 1), '')`;

const carryOver = (postgres) => [
  // Views are now counted from the recipients' rows, and this holds those of the pruned ones.
  sql`update requests set "prunedSeenCount" = 0, "routeKey" = case type
    when 'time' then "fromPlaceId" || '@' || cast("durationHours" * 60 as integer)
    else "fromPlaceId" || '>' || "toPlaceId" end`,
  sql`update requests set "driverIds" = (
      select ${postgres ? sql`cast(json_agg(users.id) as text)` : sql`json_group_array(users.id)`}
      from recipients join users on users.seq = "driverSeq" where "requestSeq" = requests.seq)
    where target = 'favourites'`,
  sql`update quotes set
    "routeKey" = (select "routeKey" from requests where seq = quotes."requestSeq"),
    "lastDeparture" = (select "departAt" from requests
      where seq = quotes."requestSeq" and quotes.status = 'booked')`,
  sql`update quotes set "validPapers" = rtrim(${validPaper('professional_licence')}
      || ${validPaper('ncc_licence')} || ${validPaper('insurance', true)}, ',')
    where status in ('sent', 'accepted')`,
  sql`update requests set
      "passengerAbsence" = (select 'away' from users where id = requests."passengerId"
        and coalesce("suspendedAt", "deletedAt") is not null),
      "driverAbsence" = (select 'away' from quotes join "driverProfiles" on "userId" = "driverId"
        where quotes.id = requests."bookedQuoteId" and "driverProfiles".status <> 'approved')
    where status = 'booked' and "departAt" > ${Date.now()}`,
  sql`update requests set "holdUntil" = "departAt"
    where status = 'booked' and coalesce("passengerAbsence", "driverAbsence") is not null`,
];

/** Adds the words that search has learnt: other names of places, and the booked driver's name. */
async function addSearchWords(db, afterSeq = 0) {
  const { rows } = await sql`select requests.*, passenger.seq as "passengerSeq",
      driver.seq as "driverSeq", driver."displayName" as "driverName"
    from requests
    join users as passenger on passenger.id = requests."passengerId"
    left join quotes on quotes.id = requests."bookedQuoteId"
    left join users as driver on driver.id = quotes."driverId" and driver."deletedAt" is null
    where requests.seq > ${afterSeq} and passenger."deletedAt" is null
    order by requests.seq limit ${sql.lit(PAGE)}`.execute(db);
  for (const { seq, passengerSeq, driverSeq, driverName, ...request } of rows) {
    const entry = (ofDriver) => (word) => ({
      passengerSeq,
      requestSeq: seq,
      word,
      driverSeq: ofDriver,
    });
    const entries = [
      ...wordsOf(request).map(entry(null)),
      ...termsIn(driverName ?? '').map(entry(driverSeq)),
    ];
    await db
      .insertInto('requestWords')
      .values(entries)
      .onConflict((clash) => clash.doNothing())
      .execute();
  }
  if (rows.length === PAGE) await addSearchWords(db, rows.at(-1).seq);
}

export async function up(db, { postgres }) {
  for (const [table, columns] of Object.entries(COLUMNS)) {
    for (const [column, type] of Object.entries(columns)) {
      await db.schema.alterTable(table).addColumn(column, sql.raw(type)).execute();
    }
  }
  await db.schema.alterTable('requests').renameColumn('seenCount', 'prunedSeenCount').execute();
  await db.schema.alterTable('recipients').renameColumn('batch', 'segment').execute();

  for (const statement of carryOver(postgres)) await statement.execute(db);
  await addSearchWords(db);

  for (const [table, columns, where] of INDEXES) {
    const index = db.schema
      .createIndex([table, ...columns].join('_'))
      .on(table)
      .columns(columns);
    await (where ? index.where(sql.raw(where)) : index).execute();
  }
}
