import { sql } from 'kysely';
import { prepared } from './database/index.js';
import { tooMany } from './errors.js';

/** A rate or daily limit under RATE_LIMIT_SCALE. */
export const scaled = (settings, max) => Math.ceil(max * settings.rateLimitScale);

const countAttempt = prepared((db, $) => {
  const lapsed = sql`attempts."expiresAt" <= ${$('now')}`;
  return db
    .insertInto('attempts')
    .values({ key: $('key'), count: 1, expiresAt: $('expiresAt') })
    .onConflict((clash) =>
      clash.column('key').doUpdateSet({
        count: sql`case when ${lapsed} then 1 else attempts.count + 1 end`,
        expiresAt: sql`case when ${lapsed} then excluded."expiresAt" else attempts."expiresAt" end`,
      }),
    )
    .returning('count');
});

/** Limits that are counted in the database, so that they hold across processes and restarts. */
export function createLimits({ db, clock, settings, jobs }) {
  jobs.hourly('forget old attempts', () =>
    db.deleteFrom('attempts').where('expiresAt', '<=', clock.now()).execute(),
  );

  return {
    /** Counts one attempt under `key`, and throws a 429 past `max` within `window` ms. `message` is a phrase. */
    async spend(executor, key, { max, window, message }) {
      const now = clock.now();
      const [{ count }] = await countAttempt(executor, { key, now, expiresAt: now + window });
      if (count > scaled(settings, max)) throw tooMany(message);
    },
    forget: (executor, ...keys) =>
      executor.deleteFrom('attempts').where('key', 'in', keys).execute(),
  };
}
