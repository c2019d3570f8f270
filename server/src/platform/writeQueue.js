/** About 10 ms of writing. */
const SOCKETS_PER_TURN = 1000;

/**
 * Gives `enqueue(size, write)`, which runs writes to `size` sockets in the order given. Once a turn
 * of the event loop has had its share, the rest wait for the next, so that calls are answered
 * between the events of a burst.
 */
export function createWriteQueue() {
  const waiting = [];
  let written = 0;

  function work() {
    while (waiting.length && written < SOCKETS_PER_TURN) {
      const [size, write] = waiting.shift();
      if (!written) setImmediate(nextTurn);
      written += size;
      write();
    }
  }
  function nextTurn() {
    written = 0;
    work();
  }

  return (size, write) => {
    waiting.push([size, write]);
    work();
  };
}
