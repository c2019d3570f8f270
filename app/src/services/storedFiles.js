import { download, eraseDownloads } from './downloads';

// Stored files need the token and must go on signing out, which no image loader's own cache allows.
const copies = new Map();

/** The address of a local copy of a stored file, downloaded once; null when that failed. */
export async function localCopy(path, name, token) {
  if (!copies.has(path)) copies.set(path, download(path, name, token));
  const uri = await copies.get(path);
  if (!uri) copies.delete(path);
  return uri;
}

export function forgetCopies() {
  copies.clear();
  eraseDownloads();
}
