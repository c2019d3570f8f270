import { sql } from 'kysely';
import { isPostgres, jsonRecords, prepared } from '../platform/database/index.js';
import { columnsOf, paperExpiries, photoOf, selections, STATUS_COLUMNS } from './fragments.js';
import { HEADING_COLUMNS } from './rows.js';

// The three statements of sending quotes. Each takes any number of quotes, and holds no rule.

const ADDRESSED = {
  place: 'integer',
  requestId: 'text',
  driverId: 'text',
  driverSeq: 'bigint',
  vehicleId: 'text',
};
const fromSent = (db, $) => db.selectFrom(jsonRecords(db, $('sent'), ADDRESSED).as('sent'));

const asSent = (sendings) => ({
  sent: JSON.stringify(
    sendings.map(({ requestId, driver, terms }, place) => ({
      place,
      requestId,
      driverId: driver.id,
      driverSeq: driver.seq,
      vehicleId: terms.vehicleId,
    })),
  ),
});

// Every change to a driver holds their user's row, and every move of a quote its request's.
const locking = (otherwise) =>
  prepared((db, $) =>
    fromSent(db, $)
      .innerJoin('users', 'users.seq', 'sent.driverSeq')
      .innerJoin('requests', 'requests.id', 'sent.requestId')
      .select('sent.place')
      .modifyEnd(sql`for no key update of users ${otherwise} for share of requests ${otherwise}`),
  );
const lockOrWait = locking(sql``);
const lockOrSkip = locking(sql`skip locked`);

/** Holds the drivers and requests of those sendings that it can without waiting, and gives them. */
export async function lockFree(trx, sendings) {
  // SQLite's writers take turns.
  if (!isPostgres(trx)) return sendings;
  return (await lockOrSkip(trx, asSent(sendings))).map(({ place }) => sendings[place]);
}

export async function lockAll(trx, sendings) {
  if (isPostgres(trx)) await lockOrWait(trx, asSent(sendings));
  return sendings;
}

// The left joins fix the order: each database starts from what was sent, and looks the rest up.
const selectFacts = prepared((db, $) =>
  fromSent(db, $)
    .leftJoin('requests', 'requests.id', 'sent.requestId')
    .leftJoin('driverProfiles', 'driverProfiles.userId', 'sent.driverId')
    .leftJoin('vehicles', 'vehicles.id', 'sent.vehicleId')
    .leftJoin('quotes as own', (join) =>
      join
        .onRef('own.requestId', '=', 'sent.requestId')
        .onRef('own.driverId', '=', 'sent.driverId'),
    )
    .select(['sent.place', ...new Set([...STATUS_COLUMNS, ...HEADING_COLUMNS])])
    .select(
      selections({
        ...columnsOf('requests', ['id', 'seq', 'passengerId', 'departDay', 'routeKey']),
        received: sql`(select 1 from recipients
          where "requestSeq" = requests.seq and recipients."driverSeq" = sent."driverSeq")`,
        driverStatus: 'driverProfiles.status',
        vehicleOwnerId: 'vehicles.driverId',
        ...columnsOf('vehicles', ['make', 'model', 'seats', 'luggage']),
        vehiclePhotoId: photoOf('sent.vehicleId'),
        ...paperExpiries('sent'),
        quoteId: 'own.id',
        quoteStatus: 'own.status',
        ...columnsOf('own', ['version', 'priceCents', 'previousPriceCents']),
        ...columnsOf('own', ['sentAt', 'sentVersion', 'passengerSeen']),
      }),
    ),
);

/** For each sending, its request's columns beside those of the driver, vehicle and earlier quote. */
export const readFacts = async (trx, sendings) =>
  (await selectFacts(trx, asSent(sendings))).sort((a, b) => a.place - b.place);

const typed = (type, names) => Object.fromEntries(names.map((name) => [name, type]));
const FIXED = {
  ...typed('text', ['id', 'requestId', 'passengerId', 'driverId', 'routeKey']),
  requestSeq: 'bigint',
};
const REPLACED = {
  ...typed('text', ['status', 'lastMove', 'message', 'validPapers']),
  ...typed('text', ['vehicleId', 'vehicleMake', 'vehicleModel']),
  ...typed('integer', ['vehicleSeats', 'vehicleLuggage', 'vehicleCount', 'version', 'sentVersion']),
  ...typed('integer', ['priceCents', 'previousPriceCents', 'extraHourCents', 'extraKmCents']),
  ...typed('integer', ['tollsIncluded', 'waitingMinutes', 'childSeats', 'kmIncluded']),
  ...typed('integer', ['payLater', 'freeCancelHours', 'passengerSeen']),
  ...typed('bigint', ['sentAt', 'acceptedAt']),
};

// SQLite needs the WHERE to tell the ON CONFLICT from a join.
const upsertQuotes = prepared((db, $) =>
  db
    .insertInto('quotes')
    .columns(Object.keys({ ...FIXED, ...REPLACED }))
    .expression(
      sql`select * from ${jsonRecords(db, $('quotes'), { ...FIXED, ...REPLACED })} as given where true`,
    )
    .onConflict((clash) =>
      clash
        .columns(['requestId', 'driverId'])
        .doUpdateSet(
          Object.fromEntries(Object.keys(REPLACED).map((name) => [name, sql.id('excluded', name)])),
        ),
    ),
);

export const writeQuotes = (trx, quotes) => upsertQuotes(trx, { quotes: JSON.stringify(quotes) });
