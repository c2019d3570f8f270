import { sql } from 'kysely';

// What a driver has changed since an administrator last decided on their profile.

/**
 * Notes a change and raises the profile's revision, unless it is still a draft. `earlier` is the
 * text that was replaced; of several changes to one subject, the first one's is kept.
 */
export async function noteChange(trx, driverId, subject, { vehicleId, earlier } = {}) {
  const submitted = await trx
    .updateTable('driverProfiles')
    .set({ revision: sql`revision + 1` })
    .where('userId', '=', driverId)
    .where('status', '!=', 'draft')
    .returning('userId')
    .executeTakeFirst();
  if (!submitted) return;
  await trx
    .insertInto('profileChanges')
    .values({ driverId, subject, itemId: vehicleId ?? '', earlier })
    .onConflict((clash) => clash.doNothing())
    .execute();
}

/** Forgets a driver's changes, or only those to one vehicle. */
export const forgetChanges = (trx, driverId, vehicleId) =>
  trx
    .deleteFrom('profileChanges')
    .where((eb) => eb.and({ driverId, ...(vehicleId && { itemId: vehicleId }) }))
    .execute();

export async function readChanges(executor, driverId) {
  const rows = await executor
    .selectFrom('profileChanges')
    .select(['subject', 'itemId', 'earlier'])
    .where('driverId', '=', driverId)
    .orderBy('itemId')
    .orderBy('subject')
    .execute();
  return rows.map(({ itemId, ...change }) => ({ ...change, vehicleId: itemId || null }));
}
