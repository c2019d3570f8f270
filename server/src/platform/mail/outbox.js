import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { DAY, MINUTE } from '#core';
import { afterCommit, isPostgres, prepared } from '../database/index.js';
import { composeMail } from './compose.js';
import { createTransport } from './transport.js';

/** A claimed mail is left alone this long, which only matters when its process dies. */
const CLAIM = 2 * MINUTE;
const SENDERS = 4;
const retryDelay = (tries) => Math.min(1000 * 2 ** tries, 5 * MINUTE);

const claimNext = prepared((db, $) =>
  db
    .updateTable('outbox')
    .set({ dueAt: $('claimedUntil'), tries: sql`tries + 1` })
    .where('id', '=', (outer) =>
      outer
        .selectFrom('outbox')
        .select('id')
        .where('dueAt', '<=', $('now'))
        .orderBy('dueAt')
        .limit(1)
        .$if(isPostgres(db), (due) => due.forUpdate().skipLocked()),
    )
    .returningAll(),
);

/** Mail is stored with the change that causes it, and sent afterwards until it gets through. */
export function createOutbox({ db, clock, settings, jobs, log }) {
  const deliver = createTransport(settings);

  async function send(mail) {
    try {
      if (mail.expiresAt > clock.now()) await deliver(mail);
      else log.warn({ mailId: mail.id }, 'Gave up on a mail that is out of date');
    } catch (err) {
      log.warn({ err, mailId: mail.id }, 'Could not send a mail, and will try again');
      const dueAt = clock.now() + retryDelay(mail.tries);
      return db.updateTable('outbox').set({ dueAt }).where('id', '=', mail.id).execute();
    }
    return db.deleteFrom('outbox').where('id', '=', mail.id).execute();
  }

  const sendDue = jobs.add('send mail', '*/2 * * * * *', async ({ stopping }) => {
    while (!stopping()) {
      const claimed = [];
      while (claimed.length < SENDERS) {
        const now = clock.now();
        const [mail] = await claimNext(db, { now, claimedUntil: now + CLAIM });
        if (!mail) break;
        claimed.push(mail);
      }
      if (!claimed.length) return;
      await Promise.all(claimed.map(send));
    }
  });

  return {
    /**
     * Queues a mail, in `composeMail`'s terms, for `to`. `aboutUserId` names someone else whose
     * details it holds, and `lifetime` is how long it is worth sending.
     */
    async queue(executor, { to, aboutUserId = null, lifetime = 30 * DAY, ...content }) {
      const now = clock.now();
      await executor
        .insertInto('outbox')
        .values({
          id: randomUUID(),
          recipient: to,
          aboutUserId,
          ...composeMail(content),
          dueAt: now,
          expiresAt: now + lifetime,
        })
        .execute();
      afterCommit(executor, sendDue);
    },
    /** Drops the queued mail to and about a user. */
    discardFor: (executor, { id, email }) =>
      executor
        .deleteFrom('outbox')
        .where((eb) => eb.or([eb('recipient', '=', email), eb('aboutUserId', '=', id)]))
        .execute(),
    sendDue,
  };
}
