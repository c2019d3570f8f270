import { useSyncExternalStore } from 'react';
import { isForeground, watchAppState } from '../services/network';

/** Whether the app is on the screen. */
export const useForeground = () => useSyncExternalStore(watchAppState, isForeground);
