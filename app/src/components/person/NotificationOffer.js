import { t } from '@lingui/core/macro';
import { useSyncExternalStore } from 'react';
import { askForSystemNotices, noticesUndecided } from '../../services/systemNotices';
import { Button } from '../ui/Button';

/** For a screen on which someone waits: lets a browser notify while its tab is hidden. */
export function NotificationOffer() {
  const undecided = useSyncExternalStore(noticesUndecided.watch, noticesUndecided.get);
  if (!undecided) return null;
  return (
    <Button
      compact
      variant="quiet"
      icon="notifications-outline"
      label={t`Notify me in this browser`}
      onPress={askForSystemNotices}
    />
  );
}
