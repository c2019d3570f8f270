import { say } from '#core';
import { isAmong } from '../../platform/database/index.js';
import { hasStatus } from '../../trips/index.js';
import { about, readTrips, tripItem, unseenQuery } from './shared.js';

export const request = {
  hook: 'requestSent',
  newsOf: (_trx, requestId, driverIds) => [{ subject: requestId, readerIds: driverIds }],

  unseen: unseenQuery((db, $) =>
    db
      .selectFrom('requests')
      .crossJoin('users')
      .select(['users.id as readerId', 'requests.id as subject'])
      .where(isAmong(db, 'requests.id', $('subjects')))
      .where(hasStatus(['open'], $('now')))
      .where(isAmong(db, 'users.id', $('readerIds')))
      .where(({ exists, selectFrom }) =>
        exists(
          selectFrom('recipients')
            .select('driverSeq')
            .whereRef('requestSeq', '=', 'requests.seq')
            .whereRef('driverSeq', '=', 'users.seq')
            .where('seenAt', 'is', null)
            .where('skippedAt', 'is', null),
        ),
      )
      .where(({ exists, selectFrom }) =>
        exists(
          selectFrom('driverProfiles')
            .select('userId')
            .whereRef('userId', '=', 'users.id')
            .where('driverProfiles.status', '=', 'approved'),
        ),
      )
      .where(({ exists, not, selectFrom }) =>
        not(
          exists(
            selectFrom('quotes')
              .select('quotes.id')
              .whereRef('requestId', '=', 'requests.id')
              .whereRef('driverId', '=', 'users.id'),
          ),
        ),
      ),
  ),

  read: readTrips,
  words: (trips, { link }) => ({
    subject: about(
      say('{count, plural, one {New request} other {# new requests}}', { count: trips.length }),
      trips.map((trip) => ({ trip })),
    ),
    intro: say(
      '{count, plural, one {A passenger asks for your price.} other {# requests wait for your price.}}',
      { count: trips.length },
    ),
    items: trips.map((trip) => tripItem(trip, link(say('Send a quote'), `offers/${trip.id}`))),
    link: trips.length > 1 && link(say('Open My Offers'), ''),
  }),
};
