import { randomUUID } from 'node:crypto';
import { HOUR } from '#core';
import { changePayment } from './changes.js';
import { findingIn, problemOf, recordFinding } from './findings.js';
import { PaypalRefusal } from './paypalClient.js';
import { holdsMoney, wasPaid } from './records.js';

/** PayPal gives an order three hours to reach the payer, and three more to be approved and captured. */
export const ORDER_LIFETIME = 6 * HOUR;
const WAITING = { kind: 'waiting' };
const CAPTURED_ELSEWHERE = ['ORDER_ALREADY_CAPTURED', 'ORDER_COMPLETION_IN_PROGRESS'];

/**
 * The key under which to capture an order, or null when it must not be captured. The key is stored
 * first and serves every repeat, until PayPal has given a clear answer.
 */
const claimCapture = (context, { id, paymentId }, { approved, payerReturned }) =>
  changePayment(context, paymentId, async (payment, { setOrder }) => {
    const order = payment.orders.find((candidate) => candidate.id === id);
    if (wasPaid(payment) || payment.obstacle) return null;
    if (order.status === 'capturing') return order.captureKey;

    const waits =
      order.status === 'refused' ? payerReturned : ['open', 'unread'].includes(order.status);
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

/** What PayPal holds of an order. When it cannot be asked, that is recorded before the throw. */
async function readOrder(context, order, isOld) {
  try {
    return await context.paypal.readOrder(order.providerRef);
  } catch (error) {
    // An old order that we never tried to capture can no longer cost anything.
    await recordFinding(context, order, { kind: isOld && !holdsMoney(order) ? 'gone' : 'unread' });
    throw error;
  }
}

/**
 * Reads an order from PayPal, captures it if the payer has approved it, and records the result.
 * Safe to call at any time, from anywhere. Gives whether the payer ever approved it.
 */
export async function readBack(context, payment, order, { payerReturned = false } = {}) {
  const isOld = context.clock.now() - order.createdAt > ORDER_LIFETIME;
  const remote = await readOrder(context, order, isOld);
  const approved = remote?.status === 'APPROVED';
  const exists = remote && remote.status !== 'VOIDED';
  let finding = findingIn(remote, payment.amountCents);

  if (!finding && exists && (approved || order.status === 'capturing')) {
    const captureKey = await claimCapture(context, order, { approved, payerReturned });
    // With no finding yet, another caller's capture is under way, and that caller records it.
    if (captureKey) finding = (await capture(context, payment, order, captureKey)) ?? WAITING;
    else if (payment.obstacle && !isOld) finding = { kind: 'barred' };
  }
  await recordFinding(context, order, finding ?? (exists && !isOld ? WAITING : { kind: 'gone' }));
  return approved || remote?.status === 'COMPLETED';
}
