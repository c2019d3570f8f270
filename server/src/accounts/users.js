import { randomUUID } from 'node:crypto';
import { isoTime } from '../platform/clock.js';
import { lockRows } from '../platform/database/index.js';
import { runHooks } from '../platform/hooks.js';
import { indexUser } from './searchWords.js';

/** A user's row as `userReply`. */
export const showUser = (user) => ({
  id: user.id,
  role: user.role,
  email: user.email,
  phone: user.phone,
  displayName: user.displayName,
  kind: user.kind,
  hasPassword: user.passwordHash !== null,
  emailProved: Boolean(user.emailProved),
  locale: user.locale,
  mailNotices: Boolean(user.mailNotices),
  createdAt: isoTime(user.createdAt),
});

/** Whether a user is neither suspended nor deleted. */
export const isActive = ({ suspendedAt, deletedAt }) => suspendedAt === null && deletedAt === null;

export const userByEmail = (executor, email) =>
  executor.selectFrom('users').selectAll().where('email', '=', email);

export const userById = (executor, id) =>
  executor.selectFrom('users').selectAll().where('id', '=', id).where('deletedAt', 'is', null);

/** A user's row, if there is one, held against suspension, deletion and edits until `trx` ends. */
export const lockAccount = (trx, id) => userById(trx, id).$call(lockRows(trx)).executeTakeFirst();

/** The new user's row, or undefined when the address is taken. */
export async function insertUser({ clock }, executor, fields) {
  const user = await executor
    .insertInto('users')
    .values({ id: randomUUID(), kind: 'private', createdAt: clock.now(), ...fields })
    .onConflict((clash) => clash.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (user) await indexUser(executor, user);
  return user;
}

/** `insertUser`, and then what the other modules keep for a user of that role. */
export async function openAccount(context, trx, fields, inviteCode) {
  const user = await insertUser(context, trx, fields);
  if (user?.role) await runHooks(context.hooks.roleChosen, trx, user, inviteCode);
  return user;
}

export async function updateUser(executor, id, changes) {
  const user = await executor
    .updateTable('users')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await indexUser(executor, user);
  return user;
}
