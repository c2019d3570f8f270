export { checkPaypalKeys } from './checkKeys.js';
export { sendPage } from './page.js';
export { openPayment, paymentOf, paymentsOf } from './records.js';
export { registerPayments } from './routes.js';
export { readBackSoon } from './watch.js';
