export { createAdmin } from './passwords.js';
export { registerAccounts } from './routes.js';
export { authenticate } from './sessions.js';
export { markDeleted, markRestored, markSuspended } from './standing.js';
export { isActive, lockUser, showUser, userById } from './users.js';
