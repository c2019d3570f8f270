// react-native-web's `selectTextOnFocus` selects in a timer. A busy page runs that after the first
// key, so the second replaces it and 120 becomes 20.
export const SELECT_ON_FOCUS = {
  onFocus({ target }) {
    target.select();
    // Safari keeps only a selection made in a timer.
    const timer = setTimeout(() => document.activeElement === target && target.select());
    target.addEventListener('input', () => clearTimeout(timer), { once: true });
  },
};
