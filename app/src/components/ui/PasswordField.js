import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { IconButton } from './Button';
import { TextField } from './TextField';

export function PasswordField({ isNew = false, ...props }) {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? t`At least 8 characters` : undefined}
      trailing={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={shown ? t`Hide what I type` : t`Show what I type`}
          tone="hint"
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
