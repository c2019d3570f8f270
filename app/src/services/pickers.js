import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

const denied = (what) => ({
  error: {
    code: 'denied',
    message: `Private Driver is not allowed to use your ${what}. Allow it in Settings, or choose another way.`,
  },
});

// The library and the files open in the system's own pickers, so no permission is asked first.
const SOURCES = {
  camera: { what: 'camera', ask: requestCameraPermissionsAsync, open: () => launchCameraAsync() },
  library: {
    what: 'photos',
    open: (limit) =>
      launchImageLibraryAsync({ allowsMultipleSelection: limit > 1, selectionLimit: limit }),
  },
  files: {
    what: 'files',
    open: () => getDocumentAsync({ type: ['application/pdf', 'image/*'], base64: false }),
  },
};

export const UNREADABLE = {
  code: 'unreadable',
  message: 'This file could not be read. Choose another one',
};

/** Opens the 'camera', 'library' or 'files'. Resolves to `{files}`, empty on cancel, or `{error}`. */
export async function pickFiles(source, limit) {
  const { what, ask, open } = SOURCES[source];
  try {
    if (ask && !(await ask()).granted) return denied(what);
    const { assets } = await open(limit);
    return { files: assets ?? [] };
  } catch (error) {
    return /permission/i.test(`${error.code} ${error.message}`)
      ? denied(what)
      : { error: UNREADABLE };
  }
}
