import { randomUUID } from 'node:crypto';
import { isAnotherVehicle, LIMITS, phrase, vehicleName } from '#core';
import { conflict, notFound } from '../platform/errors.js';
import { fileUrl, removeFiles } from '../platform/files/index.js';
import { runHooks } from '../platform/hooks.js';
import { forgetChanges, noteChange } from './changes.js';
import { removeDocuments, uncheckDocuments } from './documents.js';
import { PHOTO, storeDriverFile } from './files.js';
import { refreshQueue } from './queue.js';
import { asDriver } from './records.js';
import { findVehicle, RATE_COLUMNS } from './views.js';

const changeVehicle = (context, driverId, id, change) =>
  asDriver(context, driverId, async (trx) => {
    await change(trx, await findVehicle(trx, driverId, id));
    return findVehicle(trx, driverId, id);
  });

const NO_RATES = Object.fromEntries(RATE_COLUMNS.map((column) => [column, null]));

const describe = (vehicle) => [vehicleName(vehicle), vehicle.plate].filter(Boolean).join(' · ');

async function updateVehicle(context, trx, before, { rates, ...fields }) {
  const { id: vehicleId, driverId } = before;
  const changes = Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => value !== undefined && value !== before[name]),
  );
  const columns = { ...changes, ...(rates === null ? NO_RATES : rates) };
  if (!Object.keys(columns).length) return;
  await runHooks(context.hooks.changingVehicle, trx, driverId, before, changes);
  await trx.updateTable('vehicles').set(columns).where('id', '=', vehicleId).execute();
  if (!Object.keys(changes).length) return;

  const another = isAnotherVehicle(before, { ...before, ...changes });
  await noteChange(trx, driverId, 'vehicle', {
    vehicleId,
    earlier: another ? describe(before) : null,
  });
  if (another) await uncheckDocuments(context, trx, { driverId, vehicleId });
}

async function insertVehicle({ clock }, trx, driverId, { rates, ...fields }) {
  const id = randomUUID();
  await trx
    .insertInto('vehicles')
    .values({ id, driverId, ...fields, ...rates, createdAt: clock.now() })
    .execute();
  await noteChange(trx, driverId, 'vehicle', { vehicleId: id });
  return id;
}

export const addVehicle = (context, driverId, { clientKey, ...fields }) =>
  asDriver(context, driverId, async (trx) => {
    const fleet = await trx
      .selectFrom('vehicles')
      .select(['id', 'clientKey'])
      .where('driverId', '=', driverId)
      .execute();
    const earlier = clientKey && fleet.find((vehicle) => vehicle.clientKey === clientKey);
    if (earlier) {
      await updateVehicle(context, trx, await findVehicle(trx, driverId, earlier.id), fields);
    } else if (fleet.length >= LIMITS.vehicles) {
      const max = LIMITS.vehicles;
      throw conflict('limit_reached', phrase('A fleet can have at most {max} vehicles', { max }));
    }
    const id =
      earlier?.id ?? (await insertVehicle(context, trx, driverId, { clientKey, ...fields }));
    return findVehicle(trx, driverId, id);
  });

export const editVehicle = (context, driverId, id, changes) =>
  changeVehicle(context, driverId, id, (trx, before) =>
    updateVehicle(context, trx, before, changes),
  );

const photosOf = (trx, vehicleId) =>
  trx.selectFrom('vehiclePhotos').select('fileId').where('vehicleId', '=', vehicleId);

export const removeVehicle = (context, driverId, vehicleId) =>
  asDriver(context, driverId, async (trx) => {
    const vehicle = await findVehicle(trx, driverId, vehicleId);
    await runHooks(context.hooks.removingVehicle, trx, driverId, vehicleId);
    await removeDocuments(trx, { driverId, vehicleId });
    await removeFiles(trx, photosOf(trx, vehicleId));
    await trx.deleteFrom('vehicles').where('id', '=', vehicleId).execute();
    await forgetChanges(trx, driverId, vehicleId);
    await noteChange(trx, driverId, 'vehicle', { earlier: describe(vehicle) });
    await refreshQueue(context, trx, driverId);
  });

export const addVehiclePhoto = (context, driverId, vehicleId, file, clientKey = null) =>
  changeVehicle(context, driverId, vehicleId, async (trx, { photos }) => {
    const sentBefore = photosOf(trx, vehicleId).where('clientKey', '=', clientKey);
    if (clientKey && (await sentBefore.executeTakeFirst())) return;
    if (photos.length >= LIMITS.vehiclePhotos) {
      const max = LIMITS.vehiclePhotos;
      throw conflict('limit_reached', phrase('A vehicle can have at most {max} photos', { max }));
    }
    const fileId = await storeDriverFile(context, trx, driverId, PHOTO, file);
    await trx.insertInto('vehiclePhotos').values({ fileId, vehicleId, clientKey }).execute();
    await noteChange(trx, driverId, 'vehiclePhotos', { vehicleId });
  });

export const removeVehiclePhoto = (context, driverId, vehicleId, fileId) =>
  changeVehicle(context, driverId, vehicleId, async (trx, { photos }) => {
    if (!photos.includes(fileUrl(fileId))) throw notFound('photo');
    await removeFiles(trx, [fileId]);
  });
