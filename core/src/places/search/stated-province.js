import { isProvinceAbbr, postcodeFits, provincesWith } from './postcodes.js';
import { PART } from './query.js';

// "SAN MI" is on its way to San Miniato, so among capitals an abbreviation must stand apart.
function abbreviationIn(words) {
  const at = words.findLastIndex(({ part }) => part !== PART.filler && part !== PART.postcode);
  const word = words[at];
  if (at < 1 || !word.capitals || !isProvinceAbbr(word.text.toUpperCase())) return undefined;
  const standsApart = words[at - 1].clause !== word.clause || !words[at - 1].capitals;
  return standsApart ? word : undefined;
}

/**
 * What a query's postcode or closing abbreviation says: its `provinces`, and whether a place `fits`.
 * `word` is the abbreviation. Null when the query has neither.
 */
export function statedProvince(words) {
  if (words.length === 0) return null;
  const postcode = words.findLast(
    ({ part, text }) => part === PART.postcode && provincesWith(text).length > 0,
  )?.text;
  const word = abbreviationIn(words);
  const abbr = word?.text.toUpperCase();
  if (!postcode && !abbr) return null;
  return {
    word,
    provinces: postcode ? provincesWith(postcode) : [abbr],
    fits: (place) => place.provinceAbbr === abbr || (postcode && postcodeFits(postcode, place)),
  };
}
