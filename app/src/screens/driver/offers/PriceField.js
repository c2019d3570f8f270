import { t } from '@lingui/core/macro';
import { formatPrice, parsePrice } from '@private-driver/core/money';
import { TextInput, View } from 'react-native';
import { PricePanel } from '../../../components/trip/PricePanel';
import { FormControl } from '../../../components/ui/Form';
import { SELECT_ON_FOCUS } from '../../../components/ui/selectOnFocus';
import { Text } from '../../../components/ui/Text';
import { FieldNote } from '../../../components/ui/TextField';
import { useFormValues } from '../../../hooks/useSchemaForm';
import { colors } from '../../../styles/tokens';
import { classes } from '../../../utils/classes';
import { priceText } from './quoteForm';

function PriceInput({ error, className, ...props }) {
  return (
    <TextInput
      aria-label={t`Price`}
      aria-invalid={Boolean(error)}
      className={classes(
        'border-b border-outline p-0 text-center text-amount font-extrabold text-accent focus:border-accent web:outline-none',
        className,
      )}
      inputMode="decimal"
      keyboardAppearance="dark"
      placeholder="€"
      placeholderTextColor={colors.hint}
      selectionColor={colors.accent}
      {...SELECT_ON_FOCUS}
      {...props}
    />
  );
}

/**
 * The price as typed or suggested, over the amount that was read from it and its children. A
 * `slim` one is a single line, which leaves a small screen room for the trip.
 */
export function PriceField({ form, offer, slim, children, ...props }) {
  const text = priceText(offer, useFormValues(form));
  const cents = parsePrice(text);
  const price = cents === null ? t`Total` : formatPrice(cents);

  return (
    <FormControl form={form} name="priceCents">
      {({ onChange, error }) => {
        const input = { error, value: text, onChangeText: onChange, ...props };
        const note = (
          <View aria-live="polite" className="max-w-full items-center pt-1">
            <FieldNote error={error} hint={t`${price} for the whole trip, VAT included`} />
          </View>
        );
        return slim ? (
          <View className="rounded-field bg-accent-tint px-3 pb-2 pt-1">
            <View className="flex-row flex-wrap items-center justify-between gap-x-3">
              <Text variant="label">{t`Price`}</Text>
              <PriceInput {...input} className="min-h-11 w-32 grow" />
            </View>
            {note}
          </View>
        ) : (
          <PricePanel label={t`Your price in euros`}>
            <PriceInput {...input} className="min-h-14 w-48 max-w-full" />
            {note}
            {children}
          </PricePanel>
        );
      }}
    </FormControl>
  );
}
