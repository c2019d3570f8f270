import { loadLanguage, switchLanguage } from '@private-driver/core/language';
import { Fragment, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { setPageLanguage } from '../services/pageLanguage';
import { selectOnline, selectReady } from '../store/device';
import { selectLanguage } from '../store/language';

/** Draws its children once the language has loaded, and afresh when it changes. */
export function LanguageFrame({ children }) {
  const ready = useSelector(selectReady);
  const wanted = useSelector(selectLanguage);
  const online = useSelector(selectOnline);
  const [inUse, setInUse] = useState(null);

  useEffect(() => {
    if (!ready || wanted === inUse) return;
    let current = true;
    loadLanguage(wanted).then(
      () => {
        if (!current) return;
        switchLanguage(wanted);
        setPageLanguage(wanted);
        setInUse(wanted);
      },
      () => {}, // A browser that is offline tries again when it is back.
    );
    return () => (current = false);
  }, [inUse, online, ready, wanted]);

  return inUse && <Fragment key={inUse}>{children}</Fragment>;
}
