import { messageBody, messageReply, pageOf, pageQuery, threadReply } from '#core';
import { parseInput } from '../platform/errors.js';
import { route } from '../platform/http.js';
import { eraseMessagesOf, listMessages, markRead, sendMessage } from './messages.js';
import { openThread } from './threads.js';

const roles = ['passenger', 'driver'];

export function registerChat(app, context) {
  const { db, realtime } = context;
  const threadOf = async ({ user, params: { id, driverId } }) =>
    (await openThread(db, user, { requestId: id, driverId })).thread;

  app.get('/requests/:id/threads/:driverId', route({ roles, reply: threadReply }), threadOf);
  app.post('/requests/:id/threads/:driverId/read', route({ roles }), async (request) =>
    markRead(context, request.user, await threadOf(request)),
  );
  app.get(
    '/requests/:id/messages/:driverId',
    route({ roles, query: pageQuery, reply: pageOf(messageReply) }),
    async (request) => listMessages(db, await threadOf(request), request.query.cursor),
  );
  realtime.on('message:send', (user, payload) =>
    sendMessage(context, user, parseInput(messageBody, payload)),
  );
  context.hooks.deleted.push((trx, { id }) => eraseMessagesOf(trx, id));
}
