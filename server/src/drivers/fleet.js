import { randomUUID } from 'node:crypto';
import { LIMITS, vehicleName } from '#core';
import { conflict, notFound } from '../platform/errors.js';
import { fileUrl, removeFiles, storeFile } from '../platform/files/index.js';
import { runHooks } from '../platform/hooks.js';
import { PHOTO } from './files.js';
import { refreshQueue } from './queue.js';
import { asDriver } from './records.js';
import { readVehicles } from './views.js';

/** The `vehicleReply` of one of a driver's own vehicles. */
export async function findVehicle(executor, driverId, id) {
  const [vehicle] = await readVehicles(executor, { id, driverId });
  if (!vehicle) throw notFound('vehicle');
  return vehicle;
}

const changeVehicle = (context, driverId, id, change) =>
  asDriver(context, driverId, async (trx) => {
    await change(trx, await findVehicle(trx, driverId, id));
    return findVehicle(trx, driverId, id);
  });

export const addVehicle = (context, driverId, fields) =>
  asDriver(context, driverId, async (trx) => {
    const fleet = await trx
      .selectFrom('vehicles')
      .select('driverId')
      .where('driverId', '=', driverId)
      .execute();
    if (fleet.length >= LIMITS.vehicles) {
      throw conflict('limit_reached', `A fleet can have at most ${LIMITS.vehicles} vehicles`);
    }
    const vehicle = { id: randomUUID(), driverId, ...fields };
    await trx
      .insertInto('vehicles')
      .values({ ...vehicle, createdAt: context.clock.now() })
      .execute();
    return { ...vehicle, photos: [] };
  });

const nameOf = (vehicle) => vehicleName(vehicle).toLowerCase().replace(/[\s-]/g, '');

export const editVehicle = (context, driverId, id, changes) =>
  changeVehicle(context, driverId, id, async (trx, before) => {
    if (!Object.keys(changes).length) return;
    await trx.updateTable('vehicles').set(changes).where('id', '=', id).execute();
    if (nameOf({ ...before, ...changes }) === nameOf(before)) return;

    // Its papers were checked for the vehicle that it was.
    await trx
      .updateTable('documents')
      .set({ verified: 0 })
      .where((eb) => eb.and({ driverId, vehicleId: id }))
      .execute();
    await refreshQueue(context, trx, driverId);
  });

export const removeVehicle = (context, driverId, id) =>
  asDriver(context, driverId, async (trx) => {
    await findVehicle(trx, driverId, id);
    await runHooks(context.hooks.removingVehicle, trx, driverId, id);
    for (const table of ['documents', 'vehiclePhotos']) {
      await removeFiles(trx, trx.selectFrom(table).select('fileId').where('vehicleId', '=', id));
    }
    await trx.deleteFrom('vehicles').where('id', '=', id).execute();
    await refreshQueue(context, trx, driverId);
  });

export const addVehiclePhoto = (context, driverId, vehicleId, file) =>
  changeVehicle(context, driverId, vehicleId, async (trx, { photos }) => {
    if (photos.length >= LIMITS.vehiclePhotos) {
      throw conflict('limit_reached', `A vehicle can have at most ${LIMITS.vehiclePhotos} photos`);
    }
    const fileId = await storeFile(context, trx, { ownerId: driverId, kind: PHOTO }, file);
    await trx.insertInto('vehiclePhotos').values({ fileId, vehicleId }).execute();
  });

export const removeVehiclePhoto = (context, driverId, vehicleId, fileId) =>
  changeVehicle(context, driverId, vehicleId, async (trx, { photos }) => {
    if (!photos.includes(fileUrl(fileId))) throw notFound('photo');
    await removeFiles(trx, [fileId]);
  });
