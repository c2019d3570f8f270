import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { formatEmail, readEmail } from '#core';
import { havingWords, withoutApostrophes, wordsIn } from '../platform/words.js';

// Accounts are found by the beginnings of their words.

const WORDS = { of: 'users', table: 'userWords', key: 'userSeq' };

/** What a user can be found by. */
export function wordsOf({ displayName, email, phone }) {
  const number = phone && parsePhoneNumberFromString(phone);
  const digits = number ? [number.number.slice(1), number.nationalNumber] : [];
  return new Set([email, ...wordsIn(`${displayName} ${formatEmail(email)}`), ...digits]);
}

/** Brings a user's words into line with their row. A deleted user has none. */
export async function indexUser(executor, user) {
  await executor.deleteFrom('userWords').where('userSeq', '=', user.seq).execute();
  if (!user.email) return;
  await executor
    .insertInto('userWords')
    .values([...wordsOf(user)].map((word) => ({ word, userSeq: user.seq })))
    .execute();
}

function termsOf(typed) {
  if (/^\S+@\S*$/.test(typed)) return [readEmail(typed) ?? typed.toLowerCase()];
  if (/^[\d\s().+-]{5,}$/.test(typed)) return [typed.replace(/\D/g, '').replace(/^00/, '')];
  return wordsIn(withoutApostrophes(typed));
}

/** `users`, narrowed to those with a name, address or phone that `typed` begins. */
export const matching = (db, typed) => havingWords(db, WORDS, termsOf(typed));
