import { randomUUID } from 'node:crypto';
import { isBooking, requestStatusAt, STATUS_FIELDS } from '#core';

// An order's `status` is one of:
//   new        its PayPal-Request-Id is stored, and PayPal has not answered yet
//   open       it waits for the payer
//   unread     it was open, and PayPal could not be asked whether the payer has approved it
//   refused    PayPal refused to capture it; only the payer coming back tries again
//   capturing  a capture has been sent under `captureKey`, and its result is not known
//   captured   its money has left the payer, whether or not the driver has it
//   closed     it will not be captured or read again

export const UNCAPTURED = ['new', 'open', 'unread', 'refused'];
/** The order may have been charged, or may yet be with nothing more from the payer. */
export const IN_DOUBT = ['unread', 'capturing'];
/** PayPal has the order, and it has not ended in a capture. */
export const UNDECIDED = ['open', 'refused', ...IN_DOUBT];

/** Money moves only on our capture, and a payment lets one order at a time be in these states. */
export const holdsMoney = ({ status }) => status === 'capturing' || status === 'captured';

/** Whether the driver has had the money, so that no other order is ever captured. */
export const wasPaid = ({ status }) => status === 'paid' || status === 'refunded';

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

export const withTrips = (executor) =>
  executor
    .selectFrom('payments')
    .innerJoin('quotes', 'quotes.id', 'payments.quoteId')
    .innerJoin('requests', 'requests.id', 'quotes.requestId');

/** Why no money may move for a booking, as the code of a refusal, or null. */
function obstacleOf({ driverStatus, holdUntil }, requestStatus) {
  if (driverStatus !== 'approved') return 'driver_unavailable';
  if (!isBooking(requestStatus)) return 'released';
  return holdUntil ? 'on_hold' : null;
}

/** The payment with this `id` or `quoteId`, with its trip, its driver and its orders, newest first. */
export async function findPayment({ clock }, executor, column, value) {
  const row = await withTrips(executor)
    .innerJoin('driverProfiles', 'driverProfiles.userId', 'quotes.driverId')
    .innerJoin('users as payer', 'payer.id', 'requests.passengerId')
    .selectAll('payments')
    .select(['quotes.requestId', 'quotes.driverId', 'driverProfiles.paypalId'])
    .select(['requests.passengerId', 'payer.locale as payerLanguage'])
    .select('requests.status as storedStatus')
    .select(STATUS_FIELDS.filter((field) => field !== 'status').map((field) => `requests.${field}`))
    .select('driverProfiles.status as driverStatus')
    .where(`payments.${column}`, '=', value)
    .executeTakeFirst();
  if (!row) return undefined;
  const requestStatus = requestStatusAt({ ...row, status: row.storedStatus }, clock.now());
  return {
    ...row,
    requestStatus,
    obstacle: obstacleOf(row, requestStatus),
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
