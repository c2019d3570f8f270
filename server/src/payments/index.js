import { randomUUID } from 'node:crypto';

export { sendPage } from './page.js';

/** Opens the payment of a quote that is being confirmed with Pay Now. It calls no PayPal. */
export const openPayment = ({ clock }, trx, quote) =>
  trx
    .insertInto('payments')
    .values({
      id: randomUUID(),
      quoteId: quote.id,
      amountCents: quote.priceCents,
      status: 'pending',
      createdAt: clock.now(),
    })
    .execute();

/** The `paymentReply` of a booked quote, or null when it is paid after the trip. */
export async function paymentOf(executor, quoteId) {
  const payment = await executor
    .selectFrom('payments')
    .select(['id', 'quoteId', 'amountCents', 'status', 'providerRef', 'problem', 'processing'])
    .where('quoteId', '=', quoteId)
    .executeTakeFirst();
  return payment ? { ...payment, processing: Boolean(payment.processing) } : null;
}
