import { randomUUID } from 'node:crypto';
import { findArea, LIMITS, phrase } from '#core';
import { badField, conflict } from '../platform/errors.js';
import { noteChange } from './changes.js';
import { changeProfile } from './profile.js';

function areaRow(driverId, { level, placeCode }, field) {
  const area = findArea(level, placeCode);
  if (!area) {
    const words = phrase(
      'There is no {level, select, region {region} province {province} other {municipality}} with the code {placeCode}',
      { level, placeCode },
    );
    throw badField(field, words);
  }
  return {
    id: randomUUID(),
    driverId,
    level,
    placeCode,
    name: area.name,
    region: level === 'region' ? area.code : area.region,
    province: level === 'province' ? area.code : (area.province ?? null),
  };
}

const deleteAreas = (trx, match) =>
  trx
    .deleteFrom('serviceAreas')
    .where((eb) => eb.and(match))
    .executeTakeFirst();

/** Replaces the driver's service areas. One that is named twice counts once. */
export function setAreas(context, driverId, { areas }) {
  const rows = new Map(areas.map((area) => [area.placeCode, areaRow(driverId, area, 'areas')]));
  return changeProfile(context, driverId, async (trx) => {
    await deleteAreas(trx, { driverId });
    await noteChange(trx, driverId, 'areas');
    if (!rows.size) return;
    await trx
      .insertInto('serviceAreas')
      .values([...rows.values()])
      .execute();
  });
}

/** Adds one area and leaves the others, whichever device chose them. Repeating it does nothing. */
export function addArea(context, driverId, area) {
  const row = areaRow(driverId, area, 'placeCode');
  return changeProfile(context, driverId, async (trx) => {
    const held = await trx
      .selectFrom('serviceAreas')
      .select('placeCode')
      .where('driverId', '=', driverId)
      .execute();
    if (held.some(({ placeCode }) => placeCode === row.placeCode)) return;
    if (held.length >= LIMITS.serviceAreas) {
      const max = LIMITS.serviceAreas;
      throw conflict('limit_reached', phrase('Choose at most {max} service areas', { max }));
    }
    await trx.insertInto('serviceAreas').values(row).execute();
    await noteChange(trx, driverId, 'areas');
  });
}

export const removeArea = (context, driverId, placeCode) =>
  changeProfile(context, driverId, async (trx) => {
    const { numDeletedRows } = await deleteAreas(trx, { driverId, placeCode });
    if (numDeletedRows) await noteChange(trx, driverId, 'areas');
  });
