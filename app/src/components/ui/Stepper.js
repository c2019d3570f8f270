import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { colors } from '../../styles/tokens';
import { IconButton } from './Button';
import { IconTile } from './Icon';
import { SELECT_ON_FOCUS } from './selectOnFocus';
import { Text } from './Text';
import { FieldNote } from './TextField';

/**
 * A number with − and + that can also be typed. What is typed is passed on as it reads, out of
 * range or NaN too, so that the form's schema gives the message.
 */
export function Stepper({ label, hint, icon, value, onChange, min, max, step = 1, error }) {
  const [typed, setTyped] = useState(null);
  const what = label.toLowerCase();
  const isNumber = Number.isFinite(value);

  function move(steps) {
    const round = steps > 0 ? Math.floor : Math.ceil;
    const next = isNumber ? (round(value / step) + steps) * step : min;
    setTyped(null);
    onChange(Math.min(max, Math.max(min, next)));
  }

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1">
        {icon && (
          <View className="hidden min-[360px]:flex">
            <IconTile name={icon} />
          </View>
        )}
        <View className={hint ? 'grow basis-16' : 'grow'}>
          <Text variant="strong">{label}</Text>
          <FieldNote hint={hint} />
        </View>
        <View className="flex-row items-center gap-1">
          <IconButton
            filled
            icon="remove"
            label={t`Decrease ${what}`}
            disabled={value <= min}
            onPress={() => move(-1)}
          />
          <TextInput
            aria-label={label}
            aria-invalid={Boolean(error)}
            className="min-h-11 w-14 rounded-tile p-0 text-center text-heading font-bold text-ink"
            inputMode={Number.isInteger(step) ? 'numeric' : 'decimal'}
            keyboardAppearance="dark"
            selectionColor={colors.accent}
            {...SELECT_ON_FOCUS}
            value={typed ?? (isNumber ? String(value) : '')}
            onChangeText={(text) => {
              setTyped(text);
              onChange(text.trim() === '' ? NaN : Number(text.replace(',', '.')));
            }}
            onBlur={() => setTyped(null)}
          />
          <IconButton
            filled
            icon="add"
            label={t`Increase ${what}`}
            disabled={value >= max}
            onPress={() => move(1)}
          />
        </View>
      </View>
      <FieldNote error={error} />
    </View>
  );
}
