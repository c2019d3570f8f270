import { z } from 'zod';
import {
  awaitsPayer,
  formatPrice,
  id,
  inLanguage,
  MINUTE,
  PAYPAL_CANCEL_PATH,
  PAYPAL_RETURN_PATH,
  returnPageWords,
  say,
  spoken,
} from '#core';
import { describeError, notFound } from '../platform/errors.js';
import { ANYONE, route } from '../platform/http.js';
import { languageOf } from '../platform/languageOf.js';
import { finishOrder } from './finishOrder.js';
import { sendPage } from './page.js';
import { refusalOf } from './refusals.js';
import { showPayment } from './views.js';

/** PayPal adds the order's id as `token`. */
const pageAddress = z.object({ token: id.optional().catch(undefined) });

const unconfirmed = (reason) => ({ title: say('Payment not confirmed'), message: `${reason}.` });

const send = (reply, { title, message, cause, ...page }) =>
  sendPage(reply, {
    brand: 'Private Driver',
    title,
    lines: [message, cause, say('You can close this page and go back to the app.')],
    ...page,
  });

function outcomePage({ payment, refusal }) {
  const shown = showPayment(payment);
  // A payment that cannot be made must not read as due.
  const hindrance = refusal ?? (payment.obstacle && refusalOf(payment.obstacle));
  const isHindered = hindrance && awaitsPayer(shown);
  return {
    ...(isHindered ? unconfirmed(spoken(hindrance.words)) : returnPageWords(shown)),
    cause:
      refusal &&
      shown.checking &&
      say('PayPal is not answering just now. Reload this page in a moment.'),
    amount: formatPrice(payment.amountCents),
    // A browser that blocks new tabs has come here in the app's own tab.
    link: {
      label: say('Open the booking in this browser'),
      url: `/app/requests/${payment.requestId}`,
    },
  };
}

function errorHandler(error, request, reply) {
  const language = languageOf(request);
  const { status, body } = describeError(error, request.log, language);
  return inLanguage(language, () => send(reply.code(status), unconfirmed(body.message)));
}

/** The pages to which PayPal sends the payer back. They finish the payment without the app. */
export function registerReturnPages(app, context) {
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
      const outcome = await finishOrder(context, null, token, { cancelled });
      reply.code(outcome.refusal?.status ?? 200);
      return inLanguage(outcome.payment.payerLanguage, () => send(reply, outcomePage(outcome)));
    });
  }
}
