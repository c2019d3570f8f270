// A sorted list of keys is a trie that needs no building: the keys that share a beginning are one
// range of it, found by bisection.

/** What a key is to its place. A posting is `row * ROLE_COUNT + role`. */
export const ROLE = { name: 0, otherName: 1, minorName: 2, laterWords: 3, code: 4 };
export const ROLE_COUNT = 5;

/** How much of a key the text covers. */
export const COVER = { all: 0, words: 1, letters: 2 };

const AFTER_SPACE = '!';
const AFTER_LETTERS = '{';
const HITS_PER_RANGE = { whole: 60, partial: 24, misspelt: 6 };

/** Opens an index as the builder wrote it. Rows are numbered from the best known. */
export function openIndex({ keys, postings, rowCount }) {
  return { keys: keys.split('\n'), postings: JSON.parse(postings), rowCount };
}

function lowerBound(keys, text, from, to) {
  let low = from;
  let high = to;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (keys[middle] < text) low = middle + 1;
    else high = middle;
  }
  return low;
}

// A long range is thinned to about `limit` hits by keeping the best known rows.
function visitRange({ postings, rowCount }, from, to, limit, cover, edits, visit) {
  const ceiling = (rowCount * ROLE_COUNT * limit) / (to - from);
  for (let i = from; i < to; i += 1) {
    const posting = postings[i];
    if (posting < ceiling) {
      const role = posting % ROLE_COUNT;
      visit((posting - role) / ROLE_COUNT, role, cover, edits);
    }
  }
}

function visitMatches(index, text, from, to, { unfinished, visit }, edits) {
  const { keys } = index;
  const first = lowerBound(keys, text, from, to);
  if (first === to || !keys[first].startsWith(text)) return false;
  const longer = lowerBound(keys, `${text} `, first, to);
  const midWord = lowerBound(keys, text + AFTER_SPACE, longer, to);
  const limit = edits ? HITS_PER_RANGE.misspelt : HITS_PER_RANGE.whole;
  visitRange(index, first, longer, HITS_PER_RANGE.whole, COVER.all, edits, visit);
  visitRange(index, longer, midWord, limit, COVER.words, edits, visit);
  if (unfinished) {
    const end = lowerBound(keys, text + AFTER_LETTERS, midWord, to);
    const partialLimit = Math.min(limit, HITS_PER_RANGE.partial);
    visitRange(index, midWord, end, partialLimit, COVER.letters, edits, visit);
  }
  return true;
}

/**
 * Calls `visit(row, role, cover, edits)` for the keys that begin with the words of `text`, or with
 * its letters when `unfinished`. Returns whether any key begins with it.
 */
export function lookUp(index, text, options) {
  return visitMatches(index, text, 0, index.keys.length, options, 0);
}

/** As `lookUp`, for the keys that are `edits` wrong, missing, extra or swapped letters away. */
export function lookUpMisspelt(index, text, edits, options) {
  const { keys } = index;

  // The keys from `start` to `end` begin with `head`; `rest` is the text still to be matched.
  function walk(head, rest, start, end, editsLeft) {
    if (editsLeft === 0) {
      visitMatches(index, head + rest, start, end, options, edits);
      return;
    }
    let from = start;
    let to = end;
    for (let at = 0; at <= rest.length && from < to; at += 1) {
      const stem = head + rest.slice(0, at);
      const letter = rest.charAt(at);
      const after = rest.slice(at + 1);
      // Two edits from the first letter on would be slow, and would match almost anything.
      const editable = stem !== '' || edits === 1;
      if (editable && letter) walk(stem, after, from, to, editsLeft - 1);
      if (editable && after && after[0] !== letter) {
        walk(stem, after[0] + letter + after.slice(1), from, to, editsLeft - 1);
      }
      let child = lowerBound(keys, `${stem} `, from, to);
      const last = to;
      to = from;
      while (child < last) {
        const other = keys[child][stem.length];
        const next = lowerBound(keys, stem + other + AFTER_LETTERS, child, last);
        if (other === letter) {
          from = child;
          to = next;
        } else if (editable) {
          if (letter) walk(stem + other, after, child, next, editsLeft - 1);
          walk(stem + other, letter + after, child, next, editsLeft - 1);
        }
        child = next;
      }
    }
  }

  walk('', text, 0, keys.length, edits);
}
