import { randomUUID } from 'node:crypto';
import { DOCUMENT_TYPES } from '#core';
import { badField } from '../platform/errors.js';
import { removeFiles, storeFile } from '../platform/files/index.js';
import { findVehicle } from './fleet.js';
import { refreshQueue } from './queue.js';
import { asDriver } from './records.js';
import { readDocuments } from './views.js';

/** Adds a document, not yet verified, in place of any of its type for that driver or vehicle. */
export function addDocument(context, driverId, { type, vehicleId: named, expiresOn }, file) {
  const ofVehicle = DOCUMENT_TYPES[type].of === 'vehicle';
  if (ofVehicle && !named) throw badField('vehicleId', 'Choose the vehicle for this document');
  const vehicleId = ofVehicle ? named : null;

  return asDriver(context, driverId, async (trx) => {
    if (ofVehicle) await findVehicle(trx, driverId, vehicleId);
    const earlier = trx
      .selectFrom('documents')
      .select('fileId')
      .where((eb) => eb.and({ driverId, type, vehicleId }));
    await removeFiles(trx, earlier);

    const id = randomUUID();
    const fileId = await storeFile(context, trx, { ownerId: driverId, kind: type }, file);
    await trx
      .insertInto('documents')
      .values({ id, driverId, vehicleId, type, fileId, expiresOn, createdAt: context.clock.now() })
      .execute();
    await refreshQueue(context, trx, driverId);
    const [document] = await readDocuments(trx, { 'documents.id': id });
    return document;
  });
}
