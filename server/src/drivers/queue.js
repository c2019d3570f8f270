import { sql } from 'kysely';
import { isoTime } from '../platform/clock.js';
import { runHooks } from '../platform/hooks.js';
import { readPage } from '../platform/paging.js';
import { selectDrivers, updateProfile } from './records.js';
import { showCard } from './views.js';

// A driver is in the administrators' queue while `waitingSince` is set, which an index covers.

const TO_CHECK = [
  sql`(select count(*) from documents where "driverId" = "driverProfiles"."userId"
    and verified = 0 and "refusalReason" is null)`.as('uncheckedDocuments'),
  sql`(select count(*) from "profileChanges" where "driverId" = "driverProfiles"."userId"
    and subject = 'photo')`.as('newPhoto'),
];

const shouldWait = ({ status, uncheckedDocuments, newPhoto }) =>
  status === 'pending' || (status === 'approved' && uncheckedDocuments + newPhoto > 0);

/**
 * Call after changing a driver's status, documents or photo. Gives whether they now wait. Whoever
 * already waits keeps their place.
 */
export async function refreshQueue({ clock, hooks }, trx, driverId) {
  const driver = await trx
    .selectFrom('driverProfiles')
    .select(['status', 'waitingSince', ...TO_CHECK])
    .where('userId', '=', driverId)
    .executeTakeFirstOrThrow();
  const waits = shouldWait(driver);
  if (waits !== (driver.waitingSince !== null)) {
    await updateProfile(trx, driverId, { waitingSince: waits ? clock.now() : null });
    if (waits) await runHooks(hooks.driverWaiting, trx, driverId);
  }
  return waits;
}

export async function readQueue({ db }, { cursor }) {
  const waiting = selectDrivers(db).select(TO_CHECK).where('waitingSince', 'is not', null);
  const { rows, nextCursor } = await readPage(waiting, {
    cursor,
    keys: { waitingSince: 'number', userId: 'text' },
    direction: 'asc',
  });
  const items = rows.map((driver) => ({
    ...showCard(driver),
    status: driver.status,
    uncheckedDocuments: driver.uncheckedDocuments,
    newPhoto: driver.newPhoto > 0,
    waitingSince: isoTime(driver.waitingSince),
  }));
  return { items, nextCursor };
}
