import { centsOf } from './amounts.js';
import { changePayment, failed } from './changes.js';
import { holdsMoney, UNCAPTURED, wasPaid } from './records.js';

// A finding is what we have learnt about one order, as `{kind, problem?}`:
//   paid, refunded  its capture says so
//   held            PayPal has the money, but the driver does not
//   disputed        the payer has contested its capture
//   declined        its capture failed for good
//   refused         PayPal would not capture it under `captureKey`
//   waiting         it has no capture, and none is due
//   unread          PayPal could not be asked
//   abandoned       the payer came back without approving it
//   barred          the payer approved it, but the booking can take no money
//   gone            PayPal no longer has it, or its time to be paid has run out

/** Whose problem one of PayPal's refusals is. */
export function problemOf({ issue }) {
  if (issue === 'ORDER_NOT_APPROVED') return 'cancelled';
  return /PAYEE|RECEIVING_LIMIT/.test(issue) ? 'payee' : 'declined';
}

/** Reasons for a pending capture that only the driver can remove. */
const PAYEE_REASONS = [
  'UNILATERAL',
  'VERIFICATION_REQUIRED',
  'INTERNATIONAL_WITHDRAWAL',
  'RECEIVING_PREFERENCE_MANDATES_MANUAL_ACTION',
];
const DISPUTE_REASONS = ['BUYER_COMPLAINT', 'CHARGEBACK'];

/** The finding in an order's captures, or null while it has none. Its own status proves nothing. */
export function findingIn(remoteOrder, amountCents) {
  if (!remoteOrder?.captures.length) return null;
  const capture = remoteOrder.captures.find(({ status }) => !/^(DECLINED|FAILED)$/.test(status));
  if (!capture) return { kind: 'declined' };

  const { status, amount, statusDetails: { reason } = {} } = capture;
  if (status === 'REFUNDED') return { kind: 'refunded' };
  if (status === 'PENDING' && DISPUTE_REASONS.includes(reason)) return { kind: 'disputed' };
  const inFull = amount?.currencyCode === 'EUR' && centsOf(amount.value) === amountCents;
  if (inFull && (status === 'COMPLETED' || status === 'PARTIALLY_REFUNDED')) {
    return { kind: 'paid' };
  }
  return { kind: 'held', problem: PAYEE_REASONS.includes(reason) ? 'payee' : null };
}

/**
 * What a finding does, as `[order's status, payment's changes]`. It may be older than what is
 * stored, since callers wait for PayPal side by side, so none of them can undo a later one.
 */
function effectOf({ kind, problem, captureKey }, payment, order) {
  const { providerRef } = order;
  const clear = { providerRef, problem: null, processing: 0, disputed: 0 };
  const withPaypal = { ...clear, status: 'pending', processing: 1 };

  if (wasPaid(payment) && payment.providerRef !== providerRef) return ['closed'];
  if (payment.status === 'refunded') return [];
  if (kind === 'refunded') return ['closed', { ...clear, status: 'refunded' }];
  if (kind === 'disputed') return ['captured', { ...withPaypal, disputed: 1 }];
  if (payment.status === 'paid') return [];
  if (kind === 'paid') return ['captured', { ...clear, status: 'paid' }];
  if (kind === 'abandoned') {
    const isLatestTry = payment.status === 'pending' && payment.providerRef === providerRef;
    return isLatestTry && !payment.orders.some(holdsMoney) ? [null, failed('cancelled')] : [];
  }
  if (order.status === 'closed') return [];

  switch (kind) {
    case 'held':
      return ['captured', { ...withPaypal, problem }];
    case 'declined':
      return ['closed', failed('declined')];
    case 'unread':
      return order.status === 'open' ? ['unread'] : [];
    case 'waiting':
      return order.status === 'unread' ? ['open'] : [];
    case 'barred':
      return UNCAPTURED.includes(order.status) ? ['closed'] : [];
    case 'gone':
      return order.status === 'captured' ? [] : ['closed'];
    default: {
      const isOurTry = order.status === 'capturing' && order.captureKey === captureKey;
      return isOurTry ? [problem === 'cancelled' ? 'open' : 'refused', failed(problem)] : [];
    }
  }
}

export const recordFinding = (context, { id, paymentId }, finding) =>
  changePayment(context, paymentId, async (payment, { setPayment, setOrder }) => {
    const order = payment.orders.find((candidate) => candidate.id === id);
    const [status, changes] = effectOf(finding, payment, order);
    if (status && status !== order.status) await setOrder(order, { status });
    if (changes) await setPayment(changes);
  });
