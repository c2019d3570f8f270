import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { wordsIn } from '../platform/words.js';

// Accounts are found by the beginnings of words in `userWords`, so a search reads only its matches.

const MAX_TERMS = 6;
const PAST_EVERY_LETTER = '\u{10FFFF}';

/** What a user can be found by. */
export function wordsOf({ displayName, email, phone }) {
  const number = phone && parsePhoneNumberFromString(phone);
  const digits = number ? [number.number.slice(1), number.nationalNumber] : [];
  return new Set([email, ...wordsIn(`${displayName} ${email}`), ...digits]);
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
  if (/^\S+@\S*$/.test(typed)) return [typed.toLowerCase()];
  if (/^[\d\s().+-]{5,}$/.test(typed)) return [typed.replace(/\D/g, '').replace(/^00/, '')];
  return wordsIn(typed).slice(0, MAX_TERMS);
}

/** For `.$call(…)` on a select of users: those with a name, address or phone that `typed` begins. */
export const matching = (typed) => (users) =>
  termsOf(typed).reduce(
    (narrowed, term) =>
      narrowed.where('seq', 'in', ({ selectFrom }) =>
        selectFrom('userWords')
          .select('userSeq')
          .where('word', '>=', term)
          .where('word', '<', term + PAST_EVERY_LETTER),
      ),
    users,
  );
