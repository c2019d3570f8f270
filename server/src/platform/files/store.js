import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { sql } from 'kysely';
import { prepared } from '../database/index.js';
import { notFound } from '../errors.js';

/** A large file is read piece by piece, so a slow download does not hold all of it in memory. */
const PIECE_BYTES = 512 * 1024;
/** A download that takes nothing for this long, or at most twice this, is dropped. */
const STALL_MS = 15_000;
const EXTENSIONS = { 'image/jpeg': 'jpg', 'application/pdf': 'pdf' };
export const STORED_TYPES = Object.keys(EXTENSIONS);

/** The path at which a stored file is served, or null for no file. */
export const fileUrl = (id) => (id ? `/files/${id}` : null);

/** How many bytes what `prepareFile` gave takes to store. */
export const sizeOf = ({ versions }) =>
  Object.values(versions).reduce((total, bytes) => total + bytes.length, 0);

export async function bytesOwnedBy(executor, ownerId) {
  const { total } = await executor
    .selectFrom('files')
    .select(({ fn }) => fn.sum('byteCount').as('total'))
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
  return Number(total);
}

/** Stores what `prepareFile` gave, and returns its id. A stored file never changes. */
export async function storeFile({ clock }, trx, { ownerId, kind }, file) {
  const { contentType, versions } = file;
  const id = randomUUID();
  await trx
    .insertInto('files')
    .values({ id, ownerId, kind, contentType, byteCount: sizeOf(file), createdAt: clock.now() })
    .execute();
  await trx
    .insertInto('fileContents')
    .values(Object.entries(versions).map(([size, bytes]) => ({ fileId: id, size, bytes })))
    .execute();
  return id;
}

/** `ids` is a list or a subquery. The documents and gallery entries that hold them go too. */
export const removeFiles = (trx, ids) => trx.deleteFrom('files').where('id', 'in', ids).execute();

const selectPiece = prepared((db, $) =>
  db
    .selectFrom('fileContents')
    .select([
      sql`substr(bytes, ${$('offset')} + 1, ${sql.lit(PIECE_BYTES)})`.as('bytes'),
      sql`length(bytes)`.as('length'),
    ])
    .where('fileId', '=', $('id'))
    .where('size', '=', $('size')),
);

async function readPiece(db, version, offset) {
  const [piece] = await selectPiece(db, { ...version, offset });
  if (!piece) throw notFound('file');
  return piece;
}

async function* piecesOf(db, version, length) {
  for (let offset = 0; offset < length; offset += PIECE_BYTES) {
    yield (await readPiece(db, version, offset)).bytes;
  }
}

/** Sends a file that the caller may see. With `keep`, the caller's own device may cache it. */
export async function sendFile(db, reply, { id, kind, contentType }, { size, keep }) {
  const version = { id, size: contentType.startsWith('image/') ? size : 'full' };
  const first = await readPiece(db, version, 0);
  const content =
    first.length > PIECE_BYTES
      ? Readable.from(piecesOf(db, version, first.length), { objectMode: false })
      : first.bytes;
  reply.raw.setTimeout(STALL_MS, () => reply.raw.destroy());
  return reply
    .headers({
      'content-type': contentType,
      'content-length': first.length,
      'content-disposition': `inline; filename="${kind}.${EXTENSIONS[contentType]}"`,
      'content-security-policy': "default-src 'none'; sandbox",
      'cache-control': keep ? 'private, max-age=86400, immutable' : 'private, no-store',
      vary: 'Authorization',
    })
    .send(content);
}
