import { parsePrice } from '#core';
import { changePayment, failed } from './changes.js';
import { holdsMoney, isSettled } from './records.js';

// A finding is what we have learnt about one order, as `{kind, problem?}`:
//   paid, refunded  its capture says so
//   held            PayPal has the money, but the driver does not
//   declined        its capture failed for good
//   refused         PayPal would not capture it under `captureKey`
//   abandoned       the payer came back without approving it
//   gone            PayPal no longer has it
//   outdated        its time to be paid has run out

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

/** The finding in an order's captures, or null while it has none. Its own status proves nothing. */
export function findingIn(remoteOrder, amountCents) {
  if (!remoteOrder?.captures.length) return null;
  const capture = remoteOrder.captures.find(({ status }) => !/^(DECLINED|FAILED)$/.test(status));
  if (!capture) return { kind: 'declined' };

  const { status, amount, statusDetails } = capture;
  if (status === 'REFUNDED') return { kind: 'refunded' };
  const inFull = amount?.currencyCode === 'EUR' && parsePrice(amount.value) === amountCents;
  if (inFull && (status === 'COMPLETED' || status === 'PARTIALLY_REFUNDED'))
    return { kind: 'paid' };
  return { kind: 'held', problem: PAYEE_REASONS.includes(statusDetails?.reason) ? 'payee' : null };
}

/**
 * What a finding does, as `[order's status, payment's changes]`. It may be older than what is
 * stored, since callers wait for PayPal side by side, so none of them can undo a later one.
 */
function effectOf({ kind, problem, captureKey }, payment, order) {
  const { providerRef } = order;
  const settle = (status) => ({ status, providerRef, problem: null, processing: 0 });

  if (isSettled(payment)) {
    if (payment.providerRef !== providerRef) return ['closed'];
    if (kind === 'refunded') return ['closed', settle('refunded')];
    return payment.requestStatus === 'completed' ? ['closed'] : [];
  }
  if (kind === 'paid') return ['captured', settle('paid')];
  if (kind === 'refunded') return ['closed', settle('refunded')];
  if (kind === 'abandoned') {
    const isLatestTry = payment.status === 'pending' && payment.providerRef === providerRef;
    return isLatestTry && !payment.orders.some(holdsMoney) ? [null, failed('cancelled')] : [];
  }
  if (order.status === 'closed') return [];
  if (kind === 'held')
    return ['captured', { status: 'pending', providerRef, problem, processing: 1 }];
  if (kind === 'declined') return ['closed', failed('declined')];
  if (kind === 'gone') return order.status === 'captured' ? [] : ['closed'];
  if (kind === 'outdated') return holdsMoney(order) ? [] : ['closed'];

  const isOurTry = order.status === 'capturing' && order.captureKey === captureKey;
  return isOurTry ? [problem === 'cancelled' ? 'open' : 'refused', failed(problem)] : [];
}

export const recordFinding = (context, { id, paymentId }, finding) =>
  changePayment(context, paymentId, async (payment, { setPayment, setOrder }) => {
    const order = payment.orders.find((candidate) => candidate.id === id);
    const [status, changes] = effectOf(finding, payment, order);
    if (status && status !== order.status) await setOrder(order, { status });
    if (changes) await setPayment(changes);
  });
