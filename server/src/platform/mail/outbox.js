import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { DAY, HOUR, MINUTE } from '#core';
import { afterCommit, isPostgres, prepared } from '../database/index.js';
import { composeMail } from './compose.js';
import { createSavedMail } from './savedMail.js';
import { createSenders } from './senders.js';
import { createTransport, isFinalRefusal, LONGEST_DELIVERY } from './transport.js';

/** Each lane has senders of its own, so that no other mail stands before a sign-in code. */
const LANES = {
  code: { senders: 20 },
  booking: { senders: 8 },
  notice: { senders: 8, keepsConnections: true },
};
/** A claimed mail is left alone this long, which only matters when its process dies. */
const CLAIM = LONGEST_DELIVERY + MINUTE / 2;
const QUICK_TRIES = 20;
const MOST_TRIES = QUICK_TRIES + 5 * 24;

const retryDelay = (tries) =>
  tries < QUICK_TRIES ? Math.min(1000 * 2 ** tries, 5 * MINUTE) : HOUR;

const claimNext = prepared((db, $) =>
  db
    .updateTable('outbox')
    .set({ dueAt: $('claimedUntil'), tries: sql`tries + 1` })
    .where('id', '=', (outer) =>
      outer
        .selectFrom('outbox')
        .select('id')
        .where('lane', '=', $('lane'))
        .where('dueAt', '<=', $('now'))
        .orderBy('dueAt')
        .limit(1)
        .$if(isPostgres(db), (due) => due.forUpdate().skipLocked()),
    )
    .returningAll(),
);
const removeMail = prepared((db, $) => db.deleteFrom('outbox').where('id', '=', $('id')));

/** Mail is stored with the change that causes it, and sent afterwards. */
export function createOutbox(context) {
  const { db, clock, settings, jobs, log, onMail } = context;
  const saved = createSavedMail(context);
  let writeFrom;

  async function deliver(transport, row) {
    const mail = row.recipe ? await writeFrom(JSON.parse(row.recipe)) : row;
    if (!mail) return;
    await transport.deliver({ ...row, ...mail });
    onMail?.({ ...row, ...mail });
  }

  async function send(transport, mail) {
    const { id: mailId, tries } = mail;
    try {
      if (mail.expiresAt > clock.now()) await deliver(transport, mail);
      else log.warn({ mailId }, 'Gave up on a mail that is out of date');
    } catch (err) {
      if (tries < MOST_TRIES && !isFinalRefusal(err)) {
        log.warn({ err, mailId }, 'Could not send a mail, and will try again');
        const dueAt = clock.now() + retryDelay(tries);
        return db.updateTable('outbox').set({ dueAt }).where('id', '=', mailId).execute();
      }
      log.warn({ err, mailId }, 'Gave up on a mail that was refused');
    }
    return removeMail(db, { id: mailId });
  }

  function openLane([lane, { senders: size, keepsConnections }]) {
    const keptConnections = keepsConnections && size;
    const transport = createTransport(settings, { save: saved.save, keptConnections });
    async function claim() {
      const now = clock.now();
      return (await claimNext(db, { lane, now, claimedUntil: now + CLAIM }))[0];
    }
    const senders = createSenders({ size, claim, send: (mail) => send(transport, mail), log });
    return [lane, { ...senders, close: () => senders.stop().then(transport.close) }];
  }
  const lanes = Object.fromEntries(Object.entries(LANES).map(openLane));
  const onEachLane = (work) => Promise.all(Object.values(lanes).map(work));
  jobs.add('send mail', '*/2 * * * * *', () => onEachLane((lane) => lane.wake()));

  async function store(executor, { lane, lifetime }, rows) {
    const now = clock.now();
    const common = { lane, dueAt: now, expiresAt: now + lifetime };
    await executor
      .insertInto('outbox')
      .values(rows.map((row) => ({ id: randomUUID(), ...common, ...row })))
      .execute();
    afterCommit(executor, lanes[lane].wake);
  }

  return {
    /**
     * Queues a mail, in `composeMail`'s terms, for `to`. `aboutUserId` names someone else whose
     * details it holds, and `lifetime` is how long it is worth sending. `attachments` are
     * `{filename, contentType, content}`, with text as their content.
     */
    queue(executor, mail) {
      const { to, aboutUserId = null, attachments, lane = 'booking', lifetime = 30 * DAY } = mail;
      const files = attachments ? JSON.stringify(attachments) : null;
      return store(executor, { lane, lifetime }, [
        { recipient: to, aboutUserId, attachments: files, ...composeMail(mail) },
      ]);
    },
    /** Queues notices, as `{to, recipe}`. Each is written when its turn comes, and so is true then. */
    queueNotices: (executor, notices) =>
      store(
        executor,
        { lane: 'notice', lifetime: DAY },
        notices.map(({ to, recipe }) => ({
          recipient: to,
          recipe: JSON.stringify(recipe),
          subject: '',
          text: '',
          html: '',
        })),
      ),
    /** `write(recipe)` gives `{recipient, subject, text, html, headers}`, or null to send nothing. */
    writeNoticesWith: (write) => void (writeFrom = write),
    /** Drops the queued mail to and about a user. */
    discardFor: (executor, { id, email }) =>
      executor
        .deleteFrom('outbox')
        .where((eb) => eb.or([eb('recipient', '=', email), eb('aboutUserId', '=', id)]))
        .execute(),
    /** Removes the saved files of the mail to and about a user. */
    eraseSaved: saved.erase,
    /** Resolves once every mail that is due has been tried. */
    sendDue: () => onEachLane((lane) => lane.drain()),
    close: () => onEachLane((lane) => lane.close()),
  };
}
