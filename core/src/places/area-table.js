import { AREAS } from './data/areas.js';

const byLevelAndCode = new Map(AREAS.map((area) => [`${area.level} ${area.code}`, area]));

/** The region, province or foreign country with this code, or undefined. */
export const storedArea = (level, code) => byLevelAndCode.get(`${level} ${code}`);
