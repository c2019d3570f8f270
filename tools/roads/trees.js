// Quickest ways from one node to all the others.
import FlatQueue from 'flatqueue';
import { ferryEffort } from '../../core/src/roads/format.js';
import { distanceKm } from '../../core/src/places/distance.js';

/** What a route is chosen by: a road's minutes, or the trouble of a crossing. */
export const effortOf = (link) =>
  link.kind === 'ferry' ? ferryEffort(distanceKm(link.from, link.to)) : link.minutes;

/**
 * For links `{a, b, effort}`, and those that `add` brings later, `grow(source, radius)` gives
 * the nodes `reached`, nearest
 * first, and by node the `effort` to get there, the link it is reached `by` and the node `before`.
 * The next call overwrites these. Nodes one link beyond the radius come last, as leaves.
 */
export function treeGrower(nodeCount, links) {
  const exits = Array.from({ length: nodeCount }, () => []);
  function add({ a, b, effort }, link) {
    exits[a].push({ to: b, link, effort });
    exits[b].push({ to: a, link, effort });
  }
  links.forEach(add);
  const effort = new Float64Array(nodeCount).fill(Infinity);
  const [by, before] = [new Int32Array(nodeCount), new Int32Array(nodeCount)];
  const queue = new FlatQueue();
  let reached = [];

  function grow(source, radius = Infinity) {
    for (const node of reached) effort[node] = Infinity;
    reached = [];
    [effort[source], before[source]] = [0, -1];
    queue.push(source, 0);
    while (queue.length > 0) {
      const soFar = queue.peekValue();
      const node = queue.pop();
      if (soFar > effort[node]) continue;
      reached.push(node);
      if (soFar > radius) continue;
      for (const exit of exits[node]) {
        if (soFar + exit.effort >= effort[exit.to]) continue;
        effort[exit.to] = soFar + exit.effort;
        by[exit.to] = exit.link;
        before[exit.to] = node;
        queue.push(exit.to, effort[exit.to]);
      }
    }
    return { reached, effort, by, before };
  }
  return { grow, add };
}

/** The numbers of the links from a node back to the root of a tree. */
export function linksTo({ by, before }, end) {
  const path = [];
  for (let node = end; before[node] !== -1; node = before[node]) path.push(by[node]);
  return path;
}
