import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { simpleParser } from 'mailparser';
import { DAY } from '#core';
import { createAdmin } from '../../src/accounts/index.js';
import { startPaypalStandIn } from '../../src/demo/paypal/index.js';
import { mailFolder } from '../../src/platform/mail/savedMail.js';
import { readSettings } from '../../src/platform/settings.js';
import { start } from '../../src/start.js';
import { contractChecks } from './contracts.js';
import { freshPostgresDatabase } from './database.js';
import { logIn, PASSWORD } from './people.js';

/** The mail saved so far, oldest first, as `{to, subject, text, html, messageId, attachments}`. A notice also has its `unsubscribe` address. */
async function readMails(folder) {
  const names = await readdir(folder).catch(() => []);
  const files = names.filter((name) => name.endsWith('.eml')).sort();
  return Promise.all(
    files.map(async (name) => {
      const { to, subject, text, html, messageId, attachments, headers } = await simpleParser(
        await readFile(join(folder, name)),
      );
      const files = attachments.map(({ filename, contentType, content }) => ({
        filename,
        contentType,
        content: String(content),
      }));
      const unsubscribe = headers.get('list')?.unsubscribe?.url;
      return { to: to.text, subject, text, html, messageId, attachments: files, unsubscribe };
    }),
  );
}

/**
 * The real server on a free loopback port, with data of its own. `settings` are environment
 * variables, and `paypal` starts the PayPal stand-in as `server.paypal`. Every reply and event is
 * checked against its contract. On PostgreSQL a twin shares the database and the callers, unless
 * `alone`. The clock starts at `now`.
 */
export async function startServer({ settings = {}, paypal = false, alone = false, now } = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'private-driver-'));
  const database = settings.DATABASE_URL ? null : await freshPostgresDatabase();
  const standIn = paypal ? await startPaypalStandIn() : null;
  const environment = {
    PORT: 0,
    DATA_DIR: dataDir,
    DATABASE_URL: database?.url,
    RATE_LIMIT_SCALE: 1000,
    LOG_LEVEL: 'error',
    ...standIn?.settings,
    ...settings,
  };

  let offset = now ? now - Date.now() : 0;
  const clock = { now: () => Date.now() + offset, advance: (ms) => void (offset += ms) };
  const breaches = [];
  const { onEvent: checkEvent, extend: checkReplies } = contractChecks((error) =>
    breaches.push(error),
  );
  const events = [];
  const onEvent = (...event) => {
    checkEvent(...event);
    events.push(JSON.stringify(event));
  };
  const routes = new Set();
  const extend = (app) => {
    app.addHook('onRoute', ({ method, url }) => {
      for (const verb of [method].flat()) if (verb !== 'HEAD') routes.add(`${verb} ${url}`);
    });
    checkReplies(app);
  };
  const options = { clock, onEvent, extend };
  const cleanUps = [];
  let running = await start(readSettings(environment), options);
  environment.PORT = new URL(running.url).port;
  const twin =
    database && !alone
      ? await start(readSettings({ PUBLIC_URL: running.url, ...environment, PORT: 0 }), options)
      : null;
  const onEach = (work) => Promise.all([running, twin].filter(Boolean).map(work));
  let admin;

  const server = {
    url: running.url,
    urls: twin ? [running.url, twin.url] : undefined,
    environment,
    paypal: standIn,
    clock,
    /** Every registered route, as "GET /requests/:id". */
    routes,
    /** A test of whether `(name, payload)` was last sent before now, and so is a late arrival. */
    lateEvents() {
      const earlier = events.length;
      return (...event) => {
        const index = events.lastIndexOf(JSON.stringify(event));
        return index >= 0 && index < earlier;
      };
    },
    get context() {
      return running.context;
    },
    sendMail: () => onEach(({ context }) => context.outbox.sendDue()),
    /** The saved mail, without the notices. */
    async mails() {
      await server.sendMail();
      const mails = await readMails(mailFolder(running.context.settings));
      return mails.filter(({ unsubscribe }) => !unsubscribe);
    },
    /** Sends the notices that are due, and gives all those saved so far. */
    async notices() {
      await onEach(({ context }) => context.postNotices());
      await server.sendMail();
      const mails = await readMails(mailFolder(running.context.settings));
      return mails.filter(({ unsubscribe }) => unsubscribe);
    },
    runHourlyJob: () => onEach(({ context }) => context.jobs.runHourly()),
    /** An administrator, signed in. */
    admin() {
      const account = { email: 'admin@example.com', password: PASSWORD };
      // An administrator's token lapses when the clock moves a week on.
      if (!admin || clock.now() - admin.since > DAY) {
        const client = createAdmin(running.context, account).then(() => logIn(server, account));
        admin = { client, since: clock.now() };
      }
      return admin.client;
    },
    /** Stops and starts again with the same port and data. `whileDown` runs in the gap. */
    async restart(whileDown) {
      await running.stop();
      await whileDown?.();
      running = await start(readSettings(environment), options);
    },
    onStop: (cleanUp) => cleanUps.push(cleanUp),
    async stop() {
      await onEach(({ stop }) => stop());
      for (const cleanUp of cleanUps) await cleanUp();
      await standIn?.stop();
      await database?.drop();
      await rm(dataDir, { recursive: true, force: true });
      if (breaches.length) throw breaches[0];
    },
  };
  return server;
}
