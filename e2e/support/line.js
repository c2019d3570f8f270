/**
 * Stands between a page and the server's socket. Pass `prepare` to `open`. While `holding` is set,
 * frames to the page that it accepts are dropped and listed in `held`; `cut` drops the link, and
 * while `down` is set it stays down.
 */
export function socketLine() {
  const links = new Set();
  const line = {
    holding: null,
    down: false,
    held: [],
    connections: 0,
    cut: () => Promise.all([...links].map((link) => links.delete(link) && link.close())),
    prepare: (page) =>
      page.routeWebSocket(/socket\.io/, (link) => {
        links.add(link);
        link.connectToServer().onMessage((frame) => {
          if (frame.startsWith('40')) line.connections += 1;
          if (line.holding?.(frame)) line.held.push(frame);
          else link.send(frame);
          // Only after the handshake: a link that is cut before it is waited for until it times out.
          if (line.down) link.close();
        });
      }),
  };
  return line;
}

// The packet types of Socket.IO's protocol.
export const isEvent = (frame) => frame.startsWith('42');
export const isAcknowledgement = (frame) => frame.startsWith('43');
