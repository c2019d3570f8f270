export * from './actions.js';
export * from './holds.js';
export * from './lines.js';
export * from './quotes.js';
export * from './requests.js';
