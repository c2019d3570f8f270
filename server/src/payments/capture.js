import { randomUUID } from 'node:crypto';
import { HOUR } from '#core';
import { changePayment } from './changes.js';
import { findingIn, problemOf, recordFinding } from './findings.js';
import { PaypalRefusal } from './paypalClient.js';
import { holdsMoney, isSettled } from './records.js';

/** PayPal promises no longer than this for approval and capture. */
const ORDER_LIFETIME = 3 * HOUR;
const CAPTURED_ELSEWHERE = ['ORDER_ALREADY_CAPTURED', 'ORDER_COMPLETION_IN_PROGRESS'];

/**
 * The key under which to capture an order, or null when it must not be captured. The key is stored
 * first and serves every repeat, until PayPal has given a clear answer.
 */
const claimCapture = (context, { id, paymentId }, { approved, payerReturned }) =>
  changePayment(context, paymentId, async (payment, { setOrder }) => {
    const order = payment.orders.find((candidate) => candidate.id === id);
    if (isSettled(payment) || !payment.driverAvailable) return null;
    if (order.status === 'capturing') return order.captureKey;

    const waits = order.status === 'open' || (order.status === 'refused' && payerReturned);
    if (!approved || !waits || payment.orders.some(holdsMoney)) return null;
    const captureKey = randomUUID();
    await setOrder(order, { status: 'capturing', captureKey });
    return captureKey;
  });

/** After a DUPLICATE_INVOICE_ID: finds the earlier try that was paid, even one given up on. */
export async function findEarlierCapture(context, payment) {
  for (const order of payment.orders.filter(({ providerRef }) => providerRef)) {
    const remote = await context.paypal.readOrder(order.providerRef);
    const finding = findingIn(remote, payment.amountCents);
    if (finding) await recordFinding(context, order, finding);
  }
}

async function capture(context, payment, { providerRef }, captureKey) {
  const { paypal, log } = context;
  try {
    const finding = findingIn(
      await paypal.captureOrder(providerRef, captureKey),
      payment.amountCents,
    );
    if (finding) return finding;
  } catch (error) {
    if (!(error instanceof PaypalRefusal)) throw error;
    if (!CAPTURED_ELSEWHERE.includes(error.issue)) {
      log.warn({ err: error, providerRef }, 'PayPal did not capture an order');
      if (error.issue === 'DUPLICATE_INVOICE_ID') await findEarlierCapture(context, payment);
      return { kind: 'refused', problem: problemOf(error), captureKey };
    }
  }
  return findingIn(await paypal.readOrder(providerRef), payment.amountCents);
}

/**
 * Reads an order from PayPal, captures it if the payer has approved it, and records the result.
 * Safe to call at any time, from anywhere. Gives whether the payer ever approved it.
 */
export async function readBack(context, payment, order, { payerReturned = false } = {}) {
  const remote = await context.paypal.readOrder(order.providerRef);
  const approved = remote?.status === 'APPROVED';
  let finding = findingIn(remote, payment.amountCents);

  if (!remote || remote.status === 'VOIDED') {
    finding ??= { kind: 'gone' };
  } else if (!finding && (approved || order.status === 'capturing')) {
    const captureKey = await claimCapture(context, order, { approved, payerReturned });
    if (captureKey) finding = await capture(context, payment, order, captureKey);
  }
  const isOld = context.clock.now() - order.createdAt > ORDER_LIFETIME;
  if (!finding && isOld) finding = { kind: 'outdated' };

  if (finding) await recordFinding(context, order, finding);
  return approved || remote?.status === 'COMPLETED';
}
