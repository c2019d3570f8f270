import { phrase } from '#core';
import { ApiError, conflict } from '../platform/errors.js';
import { PaypalUnavailable } from './paypalClient.js';
import { holdsMoney } from './records.js';

const REFUSALS = {
  pay_now_off: phrase('This server does not take PayPal payments. Pay the driver directly'),
  driver_unavailable: phrase('This driver is no longer available, so you cannot pay them'),
  on_hold: phrase('This booking is on hold. It can be paid once it is kept'),
  released: phrase('This booking was released, so there is nothing to pay'),
  payee_problem: phrase('PayPal cannot pay this driver. Ask them to check their PayPal ID'),
  payment_refused: phrase('PayPal refused this payment. Your booking still holds'),
  already_paid: phrase('This trip is already paid'),
  refunded: phrase('This payment was refunded. Agree the rest with the driver'),
  payment_processing: phrase('PayPal is still processing your payment'),
};

export const refusalOf = (code) => conflict(code, REFUSALS[code]);

export const paypalRefused = (problem) =>
  refusalOf(problem === 'payee' ? 'payee_problem' : 'payment_refused');

/** Why no new order can be made for a payment, or null. */
export function orderRefusal(payment) {
  if (payment.status === 'paid') return refusalOf('already_paid');
  if (payment.status === 'refunded') return refusalOf('refunded');
  if (payment.obstacle) return refusalOf(payment.obstacle);
  return payment.orders.some(holdsMoney) ? refusalOf('payment_processing') : null;
}

/** An outage as a 503, with its cause in the log. Any other error is thrown on. */
export function asOutage(log, err) {
  if (!(err instanceof PaypalUnavailable)) throw err;
  log.warn({ err }, 'PayPal gave no usable answer');
  const words = phrase(
    'PayPal is not answering just now. Your booking holds, so try again in a moment',
  );
  return new ApiError(503, 'paypal_unavailable', words);
}
