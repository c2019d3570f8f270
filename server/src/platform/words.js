import { sql } from 'kysely';
import { fold, plainForm } from '#core';

const MAX_TERMS = 6;
const FEW = 100;
const PAST_EVERY_LETTER = '\u{10FFFF}';

/** Latin letters that are no plain letter with an accent, as a keyboard without them spells them. */
// prettier-ignore
const RESPELT = { æ: 'ae', ð: 'd', đ: 'd', ħ: 'h', ı: 'i', ł: 'l', ø: 'o', œ: 'oe', þ: 'th' };
const RESPELT_LETTER = new RegExp(`[${Object.keys(RESPELT).join('')}]`, 'g');
const WORD = /[\p{L}\p{N}]+/gu;

export const withoutApostrophes = (text) => text.replace(/['’‘ʼ`]/g, '');

/**
 * The words of a text in any script, without case, accents or punctuation. One with an apostrophe
 * counts in its parts and whole: "O’Brien" gives "o", "brien" and "obrien".
 */
export function wordsIn(text) {
  const plain = fold(plainForm(text)).replace(RESPELT_LETTER, (letter) => RESPELT[letter]);
  return [...new Set([plain, withoutApostrophes(plain)].flatMap((form) => form.match(WORD) ?? []))];
}

/**
 * The table `of`, under its own name, narrowed to the rows in which each term begins a word. The
 * words are in `table`, whose `key` is the row's `seq`, and `scope` holds the values of the columns
 * that lead its index. A rare term gives its few rows at once. Common ones are only checked as the
 * list is walked, which then soon fills a page.
 */
export async function havingWords(db, { of, table, key, scope = {} }, terms) {
  let rows = db.selectFrom(of).selectAll();
  for (const term of terms.slice(0, MAX_TERMS)) {
    const words = db
      .selectFrom(table)
      .select(key)
      .where('word', '>=', term)
      .where('word', '<', term + PAST_EVERY_LETTER);
    const found = await words
      .where((eb) => eb.and(scope))
      .limit(FEW)
      .execute();
    if (!found.length) return rows.where(sql.lit(false)).as(of);
    const seqs = found.map((row) => sql.lit(row[key]));
    // The limit cuts nothing off, but makes the database fetch these rows before it sorts.
    rows =
      found.length < FEW
        ? rows.where('seq', 'in', seqs).limit(FEW)
        : rows.where(words.whereRef(key, '=', `${of}.seq`).limit(1), 'is not', null);
  }
  return rows.as(of);
}
