import { setTimeout as sleep } from 'node:timers/promises';
import { describeError, storageUnavailable } from './errors.js';
import { ANYONE, route } from './http.js';
import { languageOf } from './languageOf.js';

/** Every app polls, so one answer from the database serves all who ask within this time. */
const FRESH_FOR = 1000;
const PATIENCE = 3000;
const NO_LOG = { error() {} };

/** Serves GET /health: 204 while the database answers, and 503 while it does not. */
export function serveHealth(app, { db, log }) {
  let latest = null;

  function ask() {
    const answered = db
      .selectFrom('demoMark')
      .selectAll()
      .limit(1)
      .execute()
      .then(
        () => true,
        (err) => void log.error({ err }, 'The database does not answer'),
      )
      .finally(() => setTimeout(() => (latest = null), FRESH_FOR).unref());
    return Promise.race([answered, sleep(PATIENCE, false, { ref: false })]);
  }

  app.get('/health', route({ roles: ANYONE }), async (request, reply) => {
    if (await (latest ??= ask())) return undefined;
    const { status, body } = describeError(storageUnavailable(), NO_LOG, languageOf(request));
    reply.code(status);
    return body;
  });
}
