import { inLanguage, LIMITS, phrase, SOURCE_LANGUAGE, spoken } from '#core';
import { isStorageTrouble } from './database/index.js';

/**
 * A refusal that is fit to show to the user. `words` is a phrase, and `fields` an object of phrases,
 * so that both are worded in the caller's language.
 */
export class ApiError extends Error {
  constructor(status, code, words, fields) {
    super(spoken(words));
    Object.assign(this, { status, code, words, fields });
  }
}

const NOT_FOUND = {
  account: phrase('This account was not found'),
  chat: phrase('This chat was not found'),
  document: phrase('This document was not found'),
  driver: phrase('This driver was not found'),
  file: phrase('This file was not found'),
  invite: phrase('This invite was not found'),
  page: phrase('This page was not found'),
  payment: phrase('This payment was not found'),
  photo: phrase('This photo was not found'),
  place: phrase('This place was not found'),
  quote: phrase('This quote was not found'),
  request: phrase('This request was not found'),
  vehicle: phrase('This vehicle was not found'),
};

export const badInput = (words, fields) => new ApiError(400, 'bad_input', words, fields);
export const badField = (field, words) => badInput(words, { [field]: words });
export const notSignedIn = () => new ApiError(401, 'not_signed_in', phrase('Sign in to continue'));
export const forbidden = (words) => new ApiError(403, 'forbidden', words);
export const notFound = (thing = 'page') => new ApiError(404, 'not_found', NOT_FOUND[thing]);
export const conflict = (code, words, fields) => new ApiError(409, code, words, fields);
export const tooMany = (words) => new ApiError(429, 'too_many', words);
export const storageUnavailable = () =>
  new ApiError(
    503,
    'unavailable',
    phrase('The server cannot reach its storage just now. Try again in a moment'),
  );

/** The input as its contract reads it, or a 400 with the first problem of each field. */
export function parseInput(schema, input) {
  const { success, data } = schema.safeParse(input ?? {});
  if (success) return data;
  // zod words a problem as it finds it, so the input is read again in the caller's language.
  const problems = () => {
    const fields = {};
    for (const { path, message } of schema.safeParse(input ?? {}).error.issues) {
      if (path.length) fields[path.join('.')] ??= message;
    }
    return fields;
  };
  throw badInput(() => Object.values(problems())[0] ?? NOT_AN_OBJECT(), problems);
}

const NOT_AN_OBJECT = phrase('Send a JSON object');
const TOO_LARGE = phrase('This is too large. The limit is {size} KB', {
  size: LIMITS.jsonBytes / 1024,
});

function asApiError(error) {
  if (error instanceof ApiError) return error;
  if (isStorageTrouble(error)) return storageUnavailable();
  // Fastify and its plugins refuse malformed requests with a status of their own.
  const { statusCode } = error;
  if (statusCode === 413) return new ApiError(413, 'too_large', TOO_LARGE);
  if (statusCode === 415) return new ApiError(415, 'wrong_type', phrase('Send this as JSON'));
  if (statusCode >= 400 && statusCode < 500) {
    return new ApiError(statusCode, 'bad_input', phrase('The request could not be read'));
  }
  return new ApiError(500, 'server_error', phrase('Something went wrong on our side. Try again'));
}

const spokenFields = (fields) =>
  Object.fromEntries(Object.entries(spoken(fields)).map(([name, words]) => [name, spoken(words)]));

/** Any error as `{status, body}` for a reply or an acknowledgement. Faults are logged. */
export function describeError(error, log, language = SOURCE_LANGUAGE) {
  const { status, code, words, fields } = asApiError(error);
  if (status >= 500) log.error({ err: error }, 'Could not answer a call');
  const body = inLanguage(language, () => ({
    code,
    message: spoken(words),
    ...(fields && { fields: spokenFields(fields) }),
  }));
  return { status, body };
}
