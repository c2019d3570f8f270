import { randomUUID } from 'node:crypto';
import { requestStatusAt } from '#core';

// An order's `status` is one of:
//   new        its PayPal-Request-Id is stored, and PayPal has not answered yet
//   open       it waits for the payer
//   refused    PayPal refused to capture it; only the payer coming back tries again
//   capturing  a capture has been sent under `captureKey`, and its result is not known
//   captured   PayPal holds its money, settled or not
//   closed     it will not be captured or read again

/** Money moves only on our capture, and a payment lets one order at a time be in these states. */
export const holdsMoney = ({ status }) => status === 'capturing' || status === 'captured';
export const WATCHED = ['open', 'refused', 'capturing', 'captured'];

export const isSettled = ({ status }) => status === 'paid' || status === 'refunded';

/** Opens the payment of a quote that is being confirmed with Pay Now. It calls no PayPal. */
export const openPayment = ({ clock }, trx, quote) =>
  trx
    .insertInto('payments')
    .values({
      id: randomUUID(),
      quoteId: quote.id,
      amountCents: quote.priceCents,
      status: 'pending',
      createdAt: clock.now(),
    })
    .execute();

/** The `paymentReply` of each of these booked quotes that has one, in a Map by the quote's id. */
export async function paymentsOf(executor, quoteIds) {
  if (!quoteIds.length) return new Map();
  const payments = await executor
    .selectFrom('payments')
    .select(['id', 'quoteId', 'amountCents', 'status', 'providerRef', 'problem', 'processing'])
    .where('quoteId', 'in', quoteIds)
    .execute();
  return new Map(payments.map((row) => [row.quoteId, { ...row, processing: !!row.processing }]));
}

/** The `paymentReply` of a booked quote, or null when it is paid after the trip. */
export const paymentOf = async (executor, quoteId) =>
  (await paymentsOf(executor, [quoteId])).get(quoteId) ?? null;

const withTrips = (executor) =>
  executor
    .selectFrom('payments')
    .innerJoin('quotes', 'quotes.id', 'payments.quoteId')
    .innerJoin('requests', 'requests.id', 'quotes.requestId');

/** The payment with this `id` or `quoteId`, with its trip, its driver and its orders, newest first. */
export async function findPayment({ clock }, executor, column, value) {
  const row = await withTrips(executor)
    .innerJoin('driverProfiles', 'driverProfiles.userId', 'quotes.driverId')
    .selectAll('payments')
    .select(['quotes.requestId', 'quotes.driverId', 'driverProfiles.paypalId'])
    .select(['requests.passengerId', 'requests.departAt', 'requests.status as storedStatus'])
    .select('driverProfiles.status as driverStatus')
    .where(`payments.${column}`, '=', value)
    .executeTakeFirst();
  if (!row) return undefined;
  return {
    ...row,
    requestStatus: requestStatusAt({ ...row, status: row.storedStatus }, clock.now()),
    driverAvailable: row.driverStatus === 'approved',
    orders: await executor
      .selectFrom('paypalOrders')
      .selectAll()
      .where('paymentId', '=', row.id)
      .orderBy('createdAt', 'desc')
      .execute(),
  };
}

/** One of our orders, by the id that PayPal gave it. */
export const findOrder = (executor, providerRef) =>
  executor
    .selectFrom('paypalOrders')
    .selectAll()
    .where('providerRef', '=', providerRef)
    .executeTakeFirst();

/** Erases a driver's PayPal ID, and ends the orders of a person who is being deleted. */
export async function erasePaymentsOf(trx, userId) {
  const ordersAs = (party) =>
    trx
      .updateTable('paypalOrders')
      .where('paymentId', 'in', withTrips(trx).select('payments.id').where(party, '=', userId));

  await ordersAs('quotes.driverId').set({ payee: null }).execute();
  for (const party of ['quotes.driverId', 'requests.passengerId']) {
    await ordersAs(party)
      .set({ status: 'closed' })
      .where('status', 'in', ['new', 'open', 'refused'])
      .execute();
  }
}
