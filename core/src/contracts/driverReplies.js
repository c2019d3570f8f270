import { z } from 'zod';
import { DRIVER_STATUSES } from './accounts.js';
import { day, id, instant } from './fields.js';
import { areaLevel, documentType } from './driverBodies.js';

/** `verified` is what an administrator decided. On a public profile it also ends with expiry. */
const publicDocument = z.object({
  id,
  driverId: id,
  vehicleId: id.nullable(),
  type: documentType,
  fileUrl: z.string(),
  backFileUrl: z.string().nullable(),
  contentType: z.string(),
  expiresOn: day.nullable(),
  verified: z.boolean(),
});
export const documentReply = publicDocument.extend({ refusalReason: z.string().nullable() });
/** Each photo is a path on the server, `/files/ID`. */
const publicVehicle = z.object({
  id,
  driverId: id,
  make: z.string(),
  model: z.string(),
  seats: z.int(),
  luggage: z.int(),
  photos: z.array(z.string()),
});
const reviewedVehicle = publicVehicle.extend({ plate: z.string().nullable() });
const cents = z.int().nullable();
export const vehicleReply = reviewedVehicle.extend({
  rates: z.object({ minimumCents: cents, perKmCents: cents, perHourCents: cents }).nullable(),
});
const areaReply = z.object({
  id,
  driverId: id,
  level: areaLevel,
  placeCode: z.string(),
  name: z.string(),
});
export const reviewReply = z.object({
  id,
  quoteId: id,
  passengerId: id,
  driverId: id,
  passengerName: z.string(),
  stars: z.int(),
  text: z.string(),
  createdAt: instant,
});

/** `ratingAvg` is 0 while there are no reviews. `available` is false unless approved. */
export const driverCardReply = z.object({
  id,
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  ratingAvg: z.number(),
  ratingCount: z.int(),
  recommendations: z.int(),
  languages: z.array(z.string()),
  available: z.boolean(),
});
export const favouriteReply = driverCardReply.extend({
  passengerId: id,
  driverId: id,
  createdAt: instant,
});

const driverDetails = driverCardReply.extend({
  userId: id,
  phone: z.string().nullable(),
  email: z.string(),
  notes: z.string(),
  areas: z.array(areaReply),
});
/** `ratingSpread[0]` counts one-star reviews. `chatRequestId` names the caller's latest thread. */
export const publicDriverReply = driverDetails.extend({
  documents: z.array(publicDocument),
  vehicles: z.array(publicVehicle),
  ratingSpread: z.array(z.int()).length(5),
  reviews: z.array(reviewReply),
  reviewsCursor: z.string().nullable(),
  favourite: z.boolean(),
  chatRequestId: id.nullable(),
});
/**
 * For administrators. `changes` are those since the last decision or the first submission, and
 * `earlierReason` is why a profile that was submitted again had been rejected.
 */
export const reviewedDriverReply = driverDetails.extend({
  documents: z.array(documentReply),
  vehicles: z.array(reviewedVehicle),
  status: z.enum(DRIVER_STATUSES),
  statusReason: z.string().nullable(),
  paypalId: z.string().nullable(),
  invitedBy: id.nullable(),
  inviteCode: z.string(),
  inviteUrl: z.string(),
  missing: z.array(z.object({ key: z.string(), label: z.string() })),
  revision: z.int(),
  waiting: z.boolean(),
  earlierReason: z.string().nullable(),
  changes: z.array(
    z.object({ subject: z.string(), vehicleId: id.nullable(), earlier: z.string().nullable() }),
  ),
});
/** For the driver alone, since it has their base and rates. */
export const ownDriverReply = reviewedDriverReply.extend({
  vehicles: z.array(vehicleReply),
  basePlaceId: id.nullable(),
  baseName: z.string().nullable(),
});
/** A driver who waits for approval, or an approved one with documents or a photo to check. */
export const reviewQueueReply = driverCardReply.extend({
  status: z.enum(DRIVER_STATUSES),
  uncheckedDocuments: z.int(),
  newPhoto: z.boolean(),
  waitingSince: instant,
});
export const inviteReply = z.object({ driverId: id, displayName: z.string() });
