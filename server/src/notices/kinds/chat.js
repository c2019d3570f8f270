import { say } from '#core';
import { isAmong } from '../../platform/database/index.js';
import { about, byTrip, tripItem, unseenQuery } from './shared.js';

export const chat = {
  hook: 'messageSent',
  async newsOf(trx, { requestId, driverId, senderId, recipientId }) {
    const { id } = await trx
      .selectFrom('messages')
      .select('id')
      .where((eb) => eb.and({ requestId, driverId, senderId }))
      .orderBy('seq', 'desc')
      .limit(1)
      .executeTakeFirstOrThrow();
    return [{ subject: id, readerIds: [recipientId] }];
  },

  unseen: unseenQuery((db, $) =>
    db
      .selectFrom('messages')
      .select(['recipientId as readerId', 'id as subject'])
      .where(isAmong(db, 'id', $('subjects')))
      .where('readAt', 'is', null),
  ),

  async read(db, messageIds) {
    const threads = await db
      .selectFrom('messages')
      .select(['requestId', 'driverId', db.fn.countAll().as('count')])
      .where(isAmong(db, 'id', JSON.stringify(messageIds)))
      .groupBy(['requestId', 'driverId'])
      .execute();
    const groups = await byTrip(db, threads);
    return groups.flatMap(({ trip, rows }) => rows.map((thread) => ({ trip, ...thread })));
  },

  words(threads, { link }) {
    const count = threads.reduce((sum, thread) => sum + thread.count, 0);
    const subject = say('{count, plural, one {New message} other {# new messages}}', { count });
    return {
      subject: about(subject, threads),
      intro: say(
        '{count, plural, one {You have an unread message.} other {You have # unread messages.}}',
        { count },
      ),
      items: threads.map(({ trip, driverId }) =>
        tripItem(trip, link(say('Open the chat'), `chat/${trip.id}/${driverId}`)),
      ),
    };
  },
};
