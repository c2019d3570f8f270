import { sql } from 'kysely';
import { findArea, phrase, vehicleFits } from '#core';
import { nestedRows, prepared } from '../platform/database/index.js';
import { badField, conflict } from '../platform/errors.js';
import { columnsOf } from './fragments.js';
import { ownRequest } from './ownRequest.js';
import { recipientsOf } from './recipients.js';

// Which drivers a request would reach.

const UNKNOWN_AREA = {
  region: phrase('Choose a region from the list'),
  province: phrase('Choose a province from the list'),
  municipality: phrase('Choose a municipality from the list'),
};
const NOBODY_IN = {
  region: phrase('No driver serves this region yet. Choose a wider area'),
  province: phrase('No driver serves this province yet. Choose a wider area'),
  municipality: phrase('No driver serves this municipality yet. Choose a wider area'),
  favourites: phrase('None of these favourites can take requests now. Choose an area instead'),
};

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

const approvedAmong = (candidates, columns) =>
  prepared((db, $) =>
    db
      .selectFrom('driverProfiles')
      .innerJoin('users', 'users.id', 'driverProfiles.userId')
      .select(['users.id', ...columns(db)])
      .where('driverProfiles.userId', 'in', candidates(db, $))
      .where('driverProfiles.status', '=', sql.lit('approved')),
  );

function codesOf(level, placeCode, field) {
  const area = findArea(level, placeCode);
  if (!area) throw badField(field, UNKNOWN_AREA[level]);
  const { code, province = code, region = code } = area;
  return { code, province, region };
}

/**
 * Makes a lookup of the approved drivers that a body addresses, each once, with `id` and `columns`.
 * Those who are addressed as favourites are `chosen`.
 */
function driverLookup(columns) {
  const inArea = approvedAmong(servingArea, columns);
  const favourites = approvedAmong(favouredBy, columns);

  return async (executor, passengerId, { target, targetCode, driverIds, moreAreas }) => {
    const areas = [
      ...(target === 'favourites' ? [] : [codesOf(target, targetCode, 'targetCode')]),
      ...moreAreas.map(({ level, placeCode }, index) =>
        codesOf(level, placeCode, `moreAreas.${index}.placeCode`),
      ),
    ];
    const found = new Map();
    for (const area of areas) {
      for (const driver of await inArea(executor, area)) found.set(driver.id, driver);
    }
    for (const driver of target === 'favourites'
      ? await favourites(executor, { passengerId })
      : []) {
      if (driverIds?.includes(driver.id) ?? true) found.set(driver.id, { ...driver, chosen: true });
    }
    return [...found.values()];
  };
}

const findForSending = driverLookup(() => ['users.seq', 'driverProfiles.basePlaceId']);

/** The drivers that a body addresses, of whom there must be one. */
export async function findRecipients(executor, passengerId, body) {
  const drivers = await findForSending(executor, passengerId, body);
  if (!drivers.length) throw conflict('no_recipients', NOBODY_IN[body.target]);
  return drivers;
}

export async function withoutRecipients(executor, request, drivers) {
  const received = new Set((await recipientsOf(executor, request)).map(({ id }) => id));
  return drivers.filter(({ id }) => !received.has(id));
}

const room = nestedRows(columnsOf('vehicles', ['seats', 'luggage']));
const findWithFleet = driverLookup((db) => [
  sql`(select ${room.aggregate(db)} from vehicles where "driverId" = users.id)`.as('fleet'),
]);

export async function countReach({ db }, passenger, body) {
  const request = body.requestId && (await ownRequest(db, passenger, body.requestId));
  const addressed = await findWithFleet(db, passenger.id, body);
  const drivers = request ? await withoutRecipients(db, request, addressed) : addressed;
  const fits = ({ fleet }) => room.read(fleet).some((vehicle) => vehicleFits(vehicle, body));
  return { drivers: drivers.length, fitting: drivers.filter(fits).length };
}
