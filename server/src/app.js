import { serverInfoReply } from '#core';
import { authenticate, registerAccounts } from './accounts/index.js';
import { registerChat } from './chat/index.js';
import { registerDrivers } from './drivers/index.js';
import { registerFavourites } from './favourites/index.js';
import { registerNotices } from './notices/index.js';
import { registerPayments } from './payments/index.js';
import { systemClock } from './platform/clock.js';
import { openDatabase } from './platform/database/index.js';
import { claimDatabase } from './platform/database/demoMark.js';
import { serveHealth } from './platform/health.js';
import { createHooks } from './platform/hooks.js';
import { ANYONE, createHttpServer, guardRoutes, route } from './platform/http.js';
import { createJobs } from './platform/jobs.js';
import { createLimits } from './platform/limits.js';
import { createOutbox } from './platform/mail/outbox.js';
import { serveOpenApi } from './platform/openApi.js';
import { createRealtime } from './platform/realtime.js';
import { serveWebApp } from './platform/webApp.js';
import { registerReviews } from './reviews/index.js';
import { registerSavedPlaces } from './savedPlaces/index.js';
import { registerTrips } from './trips/index.js';

/** Each is `(app, context)`, and adds its routes, socket events, jobs and hooks. */
const MODULES = [
  registerAccounts,
  registerDrivers,
  registerFavourites,
  registerSavedPlaces,
  registerTrips,
  registerChat,
  registerReviews,
  registerPayments,
  registerNotices,
];

/**
 * Assembles the server, and listens to nothing. The demo and the tests pass the options:
 * `onCode({email, code})`, `onMail(mail)` and `onEvent(name, payload)` watch what goes out, and
 * `extend(app, context)` adds to the server before the modules do.
 */
export async function buildApp(settings, options = {}) {
  const { clock = systemClock, demo = false, onCode, onEvent, onMail, extend } = options;
  const app = createHttpServer(settings);
  const { log } = app;
  const db = await openDatabase(settings, log);
  await claimDatabase(db, { demo }).catch(async (error) => {
    await db.destroy();
    throw error;
  });

  const context = {
    settings,
    clock,
    log,
    db,
    onCode,
    onMail,
    // The demo prints its codes.
    codesReachPeople: Boolean(settings.smtpUrl) || demo,
    jobs: createJobs(log),
    authenticate: (token) => authenticate(db, token, clock),
    hooks: createHooks(),
  };
  context.limits = createLimits(context);
  context.outbox = createOutbox(context);
  context.realtime = await createRealtime(app, { ...context, onEvent });

  app.addHook('onListen', async () => context.jobs.start());
  app.addHook('preClose', async () => context.realtime.dropConnections());
  app.addHook('onClose', async () => {
    await context.jobs.stop();
    await context.outbox.close();
    await context.realtime.close();
    await db.destroy();
  });

  await guardRoutes(app, context);
  await extend?.(app, context);
  await serveOpenApi(app, settings);
  serveHealth(app, context);
  app.get('/info', route({ roles: ANYONE, reply: serverInfoReply }), async () => ({
    payNow: Boolean(settings.paypal),
    demo,
    mail: context.codesReachPeople,
  }));
  for (const register of MODULES) await register(app, context);
  await serveWebApp(app);
  return { app, context };
}
