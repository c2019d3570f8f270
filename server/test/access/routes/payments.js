import { ANYONE, ITS_PASSENGER } from '../callers.js';

export default [
  [
    'POST /payments/paypal/order',
    ITS_PASSENGER,
    '',
    async (scene) => ({ quoteId: (await scene.bookedQuote()).id }),
  ],
  ['POST /payments/paypal/order/:id/capture', ITS_PASSENGER, 'order'],
  ['POST /payments/paypal/order/:id/cancel', ITS_PASSENGER, 'order'],
  ['GET /payments/paypal/return', ANYONE, 'order'],
  ['GET /payments/paypal/cancel', ANYONE, 'order'],
];
