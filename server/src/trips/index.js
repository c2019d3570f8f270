export { confirmQuote } from './confirmQuote.js';
export { acceptQuote } from './moveQuote.js';
export { registerTrips } from './routes.js';
export { sendQuote } from './sendQuote.js';
export { sendRequest } from './sendRequest.js';
