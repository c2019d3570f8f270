import { randomUUID } from 'node:crypto';
import {
  formatItalianTime,
  HOUR,
  inLanguage,
  PAYPAL_CANCEL_PATH,
  PAYPAL_RETURN_PATH,
  say,
} from '#core';
import { lockAccount } from '../accounts/index.js';
import { transact } from '../platform/database/index.js';
import { notFound } from '../platform/errors.js';
import { findEarlierCapture } from './capture.js';
import { changePayment, changePaymentIn, failed } from './changes.js';
import { problemOf } from './findings.js';
import { PaypalRefusal } from './paypalClient.js';
import { findPayment, holdsMoney, wasPaid } from './records.js';
import { orderRefusal, paypalRefused, refusalOf } from './refusals.js';
import { readBackOrders } from './watch.js';

/** An order this young is handed out again, since the payer still has ample time with it. */
const REUSE_WITHIN = HOUR;
/** Earlier tries stay payable, for a payer who still has one open, but each costs a read. */
const EARLIER_TRIES_KEPT = 2;

/** The order for this try, stored before PayPal hears of it, or null when there is no payee. */
async function chooseOrder(context, trx, { id, driverId }) {
  // Holding the driver's row keeps a deletion from missing the PayPal ID that is copied below.
  await lockAccount(trx, driverId);
  return changePaymentIn(context, trx, id, async (payment, { setOrder }) => {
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
}

/** Marks the payment failed, unless it has been paid meanwhile, and throws the reason. */
async function giveUp(context, { id }, order, problem) {
  throw await changePayment(context, id, async (payment, { setPayment, setOrder }) => {
    if (order) await setOrder(order, { status: 'closed' });
    if (wasPaid(payment) || payment.orders.some(holdsMoney)) return orderRefusal(payment);
    await setPayment(failed(problem));
    return paypalRefused(problem);
  });
}

async function placeOrder(context, payment, order) {
  const { paypal, settings, log } = context;
  try {
    return await paypal.createOrder({
      key: order.id,
      // A payee's account may be set to refuse a second payment of one invoice.
      invoiceId: payment.id,
      amountCents: payment.amountCents,
      payee: order.payee,
      description: inLanguage(payment.payerLanguage, () =>
        say('Private Driver trip on {time}', { time: formatItalianTime(payment.departAt) }),
      ),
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
  if (!context.paypal) throw refusalOf('pay_now_off');
  if (!wasPaid(payment)) await readBackOrders(context, payment);

  const order = await transact(context.db, (trx) => chooseOrder(context, trx, payment));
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
