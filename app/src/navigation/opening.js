import { linkDropped, selectCodeAddress, selectKeptLink } from '../store/entrance';
import { selectSession, selectUser } from '../store/session';
import { firstState, isRole, launchPath, receiveLink, stateFor, waitingPath } from './links';

// The navigator is drawn afresh for each person and language, so what it must know of this run of
// the app is kept beside the store.
const runs = new WeakMap();

/**
 * `{startedAt, audience, userId, state, tokenWorked}`: whose screens were shown last and where they
 * stood, and whether the server has taken a token since the start.
 */
export function runOf(store) {
  if (!runs.has(store)) runs.set(store, { startedAt: Date.now() });
  return runs.get(store);
}

/** A phone that closed the app during sign-in, as for a look at the mail, goes on from there. */
function resumedPath(state) {
  const link = selectKeptLink(state);
  return selectCodeAddress(state) ? '/app/code' : link && waitingPath(link);
}

async function openingPath({ dispatch, getState }, audience, run) {
  const isLaunch = !run.audience;
  if (isRole(audience)) {
    const link = selectKeptLink(getState());
    if (link) dispatch(linkDropped());
    if (isLaunch) return launchPath();
    return audience === 'driver' && run.audience === 'newcomer' ? '/app/profile' : link;
  }
  // A link from an e-mail may find a token that has ended meanwhile.
  const wasRefused = isRole(run.audience) && !run.tokenWorked && selectSession(getState()).absentId;
  if (!isLaunch && !wasRefused) return undefined;
  const path = await launchPath();
  return path ? receiveLink(dispatch, audience, path) : resumedPath(getState());
}

/**
 * Where an audience's screens open: at the launch link, once; after a sign-in at the link that
 * waited for it, or for a new driver at the profile; after a change of language where they were.
 */
export async function openingState(store, audience) {
  const run = runOf(store);
  const userId = selectUser(store.getState())?.id;
  if (run.audience === audience && run.userId === userId) return run.state;

  const state = openingPath(store, audience, { ...run }).then(
    (path) => stateFor(audience, path) ?? firstState(audience),
  );
  return Object.assign(run, { audience, userId, state }).state;
}
