import { LIMITS } from '#core';
import { isStorageTrouble } from './database/index.js';

/** A refusal whose message is fit to show to the user. */
export class ApiError extends Error {
  constructor(status, code, message, fields) {
    super(message);
    Object.assign(this, { status, code, fields });
  }
}

export const badInput = (message, fields) => new ApiError(400, 'bad_input', message, fields);
export const badField = (field, message) => badInput(message, { [field]: message });
export const notSignedIn = () => new ApiError(401, 'not_signed_in', 'Sign in to continue');
export const forbidden = (message) => new ApiError(403, 'forbidden', message);
export const notFound = (thing = 'page') =>
  new ApiError(404, 'not_found', `This ${thing} was not found`);
export const conflict = (code, message, fields) => new ApiError(409, code, message, fields);
export const tooMany = (message) => new ApiError(429, 'too_many', message);

/** Throws a `{code, message}` from one of core's lifecycle rules as a 409. Null passes. */
export function refuseIf(refusal) {
  if (refusal) throw conflict(refusal.code, refusal.message);
}

/** The input as its contract reads it, or a 400 with the first problem of each field. */
export function parseInput(schema, input) {
  const { success, data, error } = schema.safeParse(input ?? {});
  if (success) return data;
  const fields = {};
  for (const { path, message } of error.issues) {
    if (path.length) fields[path.join('.')] ??= message;
  }
  throw badInput(Object.values(fields)[0] ?? 'Send a JSON object', fields);
}

const TOO_LARGE = `This is too large. The limit is ${LIMITS.jsonBytes / 1024} KB`;

function asApiError(error) {
  if (error instanceof ApiError) return error;
  if (isStorageTrouble(error)) {
    const message = 'The server cannot reach its storage just now. Try again in a moment';
    return new ApiError(503, 'unavailable', message);
  }
  // Fastify and its plugins refuse malformed requests with a status of their own.
  const { statusCode } = error;
  if (statusCode === 413) return new ApiError(413, 'too_large', TOO_LARGE);
  if (statusCode === 415) return new ApiError(415, 'wrong_type', 'Send this as JSON');
  if (statusCode >= 400 && statusCode < 500) {
    return new ApiError(statusCode, 'bad_input', 'The request could not be read');
  }
  return new ApiError(500, 'server_error', 'Something went wrong on our side. Try again');
}

/** Any error as `{status, body}` for a reply or an acknowledgement. Faults are logged. */
export function describeError(error, log) {
  const { status, code, message, fields } = asApiError(error);
  if (status >= 500) log.error({ err: error }, 'Could not answer a call');
  return { status, body: { code, message, ...(fields && { fields }) } };
}
