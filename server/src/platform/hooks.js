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
  // (trx, user, the user's row before), after any edit of an account, which throws to refuse it
  accountEdited: [],
  // (db, user), after a deletion has been committed, for what is too large for its transaction
  afterDeletion: [],
  // (trx, driverId, stars)
  driverReviewed: [],
  // (trx, driverId), for a driver who was approved
  driverRejected: [],
  // (trx, driverId, vehicleId), which throws to keep the vehicle
  removingVehicle: [],
  // (trx, driverId, the vehicle's row, the changes), which throws to keep the vehicle as it is
  changingVehicle: [],
  // (trx, driverId), for a driver who becomes approved, for the first time or again
  driverApproved: [],
  // (trx, driverId), after a document is added, replaced, verified, refused or loses its check
  papersChanged: [],
  // (trx, driverId), after a driver has saved a PayPal ID that differs from the one before
  paypalIdChanged: [],
  // (trx, driverId), after an administrator approves or rejects a profile, or refuses a document
  driverDecided: [],
  // (trx, driverId), for a driver who joins the administrators' queue
  driverWaiting: [],
  // (db, driverId), when a driver reads their own profile
  profileSeen: [],
  // (db, adminId, driverId), when an administrator reads a driver, or the queue (no driverId)
  queueSeen: [],
  // (trx, requestId, driverIds), for the drivers who have just received a request
  requestSent: [],
  // (trx, the quotes' rows)
  quoteSent: [],
  quoteAccepted: [],
  quoteDeclined: [],
  // (trx, {requestId, driverId, senderId, recipientId})
  messageSent: [],
});

/** Runs the functions of one moment, one after another. */
export async function runHooks(hooks, trx, ...details) {
  for (const hook of hooks) await hook(trx, ...details);
}
