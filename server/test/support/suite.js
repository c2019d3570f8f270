import assert from 'node:assert/strict';
import { startServer } from './server.js';

/** A server of the test's own, stopped when the test ends. */
export async function serverFor(t, options) {
  const server = await startServer(options);
  t.after(() => server.stop());
  return server;
}

/** Asserts that a call is refused with this status and, if given, this code and message. */
export const refused = (call, status, code, message) =>
  assert.rejects(call, { status, ...(code && { code }), ...(message && { message }) });

export const idsOf = ({ items }) => items.map(({ id }) => id);
