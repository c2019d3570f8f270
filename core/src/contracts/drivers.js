import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { DOCUMENT_TYPES } from '../papers.js';
import { DRIVER_STATUSES } from './accounts.js';
import {
  clearable,
  day,
  email,
  id,
  instant,
  orElse,
  requiredText,
  text,
  wholeNumber,
} from './fields.js';

export const AREA_LEVELS = ['region', 'province', 'municipality'];
const areaLevel = z.enum(AREA_LEVELS, 'Choose a region, province or municipality');
const documentType = z.enum(Object.keys(DOCUMENT_TYPES), 'Choose the type of document');

export const isMerchantId = (paypalId) => /^[2-9A-HJ-NP-Z]{13}$/.test(paypalId);
const NOT_A_PAYPAL_ID = 'Enter your PayPal e-mail address or 13-character merchant ID';
const paypalId = z
  .string(NOT_A_PAYPAL_ID)
  .trim()
  .transform((typed) => (typed.includes('@') ? typed.toLowerCase() : typed.toUpperCase()))
  .refine((value) => isMerchantId(value) || email.safeParse(value).success, NOT_A_PAYPAL_ID);

export const driverProfileBody = z.object({
  notes: text(LIMITS.driverNotes).nullish(),
  paypalId: clearable(paypalId),
});
export const areasBody = z.object({
  areas: z
    .array(
      z.object({ level: areaLevel, placeCode: id }, 'Not a service area'),
      'Choose your service areas',
    )
    .max(LIMITS.serviceAreas, `Choose at most ${LIMITS.serviceAreas} service areas`),
});
export const vehicleBody = z.object({
  make: requiredText(60, 'Enter the make'),
  model: requiredText(60, 'Enter the model'),
  seats: wholeNumber(1, 99),
  luggage: wholeNumber(0, 99),
});
/** The multipart fields beside `file`. A new document replaces the one of its type. */
export const documentFields = z.object({
  type: documentType,
  vehicleId: orElse(id, null),
  expiresOn: orElse(day, null),
});
/** `documentIds` are those that the administrator saw, so that no later one is verified unseen. */
export const approvalBody = z.object({
  documentIds: orElse(z.array(id, 'List the documents that you saw'), null),
});
/** `size=small` gives a picture's version for lists. */
export const fileQuery = z.object({ size: z.enum(['small', 'full']).default('full') });

/** `verified` is what an administrator decided. On a public profile it also ends with expiry. */
export const documentReply = z.object({
  id,
  driverId: id,
  vehicleId: id.nullable(),
  type: documentType,
  fileUrl: z.string(),
  contentType: z.string(),
  expiresOn: day.nullable(),
  verified: z.boolean(),
});
/** Each photo is a path on the server, `/files/ID`. */
export const vehicleReply = z.object({
  id,
  driverId: id,
  make: z.string(),
  model: z.string(),
  seats: z.int(),
  luggage: z.int(),
  photos: z.array(z.string()),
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
  documents: z.array(documentReply),
  vehicles: z.array(vehicleReply),
});
/** `ratingSpread[0]` counts one-star reviews. `chatRequestId` names the caller's latest thread. */
export const publicDriverReply = driverDetails.extend({
  ratingSpread: z.array(z.int()).length(5),
  reviews: z.array(reviewReply),
  reviewsCursor: z.string().nullable(),
  favourite: z.boolean(),
  chatRequestId: id.nullable(),
});
/** For the driver and administrators. */
export const ownDriverReply = driverDetails.extend({
  status: z.enum(DRIVER_STATUSES),
  statusReason: z.string().nullable(),
  paypalId: z.string().nullable(),
  invitedBy: id.nullable(),
  inviteCode: z.string(),
  inviteUrl: z.string(),
  missing: z.array(z.object({ key: z.string(), label: z.string() })),
});
/** A driver who waits for approval, or an approved one with documents to check. */
export const reviewQueueReply = driverCardReply.extend({
  status: z.enum(DRIVER_STATUSES),
  uncheckedDocuments: z.int(),
  waitingSince: instant,
});
export const inviteReply = z.object({ driverId: id, displayName: z.string() });
