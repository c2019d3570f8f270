import { sql } from 'kysely';
import { isoTime } from '../platform/clock.js';
import { readPage } from '../platform/paging.js';
import { selectDrivers, updateProfile } from './records.js';
import { showCard } from './views.js';

// A driver is in the administrators' queue while `waitingSince` is set, which an index covers.

const uncheckedDocuments = sql`(
  select count(*) from documents where "driverId" = "driverProfiles"."userId" and verified = 0
)`;

/** Call after changing a driver's status or documents. Whoever already waits keeps their place. */
export const refreshQueue = ({ clock }, trx, driverId) =>
  updateProfile(trx, driverId, {
    waitingSince: sql`case
      when status = 'pending' or (status = 'approved' and ${uncheckedDocuments} > 0)
      then coalesce("waitingSince", ${clock.now()})
    end`,
  });

export async function readQueue({ db }, { cursor }) {
  const waiting = selectDrivers(db)
    .select(uncheckedDocuments.as('uncheckedDocuments'))
    .where('waitingSince', 'is not', null);
  const { rows, nextCursor } = await readPage(waiting, {
    cursor,
    keys: { waitingSince: 'number', userId: 'text' },
    direction: 'asc',
  });
  const items = rows.map((driver) => ({
    ...showCard(driver),
    status: driver.status,
    uncheckedDocuments: driver.uncheckedDocuments,
    waitingSince: isoTime(driver.waitingSince),
  }));
  return { items, nextCursor };
}
