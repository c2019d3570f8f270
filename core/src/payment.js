/**
 * How a `paymentReply` stands, in one word. A booking that is paid after the trip has no payment,
 * and is `later`.
 */
export function paymentState(payment) {
  if (!payment) return 'later';
  if (payment.disputed) return 'disputed';
  if (payment.checking) return 'checking';
  if (payment.processing) return payment.problem === 'payee' ? 'held' : 'processing';
  if (payment.status === 'failed') return payment.problem;
  return payment.status === 'pending' ? 'due' : payment.status;
}

const isOneOf = (states) => (payment) => states.includes(paymentState(payment));

/** Whether nothing has left the payer, and they can start a try. */
export const awaitsPayer = isOneOf(['due', 'cancelled', 'declined', 'payee']);

/** Whether money has left the payer, or may have, and has not come back. */
export const mayBeCharged = isOneOf(['checking', 'processing', 'held', 'disputed', 'paid']);
