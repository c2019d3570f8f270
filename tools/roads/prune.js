// Leaves out what no route uses, and finds how far from a route's ends each node can matter.
import { REACH_MINUTES } from '../../core/src/roads/format.js';
import { nearestAmong } from './geometry.js';
import { places } from './sources.js';
import { treeGrower } from './trees.js';

const LONGEST_JOINED_MINUTES = 25;
// A link that saves less than this share of its time is not worth its bytes.
const LEAST_SAVING = 0.04;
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

// Takes the links shortest first, and leaves out a minor road that those already taken nearly match.
function withoutShortCuts(nodeCount, links) {
  const { grow, add } = treeGrower(nodeCount, []);
  return links
    .toSorted((one, other) => one.effort - other.effort)
    .filter((link) => {
      const matched = link.effort * (link.kind === 'local' ? 1 + LEAST_SAVING : 1);
      const isNeeded = link.kind === 'ferry' || grow(link.a, matched).effort[link.b] > matched;
      if (isNeeded) add(link);
      return isNeeded;
    });
}

/** The links that save time: all such in Italy, and abroad those on the way to a listed place. */
export function usedLinks(nodes, links) {
  const { grow } = treeGrower(nodes.length, links);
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
  const kept = links.filter(
    ({ from, to }, link) => used.has(link) || (isInItaly(from) && isInItaly(to)),
  );
  return withoutShortCuts(nodes.length, kept);
}

const reversed = (link) => ({
  ...link,
  from: link.to,
  to: link.from,
  bends: link.bends.toReversed(),
});

/** Makes one link of two that meet at a junction with no other way out, which becomes a bend. */
export function withoutIdleJunctions(links) {
  const linksAt = new Map();
  const attach = (link) => {
    for (const end of [link.from, link.to])
      linksAt.set(end, (linksAt.get(end) ?? new Set()).add(link));
  };
  links.forEach(attach);
  for (const [node, meeting] of linksAt) {
    if (node.id || meeting.size !== 2) continue;
    const [one, other] = meeting;
    const into = one.to === node ? one : reversed(one);
    const onward = other.from === node ? other : reversed(other);
    const effort = into.effort + onward.effort;
    if (into.from === onward.to || effort > LONGEST_JOINED_MINUTES) continue;
    for (const link of [one, other])
      for (const end of [link.from, link.to]) linksAt.get(end).delete(link);
    attach({
      ...{ from: into.from, to: onward.to, bends: [...into.bends, node, ...onward.bends] },
      ...{ km: into.km + onward.km, minutes: effort, effort },
    });
  }
  return [...new Set([...linksAt.values()].flatMap((meeting) => [...meeting]))];
}

/**
 * Each node's reach, as an index into REACH_MINUTES: the furthest that it ever is from the nearer
 * end of a quickest route through it. A search can skip a node that is further than that from both.
 */
export function reachLevels(nodeCount, links) {
  const { grow } = treeGrower(nodeCount, links);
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
