import { LAKES } from './data/lakes.js';
import { NEIGHBOURS, PROVINCES, TOWNS } from './data/outline.js';
import { once } from './once.js';

// A stored ring is a flat list of steps east and north, in thousandths of a degree.
function decodeRing(steps) {
  const ring = [];
  for (let i = 0, lng = 0, lat = 0; i < steps.length; i += 2) {
    lng += steps[i];
    lat += steps[i + 1];
    ring.push([lng / 1000, lat / 1000]);
  }
  return ring;
}

const decode = (shapes) =>
  shapes.map((shape) => ({ ...shape, rings: shape.rings.map(decodeRing) }));

/**
 * The shapes of the outline map, as closed rings of `[lng, lat]`. Draw `neighbours` ({name, rings}),
 * then `provinces` ({code, region, rings}), then `lakes` ({name, rings}), with the even-odd rule.
 */
export const outlines = once(() => ({
  provinces: decode(PROVINCES),
  neighbours: decode(NEIGHBOURS),
  lakes: decode(LAKES),
}));

/** Towns to label the map with, as `{name, lat, lng}`, largest first. */
export const mapTowns = () => TOWNS;
