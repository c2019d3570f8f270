import { notFound } from '../platform/errors.js';
import { readBack } from './capture.js';
import { recordFinding } from './findings.js';
import { findOrder, findPayment, wasPaid } from './records.js';
import { asOutage, refusalOf } from './refusals.js';

/**
 * The payer is back from PayPal, or says so, which proves nothing: the order is read either way.
 * `cancelled` is the way they claim to have left. `user` is null on the pages that PayPal sends
 * them to. Gives the `payment` as it then stands, and the `refusal` if paying could not be tried.
 */
export async function finishOrder(context, user, providerRef, { cancelled }) {
  const order = await findOrder(context.db, providerRef);
  const readPayment = () => findPayment(context, context.db, 'id', order.paymentId);
  const before = order && (await readPayment());
  if (!before || (user && before.passengerId !== user.id)) throw notFound('payment');
  if (wasPaid(before)) return { payment: before };
  if (!context.paypal) return { payment: before, refusal: refusalOf('pay_now_off') };

  let outage;
  const approved = await readBack(context, before, order, { payerReturned: !cancelled }).catch(
    (error) => void (outage = asOutage(context.log, error)),
  );
  // During an outage the payment shows as being checked, and as cancelled only once PayPal agrees.
  const gaveUp = outage ? cancelled : !approved;
  if (gaveUp) await recordFinding(context, order, { kind: 'abandoned' });

  const payment = await readPayment();
  if (cancelled || wasPaid(payment)) return { payment };
  return { payment, refusal: outage ?? (payment.obstacle && refusalOf(payment.obstacle)) };
}
