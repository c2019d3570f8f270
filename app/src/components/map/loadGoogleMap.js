import Constants, { ExecutionEnvironment } from 'expo-constants';
import { Platform } from 'react-native';

// With no key Android crashes as the map mounts. Expo Go has no Google provider on iOS, and is
// reported to draw a blank map on Android.
const hasKey = Constants.expoConfig?.extra?.googleMaps?.[Platform.OS];
const isExpoGo = Constants.executionEnvironment === ExecutionEnvironment.StoreClient;

/** Null wherever Google's map cannot work. */
export const loadGoogleMap = hasKey && !isExpoGo ? () => import('./GoogleMap') : null;
