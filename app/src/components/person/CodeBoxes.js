import { t } from '@lingui/core/macro';
import { plainForm } from '@private-driver/core/typedText';
import { TextInput, View } from 'react-native';
import { classes } from '../../utils/classes';
import { Text } from '../ui/Text';
import { FieldNote } from '../ui/TextField';

export const CODE_LENGTH = 6;

// Android draws transparent text black, and iOS sends no touches to a view of 1% opacity or less.
const UNSEEN = { color: '#00000001', opacity: 0.02 };

/** The code in a pasted sentence that has other numbers too, or else the digits so far. */
function digitsOf(typed) {
  const plain = plainForm(typed);
  return /\b\d{6}\b/.exec(plain)?.[0] ?? plain.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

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
          aria-label={t`Six-digit code`}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance="dark"
          className="absolute inset-0 text-strong web:outline-none"
          style={UNSEEN}
          value={value}
          onChangeText={(typed) => onChange(digitsOf(typed))}
        />
      </View>
      <FieldNote error={error} />
    </View>
  );
}
