import { phrase, profilePartName } from '#core';
import { conflict } from '../platform/errors.js';
import { runHooks } from '../platform/hooks.js';
import { forgetChanges } from './changes.js';
import { findDocument } from './documents.js';
import { announceAvailability, tellDriver } from './events.js';
import { changeProfile } from './profile.js';
import { refreshQueue } from './queue.js';
import { onDriver, updateProfile } from './records.js';
import { readOwnProfile, readProfileForReview } from './views.js';

const UNDECIDABLE = {
  draft: phrase('This driver has not submitted their profile yet'),
  rejected: phrase('This driver was rejected, and has not submitted again'),
  suspended: phrase('This driver is suspended. Restore the account first'),
};

function refuseIncomplete({ missing }) {
  if (!missing.length) return;
  const keys = missing.map(({ key }) => key);
  const isMissing = (key) => phrase('{part} is missing', { part: () => profilePartName(key) });
  throw conflict(
    'incomplete',
    phrase('Still missing: {parts}', { parts: () => keys.map(profilePartName).join(', ') }),
    Object.fromEntries(keys.map((key) => [key, isMissing(key)])),
  );
}

/** A decision holds only for what the administrator saw, as far as the call says what that was. */
function refuseUnseen({ revision, documents }, seen) {
  if (seen.documentIds && documents?.some(({ id }) => !seen.documentIds.includes(id))) {
    const words = phrase('The driver has just changed a document. Check them again');
    throw conflict('documents_changed', words);
  }
  if ((seen.revision ?? revision) !== revision) {
    const words = phrase('The driver has just changed their profile. Check it again');
    throw conflict('profile_changed', words);
  }
}

const updateDocuments = (trx, match, changes) =>
  trx
    .updateTable('documents')
    .set(changes)
    .where((eb) => eb.and(match))
    .execute();

export const submitForReview = (context, driverId) =>
  changeProfile(context, driverId, async (trx) => {
    const profile = await readOwnProfile(context, trx, driverId);
    if (profile.status === 'approved') {
      throw conflict('wrong_state', phrase('You are already approved'));
    }
    refuseIncomplete(profile);
    await updateProfile(trx, driverId, {
      status: 'pending',
      statusReason: null,
      earlierReason: profile.statusReason ?? profile.earlierReason,
    });
    await refreshQueue(context, trx, driverId);
  });

/** Runs an administrator's decision on a pending or approved driver, and tells the driver. */
const decide = (context, driverId, decision) =>
  onDriver(context, driverId, async (trx, { status }) => {
    if (status in UNDECIDABLE) throw conflict('wrong_state', UNDECIDABLE[status]);
    await decision(trx, status);
    await updateProfile(trx, driverId, { earlierReason: null });
    await forgetChanges(trx, driverId);
    await refreshQueue(context, trx, driverId);

    const profile = await readProfileForReview(context, trx, driverId);
    if (profile.available !== (status === 'approved')) {
      await announceAvailability(context, trx, driverId, profile.available);
    }
    tellDriver(context, trx, profile, 'profile');
    return profile;
  });

/**
 * Verifies every document that was not refused. For a driver who is already approved, it accepts
 * their changes.
 */
export const approveDriver = (context, driverId, seen = {}) =>
  decide(context, driverId, async (trx, status) => {
    const { hooks } = context;
    // A driver can still edit, and may have removed or replaced something since submitting.
    const profile = await readProfileForReview(context, trx, driverId);
    if (status === 'pending') refuseIncomplete(profile);
    refuseUnseen(profile, seen);
    await updateDocuments(trx, { driverId, refusalReason: null }, { verified: 1 });
    await runHooks(hooks.papersChanged, trx, driverId);
    if (status === 'approved') return;

    await updateProfile(trx, driverId, { status: 'approved', everApproved: 1 });
    await runHooks(hooks.driverApproved, trx, driverId);
    await runHooks(hooks.driverDecided, trx, driverId, { outcome: 'approved' });
  });

/** An approved driver can be rejected too, which ends their trips as a suspension does. */
export const rejectDriver = (context, driverId, { reason }) =>
  decide(context, driverId, async (trx, status) => {
    const { hooks } = context;
    await updateProfile(trx, driverId, { status: 'rejected', statusReason: reason });
    if (status === 'approved') await runHooks(hooks.driverRejected, trx, driverId);
    await runHooks(hooks.driverDecided, trx, driverId, { outcome: 'rejected', reason });
  });

/** Runs `decision(trx, driver, document)` on one document, and gives it as it then stands. */
async function decideOnDocument(context, id, seen, decision) {
  const { driverId } = await findDocument(context.db, id);
  return onDriver(context, driverId, async (trx, driver) => {
    refuseUnseen(driver, seen);
    await decision(trx, driver, await findDocument(trx, id));
    await runHooks(context.hooks.papersChanged, trx, driverId);
    const waits = await refreshQueue(context, trx, driverId);
    if (driver.status === 'approved' && !waits) await forgetChanges(trx, driverId);
    tellDriver(context, trx, driver, 'profile');
    return findDocument(trx, id);
  });
}

export const verifyDocument = (context, id, seen) =>
  decideOnDocument(context, id, seen, (trx) =>
    updateDocuments(trx, { id }, { verified: 1, refusalReason: null }),
  );

/** The driver's status stays as it is. Refusing again only changes the reason. */
export const refuseDocument = (context, id, { reason, ...seen }) =>
  decideOnDocument(context, id, seen, async (trx, { userId }, { type, refusalReason }) => {
    await updateDocuments(trx, { id }, { verified: 0, refusalReason: reason });
    if (refusalReason) return;
    const decision = { outcome: 'document_refused', type, reason };
    await runHooks(context.hooks.driverDecided, trx, userId, decision);
  });
