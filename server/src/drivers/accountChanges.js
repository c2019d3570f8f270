import { isAnotherName, phrase } from '#core';
import { badField } from '../platform/errors.js';
import { discardFilesOf } from '../platform/files/index.js';
import { forgetChanges, noteChange } from './changes.js';
import { uncheckDocuments } from './documents.js';
import { announceAvailability } from './events.js';
import { findInviter, newInviteCode } from './invites.js';
import { refreshQueue } from './queue.js';
import { findDriver, updateProfile } from './records.js';

// What becomes of a driver's profile when their account changes.

/** An invite code that names nobody is ignored: a stale link must not stop a sign-up. */
async function open(_context, trx, { id }, inviteCode) {
  const inviter = inviteCode ? await findInviter(trx, inviteCode) : null;
  await trx
    .insertInto('driverProfiles')
    .values({ userId: id, inviteCode: newInviteCode(), invitedBy: inviter?.userId })
    .execute();
}

async function edit(context, trx, { id, displayName, phone }, before) {
  if (before.role !== 'driver') return;
  if (phone !== before.phone) {
    if (!phone && (await findDriver(trx, id)).status === 'approved') {
      throw badField('phone', phrase('Keep a phone number, so that passengers can reach you'));
    }
    await noteChange(trx, id, 'phone', { earlier: before.phone });
  }
  if (isAnotherName(before.displayName, displayName)) {
    await noteChange(trx, id, 'displayName', { earlier: before.displayName });
    await uncheckDocuments(context, trx, { driverId: id, vehicleId: null });
  }
}

async function suspend(context, trx, { id }) {
  const { status } = await findDriver(trx, id);
  await updateProfile(trx, id, {
    status: 'suspended',
    statusBeforeSuspension: status,
    waitingSince: null,
  });
  if (status === 'approved') await announceAvailability(context, trx, id, false);
}

async function restore(context, trx, { id }) {
  const { statusBeforeSuspension: status } = await findDriver(trx, id);
  await updateProfile(trx, id, { status, statusBeforeSuspension: null });
  if (status === 'approved') await announceAvailability(context, trx, id, true);
  await refreshQueue(context, trx, id);
}

/** A blank profile stays, for the quotes that remain to point to. */
async function erase(context, trx, { id }) {
  await announceAvailability(context, trx, id, false);
  await discardFilesOf(trx, id);
  await forgetChanges(trx, id);
  for (const table of ['documents', 'vehicles', 'serviceAreas']) {
    await trx.deleteFrom(table).where('driverId', '=', id).execute();
  }
  await updateProfile(trx, id, {
    photoFileId: null,
    notes: '',
    paypalId: null,
    basePlaceId: null,
    languages: '',
    earlierReason: null,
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
  const steps = {
    roleChosen: open,
    accountEdited: edit,
    suspended: suspend,
    restored: restore,
    deleted: erase,
  };
  for (const [moment, step] of Object.entries(steps)) {
    context.hooks[moment].push((trx, user, ...details) =>
      user.role === 'driver' ? step(context, trx, user, ...details) : null,
    );
  }
}
