import AsyncStorage from '@react-native-async-storage/async-storage';

/** The stored values of these keys, as an object without the keys that have none. */
export async function loadStored(keys) {
  const pairs = await AsyncStorage.multiGet(keys);
  return Object.fromEntries(
    pairs.filter(([, json]) => json !== null).map(([key, json]) => [key, JSON.parse(json)]),
  );
}

export const saveStored = (key, value) => AsyncStorage.setItem(key, JSON.stringify(value));
