import { formatEmail, HOUR, phrase } from '#core';
import { transact } from '../platform/database/index.js';
import { conflict, notSignedIn } from '../platform/errors.js';
import { addressSlot, codeLanguage, mailCode, redeemCode, wrongCode } from './codes.js';
import { lockCaller } from './sessions.js';
import { showUser, updateUser, userByEmail, userById } from './users.js';

// A signed-in person proves their e-mail address, or moves to another.

const CODES_PER_USER = {
  max: 20,
  window: HOUR,
  message: phrase('You have asked for too many codes. Try again in an hour'),
};
const UNIQUE_VIOLATION = '23505';

function addressTaken() {
  const words = phrase('This address belongs to another account. Use a different one');
  return conflict('email_taken', words, { email: words });
}

/**
 * Refuses an unproved address, where codes can be delivered. `user` is the caller, or their row.
 */
export function requireProvedAddress({ settings }, user) {
  if (!settings.smtpUrl || user.emailProved) return;
  throw conflict('address_unproved', phrase('Confirm your e-mail address first'));
}

/** Answers alike whether or not the address has an account. */
export async function requestAddressCode(context, caller, { email }, language) {
  const user = await userById(context.db, caller.id).executeTakeFirstOrThrow(notSignedIn);
  await context.limits.spend(context.db, `address:${user.id}`, CODES_PER_USER);
  await mailCode(context, addressSlot(user.id), {
    email,
    language: codeLanguage(user, language),
    words: (code) => ({
      subject: phrase('Confirm your e-mail address for Private Driver'),
      intro: phrase('Your confirmation code is {code}', { code }),
    }),
  });
}

const tellOfMove = ({ outbox }, trx, before, user) =>
  outbox.queue(trx, {
    to: before.email,
    aboutUserId: user.id,
    language: user.locale,
    subject: phrase('Your Private Driver account has a new e-mail address'),
    intro: phrase('Your account now uses {email}, and no longer this address.', {
      email: formatEmail(user.email),
    }),
    closing: phrase('If you did not make this change, contact us at once.'),
  });

export async function verifyAddress(context, caller, body) {
  const { email } = body;
  const user = await transact(context.db, async (trx) => {
    const before = await lockCaller(trx, caller);
    if (!(await redeemCode(context, trx, addressSlot(before.id), body))) return null;

    const moves = email !== before.email;
    if (moves && (await userByEmail(trx, email).executeTakeFirst())) throw addressTaken();
    const proved = await updateUser(trx, before.id, { email, emailProved: 1 }).catch((error) => {
      // On PostgreSQL a sign-up can take the address in between.
      throw error.code === UNIQUE_VIOLATION ? addressTaken() : error;
    });
    if (moves && before.emailProved) await tellOfMove(context, trx, before, proved);
    return proved;
  });
  // A 401 would say that the caller's token has ended.
  if (!user) throw wrongCode(400);
  return showUser(user);
}
