import { hash, verify } from '@node-rs/argon2';
import { MINUTE, phrase } from '#core';
import { transact } from '../platform/database/index.js';
import { ApiError, badField, conflict, notSignedIn } from '../platform/errors.js';
import {
  cameFromRecentCode,
  digest,
  endSessions,
  lockCaller,
  lockUser,
  startSession,
} from './sessions.js';
import { insertUser, openAccount, updateUser, userByEmail, userById } from './users.js';

const WRONG_PASSWORDS = {
  max: 20,
  window: 15 * MINUTE,
  message: phrase(
    'Too many wrong passwords. Try again in 15 minutes, or sign in with an e-mail code',
  ),
};
/** For this long after signing in by code, a forgotten password can be replaced. */
const RESET_TIME = 15 * MINUTE;
const TAKEN = phrase('An account with this e-mail address already exists. Sign in instead');
const NEED_CURRENT = phrase(
  'Enter your current password. If you forgot it, sign in again with an e-mail code',
);
const wrongLogIn = () =>
  new ApiError(401, 'wrong_password', phrase('Wrong e-mail address or password'));

export const wrongPasswordsKey = (email) => `password:${digest(email)}`;

// The library's default is argon2id. Keyboards encode accents in two ways, hence the normalising.
export const hashPassword = (password) => hash(password.normalize('NFKC'));

/** Each try is counted before it is checked, so that parallel guesses cannot pass the limit. */
async function passwordMatches({ db, limits }, { email, passwordHash }, password) {
  await limits.spend(db, wrongPasswordsKey(email), WRONG_PASSWORDS);
  const matches = passwordHash && (await verify(passwordHash, password.normalize('NFKC')));
  if (matches) await limits.forget(db, wrongPasswordsKey(email));
  return matches;
}

export async function signUp(context, { password, inviteCode, ...fields }, locale) {
  const passwordHash = await hashPassword(password);
  return transact(context.db, async (trx) => {
    const user = await openAccount(context, trx, { ...fields, locale, passwordHash }, inviteCode);
    if (!user) throw conflict('email_taken', TAKEN, { email: TAKEN });
    return startSession(context, trx, user);
  });
}

export async function logIn(context, { email, password }) {
  const found = await userByEmail(context.db, email).executeTakeFirst();
  if (!(await passwordMatches(context, found ?? { email }, password))) throw wrongLogIn();
  return transact(context.db, async (trx) => {
    // The password may have been changed or cleared while it was being checked.
    const user = await lockUser(trx, found.id);
    if (user.passwordHash !== found.passwordHash) throw wrongLogIn();
    return startSession(context, trx, user);
  });
}

/** Sets a password, ends every token and gives a new one. */
export async function changePassword(context, caller, { currentPassword, password }) {
  const found = await userById(context.db, caller.id).executeTakeFirstOrThrow(notSignedIn);
  if (found.passwordHash && !(await cameFromRecentCode(context, caller, RESET_TIME))) {
    if (!currentPassword) throw badField('currentPassword', NEED_CURRENT);
    if (!(await passwordMatches(context, found, currentPassword))) {
      throw badField('currentPassword', phrase('This is not your current password'));
    }
  }
  const passwordHash = await hashPassword(password);
  return transact(context.db, async (trx) => {
    await lockCaller(trx, caller);
    await endSessions(context, trx, caller.id);
    return startSession(context, trx, await updateUser(trx, caller.id, { passwordHash }));
  });
}

/** Makes an administrator, or gives one a new password. Null when the address has another role. */
export async function createAdmin(context, { email, password }) {
  const passwordHash = await hashPassword(password);
  return transact(context.db, async (trx) => {
    const fields = { email, passwordHash, emailProved: 1 };
    const existing = await userByEmail(trx, email).executeTakeFirst();
    if (!existing) {
      return insertUser(context, trx, { ...fields, role: 'admin', displayName: 'Administrator' });
    }
    if (existing.role !== 'admin') return null;
    await trx.deleteFrom('sessions').where('userId', '=', existing.id).execute();
    return updateUser(trx, existing.id, fields);
  });
}
