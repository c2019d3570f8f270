import { lockRows, transact } from '../platform/database/index.js';
import { findPayment } from './records.js';

export const failed = (problem) => ({ status: 'failed', problem, processing: 0 });

/**
 * Every change to a payment or its orders goes through here, holding the payment's row, so that
 * callers take turns across processes too. `change(payment, {trx, setPayment, setOrder})` sees the
 * payment as it now stands. It never waits for PayPal.
 */
export const changePayment = (context, paymentId, change) =>
  transact(context.db, async (trx) => {
    const row = trx.selectFrom('payments').select('id').where('id', '=', paymentId);
    await row.$call(lockRows(trx)).execute();
    const payment = await findPayment(context, trx, 'id', paymentId);

    const setOrder = (order, values) =>
      trx.updateTable('paypalOrders').set(values).where('id', '=', order.id).execute();

    async function setPayment(values) {
      // An event makes the app read the request, and that reads the order: silence ends the loop.
      if (Object.entries(values).every(([column, value]) => payment[column] === value)) return;
      await trx.updateTable('payments').set(values).where('id', '=', paymentId).execute();
      context.realtime.emit(trx, [payment.passengerId, payment.driverId], 'request:update', {
        requestId: payment.requestId,
        status: payment.requestStatus,
        change: 'payment',
      });
    }

    return change(payment, { trx, setPayment, setOrder });
  });
