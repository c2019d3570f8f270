/** Tells a driver that their 'profile' or 'rating' has changed. */
export const tellDriver = ({ realtime }, trx, { userId, status }, change) =>
  realtime.emit(trx, [userId], 'driver:update', {
    requestId: null,
    driverId: userId,
    status,
    change,
  });

/** Tells the passengers who hold a driver as favourite. They are not told why one has gone. */
export async function announceAvailability({ realtime }, trx, driverId, available) {
  const holders = await trx
    .selectFrom('favourites')
    .select('passengerId')
    .where('driverId', '=', driverId)
    .execute();
  const passengerIds = holders.map(({ passengerId }) => passengerId);
  realtime.emit(trx, passengerIds, 'driver:update', {
    requestId: null,
    driverId,
    status: available ? 'approved' : 'unavailable',
    change: 'availability',
  });
}
