import FlatQueue from 'flatqueue';
import { QUICKEST_PACE } from './format.js';

// The queue holds whole numbers, which an interpreter reads without allocating.
const TICKS_A_MINUTE = 10_000;

/**
 * Makes `quickest(start, goal)`, which gives the exits to take between two nodes, or null. It is A*
 * that skips a node lying further from both ends than its reach, as no quickest route passes there.
 */
export function routeFinder({ nodeCount, x, y, z, reaches, efforts, firstExit, nextExit, exitTo }) {
  const best = new Float64Array(nodeCount);
  const cameBy = new Int32Array(nodeCount);
  const queue = new FlatQueue();

  function exitsBack(start, goal) {
    const exits = [];
    for (let node = goal; node !== start; node = exitTo[cameBy[node] ^ 1]) exits.push(cameBy[node]);
    return exits.reverse();
  }

  return function quickest(start, goal) {
    const [goalX, goalY, goalZ] = [x[goal], y[goal], z[goal]];
    best.fill(Infinity);
    best[start] = 0;
    queue.clear();
    queue.push(start, 0);
    while (queue.length > 0) {
      const node = queue.pop();
      if (node === goal) return exitsBack(start, goal);
      const soFar = best[node];
      if (soFar < 0) continue;
      // Marks the node as left for good: nothing is less, so nothing queues it again.
      best[node] = -1;
      for (let exit = firstExit[node]; exit !== -1; exit = nextExit[exit]) {
        const next = exitTo[exit];
        const effort = soFar + efforts[exit >> 1];
        if (effort >= best[next]) continue;
        const dx = x[next] - goalX;
        const dy = y[next] - goalY;
        const dz = z[next] - goalZ;
        const leastLeft = QUICKEST_PACE * Math.sqrt(dx * dx + dy * dy + dz * dz);
        best[next] = effort;
        if (effort > reaches[next] && leastLeft > reaches[next]) continue;
        cameBy[next] = exit;
        queue.push(next, ((effort + leastLeft) * TICKS_A_MINUTE) | 0);
      }
    }
    return null;
  };
}
