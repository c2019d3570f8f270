import { randomInt } from 'node:crypto';
import { sql } from 'kysely';
import { HOUR, MINUTE, phrase, SOURCE_LANGUAGE } from '#core';
import { transact } from '../platform/database/index.js';
import { ApiError } from '../platform/errors.js';
import { digest } from './sessions.js';

// Six-digit codes, sent by e-mail. A slot holds one at a time, which is good only for the address
// that it went to.

const LIFETIME_MINUTES = 10;
const MAX_TRIES = 5;
const CODES_PER_ADDRESS = {
  max: 10,
  window: HOUR,
  message: phrase('Too many codes were sent to this address. Try again in an hour'),
};
const WRONG_CODE = phrase('This code is wrong or has expired. Check it, or ask for a new one');

export const signInSlot = (email) => ({ table: 'signInCodes', column: 'email', key: email });
export const addressSlot = (userId) => ({ table: 'addressCodes', column: 'userId', key: userId });

export const wrongCode = (status) =>
  new ApiError(status, 'wrong_code', WRONG_CODE, { code: WRONG_CODE });

/** An account that never chose has the source language, so then the call's language counts. */
export const codeLanguage = (user, asked) =>
  user && user.locale !== SOURCE_LANGUAGE ? user.locale : asked;

/** Mails a code, which replaces the slot's earlier one. `words(code)` gives its subject and intro. */
export async function mailCode(context, { table, column, key }, { email, language, words }) {
  const { db, clock, limits, outbox, onCode } = context;
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const lifetime = LIFETIME_MINUTES * MINUTE;
  const fresh = { codeHash: digest(email + code), tries: 0, expiresAt: clock.now() + lifetime };
  const closing = phrase(
    'It works once, for {minutes} minutes. If you did not ask for it, ignore this e-mail.',
    { minutes: LIFETIME_MINUTES },
  );

  await transact(db, async (trx) => {
    await limits.spend(trx, `code:${digest(email)}`, CODES_PER_ADDRESS);
    await trx
      .insertInto(table)
      .values({ [column]: key, ...fresh })
      .onConflict((clash) => clash.column(column).doUpdateSet(fresh))
      .execute();
    await outbox.queue(trx, {
      to: email,
      lane: 'code',
      language,
      lifetime,
      ...words(code),
      closing,
    });
  });
  onCode?.({ email, code });
}

/**
 * Counts a try, and uses the code up when it is the right one. A caller that gets false must still
 * commit, or the try is forgotten.
 */
export async function redeemCode({ clock }, trx, { table, column, key }, { email, code }) {
  const live = await trx
    .updateTable(table)
    .set({ tries: sql`tries + 1` })
    .where(column, '=', key)
    .where('tries', '<', MAX_TRIES)
    .where('expiresAt', '>', clock.now())
    .returning('codeHash')
    .executeTakeFirst();
  if (live?.codeHash !== digest(email + code)) return false;
  await trx.deleteFrom(table).where(column, '=', key).execute();
  return true;
}

export async function forgetExpiredCodes({ db, clock }) {
  for (const table of ['signInCodes', 'addressCodes']) {
    await db.deleteFrom(table).where('expiresAt', '<=', clock.now()).execute();
  }
}
