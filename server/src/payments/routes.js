import { MINUTE, orderBody, orderOutcomeReply, orderReply } from '#core';
import { route } from '../platform/http.js';
import { createOrder } from './createOrder.js';
import { finishOrder } from './finishOrder.js';
import { createPaypalClient } from './paypalClient.js';
import { erasePaymentsOf } from './records.js';
import { reportOutage } from './refusals.js';
import { registerReturnPages } from './returnPages.js';
import { readBackEverything } from './watch.js';

const roles = ['passenger'];
const limit = { max: 60, window: MINUTE };

export function registerPayments(app, context) {
  const { settings, jobs, log } = context;
  context.paypal = settings.paypal && createPaypalClient(settings.paypal);
  context.readBacks = new Map();
  app.addHook('onClose', () => Promise.all(context.readBacks.values()));
  if (context.paypal) jobs.hourly('read orders back', (job) => readBackEverything(context, job));

  app.post(
    '/payments/paypal/order',
    route({ roles, limit, body: orderBody, reply: orderReply }),
    ({ user, body }) => createOrder(context, user, body.quoteId).catch(reportOutage(log)),
  );
  for (const action of ['capture', 'cancel']) {
    app.post(
      `/payments/paypal/order/:id/${action}`,
      route({ roles, limit, reply: orderOutcomeReply }),
      ({ user, params: { id } }) =>
        finishOrder(context, user, id, { cancelled: action === 'cancel' }).then(
          ({ status }) => ({ id, status }),
          reportOutage(log),
        ),
    );
  }
  registerReturnPages(app, context);
  context.hooks.deleted.push((trx, { id }) => erasePaymentsOf(trx, id));
}
