import { callServer } from './http';

const sources = new Map();

async function download(path, token) {
  const { data } = await callServer({ url: path, token, responseType: 'blob', repeatable: false });
  if (data) return { uri: URL.createObjectURL(data) };
  sources.delete(path);
  return null;
}

/** An `Image` source for a stored file, or null. A page's pictures can send no header themselves. */
export function pictureSource(path, token) {
  if (!sources.has(path)) sources.set(path, download(path, token));
  return sources.get(path);
}

export function forgetPictures() {
  sources.forEach(async (source) => URL.revokeObjectURL((await source)?.uri));
  sources.clear();
}
