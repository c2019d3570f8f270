import { sql } from 'kysely';
import { findArea } from '#core';
import { jsonTable, prepared } from '../platform/database/index.js';
import { badField } from '../platform/errors.js';
import { literals } from './fragments.js';

/**
 * Recipient rows are indexed by batch and then by driver. Led by driver alone, the index would make
 * a request to a thousand drivers write a thousand scattered pages; this way it touches only the
 * newest batch, and My Offers pays with one index probe for each batch.
 */
const BATCH_ROWS = 50_000;
export const batchOf = ({ recipientsBefore }) => Math.floor(recipientsBefore / BATCH_ROWS);

// ISTAT codes differ in length by level, so a code names one area.
const servingArea = (db, $) =>
  db
    .selectFrom('serviceAreas')
    .select('driverId')
    .where((eb) =>
      eb.or([
        eb('placeCode', 'in', [$('code'), $('province'), $('region')]),
        eb('province', '=', $('code')),
        eb('region', '=', $('code')),
      ]),
    );
const favouredBy = (db, $) =>
  db.selectFrom('favourites').select('driverId').where('passengerId', '=', $('passengerId'));

const hasFittingVehicle = ($) =>
  sql`(select 1 from vehicles where vehicles."driverId" = users.id
    and seats >= ${$('passengers')} and luggage >= ${$('luggage')} limit 1)`.as('fits');

const approvedAmong = (candidates, column) =>
  prepared((db, $) =>
    db
      .selectFrom('driverProfiles')
      .innerJoin('users', 'users.id', 'driverProfiles.userId')
      .select(['users.id', column($)])
      .where('driverProfiles.userId', 'in', candidates(db, $))
      .where('driverProfiles.status', '=', sql.lit('approved')),
  );

/** Makes a lookup of the approved drivers that a body addresses, each with `id` and `column`. */
function driverLookup(column) {
  const inArea = approvedAmong(servingArea, column);
  const favourites = approvedAmong(favouredBy, column);

  return async (executor, passengerId, { target, targetCode, driverIds, passengers, luggage }) => {
    if (target === 'favourites') {
      const all = await favourites(executor, { passengerId, passengers, luggage });
      const chosen = new Set(driverIds);
      return driverIds ? all.filter(({ id }) => chosen.has(id)) : all;
    }
    const area = findArea(target, targetCode);
    if (!area) throw badField('targetCode', `Choose a ${target} from the list`);
    const { code, province = code, region = code } = area;
    return inArea(executor, { code, province, region, passengers, luggage });
  };
}

export const findRecipients = driverLookup(() => 'users.seq');
const findWithFit = driverLookup(hasFittingVehicle);

export async function countReach({ db }, passenger, body) {
  const drivers = await findWithFit(db, passenger.id, body);
  return { drivers: drivers.length, fitting: drivers.filter(({ fits }) => fits).length };
}

const latestRequest = prepared((db) =>
  db
    .selectFrom('requests')
    .select(sql`"recipientsBefore" + "recipientCount"`.as('recipientsBefore'))
    .orderBy('seq', 'desc')
    .limit(1),
);

/** The `recipientsBefore` of the next request. */
export const recipientsSoFar = async (executor) =>
  (await latestRequest(executor))[0]?.recipientsBefore ?? 0;

/** A condition on `recipients` that finds one driver's rows through the index. */
export async function receivedBy(executor, driver) {
  // Requests sent at the same moment can leave the count a little behind, hence the spare batch.
  const newest = batchOf({ recipientsBefore: await recipientsSoFar(executor) }) + 1;
  const batches = Array.from({ length: newest + 1 }, (_, batch) => batch);
  return sql`recipients.batch in ${literals(batches)} and recipients."driverSeq" = ${driver.seq}`;
}

const insertRecipients = prepared((db, $) =>
  db
    .insertInto('recipients')
    .columns(['requestSeq', 'batch', 'departAt', 'driverSeq'])
    .expression(
      sql`select cast(${$('requestSeq')} as bigint), cast(${$('batch')} as integer),
        cast(${$('departAt')} as bigint), cast(value as bigint) from ${jsonTable(db, $('driverSeqs'))}`,
    ),
);

export const addRecipients = (trx, request, drivers) =>
  insertRecipients(trx, {
    requestSeq: request.seq,
    batch: batchOf(request),
    departAt: request.departAt,
    driverSeqs: JSON.stringify(drivers.map(({ seq }) => seq).sort((a, b) => a - b)),
  });

const selectRecipientIds = prepared((db, $) =>
  db
    .selectFrom('recipients')
    .innerJoin('users', 'users.seq', 'recipients.driverSeq')
    .select('users.id')
    .where('requestSeq', '=', $('seq')),
);

export const recipientIds = async (executor, request) =>
  (await selectRecipientIds(executor, request)).map(({ id }) => id);
