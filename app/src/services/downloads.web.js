import { callServer } from './http';

const copies = [];

export async function download(path, _name, token) {
  const { data } = await callServer({ url: path, token, responseType: 'blob', repeatable: false });
  if (!data) return null;
  copies.push(URL.createObjectURL(data));
  return copies.at(-1);
}

/** Phone browsers draw no PDF inside a page, but do in a tab of its own. */
export const handOverPdf = (uri) => window.open(uri);

export const eraseDownloads = () => copies.splice(0).forEach((uri) => URL.revokeObjectURL(uri));
