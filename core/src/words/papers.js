import { phrase } from '../language.js';

const DOCUMENT_NAMES = {
  professional_licence: phrase('Professional licence'),
  ncc_licence: phrase('Hire-with-driver licence'),
  id_card: phrase('ID card'),
  insurance: phrase('Insurance'),
  vehicle_registration: phrase('Vehicle registration'),
};

export const documentName = (type) => DOCUMENT_NAMES[type]();

const DOCUMENT_HINTS = {
  professional_licence: phrase('Your CAP of type KB, or your CQC, with your driving licence.'),
  ncc_licence: phrase('The autorizzazione NCC that your municipality issued.'),
  id_card: phrase('Both sides, as two photos or one PDF.'),
  insurance: phrase('The certificate of this vehicle’s RC auto policy.'),
  vehicle_registration: phrase('The libretto, or carta di circolazione.'),
};

/** Which paper is meant, by the name that it has in Italy. */
export const documentHint = (type) => DOCUMENT_HINTS[type]();

const PART_NAMES = {
  ...DOCUMENT_NAMES,
  displayName: phrase('Name'),
  phone: phrase('Phone number'),
  photo: phrase('Photo'),
  areas: phrase('Service area'),
  notes: phrase('Notes'),
  vehicle: phrase('Vehicle'),
  vehiclePhotos: phrase('Photos'),
};

/** A part of a driver's profile, by its key in `missing` or its subject in `changes`. */
export const profilePartName = (key) => PART_NAMES[key]();
