import { plural, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { documentName } from '@private-driver/core/words/papers';
import { paperWarning, VEHICLE_DOCUMENTS } from '@private-driver/core/papers';
import { vehicleName, vehicleRoom } from '@private-driver/core/words/terms';
import { italianDay } from '@private-driver/core/time';
import { View } from 'react-native';
import { warningLine } from '../../../components/driver/PaperWarnings';
import { Card } from '../../../components/ui/Card';
import { Fact } from '../../../components/ui/Fact';
import { Icon } from '../../../components/ui/Icon';
import { VehiclePicture } from '../../../components/files/Picture';
import { Text } from '../../../components/ui/Text';
import { useNow } from '../../../hooks/useNow';
import { ratesLine } from './rates';

/** Opens a vehicle of the driver's own fleet, and names the documents that it lacks or should replace. */
export function VehicleCard({ vehicle, documents }) {
  const navigation = useNavigation();
  const today = italianDay(useNow());
  const { id, plate, rates, photos } = vehicle;
  const count = photos.length;
  const papers = documents.filter(({ vehicleId }) => vehicleId === id);
  const lacking = VEHICLE_DOCUMENTS.filter((type) => !papers.some((paper) => paper.type === type));
  const names = lacking.map(documentName).join(', ');

  return (
    <Card onPress={() => navigation.navigate('Vehicle', { vehicleId: id })}>
      <View className="flex-row items-center gap-3">
        <VehiclePicture path={photos[0]} />
        <View className="flex-1">
          <Text variant="strong">{vehicleName(vehicle)}</Text>
          <Text variant="small">{vehicleRoom(vehicle)}</Text>
          {Boolean(plate) && <Text variant="small">{plate}</Text>}
          <Text variant="small">
            {count ? plural(count, { one: '# photo', other: '# photos' }) : t`No photos yet`}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} tone="hint" />
      </View>
      {Boolean(rates) && <Fact icon="calculator-outline">{ratesLine(rates)}</Fact>}
      {papers
        .filter((paper) => paperWarning(paper, today))
        .map((paper) => (
          <Fact
            key={paper.id}
            icon="alert-circle"
            tone={paperWarning(paper, today) === 'expiring' ? 'accent' : 'danger'}
          >
            {warningLine(documentName(paper.type), paper, today)}
          </Fact>
        ))}
      {lacking.length > 0 && (
        <Fact icon="alert-circle" tone="accent">
          {t`To add: ${names}`}
        </Fact>
      )}
    </Card>
  );
}
