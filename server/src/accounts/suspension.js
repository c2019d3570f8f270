import { DELETED_NAME } from '#core';
import { endSessions } from './sessions.js';
import { updateUser } from './users.js';

// The account's own part of suspension and deletion. Call these first in the transaction: the
// user's row is what a request or quote being sent at the same moment contends on.

/** The tokens stay stored, to answer with the reason, until `markRestored` ends them. */
export function markSuspended({ clock, realtime }, trx, userId, reason) {
  realtime.disconnect(trx, userId);
  return updateUser(trx, userId, { suspendedAt: clock.now(), suspensionReason: reason });
}

export async function markRestored(context, trx, userId) {
  await endSessions(context, trx, userId);
  return updateUser(trx, userId, { suspendedAt: null, suspensionReason: null });
}

/** Leaves a row named "Deleted user" for quotes and bookings to point to. `user` is its row. */
export async function markDeleted(context, trx, user) {
  const deleted = await updateUser(trx, user.id, {
    email: null,
    passwordHash: null,
    phone: null,
    displayName: DELETED_NAME,
    deletedAt: context.clock.now(),
  });
  await endSessions(context, trx, user.id);
  await trx.deleteFrom('signInCodes').where('email', '=', user.email).execute();
  await trx.deleteFrom('addressCodes').where('userId', '=', user.id).execute();
  return deleted;
}
