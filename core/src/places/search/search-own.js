import { keyWord, splitWords } from './normalise.js';
import { ITALY } from './vocabulary.js';

const wordsOf = (text) => splitWords(text ?? '').map((word) => word.text);

/**
 * The items, such as saved or recent places, in whose `textsOf(item)` every typed word begins a
 * word, in any order. Those with a text that begins as typed come first.
 */
export function searchOwnPlaces(items, text, textsOf) {
  const typed = wordsOf(text);
  const telling = typed.filter((word) => keyWord(word) && !ITALY.has(word));
  const wanted = telling.length > 0 ? telling : typed;
  const runTogether = typed.join('');
  const [leading, others] = [[], []];
  for (const item of items) {
    const texts = textsOf(item).map(wordsOf);
    const isFound = (start) =>
      texts
        .flat()
        .some(
          (word) => word.startsWith(start) || (keyWord(start) && keyWord(word) === keyWord(start)),
        );
    if (texts.some((words) => words.join('').startsWith(runTogether))) leading.push(item);
    else if (wanted.every(isFound)) others.push(item);
  }
  return typed.length > 0 || !text?.trim() ? [...leading, ...others] : [];
}
