export { messages as en } from './en.js';
export { messages as it } from './it.js';
