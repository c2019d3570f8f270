// Measured trips, for fitting the weights and for judging the result.
import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { findPlace } from '../../core/src/places/directory.js';

const SHORT_KM = 150;

const isSetAside = (id) => Number(findPlace(id).province ?? 1) % 4 === 0;

/**
 * The rows of a CSV file with the columns from, to, km, minutes and source. A trip `isHeldOut` when
 * either end lies in a province whose code divides by four: the fit never sees those.
 */
export function readMeasured(path) {
  if (!path) throw new Error('Name a CSV file of measured trips. docs/roads.md gives its columns.');
  return parse(readFileSync(path), { columns: true }).map((row) => ({
    ...row,
    km: Number(row.km),
    minutes: Number(row.minutes),
    isHeldOut: isSetAside(row.from) || isSetAside(row.to),
  }));
}

/** Prints the median and p90 error of trips that have an `estimate`, by source. */
export function printErrors(trips) {
  const table = {};
  for (const trip of trips) {
    for (const unit of ['km', 'minutes'].filter((key) => trip[key])) {
      const error = Math.abs(trip.estimate[unit] / trip[unit] - 1);
      const name = `${trip.source}, ${unit}`;
      const isShort = unit === 'km' && trip.km < SHORT_KM;
      for (const group of isShort ? [name, `${name} under ${SHORT_KM}`] : [name])
        (table[`${group}, ${trip.isHeldOut ? 'held out' : 'fitted'}`] ??= []).push(error);
    }
  }
  const percent = (errors, share) =>
    +(100 * errors.toSorted((a, b) => a - b)[Math.floor((errors.length - 1) * share)]).toFixed(1);
  const rows = Object.entries(table).map(([name, errors]) => [
    name,
    { trips: errors.length, 'median %': percent(errors, 0.5), 'p90 %': percent(errors, 0.9) },
  ]);
  console.table(Object.fromEntries(rows.sort(([a], [b]) => a.localeCompare(b))));
}
