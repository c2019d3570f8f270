import { errorReply, SERVER_EVENTS } from '#core';

/** The paths of keys that a contract dropped. Each could be a leak. */
function unknownKeys(sent, known, path = '') {
  if (sent === null || typeof sent !== 'object') return [];
  return Object.keys(sent).flatMap((key) =>
    key in known ? unknownKeys(sent[key], known[key], `${path}.${key}`) : [`${path}.${key}`],
  );
}

function breach(contract, value) {
  if (!contract) return 'it has no contract';
  const sent = JSON.parse(JSON.stringify(value));
  const { data, error } = contract.safeParse(sent);
  if (error) return error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join();
  const unknown = unknownKeys(sent, data);
  return unknown.length ? `unknown keys ${unknown.join(', ')}` : null;
}

/** Options for `buildApp` that fail any call whose reply or events break their contracts. */
export function contractChecks(onBreach) {
  const check = (name, contract, value) => {
    const problem = breach(contract, value);
    if (!problem) return;
    const error = new Error(`${name} breaks its contract: ${problem}`);
    onBreach(error);
    throw error;
  };
  return {
    onEvent: (event, payload) => check(event, SERVER_EVENTS[event], payload),
    extend: (app) =>
      app.addHook('preSerialization', async ({ method, url, routeOptions }, reply, payload) => {
        const contract =
          reply.statusCode >= 400 ? errorReply : routeOptions.schema?.response?.[200];
        check(`${method} ${url}`, contract, payload);
        return payload;
      }),
  };
}
