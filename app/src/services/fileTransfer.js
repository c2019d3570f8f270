import { File, UploadType } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { SERVER_URL } from '../config/server';
import { callerHeaders, failureOf } from './http';

/** The most that the server keeps of a picture, in pixels. */
const LONGEST_SIDE = 2400;

async function saveAsJpeg(uri) {
  const context = ImageManipulator.manipulate(uri);
  const { width, height } = await context.renderAsync();
  if (Math.max(width, height) > LONGEST_SIDE) {
    context.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  // The decoded picture is far larger than the garbage collector can tell.
  context.release();
  image.release();
  return saved.uri;
}

/** What to send for a picked file. Any picture becomes a JPEG, since iOS can hand back raw HEIC. */
export async function prepareFile({ uri }, isPicture) {
  return new File(isPicture ? await saveAsJpeg(uri) : uri);
}

/** Posts a prepared file as a multipart form, and resolves as `callServer` does. */
export async function sendFile({ url, file, fields, token, signal, onProgress }) {
  try {
    const { status, body } = await file.upload(`${SERVER_URL}${url}`, {
      uploadType: UploadType.MULTIPART,
      // Documented as the default, but both platforms fall back to the file's name.
      fieldName: 'file',
      parameters: fields,
      headers: callerHeaders(token),
      // A background session would wait for a connection instead of failing.
      sessionType: 'foreground',
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    });
    const data = JSON.parse(body);
    return status < 300 ? { data } : { error: failureOf(status, data) };
  } catch {
    return { error: failureOf() };
  }
}
