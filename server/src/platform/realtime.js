import { Server } from 'socket.io';
import { LIMITS, phrase } from '#core';
import { afterCommit } from './database/index.js';
import { ApiError, describeError, tooMany } from './errors.js';
import { createWriteQueue } from './writeQueue.js';
import { languageOf } from './languageOf.js';
import { relayEvents } from './relay.js';

/** How many of one socket's events may wait for an answer, and so be held in memory. */
const MAX_WAITING = 200;
/** A client gives up on a line that has been silent for the sum of these. */
const HEARTBEAT = { pingInterval: 4000, pingTimeout: 5000 };
const TOO_FAST = phrase('You are sending too fast. Wait a moment');

// A browser cannot set a WebSocket's headers, so the app names its language beside its token.
const languageOfSocket = ({ handshake: { auth, headers } }) =>
  languageOf({ headers: auth.language ? { 'accept-language': String(auth.language) } : headers });

/**
 * Socket.IO on the app's own server. A socket is in two rooms, named by its user's id and by its
 * token's hash. `authenticate(token)` gives the user or throws.
 */
export async function createRealtime(app, { settings, log, authenticate, onEvent }) {
  const io = new Server(app.server, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: LIMITS.jsonBytes,
    ...HEARTBEAT,
  });
  // Clients that may have missed events are dropped, not dismissed, so they reconnect and catch up.
  const onGap = () => io.sockets.sockets.forEach(({ conn }) => conn.close());
  const connectedHere = (userIds) => userIds.filter((id) => io.sockets.adapter.rooms.has(id));
  const enqueue = createWriteQueue();
  function deliver(userIds, event, payload) {
    const rooms = connectedHere(userIds);
    // To Socket.IO, no rooms means everyone.
    if (rooms.length) enqueue(rooms.length, () => io.local.to(rooms).emit(event, payload));
  }
  const relay =
    settings.databaseUrl &&
    (await relayEvents(io, settings.databaseUrl, { log, onGap, deliver, connectedHere }));

  io.use(async (socket, next) => {
    try {
      const { id, tokenHash } = await authenticate(socket.handshake.auth.token);
      socket.data.rooms = [id, tokenHash];
      next();
    } catch (error) {
      const { status, body } = describeError(error, log, languageOfSocket(socket));
      next(Object.assign(new Error(body.message), { data: { status, ...body } }));
    }
  });

  const handlers = new Map();
  io.on('connection', (socket) => {
    socket.join(socket.data.rooms);
    // A token that ended during the handshake closed its room before this socket was in it.
    authenticate(socket.handshake.auth.token).catch((error) => {
      if (error instanceof ApiError) socket.disconnect(true);
    });
    // One socket's events are answered one by one, so that chat lines keep their order.
    let latest = Promise.resolve();
    let waiting = 0;
    socket.onAny((event, ...values) => {
      if (!handlers.has(event)) return;
      const acknowledge = typeof values.at(-1) === 'function' ? values.pop() : () => {};
      const refuse = (error) => {
        const { code, message } = describeError(error, log, languageOfSocket(socket)).body;
        acknowledge({ error: { code, message } });
      };
      if (waiting >= MAX_WAITING) return refuse(tooMany(TOO_FAST));
      waiting++;
      latest = latest
        .then(() => authenticate(socket.handshake.auth.token))
        .then((user) => handlers.get(event)(user, values[0]))
        .then(acknowledge, refuse)
        .finally(() => waiting--);
    });
  });

  return {
    /** Sends an event to some users, once `executor`, if it is a transaction, has committed. */
    emit(executor, userIds, event, payload) {
      if (!userIds.length) return;
      afterCommit(executor, () => {
        onEvent?.(event, payload);
        deliver(userIds, event, payload);
        relay?.pass(userIds, event, payload);
      });
    },
    /** Those of some users who have a socket open, on any process, as a Set. */
    async connectedAmong(userIds) {
      const elsewhere = relay ? await relay.connectedElsewhere(userIds) : [];
      return new Set([...connectedHere(userIds), ...elsewhere]);
    },
    /** Closes, on every process, the sockets of a user (by id) or of a token (by hash). */
    disconnect(executor, room) {
      afterCommit(executor, () => io.in(room).disconnectSockets(true));
    },
    /** Answers a client's event: `handler(user, payload)` gives the acknowledgement or throws. */
    on: (event, handler) => handlers.set(event, handler),
    /** For a drain: drops every connection, so that its client reconnects, and takes no more. */
    dropConnections: () => void io.engine.close(),
    close: async () => relay?.close(),
  };
}
