import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { SERVER_URL } from '../config/server';
import { bearer } from './http';

const DOWNLOADS = 'documents';
/** Where Expo's modules keep their copies of what a driver picks to upload. */
const PICKED = ['ImagePicker', 'DocumentPicker', 'ImageManipulator'];

/** Downloads a stored PDF with the token. Resolves to the local copy's address, or to null. */
export async function downloadPdf({ id, type, fileUrl }, token) {
  try {
    const place = new Directory(Paths.cache, DOWNLOADS, id);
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
  for (const name of [DOWNLOADS, ...PICKED]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
