/**
 * The moments at which a module follows another's change. A module pushes a function onto a list,
 * and it runs inside the transaction of that change.
 */
export const createHooks = () => ({
  // (trx, user, inviteCode)
  roleChosen: [],
  // (trx, user, the user's row before)
  kindChanged: [],
  suspended: [],
  restored: [],
  deleted: [],
  // (trx, driverId), for a driver who was approved
  driverRejected: [],
  // (trx, driverId, vehicleId), which throws to keep the vehicle
  removingVehicle: [],
});

/** Runs the functions of one moment, one after another. */
export async function runHooks(hooks, trx, ...details) {
  for (const hook of hooks) await hook(trx, ...details);
}
