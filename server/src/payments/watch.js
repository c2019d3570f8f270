import { DAY, HOUR, MINUTE } from '#core';
import { ORDER_LIFETIME, readBack } from './capture.js';
import { changePayment } from './changes.js';
import { PaypalRefusal, PaypalUnavailable } from './paypalClient.js';
import { findPayment, IN_DOUBT, UNDECIDED, wasPaid } from './records.js';

/** After this many orders in a row without an answer, a job leaves the rest to its next run. */
const FAILURES_IN_A_ROW = 3;
/** A paid order is read every hour this near to its trip's departure, and otherwise once a day. */
const NEAR_DEPARTURE = 7 * DAY;
/** How long after its departure a released booking is still read for its refund. */
const REFUND_WAIT = 30 * DAY;

export async function readBackOrders(context, payment) {
  for (const order of payment.orders) {
    if ([...UNDECIDED, 'captured'].includes(order.status)) await readBack(context, payment, order);
  }
}

/**
 * Catches up on a `paymentReply`, which may be null, in case the app died between approval and
 * capture. The caller does not wait: any change comes as an event.
 */
export function readBackSoon(context, payment) {
  const { db, paypal, readBacks, log } = context;
  if (!payment?.providerRef || !paypal || wasPaid(payment) || readBacks.has(payment.id)) return;
  const work = findPayment(context, db, 'id', payment.id)
    .then((found) => readBackOrders(context, found))
    .catch((err) => log.warn({ err }, 'Could not read an order back'))
    .finally(() => readBacks.delete(payment.id));
  readBacks.set(payment.id, work);
}

/** Takes this turn at reading a captured order, unless another process has. Gives whether it did. */
const claimRead = (context, { id, paymentId }) =>
  changePayment(context, paymentId, async ({ orders, departAt }, { setOrder }) => {
    const now = context.clock.now();
    const order = orders.find((candidate) => candidate.id === id);
    if (order.nextReadAt > now) return false;
    const wait = Math.abs(departAt - now) < NEAR_DEPARTURE ? HOUR : DAY;
    await setOrder(order, { nextReadAt: now - (now % HOUR) + wait });
    return true;
  });

/** Ends the reading of a paid order once its trip is over. */
const closeIfOver = (context, order) =>
  changePayment(context, order.paymentId, async (payment, { setOrder }) => {
    const isOver =
      payment.requestStatus === 'cancelled'
        ? context.clock.now() > payment.departAt + REFUND_WAIT
        : payment.requestStatus === 'completed';
    if (payment.status === 'paid' && isOver) await setOrder(order, { status: 'closed' });
  });

async function readBackOrder(context, order) {
  const isCaptured = order.status === 'captured';
  if (isCaptured && !(await claimRead(context, order))) return;
  await readBack(context, await findPayment(context, context.db, 'id', order.paymentId), order);
  if (isCaptured) await closeIfOver(context, order);
}

async function readBackEach(context, { stopping }, query) {
  let failures = 0;
  for (const order of await query.execute()) {
    if (stopping() || failures === FAILURES_IN_A_ROW) return;
    try {
      await readBackOrder(context, order);
      failures = 0;
    } catch (err) {
      if (!(err instanceof PaypalUnavailable)) throw err;
      context.log.warn({ err, paymentId: order.paymentId }, 'Could not read an order back');
      // A refusal is about one order, and would stop every run at the same place.
      if (!(err.cause instanceof PaypalRefusal)) failures += 1;
    }
  }
}

const ordersIn = (db, statuses) =>
  db.selectFrom('paypalOrders').selectAll().where('status', 'in', statuses);

/** The hourly job: captures what was approved, and follows pending captures, disputes and refunds. */
export async function readBackEverything(context, job) {
  const { db, clock } = context;
  await readBackEach(context, job, ordersIn(db, UNDECIDED));
  await readBackEach(
    context,
    job,
    ordersIn(db, ['captured']).where('nextReadAt', '<=', clock.now()),
  );
}

/** Ends "being checked" soon after PayPal is back. In its first minute an order has its payer. */
export function readBackDoubts(context, job) {
  const now = context.clock.now();
  const doubts = ordersIn(context.db, IN_DOUBT)
    .where('createdAt', '<', now - MINUTE)
    .where('createdAt', '>', now - ORDER_LIFETIME);
  return readBackEach(context, job, doubts);
}
