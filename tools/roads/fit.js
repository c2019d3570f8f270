// Fits weights.json to measured trips: node fit.js FILE
import { writeFileSync } from 'node:fs';
import { Matrix, solve } from 'ml-matrix';
import { rowOf } from '../../core/src/places/directory.js';
import { costOf, FEATURES, featuresOf, FIRST_GUESS } from './costs.js';
import { sum } from './geometry.js';
import { printErrors, readMeasured } from './measured.js';
import { links, nodes } from './network.js';
import { effortOf, linksTo, treeGrower } from './trees.js';

const ROUNDS = 8;
const UNITS = ['km', 'minutes'];
// Errors beyond this share count less and less, as they are mostly wrong routes.
const USUAL_ERROR = 0.05;
// How many trips' worth of evidence the first guess counts for.
const TRUST_IN_GUESS = 0.08;
const LONG_TRIP_KM = 150;

const trips = readMeasured(process.argv[2]);
const features = links.map(featuresOf);

/** Routes every trip, and gives it its `estimate`, its `features` and its curated, `fixed` part. */
function route(weights) {
  const costed = links.map((link, i) => ({ ...link, ...costOf(link, features[i], weights) }));
  const { grow } = treeGrower(
    nodes.length,
    costed.map((link) => ({ a: link.a, b: link.b, effort: effortOf(link) })),
  );
  for (const from of new Set(trips.map((trip) => trip.from))) {
    const tree = grow(rowOf(from));
    for (const trip of trips.filter((each) => each.from === from)) {
      const path = linksTo(tree, rowOf(trip.to));
      const total = (valueOf) => sum(path.map(valueOf));
      trip.features = FEATURES.map((name, f) =>
        name === 'leg' ? 1 : total((i) => features[i][f]),
      );
      trip.fixed = {
        km: total((i) => links[i].km ?? 0),
        minutes: total((i) => links[i].minutes ?? 0),
      };
      trip.estimate = costOf(trip.fixed, trip.features, weights);
    }
  }
}

// Least squares on relative errors. Long trips are many and share their roads, so each counts less.
function refit(unit, u) {
  const equations = trips
    .filter((trip) => trip[unit] && !trip.isHeldOut)
    .map((trip) => {
      const error = trip.estimate[unit] / trip[unit] - 1;
      const share = Math.min(1, LONG_TRIP_KM / trip.estimate.km);
      const scale = Math.sqrt(share / Math.hypot(1, error / USUAL_ERROR)) / trip[unit];
      return [...trip.features, trip[unit] - trip.fixed[unit]].map((value) => value * scale);
    });
  const guesses = FEATURES.map((name, f) => {
    const guess = FIRST_GUESS[name][u];
    const scale = Math.sqrt(TRUST_IN_GUESS) / Math.max(guess, 0.2);
    return [...FEATURES.map((_, other) => (other === f ? scale : 0)), guess * scale];
  });
  const system = new Matrix([...equations, ...guesses]);
  const wanted = system.getColumnVector(FEATURES.length);
  return solve(system.removeColumn(FEATURES.length), wanted).to1DArray();
}

let weights = FIRST_GUESS;
for (let round = 0; round < ROUNDS; round += 1) {
  route(weights);
  const fitted = UNITS.map(refit);
  // New weights change the routes, so each round goes only half the way.
  const halfWay = (name, f) =>
    UNITS.map((_, u) => +((weights[name][u] + Math.max(0, fitted[u][f])) / 2).toFixed(3));
  weights = Object.fromEntries(FEATURES.map((name, f) => [name, halfWay(name, f)]));
}
route(weights);
printErrors(trips);
writeFileSync(new URL('weights.json', import.meta.url), `${JSON.stringify(weights, null, 2)}\n`);
