import { randomUUID } from 'node:crypto';
import { DOCUMENT_TYPES, phrase } from '#core';
import { badField, conflict, notFound } from '../platform/errors.js';
import { removeFiles } from '../platform/files/index.js';
import { runHooks } from '../platform/hooks.js';
import { noteChange } from './changes.js';
import { storeDriverFile } from './files.js';
import { refreshQueue } from './queue.js';
import { asDriver } from './records.js';
import { findVehicle, readDocuments } from './views.js';

/** A document's `documentReply`. With `driverId`, only one of that driver's own. */
export async function findDocument(executor, id, driverId) {
  const [document] = await readDocuments(executor, { 'documents.id': id });
  if (!document || (driverId && document.driverId !== driverId)) throw notFound('document');
  return document;
}

const sidesOf = (trx, match) =>
  trx
    .selectFrom('documents')
    .select(['fileId', 'backFileId'])
    .where((eb) => eb.and(match))
    .execute();

/** Removes the documents that match `{column: value}`, with their files. */
export async function removeDocuments(trx, match) {
  const fileIds = (await sidesOf(trx, match)).flatMap(Object.values).filter(Boolean);
  if (fileIds.length) await removeFiles(trx, fileIds);
}

async function awaitCheck(context, trx, driverId) {
  await runHooks(context.hooks.papersChanged, trx, driverId);
  await refreshQueue(context, trx, driverId);
}

/** Takes their check from the documents that match `{driverId, …}`, and queues the driver. */
export async function uncheckDocuments(context, trx, match) {
  await trx
    .updateTable('documents')
    .set({ verified: 0 })
    .where((eb) => eb.and(match))
    .execute();
  await awaitCheck(context, trx, match.driverId);
}

/** Adds a document, not yet verified, in place of any of its type for that driver or vehicle. */
export function addDocument(context, driverId, { type, vehicleId: named, expiresOn }, file) {
  const ofVehicle = DOCUMENT_TYPES[type].of === 'vehicle';
  if (ofVehicle && !named) {
    throw badField('vehicleId', phrase('Choose the vehicle for this document'));
  }
  const vehicleId = ofVehicle ? named : null;

  return asDriver(context, driverId, async (trx) => {
    if (ofVehicle) await findVehicle(trx, driverId, vehicleId);
    await removeDocuments(trx, { driverId, type, vehicleId });

    const id = randomUUID();
    const fileId = await storeDriverFile(context, trx, driverId, type, file);
    await trx
      .insertInto('documents')
      .values({ id, driverId, vehicleId, type, fileId, expiresOn, createdAt: context.clock.now() })
      .execute();
    await noteChange(trx, driverId, type, { vehicleId });
    await awaitCheck(context, trx, driverId);
    return findDocument(trx, id);
  });
}

/** Adds or replaces the second photo of a document, which is then checked anew. */
export const setDocumentBack = (context, driverId, id, file) =>
  asDriver(context, driverId, async (trx) => {
    const { type, vehicleId, contentType } = await findDocument(trx, id, driverId);
    if (contentType !== file.contentType) {
      throw conflict('wrong_state', phrase('This document is a PDF. Put both sides in that file'));
    }
    const [earlier] = await sidesOf(trx, { id });
    if (earlier.backFileId) await removeFiles(trx, [earlier.backFileId]);

    const backFileId = await storeDriverFile(context, trx, driverId, type, file);
    await trx
      .updateTable('documents')
      .set({ backFileId, verified: 0, refusalReason: null })
      .where('id', '=', id)
      .execute();
    await noteChange(trx, driverId, type, { vehicleId });
    await awaitCheck(context, trx, driverId);
    return findDocument(trx, id);
  });
