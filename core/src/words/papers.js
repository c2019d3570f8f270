import { phrase } from '../language.js';

const DOCUMENT_NAMES = {
  professional_licence: phrase('Professional licence'),
  ncc_licence: phrase('Hire-with-driver licence'),
  id_card: phrase('ID card'),
  insurance: phrase('Insurance'),
  vehicle_registration: phrase('Vehicle registration'),
};

export const documentName = (type) => DOCUMENT_NAMES[type]();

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
