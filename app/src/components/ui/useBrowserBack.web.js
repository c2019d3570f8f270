import { useEffect, useEffectEvent } from 'react';

const closers = [];

window.navigation?.addEventListener('navigate', (event) => {
  const { navigationType, cancelable, destination } = event;
  const isBack =
    navigationType === 'traverse' && destination.index < window.navigation.currentEntry.index;
  if (!isBack || !cancelable || !closers.length) return;
  event.preventDefault();
  closers.at(-1)();
});

/** While mounted, and topmost, the browser's Back calls `onBack` and stays on the screen. */
export function useBrowserBack(onBack) {
  const back = useEffectEvent(onBack);
  useEffect(() => {
    const close = () => back();
    closers.push(close);
    return () => void closers.splice(closers.indexOf(close), 1);
  }, []);
}
