import { IN_DOUBT } from './records.js';

/**
 * A payment's `paymentReply`. While one of its orders is in doubt it shows as pending, whatever
 * became of earlier tries, since that order may have been charged or may yet be.
 */
export function showPayment(payment) {
  const { id, quoteId, amountCents, providerRef, status, problem, processing, disputed } = payment;
  const isUnpaid = status === 'failed' || (status === 'pending' && !processing);
  const checking = isUnpaid && payment.orders.some((order) => IN_DOUBT.includes(order.status));
  return {
    id,
    quoteId,
    amountCents,
    providerRef,
    status: checking ? 'pending' : status,
    problem: checking ? null : problem,
    processing: checking || Boolean(processing),
    checking,
    disputed: Boolean(disputed),
  };
}

/** The `paymentReply` of each of these booked quotes that has one, in a Map by the quote's id. */
export async function paymentsOf(executor, quoteIds) {
  if (!quoteIds.length) return new Map();
  const rows = await executor
    .selectFrom('payments')
    .leftJoin('paypalOrders', 'paypalOrders.paymentId', 'payments.id')
    .selectAll('payments')
    .select('paypalOrders.status as orderStatus')
    .where('quoteId', 'in', quoteIds)
    .execute();
  const ordersOf = ({ id }) =>
    rows.filter((row) => row.id === id).map(({ orderStatus }) => ({ status: orderStatus }));
  return new Map(rows.map((row) => [row.quoteId, showPayment({ ...row, orders: ordersOf(row) })]));
}

/** The `paymentReply` of a booked quote, or null when it is paid after the trip. */
export const paymentOf = async (executor, quoteId) =>
  (await paymentsOf(executor, [quoteId])).get(quoteId) ?? null;
