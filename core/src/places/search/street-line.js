import { COVER } from './key-index.js';
import { PART } from './query.js';
import { ITALY } from './vocabulary.js';

function isInStreetLine(words, i, { used, hit }) {
  const { part, text } = words[i];
  // The name in "Grand Hotel Tremezzo" tells the town, but is still part of the hotel's.
  if (part === PART.label && words[hit.from].part === PART.label) return true;
  if (used & (1 << i)) return false;
  // The rest of a shortened name, as in "Cinisello B.mo (MI)".
  if (i === hit.to && part === PART.plain && text.length === 1 && hit.cover !== COVER.all)
    return false;
  if (text === 'terminal') return words[i + 1]?.part === PART.number;
  // The article in "Le Sirenuse, Positano".
  if (part === PART.connective)
    return i === 0 && words.length > 1 && isInStreetLine(words, 1, { used, hit });
  return part !== PART.postcode && part !== PART.filler;
}

// Each clause is cut from its first kept word to its last, so "Hilton Sorrento Palace" stays whole.
function cut(text, kept) {
  const clauses = new Map();
  for (const { clause, start, end } of kept) {
    clauses.set(clause, [clauses.get(clause)?.[0] ?? start, end]);
  }
  return [...clauses.values()].map((span) => text.slice(...span).replace(/\s+/g, ' ')).join(', ');
}

/** What a reading leaves of the typed text, as it was typed: the street, hotel or terminal. */
export function streetLine(text, words, reading) {
  const kept = words.filter((_, i) => isInStreetLine(words, i, reading));
  // Initials alone, as in "Torino P. Nuova", are part of the place's name.
  if (kept.every((word) => word.part === PART.plain && word.text.length === 1)) return '';
  return cut(text, kept);
}

/** The street line of a text whose town is not known: all but its postcode, province and country. */
export function wholeLine(text, words, stated) {
  const isCountry = (word, i) => ITALY.has(word.text) && words[i - 1]?.clause !== word.clause;
  return cut(
    text,
    words.filter(
      (word, i) => word.part !== PART.postcode && word !== stated?.word && !isCountry(word, i),
    ),
  );
}
