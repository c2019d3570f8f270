import Constants, { ExecutionEnvironment } from 'expo-constants';
import { Platform } from 'react-native';

// With no key Android crashes as the map mounts, and Expo Go on iOS has no Google provider.
const hasKey = Constants.expoConfig?.extra?.googleMaps?.[Platform.OS];
const lacksProvider =
  Platform.OS === 'ios' && Constants.executionEnvironment === ExecutionEnvironment.StoreClient;

/** Null wherever Google's map cannot work. */
export const loadGoogleMap = hasKey && !lacksProvider ? () => import('./GoogleMap') : null;
