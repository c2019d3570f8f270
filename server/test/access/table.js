import { randomUUID } from 'node:crypto';
import { PASSWORD, requestFields, SALOON } from '../support/people.js';
import { form, JPEG } from '../support/uploads.js';

/**
 * `passenger` and `driver` own whatever a route names. `stranger` is another passenger, `rival`
 * an approved driver who quoted on the same request, and `undecided` has not chosen a role.
 */
export const CALLERS =
  'anonymous suspended undecided stranger passenger rival pending driver admin'.split(' ');

// The status that each caller gets, in the order above. OK is any success or redirect.
export const OK = 'ok';
// prettier-ignore
const
  ANYONE              = [ OK,  OK,  OK,  OK,  OK,  OK,  OK,  OK,  OK],
  SIGNED_IN           = [401, 403,  OK,  OK,  OK,  OK,  OK,  OK,  OK],
  TRAVELLERS          = [401, 403, 403,  OK,  OK,  OK,  OK,  OK, 403],
  PASSENGERS          = [401, 403, 403,  OK,  OK, 403, 403, 403, 403],
  ITS_PASSENGER       = [401, 403, 403, 404,  OK, 403, 403, 403, 403],
  DRIVERS             = [401, 403, 403, 403, 403,  OK,  OK,  OK, 403],
  UNAPPROVED_DRIVERS  = [401, 403, 403, 403, 403, 409,  OK, 409, 403],
  ITS_RECIPIENTS      = [401, 403, 403, 403, 403,  OK, 404,  OK, 403],
  ITS_DRIVER          = [401, 403, 403, 403, 403, 404, 404,  OK, 403],
  BOTH_PARTIES        = [401, 403, 403, 404,  OK, 404, 404,  OK, 403],
  PUBLIC_PROFILE      = [401, 403, 403,  OK,  OK, 404, 404,  OK,  OK],
  DRIVER_AND_ADMIN    = [401, 403, 403, 404, 404, 404, 404,  OK,  OK],
  APPLICANT_AND_ADMIN = [401, 403, 403, 404, 404, 404,  OK, 404,  OK],
  ADMIN               = [401, 403, 403, 403, 403, 403, 403, 403,  OK];

const email = () => `${randomUUID()}@example.com`;
const reason = () => ({ reason: 'A reason' });
const photo = () => form(JPEG);
const thread = 'request driver';
const fileOf = (type) => `${type}File`;

/**
 * `[route, statuses, names, body]`. `names` are the things of the scene that fill the path's
 * parameters, or else its `token`, and `body(scene, caller)` makes what is sent.
 */
export const ACCESS = [
  ['GET /', ANYONE],
  ['GET /app', ANYONE],
  ['GET /app/*', ANYONE],
  ['GET /health', ANYONE],
  ['GET /info', ANYONE],
  ['GET /openapi.json', ANYONE],
  [
    'POST /auth/signup',
    ANYONE,
    '',
    () => ({ email: email(), password: PASSWORD, displayName: 'A' }),
  ],
  [
    'POST /auth/login',
    ANYONE,
    '',
    async (scene) => ({ email: (await scene.bystander()).email, password: PASSWORD }),
  ],
  ['POST /auth/code/request', ANYONE, '', () => ({ email: email() })],
  ['POST /auth/code/verify', ANYONE, '', (scene) => scene.mailedCode(email())],
  ['GET /me', SIGNED_IN],
  ['PATCH /me', SIGNED_IN, '', () => ({ kind: 'private' })],
  ['GET /me/activity', TRAVELLERS],

  ['POST /requests/reach', PASSENGERS, '', ({ server }) => requestFields(server)],
  ['POST /requests', PASSENGERS, '', ({ server }) => requestFields(server)],
  ['GET /requests', PASSENGERS],
  ['GET /requests/:id', ITS_PASSENGER, 'request'],
  ['POST /requests/:id/cancel', ITS_PASSENGER, 'request'],
  ['GET /offers', DRIVERS],
  ['GET /offers/:requestId', ITS_RECIPIENTS, 'request'],
  ['GET /offers/:requestId', ITS_RECIPIENTS, 'bookedRequest'],
  [
    'PUT /offers/:requestId/quote',
    ITS_RECIPIENTS,
    'request',
    (_, caller) => ({ priceCents: 9900, vehicleId: caller.vehicles?.[0].id }),
  ],
  ['POST /quotes/:id/accept', ITS_PASSENGER, 'quote', () => ({ version: 1 })],
  ['POST /quotes/:id/withdraw', ITS_DRIVER, 'quote'],
  ['POST /quotes/:id/decline', ITS_DRIVER, 'acceptedQuote'],
  ['POST /quotes/:id/confirm', ITS_DRIVER, 'acceptedQuote', () => ({ paymentMode: 'pay_later' })],
  ['POST /quotes/:id/review', ITS_PASSENGER, 'completedQuote', () => ({ stars: 5 })],

  ['GET /requests/:id/threads/:driverId', BOTH_PARTIES, thread],
  ['POST /requests/:id/threads/:driverId/read', BOTH_PARTIES, thread],
  ['GET /requests/:id/messages/:driverId', BOTH_PARTIES, thread],
  [
    'POST /payments/paypal/order',
    ITS_PASSENGER,
    '',
    async (scene) => ({ quoteId: (await scene.bookedQuote()).id }),
  ],
  ['POST /payments/paypal/order/:id/capture', ITS_PASSENGER, 'order'],
  ['POST /payments/paypal/order/:id/cancel', ITS_PASSENGER, 'order'],
  ['GET /payments/paypal/return', ANYONE, 'order'],
  ['GET /payments/paypal/cancel', ANYONE, 'order'],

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
  ['POST /driver/photo', DRIVERS, '', photo],
  ['POST /driver/documents', DRIVERS, '', () => form(JPEG, { type: 'id_card' })],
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
  ['GET /admin/users', ADMIN],
  ['POST /admin/users/:userId/suspend', ADMIN, 'bystander', reason],
  ['POST /admin/users/:userId/restore', ADMIN, 'bystander'],

  // These end the caller's token, and the last their account.
  ['POST /auth/logout', SIGNED_IN],
  ['PUT /me/password', SIGNED_IN, '', () => ({ currentPassword: PASSWORD, password: PASSWORD })],
  ['DELETE /me', SIGNED_IN],
];
