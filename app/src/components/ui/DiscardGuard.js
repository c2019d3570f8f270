import { t } from '@lingui/core/macro';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmDialog } from './Dialog';

export function DiscardDialog({ onDiscard, onClose }) {
  return (
    <ConfirmDialog
      danger
      title={t`Discard your changes?`}
      message={t`What you typed here has not been saved.`}
      confirmLabel={t`Discard`}
      cancelLabel={t`Keep editing`}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}

/** Asks before the screen is left while `when` holds. */
export function DiscardGuard({ when }) {
  const navigation = useNavigation();
  const [leave, setLeave] = useState(null);
  usePreventRemove(when, ({ data }) => setLeave(data.action));

  return (
    leave && (
      <DiscardDialog onDiscard={() => navigation.dispatch(leave)} onClose={() => setLeave(null)} />
    )
  );
}
