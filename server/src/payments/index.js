export { centsOf } from './amounts.js';
export { checkPaypalKeys } from './checkKeys.js';
export { sendPage } from './page.js';
export { openPayment } from './records.js';
export { registerPayments } from './routes.js';
export { paymentOf, paymentsOf } from './views.js';
export { readBackSoon } from './watch.js';
