import { requestFields } from '../../support/people.js';
import {
  DRIVERS,
  ITS_DRIVER,
  ITS_PASSENGER,
  ITS_RECIPIENTS,
  OK,
  PASSENGERS,
  TRAVELLERS,
} from '../callers.js';

export default [
  ['GET /me/activity', TRAVELLERS],

  ['POST /requests/reach', PASSENGERS, '', ({ server }) => requestFields(server)],
  ['POST /requests', PASSENGERS, '', ({ server }) => requestFields(server)],
  ['GET /requests', PASSENGERS],
  ['GET /requests/:id', ITS_PASSENGER, 'request'],
  ['POST /requests/:id/cancel', ITS_PASSENGER, 'request'],
  [
    'POST /requests/:id/recipients',
    ITS_PASSENGER,
    'request',
    ({ server }) => requestFields(server),
  ],
  ['POST /requests/:id/keep', ITS_PASSENGER, 'bookedRequest'],
  ['GET /offers', DRIVERS],
  ['POST /offers/:requestId/skip', ITS_RECIPIENTS, 'request'],
  ['DELETE /offers/:requestId/skip', ITS_RECIPIENTS, 'request'],
  ['POST /offers/:requestId/keep', ITS_DRIVER, 'bookedRequest'],
  [
    'POST /offers/:requestId/release',
    ITS_DRIVER.with(ITS_DRIVER.indexOf(OK), 409),
    'bookedRequest',
  ],
  ['GET /offers/:requestId', ITS_RECIPIENTS, 'request'],
  ['GET /offers/:requestId', ITS_RECIPIENTS, 'bookedRequest'],
  [
    'PUT /offers/:requestId/quote',
    ITS_RECIPIENTS,
    'request',
    (_, caller) => ({ priceCents: 9900, vehicleId: caller.vehicles?.[0].id }),
  ],
  ['POST /quotes/:id/accept', ITS_PASSENGER, 'quote', () => ({ version: 1 })],
  ['POST /quotes/:id/unaccept', ITS_PASSENGER, 'acceptedQuote'],
  ['POST /quotes/:id/withdraw', ITS_DRIVER, 'quote'],
  ['POST /quotes/:id/decline', ITS_DRIVER, 'acceptedQuote'],
  ['POST /quotes/:id/confirm', ITS_DRIVER, 'acceptedQuote', () => ({ paymentMode: 'pay_later' })],
  ['POST /quotes/:id/review', ITS_PASSENGER, 'completedQuote', () => ({ stars: 5 })],
];
