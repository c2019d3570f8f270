import { DOCUMENT_TYPES, LIMITS, phrase } from '#core';
import { prepared } from '../platform/database/index.js';
import { conflict, notFound } from '../platform/errors.js';
import { bytesOwnedBy, sendFile, sizeOf, storeFile } from '../platform/files/index.js';
import { findDriver, maySeeDriver } from './records.js';

/** A stored file's kind is this, for a portrait or a vehicle, or else its document's type. */
export const PHOTO = 'photo';

const NO_ROOM = {
  applicant: phrase(
    'Until you are approved, your files can take {size} MB in all. Delete some photos, or send smaller files',
    { size: LIMITS.applicantBytes / 1024 ** 2 },
  ),
  driver: phrase(
    'Your files can take {size} GB in all. Delete some photos, or send smaller files',
    {
      size: LIMITS.driverBytes / 1024 ** 3,
    },
  ),
};

/** Stores a file within the driver's quota, and gives its id. Remove what it replaces first. */
export async function storeDriverFile(context, trx, ownerId, kind, file) {
  const { everApproved } = await findDriver(trx, ownerId);
  const quota = everApproved ? LIMITS.driverBytes : LIMITS.applicantBytes;
  if ((await bytesOwnedBy(trx, ownerId)) + sizeOf(file) > quota) {
    throw conflict('limit_reached', everApproved ? NO_ROOM.driver : NO_ROOM.applicant);
  }
  return storeFile(context, trx, { ownerId, kind }, file);
}

const findFile = prepared((db, $) =>
  db
    .selectFrom('files')
    .innerJoin('driverProfiles', 'driverProfiles.userId', 'files.ownerId')
    .select(['id', 'kind', 'contentType', 'userId', 'status'])
    .where('id', '=', $('id'))
    .where('discarded', '=', 0),
);

const maySeeFile = (caller, file) =>
  maySeeDriver(caller, file) &&
  (caller.role !== 'passenger' || file.kind === PHOTO || DOCUMENT_TYPES[file.kind].public);

/** Photos may stay in the caller's cache. Documents never do. */
export async function serveFile({ db }, { user, params, query }, reply) {
  const [file] = await findFile(db, params);
  if (!file || !maySeeFile(user, file)) throw notFound('file');
  return sendFile(db, reply, file, { size: query.size, keep: file.kind === PHOTO });
}
