export { deleteAccount, restoreAccount } from './management.js';
export { createAdmin, hashPassword } from './passwords.js';
export { registerAccounts } from './routes.js';
export { authenticate, endSessions, refuseSuspended, startSession } from './sessions.js';
export {
  isActive,
  lockAccount,
  lockUser,
  openAccount,
  updateUser,
  userByEmail,
  userById,
} from './users.js';
