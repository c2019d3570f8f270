import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { colors } from '../../styles/tokens';
import { classes } from '../../utils/classes';
import { Icon } from './Icon';
import { Text } from './Text';

/** The line under a control: its error, or else its hint. */
export function FieldNote({ error, hint }) {
  if (error) {
    return (
      <Text variant="small" tone="danger" role="alert" className="shrink">
        {error}
      </Text>
    );
  }
  return hint ? (
    <Text variant="small" className="shrink">
      {hint}
    </Text>
  ) : null;
}

/**
 * A labelled input. `limit` shows a counter and, unlike `maxLength`, never cuts what is pasted.
 * With `labelHidden` only screen readers get the label. A multiline field that `grows` starts as
 * one line.
 */
export function TextField({
  label,
  labelHidden = false,
  error,
  hint,
  limit,
  grows = false,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...props
}) {
  const [focused, setFocused] = useState(false);
  const edge = focused ? 'border-accent' : 'border-outline';

  return (
    <View className="gap-1.5">
      {!labelHidden && <Text tone="muted">{label}</Text>}
      <View
        className={classes(
          'flex-row items-center gap-2 rounded-field border bg-card pl-4',
          trailing ? 'pr-1' : 'pr-4',
          error ? 'border-danger' : edge,
        )}
      >
        {icon && <Icon name={icon} size={18} tone="hint" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          className={classes(
            'min-w-0 flex-1 py-3 text-strong text-ink web:outline-none',
            props.multiline && !grows ? 'min-h-24' : 'min-h-12',
            grows && 'max-h-32 web:[field-sizing:content]',
          )}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          placeholderTextColor={colors.hint}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {trailing}
      </View>
      {Boolean(error || hint || limit) && (
        <View className="flex-row gap-3">
          <FieldNote error={error} hint={hint} />
          {Boolean(limit) && (
            <Text
              variant="small"
              tone={props.value.length > limit ? 'danger' : 'muted'}
              className="ml-auto shrink-0"
            >
              {props.value.length} / {limit}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

export const EMAIL_INPUT = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
};
export const PHONE_INPUT = { inputMode: 'tel', autoComplete: 'tel' };
