import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

const FRESH_FOR_MS = 60_000;

/**
 * Where the device is, as `{lat, lng}`, or else `{failure}`: 'denied', 'blocked' when only the
 * phone's Settings can lift the denial, or 'unavailable'.
 */
export async function currentPosition() {
  try {
    const { status, canAskAgain } = await Location.requestForegroundPermissionsAsync();
    if (status !== 'granted') return { failure: canAskAgain ? 'denied' : 'blocked' };
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      // Left alone, a browser would be allowed to answer with a position of any age.
      ...(Platform.OS === 'web' && { maximumAge: FRESH_FOR_MS }),
    });
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return { failure: 'unavailable' };
  }
}

export const openSettings = () => Linking.openSettings();
