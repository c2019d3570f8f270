import { randomInt } from 'node:crypto';
import { sql } from 'kysely';
import { HOUR, MINUTE } from '#core';
import { lockRows, transact } from '../platform/database/index.js';
import { ApiError } from '../platform/errors.js';
import { wrongPasswordsKey } from './passwords.js';
import { digest, endSessions, startSession } from './sessions.js';
import { insertUser, updateUser, userByEmail } from './users.js';

const LIFETIME_MINUTES = 10;
const MAX_TRIES = 5;
const CODES_PER_ADDRESS = {
  max: 10,
  window: HOUR,
  message: 'Too many codes were sent to this address. Try again in an hour',
};
const WRONG_CODE = 'This code is wrong or has expired. Check it, or ask for a new one';

/** Mails a code, which replaces any earlier one. It never looks at whether the address is known. */
export async function requestCode({ db, clock, limits, outbox, onCode }, { email }) {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const lifetime = LIFETIME_MINUTES * MINUTE;
  const fresh = { codeHash: digest(email + code), tries: 0, expiresAt: clock.now() + lifetime };

  await transact(db, async (trx) => {
    await limits.spend(trx, `code:${digest(email)}`, CODES_PER_ADDRESS);
    await trx
      .insertInto('signInCodes')
      .values({ email, ...fresh })
      .onConflict((clash) => clash.column('email').doUpdateSet(fresh))
      .execute();
    await outbox.queue(trx, {
      to: email,
      lifetime,
      subject: 'Your Private Driver sign-in code',
      intro: `Your sign-in code is ${code}`,
      closing: `It works once, for ${LIFETIME_MINUTES} minutes. If you did not ask for it, ignore this e-mail.`,
    });
  });
  onCode?.({ email, code });
}

/** Counts a try, and uses the code up when it is the right one. */
async function redeem(trx, now, { email, code }) {
  const live = await trx
    .updateTable('signInCodes')
    .set({ tries: sql`tries + 1` })
    .where('email', '=', email)
    .where('tries', '<', MAX_TRIES)
    .where('expiresAt', '>', now)
    .returning('codeHash')
    .executeTakeFirst();
  if (live?.codeHash !== digest(email + code)) return false;
  await trx.deleteFrom('signInCodes').where('email', '=', email).execute();
  return true;
}

export async function verifyCode(context, body) {
  const { email } = body;
  // A wrong code returns rather than throws, so that its try is committed.
  const session = await transact(context.db, async (trx) => {
    if (!(await redeem(trx, context.clock.now(), body))) return null;
    await context.limits.forget(trx, wrongPasswordsKey(email));

    const signIn = (user) => startSession(context, trx, user, { byCode: true });
    const user =
      (await insertUser(context, trx, { email, emailProved: 1, displayName: '' })) ??
      (await userByEmail(trx, email).$call(lockRows(trx)).executeTakeFirstOrThrow());
    if (user.emailProved) return signIn(user);

    // Anyone could have signed up with this address, so what they set up must stop working.
    await endSessions(context, trx, user.id);
    const proved = await updateUser(trx, user.id, { emailProved: 1, passwordHash: null });
    return { ...(await signIn(proved)), passwordCleared: true };
  });
  if (!session) throw new ApiError(401, 'wrong_code', WRONG_CODE, { code: WRONG_CODE });
  return session;
}

export const forgetExpiredCodes = ({ db, clock }) =>
  db.deleteFrom('signInCodes').where('expiresAt', '<=', clock.now()).execute();
