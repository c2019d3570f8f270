import { randomUUID } from 'node:crypto';
import { isoTime } from '../platform/clock.js';
import { lockRows } from '../platform/database/index.js';
import { notSignedIn } from '../platform/errors.js';

export const DELETED_NAME = 'Deleted user';

/** A user's row as `userReply`. */
export const showUser = (user) => ({
  id: user.id,
  role: user.role,
  email: user.email,
  phone: user.phone,
  displayName: user.displayName,
  kind: user.kind,
  hasPassword: user.passwordHash !== null,
  createdAt: isoTime(user.createdAt),
});

/** Whether a user is neither suspended nor deleted. */
export const isActive = ({ suspendedAt, deletedAt }) => suspendedAt === null && deletedAt === null;

export const userByEmail = (executor, email) =>
  executor.selectFrom('users').selectAll().where('email', '=', email);

export const userById = (executor, id) =>
  executor.selectFrom('users').selectAll().where('id', '=', id).where('deletedAt', 'is', null);

/** The caller's row, held against suspension, deletion and other edits until `trx` ends. */
export const lockUser = (trx, id) =>
  userById(trx, id).$call(lockRows(trx)).executeTakeFirstOrThrow(notSignedIn);

/** The new user's row, or undefined when the address is taken. */
export const insertUser = ({ clock }, executor, fields) =>
  executor
    .insertInto('users')
    .values({ id: randomUUID(), kind: 'private', createdAt: clock.now(), ...fields })
    .onConflict((clash) => clash.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();

export const updateUser = (executor, id, changes) =>
  executor.updateTable('users').set(changes).where('id', '=', id).returningAll().executeTakeFirst();
