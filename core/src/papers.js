/** The documents that a driver uploads: whose each is, and whether passengers may open it. */
export const DOCUMENT_TYPES = {
  professional_licence: { label: 'Professional licence', of: 'driver', public: true },
  ncc_licence: { label: 'Hire-with-driver licence', of: 'driver', public: true },
  id_card: { label: 'ID card', of: 'driver', public: false },
  insurance: { label: 'Insurance', of: 'vehicle', public: true },
  vehicle_registration: { label: 'Vehicle registration', of: 'vehicle', public: false },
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

/** What a driver must still add before review, as `{key, label}` in the order of the form. */
export function missingForReview({ displayName, phone, photoUrl, documents, areas, vehicles }) {
  const has = (type, vehicleId = null) =>
    documents.some((document) => document.type === type && document.vehicleId === vehicleId);
  const papersHeld = (vehicle) => VEHICLE_DOCUMENTS.filter((type) => has(type, vehicle.id)).length;
  const [bestVehicle] = [...vehicles].sort((a, b) => papersHeld(b) - papersHeld(a));
  const paper = (type, held) => [type, DOCUMENT_TYPES[type].label, held];

  return [
    ['displayName', 'Name', displayName],
    ['phone', 'Phone number', phone],
    ['photo', 'Photo', photoUrl],
    ...DRIVER_DOCUMENTS.map((type) => paper(type, has(type))),
    ['areas', 'Service area', areas.length],
    ['vehicle', 'Vehicle', bestVehicle],
    ...VEHICLE_DOCUMENTS.map((type) => paper(type, bestVehicle && has(type, bestVehicle.id))),
  ]
    .filter(([, , held]) => !held)
    .map(([key, label]) => ({ key, label }));
}
