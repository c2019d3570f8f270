import { formatPrice, parsePrice } from '@private-driver/core/money';
import { TextInput, View } from 'react-native';
import { PricePanel } from '../../../components/trip/PricePanel';
import { FieldNote } from '../../../components/ui/TextField';
import { colors } from '../../../styles/tokens';

/** The price as typed, over the amount that was read from it. */
export function PriceField({ value, onChangeText, error, ...props }) {
  const cents = parsePrice(value);
  const total = 'for the whole trip, VAT included';
  return (
    <PricePanel label="Your price in euros">
      <TextInput
        aria-label="Price"
        aria-invalid={Boolean(error)}
        className="min-h-14 w-48 max-w-full border-b border-outline p-0 text-center text-amount font-extrabold text-accent focus:border-accent web:outline-none"
        inputMode="decimal"
        keyboardAppearance="dark"
        placeholder="€"
        placeholderTextColor={colors.hint}
        selectionColor={colors.accent}
        value={value}
        onChangeText={onChangeText}
        {...props}
      />
      <View aria-live="polite" className="pt-1">
        <FieldNote
          error={error}
          hint={`${cents === null ? 'Total' : formatPrice(cents)} ${total}`}
        />
      </View>
    </PricePanel>
  );
}
