import { messageBody } from '@private-driver/core/contracts';
import { useState } from 'react';
import { IconButton } from '../../components/ui/Button';
import { DiscardGuard } from '../../components/ui/DiscardGuard';
import { TextField } from '../../components/ui/TextField';

export function Composer({ onSend }) {
  const [typed, setTyped] = useState('');
  const { success, data: text, error } = messageBody.shape.text.safeParse(typed);
  const written = typed.trim() !== '';

  function send() {
    if (!success) return;
    onSend(text);
    setTyped('');
  }

  // Only a browser reports Enter this way; there Shift and Enter make a new line.
  function sendOnEnter(event) {
    if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return;
    event.preventDefault();
    send();
  }

  return (
    <>
      <TextField
        label="Message"
        labelHidden
        placeholder="Write a message"
        multiline
        grows
        value={typed}
        onChangeText={setTyped}
        onKeyPress={sendOnEnter}
        error={written ? error?.issues[0].message : undefined}
        trailing={
          <IconButton icon="send" label="Send" tone="accent" disabled={!success} onPress={send} />
        }
      />
      <DiscardGuard when={written} />
    </>
  );
}
