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
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    report(isConnected !== false && isInternetReachable !== false),
  );

/** Asks now, where netinfo by itself asks once a minute. */
export const recheckOnline = () => void NetInfo.refresh();

export const isForeground = () => AppState.currentState !== 'background';

export function watchAppState(report) {
  const subscription = AppState.addEventListener('change', report);
  return () => subscription.remove();
}

/** Reports each return to the foreground. */
export const watchForeground = (report) => watchAppState((state) => state === 'active' && report());
