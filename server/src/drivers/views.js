import { AREA_LEVELS, DOCUMENT_TYPES, hasBadge, italianDay, missingForReview } from '#core';
import { fileUrl } from '../platform/files/index.js';
import { listReviews, ratingSpreadOf } from '../reviews/index.js';
import { findDriver, findVisibleDriver } from './records.js';

// What each role sees of a driver.

/** A profile joined to its user, as `driverCardReply`. */
export const showCard = (driver) => ({
  id: driver.userId,
  displayName: driver.displayName,
  photoUrl: fileUrl(driver.photoFileId),
  ratingAvg: driver.ratingCount ? driver.ratingSum / driver.ratingCount : 0,
  ratingCount: driver.ratingCount,
  recommendations: driver.recommendations,
  available: driver.status === 'approved',
});

/** The `documentReply` of each document that matches `{column: value}`. */
export async function readDocuments(executor, match) {
  const rows = await executor
    .selectFrom('documents')
    .innerJoin('files', 'files.id', 'documents.fileId')
    .select(['documents.id', 'driverId', 'vehicleId', 'type', 'fileId', 'contentType'])
    .select(['expiresOn', 'verified'])
    .where((eb) => eb.and(match))
    .orderBy('documents.createdAt')
    .execute();
  return rows.map(({ fileId, verified, ...document }) => ({
    ...document,
    fileUrl: fileUrl(fileId),
    verified: Boolean(verified),
  }));
}

/** The `vehicleReply` of each vehicle that matches `{column: value}`. */
export async function readVehicles(executor, match) {
  const rows = await executor
    .selectFrom('vehicles')
    .leftJoin('vehiclePhotos', 'vehiclePhotos.vehicleId', 'vehicles.id')
    .select(['id', 'driverId', 'make', 'model', 'seats', 'luggage', 'fileId'])
    .where((eb) => eb.and(match))
    .orderBy('createdAt')
    .orderBy('seats')
    .orderBy('seq')
    .execute();
  const vehicles = new Map();
  for (const { fileId, ...vehicle } of rows) {
    if (!vehicles.has(vehicle.id)) vehicles.set(vehicle.id, { ...vehicle, photos: [] });
    if (fileId) vehicles.get(vehicle.id).photos.push(fileUrl(fileId));
  }
  return [...vehicles.values()];
}

const widestFirst = (a, b) =>
  AREA_LEVELS.indexOf(a.level) - AREA_LEVELS.indexOf(b.level) || a.name.localeCompare(b.name, 'it');

async function readDetails(executor, driver) {
  const { userId: driverId, phone, email, notes } = driver;
  const areas = await executor
    .selectFrom('serviceAreas')
    .select(['id', 'driverId', 'level', 'placeCode', 'name'])
    .where('driverId', '=', driverId)
    .execute();
  return {
    ...showCard(driver),
    userId: driverId,
    phone,
    email,
    notes,
    areas: areas.sort(widestFirst),
    documents: await readDocuments(executor, { driverId }),
    vehicles: await readVehicles(executor, { driverId }),
  };
}

/** `ownDriverReply`, for the driver and administrators. */
export async function readOwnProfile({ settings }, executor, driverId) {
  const driver = await findDriver(executor, driverId);
  const details = await readDetails(executor, driver);
  return {
    ...details,
    status: driver.status,
    statusReason: driver.suspensionReason ?? driver.statusReason,
    paypalId: driver.paypalId,
    invitedBy: driver.invitedBy,
    inviteCode: driver.inviteCode,
    inviteUrl: `${settings.publicUrl}/app/invite/${driver.inviteCode}`,
    missing: missingForReview(details),
  };
}

const latestThread = (db, passengerId, driverId) =>
  db
    .selectFrom('quotes')
    .select('requestId')
    .where((eb) => eb.and({ passengerId, driverId }))
    .orderBy('requestSeq', 'desc')
    .limit(1)
    .executeTakeFirst();

/** `publicDriverReply`. The driver and administrators get what a passenger would. */
export async function readPublicProfile({ db, clock }, caller, driverId) {
  const today = italianDay(clock.now());
  const details = await readDetails(db, await findVisibleDriver(db, caller, driverId));
  const reviews = await listReviews(db, driverId);
  const favourite = await db
    .selectFrom('favourites')
    .select('driverId')
    .where((eb) => eb.and({ passengerId: caller.id, driverId }))
    .executeTakeFirst();
  return {
    ...details,
    documents: details.documents
      .filter(({ type }) => DOCUMENT_TYPES[type].public)
      .map((document) => ({ ...document, verified: hasBadge(document, today) })),
    ratingSpread: await ratingSpreadOf(db, driverId),
    reviews: reviews.items,
    reviewsCursor: reviews.nextCursor,
    favourite: Boolean(favourite),
    chatRequestId: (await latestThread(db, caller.id, driverId))?.requestId ?? null,
  };
}
