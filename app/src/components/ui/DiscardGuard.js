import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmDialog } from './Dialog';

/** Asks before the screen is left while `when` holds. */
export function DiscardGuard({ when }) {
  const navigation = useNavigation();
  const [leave, setLeave] = useState(null);
  usePreventRemove(when, ({ data }) => setLeave(data.action));

  if (!leave) return null;
  return (
    <ConfirmDialog
      danger
      title="Discard your changes?"
      message="What you typed here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => navigation.dispatch(leave)}
      onClose={() => setLeave(null)}
    />
  );
}
