import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { SERVER_URL } from '../config/server';

// Online means that our own server answers; by default netinfo would ask a Google host.
NetInfo.configure({
  reachabilityUrl: `${SERVER_URL}/health`,
  reachabilityTest: async (response) => response.ok,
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

/** Asks now. By itself netinfo asks once a minute, and every two seconds while offline. */
export const recheckOnline = () => void NetInfo.refresh();

export const isForeground = () => AppState.currentState !== 'background';

export function watchAppState(report) {
  const subscription = AppState.addEventListener('change', report);
  return () => subscription.remove();
}

/** Reports each return to the foreground. */
export const watchForeground = (report) => watchAppState((state) => state === 'active' && report());
