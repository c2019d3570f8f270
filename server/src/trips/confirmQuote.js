import { REQUEST_MOVES } from '#core';
import { userById } from '../accounts/index.js';
import { openPayment } from '../payments/index.js';
import { conflict } from '../platform/errors.js';
import { moveRequests } from './closeRequests.js';
import { confirmationMails } from './mails.js';
import { applyMove, refuseMove, withQuote } from './moveQuote.js';

async function requirePayNow({ settings }, trx, driverId) {
  if (!settings.paypal) {
    throw conflict('pay_now_unavailable', 'PayPal is not set up on this server. Choose Pay Later');
  }
  const { paypalId } = await trx
    .selectFrom('driverProfiles')
    .select('paypalId')
    .where('userId', '=', driverId)
    .executeTakeFirstOrThrow();
  if (!paypalId) {
    throw conflict('no_paypal_id', 'Add your PayPal ID to your profile to be paid in advance');
  }
}

/** Books the trip: the quote, the request, the rivals, the payment and the mails, or none of it. */
export const confirmQuote = (context, caller, id, { paymentMode }) =>
  withQuote(context, caller, id, async (trx, held) => {
    if (held.quote.status === 'booked') return held.quote;
    // A driver who has lost hears that, before anything about PayPal.
    refuseMove('confirm', held);
    if (paymentMode === 'pay_now') await requirePayNow(context, trx, caller.id);

    const booking = { paymentMode, confirmedAt: held.now };
    const quote = await applyMove(context, trx, 'confirm', held, booking);
    const [request] = await moveRequests(context, trx, REQUEST_MOVES.book, (update) =>
      update.set({ bookedQuoteId: quote.id }).where('seq', '=', held.request.seq),
    );
    if (paymentMode === 'pay_now') await openPayment(context, trx, quote);

    const passenger = await userById(trx, request.passengerId).executeTakeFirstOrThrow();
    const driver = await userById(trx, quote.driverId).executeTakeFirstOrThrow();
    for (const mail of confirmationMails(context.settings, { request, quote, passenger, driver })) {
      await context.outbox.queue(trx, mail);
    }
    return quote;
  });
