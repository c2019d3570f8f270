import { createHash, randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { DAY, HOUR, phrase } from '#core';
import { systemClock } from '../platform/clock.js';
import { coalesced, isAmong, prepared } from '../platform/database/index.js';
import { ApiError, notSignedIn } from '../platform/errors.js';
import { lockAccount, showUser } from './users.js';

export const digest = (secret) => createHash('sha256').update(secret).digest('base64url');

/** A token ends once it has not been used for this long. */
const IDLE_TIME = { admin: 7 * DAY, others: 90 * DAY };
/** A use is written down only this often, so that nearly every call merely reads its token. */
const USE_PRECISION = HOUR;

const lastUse = sql`coalesce(sessions."usedAt", sessions."createdAt")`;
const hasLapsed = ({ role, usedAt }, now) => now - usedAt >= (IDLE_TIME[role] ?? IDLE_TIME.others);

const selectSessions = prepared((db, $) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['id', 'seq', 'role', 'displayName', 'emailProved', 'suspensionReason', 'tokenHash'])
    .select(lastUse.as('usedAt'))
    .where(isAmong(db, 'tokenHash', $('hashes'))),
);
const findSession = coalesced(
  async (db, hashes) => {
    const sessions = await selectSessions(db, { hashes: JSON.stringify(hashes) });
    return hashes.map((hash) => sessions.find(({ tokenHash }) => tokenHash === hash));
  },
  { size: 100 },
);

// A full disk must not stop calls that only read, and the next call tries again.
const noteUse = (db, tokenHash, usedAt) =>
  db
    .updateTable('sessions')
    .set({ usedAt })
    .where('tokenHash', '=', tokenHash)
    .execute()
    .catch(() => {});

export function refuseSuspended({ suspensionReason: reason }) {
  if (reason === null) return;
  throw new ApiError(403, 'suspended', phrase('Your account is suspended: {reason}', { reason }));
}

/** A token's holder, as `{id, seq, role, displayName, emailProved, tokenHash}`, or a 401 or 403. */
export async function authenticate(db, token, clock = systemClock) {
  if (typeof token !== 'string') throw notSignedIn();
  const user = await findSession(db, digest(token));
  const now = clock.now();
  if (!user || hasLapsed(user, now)) throw notSignedIn();
  refuseSuspended(user);
  if (now - user.usedAt >= USE_PRECISION) await noteUse(db, user.tokenHash, now);
  return user;
}

const sessionOf = (executor, tokenHash) =>
  executor
    .selectFrom('sessions')
    .select(['byCode', 'createdAt'])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirstOrThrow(notSignedIn);

/** `lockAccount` for the caller, who may have been suspended or deleted since the call began. */
export async function lockUser(trx, id) {
  const user = await lockAccount(trx, id);
  if (!user) throw notSignedIn();
  refuseSuspended(user);
  return user;
}

/** `lockUser`, when the token too may have ended meanwhile, as when the address's owner signs in. */
export async function lockCaller(trx, { id, tokenHash }) {
  const user = await lockUser(trx, id);
  await sessionOf(trx, tokenHash);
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
  const session = await sessionOf(db, tokenHash);
  return session.byCode === 1 && session.createdAt > clock.now() - ms;
}

/** Ends the tokens that `where` picks, and closes their sockets. */
async function endSessionsWhere({ realtime }, executor, where) {
  const ended = await executor.deleteFrom('sessions').where(where).returning('tokenHash').execute();
  for (const { tokenHash } of ended) realtime.disconnect(executor, tokenHash);
}

export const endSession = (context, { tokenHash }) =>
  endSessionsWhere(context, context.db, (eb) => eb('tokenHash', '=', tokenHash));

export const endSessions = (context, executor, userId) =>
  endSessionsWhere(context, executor, (eb) => eb('userId', '=', userId));

export function endLapsedSessions(context) {
  const now = context.clock.now();
  return endSessionsWhere(context, context.db, (eb) =>
    eb(lastUse, '<=', now - IDLE_TIME.others).or(
      eb(lastUse, '<=', now - IDLE_TIME.admin).and(
        'userId',
        'in',
        eb.selectFrom('users').select('id').where('role', '=', 'admin'),
      ),
    ),
  );
}
