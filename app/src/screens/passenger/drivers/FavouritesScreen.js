import { t } from '@lingui/core/macro';
import { recommendedLine } from '@private-driver/core/words/terms';
import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { ConfirmDialog } from '../../../components/ui/Dialog';
import { QueryList } from '../../../components/ui/PagedList';
import { Avatar } from '../../../components/files/Picture';
import { Rating } from '../../../components/driver/Rating';
import { Screen } from '../../../components/ui/Screen';
import { EmptyState } from '../../../components/ui/States';
import { Tappable } from '../../../components/ui/Tappable';
import { Text } from '../../../components/ui/Text';
import { useFavouritesQuery, useSetFavouriteMutation } from '../../../store/driversApi';
import { useStartRequest } from '../request';

function FavouriteCard({ driver, onOpen, onRemove }) {
  const { displayName, available } = driver;
  const note = available ? recommendedLine(driver) : t`Not available, and receives no requests`;
  return (
    <Card>
      <View className="flex-row items-center gap-1">
        <Tappable
          accessibilityHint={t`Opens the profile`}
          className="flex-1 flex-row items-center gap-3"
          disabled={!available}
          onPress={onOpen}
        >
          <Avatar size={52} name={displayName} path={driver.photoUrl} />
          <View className="flex-1 gap-0.5">
            <Text variant="strong" tone={available ? 'ink' : 'muted'} numberOfLines={2}>
              {displayName}
            </Text>
            <Rating driver={driver} />
            {note && <Text variant="small">{note}</Text>}
          </View>
        </Tappable>
        <IconButton
          icon="heart"
          tone="accent"
          label={t`Remove ${displayName} from favourites`}
          onPress={onRemove}
        />
      </View>
    </Card>
  );
}

export function FavouritesScreen({ navigation }) {
  const query = useFavouritesQuery();
  const [setFavourite] = useSetFavouriteMutation();
  const [removing, setRemoving] = useState(null);
  const { newRequest } = useStartRequest();
  const name = removing?.displayName;

  return (
    <Screen title={t`Favourites`} scroll={false}>
      <QueryList
        query={query}
        items={query.currentData}
        header={
          query.currentData?.length > 0 ? (
            <Text tone="muted">{t`A new request can go to these drivers alone, wherever they work.`}</Text>
          ) : null
        }
        empty={
          <EmptyState
            icon="heart-outline"
            title={t`No favourites yet`}
            message={t`Add a driver from their profile or their invite link, and you can send requests straight to them.`}
            action={{ label: t`New request`, onPress: newRequest }}
          />
        }
        renderItem={(driver) => (
          <FavouriteCard
            driver={driver}
            onOpen={() => navigation.navigate('Driver', { driverId: driver.id })}
            onRemove={() => setRemoving(driver)}
          />
        )}
      />
      {removing && (
        <ConfirmDialog
          danger
          title={t`Remove ${name}?`}
          message={t`Requests to your favourites will no longer reach this driver.`}
          confirmLabel={t`Remove`}
          cancelLabel={t`Keep`}
          onConfirm={() => setFavourite({ driverId: removing.id, favourite: false }).unwrap()}
          onClose={() => setRemoving(null)}
        />
      )}
    </Screen>
  );
}
