import { Agent } from 'node:http';
import { io } from 'socket.io-client';

/** The phone's own connection to the server, which a test can cut while everyone else keeps theirs. */
export function createLine() {
  const sockets = new Set();
  let up = true;

  const agent = new (class extends Agent {
    createConnection(options) {
      const socket = super.createConnection(options);
      sockets.add(socket.once('close', () => sockets.delete(socket)));
      if (!up) socket.destroy();
      return socket;
    }
  })();

  return {
    agent,
    io: (url, options) => io(url, { ...options, agent }),
    setUp(value) {
      up = value;
      if (!up) sockets.forEach((socket) => socket.destroy());
    },
  };
}
