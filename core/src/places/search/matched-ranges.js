import { fold, isSaint, splitWords } from './normalise.js';
import { PART, readQuery } from './query.js';

const MIN_SHARED_LETTERS = 4;

function sharedLetters(a, b) {
  let count = 0;
  while (count < a.length && a[count] === b[count]) count += 1;
  return count;
}

// Where in `name` the first `count` folded letters of a word end.
function endOfLetters(name, word, count) {
  let end = word.end;
  while (fold(name.slice(word.start, end - 1)).length >= count) end -= 1;
  return end;
}

// How many letters of each word of the name `typed` covers from word `from` on. It may run through
// several words, as "santagnello" does, or stop short at a slip.
function coverFrom(nameWords, from, typed) {
  const { text } = nameWords[from];
  if (isSaint(typed) && isSaint(text) && !text.startsWith(typed)) return [text.length];
  const rest = nameWords.slice(from).map((word) => word.text);
  let left = sharedLetters(typed, rest.join(''));
  if (left < Math.min(typed.length, MIN_SHARED_LETTERS)) return [];
  const counts = [];
  for (let i = 0; left > 0; i += 1) {
    counts.push(Math.min(left, rest[i].length));
    left -= rest[i].length;
  }
  return counts;
}

/** The parts of `name` that the typed text matches, as `[start, end]` pairs in order. */
export function matchedRanges(name, typedText) {
  const nameWords = splitWords(name);
  const covered = nameWords.map(() => 0);
  for (const typed of readQuery(typedText)) {
    if (typed.part === PART.street && covered[0] === 0) continue;
    for (let from = 0; from < nameWords.length; from += 1) {
      const counts = covered[from] ? [] : coverFrom(nameWords, from, typed.text);
      counts.forEach((count, i) => (covered[from + i] = count));
      if (counts.length > 0) break;
    }
  }

  const ranges = [];
  nameWords.forEach((word, i) => {
    if (covered[i] === 0) return;
    const end = endOfLetters(name, word, covered[i]);
    const continues = i > 0 && covered[i - 1] === nameWords[i - 1].text.length;
    if (continues) ranges[ranges.length - 1][1] = end;
    else ranges.push([word.start, end]);
  });
  return ranges;
}
