import { findPlace, placeRows } from '../places/directory.js';
import { openRoads } from './open.js';

export const { carAccess, estimateRoute, routeLine } = openRoads({ findPlace, placeRows });
