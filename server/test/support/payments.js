import { randomUUID } from 'node:crypto';
import { paymentOf } from '../../src/payments/index.js';
import { book, createDriver, createPassenger, sendQuote, sendRequest } from './people.js';

/** A trip of €120.50 that is booked with Pay Now, and the calls with which its passenger pays. */
export async function bookWithPayNow(
  server,
  { paypalId = `${randomUUID()}@example.com`, ...trip } = {},
) {
  const passenger = await createPassenger(server);
  const driver = await createDriver(server, { paypalId });
  const request = await sendRequest(passenger, trip);
  const sent = await sendQuote(driver, request, { priceCents: 12050 });
  const quote = await book(passenger, driver, sent, 'pay_now');
  const finish = (action) => async (order) =>
    (await passenger.post(`/payments/paypal/order/${order.id}/${action}`)).status;

  const booking = {
    passenger,
    driver,
    request,
    quote,
    paypalId,
    order: () => passenger.post('/payments/paypal/order', { quoteId: quote.id }),
    /** A new order that the payer has approved. `result` is what its capture will come to. */
    async approvedOrder(result) {
      const order = await booking.order();
      server.paypal.book.approve(order.id, result);
      return order;
    },
    capture: finish('capture'),
    cancel: finish('cancel'),
    /** The payment in words, such as "failed cancelled". Asking reads nothing back. */
    async state() {
      const { status, problem, processing, checking, disputed } = await paymentOf(
        server.context.db,
        quote.id,
      );
      const doubt =
        (checking && 'checking') || (disputed && 'disputed') || (processing && 'processing');
      return [status, doubt, problem].filter(Boolean).join(' ');
    },
    /** The ids of this trip's orders whose money has left the payer. */
    async charges() {
      const { payment } = await passenger.get(`/requests/${request.id}`);
      const charged = server.paypal.book.charged();
      return charged.filter(({ unit }) => unit.invoice_id === payment.id).map(({ id }) => id);
    },
  };
  return booking;
}

/** Presses a button of the stand-in's approval page, and gives the page that the payer ends on. */
export async function pressOnApprovalPage({ approvalUrl }, choice) {
  const body = new URLSearchParams({ choice });
  const response = await fetch(approvalUrl, { method: 'POST', body });
  return { url: new URL(response.url), status: response.status, html: await response.text() };
}
