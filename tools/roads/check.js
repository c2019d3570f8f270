// Judges the built graph against measured trips: node check.js FILE
import { estimateRoute } from '../../core/src/roads/index.js';
import { printErrors, readMeasured } from './measured.js';

const trips = readMeasured(process.argv[2]);
printErrors(trips.map((trip) => ({ ...trip, estimate: estimateRoute([trip.from, trip.to]) })));
