import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { useDuplicate } from './useDuplicate';

/** Leads to another request for the same `trip`, with one message `ifOpen` and one `ifBooked`. */
export function DuplicateWarning({ trip, ifOpen, ifBooked }) {
  const navigation = useNavigation();
  const twin = useDuplicate(trip);
  if (!twin) return null;
  return (
    <Callout tone="accent" role="status" message={twin.status === 'open' ? ifOpen : ifBooked}>
      <Button
        compact
        variant="neutral"
        label={t`See that request`}
        onPress={() => navigation.navigate('Request', { requestId: twin.id })}
      />
    </Callout>
  );
}
