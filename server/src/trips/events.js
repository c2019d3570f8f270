import { offerStage } from '#core';
import { recipientsOf } from './recipients.js';
import { closedReasonOf } from './refusals.js';
import { englishTitle, headingOf } from './rows.js';
import { showQuote } from './views.js';

/** Tells some users about a change to a request, given as `{id, status}`. */
export function announceRequest({ realtime }, executor, userIds, { id, status }, change, details) {
  realtime.emit(executor, userIds, 'request:update', { requestId: id, status, change, ...details });
}

/**
 * Tells the passenger and every recipient that a request has made a move. A driver with no quote
 * hears all that the move means for them.
 */
export async function announceStatus(context, trx, request, move) {
  const quotes = await trx
    .selectFrom('quotes')
    .select('driverId')
    .where('requestId', '=', request.id)
    .execute();
  const involved = new Set([request.passengerId, ...quotes.map(({ driverId }) => driverId)]);
  const [inBadge, others] = [[], []];
  for (const { id, untouched } of await recipientsOf(trx, request)) {
    if (!involved.has(id)) (untouched && move.from === 'open' ? inBadge : others).push(id);
  }

  const tell = (userIds, details) =>
    announceRequest(context, trx, userIds, request, 'status', details);
  const { closedCode } = offerStage({ requestStatus: request.status });
  tell([...involved], { involved: true, unseen: false });
  tell(inBadge, { involved: false, unseen: true, closedCode });
  tell(others, { involved: false, unseen: false, closedCode });
}

/**
 * Tells a quote's parties, and nobody else, about its `lastMove`, and gives its `quoteReply`.
 * `request` has its true status, and `quote` has the `QUOTE_EXTRAS`.
 */
export function announceQuote({ realtime }, trx, request, quote) {
  const { id: requestId, passengerId } = request;
  const { id: quoteId, driverId, lastMove: move } = quote;
  const reply = showQuote(quote, requestId, request.status);
  const trip = headingOf(request);
  const event = {
    requestId,
    quoteId,
    status: reply.status,
    version: reply.version,
    priceCents: reply.priceCents,
    driverName: quote.driverName,
    tripTitle: englishTitle(trip),
    trip,
  };
  if (move === 'send') {
    realtime.emit(trx, [passengerId], 'quote:new', event);
    realtime.emit(trx, [driverId], 'offer:update', { requestId, quote: reply });
  } else {
    const { closedCode } = reply;
    Object.assign(event, {
      move,
      closedCode,
      closedReason: closedReasonOf(closedCode),
      quote: reply,
    });
    realtime.emit(trx, [passengerId, driverId], 'quote:update', event);
  }
  return reply;
}
