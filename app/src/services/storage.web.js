/** The stored value of a key, or null. */
export const loadStored = async (key) => JSON.parse(localStorage.getItem(key));

export const saveStored = async (key, value) => localStorage.setItem(key, JSON.stringify(value));

export const removeStored = async (key) => localStorage.removeItem(key);

/** What this tab alone stored under a key, or null. It outlasts a reload, but not the tab. */
export function loadForTab(key) {
  try {
    return JSON.parse(sessionStorage.getItem(key));
  } catch {
    return null;
  }
}

export function saveForTab(key, value) {
  try {
    sessionStorage.setItem(key, JSON.stringify(value));
  } catch {
    // A browser that refuses storage still has the value in memory.
  }
}

/** Reports `(key, value)` for what other tabs store, until the returned function is called. */
export function watchOtherTabs(report, keys) {
  const listener = ({ storageArea, key, newValue }) => {
    if (storageArea === localStorage && newValue && keys.includes(key)) {
      report(key, JSON.parse(newValue));
    }
  };
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
