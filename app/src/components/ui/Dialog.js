import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from './Button';
import { Failure } from './Callout';
import { Overlay } from './Overlay';
import { Text } from './Text';

export function Dialog({ title, message, onClose, actions, children }) {
  return (
    <Overlay label={title} onClose={onClose} className="justify-center px-5">
      <View className="my-4 w-full max-w-sm shrink gap-4 rounded-dialog border border-edge bg-sheet p-5">
        <ScrollView
          tabIndex={0}
          className="grow-0"
          contentContainerClassName="gap-3"
          keyboardShouldPersistTaps="handled"
        >
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          {Boolean(message) && <Text tone="muted">{message}</Text>}
          {children}
        </ScrollView>
        <View className="gap-2">{actions}</View>
      </View>
    </Overlay>
  );
}

/**
 * Asks before acting. It closes once `onConfirm` has succeeded, and stays open with the server's
 * message when that throws, as `.unwrap()` does.
 */
export function ConfirmDialog({
  confirmLabel,
  cancelLabel = t`Not now`,
  danger = false,
  onConfirm,
  onClose,
  ...props
}) {
  const [attempt, setAttempt] = useState({});

  async function confirm() {
    setAttempt({ busy: true });
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setAttempt({ error });
    }
  }

  return (
    <Dialog
      onClose={onClose}
      actions={
        <>
          <Failure error={attempt.error} />
          <Button
            variant={danger ? 'danger' : 'primary'}
            label={confirmLabel}
            busy={attempt.busy}
            onPress={confirm}
          />
          <Button compact variant="quiet" label={cancelLabel} onPress={onClose} />
        </>
      }
      {...props}
    />
  );
}
