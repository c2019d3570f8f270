import { t } from '@lingui/core/macro';
import { messageBody } from '@private-driver/core/contracts';
import { useState } from 'react';
import { IconButton } from '../../components/ui/Button';
import { DiscardGuard } from '../../components/ui/DiscardGuard';
import { TextField } from '../../components/ui/TextField';
import { sendsMessage } from './sendsMessage';

export function Composer({ onSend }) {
  const [typed, setTyped] = useState('');
  const { success, data: text, error } = messageBody.shape.text.safeParse(typed);
  const written = typed.trim() !== '';

  function send() {
    if (!success) return;
    onSend(text);
    setTyped('');
  }

  function sendOnEnter(event) {
    if (!sendsMessage(event.nativeEvent)) return;
    event.preventDefault();
    send();
  }

  return (
    <>
      <TextField
        label={t`Message`}
        labelHidden
        placeholder={t`Write a message`}
        multiline
        grows
        value={typed}
        onChangeText={setTyped}
        onKeyPress={sendOnEnter}
        error={written ? error?.issues[0].message : undefined}
        trailing={
          <IconButton
            icon="send"
            label={t`Send`}
            tone="accent"
            disabled={!success}
            onPress={send}
          />
        }
      />
      <DiscardGuard when={written} />
    </>
  );
}
