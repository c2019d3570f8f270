// Natural Earth's roads and the curated fast roads, as chains of junctions.
import { closedGroups, fastRoads } from './curated.js';
import { evenSteps, nearestAmong, pairsOf, rounded } from './geometry.js';
import { isInFrame, places, shapesIn } from './sources.js';
import { ashore, bendsRoundWater, landMassAt } from './water.js';

const STEP_KM = 3;
const JOIN_KM = { end: 3.5, middle: 1.8 };
const CLOSED_KM = 5;

export const isFast = ({ kind }) => kind === 'motorway' || kind === 'dual';

function kindOf({ type, expressway }) {
  if (expressway) return 'motorway';
  return type.endsWith('Highway') ? 'main' : 'minor';
}

const sourcedRoads = (await shapesIn('natural_earth/cultural/ne_10m_roads.shp'))
  .filter(({ properties }) => !properties.type.startsWith('Ferry'))
  .flatMap(({ lines, properties }) => lines.map((line) => ({ kind: kindOf(properties), line })));

const nearestPlaces = nearestAmong(places);
const isOpen = (junction) =>
  isFast(junction) || !closedGroups.has(nearestPlaces(junction, { count: 1, km: CLOSED_KM })[0]);

/** `{lat, lng, kind, road, isEnd}`, where `road` tells the junctions of one line from the others. */
export const junctions = [];
export const highwayLinks = [];

for (const [road, { kind, line }] of [...sourcedRoads, ...fastRoads].entries()) {
  const { points, stepKm } = evenSteps(line, STEP_KM);
  const chain = points.map((point, i) => {
    if (!isInFrame(point)) return null;
    const isEnd = i === 0 || i === points.length - 1;
    const junction = { ...rounded(ashore(point)), kind, road, isEnd };
    return landMassAt(junction) && isOpen(junction) ? junction : null;
  });
  junctions.push(...chain.filter(Boolean));
  for (const [from, to] of pairsOf(chain)) {
    if (!from || !to || landMassAt(from) !== landMassAt(to)) continue;
    // With no short way round the water, the road has a bridge.
    const bends = bendsRoundWater(from, to, 2 * STEP_KM) ?? [];
    highwayLinks.push({ from, to, bends, kind, lineKm: stepKm });
  }
}

export const nearestJunctions = nearestAmong(junctions);

/** Pairs of junctions on different roads that touch, or nearly. */
export const crossings = junctions.flatMap((from) => {
  const near = nearestJunctions(from, { km: JOIN_KM[from.isEnd ? 'end' : 'middle'] });
  const isFirstOfItsRoad = (to) => near.find(({ road }) => road === to.road) === to;
  return near.filter((to) => to.road !== from.road && isFirstOfItsRoad(to)).map((to) => [from, to]);
});
