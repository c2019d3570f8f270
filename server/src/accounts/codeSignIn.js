import { phrase } from '#core';
import { lockRows, transact } from '../platform/database/index.js';
import { codeLanguage, mailCode, redeemCode, signInSlot, wrongCode } from './codes.js';
import { wrongPasswordsKey } from './passwords.js';
import { endSessions, startSession } from './sessions.js';
import { insertUser, updateUser, userByEmail } from './users.js';

/** Answers alike whether or not the address is known. */
export async function requestCode(context, { email }, language) {
  const user = await userByEmail(context.db, email).executeTakeFirst();
  await mailCode(context, signInSlot(email), {
    email,
    language: codeLanguage(user, language),
    words: (code) => ({
      subject: phrase('Your Private Driver sign-in code'),
      intro: phrase('Your sign-in code is {code}', { code }),
    }),
  });
}

export async function verifyCode(context, body, locale) {
  const { email } = body;
  const session = await transact(context.db, async (trx) => {
    if (!(await redeemCode(context, trx, signInSlot(email), body))) return null;
    await context.limits.forget(trx, wrongPasswordsKey(email));

    const signIn = (user) => startSession(context, trx, user, { byCode: true });
    const user =
      (await insertUser(context, trx, { email, emailProved: 1, displayName: '', locale })) ??
      (await userByEmail(trx, email).$call(lockRows(trx)).executeTakeFirstOrThrow());
    if (user.emailProved) return signIn(user);

    // Anyone could have signed up with this address, so what they set up must stop working.
    await endSessions(context, trx, user.id);
    const proved = await updateUser(trx, user.id, { emailProved: 1, passwordHash: null });
    return { ...(await signIn(proved)), passwordCleared: true };
  });
  if (!session) throw wrongCode(401);
  return session;
}
