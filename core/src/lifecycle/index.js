export * from './quotes.js';
export * from './requests.js';
