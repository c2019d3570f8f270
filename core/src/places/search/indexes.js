import { AREA_INDEX, PLACE_INDEX } from '../data/search-index.js';
import { once } from '../once.js';
import { openIndex } from './key-index.js';

export const placeIndex = once(() => openIndex(PLACE_INDEX));
// Areas are few and in alphabetical order, so their ranges are never thinned.
export const areaIndex = once(() => openIndex({ ...AREA_INDEX, rowCount: Infinity }));
