export { eraseMessagesOf } from './messages.js';
export { registerChat } from './routes.js';
