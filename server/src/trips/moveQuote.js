import {
  isLiveQuote,
  phrase,
  QUOTE_MOVES,
  quoteRefusal,
  quoteStatusUnder,
  requestStatusAt,
} from '#core';
import { lockRows, prepared, transact } from '../platform/database/index.js';
import { conflict, notFound } from '../platform/errors.js';
import { runHooks } from '../platform/hooks.js';
import { announceQuote } from './events.js';
import { QUOTE_EXTRAS } from './fragments.js';
import { refuseIf } from './refusals.js';
import { showQuote } from './views.js';

const HOOK_OF_MOVE = { accept: 'quoteAccepted', decline: 'quoteDeclined' };

const lockRequestOfQuote = prepared((db, $) =>
  db
    .selectFrom('requests')
    .selectAll()
    .where('id', '=', db.selectFrom('quotes').select('requestId').where('id', '=', $('id')))
    .$call(lockRows(db)),
);
const lockQuote = prepared((db, $) =>
  db
    .selectFrom('quotes')
    .selectAll()
    .select(QUOTE_EXTRAS)
    .where('id', '=', $('id'))
    .$call(lockRows(db)),
);

/**
 * Runs `work(trx, {request, quote, now})` for a party to a quote, and replies with the quote that it
 * returns. The request's row is held first, so moves on one request happen one after another.
 */
export const withQuote = ({ db, clock }, user, id, work) =>
  transact(db, async (trx) => {
    const [request] = await lockRequestOfQuote(trx, { id });
    const [quote] = await lockQuote(trx, { id });
    if (![request?.passengerId, quote?.driverId].includes(user.id)) throw notFound('quote');

    const now = clock.now();
    request.status = requestStatusAt(request, now);
    quote.status = quoteStatusUnder(request.status, quote.status);
    return showQuote(await work(trx, { request, quote, now }), request.id, request.status);
  });

export function refuseMove(moveName, { request, quote }) {
  refuseIf(quoteRefusal(moveName, { requestStatus: request.status, quoteStatus: quote.status }));
}

/** Makes a move if the lifecycle allows it, tells both parties, and gives the changed quote. */
export async function applyMove(context, trx, moveName, { request, quote }, fields) {
  refuseMove(moveName, { request, quote });
  const changes = { status: QUOTE_MOVES[moveName].to, lastMove: moveName, ...fields };
  await trx.updateTable('quotes').set(changes).where('seq', '=', quote.seq).execute();
  const moved = { ...quote, ...changes };
  announceQuote(context, trx, request, moved);
  await runHooks(context.hooks[HOOK_OF_MOVE[moveName]] ?? [], trx, [moved]);
  return moved;
}

export const withdrawQuote = (context, driver, id) =>
  withQuote(context, driver, id, (trx, held) => applyMove(context, trx, 'withdraw', held));

export const declineQuote = (context, driver, id) =>
  withQuote(context, driver, id, (trx, held) =>
    applyMove(context, trx, 'decline', held, { passengerSeen: 0 }),
  );

const CHANGED_BY = {
  driver: phrase('The driver has changed this quote. Check the new terms'),
  papers: phrase('The driver’s papers have changed. Check them before you accept'),
};

export const acceptQuote = (context, passenger, id, { version }) =>
  withQuote(context, passenger, id, (trx, held) => {
    const { quote, now } = held;
    if (quote.version !== version && isLiveQuote(quote.status)) {
      throw conflict('quote_changed', CHANGED_BY[quote.lastMove] ?? CHANGED_BY.driver);
    }
    const repeated = quote.version === version && ['accepted', 'booked'].includes(quote.status);
    const acceptance = { acceptedAt: now, passengerSeen: 1, driverSeen: 0 };
    return repeated ? quote : applyMove(context, trx, 'accept', held, acceptance);
  });

export const unacceptQuote = (context, passenger, id) =>
  withQuote(context, passenger, id, (trx, held) => {
    const { quote } = held;
    const repeated = quote.status === 'sent' && quote.lastMove === 'unaccept';
    return repeated ? quote : applyMove(context, trx, 'unaccept', held, { acceptedAt: null });
  });
