import { sql } from 'kysely';
import { QUOTE_MOVES } from '#core';
import {
  batched,
  isPostgres,
  jsonRecords,
  retryingDeadlocks,
  prepared,
} from '../platform/database/index.js';
import { hasStatus, literals, vehiclePhoto } from './fragments.js';

const { send, edit } = QUOTE_MOVES;
const REPLACEABLE = literals([...send.from, ...edit.from].filter(Boolean));

const AS_GIVEN = {
  priceCents: 'integer',
  message: 'text',
  tollsIncluded: 'integer',
  waitingMinutes: 'integer',
  childSeats: 'integer',
  kmIncluded: 'integer',
};
const SENT = {
  id: 'text',
  requestId: 'text',
  driverId: 'text',
  vehicleId: 'text',
  now: 'bigint',
  ...AS_GIVEN,
};
const sent = (field) => sql.ref(`sent.${field}`);

/** The columns that every send or edit sets. */
const TERMS = {
  vehicleId: sql`vehicles.id`,
  vehicleMake: sql`vehicles.make`,
  vehicleModel: sql`vehicles.model`,
  vehicleSeats: sql`vehicles.seats`,
  vehicleLuggage: sql`vehicles.luggage`,
  ...Object.fromEntries(Object.keys(AS_GIVEN).map((field) => [field, sent(field)])),
  status: sql.lit(send.to),
};

// As a join, PostgreSQL would look for the driver among all of the request's recipients.
const received = sql`(select 1 from recipients
  where "requestSeq" = requests.seq and "driverSeq" = users.seq)`;

/** A row for each quote sent whose driver may quote that request with that vehicle. */
const permitted = (db, $) =>
  db
    .selectFrom([
      jsonRecords(db, $('sent'), SENT).as('sent'),
      'users',
      'driverProfiles',
      'requests',
      'vehicles',
    ])
    .where('users.id', '=', sent('driverId'))
    .whereRef('driverProfiles.userId', '=', 'users.id')
    .where('driverProfiles.status', '=', sql.lit('approved'))
    .where('requests.id', '=', sent('requestId'))
    .where(hasStatus(['open'], sent('now')))
    .where(received, 'is not', null)
    .where('vehicles.id', '=', sent('vehicleId'))
    .whereRef('vehicles.driverId', '=', 'users.id')
    // A suspension, a booking or the vehicle's deletion then comes wholly before or after.
    .$if(isPostgres(db), (query) =>
      query.forShare(['users', 'driverProfiles', 'requests', 'vehicles']),
    );

const unlessEdit = (resent, kept) =>
  sql`case when quotes.status in ${literals(edit.from)} then ${kept} else ${resent} end`;

// The busiest write is one statement that checks every rule and returns all that is needed.
const upsertQuotes = prepared((db, $) => {
  const values = {
    id: sent('id'),
    requestId: sql`requests.id`,
    requestSeq: sql`requests.seq`,
    passengerId: sql`requests."passengerId"`,
    driverId: sql`users.id`,
    sentAt: sent('now'),
    ...TERMS,
  };
  const replaced = Object.keys(TERMS).map((name) => [name, sql.ref(`excluded.${name}`)]);
  const ofRequest = (column) =>
    sql`(select ${sql.ref(column)} from requests where requests.id = quotes."requestId")`.as(
      column,
    );

  return db
    .insertInto('quotes')
    .columns(Object.keys(values))
    .expression(
      permitted(db, $).select(Object.entries(values).map(([name, value]) => value.as(name))),
    )
    .onConflict((clash) =>
      clash
        .columns(['requestId', 'driverId'])
        .doUpdateSet({
          ...Object.fromEntries(replaced),
          previousPriceCents: sql`case when quotes."priceCents" = excluded."priceCents"
            then quotes."previousPriceCents" else quotes."priceCents" end`,
          version: sql`quotes.version + 1`,
          sentVersion: unlessEdit(sql`quotes.version + 1`, sql`quotes."sentVersion"`),
          sentAt: unlessEdit(sql`excluded."sentAt"`, sql`quotes."sentAt"`),
        })
        .where('quotes.status', 'in', REPLACEABLE),
    )
    .returningAll()
    .returning([
      vehiclePhoto.as('vehiclePhotoId'),
      ...['type', 'fromName', 'toName', 'durationHours'].map(ofRequest),
    ]);
});

const sameQuote = (a, b) => a.driverId === b.driverId && a.requestId === b.requestId;

/** Stores a quote that has the fields of `SENT` and gives its row, or nothing if a rule forbids it. */
export const storeQuote = batched(
  async (db, quotes) => {
    const stored = await retryingDeadlocks(() =>
      upsertQuotes(db, { sent: JSON.stringify(quotes) }),
    );
    return quotes.map((quote) => stored.find((row) => sameQuote(row, quote)));
  },
  { size: 16, clash: sameQuote },
);
