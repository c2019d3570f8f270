// A hit says that a run of the query's words, `from` up to `to`, is a name in some row of an index.
import { COVER, ROLE, lookUp, lookUpMisspelt } from './key-index.js';
import { PART } from './query.js';
import { COMMON_WORDS, ITALY } from './vocabulary.js';

const MAX_NAME_WORDS = 8;
const MAX_MISSPELT_WORDS = 4;
const MAX_MISSPELT_RUNS = 6;
const MIN_LETTERS_FOR_EDITS = [0, 4, 7];
const MIN_LETTERS_FOR_UNFINISHED_TYPO = 5;

/** The words `from` up to `to` as a bit mask. */
export const maskOf = (from, to) => (1 << to) - (1 << from);

// "Porto di Casamicciola" is not Porto Cervo, though "Borgo TN" may be Borgo Valsugana.
function isCommonWordAmongOthers(words, from, to) {
  const run = words.slice(from, to).filter(({ key }) => key);
  if (run.length !== 1 || !COMMON_WORDS.has(run[0].key)) return false;
  return words.some((word, i) => (i < from || i >= to) && word.key.length > 2);
}

function collector(hits, words, from, to, unfinished) {
  const mask = maskOf(from, to);
  const needsWholeName = isCommonWordAmongOthers(words, from, to);
  return {
    unfinished: unfinished && to === words.length,
    visit(row, role, cover, edits) {
      if (role === ROLE.code && (edits > 0 || cover !== COVER.all)) return;
      if (needsWholeName && (role === ROLE.laterWords || cover !== COVER.all)) return;
      if (role === ROLE.laterWords && edits > 0 && cover !== COVER.all) return;
      // "San Vito lo" ends on a whole word, though the key that it runs into has no spaces.
      const endsOnWord = cover === COVER.letters && to - from > 2 && !words[to - 1].key;
      hits.push({ row, role, cover: endsOnWord ? COVER.words : cover, edits, from, to, mask });
    },
  };
}

const isInLabel = (word) => word?.part === PART.street || word?.part === PART.label;
const isNumeric = ({ part }) => part === PART.number || part === PART.postcode;
// "Italy" is no slip for Itala, nor "IT" at the end of an address the start of Itri.
const isAboutCountry = ({ text, part }, i) =>
  ITALY.has(text) || (i > 0 && part === PART.filler && text.startsWith('it'));
const joinKeys = (key, next) => (key && next ? `${key} ${next}` : key || next);

// "Villa" and "San" begin hundreds of names, and name nothing when other words follow. Nor can a
// name that begins with "Villa" or "Piazza" stop short of the street line's end.
function isTooShort(words, from, to, key) {
  if (to === words.length) return false;
  const first = words[from];
  // SS is also the province of Sassari.
  if (first.part !== PART.opener) return key === 'san' && first.text !== 'ss';
  const next = words.find((word, i) => i >= to && word.key && word.clause === first.clause);
  return key === first.key || isInLabel(next);
}

/**
 * The hits of every run of words. A run is looked up as a key ("san margherita") and with its words
 * run together as typed ("montecarlo"). Only the last word of the query may be unfinished.
 */
export function findHits(index, words) {
  const hits = [];
  words.forEach((first, from) => {
    if (first.part === PART.street || isNumeric(first) || isAboutCountry(first, from)) return;
    let key = '';
    let joined = '';
    const end = Math.min(words.length, from + MAX_NAME_WORDS);
    for (let to = from + 1; to <= end && words[to - 1].clause === first.clause; to += 1) {
      const word = words[to - 1];
      key = joinKeys(key, word.key);
      joined += word.text;
      if (isTooShort(words, from, to, key)) continue;
      // A lone letter after other words is the start of their next word, not of a name.
      const options = collector(hits, words, from, to, from === 0 || joined.length > 1);
      const isTypedOnly = !word.key || (key === 'san' && joined !== key);
      const keyFound = isTypedOnly || lookUp(index, key, options);
      // "Via Reggio, Parma" is not Viareggio.
      const mayJoin = first.part !== PART.opener || to === words.length || !word.key;
      const joinedFound = mayJoin && joined !== key && lookUp(index, joined, options);
      // A last "e" or "al" may be the start of Emilia or Alessio.
      if (key && !word.key && to === words.length) lookUp(index, `${key} ${word.text}`, options);
      if (!keyFound && !joinedFound) break;
    }
  });
  return hits;
}

/** The hits, one letter away, of the runs of words that `wanted(mask)` accepts. */
export function findMisspeltHits(index, words, wanted) {
  const hits = [];
  let runs = 0;
  // An address ends with its town, so the last runs are tried first.
  for (let to = words.length; to > 0; to -= 1) {
    const last = words[to - 1];
    let key = '';
    let keyWords = 0;
    for (let from = to - 1; from >= 0 && words[from].clause === last.clause; from -= 1) {
      const word = words[from];
      if (word.key) keyWords += 1;
      if (isNumeric(word) || keyWords > MAX_MISSPELT_WORDS) break;
      // A slip can turn a last word into a connective.
      key = joinKeys(word === last ? word.key || word.text : word.key, key);
      if (key.length < MIN_LETTERS_FOR_EDITS[1] || isInLabel(word)) continue;
      if (isAboutCountry(word, from)) continue;
      if (!(word.key || from === 0) || isTooShort(words, from, to, key)) continue;
      if (!wanted(maskOf(from, to))) continue;
      const unfinished = key.length >= MIN_LETTERS_FOR_UNFINISHED_TYPO;
      lookUpMisspelt(index, key, 1, collector(hits, words, from, to, unfinished));
      runs += 1;
      if (runs === MAX_MISSPELT_RUNS) return hits;
    }
  }
  return hits;
}

// The words run together, or nothing when they are more than one name.
function joinedName(words) {
  const isOneName = words.every(
    (word) => word.clause === 1 && !isInLabel(word) && !isNumeric(word),
  );
  return isOneName && !ITALY.has(words[0]?.text) ? words.map((word) => word.text).join('') : '';
}

// "Iskia" and "Jenova" are Italian sounds in another language's spelling.
const ITALIAN_SPELLING = [
  [/k(?=[ei])/g, 'ch'],
  [/k/g, 'c'],
  [/j(?=[ei])/g, 'g'],
  [/sh/g, 'sc'],
  [/ph/g, 'f'],
  [/y/g, 'i'],
];

/** The hits of a one-name query spelt by ear, with at most one more slip. */
export function findHitsByEar(index, words) {
  const hits = [];
  const joined = joinedName(words);
  const respelt = ITALIAN_SPELLING.reduce((text, rule) => text.replace(...rule), joined);
  if (respelt === joined || joined.length < MIN_LETTERS_FOR_EDITS[1]) return hits;
  const { visit } = collector(hits, words, 0, words.length, false);
  const counted = { visit: (row, role, cover, edits) => visit(row, role, cover, edits + 1) };
  lookUp(index, respelt, counted);
  if (joined.length >= MIN_LETTERS_FOR_EDITS[2]) lookUpMisspelt(index, respelt, 1, counted);
  return hits;
}

/** A last resort for a query that is one name: two wrong letters, or one and a misplaced space. */
export function findGarbledHits(index, words) {
  const hits = [];
  const joined = joinedName(words);
  if (joined.length < MIN_LETTERS_FOR_EDITS[2]) return hits;
  lookUpMisspelt(index, joined, 2, collector(hits, words, 0, words.length, false));
  return hits;
}
