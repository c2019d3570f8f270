import { io } from 'socket.io-client';
import { serverInfoReply } from '#core';
import { isLoopback } from '../../platform/loopback.js';

const PATIENCE = 10_000;

async function checkApi(publicUrl) {
  const signal = AbortSignal.timeout(PATIENCE);
  const response = await fetch(`${publicUrl}/info`, { signal, redirect: 'manual' }).catch(
    ({ message, cause }) => {
      const reason = cause?.message || cause?.code || message;
      throw new Error(`cannot be reached (${reason}). Is the server running?`);
    },
  );
  const location = response.headers.get('location');
  if (location) throw new Error(`redirects to ${location}`);
  if (!serverInfoReply.safeParse(await response.json().catch(() => null)).success) {
    throw new Error(`answers with status ${response.status}, and not as this server does`);
  }
}

/** A socket that is refused for having no token has come all the way through the proxy. */
async function checkSocket(publicUrl) {
  const options = { transports: ['websocket'], reconnection: false, timeout: PATIENCE };
  const socket = io(publicUrl, options);
  const refusal = await new Promise((end) => socket.on('connect_error', end).on('connect', end));
  socket.close();
  if (!refusal?.data) throw new Error('does not pass WebSockets, so nothing would arrive live');
}

export async function checkPublicUrl({ publicUrl, smtpUrl }) {
  if (!publicUrl) {
    const unset = 'It is not set, so links in e-mails and invitations lead to HOST and PORT';
    if (smtpUrl) throw new Error(unset);
    return { off: unset };
  }
  try {
    await checkApi(publicUrl);
    await checkSocket(publicUrl);
    const { protocol, hostname } = new URL(publicUrl);
    if (protocol === 'http:' && !isLoopback(hostname)) {
      throw new Error('is plain http, so passwords and documents travel unencrypted');
    }
  } catch ({ message }) {
    throw new Error(`${publicUrl} ${message}`);
  }
  return { ok: `${publicUrl} reaches the API and its sockets` };
}
