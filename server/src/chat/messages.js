import { randomUUID } from 'node:crypto';
import { MINUTE, phrase } from '#core';
import { lockUser } from '../accounts/index.js';
import { isoTime } from '../platform/clock.js';
import { transact } from '../platform/database/index.js';
import { conflict } from '../platform/errors.js';
import { runHooks } from '../platform/hooks.js';
import { readPage } from '../platform/paging.js';
import { openThread } from './threads.js';

const RATE = {
  max: 120,
  window: MINUTE,
  message: phrase('You are sending messages too fast. Wait a minute'),
};

const showMessage = ({ id, clientKey, requestId, driverId, senderId, text, sentAt }) => ({
  id,
  clientKey,
  requestId,
  driverId,
  senderId,
  text,
  sentAt: isoTime(sentAt),
});

const inThread =
  ({ requestId, driverId }) =>
  (query) =>
    query.where('requestId', '=', requestId).where('driverId', '=', driverId);

/** Stores a `messageBody` once, however often it comes, and gives its `{id}`. */
export const sendMessage = ({ db, clock, hooks, limits, realtime }, user, body) =>
  transact(db, async (trx) => {
    // The sender's messages take turns on this row, so a repeat always finds the first.
    const sender = await lockUser(trx, user.id);
    const first = await trx
      .selectFrom('messages')
      .select('id')
      .where('senderId', '=', user.id)
      .where('clientKey', '=', body.clientKey)
      .executeTakeFirst();
    if (first) return first;

    const { peerId, thread } = await openThread(trx, user, body);
    if (!thread.peerAvailable) {
      throw conflict('peer_unavailable', phrase('This person can no longer receive messages'));
    }
    await limits.spend(trx, `chat:${user.id}`, RATE);

    const latest = await trx
      .selectFrom('messages')
      .select('sentAt')
      .$call(inThread(body))
      .orderBy('seq', 'desc')
      .limit(1)
      .executeTakeFirst();
    const message = {
      ...body,
      id: randomUUID(),
      senderId: user.id,
      recipientId: peerId,
      // Each is later than the last, so sorting by time keeps the order of a burst.
      sentAt: Math.max(clock.now(), (latest?.sentAt ?? 0) + 1),
    };
    await trx.insertInto('messages').values(message).execute();
    realtime.emit(trx, [user.id, peerId], 'message:new', {
      ...showMessage(message),
      senderName: sender.displayName,
    });
    const { requestId, driverId, senderId, recipientId } = message;
    await runHooks(hooks.messageSent, trx, { requestId, driverId, senderId, recipientId });
    return { id: message.id };
  });

export async function listMessages(db, thread, cursor) {
  const query = db.selectFrom('messages').selectAll().$call(inThread(thread));
  const { rows, nextCursor } = await readPage(query, { cursor, keys: { seq: 'number' } });
  return { items: rows.map(showMessage), nextCursor };
}

export async function markRead({ db, clock }, user, thread) {
  await db
    .updateTable('messages')
    .set({ readAt: clock.now() })
    .$call(inThread(thread))
    .where('recipientId', '=', user.id)
    .where('readAt', 'is', null)
    .execute();
}

/** Removes what a person who is being deleted has written. */
export const eraseMessagesOf = (trx, userId) =>
  trx.deleteFrom('messages').where('senderId', '=', userId).execute();
