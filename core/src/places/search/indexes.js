import { AREA_INDEX, PLACE_INDEX } from '../data/search-index.js';
import { once } from '../once.js';
import { openIndex } from './key-index.js';

export const placeIndex = once(() => openIndex(PLACE_INDEX));
export const areaIndex = once(() => openIndex(AREA_INDEX));
