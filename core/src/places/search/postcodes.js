import { POSTCODES } from '../data/areas.js';

const isItalian = (postcode) => postcode.length === 5;
const beginsWithOne = (postcode, beginnings) =>
  isItalian(postcode) && beginnings.some((digits) => postcode.startsWith(digits));

/** The abbreviations of the provinces that have this postcode today. */
export const provincesWith = (postcode) =>
  Object.keys(POSTCODES).filter((abbr) => beginsWithOne(postcode, POSTCODES[abbr][0]));

/** Whether a postcode is of a place's province, or was before the province was split off. */
export const postcodeFits = (postcode, { provinceAbbr }) =>
  Boolean(provinceAbbr) && POSTCODES[provinceAbbr].some((list) => beginsWithOne(postcode, list));

export const isProvinceAbbr = (text) => Object.hasOwn(POSTCODES, text);
