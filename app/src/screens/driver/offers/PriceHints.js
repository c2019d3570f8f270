import { t } from '@lingui/core/macro';
import { formatNumber } from '@private-driver/core/language';
import { formatPrice, parsePrice } from '@private-driver/core/money';
import { formatMinutes } from '@private-driver/core/words/time';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Pill } from '../../../components/ui/Pills';
import { Text } from '../../../components/ui/Text';
import { useFormValues } from '../../../hooks/useSchemaForm';
import { priceText, suggestionFor, typedPrice } from './quoteForm';

function partLine({ code, cents, ...measures }) {
  const km = formatNumber(Math.round(measures.km ?? 0));
  const time = formatMinutes(measures.minutes ?? 0);
  const what = {
    road: t`${km} km`,
    return: t`${km} km back`,
    empty: t`${km} km empty`,
    hours: time,
    waits: t`${time} wait`,
    minimum: t`to your minimum`,
  }[code];
  // A line breaks between parts, never inside one.
  return `${formatPrice(cents)} (${what})`.replaceAll(' ', '\u00a0');
}

/** "€60 (50 km) + €84 (70 km empty)". */
function sumLine({ parts, vehicleCount }) {
  const sum = parts.map(partLine).join(' + ');
  return vehicleCount > 1 ? `${vehicleCount} × (${sum})` : sum;
}

/** The form that would give a suggestion, or a truer one. */
function MissingSetting({ offer, driver, vehicle, suggestion }) {
  const navigation = useNavigation();
  const link = (label, onPress) => (
    <Button compact variant="quiet" label={label} onPress={onPress} />
  );
  const rate = vehicle?.rates?.[offer.type === 'time' ? 'perHourCents' : 'perKmCents'];
  if (vehicle && !rate) {
    return link(t`Set your rates to get a suggested price`, () =>
      navigation.navigate('Rates', { vehicleId: vehicle.id }),
    );
  }
  return (
    suggestion &&
    !driver.basePlaceId &&
    link(t`Set your base to count the empty km`, () => navigation.navigate('Base'))
  );
}

/** The suggested price with its sum, and the last price for the route. A tap takes either. */
export function PriceHints({ form, offer, driver }) {
  const values = useFormValues(form);
  const cents = parsePrice(priceText(offer, values));
  const suggestion = suggestionFor(offer, values);
  const vehicle = driver.vehicles.find(({ id }) => id === values.vehicleId);
  const suggested = suggestion && formatPrice(suggestion.priceCents);
  const last = offer.lastPriceCents && formatPrice(offer.lastPriceCents);
  const pill = (label, amount, picked) => (
    <Pill
      role="button"
      label={label}
      icon={amount === cents ? 'checkmark' : undefined}
      onPress={() => form.api.setFieldValue('priceCents', picked && typedPrice(picked))}
    />
  );

  return (
    <View className="max-w-full items-center gap-1">
      {suggestion && (
        <>
          {pill(t`Suggested ${suggested}`, suggestion.priceCents, null)}
          <Text variant="small" className="text-center">
            {sumLine(suggestion)}
          </Text>
        </>
      )}
      {last && pill(t`Last on this route ${last}`, offer.lastPriceCents, offer.lastPriceCents)}
      <MissingSetting {...{ offer, driver, vehicle, suggestion }} />
    </View>
  );
}
