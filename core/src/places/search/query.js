import { isSaint, keyWord, splitWords } from './normalise.js';
import {
  FILLER_WORDS,
  STREET_WORDS,
  VENUE_WORDS,
  kindBegunBy,
  kindNamedBy,
  speltOut,
} from './vocabulary.js';

const MAX_LENGTH = 300;
const MAX_WORDS = 30;
const SEPARATOR = /[,;()[\]\n|·]/;
const POSTCODE = /^\d{5}$/;
const FOREIGN_POSTCODE = /^\d{4}$/;
// House numbers, and those of terminals, roads and flights.
const NUMBER = /^([a-z]{0,3}\d|snc$)/;
const TERMINAL = /^(terminal|t\d)$/;
const POSSESSIVE = /^d/;

/** The part that a word seems to play, judged before any place is looked up. */
export const PART = {
  plain: 'plain',
  connective: 'connective',
  filler: 'filler',
  postcode: 'postcode',
  number: 'number',
  /** "Via", "Hotel": opens a street line, unless it opens a name such as Piazza Armerina. */
  opener: 'opener',
  /** Surely part of a street's name, though it may also be a town's. */
  street: 'street',
  /** Probably part of the name of a street or a hotel. */
  label: 'label',
};

function partOf(word) {
  if (POSTCODE.test(word)) return PART.postcode;
  if (NUMBER.test(word)) return PART.number;
  if (!keyWord(word)) return PART.connective;
  if (STREET_WORDS.has(word) || VENUE_WORDS.has(word)) return PART.opener;
  return FILLER_WORDS.has(word) ? PART.filler : PART.plain;
}

function mark(words, part) {
  for (const word of words) {
    word.part = part;
    word.kind = undefined;
  }
}

const isNameWord = ({ part, text }) =>
  (part === PART.plain || part === PART.filler) && !isSaint(text);

const isStreetWithoutNumber = (clause) =>
  clause.some(({ text }) => STREET_WORDS.has(text)) &&
  clause[clause.length - 1].part !== PART.number;

// The second opener in "Via del Corso" or "Via Ospedale 5" is the street's name.
const namesStreet = (clause, opener, i) =>
  clause[i].part === PART.opener &&
  STREET_WORDS.has(clause[opener]?.text) &&
  (clause[i - 1].part === PART.connective || clause[i + 1]?.part === PART.number);

// A word after "di" or "da", as in "Via Leonardo da Vinci", goes on with the name before it.
const goesOnWithName = (previous) =>
  previous.part === PART.connective && POSSESSIVE.test(previous.text);

// Marks the street or hotel in one comma-separated clause.
function markStreetLine(clause, isLast) {
  // Alone, Viale and Contrada are municipalities.
  if (clause.length === 1 && clause[0].part === PART.opener) clause[0].part = PART.plain;
  // After a postcode, "Piazza" and "Villa" begin the name of a town.
  const opener = clause.findIndex(
    (word, i) => word.part === PART.opener && clause[i - 1]?.part !== PART.postcode,
  );
  const name = clause.findIndex(
    (word, i) => i > opener && (isNameWord(word) || namesStreet(clause, opener, i)),
  );
  if (name === -1) return;
  const number = clause.findIndex((word, i) => i > name && word.part === PART.number);
  if (opener === -1) {
    // "Borgo San Jacopo 14, …" has no telling word, but "Malpensa Terminal 1" is no street.
    const isAddress = number !== -1 && (!isLast || number < clause.length - 1);
    if (isAddress && !clause.some((word) => word.kind || TERMINAL.test(word.text))) {
      mark(clause.slice(0, number), PART.label);
    }
  } else if (!clause.slice(opener, name).some((word) => STREET_WORDS.has(word.text))) {
    mark(clause.slice(opener + 1, name + 1), PART.label);
    const street = clause.findIndex((word, i) => i > name && STREET_WORDS.has(word.text));
    if (street !== -1) markStreetLine(clause.slice(street), isLast);
  } else if (number !== -1) {
    mark(clause.slice(opener, number), PART.street);
  } else {
    mark(clause.slice(opener + 1, name + 1), PART.street);
    const rest = clause.filter(
      (_, i) => i > name && (!isLast || (i === name + 2 && goesOnWithName(clause[i - 1]))),
    );
    // Two letters are rather a province, as in "Piazza Armerina EN, Italy".
    mark(
      rest.filter((word) => isNameWord(word) && word.text.length > 2),
      PART.label,
    );
  }
}

/**
 * Reads typed text into words. Each has its folded `text`, its `key` form, `start` and `end`, the
 * number of its `clause`, the `part` that it plays and the `kind` of place that it asks for.
 */
export function readQuery(text) {
  if (typeof text !== 'string' || text.length > MAX_LENGTH) return [];
  const clauses = [];
  const found = splitWords(text).slice(-MAX_WORDS);
  const words = found.map(({ text: typed, start, end }, i) => {
    const word = speltOut(typed);
    const isSeparated = i === 0 || SEPARATOR.test(text.slice(found[i - 1].end, start));
    const part =
      isSeparated && FOREIGN_POSTCODE.test(word) && found[i + 1] ? PART.postcode : partOf(word);
    // The house number in "Via Toledo, 156" belongs to its street.
    if (
      i === 0 ||
      (isSeparated && !(part === PART.number && isStreetWithoutNumber(clauses[clauses.length - 1])))
    )
      clauses.push([]);
    const read = {
      text: word,
      key: keyWord(word),
      start,
      end,
      clause: clauses.length,
      part,
      kind: kindNamedBy(word),
      begunKind: i === found.length - 1 ? kindBegunBy(word) : undefined,
      capitals: text.slice(start, end) === word.toUpperCase(),
    };
    clauses[clauses.length - 1].push(read);
    return read;
  });
  clauses.forEach((clause, i) => markStreetLine(clause, i === clauses.length - 1));
  return words;
}
