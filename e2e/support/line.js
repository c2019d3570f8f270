const HANDSHAKE = '0{"sid":"down","upgrades":[],"pingInterval":25000,"pingTimeout":20000}';

/**
 * Stands between a page and the server's socket. Pass `prepare` to `open`. While `holding` is set,
 * frames to the page that it accepts are dropped and listed in `held`, as is the server's closing; `cut` drops the link, and
 * while `down` is set it stays down.
 */
export function socketLine() {
  const links = new Set();
  const line = {
    holding: null,
    down: false,
    held: [],
    connections: 0,
    refused: 0,
    cut: () => Promise.all([...links].map((link) => links.delete(link) && link.close())),
    prepare: (page) =>
      page.routeWebSocket(/socket\.io/, (link) => {
        if (line.down) {
          // A routed link raises no error, so without a handshake the page would wait for one.
          link.send(HANDSHAKE);
          link.close();
          line.refused += 1;
          return;
        }
        links.add(link);
        const server = link.connectToServer();
        server.onClose(() => line.holding || link.close());
        server.onMessage((frame) => {
          if (frame.startsWith('40')) line.connections += 1;
          if (line.holding?.(frame)) line.held.push(frame);
          else link.send(frame);
        });
      }),
  };
  return line;
}

// The packet types of Socket.IO's protocol.
export const isEvent = (frame) => frame.startsWith('42');
export const isAcknowledgement = (frame) => frame.startsWith('43');
