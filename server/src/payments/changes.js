import { isDeepStrictEqual } from 'node:util';
import { lockRows, transact } from '../platform/database/index.js';
import { findPayment } from './records.js';
import { showPayment } from './views.js';

export const failed = (problem) => ({ status: 'failed', problem, processing: 0, disputed: 0 });

/**
 * Every change to a payment or its orders goes through here, holding the payment's row, so that
 * callers take turns across processes too. `change(payment, {setPayment, setOrder})` sees the
 * payment as it now stands. It never waits for PayPal.
 */
export async function changePaymentIn(context, trx, paymentId, change) {
  const row = trx.selectFrom('payments').select('id').where('id', '=', paymentId);
  await row.$call(lockRows(trx)).execute();
  const payment = await findPayment(context, trx, 'id', paymentId);
  const before = showPayment(payment);

  const setterOf = (table) => async (record, values) => {
    await trx.updateTable(table).set(values).where('id', '=', record.id).execute();
    Object.assign(record, values);
  };
  const result = await change(payment, {
    setPayment: (values) => setterOf('payments')(payment, values),
    setOrder: setterOf('paypalOrders'),
  });

  // An event makes the app read the request, and that reads the order: silence ends the loop.
  if (!isDeepStrictEqual(showPayment(payment), before)) {
    context.realtime.emit(trx, [payment.passengerId, payment.driverId], 'request:update', {
      requestId: payment.requestId,
      status: payment.requestStatus,
      change: 'payment',
    });
  }
  return result;
}

/** The same in a transaction of its own. */
export const changePayment = (context, paymentId, change) =>
  transact(context.db, (trx) => changePaymentIn(context, trx, paymentId, change));
