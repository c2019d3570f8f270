import { useEffect } from 'react';

const TITLE = document.title;

/** Puts the count of what waits in the tab's title. */
export function useTitleCount(count) {
  useEffect(() => {
    document.title = count ? `(${count}) ${TITLE}` : TITLE;
    return () => (document.title = TITLE);
  }, [count]);
}
