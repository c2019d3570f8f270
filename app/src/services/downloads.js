import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { SERVER_URL } from '../config/server';
import { callerHeaders } from './http';

const DOWNLOADS = 'downloads';
/** Where Expo's modules keep their copies of what a driver picks to upload. */
const PICKED = ['ImagePicker', 'DocumentPicker', 'ImageManipulator'];

/**
 * Copies a stored file to the phone under `name`, and resolves to the copy's address or to null.
 * A stored file never changes, so an earlier copy serves, offline too.
 */
export async function download(path, name, token) {
  try {
    const folder = new Directory(Paths.cache, DOWNLOADS, path.replace(/\W/g, '-'));
    const copy = new File(folder, name);
    if (!copy.exists) {
      folder.create({ intermediates: true, idempotent: true });
      // A download that is cut short must not pass for the file.
      const part = new File(folder, 'part');
      const options = { headers: callerHeaders(token), idempotent: true };
      await File.downloadFileAsync(`${SERVER_URL}${path}`, part, options);
      await part.move(copy);
    }
    return copy.uri;
  } catch {
    return null;
  }
}

/** Hands a copy to an app of the user's choice. */
export const handOverPdf = (uri, title) =>
  shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: title });

export function eraseDownloads() {
  for (const name of [DOWNLOADS, ...PICKED]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
