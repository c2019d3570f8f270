import { ApiError, conflict } from '../platform/errors.js';
import { PaypalUnavailable } from './paypalClient.js';
import { holdsMoney } from './records.js';

export const payNowOff = () =>
  conflict('pay_now_off', 'This server does not take PayPal payments. Pay the driver directly');

export const driverGone = () =>
  conflict('driver_unavailable', 'This driver is no longer available, so you cannot pay them');

export const paypalRefused = (problem) =>
  problem === 'payee'
    ? conflict('payee_problem', 'PayPal cannot pay this driver. Ask them to check their PayPal ID')
    : conflict('payment_refused', 'PayPal refused this payment. Your booking still holds');

/** Why no new order can be made for a payment, or null. */
export function orderRefusal(payment) {
  if (payment.status === 'paid') return conflict('already_paid', 'This trip is already paid');
  if (payment.status === 'refunded') {
    return conflict('refunded', 'This payment was refunded. Agree the rest with the driver');
  }
  if (!payment.driverAvailable) return driverGone();
  if (payment.orders.some(holdsMoney)) {
    return conflict('payment_processing', 'PayPal is still processing your payment');
  }
  return null;
}

/** For `.catch`: an outage becomes a 503, and its cause goes to the log. */
export const reportOutage = (log) => (err) => {
  if (!(err instanceof PaypalUnavailable)) throw err;
  log.warn({ err }, 'PayPal gave no usable answer');
  const message = 'PayPal is not answering just now. Your booking holds, so try again in a moment';
  throw new ApiError(503, 'paypal_unavailable', message);
};
