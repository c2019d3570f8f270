import { EventEmitter, once } from 'node:events';
import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import { CONNECTION_OPTIONS, openPool } from './database/postgres.js';

const POOL_SIZE = 3;

/**
 * Carries `io`'s events between the processes on one PostgreSQL, and resolves with `{close}` once it
 * hears the others. `onGap` is called whenever it hears them again after a lost connection.
 */
export async function relayEvents(io, connectionString, { log, onGap }) {
  const pool = openPool(connectionString, { max: POOL_SIZE, log });
  const errorHandler = (err) => log.warn({ err }, 'Could not pass an event between processes');
  const state = new EventEmitter();
  let listener;
  let closed = false;

  // The adapter never gives a lost listener back to its pool, which would then run dry and never
  // end. So the listener is a connection of its own, whose only query is the adapter's LISTEN.
  async function connect() {
    if (closed) return new Promise(() => {});
    const client = (listener = new pg.Client({ connectionString, ...CONNECTION_OPTIONS }));
    client.on('error', errorHandler);
    await client.connect();
    const query = client.query.bind(client);
    return Object.assign(client, {
      query: (listen) => query(listen).then(() => state.emit('listening')),
      release() {},
    });
  }

  io.adapter(createAdapter({ connect, query: pool.query.bind(pool) }, { errorHandler }));
  await once(state, 'listening');
  state.on('listening', onGap);

  return {
    async close() {
      closed = true;
      await io.sockets.adapter.close();
      await Promise.all([listener.end(), pool.end()]);
    },
  };
}
