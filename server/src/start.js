import { isIPv6 } from 'node:net';
import { buildApp } from './app.js';
import { lockForServing } from './platform/database/serverLock.js';
import { mailFolder } from './platform/mail/savedMail.js';
import { SetupError } from './platform/settings.js';
import { hasWebApp } from './platform/webApp.js';

const DRAIN_TIME = 20_000;
const EVERY_ADDRESS = ['0.0.0.0', '::'];

/**
 * Builds the server with `buildApp`'s options and listens. Gives `{url, context, stop}`, where
 * `url` reaches it from this machine and `stop` lets the calls under way finish. One more option,
 * `beforeListening(context)`, can fill the database first.
 */
export async function start(settings, options) {
  const unlock = await lockForServing(settings);
  const { app, context } = await buildApp(settings, options).catch((error) => {
    unlock();
    throw error;
  });
  const close = () => app.close().finally(unlock);
  const { host, port } = settings;
  try {
    await options?.beforeListening?.(context);
    await app.listen({ host, port });
  } catch (error) {
    await close();
    if (!error.syscall) throw error;
    const reason = error.code === 'EADDRINUSE' ? 'another program is using it' : error.message;
    throw new SetupError(`Cannot listen on HOST ${host} and PORT ${port}: ${reason}`);
  }

  const name = EVERY_ADDRESS.includes(host) ? '127.0.0.1' : host;
  const url = `http://${isIPv6(name) ? `[${name}]` : name}:${app.server.address().port}`;
  settings.publicUrl ??= url;

  async function stop() {
    // A connection that was busy when the drain began would otherwise stay open, idle.
    const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
    const deadline = setTimeout(() => app.server.closeAllConnections(), DRAIN_TIME);
    await close();
    clearInterval(sweep);
    clearTimeout(deadline);
  }
  return { url, context, stop };
}

/** What the operator needs to know once the server is up. */
export const startUpMessage = (settings) =>
  [
    hasWebApp()
      ? `Private Driver is running at ${settings.publicUrl}/app/`
      : `Private Driver's API is running at ${settings.publicUrl} (the web app is not built)`,
    !settings.smtpUrl && `SMTP_URL is not set, so e-mails are saved in ${mailFolder(settings)}`,
  ]
    .filter(Boolean)
    .join('\n');

/** Drains on SIGTERM or Ctrl+C. */
export function stopOnSignal(stop) {
  let stopping;
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => (stopping ??= stop()));
}
