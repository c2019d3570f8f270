import { t } from '@lingui/core/macro';
import { formatNumber } from '@private-driver/core/language';
import { formatPrice } from '@private-driver/core/money';
import { formatMinutes } from '@private-driver/core/words/time';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Pill } from '../../../components/ui/Pills';
import { Text } from '../../../components/ui/Text';
import { suggestionFor } from './quoteForm';

function partLine({ code, cents, ...measures }) {
  const price = formatPrice(cents);
  const km = formatNumber(Math.round(measures.km ?? 0));
  const time = formatMinutes(measures.minutes ?? 0);
  return {
    road: t`${km} km ${price}`,
    return: t`return ${km} km ${price}`,
    empty: t`empty ${km} km ${price}`,
    hours: `${time} ${price}`,
    waits: t`wait ${time} ${price}`,
    minimum: t`${price} to reach your minimum`,
  }[code];
}

/** "50 km €60 + empty 70 km €84". */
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
export function PriceHints({ offer, driver, values, cents, onPick }) {
  const suggestion = suggestionFor(offer, values);
  const vehicle = driver.vehicles.find(({ id }) => id === values.vehicleId);
  const choices = [
    [suggestion?.priceCents, (price) => t`Suggested ${price}`, null],
    [offer.lastPriceCents, (price) => t`Last on this route ${price}`, offer.lastPriceCents],
  ].filter(([amount]) => amount);

  return (
    <>
      <View className="max-w-full flex-row flex-wrap justify-center gap-x-2">
        {choices.map(([amount, labelFor, picked]) => (
          <Pill
            key={picked}
            role="button"
            label={labelFor(formatPrice(amount))}
            icon={amount === cents ? 'checkmark' : undefined}
            onPress={() => onPick(picked)}
          />
        ))}
      </View>
      {suggestion && (
        <Text variant="small" className="text-center">
          {sumLine(suggestion)}
        </Text>
      )}
      <MissingSetting {...{ offer, driver, vehicle, suggestion }} />
    </>
  );
}
