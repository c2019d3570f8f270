import { findPlace, fold, LIMITS, phrase } from '#core';
import { lockUser } from '../accounts/index.js';
import { transact } from '../platform/database/index.js';
import { badField, conflict } from '../platform/errors.js';

const NOT_IN_DIRECTORY = phrase('Choose a place from the list');
const NAME_TAKEN = phrase('You already have a saved place with this name');
const TOO_MANY = phrase('You can keep at most {max} saved places', { max: LIMITS.savedPlaces });

const placesOf = (executor, passengerId) =>
  executor
    .selectFrom('savedPlaces')
    .select(['id', 'name', 'placeId', 'detail'])
    .where('passengerId', '=', passengerId)
    .execute();

export async function listSavedPlaces({ db }, passengerId) {
  const places = await placesOf(db, passengerId);
  return { items: places.sort((a, b) => a.name.localeCompare(b.name, 'it')), nextCursor: null };
}

/** Adds the place, or changes the passenger's own with that id. */
export const savePlace = ({ db }, passengerId, place) =>
  transact(db, async (trx) => {
    if (!findPlace(place.placeId)) throw badField('placeId', NOT_IN_DIRECTORY);
    await lockUser(trx, passengerId);
    const others = (await placesOf(trx, passengerId)).filter(({ id }) => id !== place.id);
    if (others.some(({ name }) => fold(name) === fold(place.name))) {
      throw conflict('name_taken', NAME_TAKEN, { name: NAME_TAKEN });
    }
    if (others.length >= LIMITS.savedPlaces) throw conflict('limit_reached', TOO_MANY);

    await trx
      .insertInto('savedPlaces')
      .values({ ...place, passengerId })
      .onConflict((clash) => clash.columns(['passengerId', 'id']).doUpdateSet(place))
      .execute();
    return place;
  });

/** Removing a place that is already gone changes nothing. */
export async function removeSavedPlace({ db }, passengerId, id) {
  await db
    .deleteFrom('savedPlaces')
    .where((eb) => eb.and({ passengerId, id }))
    .execute();
}

export const forgetSavedPlaces = (trx, user) =>
  trx.deleteFrom('savedPlaces').where('passengerId', '=', user.id).execute();
