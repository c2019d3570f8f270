import { findPlace, phrase } from '#core';
import { badField } from '../platform/errors.js';
import { removeFiles } from '../platform/files/index.js';
import { runHooks } from '../platform/hooks.js';
import { noteChange } from './changes.js';
import { PHOTO, storeDriverFile } from './files.js';
import { refreshQueue } from './queue.js';
import { asDriver, findDriver, updateProfile } from './records.js';
import { readOwnProfile } from './views.js';

/** Runs `change(trx)` for the calling driver, and gives their profile as it then stands. */
export const changeProfile = (context, driverId, change) =>
  asDriver(context, driverId, async (trx) => {
    await change(trx);
    return readOwnProfile(context, trx, driverId);
  });

export function editProfile(context, driverId, { notes, paypalId, basePlaceId, languages }) {
  if (basePlaceId && !findPlace(basePlaceId)) {
    throw badField('basePlaceId', phrase('Choose your base from the list of places'));
  }
  const columns = {
    notes: notes === null ? '' : notes,
    paypalId,
    basePlaceId,
    languages: languages === undefined ? undefined : [...new Set(languages)].join(),
  };

  return changeProfile(context, driverId, async (trx) => {
    const before = await findDriver(trx, driverId);
    const changes = Object.entries(columns).filter(
      ([column, value]) => value !== undefined && value !== before[column],
    );
    if (!changes.length) return;
    const changed = Object.fromEntries(changes);
    await updateProfile(trx, driverId, changed);
    if ('notes' in changed) await noteChange(trx, driverId, 'notes');
    if (changed.paypalId) await runHooks(context.hooks.paypalIdChanged, trx, driverId);
  });
}

export const setPhoto = (context, driverId, file) =>
  changeProfile(context, driverId, async (trx) => {
    const before = await findDriver(trx, driverId);
    if (before.photoFileId) await removeFiles(trx, [before.photoFileId]);
    const photoFileId = await storeDriverFile(context, trx, driverId, PHOTO, file);
    await updateProfile(trx, driverId, { photoFileId });
    await noteChange(trx, driverId, 'photo');
    await refreshQueue(context, trx, driverId);
  });
