import { sql } from 'kysely';
import { say } from '#core';
import { selectUnseen } from '../looks.js';
import { unseenQuery } from './shared.js';

const withProfile = (query) =>
  query.innerJoin('driverProfiles', 'driverProfiles.userId', 'subject');

const refusedDocuments = (db) =>
  db.selectFrom('documents').select('refusalReason').where('refusalReason', 'is not', null);

function outcomeOf({ status, statusReason, refusals }) {
  if (status === 'rejected') {
    return {
      subject: say('Your profile was not approved'),
      intro: say('You can put it right and submit it again.'),
      facts: [[say('Reason'), statusReason]],
    };
  }
  if (refusals.length) {
    return {
      subject: say(
        '{count, plural, one {A document was refused} other {# documents were refused}}',
        { count: refusals.length },
      ),
      intro: say('Open your profile to replace what was refused.'),
      facts: refusals.map(({ refusalReason }) => [say('Reason'), refusalReason]),
    };
  }
  return {
    subject: say('Your profile is approved'),
    intro: say('Requests in your service area now reach you.'),
  };
}

export const decision = {
  hook: 'driverDecided',
  isUrgent: true,
  needsLook: true,
  newsOf: (_trx, driverId) => [{ subject: driverId, readerIds: [driverId] }],
  unseen: unseenQuery((db, $) =>
    selectUnseen(db, $, 'decision')
      .$call(withProfile)
      .where((eb) =>
        eb.or([
          eb('status', 'in', ['approved', 'rejected']),
          eb.exists(refusedDocuments(eb).whereRef('driverId', '=', 'subject')),
        ]),
      ),
  ),
  read: async (db, [driverId]) => ({
    ...(await db
      .selectFrom('driverProfiles')
      .select(['status', 'statusReason'])
      .where('userId', '=', driverId)
      .executeTakeFirstOrThrow()),
    refusals: await refusedDocuments(db).where('driverId', '=', driverId).execute(),
  }),
  words: (profile, { link }) => ({
    ...outcomeOf(profile),
    link: link(say('Open your profile'), 'profile'),
  }),
};

export const waitingDriver = {
  hook: 'driverWaiting',
  needsLook: true,
  async newsOf(trx, driverId) {
    const admins = await trx
      .selectFrom('users')
      .select('id')
      .where('role', '=', sql.lit('admin'))
      .where('deletedAt', 'is', null)
      .execute();
    return [{ subject: driverId, readerIds: admins.map(({ id }) => id) }];
  },
  unseen: unseenQuery((db, $) =>
    selectUnseen(db, $, 'waitingDriver').$call(withProfile).where('waitingSince', 'is not', null),
  ),
  read: (_db, driverIds) => driverIds,
  words: (driverIds, { link }) => ({
    subject: say(
      '{count, plural, one {A driver waits for review} other {# drivers wait for review}}',
      { count: driverIds.length },
    ),
    intro: say('A profile or a document needs to be checked by an administrator.'),
    link: link(say('Open the review'), driverIds.length > 1 ? '' : `review/${driverIds[0]}`),
  }),
};
