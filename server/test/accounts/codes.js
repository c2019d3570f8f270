import { createClient } from '../support/client.js';

/** Asks for a sign-in code, and reads it from the mail. */
export async function mailedCode(server, email) {
  const earlier = new Set((await server.mails()).map(({ text }) => text));
  await createClient(server).post('/auth/code/request', { email });
  const mail = (await server.mails()).find(({ text }) => !earlier.has(text));
  return /\d{6}/.exec(mail.text)[0];
}

export const verify = (server, email, code) =>
  createClient(server).post('/auth/code/verify', { email, code });

export const signInByCode = async (server, email) =>
  verify(server, email, await mailedCode(server, email));
