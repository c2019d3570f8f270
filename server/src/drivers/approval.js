import { conflict, notFound } from '../platform/errors.js';
import { runHooks } from '../platform/hooks.js';
import { changeProfile } from './profile.js';
import { refreshQueue } from './queue.js';
import { onDriver, updateProfile } from './records.js';
import { readDocuments, readOwnProfile } from './views.js';

const UNDECIDABLE = {
  draft: 'This driver has not submitted their profile yet',
  rejected: 'This driver was rejected, and has not submitted again',
  suspended: 'This driver is suspended. Restore the account first',
};

function refuseIncomplete({ missing }) {
  if (!missing.length) return;
  throw conflict(
    'incomplete',
    `Still missing: ${missing.map(({ label }) => label).join(', ')}`,
    Object.fromEntries(missing.map(({ key, label }) => [key, `${label} is missing`])),
  );
}

async function setStatus(context, trx, driverId, status, statusReason = null) {
  await updateProfile(trx, driverId, { status, statusReason });
  await refreshQueue(context, trx, driverId);
}

const tellDriver = ({ realtime }, trx, driverId, status) =>
  realtime.emit(trx, [driverId], 'driver:update', { requestId: null, status });

const markVerified = (trx, match) =>
  trx
    .updateTable('documents')
    .set({ verified: 1 })
    .where((eb) => eb.and(match))
    .execute();

export const submitForReview = (context, driverId) =>
  changeProfile(context, driverId, async (trx) => {
    const profile = await readOwnProfile(context, trx, driverId);
    if (profile.status === 'approved') throw conflict('wrong_state', 'You are already approved');
    refuseIncomplete(profile);
    await setStatus(context, trx, driverId, 'pending');
  });

/** Runs an administrator's decision on a pending or approved driver, and tells the driver. */
const decide = (context, driverId, decision) =>
  onDriver(context, driverId, async (trx, { status }) => {
    if (status in UNDECIDABLE) throw conflict('wrong_state', UNDECIDABLE[status]);
    await decision(trx, status);
    const profile = await readOwnProfile(context, trx, driverId);
    tellDriver(context, trx, driverId, profile.status);
    return profile;
  });

/** Verifies every document. For a driver who is already approved, that is all it does. */
export const approveDriver = (context, driverId, seenDocumentIds) =>
  decide(context, driverId, async (trx, status) => {
    // A driver can still edit, and may have removed or replaced something since submitting.
    const profile = await readOwnProfile(context, trx, driverId);
    if (status === 'pending') refuseIncomplete(profile);
    if (seenDocumentIds && profile.documents.some(({ id }) => !seenDocumentIds.includes(id))) {
      throw conflict(
        'documents_changed',
        'The driver has just changed a document. Check them again',
      );
    }
    await markVerified(trx, { driverId });
    await setStatus(context, trx, driverId, 'approved');
  });

/** An approved driver can be rejected too, which ends their trips as a suspension does. */
export const rejectDriver = (context, driverId, { reason }) =>
  decide(context, driverId, async (trx, status) => {
    await setStatus(context, trx, driverId, 'rejected', reason);
    if (status !== 'approved') return;
    await runHooks(context.hooks.driverRejected, trx, driverId);
  });

export async function verifyDocument(context, id) {
  const find = async (executor) => {
    const [document] = await readDocuments(executor, { 'documents.id': id });
    if (!document) throw notFound('document');
    return document;
  };
  const { driverId } = await find(context.db);
  return onDriver(context, driverId, async (trx, { status }) => {
    await markVerified(trx, { id });
    await refreshQueue(context, trx, driverId);
    tellDriver(context, trx, driverId, status);
    return find(trx);
  });
}
