// What a link costs: a weighted sum of its features, one for kilometres and one for minutes.
import { between } from './geometry.js';
import { altitudeAt, crowdingAt, roughnessAt } from './terrain.js';

const RIDGE_FROM_KM = 5;

/** Each feature's `[km, minutes]` before any measurement. The fit is drawn towards these. */
export const FIRST_GUESS = {
  motorway: [1.02, 0.58],
  dual: [1.04, 0.7],
  trunk: [1.08, 0.9],
  main: [1.05, 0.9],
  minor: [1.08, 1.05],
  local: [1.2, 1.3],
  ramp: [1.2, 1.3],
  roughFast: [0.05, 0.08],
  roughMain: [0.15, 0.4],
  roughLocal: [0.4, 0.8],
  crowdedFast: [0.02, 0.15],
  crowdedSlow: [0.05, 0.6],
  climb: [5, 8],
  ridge: [1.2, 2.2],
  skipsTown: [0.1, 0.15],
  joinsFast: [0.8, 2],
  airport: [0.5, 3],
  leg: [0.5, 1.5],
};
export const FEATURES = Object.keys(FIRST_GUESS);

const GROUP = { motorway: 'Fast', dual: 'Fast', trunk: 'Main', main: 'Main', minor: 'Main' };

/** A link's features, in the order of FEATURES. A curated road or a ferry has none. */
export function featuresOf({ from, to, kind, lineKm, skipsTown }) {
  if (kind === 'curated' || kind === 'ferry') return FEATURES.map(() => 0);
  const middle = between(from, to, 0.5);
  const roughness = roughnessAt(middle);
  const group = GROUP[kind] ?? 'Local';
  const values = {
    [kind]: lineKm,
    [`rough${group}`]: lineKm * roughness,
    [group === 'Fast' ? 'crowdedFast' : 'crowdedSlow']: lineKm * crowdingAt(middle),
    skipsTown: skipsTown ? lineKm * (0.3 + roughness) : 0,
    joinsFast: Number(kind === 'ramp'),
    airport: Number(Boolean(from.iata || to.iata)),
  };
  if (group === 'Local') {
    values.climb = Math.abs(altitudeAt(from) - altitudeAt(to)) / 1000;
    values.ridge = Math.max(0, lineKm - RIDGE_FROM_KM) * roughness ** 2;
  }
  return FEATURES.map((name) => values[name] ?? 0);
}

/** The `km` and `minutes` of a link with these features. A curated road brings its own. */
export function costOf(link, features, weights) {
  const cost = { km: link.km ?? 0, minutes: link.minutes ?? 0 };
  FEATURES.forEach((name, i) => {
    cost.km += features[i] * weights[name][0];
    cost.minutes += features[i] * weights[name][1];
  });
  return cost;
}
