import { createHash, randomBytes } from 'node:crypto';
import { batched, isAmong, prepared } from '../platform/database/index.js';
import { ApiError, notSignedIn } from '../platform/errors.js';
import { lockAccount, showUser } from './users.js';

export const digest = (secret) => createHash('sha256').update(secret).digest('base64url');

const selectSessions = prepared((db, $) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['id', 'seq', 'role', 'displayName', 'suspensionReason', 'tokenHash'])
    .where(isAmong(db, 'tokenHash', $('hashes'))),
);
const findSession = batched(
  async (db, hashes) => {
    const sessions = await selectSessions(db, { hashes: JSON.stringify(hashes) });
    return hashes.map((hash) => sessions.find(({ tokenHash }) => tokenHash === hash));
  },
  { size: 100 },
);

export function refuseSuspended({ suspensionReason }) {
  if (suspensionReason === null) return;
  throw new ApiError(403, 'suspended', `Your account is suspended: ${suspensionReason}`);
}

/** The holder of a token, as `{id, seq, role, displayName, tokenHash}`. Throws a 401 or a 403. */
export async function authenticate(db, token) {
  if (typeof token !== 'string') throw notSignedIn();
  const user = await findSession(db, digest(token));
  if (!user) throw notSignedIn();
  refuseSuspended(user);
  return user;
}

/** `lockAccount` for the caller, who may have been suspended or deleted since the call began. */
export async function lockUser(trx, id) {
  const user = await lockAccount(trx, id);
  if (!user) throw notSignedIn();
  refuseSuspended(user);
  return user;
}

/** Signs a user in, and gives the `sessionReply`. */
export async function startSession({ clock }, executor, user, { byCode = false } = {}) {
  refuseSuspended(user);
  const token = randomBytes(32).toString('base64url');
  await executor
    .insertInto('sessions')
    .values({
      tokenHash: digest(token),
      userId: user.id,
      byCode: Number(byCode),
      createdAt: clock.now(),
    })
    .execute();
  return { token, user: showUser(user) };
}

/** Whether a token was given for an e-mailed code within the last `ms`. */
export async function cameFromRecentCode({ db, clock }, { tokenHash }, ms) {
  const session = await db
    .selectFrom('sessions')
    .select(['byCode', 'createdAt'])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirstOrThrow(notSignedIn);
  return session.byCode === 1 && session.createdAt > clock.now() - ms;
}

export async function endSession({ db, realtime }, { tokenHash }) {
  await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
  realtime.disconnect(db, tokenHash);
}

/** Ends the tokens that a user holds now, closes their sockets, and gives their hashes. */
export async function endSessions({ realtime }, executor, userId) {
  const ended = await executor
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .returning('tokenHash')
    .execute();
  const hashes = ended.map(({ tokenHash }) => tokenHash);
  for (const tokenHash of hashes) realtime.disconnect(executor, tokenHash);
  return hashes;
}
