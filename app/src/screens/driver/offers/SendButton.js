import { formatPrice, parsePrice } from '@private-driver/core/money';
import { inclusionsOf, shortfallsOf, TOLLS_EXTRA } from '@private-driver/core/words/terms';
import { SubmitButton } from '../../../components/ui/Form';
import { Text } from '../../../components/ui/Text';
import { useFormValues } from '../../../hooks/useSchemaForm';

/**
 * Says what is about to be sent: the amount that was read, the inclusions and any shortfall. Their
 * fields may be out of sight, and a quick quote never visits them.
 */
export function SendButton({ form, offer, vehicles, verb, onPress }) {
  const values = useFormValues(form);
  const cents = parsePrice(values.priceCents);
  const vehicle = vehicles.find(({ id }) => id === values.vehicleId);
  const shortfalls = vehicle ? shortfallsOf({ ...values, vehicle }, offer) : [];
  const included = inclusionsOf(values).join(' · ');

  return (
    <>
      <Text variant="small" className="text-center">
        {included ? `Includes: ${included}` : TOLLS_EXTRA}
        {shortfalls.length > 0 && (
          <Text variant="small" tone="accent">
            {` · ${shortfalls.join(' · ')}`}
          </Text>
        )}
      </Text>
      <SubmitButton
        form={form}
        label={cents === null ? verb : `${verb} · ${formatPrice(cents)}`}
        onPress={onPress}
      />
    </>
  );
}
