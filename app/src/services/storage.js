import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

/** For each key whose value holds tokens, the field that goes to the secure store instead. */
const SECRET_FIELDS = { session: 'token', tokensToEnd: 'tokens' };
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

async function write(key, value) {
  const field = SECRET_FIELDS[key];
  if (!field) return AsyncStorage.setItem(key, JSON.stringify(value));
  const { [field]: secret = null, ...rest } = value;
  await SecureStore.setItemAsync(key, JSON.stringify(secret), KEYCHAIN);
  return AsyncStorage.setItem(key, JSON.stringify(rest));
}

// A write may take two steps, which must not interleave with those of another.
let writing = Promise.resolve();

export function saveStored(key, value) {
  const written = writing.then(() => write(key, value));
  writing = written.catch(() => {});
  return written;
}

export const removeStored = (key) => AsyncStorage.removeItem(key);

/** The stored value of a key, or null. */
export async function loadStored(key) {
  await writing;
  const value = JSON.parse(await AsyncStorage.getItem(key));
  const field = SECRET_FIELDS[key];
  // The iOS keychain outlives an uninstall, so a secret counts only beside its value.
  if (!value || !field) return value;
  if (field in value) {
    // Release 1.0.0 kept the token with the rest. If it cannot move now, the next start tries.
    await saveStored(key, value).catch(() => {});
    return value;
  }
  const secret = JSON.parse(await SecureStore.getItemAsync(key, KEYCHAIN).catch(() => null));
  return secret ? { ...value, [field]: secret } : value;
}

// A phone has no tabs.
export const loadForTab = () => null;
export function saveForTab() {}
export const watchOtherTabs = () => () => {};
