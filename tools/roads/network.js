// Joins the places to each other and to the highways. The links have no costs yet.
import Delaunator from 'delaunator';
import { distanceKm } from '../../core/src/places/distance.js';
import { closedGroups, ferries, ridges, slowRoads } from './curated.js';
import {
  between,
  flat,
  lengthKm,
  nearestAmong,
  pairsOf,
  rounded,
  segmentsCross,
} from './geometry.js';
import { crossings, highwayLinks, isFast, junctions, nearestJunctions } from './highways.js';
import { places, settlements } from './sources.js';
import { roughnessAt } from './terrain.js';
import { bendsRoundWater, landMassAt } from './water.js';

const LONGEST_LINK_KM = 35;
const TWIN_KM = 0.2;
const TIE_KM = 5;
const AROUND_FOREIGN_PLACE_KM = 30;
const ALPINE_ROUGHNESS = 0.55;
const LONGEST_ALPINE_BORDER_KM = 5;

const nearestForeign = nearestAmong(places.filter((place) => place.country));

// The directory has few places abroad, so other settlements carry the minor roads there.
const foreignVillages = settlements
  .filter((town) => town.country !== 'IT' && landMassAt(town))
  .filter((town) => nearestForeign(town, { count: 1, km: AROUND_FOREIGN_PLACE_KM }).length > 0)
  .map((town) => ({ ...rounded(town), country: town.country }));
const towns = [...places, ...foreignVillages];
const nearestTowns = nearestAmong(towns);

/** The directory's places, in their order, and then the points that only carry roads. */
export const nodes = [...towns, ...junctions];

const numbers = new Map(nodes.map((node, number) => [node, number]));
const linksByEnds = new Map();
const keyOf = (from, to) => [numbers.get(from), numbers.get(to)].sort().join();

function add(link) {
  const { from, to, bends } = link;
  const key = keyOf(from, to);
  if (linksByEnds.has(key)) return;
  const lineKm = Math.max(link.lineKm ?? 0, lengthKm([from, ...bends, to]));
  linksByEnds.set(key, { ...link, lineKm, a: numbers.get(from), b: numbers.get(to) });
}

const ridgeSegments = ridges.flatMap(pairsOf);

const isBlocked = (from, to) =>
  closedGroups.get(from) !== closedGroups.get(to) ||
  ridgeSegments.some((segment) => segmentsCross([from, to], segment));

const crossesAlpineBorder = (from, to) =>
  !from.country !== !to.country &&
  distanceKm(from, to) > LONGEST_ALPINE_BORDER_KM &&
  roughnessAt(between(from, to, 0.5)) > ALPINE_ROUGHNESS;

function addOverLand(from, to, kind, more) {
  if (linksByEnds.has(keyOf(from, to)) || isBlocked(from, to)) return;
  if (landMassAt(from) !== landMassAt(to)) return;
  const bends = bendsRoundWater(from, to, 1.5 * distanceKm(from, to) + 1);
  if (bends) add({ from, to, bends, kind, ...more });
}

function addCurated() {
  for (const ferry of ferries) add({ ...ferry, kind: 'ferry' });
  for (const road of slowRoads) {
    const bends = pairsOf([road.from, ...road.bends, road.to])
      .flatMap(([a, b]) => [...(bendsRoundWater(a, b, 1.6 * distanceKm(a, b) + 1) ?? []), b])
      .slice(0, -1);
    add({ ...road, bends, kind: 'curated' });
  }
}

function addLocalRoads() {
  const { triangles } = Delaunator.from(towns.map(flat));
  for (let i = 0; i < triangles.length; i += 1) {
    const [from, to] = [towns[triangles[i]], towns[triangles[i % 3 === 2 ? i - 2 : i + 1]]];
    if (distanceKm(from, to) > LONGEST_LINK_KM || crossesAlpineBorder(from, to)) continue;
    // Where a third town lies nearer to the middle than the ends do, the road tends to go by it.
    const [nearest] = nearestTowns(between(from, to, 0.5), { count: 1 });
    addOverLand(from, to, 'local', { skipsTown: nearest !== from && nearest !== to });
  }
}

// The triangulation has only one of two places that share a position.
function addTwins() {
  for (const town of towns) {
    for (const twin of nearestTowns(town, { km: TWIN_KM }))
      if (twin !== town) addOverLand(town, twin, 'local');
  }
}

function addTies() {
  const tie = (town, junction) =>
    town && junction && addOverLand(town, junction, isFast(junction) ? 'ramp' : 'local');
  for (const town of towns) {
    for (const where of [isFast, (junction) => !isFast(junction)])
      tie(town, nearestJunctions(town, { count: 1, km: TIE_KM, where })[0]);
  }
  for (const junction of junctions)
    tie(nearestTowns(junction, { count: 1, km: TIE_KM })[0], junction);
  for (const [from, to] of crossings) {
    const slower = isFast(from) && isFast(to) ? 'dual' : 'main';
    addOverLand(from, to, isFast(from) === isFast(to) ? slower : 'ramp');
  }
}

function reachedFromRome() {
  const neighbours = nodes.map(() => []);
  for (const { a, b, from, to } of linksByEnds.values()) {
    neighbours[a].push(to);
    neighbours[b].push(from);
  }
  const reached = new Set([places.find(({ name }) => name === 'Roma')]);
  for (const node of reached) for (const next of neighbours[numbers.get(node)]) reached.add(next);
  return reached;
}

// A place that all of the above leaves cut off is joined to the nearest one that is not.
function addStragglers() {
  for (;;) {
    const reached = reachedFromRome();
    const [nearest] = places
      .filter((place) => !reached.has(place))
      .map((from) => {
        const where = (town) => reached.has(town) && landMassAt(town) === landMassAt(from);
        const [to] = nearestTowns(from, { count: 1, km: 2 * LONGEST_LINK_KM, where });
        if (!to) throw new Error(`No road or ferry reaches ${from.name}`);
        return { from, to, km: distanceKm(from, to) };
      })
      .sort((a, b) => a.km - b.km);
    if (!nearest) return;
    const { from, to, km } = nearest;
    add({ from, to, bends: bendsRoundWater(from, to, 4 * km + 2) ?? [], kind: 'local' });
  }
}

addCurated();
highwayLinks.forEach(add);
addLocalRoads();
addTwins();
addTies();
addStragglers();

/** `{a, b, from, to, bends, kind, lineKm}`: `a` and `b` number the nodes `from` and `to`. */
export const links = [...linksByEnds.values()];
