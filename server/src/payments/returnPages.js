import { z } from 'zod';
import { formatPrice, id, MINUTE, PAYPAL_CANCEL_PATH, PAYPAL_RETURN_PATH } from '#core';
import { describeError, notFound } from '../platform/errors.js';
import { ANYONE, route } from '../platform/http.js';
import { finishOrder } from './finishOrder.js';
import { sendPage } from './page.js';
import { reportOutage } from './refusals.js';

/** PayPal adds the order's id as `token`. */
const pageAddress = z.object({ token: id.optional().catch(undefined) });
const brand = 'Private Driver';
const GO_BACK = 'You can close this page and go back to the app.';

const OUTCOMES = {
  paid: ['Payment received', 'Your trip is paid.'],
  refunded: ['Payment refunded', 'The driver has sent this payment back.'],
  processing: ['Payment under way', 'PayPal is still processing it, so do not pay again.'],
  pending: ['Not paid yet', 'Your booking holds, and you can pay from your request.'],
  cancelled: ['Payment cancelled', 'Nothing was paid. Your booking holds, and you can try again.'],
  declined: ['Payment failed', 'PayPal declined it. Your booking holds, and you can try again.'],
  payee: ['Payment failed', 'PayPal cannot pay this driver. Ask them to check their PayPal ID.'],
};

function outcomeOf({ status, problem, processing }) {
  if (processing) return OUTCOMES.processing;
  return OUTCOMES[status === 'failed' ? problem : status];
}

/** The pages to which PayPal sends the payer back. They finish the payment without the app. */
export function registerReturnPages(app, context) {
  const errorHandler = (error, request, reply) => {
    const { status, body } = describeError(error, request.log);
    const lines = [`${body.message}.`, GO_BACK];
    return sendPage(reply.code(status), { brand, title: 'Payment not confirmed', lines });
  };

  for (const path of [PAYPAL_RETURN_PATH, PAYPAL_CANCEL_PATH]) {
    const options = route({
      roles: ANYONE,
      query: pageAddress,
      produces: ['text/html'],
      limit: { max: 120, window: MINUTE },
    });
    app.get(path, { ...options, errorHandler }, async ({ query: { token } }, reply) => {
      if (!token) throw notFound('payment');
      const cancelled = path === PAYPAL_CANCEL_PATH;
      const payment = await finishOrder(context, null, token, { cancelled }).catch(
        reportOutage(context.log),
      );
      const [title, line] = outcomeOf(payment);
      const amount = formatPrice(payment.amountCents);
      // A browser that blocks new tabs has come here in the app's own tab.
      const link = {
        label: 'Open the booking in this browser',
        url: `/app/requests/${payment.requestId}`,
      };
      return sendPage(reply, { brand, title, amount, lines: [line, GO_BACK], link });
    });
  }
}
