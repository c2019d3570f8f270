import { t } from '@lingui/core/macro';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Callout } from '../../components/ui/Callout';
import { farewellRead, selectFarewell } from '../../store/session';

const SHOWN_MS = 60_000;

function wordsFor({ code, message }) {
  if (code === 'deleted') return t`Your account has been deleted`;
  if (code === 'password_changed') return t`Your password was changed. Sign in with the new one`;
  return code === 'not_signed_in' ? t`Sign in to continue` : message;
}

/** Why the last user was signed out. It goes with its screen, or soon, since the next may be another. */
export function Farewell() {
  const dispatch = useDispatch();
  const farewell = useSelector(selectFarewell);

  useFocusEffect(
    useCallback(() => {
      if (!farewell) return undefined;
      const forget = () => dispatch(farewellRead());
      const timer = setTimeout(forget, SHOWN_MS);
      return () => {
        clearTimeout(timer);
        forget();
      };
    }, [dispatch, farewell]),
  );

  return farewell && <Callout tone="accent" message={wordsFor(farewell)} />;
}
