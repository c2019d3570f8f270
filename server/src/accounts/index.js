export { createAdmin } from './passwords.js';
export { registerAccounts } from './routes.js';
export { authenticate, refuseSuspended } from './sessions.js';
export { isActive, lockAccount, lockUser, showUser, userById } from './users.js';
