// Leaves out what no route uses, and finds how far from a route's ends each node can matter.
import { REACH_MINUTES } from '../../core/src/roads/format.js';
import { places } from './sources.js';
import { treeGrower } from './trees.js';
import { nearestAmong } from './geometry.js';

const BORDER_KM = 40;
const EVERY_NTH_PLACE = { nearBorder: 6, elsewhere: 150 };

const nearestItalian = nearestAmong(places.filter((place) => !place.country));
const nearestForeign = nearestAmong(places.filter((place) => place.country));
const isInItaly = (node) =>
  node.id ? !node.country : !node.country && nearestItalian(node, { count: 1, km: 12 }).length > 0;

function isSampled(place, row) {
  const isNearBorder = nearestForeign(place, { count: 1, km: BORDER_KM }).length > 0;
  return place.country || row % EVERY_NTH_PLACE[isNearBorder ? 'nearBorder' : 'elsewhere'] === 0;
}

/** In Italy, the links that are the quickest way between their ends; abroad, those on a route. */
export function usedLinks(nodes, links) {
  const grow = treeGrower(nodes.length, links);
  const used = new Set();
  places.forEach((place, source) => {
    if (!isSampled(place, source)) return;
    const { reached, by, before } = grow(source);
    const leadsToPlace = new Uint8Array(nodes.length).fill(1, 0, places.length);
    for (const node of reached.slice(1).reverse()) {
      if (!leadsToPlace[node]) continue;
      leadsToPlace[before[node]] = 1;
      used.add(by[node]);
    }
  });
  return links.filter(
    ({ a, b, from, to, effort }, link) =>
      used.has(link) || (isInItaly(from) && isInItaly(to) && grow(a, effort).by[b] === link),
  );
}

/**
 * Each node's reach, as an index into REACH_MINUTES: the furthest that it ever is from the nearer
 * end of a quickest route through it. A search can skip a node that is further than that from both.
 */
export function reachLevels(nodeCount, links) {
  const grow = treeGrower(nodeCount, links);
  const longestLink = new Float64Array(nodeCount);
  for (const { a, b, effort } of links)
    for (const end of [a, b]) longestLink[end] = Math.max(longestLink[end], effort);

  const reach = new Float64Array(nodeCount);
  const onward = new Float64Array(nodeCount);
  for (let source = 0; source < nodeCount; source += 1) {
    const radius = 2 * REACH_MINUTES.at(-2) + longestLink[source];
    const { reached, effort, before } = grow(source, radius);
    for (let i = reached.length - 1; i >= 0; i -= 1) {
      const [node, parent] = [reached[i], before[reached[i]]];
      reach[node] = Math.max(reach[node], Math.min(effort[node], onward[node]));
      if (i > 0)
        onward[parent] = Math.max(onward[parent], onward[node] + effort[node] - effort[parent]);
      onward[node] = 0;
    }
  }
  return Array.from(reach, (minutes) => REACH_MINUTES.findIndex((most) => minutes < most));
}
