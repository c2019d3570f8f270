import { readBack } from './capture.js';
import { PaypalRefusal, PaypalUnavailable } from './paypalClient.js';
import { findPayment, isSettled, WATCHED } from './records.js';

/** After this many payments in a row without an answer, the job leaves the rest to its next run. */
const FAILURES_IN_A_ROW = 3;

export async function readBackOrders(context, payment) {
  for (const order of payment.orders.filter(({ status }) => WATCHED.includes(status))) {
    await readBack(context, payment, order);
  }
}

const readBackPayment = async (context, id) =>
  readBackOrders(context, await findPayment(context, context.db, 'id', id));

/**
 * Catches up on a `paymentReply`, which may be null, in case the app died between approval and
 * capture. The caller does not wait: any change comes as an event.
 */
export function readBackSoon(context, payment) {
  const { paypal, readBacks, log } = context;
  if (!payment?.providerRef || !paypal || isSettled(payment) || readBacks.has(payment.id)) return;
  const work = readBackPayment(context, payment.id)
    .catch((err) => log.warn({ err }, 'Could not read an order back'))
    .finally(() => readBacks.delete(payment.id));
  readBacks.set(payment.id, work);
}

/** The hourly job: captures what was approved, and follows pending captures and refunds. */
export async function readBackEverything(context, { stopping }) {
  const watched = await context.db
    .selectFrom('paypalOrders')
    .select('paymentId')
    .distinct()
    .where('status', 'in', WATCHED)
    .execute();

  let failures = 0;
  for (const { paymentId } of watched) {
    if (stopping() || failures === FAILURES_IN_A_ROW) return;
    try {
      await readBackPayment(context, paymentId);
      failures = 0;
    } catch (err) {
      if (!(err instanceof PaypalUnavailable)) throw err;
      context.log.warn({ err, paymentId }, 'Could not read an order back');
      // A refusal is about one order, and would stop every run at the same place.
      if (!(err.cause instanceof PaypalRefusal)) failures += 1;
    }
  }
}
