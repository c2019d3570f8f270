import { loadStored, removeStored, saveStored } from '../../services/storage';
import { fromFirstRelease } from './fromFirstRelease';

/**
 * Each takes all that is stored, by key, and gives it as the next version has it. Release 1.0.0
 * stored no version, and is version 0. A step may run twice, when the app is closed during it.
 */
const STEPS = [fromFirstRelease];
const RETIRED_KEYS = ['outbox'];

/** Each key is read apart, so that an unreadable one cannot cost the sign-in or a draft. */
async function loadAll(keys) {
  const values = await Promise.all(keys.map((key) => loadStored(key).catch(() => null)));
  return Object.fromEntries(keys.map((key, at) => [key, values[at]]).filter(([, value]) => value));
}

async function saveUpgraded(stored) {
  for (const [key, value] of Object.entries(stored)) await saveStored(key, value);
  for (const key of RETIRED_KEYS) await removeStored(key);
  await saveStored('version', STEPS.length);
}

/** The values stored under these keys, in this release's form. Keys that have none are left out. */
export async function loadUpgraded(keys) {
  const { version = 0, ...stored } = await loadAll(['version', ...keys]);
  if (version >= STEPS.length) return stored;

  const earlier = { ...stored, ...(await loadAll(RETIRED_KEYS)) };
  const upgraded = STEPS.slice(version).reduce((values, step) => step(values), earlier);
  // What cannot be written now is upgraded again at the next start.
  await saveUpgraded(upgraded).catch(() => {});
  return upgraded;
}
