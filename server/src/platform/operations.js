import { z } from 'zod';
import { errorReply, id, LIMITS } from '#core';
import { ANYONE, EVERY_ROLE, SIGNED_IN } from './http.js';

const hasBody = ({ schema, config }) => schema.body || config.upload;
const isGuarded = ({ config }) => config.roles !== ANYONE;

/** Each status with its meaning, and whether a route's declaration makes it possible. */
const REFUSALS = [
  [
    400,
    'Bad input; `fields` maps each field to its message',
    (declared) => hasBody(declared) || declared.schema.querystring,
  ],
  [401, 'Not signed in', isGuarded],
  [403, 'A route for another role, or a suspended account', isGuarded],
  [404, 'No such thing, or one that the caller may not see', ({ url }) => url.includes(':')],
  [409, 'Wrong state', ({ method }) => method !== 'GET'],
  [413, 'Too large', hasBody],
  [415, 'Not an accepted type', hasBody],
  [429, 'A rate or daily limit', ({ config }) => config.limit],
  [503, 'The database, the disk or PayPal is not available; try again', () => true],
  ['default', 'Any other refusal or fault', () => true],
];

const answer = (description, schema, types = ['application/json']) => ({
  description,
  content: Object.fromEntries(types.map((type) => [type, { schema }])),
});

function successOf({ schema, config: { produces } }) {
  if (schema.response) return { 200: answer('Success', schema.response[200]) };
  return produces
    ? { 200: answer('Success', z.unknown(), produces) }
    : { 204: z.null().describe('Success') };
}

const refusalsOf = (declared) =>
  Object.fromEntries(
    REFUSALS.filter(([, , isPossible]) => isPossible(declared)).map(([status, meaning]) => [
      status,
      answer(meaning, errorReply),
    ]),
  );

function formOf({ fields = z.object(), pdf }) {
  const file = `A picture${pdf ? ' or a PDF' : ''} of at most ${LIMITS.fileBytes} bytes.`;
  return { file, body: z.object({ ...fields.shape, file: z.file() }) };
}

function callersOf(roles = EVERY_ROLE) {
  if (roles === ANYONE) return 'Open to anyone.';
  return roles === SIGNED_IN ? 'For anyone signed in.' : `For the roles: ${roles.join(', ')}.`;
}

/** What a declaration made with `route` says of its route, as @fastify/swagger reads it. */
export function operationOf(declared) {
  const { method, url, schema, config } = declared;
  if (!schema) return { hide: true };
  const words = url.replaceAll(':', 'by/').match(/\w+/g);
  const ids = [...url.matchAll(/:(\w+)/g)].map(([, name]) => [name, id]);
  const form = config.upload && formOf(config.upload);
  return {
    ...schema,
    ...(form && { body: form.body, consumes: ['multipart/form-data'] }),
    operationId:
      method.toLowerCase() + words.map((word) => word[0].toUpperCase() + word.slice(1)).join(''),
    tags: [words[0]],
    description: [callersOf(config.roles), form?.file].filter(Boolean).join(' '),
    security: isGuarded(declared) ? [{ bearer: [] }] : [],
    params: z.object(Object.fromEntries(ids)),
    response: { ...successOf(declared), ...refusalsOf(declared) },
  };
}
