import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { SERVER_URL } from '../config/server';
import { bearer } from './http';

const folder = () => new Directory(Paths.cache, 'documents');

/** Downloads a stored PDF with the token. Resolves to the local copy's address, or to null. */
export async function downloadPdf({ id, type, fileUrl }, token) {
  try {
    const place = new Directory(folder(), id);
    place.create({ intermediates: true, idempotent: true });
    const copy = await File.downloadFileAsync(
      `${SERVER_URL}${fileUrl}`,
      new File(place, `${type}.pdf`),
      { headers: bearer(token), idempotent: true },
    );
    return copy.uri;
  } catch {
    return null;
  }
}

/** Hands the local copy to an app of the user's choice. */
export const handOverPdf = (uri, title) =>
  shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: title });

export function forgetDocuments() {
  const documents = folder();
  if (documents.exists) documents.delete();
}
