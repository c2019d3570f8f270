import { MINUTE, orderBody, orderOutcomeReply, orderReply } from '#core';
import { route } from '../platform/http.js';
import { createOrder } from './createOrder.js';
import { finishOrder } from './finishOrder.js';
import { clearPayeeFailures, erasePaymentsOf } from './parties.js';
import { createPaypalClient } from './paypalClient.js';
import { asOutage } from './refusals.js';
import { registerReturnPages } from './returnPages.js';
import { showPayment } from './views.js';
import { readBackDoubts, readBackEverything } from './watch.js';

const roles = ['passenger'];
const EVERY_MINUTE = '* * * * *';
const limit = { max: 60, window: MINUTE };

export function registerPayments(app, context) {
  const { settings, jobs, log } = context;
  context.paypal = settings.paypal && createPaypalClient(settings.paypal);
  context.readBacks = new Map();
  app.addHook('onClose', () => Promise.all(context.readBacks.values()));
  if (context.paypal) {
    jobs.hourly('read orders back', (job) => readBackEverything(context, job));
    jobs.add('read doubtful orders back', EVERY_MINUTE, (job) => readBackDoubts(context, job));
  }

  app.post(
    '/payments/paypal/order',
    route({ roles, limit, body: orderBody, reply: orderReply }),
    ({ user, body }) =>
      createOrder(context, user, body.quoteId).catch((error) => {
        throw asOutage(log, error);
      }),
  );
  for (const action of ['capture', 'cancel']) {
    app.post(
      `/payments/paypal/order/:id/${action}`,
      route({ roles, limit, reply: orderOutcomeReply }),
      async ({ user, params: { id } }) => {
        const cancelled = action === 'cancel';
        const { payment, refusal } = await finishOrder(context, user, id, { cancelled });
        if (refusal) throw refusal;
        const { status, checking } = showPayment(payment);
        return { id, status, checking };
      },
    );
  }
  registerReturnPages(app, context);
  context.hooks.deleted.push((trx, { id }) => erasePaymentsOf(trx, id));
  context.hooks.paypalIdChanged.push((trx, id) => clearPayeeFailures(context, trx, id));
}
