import { lastDeparture, payNowRefusal, REQUEST_MOVES } from '#core';
import { userById } from '../accounts/index.js';
import { openPayment } from '../payments/index.js';
import { confirmationMails } from './confirmationMails.js';
import { applyMove, refuseMove, withQuote } from './moveQuote.js';
import { moveRequests } from './moveRequests.js';
import { refuseIf } from './refusals.js';
import { indexDriver } from './search.js';

const readPaypalIdAndPlate = (trx, quote) =>
  trx
    .selectFrom('driverProfiles')
    .leftJoin('vehicles', (join) => join.on('vehicles.id', '=', quote.vehicleId))
    .select(['paypalId', 'plate'])
    .where('userId', '=', quote.driverId)
    .executeTakeFirstOrThrow();

/** Books the trip: the quote, the request, the rivals, the payment and the mails, or none of it. */
export const confirmQuote = (context, caller, id, { paymentMode }) =>
  withQuote(context, caller, id, async (trx, held) => {
    if (held.quote.status === 'booked') return held.quote;
    // A driver who has lost hears that, before anything about PayPal.
    refuseMove('confirm', held);
    const { paypalId, plate } = await readPaypalIdAndPlate(trx, held.quote);
    if (paymentMode === 'pay_now') {
      const { payLater } = held.quote;
      refuseIf(
        payNowRefusal({ payLater, paypalSetUp: context.settings.paypal, hasPaypalId: paypalId }),
      );
    }

    const quote = await applyMove(context, trx, 'confirm', held, {
      paymentMode,
      confirmedAt: held.now,
      lastDeparture: lastDeparture(held.request),
    });
    const [request] = await moveRequests(context, trx, REQUEST_MOVES.book, (update) =>
      update.set({ bookedQuoteId: quote.id }).where('seq', '=', held.request.seq),
    );
    if (paymentMode === 'pay_now') await openPayment(context, trx, quote);

    const passenger = await userById(trx, request.passengerId).executeTakeFirstOrThrow();
    const driver = await userById(trx, quote.driverId).executeTakeFirstOrThrow();
    await indexDriver(trx, driver, quote);
    const booking = { request, quote, plate, passenger, driver };
    for (const mail of confirmationMails(context, booking)) await context.outbox.queue(trx, mail);
    return quote;
  });
