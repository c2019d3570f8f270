import { sql } from 'kysely';
import { findArea } from '#core';
import { prepared } from '../platform/database/index.js';
import { badField } from '../platform/errors.js';

// Which drivers a request would reach.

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
