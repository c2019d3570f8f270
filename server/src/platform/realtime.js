import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { LIMITS } from '#core';
import { afterCommit } from './database/index.js';
import { openPool } from './database/postgres.js';
import { describeError } from './errors.js';

const ADAPTER_POOL_SIZE = 4;

/**
 * Socket.IO on the app's own server. A socket is in two rooms, named by its user's id and by its
 * token's hash. `authenticate(token)` gives the user or throws.
 */
export function createRealtime(app, { settings, log, authenticate, onEvent }) {
  const io = new Server(app.server, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: LIMITS.jsonBytes,
  });
  const pool =
    settings.databaseUrl && openPool(settings.databaseUrl, { max: ADAPTER_POOL_SIZE, log });
  if (pool) {
    const errorHandler = (err) => log.warn({ err }, 'Could not pass an event between processes');
    io.adapter(createAdapter(pool, { errorHandler }));
  }

  io.use(async (socket, next) => {
    try {
      const { id, tokenHash } = await authenticate(socket.handshake.auth.token);
      socket.data.rooms = [id, tokenHash];
      next();
    } catch (error) {
      const { status, body } = describeError(error, log);
      next(Object.assign(new Error(body.message), { data: { status, ...body } }));
    }
  });

  const handlers = new Map();
  io.on('connection', (socket) => {
    socket.join(socket.data.rooms);
    // One socket's events are answered one by one, so that chat lines keep their order.
    let latest = Promise.resolve();
    socket.onAny((...event) => (latest = latest.then(() => answer(...event))));

    async function answer(event, ...values) {
      const acknowledge = typeof values.at(-1) === 'function' ? values.pop() : () => {};
      if (!handlers.has(event)) return;
      try {
        const user = await authenticate(socket.handshake.auth.token);
        acknowledge(await handlers.get(event)(user, values[0]));
      } catch (error) {
        const { code, message } = describeError(error, log).body;
        acknowledge({ error: { code, message } });
      }
    }
  });

  return {
    /** Sends an event to some users, once `executor`, if it is a transaction, has committed. */
    emit(executor, userIds, event, payload) {
      // To Socket.IO, no rooms means everyone.
      if (!userIds.length) return;
      afterCommit(executor, () => {
        onEvent?.(event, payload);
        io.to(userIds).emit(event, payload);
      });
    },
    /** Closes, on every process, the sockets of a user (by id) or of a token (by hash). */
    disconnect(executor, room) {
      afterCommit(executor, () => io.in(room).disconnectSockets(true));
    },
    /** Answers a client's event: `handler(user, payload)` gives the acknowledgement or throws. */
    on: (event, handler) => handlers.set(event, handler),
    /** Drops the connections rather than dismissing them, so that clients reconnect. */
    dropConnections: () => void io.engine.close(),
    async close() {
      await io.sockets.adapter.close();
      if (pool) await pool.end();
    },
  };
}
