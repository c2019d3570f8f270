import { openDatabase } from '../../src/platform/database/index.js';
import { readSettings } from '../../src/platform/settings.js';
import { createClient } from '../support/client.js';

/** The mail that `ask` causes. */
export async function mailAfter(server, ask) {
  const earlier = new Set((await server.mails()).map(({ messageId }) => messageId));
  await ask();
  return (await server.mails()).find(({ messageId }) => !earlier.has(messageId));
}

export const codeIn = (mail) => /\d{6}/.exec(mail.text)[0];

/** Asks for a sign-in code, and reads it from the mail. */
export const mailedCode = async (server, email) =>
  codeIn(await mailAfter(server, () => createClient(server).post('/auth/code/request', { email })));

/** The same for the code with which a signed-in person proves an address. */
export const addressCode = async (server, person, email) =>
  codeIn(await mailAfter(server, () => person.post('/me/email/request', { email })));

export const verify = (server, email, code) =>
  createClient(server).post('/auth/code/verify', { email, code });

export const signInByCode = async (server, email) =>
  verify(server, email, await mailedCode(server, email));

/** Proves a user's address with no mail. A server in another process must give its `environment`. */
export async function markProved({ context, environment }, { id }) {
  const db = context?.db ?? (await openDatabase(readSettings(environment), console));
  await db.updateTable('users').set({ emailProved: 1 }).where('id', '=', id).execute();
  if (!context) await db.destroy();
}
