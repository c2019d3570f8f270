import { recheckOnline, watchForeground, watchOnline } from '../../services/network';
import { isConnected, onServerEvent, reconnectNow, stayConnected } from '../../services/realtime';
import { api, TAGS } from '../api';
import { lineSilent, linkChanged } from '../device';
import { selectUser } from '../session';
import { REACTIONS } from './reactions';
import { createRereader } from './rereading';

/** Keeps the cache fresh while a user with a role is signed in. */
export function followServer({ dispatch, getState }, token) {
  const user = selectUser(getState());
  const reread = createRereader(dispatch, user.role === 'driver' ? 'offer' : 'request');
  let hasConnected = false;

  function connected() {
    dispatch(lineSilent(false));
    reread.everything(hasConnected ? undefined : 0);
    hasConnected = true;
  }

  function disconnected(reason) {
    // A line that drops packets closes nothing: only the heartbeat misses it.
    if (reason === 'ping timeout') dispatch(lineSilent(true));
    recheckOnline();
  }

  return [
    ...Object.entries(REACTIONS).map(([name, react]) =>
      onServerEvent(name, (payload) => react(payload, { dispatch, reread, user })),
    ),
    onServerEvent('connect', connected),
    onServerEvent('disconnect', disconnected),
    // A server that is stopping closes its sockets while it still answers.
    onServerEvent('connect_error', recheckOnline),
    // Connecting catches up by itself.
    watchForeground(() => (isConnected() ? reread.everything(0) : reconnectNow())),
    // Reading the account again shows whether the token has ended, and why.
    stayConnected(token, () => dispatch(api.util.invalidateTags(['Me']))),
    reread.stop,
    () => dispatch(lineSilent(false)),
  ];
}

export const followConnection = ({ dispatch, getState }) =>
  watchOnline((linked) => {
    if (linked === getState().device.linked) return;
    dispatch(linkChanged(linked));
    if (linked && !reconnectNow()) dispatch(api.util.invalidateTags(TAGS));
  });
