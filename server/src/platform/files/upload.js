import { readFile } from 'node:fs/promises';
import multipart from '@fastify/multipart';
import { LIMITS } from '#core';
import { isStorageTrouble } from '../database/index.js';
import { ApiError, badField, badInput, parseInput } from '../errors.js';
import { prepareFile, tooLarge } from './prepare.js';

const FORM = { files: 1, fields: 10, fieldSize: 1024, fileSize: LIMITS.fileBytes };
/** Room for the fields and the form's own framing. */
const FORM_OVERHEAD = 64 * 1024;
const overTheLimit = () => tooLarge(`${LIMITS.fileBytes / 1024 ** 2} MB`);

/** Lets the routes of this Fastify scope take multipart forms. */
export const acceptUploads = (scope) =>
  scope.register(multipart, { limits: FORM, throwFileSizeLimit: false });

async function receive(request) {
  if (!request.isMultipart()) {
    throw new ApiError(415, 'wrong_type', 'Send the file as multipart/form-data');
  }
  if (request.headers['content-length'] > LIMITS.fileBytes + FORM_OVERHEAD) throw overTheLimit();
  try {
    return await request.saveRequestFiles();
  } catch (error) {
    if (isStorageTrouble(error)) throw error;
    throw badInput('The upload could not be read. Send one file at a time, and try again');
  }
}

// Uploads wait in temporary files, which go with the reply, and are decoded one at a time. Memory
// so stays flat however many arrive together.
let lastInLine = Promise.resolve();

/**
 * A form's `{file, fields}`: its `file` ready to store, and the rest as the contract `fields`
 * reads them. With `pdf`, the file may be a PDF as well as a picture.
 */
export async function readUpload(request, { fields: contract, pdf } = {}) {
  const { files, values } = await receive(request);
  const received = files.find(({ fieldname }) => fieldname === 'file');
  if (!received) throw badField('file', 'Choose a file');
  if (received.file.truncated) throw overTheLimit();

  const typed = Object.entries(values).map(([name, part]) => [name, part.value ?? false]);
  const fields = contract && parseInput(contract, Object.fromEntries(typed));
  const prepared = lastInLine.then(async () =>
    prepareFile(await readFile(received.filepath), { pdf }),
  );
  lastInLine = Promise.allSettled([prepared]).then(() => {});
  return { file: await prepared, fields };
}
