import { randomUUID } from 'node:crypto';
import { formatItalianTime, HOUR, PAYPAL_CANCEL_PATH, PAYPAL_RETURN_PATH } from '#core';
import { lockAccount } from '../accounts/index.js';
import { notFound } from '../platform/errors.js';
import { findEarlierCapture } from './capture.js';
import { changePayment, failed } from './changes.js';
import { problemOf } from './findings.js';
import { PaypalRefusal } from './paypalClient.js';
import { findPayment, holdsMoney, isSettled } from './records.js';
import { orderRefusal, payNowOff, paypalRefused } from './refusals.js';
import { readBackOrders } from './watch.js';

/** An order this young is handed out again, since the payer still has ample time with it. */
const REUSE_WITHIN = HOUR;
/** Earlier tries stay payable, for a payer who still has one open, but each costs a read. */
const EARLIER_TRIES_KEPT = 2;

/** The order for this try, stored before PayPal hears of it, or null when there is no payee. */
const chooseOrder = (context, { id, driverId }) =>
  changePayment(context, id, async (_payment, { trx, setOrder }) => {
    // Holding the driver's row keeps a deletion from missing the PayPal ID that is copied below.
    await lockAccount(trx, driverId);
    const payment = await findPayment(context, trx, 'id', id);
    const refusal = orderRefusal(payment);
    if (refusal) throw refusal;
    if (!payment.paypalId) return null;

    const now = context.clock.now();
    const live = payment.orders.filter(({ status }) => status !== 'closed');
    const usable = live.filter(({ payee }) => payee === payment.paypalId);
    const [latest] = usable;
    const isUnfinished =
      latest?.status === 'new' || (latest?.status === 'open' && payment.status === 'pending');
    if (isUnfinished && now - latest.createdAt < REUSE_WITHIN) return latest;

    const kept = usable.slice(0, EARLIER_TRIES_KEPT);
    for (const order of live) {
      if (!kept.includes(order)) await setOrder(order, { status: 'closed' });
    }
    return trx
      .insertInto('paypalOrders')
      .values({
        id: randomUUID(),
        paymentId: id,
        payee: payment.paypalId,
        status: 'new',
        createdAt: now,
      })
      .returningAll()
      .executeTakeFirst();
  });

/** Marks the payment failed, unless it has been paid meanwhile, and throws the reason. */
async function giveUp(context, { id }, order, problem) {
  throw await changePayment(context, id, async (payment, { setPayment, setOrder }) => {
    if (order) await setOrder(order, { status: 'closed' });
    if (isSettled(payment) || payment.orders.some(holdsMoney)) return orderRefusal(payment);
    await setPayment(failed(problem));
    return paypalRefused(problem);
  });
}

async function placeOrder(context, payment, order) {
  const { paypal, settings, log } = context;
  try {
    return await paypal.createOrder({
      key: order.id,
      // PayPal takes one payment for each invoice and payee: a second guard against paying twice.
      invoiceId: payment.id,
      amountCents: payment.amountCents,
      payee: order.payee,
      description: `Private Driver trip on ${formatItalianTime(payment.departAt)}`,
      returnUrl: settings.publicUrl + PAYPAL_RETURN_PATH,
      cancelUrl: settings.publicUrl + PAYPAL_CANCEL_PATH,
    });
  } catch (error) {
    if (!(error instanceof PaypalRefusal)) throw error;
    log.warn({ err: error, paymentId: payment.id }, 'PayPal did not create an order');
    if (error.issue === 'DUPLICATE_INVOICE_ID') await findEarlierCapture(context, payment);
    return giveUp(context, payment, order, problemOf(error));
  }
}

/** Starts a try at paying a booked quote, and gives its `orderReply`. */
export async function createOrder(context, user, quoteId) {
  const payment = await findPayment(context, context.db, 'quoteId', quoteId);
  if (payment?.passengerId !== user.id) throw notFound('payment');
  if (!context.paypal) throw payNowOff();
  if (!isSettled(payment)) await readBackOrders(context, payment);

  const order = await chooseOrder(context, payment);
  if (!order) return giveUp(context, payment, null, 'payee');
  if (order.providerRef) return { id: order.providerRef, approvalUrl: order.approvalUrl };

  const { id: providerRef, approvalUrl } = await placeOrder(context, payment, order);
  await changePayment(context, payment.id, async (current, { setPayment, setOrder }) => {
    const refusal = orderRefusal(current);
    if (refusal) throw refusal;
    // A double tap shares this order, and the other tap may have stored it already.
    if (!current.orders.some(({ id, status }) => id === order.id && status === 'new')) return;
    await setOrder(order, { status: 'open', providerRef, approvalUrl });
    await setPayment({ status: 'pending', providerRef, problem: null });
  });
  return { id: providerRef, approvalUrl };
}
