import { randomUUID } from 'node:crypto';
import { findArea } from '#core';
import { badField } from '../platform/errors.js';
import { removeFiles, storeFile } from '../platform/files/index.js';
import { PHOTO } from './files.js';
import { asDriver, findDriver, updateProfile } from './records.js';
import { readOwnProfile } from './views.js';

/** Runs `change(trx)` for the calling driver, and gives their profile as it then stands. */
export const changeProfile = (context, driverId, change) =>
  asDriver(context, driverId, async (trx) => {
    await change(trx);
    return readOwnProfile(context, trx, driverId);
  });

export const editProfile = (context, driverId, { notes, paypalId }) =>
  changeProfile(context, driverId, async (trx) => {
    if (notes === undefined && paypalId === undefined) return;
    await updateProfile(trx, driverId, { notes: notes === null ? '' : notes, paypalId });
  });

export const setPhoto = (context, driverId, file) =>
  changeProfile(context, driverId, async (trx) => {
    const before = await findDriver(trx, driverId);
    const photoFileId = await storeFile(context, trx, { ownerId: driverId, kind: PHOTO }, file);
    await updateProfile(trx, driverId, { photoFileId });
    if (before.photoFileId) await removeFiles(trx, [before.photoFileId]);
  });

function areaRow(driverId, { level, placeCode }) {
  const area = findArea(level, placeCode);
  if (!area) throw badField('areas', `There is no ${level} with the code ${placeCode}`);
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

/** Replaces the driver's service areas. One that is named twice counts once. */
export function setAreas(context, driverId, { areas }) {
  const rows = new Map(areas.map((area) => [area.placeCode, areaRow(driverId, area)]));
  return changeProfile(context, driverId, async (trx) => {
    await trx.deleteFrom('serviceAreas').where('driverId', '=', driverId).execute();
    if (!rows.size) return;
    await trx
      .insertInto('serviceAreas')
      .values([...rows.values()])
      .execute();
  });
}
