export { requireProvedAddress } from './address.js';
export { deleteAccount, restoreAccount } from './management.js';
export { createAdmin, hashPassword } from './passwords.js';
export { registerAccounts } from './routes.js';
export { authenticate, endSessions, lockUser, refuseSuspended, startSession } from './sessions.js';
export { isActive, lockAccount, openAccount, updateUser, userByEmail, userById } from './users.js';
