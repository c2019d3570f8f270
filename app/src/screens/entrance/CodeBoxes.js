import { TextInput, View } from 'react-native';
import { Text } from '../../components/ui/Text';
import { FieldNote } from '../../components/ui/TextField';
import { classes } from '../../utils/classes';

export const CODE_LENGTH = 6;

/** Six boxes drawn under one invisible input, so that a paste or an autofill fills them all. */
export function CodeBoxes({ value, error, onChange }) {
  return (
    <View className="gap-2">
      <View className="flex-row justify-between gap-1.5">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            aria-hidden
            className={classes(
              'min-h-[60px] max-w-[52px] flex-1 items-center justify-center rounded-field border bg-card',
              index === value.length ? 'border-accent' : 'border-outline',
            )}
          >
            <Text variant="title">{value[index]}</Text>
          </View>
        ))}
        <TextInput
          aria-label="Six-digit code"
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance="dark"
          className="absolute inset-0 text-strong text-transparent web:outline-none"
          value={value}
          onChangeText={(typed) => onChange(typed.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        />
      </View>
      <FieldNote error={error} />
    </View>
  );
}
