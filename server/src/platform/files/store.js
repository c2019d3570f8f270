import { randomUUID } from 'node:crypto';
import { notFound } from '../errors.js';

const EXTENSIONS = { 'image/jpeg': 'jpg', 'application/pdf': 'pdf' };
export const STORED_TYPES = Object.keys(EXTENSIONS);

/** The path at which a stored file is served, or null for no file. */
export const fileUrl = (id) => (id ? `/files/${id}` : null);

/** Stores what `prepareFile` gave, and returns its id. A stored file never changes. */
export async function storeFile({ clock }, trx, { ownerId, kind }, { contentType, versions }) {
  const id = randomUUID();
  await trx
    .insertInto('files')
    .values({ id, ownerId, kind, contentType, createdAt: clock.now() })
    .execute();
  await trx
    .insertInto('fileContents')
    .values(Object.entries(versions).map(([size, bytes]) => ({ fileId: id, size, bytes })))
    .execute();
  return id;
}

/** `ids` is a list or a subquery. The documents and gallery entries that hold them go too. */
export const removeFiles = (trx, ids) => trx.deleteFrom('files').where('id', 'in', ids).execute();

export const removeFilesOf = (trx, ownerId) =>
  trx.deleteFrom('files').where('ownerId', '=', ownerId).execute();

/** Sends a file that the caller may see. With `keep`, the caller's own device may cache it. */
export async function sendFile(db, reply, { id, kind, contentType }, { size, keep }) {
  const { bytes } = await db
    .selectFrom('fileContents')
    .select('bytes')
    .where('fileId', '=', id)
    .where('size', '=', contentType.startsWith('image/') ? size : 'full')
    .executeTakeFirstOrThrow(() => notFound('file'));
  return reply
    .headers({
      'content-type': contentType,
      'content-disposition': `inline; filename="${kind}.${EXTENSIONS[contentType]}"`,
      'content-security-policy': "default-src 'none'; sandbox",
      'cache-control': keep ? 'private, max-age=86400, immutable' : 'private, no-store',
      vary: 'Authorization',
    })
    .send(bytes);
}
