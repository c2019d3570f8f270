import { t } from '@lingui/core/macro';
import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

function denied(source) {
  const messages = {
    camera: t`Private Driver is not allowed to use your camera. Allow it in Settings, or choose another way.`,
    library: t`Private Driver is not allowed to use your photos. Allow it in Settings, or choose another way.`,
    files: t`Private Driver is not allowed to use your files. Allow it in Settings, or choose another way.`,
  };
  return { error: { code: 'denied', message: messages[source] } };
}

// A signed .p7m can be picked, so that the server can say what to upload in its place.
const DOCUMENT_FILES = ['application/pdf', 'image/*', 'application/pkcs7-mime'];

// The library and the files open in the system's own pickers, so no permission is asked first.
const SOURCES = {
  camera: { ask: requestCameraPermissionsAsync, open: () => launchCameraAsync() },
  library: {
    open: (limit) =>
      launchImageLibraryAsync({ allowsMultipleSelection: limit > 1, selectionLimit: limit }),
  },
  files: { open: () => getDocumentAsync({ type: DOCUMENT_FILES, base64: false }) },
};

export const unreadable = () => ({
  error: { code: 'unreadable', message: t`This file could not be read. Choose another one` },
});

export const isPicture = ({ mimeType, width }) =>
  width !== undefined || Boolean(mimeType?.startsWith('image/'));

/** Opens the 'camera', 'library' or 'files'. Resolves to `{files}`, empty on cancel, or `{error}`. */
export async function pickFiles(source, limit) {
  const { ask, open } = SOURCES[source];
  try {
    if (ask && !(await ask()).granted) return denied(source);
    const { assets } = await open(limit);
    return { files: assets ?? [] };
  } catch (error) {
    return /permission/i.test(`${error.code} ${error.message}`) ? denied(source) : unreadable();
  }
}
