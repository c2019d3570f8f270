// A hit says that a run of the query's words, `from` up to `to`, is a name in some row of an index.
import { COVER, ROLE, lookUp, lookUpMisspelt } from './key-index.js';
import { PART } from './query.js';

const MAX_NAME_WORDS = 8;
const MAX_MISSPELT_WORDS = 4;
const MAX_MISSPELT_RUNS = 8;
const MIN_LETTERS_FOR_EDITS = [0, 4, 7];
const MIN_LETTERS_FOR_UNFINISHED_TYPO = 5;

/** The words `from` up to `to` as a bit mask. */
export const maskOf = (from, to) => (1 << to) - (1 << from);

function collector(hits, words, from, to, unfinished) {
  const mask = maskOf(from, to);
  return {
    unfinished: unfinished && to === words.length,
    visit(row, role, cover, edits) {
      if (role === ROLE.code && (edits > 0 || cover !== COVER.all)) return;
      if (role === ROLE.laterWords && edits > 0 && cover !== COVER.all) return;
      hits.push({ row, role, cover, edits, from, to, mask });
    },
  };
}

const canStartName = ({ part }) =>
  part !== PART.street && part !== PART.number && part !== PART.postcode;

const joinKeys = (key, next) => (key && next ? `${key} ${next}` : key || next);

/**
 * The hits of every run of words. A run is looked up as a key ("san margherita") and with its words
 * run together as typed ("montecarlo"). Only the last word of the query may be unfinished.
 */
export function findHits(index, words) {
  const hits = [];
  words.forEach((first, from) => {
    if (!canStartName(first)) return;
    let key = '';
    let joined = '';
    const end = Math.min(words.length, from + MAX_NAME_WORDS);
    for (let to = from + 1; to <= end && words[to - 1].clause === first.clause; to += 1) {
      const word = words[to - 1];
      const isLast = to === words.length;
      key = joinKeys(key, word.key);
      joined += word.text;
      // A lone letter after other words is more likely the start of their next word than a name.
      const unfinished = from === 0 || joined.length > 1;
      const options = collector(hits, words, from, to, unfinished);
      const saysLittle = key === 'san' && !(isLast && joined === 'san');
      if (saysLittle && !isLast) continue;
      const keyFound = saysLittle || !word.key || lookUp(index, key, options);
      const joinedFound = (joined !== key || saysLittle) && lookUp(index, joined, options);
      if (!keyFound && !joinedFound) break;
    }
  });
  return hits;
}

const canBeMisspelt = ({ part }) => part === PART.plain || part === PART.opener;

/** The hits, `edits` letters away, of the runs of words that `wanted(mask)` accepts. */
export function findMisspeltHits(index, words, edits, wanted) {
  const hits = [];
  let runs = 0;
  // An address ends with its town, so the last runs are tried first.
  for (let to = words.length; to > 0; to -= 1) {
    const last = words[to - 1];
    if (last.part === PART.number || last.part === PART.postcode) continue;
    let key = '';
    let keyWords = 0;
    for (let from = to - 1; from >= 0 && words[from].clause === last.clause; from -= 1) {
      const word = words[from];
      // A slip can turn a connective into a word, or a word into a connective.
      key = joinKeys(from === to - 1 ? word.key || word.text : word.key, key);
      if (word.key) keyWords += 1;
      if (keyWords > MAX_MISSPELT_WORDS) break;
      if (key.length < MIN_LETTERS_FOR_EDITS[edits]) continue;
      if (!(canBeMisspelt(word) || from === 0) || word.part === PART.street) continue;
      if (!wanted(maskOf(from, to))) continue;
      const unfinished = edits === 1 && key.length >= MIN_LETTERS_FOR_UNFINISHED_TYPO;
      lookUpMisspelt(index, key, edits, collector(hits, words, from, to, unfinished));
      runs += 1;
      if (runs === MAX_MISSPELT_RUNS) return hits;
    }
  }
  return hits;
}
