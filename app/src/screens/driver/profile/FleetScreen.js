import { t } from '@lingui/core/macro';
import { Button } from '../../../components/ui/Button';
import { QueryList } from '../../../components/ui/PagedList';
import { Screen } from '../../../components/ui/Screen';
import { EmptyState } from '../../../components/ui/States';
import { useOwnDriverQuery } from '../../../store/ownDriverApi';
import { VehicleCard } from './VehicleCard';

export function FleetScreen({ navigation }) {
  const query = useOwnDriverQuery();
  const { vehicles, documents } = query.currentData ?? {};
  const add = { label: t`Add vehicle`, icon: 'add', onPress: () => navigation.navigate('Vehicle') };

  return (
    <Screen title={t`Fleet`} scroll={false} footer={vehicles?.length > 0 && <Button {...add} />}>
      <QueryList
        query={query}
        items={vehicles}
        renderItem={(vehicle) => <VehicleCard vehicle={vehicle} documents={documents} />}
        empty={
          <EmptyState
            icon="car-sport-outline"
            title={t`No vehicles yet`}
            message={t`Each quote names one of your vehicles, and passengers see its photos.`}
            action={add}
          />
        }
      />
    </Screen>
  );
}
