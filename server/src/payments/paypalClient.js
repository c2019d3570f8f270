import { decimalPrice, isMerchantId } from '#core';
import { transportTo } from './paypalTransport.js';

const WHOLE_ORDER = 'return=representation';
const TOKEN_MARGIN_SECONDS = 60;

/** PayPal gave no usable answer, so a write may or may not have happened. */
export class PaypalUnavailable extends Error {}

/** PayPal said no, and did nothing. `issue` is its code for the reason. */
export class PaypalRefusal extends Error {
  constructor(status, issue) {
    super(`PayPal refused with ${status} ${issue}`);
    this.status = status;
    this.issue = issue;
  }
}

// The SDK's errors hold the request with its credentials, so they are never passed on or logged.
function translate({ statusCode, result, request, message }) {
  const aboutAnOrder = request?.url.includes('/checkout/orders');
  if (aboutAnOrder && [400, 403, 404, 422].includes(statusCode)) {
    return new PaypalRefusal(statusCode, result?.details?.[0]?.issue ?? result?.name ?? 'UNKNOWN');
  }
  return new PaypalUnavailable(statusCode ? `PayPal answered ${statusCode}` : message);
}

function summarise({ id, status, links = [], purchaseUnits = [] }) {
  const link = (rel) => links.find((candidate) => candidate.rel === rel)?.href;
  return {
    id,
    status,
    approvalUrl: link('payer-action') ?? link('approve'),
    captures: purchaseUnits.flatMap((unit) => unit.payments?.captures ?? []),
  };
}

/** The Orders v2 calls of Pay Now. Each gives `{id, status, approvalUrl, captures}`. */
export function createPaypalClient({ clientId, clientSecret, baseUrl, timeoutMs }) {
  let connection;
  const capturesUnderWay = new Map();

  // The SDK takes half a second and 30 MB to load, which a server that takes no payment saves.
  async function connect() {
    const { Client, OrdersController } = await import('@paypal/paypal-server-sdk');
    return new OrdersController(
      new Client({
        clientCredentialsAuthCredentials: {
          oAuthClientId: clientId,
          oAuthClientSecret: clientSecret,
          oAuthClockSkew: TOKEN_MARGIN_SECONDS,
        },
        unstable_httpClientOptions: { adapter: transportTo(baseUrl, timeoutMs) },
      }),
    );
  }

  async function call(operation, options, mayRenewToken = true) {
    const orders = await (connection ??= connect());
    try {
      return summarise((await orders[operation](options)).result);
    } catch (cause) {
      const error = translate(cause);
      // The SDK keeps a refused token, and even a failed attempt to get one, for good.
      if (error instanceof PaypalUnavailable) connection = undefined;
      if (cause.statusCode === 401 && mayRenewToken) return call(operation, options, false);
      throw error;
    }
  }

  return {
    createOrder: ({ key, invoiceId, amountCents, payee, description, returnUrl, cancelUrl }) =>
      call('createOrder', {
        paypalRequestId: key,
        prefer: WHOLE_ORDER,
        body: {
          intent: 'CAPTURE',
          purchaseUnits: [
            {
              invoiceId,
              description,
              amount: { currencyCode: 'EUR', value: decimalPrice(amountCents) },
              payee: isMerchantId(payee) ? { merchantId: payee } : { emailAddress: payee },
            },
          ],
          paymentSource: {
            paypal: {
              experienceContext: {
                returnUrl,
                cancelUrl,
                shippingPreference: 'NO_SHIPPING',
                userAction: 'PAY_NOW',
                paymentMethodPreference: 'IMMEDIATE_PAYMENT_REQUIRED',
              },
            },
          },
        },
      }),

    /** Null for an order that PayPal no longer has. */
    readOrder: (id) =>
      call('getOrder', { id }).catch((error) => {
        if (error.status === 404) return null;
        throw new PaypalUnavailable(error.message, { cause: error });
      }),

    /** The app and the return page often ask at the same moment, and then share one call. */
    captureOrder(id, key) {
      if (!capturesUnderWay.has(key)) {
        const options = { id, paypalRequestId: key, prefer: WHOLE_ORDER, body: {} };
        const capture = call('captureOrder', options).finally(() => capturesUnderWay.delete(key));
        capturesUnderWay.set(key, capture);
      }
      return capturesUnderWay.get(key);
    },
  };
}
