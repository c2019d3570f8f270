import { changePaymentIn } from './changes.js';
import { UNCAPTURED, withTrips } from './records.js';

// What becomes of payments when one of their parties changes. Each runs in that change's transaction.

/** Erases a driver's PayPal ID, and ends the orders of a person who is being deleted. */
export async function erasePaymentsOf(trx, userId) {
  const ordersAs = (party) =>
    trx
      .updateTable('paypalOrders')
      .where('paymentId', 'in', withTrips(trx).select('payments.id').where(party, '=', userId));

  await ordersAs('quotes.driverId').set({ payee: null }).execute();
  for (const party of ['quotes.driverId', 'requests.passengerId']) {
    await ordersAs(party).set({ status: 'closed' }).where('status', 'in', UNCAPTURED).execute();
  }
}

/** Makes the payments that failed on a driver's old PayPal ID due again. */
export async function clearPayeeFailures(context, trx, driverId) {
  const failures = await withTrips(trx)
    .select('payments.id')
    .where('quotes.driverId', '=', driverId)
    .where('payments.status', '=', 'failed')
    .where('payments.problem', '=', 'payee')
    .execute();
  for (const { id } of failures) {
    await changePaymentIn(context, trx, id, async ({ status }, { setPayment }) => {
      if (status === 'failed') await setPayment({ status: 'pending', problem: null });
    });
  }
}
