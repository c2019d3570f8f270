import { cancelRefusal, QUOTE_MOVES, REQUEST_MOVES, requestStatusAt, TIMED_MOVES } from '#core';
import { lockRows, transact } from '../platform/database/index.js';
import { notFound } from '../platform/errors.js';
import { refuseIf } from './refusals.js';
import { announceQuote, announceStatus } from './events.js';
import { driverName, literals } from './fragments.js';
import { readRequest } from './listRequests.js';

const JOB_BATCH = 20;

/** Rejects the live quotes whose `column` is `value`, and gives them. */
export const rejectLiveQuotes = (trx, column, value) =>
  trx
    .updateTable('quotes')
    .set({ status: QUOTE_MOVES.reject.to })
    .where(column, '=', value)
    .where('status', 'in', literals(QUOTE_MOVES.reject.from))
    .returningAll()
    .returning(driverName)
    .execute();

/**
 * Makes a move on the requests that `narrow(update)` picks and that can still make it, rejects their
 * live quotes, tells everyone, and gives their rows. Whoever changes the status has won the race.
 */
export async function moveRequests(context, trx, { from, to }, narrow) {
  const update = trx.updateTable('requests').set({ status: to }).where('status', '=', from);
  const requests = await narrow(update).returningAll().execute();
  for (const request of requests) {
    for (const quote of await rejectLiveQuotes(trx, 'requestId', request.id)) {
      announceQuote(context, trx, request, quote);
    }
    await announceStatus(context, trx, request);
  }
  return requests;
}

export const cancelRequest = (context, passenger, id) =>
  transact(context.db, async (trx) => {
    const request = await trx
      .selectFrom('requests')
      .select(['status', 'departAt'])
      .where('id', '=', id)
      .where('passengerId', '=', passenger.id)
      .$call(lockRows(trx))
      .executeTakeFirstOrThrow(() => notFound('request'));
    const now = context.clock.now();
    refuseIf(cancelRefusal(requestStatusAt(request, now)));
    await moveRequests(context, trx, REQUEST_MOVES.cancel, (update) => update.where('id', '=', id));
    return readRequest(trx, passenger, id, now);
  });

/** Stores and announces the expiries and completions that reads already show. */
export async function settleOverdue(context, { stopping }) {
  const { db, clock } = context;
  for (const move of TIMED_MOVES.filter(({ departure }) => departure.includes('departAt'))) {
    while (!stopping()) {
      const due = await db
        .selectFrom('requests')
        .select('seq')
        .where('status', '=', move.from)
        .where('departAt', '<=', clock.now() - move.afterDeparture)
        .limit(JOB_BATCH)
        .execute();
      if (!due.length) break;
      const seqs = due.map(({ seq }) => seq);
      await transact(db, (trx) =>
        moveRequests(context, trx, move, (update) => update.where('seq', 'in', seqs)),
      );
    }
  }
}
