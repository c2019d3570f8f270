import { callServer } from './http';

/** A browser sends the file as it is, and the server converts it or says why it cannot. */
export const prepareFile = async ({ file }) => file;

export function sendFile({ file, fields, onProgress, ...call }) {
  const data = new FormData();
  for (const [name, value] of Object.entries(fields)) data.append(name, value);
  data.append('file', file);
  return callServer({
    ...call,
    method: 'post',
    data,
    // Ten megabytes can take minutes, and the user can cancel.
    timeout: 0,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}
