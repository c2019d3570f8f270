import { rejectionCode, tripTitle } from '#core';
import { closedReasonOf } from './refusals.js';
import { recipientIds } from './recipients.js';

/** Tells some users about a change to a request, given as `{id, status}`. */
export function announceRequest({ realtime }, executor, userIds, { id, status }, change) {
  realtime.emit(executor, userIds, 'request:update', { requestId: id, status, change });
}

/** Tells the passenger and every recipient about a request's new status. */
export async function announceStatus(context, trx, request) {
  const everyone = [request.passengerId, ...(await recipientIds(trx, request))];
  announceRequest(context, trx, everyone, request, 'status');
}

const quoteEvent = (request, quote) => ({
  requestId: request.id,
  quoteId: quote.id,
  status: quote.status,
  version: quote.version,
  priceCents: quote.priceCents,
  driverName: quote.driverName,
  tripTitle: tripTitle(request),
});

export function announceNewQuote({ realtime }, executor, request, quote) {
  realtime.emit(executor, [request.passengerId], 'quote:new', quoteEvent(request, quote));
}

/** Tells a quote's two parties, and nobody else, how it stands. `quote` has `driverName`. */
export function announceQuote({ realtime }, executor, request, quote) {
  const state = { requestStatus: request.status, quoteStatus: quote.status };
  realtime.emit(executor, [request.passengerId, quote.driverId], 'quote:update', {
    ...quoteEvent(request, quote),
    closedReason: closedReasonOf(rejectionCode(state)),
  });
}
