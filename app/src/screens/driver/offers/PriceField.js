import { t } from '@lingui/core/macro';
import { formatPrice, parsePrice } from '@private-driver/core/money';
import { TextInput, View } from 'react-native';
import { PricePanel } from '../../../components/trip/PricePanel';
import { FormControl } from '../../../components/ui/Form';
import { FieldNote } from '../../../components/ui/TextField';
import { useFormValues } from '../../../hooks/useSchemaForm';
import { colors } from '../../../styles/tokens';
import { PriceHints } from './PriceHints';
import { priceText, typedPrice } from './quoteForm';

/** The price as typed or suggested, over the amount that was read from it. */
export function PriceField({ form, offer, driver, ...props }) {
  const values = useFormValues(form);
  const text = priceText(offer, values);
  const cents = parsePrice(text);
  const price = cents === null ? t`Total` : formatPrice(cents);

  return (
    <FormControl form={form} name="priceCents">
      {({ onChange, error }) => (
        <PricePanel label={t`Your price in euros`}>
          <TextInput
            aria-label={t`Price`}
            aria-invalid={Boolean(error)}
            className="min-h-14 w-48 max-w-full border-b border-outline p-0 text-center text-amount font-extrabold text-accent focus:border-accent web:outline-none"
            inputMode="decimal"
            keyboardAppearance="dark"
            placeholder="€"
            placeholderTextColor={colors.hint}
            selectionColor={colors.accent}
            selectTextOnFocus
            value={text}
            onChangeText={onChange}
            {...props}
          />
          <View aria-live="polite" className="max-w-full items-center pt-1">
            <FieldNote error={error} hint={t`${price} for the whole trip, VAT included`} />
          </View>
          <PriceHints
            {...{ offer, driver, values, cents }}
            onPick={(picked) => onChange(picked && typedPrice(picked))}
          />
        </PricePanel>
      )}
    </FormControl>
  );
}
