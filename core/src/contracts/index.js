export * from './accounts.js';
export * from './chat.js';
export * from './drivers.js';
export * from './events.js';
export { errorReply, id, pageOf, pageQuery } from './fields.js';
export * from './payments.js';
export * from './quotes.js';
export * from './requests.js';
export * from './savedPlaces.js';
