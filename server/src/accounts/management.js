import { managedUserReply, pageOf, phrase, reasonBody, userSearchQuery } from '#core';
import { isoTime } from '../platform/clock.js';
import { dropDeletedCopies, lockRows, transact } from '../platform/database/index.js';
import { conflict, notFound } from '../platform/errors.js';
import { runHooks } from '../platform/hooks.js';
import { route, SIGNED_IN } from '../platform/http.js';
import { readPage } from '../platform/paging.js';
import { matching } from './searchWords.js';
import { lockUser } from './sessions.js';
import { markDeleted, markRestored, markSuspended } from './suspension.js';
import { isActive, lockAccount, showUser } from './users.js';

// Finding, suspending, restoring and deleting accounts. The other modules do their part through
// hooks, in the same transaction.

const showManaged = (user) => ({
  ...showUser(user),
  suspendedAt: isoTime(user.suspendedAt),
  suspensionReason: user.suspensionReason,
});

async function findUsers({ db }, { q, cursor }) {
  const users = db
    .selectFrom(await matching(db, q))
    .selectAll()
    .where('deletedAt', 'is', null);
  const { rows, nextCursor } = await readPage(users, {
    cursor,
    keys: { seq: 'number' },
  });
  return { items: rows.map(showManaged), nextCursor };
}

const manage = ({ db }, userId, change) =>
  transact(db, async (trx) => {
    const before = await lockAccount(trx, userId);
    if (!before) throw notFound('account');
    return showManaged(await change(trx, before));
  });

/** Holds the active administrators' rows, so that two cannot remove themselves or each other at once. */
async function keepAnAdministrator(trx, leaving) {
  if (leaving.role !== 'admin') return;
  const admins = await trx
    .selectFrom('users')
    .select(['id', 'suspendedAt', 'deletedAt'])
    .where('role', '=', 'admin')
    .orderBy('seq')
    .$call(lockRows(trx))
    .execute();
  if (admins.some((admin) => admin.id !== leaving.id && isActive(admin))) return;
  throw conflict('last_admin', phrase('This is the only administrator. Create another one first'));
}

/** Suspending again only changes the reason. */
function suspend(context, caller, userId, { reason }) {
  if (caller.id === userId)
    throw conflict('own_account', phrase('You cannot suspend your own account'));
  return manage(context, userId, async (trx, before) => {
    await keepAnAdministrator(trx, before);
    const user = await markSuspended(context, trx, userId, reason);
    if (isActive(before)) await runHooks(context.hooks.suspended, trx, user, before);
    return user;
  });
}

export const restoreAccount = (context, userId) =>
  manage(context, userId, async (trx, before) => {
    if (isActive(before)) return before;
    const user = await markRestored(context, trx, userId);
    await runHooks(context.hooks.restored, trx, user, before);
    return user;
  });

export async function deleteAccount(context, userId) {
  const { db, log } = context;
  const { user, before } = await transact(db, async (trx) => {
    const before = await lockUser(trx, userId);
    await keepAnAdministrator(trx, before);
    const user = await markDeleted(context, trx, before);
    await runHooks(context.hooks.deleted, trx, user, before);
    // Last, since the hooks may have waited for a booking that queued mail about this user.
    await context.outbox.discardFor(trx, before);
    return { user, before };
  });
  // The account is gone whether or not these work.
  for (const tidy of [
    () => runHooks(context.hooks.afterDeletion, db, user),
    () => context.outbox.eraseSaved(before),
    () => dropDeletedCopies(db),
  ]) {
    await tidy().catch((err) => log.warn({ err }, 'Could not tidy up after a deletion'));
  }
}

export function registerManagement(app, context) {
  app.delete('/me', route({ roles: SIGNED_IN }), ({ user }) => deleteAccount(context, user.id));

  const roles = ['admin'];
  app.get(
    '/admin/users',
    route({ roles, query: userSearchQuery, reply: pageOf(managedUserReply) }),
    ({ query }) => findUsers(context, query),
  );
  app.post(
    '/admin/users/:userId/suspend',
    route({ roles, body: reasonBody, reply: managedUserReply }),
    ({ user, params, body }) => suspend(context, user, params.userId, body),
  );
  app.post(
    '/admin/users/:userId/restore',
    route({ roles, reply: managedUserReply }),
    ({ params }) => restoreAccount(context, params.userId),
  );
}
