import { sql } from 'kysely';

/**
 * The count is stored on the profile, so that a request's quotes are read without counting.
 * `driverIds` is a list or a subquery, and `step` is 1 or -1.
 */
export const shiftRecommendations = (trx, driverIds, step) =>
  trx
    .updateTable('driverProfiles')
    .set({ recommendations: sql`recommendations + ${step}` })
    .where('userId', 'in', driverIds)
    .execute();
