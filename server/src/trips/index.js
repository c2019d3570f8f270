export { confirmQuote } from './confirmQuote.js';
export { hasStatus, STATUS_COLUMNS, unreadCount } from './fragments.js';
export { acceptQuote } from './moveQuote.js';
export { registerTrips } from './routes.js';
export { englishTitle, HEADING_COLUMNS, headingOf, tripOf } from './rows.js';
export { sendQuote } from './sendQuote.js';
export { sendRequest } from './sendRequest.js';
