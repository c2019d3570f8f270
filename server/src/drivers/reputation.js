import { sql } from 'kysely';
import { tellDriver } from './events.js';

// The counts are stored on the profile, so that a request's quotes are read without counting. The
// database does the adding, so changes that arrive together all count.

/** `driverIds` is a list or a subquery, and `step` is 1 or -1. */
export const shiftRecommendations = (trx, driverIds, step) =>
  trx
    .updateTable('driverProfiles')
    .set({ recommendations: sql`recommendations + ${step}` })
    .where('userId', 'in', driverIds)
    .execute();

export async function countReview(context, trx, driverId, stars) {
  const driver = await trx
    .updateTable('driverProfiles')
    .set({ ratingSum: sql`"ratingSum" + ${stars}`, ratingCount: sql`"ratingCount" + 1` })
    .where('userId', '=', driverId)
    .returning(['userId', 'status'])
    .executeTakeFirstOrThrow();
  tellDriver(context, trx, driver, 'rating');
}
