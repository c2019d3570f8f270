import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { isForeground } from '../services/network';
import { PushService } from '../services/PushService';
import { selectUser } from '../store/session';

// News of the screen in view is on that screen already, so its notice goes sooner.
const SHOWN_MS = { elsewhere: 5000, inView: 2500 };

function isShowing(navigation, { name, params }) {
  const route = navigation.getCurrentRoute();
  return (
    route?.name === name && Object.keys(params).every((key) => route.params?.[key] === params[key])
  );
}

// Pushed, so that whatever is half typed on the present screen is still there on going back.
function goTo(navigation, target) {
  if (!isShowing(navigation, target))
    navigation.dispatch(StackActions.push(target.name, target.params));
}

/** Receives the user's notices while mounted, and holds the latest for a few seconds. */
export function useNotice() {
  const { id, role } = useSelector(selectUser) ?? {};
  const navigation = useNavigation();
  const [notice, setNotice] = useState(null);

  useEffect(() => {
    const stop = PushService.onNotification((arrived, { opened }) => {
      const inView = isShowing(navigation, arrived.target);
      // An open offer tells its news at its top, just where the banner would lie.
      const isTold = opened || (inView && arrived.target.name === 'Offer');
      setNotice(isTold ? null : { ...arrived, inView });
      if (opened) goTo(navigation, arrived.target);
    });
    PushService.register({
      user: { id, role },
      isMuted: ({ target }) =>
        target.name === 'Chat' && isForeground() && isShowing(navigation, target),
    });
    return () => {
      stop();
      PushService.unregister();
    };
  }, [id, role, navigation]);

  useEffect(() => {
    if (!notice) return undefined;
    const timer = setTimeout(
      () => setNotice(null),
      SHOWN_MS[notice.inView ? 'inView' : 'elsewhere'],
    );
    return () => clearTimeout(timer);
  }, [notice]);

  return {
    notice,
    dismiss: () => setNotice(null),
    open() {
      setNotice(null);
      goTo(navigation, notice.target);
    },
  };
}
