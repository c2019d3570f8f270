import { DAY } from './time.js';

/** The documents that a driver uploads: whose each is, and whether passengers may open it. */
export const DOCUMENT_TYPES = {
  professional_licence: { of: 'driver', public: true },
  ncc_licence: { of: 'driver', public: true },
  id_card: { of: 'driver', public: false },
  insurance: { of: 'vehicle', public: true },
  vehicle_registration: { of: 'vehicle', public: false },
};

const typesWhere = (test) =>
  Object.keys(DOCUMENT_TYPES).filter((type) => test(DOCUMENT_TYPES[type]));

export const DRIVER_DOCUMENTS = typesWhere(({ of }) => of === 'driver');
export const VEHICLE_DOCUMENTS = typesWhere(({ of }) => of === 'vehicle');
/** The papers that passengers see, and that each quote answers for. */
export const PUBLIC_DOCUMENTS = typesWhere((type) => type.public);

export const PAPER_STATES = ['valid', 'unchecked', 'no_expiry', 'expires'];

/** How a document, which may be missing, stands on a day of travel. */
export function paperState(document, day) {
  if (!document?.verified) return 'unchecked';
  if (!document.expiresOn) return 'no_expiry';
  return document.expiresOn >= day ? 'valid' : 'expires';
}

/** A verified document carries its badge until it expires. */
export const hasBadge = (document, today) =>
  ['valid', 'no_expiry'].includes(paperState(document, today));

export const hasExpired = ({ expiresOn }, day) => Boolean(expiresOn) && expiresOn < day;

const WARNING_DAYS = 30;

/** Why a driver should replace a document: 'refused', 'expired' or 'expiring'. Otherwise null. */
export function paperWarning(document, today) {
  if (document.refusalReason) return 'refused';
  if (hasExpired(document, today)) return 'expired';
  const daysLeft = (Date.parse(document.expiresOn) - Date.parse(today)) / DAY;
  return daysLeft <= WARNING_DAYS ? 'expiring' : null;
}

const letters = (text) => text.toLowerCase().replace(/[\s.-]/g, '');
const sameLetters = (a, b) => letters(a) === letters(b);

/** Whether papers that were checked against one name no longer answer for the other. */
export const isAnotherName = (before, after) => !sameLetters(before, after);

/** The same for a vehicle. Giving a plate for the first time does not make it another. */
export const isAnotherVehicle = (before, after) =>
  !sameLetters(before.make + before.model, after.make + after.model) ||
  (Boolean(before.plate) && !sameLetters(before.plate, after.plate ?? ''));

/** The keys of what a driver must still add before review, in the order of the form. */
export function missingForReview({ displayName, phone, photoUrl, documents, areas, vehicles }) {
  const usable = documents.filter(({ refusalReason }) => !refusalReason);
  const has = (type, vehicleId = null) =>
    usable.some((document) => document.type === type && document.vehicleId === vehicleId);
  const papersHeld = (vehicle) => VEHICLE_DOCUMENTS.filter((type) => has(type, vehicle.id)).length;
  const [bestVehicle] = [...vehicles].sort((a, b) => papersHeld(b) - papersHeld(a));

  return [
    ['displayName', displayName],
    ['phone', phone],
    ['photo', photoUrl],
    ...DRIVER_DOCUMENTS.map((type) => [type, has(type)]),
    ['areas', areas.length],
    ['vehicle', bestVehicle],
    ...VEHICLE_DOCUMENTS.map((type) => [type, bestVehicle && has(type, bestVehicle.id)]),
  ]
    .filter(([, held]) => !held)
    .map(([key]) => key);
}
