import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { SERVER_URL } from '../config/server';

/** Whether netinfo is at rest, with its last question answered well. */
let resting = false;

// Online means that our own server answers; by default netinfo would ask a Google host.
NetInfo.configure({
  reachabilityUrl: `${SERVER_URL}/health`,
  reachabilityTest: async (response) => (resting = response.ok),
  reachabilityShortTimeout: 2000,
  useNativeReachability: false,
});

/** Reports `true` or `false`, and returns a function that stops reporting. */
export const watchOnline = (report) =>
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const online = isConnected !== false && isInternetReachable;
    // While netinfo asks again it says `null`, and its last answer still holds.
    if (typeof online === 'boolean') report(online);
  });

/** Asks now, where netinfo at rest asks once a minute. Asking anew would cancel a question under way. */
export function recheckOnline() {
  if (!resting) return;
  resting = false;
  NetInfo.refresh();
}

export const isForeground = () => AppState.currentState !== 'background';

export function watchAppState(report) {
  const subscription = AppState.addEventListener('change', report);
  return () => subscription.remove();
}

/** Reports each return to the foreground. */
export const watchForeground = (report) => watchAppState((state) => state === 'active' && report());
