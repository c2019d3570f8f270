export { sendPage } from './page.js';
export { openPayment, paymentOf } from './records.js';
export { registerPayments } from './routes.js';
export { readBackSoon } from './watch.js';
