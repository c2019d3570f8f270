import { callServer } from './http';

const copies = new Set();

export async function downloadPdf({ fileUrl }, token) {
  const { data } = await callServer({ url: fileUrl, token, responseType: 'blob' });
  if (!data) return null;
  const uri = URL.createObjectURL(data);
  copies.add(uri);
  return uri;
}

/** Phone browsers draw no PDF inside a page, but do in a tab of its own. */
export const handOverPdf = (uri) => window.open(uri);

export function forgetDocuments() {
  copies.forEach((uri) => URL.revokeObjectURL(uri));
  copies.clear();
}
