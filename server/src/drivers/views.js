import {
  AREA_LEVELS,
  DOCUMENT_TYPES,
  findPlace,
  hasBadge,
  italianDay,
  missingForReview,
  placeLabel,
} from '#core';
import { notFound } from '../platform/errors.js';
import { fileUrl } from '../platform/files/index.js';
import { listReviews, ratingSpreadOf } from '../reviews/index.js';
import { readChanges } from './changes.js';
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
  languages: driver.languages ? driver.languages.split(',') : [],
  available: driver.status === 'approved',
});

/** The `documentReply` of each document that matches `{column: value}`. */
export async function readDocuments(executor, match) {
  const rows = await executor
    .selectFrom('documents')
    .innerJoin('files', 'files.id', 'documents.fileId')
    .select(['documents.id', 'driverId', 'vehicleId', 'type', 'fileId', 'contentType'])
    .select(['backFileId', 'expiresOn', 'verified', 'refusalReason'])
    .where((eb) => eb.and(match))
    .orderBy('documents.createdAt')
    .execute();
  return rows.map(({ fileId, backFileId, verified, ...document }) => ({
    ...document,
    fileUrl: fileUrl(fileId),
    backFileUrl: fileUrl(backFileId),
    verified: Boolean(verified),
  }));
}

export const RATE_COLUMNS = ['minimumCents', 'perKmCents', 'perHourCents'];

const pick = (source, keys) => Object.fromEntries(keys.map((key) => [key, source[key]]));
const PUBLIC_VEHICLE = ['id', 'driverId', 'make', 'model', 'seats', 'luggage'];
const PUBLIC_DOCUMENT = [
  'id',
  'driverId',
  'vehicleId',
  'type',
  'fileUrl',
  'backFileUrl',
  'contentType',
  'expiresOn',
];

const showVehicle = (row) => ({
  ...pick(row, PUBLIC_VEHICLE),
  plate: row.plate,
  rates: RATE_COLUMNS.some((column) => row[column] !== null) ? pick(row, RATE_COLUMNS) : null,
  photos: [],
});

/** The `vehicleReply` of each vehicle that matches `{column: value}`. */
async function readVehicles(executor, match) {
  const rows = await executor
    .selectFrom('vehicles')
    .leftJoin('vehiclePhotos', 'vehiclePhotos.vehicleId', 'vehicles.id')
    .select([...PUBLIC_VEHICLE, 'plate', ...RATE_COLUMNS, 'fileId'])
    .where((eb) => eb.and(match))
    .orderBy('createdAt')
    .orderBy('seats')
    .orderBy('seq')
    .execute();
  const vehicles = new Map();
  for (const { fileId, ...vehicle } of rows) {
    if (!vehicles.has(vehicle.id)) vehicles.set(vehicle.id, showVehicle(vehicle));
    if (fileId) vehicles.get(vehicle.id).photos.push(fileUrl(fileId));
  }
  return [...vehicles.values()];
}

/** The `vehicleReply` of one of a driver's own vehicles. */
export async function findVehicle(executor, driverId, id) {
  const [vehicle] = await readVehicles(executor, { id, driverId });
  if (!vehicle) throw notFound('vehicle');
  return vehicle;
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

/** What the driver and administrators both see. The routes add each missing part's label. */
async function readDossier({ settings }, executor, driver) {
  const details = await readDetails(executor, driver);
  return {
    ...details,
    status: driver.status,
    statusReason: driver.suspensionReason ?? driver.statusReason,
    paypalId: driver.paypalId,
    invitedBy: driver.invitedBy,
    inviteCode: driver.inviteCode,
    inviteUrl: `${settings.publicUrl}/app/invite/${driver.inviteCode}`,
    missing: missingForReview(details).map((key) => ({ key })),
    revision: driver.revision,
    waiting: driver.waitingSince !== null,
    earlierReason: driver.earlierReason,
    changes: await readChanges(executor, driver.userId),
  };
}

/** `ownDriverReply`. */
export async function readOwnProfile(context, executor, driverId) {
  const driver = await findDriver(executor, driverId);
  const base = findPlace(driver.basePlaceId);
  return {
    ...(await readDossier(context, executor, driver)),
    basePlaceId: base?.id ?? null,
    baseName: base && placeLabel(base),
  };
}

/** `reviewedDriverReply`. */
export async function readProfileForReview(context, executor, driverId) {
  const dossier = await readDossier(context, executor, await findDriver(executor, driverId));
  const shown = [...PUBLIC_VEHICLE, 'photos', 'plate'];
  return { ...dossier, vehicles: dossier.vehicles.map((vehicle) => pick(vehicle, shown)) };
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
      .map((document) => ({
        ...pick(document, PUBLIC_DOCUMENT),
        verified: hasBadge(document, today),
      })),
    vehicles: details.vehicles.map((vehicle) => pick(vehicle, [...PUBLIC_VEHICLE, 'photos'])),
    ratingSpread: await ratingSpreadOf(db, driverId),
    reviews: reviews.items,
    reviewsCursor: reviews.nextCursor,
    favourite: Boolean(favourite),
    chatRequestId: (await latestThread(db, caller.id, driverId))?.requestId ?? null,
  };
}
