import { QUOTE_MOVES, QUOTE_STATUSES, quoteStatusUnder } from '#core';
import { announceQuote, announceStatus } from './events.js';
import { literals, QUOTE_EXTRAS } from './fragments.js';

/** Rejects the quotes in one of `statuses` whose `column` is `value`, and gives them. */
export const rejectQuotes = (trx, statuses, column, value) =>
  trx
    .updateTable('quotes')
    .set({ status: QUOTE_MOVES.reject.to, lastMove: 'reject' })
    .where(column, '=', value)
    .where('status', 'in', literals(statuses))
    .returningAll()
    .returning(QUOTE_EXTRAS)
    .execute();

/**
 * Makes a move on the requests that `narrow(update)` picks and that can still make it, rejects the
 * quotes that it ends, tells everyone, and gives their rows. Whoever changes the status has won the race.
 */
export async function moveRequests(context, trx, move, narrow) {
  const { from, to } = move;
  const update = trx.updateTable('requests').set({ status: to }).where('status', '=', from);
  const requests = await narrow(update).returningAll().execute();
  const ended = QUOTE_STATUSES.filter((status) => quoteStatusUnder(to, status) !== status);
  for (const request of requests) {
    for (const quote of await rejectQuotes(trx, ended, 'requestId', request.id)) {
      announceQuote(context, trx, request, quote);
    }
    await announceStatus(context, trx, request, move);
  }
  return requests;
}
