import { DELETED_NAME, inLanguage, personName, SOURCE_LANGUAGE } from '#core';
import { languageOf } from '../platform/languageOf.js';

const ACCOUNT_NAMES = new Set(['displayName', 'passengerName', 'driverName', 'peerName']);
const wordName = (key, value) => (ACCOUNT_NAMES.has(key) ? personName(value) : value);

/** An `onSend` hook that gives the name of a deleted account in the caller's language. */
export function wordDeletedNames(request, reply, payload, done) {
  const namesOne = typeof payload === 'string' && payload.includes(`Name":"${DELETED_NAME}"`);
  const language = namesOne ? languageOf(request) : SOURCE_LANGUAGE;
  if (language === SOURCE_LANGUAGE || !reply.getHeader('content-type').includes('json')) {
    return done(null, payload);
  }
  done(null, JSON.stringify(inLanguage(language, () => JSON.parse(payload, wordName))));
}
