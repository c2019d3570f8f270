import { sql } from 'kysely';
import { fold } from '#core';

const MAX_TERMS = 6;
const FEW = 100;
const PAST_EVERY_LETTER = '\u{10FFFF}';

/** The words of a text in any script, without case, accents or punctuation. */
export const wordsIn = (text) => fold(text).match(/[\p{L}\p{N}]+/gu) ?? [];

/**
 * A condition on the rows of a list: each term begins one of the row's words. Those are in `table`,
 * whose `key` is the row's `seq`, and `scope` holds the values of the columns that lead its index.
 * A rare term gives its few rows at once. Common ones are only checked as the list is walked, which
 * then soon fills a page. So neither reads more as the list grows.
 */
export async function havingWords(db, { table, key, seq, scope = {} }, terms) {
  const conditions = [];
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
    if (!found.length) return sql.lit(false);
    const seqs = found.map((row) => sql.lit(row[key]));
    conditions.push(
      found.length < FEW
        ? sql`${sql.ref(seq)} in (${sql.join(seqs)})`
        : sql`${words.whereRef(key, '=', seq).limit(1)} is not null`,
    );
  }
  return (eb) => eb.and(conditions);
}
