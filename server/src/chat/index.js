export { registerChat } from './routes.js';
