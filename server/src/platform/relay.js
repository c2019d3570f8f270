import { EventEmitter, once } from 'node:events';
import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import { CONNECTION_OPTIONS, openPool } from './database/postgres.js';

const POOL_SIZE = 3;
/** Events travel together, since PostgreSQL commits one notification at a time, server-wide. */
const GATHER_MS = 10;
/** PostgreSQL takes fewer than 8,000 bytes, and the adapter would try exactly that many. */
const LONGEST_NOTIFY = 7999;

/**
 * Links the processes on one PostgreSQL, and resolves once it hears the others.
 * What one process gives to `pass`, the others give to `deliver`. `onGap` is called whenever it
 * hears them again after a lost connection.
 */
export async function relayEvents(io, connectionString, { log, onGap, deliver, connectedHere }) {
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

  io.adapter(
    createAdapter(
      { connect, query: pool.query.bind(pool) },
      { errorHandler, payloadThreshold: LONGEST_NOTIFY },
    ),
  );
  await once(state, 'listening');
  state.on('listening', onGap);
  // The others' answers to the adapter's first greeting may have come before it listened.
  io.sockets.adapter.init();

  const gathered = [];
  const sendGathered = () => gathered.length && io.serverSideEmit('events', gathered.splice(0));
  io.on('events', (events) => events.forEach((event) => deliver(...event)));
  io.on('presence', (userIds, answer) => answer(connectedHere(userIds)));

  return {
    /** A process that does not answer has most likely died, and its sockets with it. */
    connectedElsewhere: (userIds) =>
      new Promise((resolve) =>
        io.serverSideEmit('presence', userIds, (_timeout, answers) => resolve(answers.flat())),
      ),
    pass(...event) {
      if (gathered.push(event) === 1) setTimeout(sendGathered, GATHER_MS);
    },
    async close() {
      closed = true;
      sendGathered();
      await io.sockets.adapter.close();
      await Promise.all([listener.end(), pool.end()]);
    },
  };
}
