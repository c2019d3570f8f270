import { randomUUID } from 'node:crypto';
import { open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import multipart from '@fastify/multipart';
import { LIMITS, phrase } from '#core';
import { isStorageTrouble } from '../database/index.js';
import { ApiError, badField, badInput, parseInput } from '../errors.js';
import { prepareFile, refusedFile } from './prepare.js';

const FORM = { files: 1, fields: 10, fieldSize: 1024, fileSize: LIMITS.fileBytes };
/** Room for the fields and the form's own framing. */
const FORM_OVERHEAD = 64 * 1024;

/** Lets the routes of this Fastify scope take multipart forms. */
export const acceptUploads = (scope) =>
  scope.register(multipart, { limits: FORM, throwFileSizeLimit: false });

/** A temporary file that has no name, so that the system frees it however the process ends. */
async function openNameless() {
  const path = join(tmpdir(), `private-driver-upload-${randomUUID()}`);
  const handle = await open(path, 'wx+', 0o600);
  await rm(path);
  return handle;
}

async function readWhole(handle) {
  const { size } = await handle.stat();
  return (await handle.read(Buffer.alloc(size), 0, size, 0)).buffer;
}

/** Writes the form's file to `handle` and gives its other fields, which may come in any order. */
async function receive(request, handle) {
  const typed = {};
  let upload;
  try {
    for await (const part of request.parts()) {
      if (part.file) await handle.writeFile((upload = part).file);
      else typed[part.fieldname] = part.value;
    }
  } catch (error) {
    if (isStorageTrouble(error)) throw error;
    throw badInput(phrase('The upload could not be read. Send one file at a time, and try again'));
  }
  if (upload?.fieldname !== 'file') throw badField('file', phrase('Choose a file'));
  if (upload.file.truncated) throw refusedFile('bytes');
  return typed;
}

// Uploads wait on disk and are decoded one at a time, so memory does not grow with their number.
let lastInLine = Promise.resolve();
function inTurn(work) {
  const result = lastInLine.then(work);
  lastInLine = Promise.allSettled([result]).then(() => {});
  return result;
}

/**
 * A form's `{file, fields}`: its `file` ready to store, and the rest as the contract in the
 * route's `upload.fields` reads them. With `upload.pdf`, the file may be a PDF as well as a picture.
 */
export async function readUpload(request) {
  const { fields: contract, pdf } = request.routeOptions.config.upload;
  if (!request.isMultipart()) {
    throw new ApiError(415, 'wrong_type', phrase('Send the file as multipart/form-data'));
  }
  if (request.headers['content-length'] > LIMITS.fileBytes + FORM_OVERHEAD)
    throw refusedFile('bytes');

  const handle = await openNameless();
  try {
    const typed = await receive(request, handle);
    const fields = contract && parseInput(contract, typed);
    return {
      fields,
      file: await inTurn(async () => prepareFile(await readWhole(handle), { pdf })),
    };
  } finally {
    await handle.close();
  }
}
