import { t } from '@lingui/core/macro';
import { vehiclesLine } from '@private-driver/core/words/terms';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AgreedTerms } from '../../../components/booking/AgreedTerms';
import { Plate } from '../../../components/booking/Plate';
import { Button } from '../../../components/ui/Button';
import { Section } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';

/** What a quote that can no longer be edited promises. */
export function QuoteTerms({ offer, driver }) {
  const navigation = useNavigation();
  const { quote } = offer;
  const vehicle = driver.vehicles.find(({ id }) => id === quote.vehicleId);
  return (
    <Section title={t`Your quote`}>
      <View>
        <Text variant="strong">{vehiclesLine(quote)}</Text>
        <Plate plate={vehicle?.plate} />
      </View>
      <AgreedTerms quote={quote} trip={offer} />
      {vehicle && !vehicle.plate && offer.status !== 'completed' && (
        <Button
          compact
          variant="neutral"
          label={t`Add the plate for the passenger`}
          onPress={() => navigation.navigate('Vehicle', { vehicleId: vehicle.id })}
        />
      )}
    </Section>
  );
}
