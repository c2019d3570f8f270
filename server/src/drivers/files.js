import { DOCUMENT_TYPES } from '#core';
import { prepared } from '../platform/database/index.js';
import { notFound } from '../platform/errors.js';
import { sendFile } from '../platform/files/index.js';
import { maySeeDriver } from './records.js';

/** A stored file's kind is this, for a portrait or a vehicle, or else its document's type. */
export const PHOTO = 'photo';

const findFile = prepared((db, $) =>
  db
    .selectFrom('files')
    .innerJoin('driverProfiles', 'driverProfiles.userId', 'files.ownerId')
    .select(['id', 'kind', 'contentType', 'userId', 'status'])
    .where('id', '=', $('id')),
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
