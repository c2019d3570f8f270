import { upgradeCache, upgradeUser } from './firstReplies';

function upgradeSession({ token, user, passwordCleared, offer }) {
  return {
    token,
    user: user && upgradeUser(user),
    offer: passwordCleared ? 'password' : (offer ?? null),
  };
}

// It stayed in the session after it was followed, so only someone still on their way in needs it.
function waitingInvite({ inviteCode, user }) {
  if (!inviteCode || user?.role) return null;
  return { link: { value: `/app/invite/${encodeURIComponent(inviteCode)}`, at: Date.now() } };
}

/** A refusal was stored as its English sentence, and is now its code. */
function upgradeMessage({ refusal, ...message }) {
  if (!refusal) return message;
  return { ...message, refusal: /no longer receive/.test(refusal) ? 'peer_unavailable' : 'other' };
}

/** From 1.0.0 to 1.1.0. The draft and the inclusions have only gained fields, which have defaults. */
export function fromFirstRelease({ session, outbox, cache, ...stored }) {
  const entrance = session && waitingInvite(session);
  return {
    ...stored,
    ...(session && { session: upgradeSession(session) }),
    ...(entrance && { entrance }),
    ...(outbox?.messages && { unsent: { messages: outbox.messages.map(upgradeMessage) } }),
    ...(cache && { cache: upgradeCache(cache) }),
  };
}
