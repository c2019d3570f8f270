import { transact } from '../platform/database/index.js';
import { notFound } from '../platform/errors.js';
import { lockAccount, lockUser } from '../accounts/index.js';

/** Profiles joined to their users. A deleted driver has none to show. */
export const selectDrivers = (executor) =>
  executor
    .selectFrom('driverProfiles')
    .innerJoin('users', 'users.id', 'driverProfiles.userId')
    .selectAll('driverProfiles')
    .select(['displayName', 'phone', 'email', 'suspensionReason'])
    .where('deletedAt', 'is', null);

export const findDriver = (executor, driverId) =>
  selectDrivers(executor)
    .where('userId', '=', driverId)
    .executeTakeFirstOrThrow(() => notFound('driver'));

/** Passengers see approved drivers, a driver sees only themselves, and administrators see all. */
export const maySeeDriver = (caller, { userId, status }) =>
  caller.role === 'admin' ||
  caller.id === userId ||
  (caller.role === 'passenger' && status === 'approved');

export async function findVisibleDriver(executor, caller, driverId) {
  const driver = await findDriver(executor, driverId);
  if (!maySeeDriver(caller, driver)) throw notFound('driver');
  return driver;
}

export const updateProfile = (executor, driverId, changes) =>
  executor.updateTable('driverProfiles').set(changes).where('userId', '=', driverId).execute();

// Every change to a driver holds their user's row, so it takes turns with the others, with
// suspension and deletion, and with a quote being sent.

/** Runs `work(trx)` for the driver who is calling. */
export const asDriver = ({ db }, driverId, work) =>
  transact(db, async (trx) => {
    await lockUser(trx, driverId);
    return work(trx);
  });

/** Runs `work(trx, driver)` on a driver whom an administrator names. */
export const onDriver = ({ db }, driverId, work) =>
  transact(db, async (trx) => {
    await lockAccount(trx, driverId);
    return work(trx, await findDriver(trx, driverId));
  });
