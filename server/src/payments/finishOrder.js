import { notFound } from '../platform/errors.js';
import { readBack } from './capture.js';
import { recordFinding } from './findings.js';
import { PaypalUnavailable } from './paypalClient.js';
import { findOrder, findPayment, isSettled } from './records.js';
import { driverGone, payNowOff } from './refusals.js';

/**
 * The payer is back from PayPal, or says so, which proves nothing: the order is read either way.
 * `cancelled` is the way they claim to have left. `user` is null on the pages that PayPal sends
 * them to. Gives the payment as it then stands.
 */
export async function finishOrder(context, user, providerRef, { cancelled }) {
  const order = await findOrder(context.db, providerRef);
  const readPayment = () => findPayment(context, context.db, 'id', order.paymentId);
  const before = order && (await readPayment());
  if (!before || (user && before.passengerId !== user.id)) throw notFound('payment');
  if (isSettled(before)) return before;
  if (!context.paypal) throw payNowOff();

  const approved = await readBack(context, before, order, { payerReturned: !cancelled }).catch(
    (error) => {
      // Cancelling needs no PayPal. Should the order turn out approved, a later read pays it.
      if (!cancelled || !(error instanceof PaypalUnavailable)) throw error;
    },
  );
  if (!approved) await recordFinding(context, order, { kind: 'abandoned' });

  const payment = await readPayment();
  if (!payment.driverAvailable && !cancelled && !isSettled(payment)) throw driverGone();
  return payment;
}
