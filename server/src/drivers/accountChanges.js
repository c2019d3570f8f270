import { sql } from 'kysely';
import { removeFilesOf } from '../platform/files/index.js';
import { findInviter, newInviteCode } from './invites.js';
import { refreshQueue } from './queue.js';
import { updateProfile } from './records.js';

// What becomes of a driver's profile when their account changes.

/** An invite code that names nobody is ignored: a stale link must not stop a sign-up. */
async function open(_context, trx, { id }, inviteCode) {
  const inviter = inviteCode ? await findInviter(trx, inviteCode) : null;
  await trx
    .insertInto('driverProfiles')
    .values({ userId: id, inviteCode: newInviteCode(), invitedBy: inviter?.userId })
    .execute();
}

const suspend = (_context, trx, { id }) =>
  updateProfile(trx, id, {
    status: 'suspended',
    statusBeforeSuspension: sql.ref('status'),
    waitingSince: null,
  });

async function restore(context, trx, { id }) {
  await updateProfile(trx, id, {
    status: sql.ref('statusBeforeSuspension'),
    statusBeforeSuspension: null,
  });
  await refreshQueue(context, trx, id);
}

/** A blank profile stays, for the quotes that remain to point to. */
async function erase(_context, trx, { id }) {
  await removeFilesOf(trx, id);
  for (const table of ['vehicles', 'serviceAreas']) {
    await trx.deleteFrom(table).where('driverId', '=', id).execute();
  }
  await updateProfile(trx, id, {
    photoFileId: null,
    notes: '',
    paypalId: null,
    status: 'draft',
    statusReason: null,
    waitingSince: null,
    ratingSum: 0,
    ratingCount: 0,
    recommendations: 0,
    invitedBy: null,
    inviteCode: newInviteCode(),
  });
}

export function followAccounts(context) {
  const steps = { roleChosen: open, suspended: suspend, restored: restore, deleted: erase };
  for (const [moment, step] of Object.entries(steps)) {
    context.hooks[moment].push((trx, user, ...details) =>
      user.role === 'driver' ? step(context, trx, user, ...details) : null,
    );
  }
}
