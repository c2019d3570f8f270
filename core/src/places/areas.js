import { storedArea } from './area-table.js';
import { AREAS } from './data/areas.js';
import { findPlace } from './directory.js';

/** A municipality of the directory, as an area. */
export function municipalityArea({ id, name, provinceAbbr, province, region }) {
  return { level: 'municipality', code: id, name, abbr: provinceAbbr, province, region };
}

/** The 'region', 'province' or 'municipality' with this ISTAT code, or null. */
export function findArea(level, code) {
  if (typeof code !== 'string') return null;
  if (level === 'municipality') {
    const place = findPlace(code);
    return place?.kind === 'municipality' ? municipalityArea(place) : null;
  }
  const area = (level === 'region' || level === 'province') && storedArea(level, code);
  return area ? { ...area } : null;
}

/** The three areas that a place lies in, or null abroad. */
export function areasOf(place) {
  if (!place?.municipality) return null;
  return {
    municipality: findArea('municipality', place.municipality),
    province: findArea('province', place.province),
    region: findArea('region', place.region),
  };
}

/** Every 'region' or every 'province', sorted by name. */
export function listAreas(level) {
  return AREAS.filter((area) => area.level === level).map((area) => ({ ...area }));
}
