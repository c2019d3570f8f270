import { LIMITS, phrase } from '#core';
import { isActive, lockAccount, lockUser } from '../accounts/index.js';
import {
  findVisibleDriver,
  selectDrivers,
  shiftRecommendations,
  showCard,
} from '../drivers/index.js';
import { isoTime } from '../platform/clock.js';
import { transact } from '../platform/database/index.js';
import { conflict } from '../platform/errors.js';

/** Whether this passenger's favourites count as recommendations. */
const recommends = (user) => user.kind === 'professional' && isActive(user);

const favouritesOf = (executor, passengerId) =>
  executor.selectFrom('favourites').select('driverId').where('passengerId', '=', passengerId);

async function readFavourites(executor, match) {
  const rows = await selectDrivers(executor)
    .innerJoin('favourites', 'favourites.driverId', 'driverProfiles.userId')
    .select(['passengerId', 'driverId', 'favourites.createdAt'])
    .where((eb) => eb.and(match))
    .orderBy('favourites.createdAt', 'desc')
    .execute();
  return rows.map((row) => ({
    ...showCard(row),
    // The photo of a driver who is no longer approved cannot be fetched.
    ...(row.status !== 'approved' && { photoUrl: null }),
    passengerId: row.passengerId,
    driverId: row.driverId,
    createdAt: isoTime(row.createdAt),
  }));
}

export const listFavourites = async ({ db }, passengerId) => ({
  items: await readFavourites(db, { passengerId }),
  nextCursor: null,
});

/** Adding a favourite twice changes nothing. */
export const addFavourite = ({ db, clock }, passengerId, driverId) =>
  transact(db, async (trx) => {
    const passenger = await lockUser(trx, passengerId);
    // Held so that the driver is not deleted meanwhile.
    await lockAccount(trx, driverId);
    await findVisibleDriver(trx, passenger, driverId);

    const held = await favouritesOf(trx, passengerId).execute();
    if (!held.some((favourite) => favourite.driverId === driverId)) {
      if (held.length >= LIMITS.favourites) {
        throw conflict(
          'limit_reached',
          phrase('You can keep at most {max} favourites', { max: LIMITS.favourites }),
        );
      }
      await trx
        .insertInto('favourites')
        .values({ passengerId, driverId, createdAt: clock.now() })
        .execute();
      if (recommends(passenger)) await shiftRecommendations(trx, [driverId], 1);
    }
    const [favourite] = await readFavourites(trx, { passengerId, driverId });
    return favourite;
  });

export const removeFavourite = ({ db }, passengerId, driverId) =>
  transact(db, async (trx) => {
    const passenger = await lockUser(trx, passengerId);
    const removed = await trx
      .deleteFrom('favourites')
      .where((eb) => eb.and({ passengerId, driverId }))
      .returning('driverId')
      .executeTakeFirst();
    if (removed && recommends(passenger)) await shiftRecommendations(trx, [driverId], -1);
  });

/** Keeps recommendations right when a user's row goes from `before` to `user`. */
export async function recount(trx, user, before) {
  const step = Number(recommends(user)) - Number(recommends(before));
  if (step) await shiftRecommendations(trx, favouritesOf(trx, user.id), step);
}

export const forgetFavourites = (trx, { id, role }) =>
  trx
    .deleteFrom('favourites')
    .where(role === 'driver' ? 'driverId' : 'passengerId', '=', id)
    .execute();
