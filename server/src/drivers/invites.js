import { randomInt } from 'node:crypto';
import { notFound } from '../platform/errors.js';
import { selectDrivers } from './records.js';

// No 0, 1, I, L or O, which are misread when a code is copied by hand.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 12;

export const newInviteCode = () =>
  Array.from({ length: CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

export const findInviter = (executor, code) =>
  selectDrivers(executor).where('inviteCode', '=', code.toUpperCase()).executeTakeFirst();

/** Anyone may ask, so this names only a driver whom passengers can see. */
export async function readInvite({ db }, code) {
  const driver = await findInviter(db, code);
  if (driver?.status !== 'approved') throw notFound('invite');
  return { driverId: driver.userId, displayName: driver.displayName };
}
