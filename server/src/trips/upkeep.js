import { setTimeout as pause } from 'node:timers/promises';
import { sql } from 'kysely';
import { DAY, REQUEST_MOVES, TIMED_MOVES } from '#core';
import { transact } from '../platform/database/index.js';
import { oneStepOf } from '../platform/jobs.js';
import { hasStatus } from './fragments.js';
import { mailRelease } from './holds.js';
import { moveRequests } from './moveRequests.js';

// The hourly work on requests whose time has passed.

const STEP = { requests: 20, recipients: 1000 };
const KEEP_RECIPIENTS = 90 * DAY;

/**
 * Runs `work(trx, seqs)` on the requests that `due(select)` picks, until none is left. A step is
 * followed by a pause as long as itself, which leaves the process and the database to the users.
 */
async function inSteps({ db }, { stopping }, due, work) {
  while (!stopping()) {
    const started = performance.now();
    const requests = db.selectFrom('requests').select(['seq', 'recipientCount']);
    const found = await due(requests).limit(STEP.requests).execute();
    const step = oneStepOf(found, ({ recipientCount }) => recipientCount, STEP.recipients);
    const seqs = step.map(({ seq }) => seq);
    if (!seqs.length) return;
    await transact(db, (trx) => work(trx, seqs));
    await pause(performance.now() - started);
  }
}

/** Stores and announces the expiries, releases and completions that reads already show. */
export async function makeTimedMoves(context, job) {
  for (const move of TIMED_MOVES) {
    const now = context.clock.now();
    const isDue = hasStatus([move.to], now);
    const due = (requests) =>
      requests
        .where('status', '=', move.from)
        .where('departAt', '<=', now - move.afterDeparture)
        .where(isDue);
    await inSteps(context, job, due, async (trx, seqs) => {
      const moved = await moveRequests(context, trx, move, (update) =>
        update.where('seq', 'in', seqs).where(isDue),
      );
      if (move !== REQUEST_MOVES.lapse) return;
      for (const request of moved) await mailRelease(context, trx, request);
    });
  }
}

async function pruneRequest(trx, { seq, id }) {
  const quoting = trx
    .selectFrom('quotes')
    .innerJoin('users', 'users.id', 'quotes.driverId')
    .select('users.seq')
    .where('requestId', '=', id);
  const deleted = await trx
    .deleteFrom('recipients')
    .where('requestSeq', '=', seq)
    .where('driverSeq', 'not in', quoting)
    .returning('seenAt')
    .execute();
  const prunedSeenCount = deleted.filter(({ seenAt }) => seenAt !== null).length;
  await trx.updateTable('requests').set({ prunedSeenCount }).where('seq', '=', seq).execute();
}

/** Deletes the recipients who never quoted, 90 days after the trip. A request keeps its counts. */
export function pruneRecipients(context, job) {
  const before = context.clock.now() - KEEP_RECIPIENTS;
  const due = (requests) =>
    requests
      .where('pruned', '=', sql.lit(0))
      .where('departAt', '<=', before)
      .where(sql`coalesce("returnAt", 0)`, '<=', before);
  return inSteps(context, job, due, async (trx, seqs) => {
    const claimed = await trx
      .updateTable('requests')
      .set({ pruned: 1 })
      .where('seq', 'in', seqs)
      .where('pruned', '!=', 1)
      .returning(['seq', 'id'])
      .execute();
    for (const request of claimed) await pruneRequest(trx, request);
  });
}
