// Stand-ins for the phone's pickers, picture converter and file system. Uploads reach the server.
import axios from 'axios';

const { JPEG } = global.world.uploads;
const disk = new Map();
let picked = [];

function store(bytes) {
  const uri = `file:///cache/${disk.size}`;
  disk.set(uri, bytes);
  return uri;
}

/** What the user picks next. Each file is its `bytes` and the picker's own fields. */
export function willPick(...files) {
  picked = files.map(({ bytes, ...asset }) => ({ ...asset, uri: store(bytes) }));
}

const pick = async () => ({ canceled: false, assets: picked });

export const documentPicker = { getDocumentAsync: pick };
export const imagePicker = {
  launchCameraAsync: jest.fn(pick),
  launchImageLibraryAsync: pick,
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
};

export const resize = jest.fn();
const release = () => {};
export const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri) {
      const { width, height } = picked.find((asset) => asset.uri === uri);
      const saveAsync = async ({ format }) => ({ uri: format === 'jpeg' ? store(JPEG) : uri });
      return { resize, release, renderAsync: async () => ({ width, height, release, saveAsync }) };
    },
  },
};

const BOUNDARY = 'part-of-the-form';
const part = (name, more = '') =>
  `--${BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"${more}\r\n\r\n`;

class File {
  constructor(uri) {
    this.bytes = disk.get(uri);
    this.size = this.bytes.length;
  }

  async upload(url, { fieldName = 'upload', parameters, headers, signal, onProgress }) {
    const fields = Object.entries(parameters).map(([name, value]) => `${part(name)}${value}\r\n`);
    const form = Buffer.concat([
      Buffer.from(fields.join('') + part(fieldName, '; filename="upload"')),
      this.bytes,
      Buffer.from(`\r\n--${BOUNDARY}--\r\n`),
    ]);
    onProgress({ bytesSent: form.length / 2, totalBytes: form.length });
    const { status, data } = await axios.post(url, form, {
      headers: { ...headers, 'Content-Type': `multipart/form-data; boundary=${BOUNDARY}` },
      responseType: 'text',
      validateStatus: null,
      signal,
    });
    return { status, body: data };
  }
}

export const fileSystem = { File, UploadType: { MULTIPART: 1 } };
