import { PART } from './query.js';

// The name in "Grand Hotel Tremezzo" tells the town, but is still part of the hotel's.
function isInStreetLine({ part, text }, i, { used, hit }, words) {
  if (part === PART.label && words[hit.from].part === PART.label) return true;
  if (used & (1 << i)) return false;
  if (text === 'terminal') return words[i + 1]?.part === PART.number;
  return part !== PART.postcode && part !== PART.filler && part !== PART.connective;
}

/** What a reading leaves of the typed text, as it was typed: the street, hotel or terminal. */
export function streetLine(text, words, reading) {
  const pieces = [];
  let piece = null;
  words.forEach((word, i) => {
    if (isInStreetLine(word, i, reading, words)) {
      if (!piece) {
        const before = words[i - 1];
        const hasArticle = i === 1 && before.part === PART.connective && !(reading.used & 1);
        piece = { start: hasArticle ? before.start : word.start };
        pieces.push(piece);
      }
      piece.end = word.end;
    } else if (reading.used & (1 << i) || word.part === PART.postcode) {
      piece = null;
    }
  });
  return pieces.map(({ start, end }) => text.slice(start, end).replace(/\s+/g, ' ')).join(', ');
}
