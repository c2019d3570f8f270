import { SALOON } from '../../support/people.js';
import { form, JPEG } from '../../support/uploads.js';
import {
  ADMIN,
  ANYONE,
  APPLICANT_AND_ADMIN,
  DRIVERS,
  DRIVER_AND_ADMIN,
  ITS_DRIVER,
  PASSENGERS,
  PUBLIC_PROFILE,
  UNAPPROVED_DRIVERS,
} from '../callers.js';

const reason = () => ({ reason: 'A reason' });
const photo = () => form(JPEG);
const fileOf = (type) => `${type}File`;

export default [
  ['GET /drivers/:userId', PUBLIC_PROFILE, 'driver'],
  ['GET /drivers/:userId', APPLICANT_AND_ADMIN, 'pending'],
  ['GET /drivers/:userId/reviews', PUBLIC_PROFILE, 'driver'],
  ['GET /drivers/:userId/reviews', APPLICANT_AND_ADMIN, 'pending'],
  ['GET /invites/:code', ANYONE, 'invite'],
  ...['portrait', 'vehiclePhoto'].map((name) => ['GET /files/:id', PUBLIC_PROFILE, name]),
  ...['professional_licence', 'ncc_licence', 'insurance'].map((type) => [
    'GET /files/:id',
    PUBLIC_PROFILE,
    fileOf(type),
  ]),
  ...['id_card', 'vehicle_registration'].map((type) => [
    'GET /files/:id',
    DRIVER_AND_ADMIN,
    fileOf(type),
  ]),
  ['GET /files/:id', APPLICANT_AND_ADMIN, 'pendingPortrait'],
  ['GET /favourites', PASSENGERS],
  ['PUT /favourites/:driverId', PASSENGERS, 'driver'],
  ['DELETE /favourites/:driverId', PASSENGERS, 'driver'],

  ['GET /driver', DRIVERS],
  ['PATCH /driver', DRIVERS, '', () => ({ notes: 'Notes' })],
  ['PUT /driver/areas', DRIVERS, '', () => ({ areas: [{ level: 'region', placeCode: '12' }] })],
  ['POST /driver/areas', DRIVERS, '', () => ({ level: 'region', placeCode: '12' })],
  ['DELETE /driver/areas/:placeCode', DRIVERS, 'area'],
  ['POST /driver/photo', DRIVERS, '', photo],
  ['POST /driver/documents', DRIVERS, '', () => form(JPEG, { type: 'id_card' })],
  ['POST /driver/documents/:id/back', ITS_DRIVER, 'document', photo],
  ['POST /driver/vehicles', DRIVERS, '', () => SALOON],
  ['PATCH /driver/vehicles/:id', ITS_DRIVER, 'vehicle', () => ({ seats: 3 })],
  ['DELETE /driver/vehicles/:id', ITS_DRIVER, 'vehicle'],
  ['POST /driver/vehicles/:id/photos', ITS_DRIVER, 'vehicle', photo],
  ['DELETE /driver/vehicles/:id/photos/:fileId', ITS_DRIVER, 'vehicle vehiclePhoto'],
  ['POST /driver/submit', UNAPPROVED_DRIVERS],

  ['GET /admin/drivers', ADMIN],
  ['GET /admin/drivers/:userId', ADMIN, 'driver'],
  ['POST /admin/drivers/:userId/approve', ADMIN, 'applicant'],
  ['POST /admin/drivers/:userId/reject', ADMIN, 'applicant', reason],
  ['POST /admin/documents/:id/verify', ADMIN, 'document'],
  ['POST /admin/documents/:id/refuse', ADMIN, 'document', reason],
];
