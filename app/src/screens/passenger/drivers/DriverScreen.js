import { recommendedLine } from '@private-driver/core/words/terms';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Failure } from '../../../components/ui/Callout';
import { DocumentRow } from '../../../components/driver/DocumentRow';
import { Fact } from '../../../components/ui/Fact';
import { Avatar } from '../../../components/files/Picture';
import { Rating } from '../../../components/driver/Rating';
import { Body, Screen } from '../../../components/ui/Screen';
import { Section } from '../../../components/ui/Section';
import { Loaded } from '../../../components/ui/States';
import { Text } from '../../../components/ui/Text';
import { useDriverQuery, useSetFavouriteMutation } from '../../../store/driversApi';
import { Contacts } from './Contacts';
import { Fleet } from './Fleet';
import { Reviews } from './Reviews';

const NAMED_AREAS = 6;

function areasLine(areas) {
  const names = areas.slice(0, NAMED_AREAS).map(({ name }) => name);
  const others = areas.length - names.length;
  return `Works in ${names.join(', ')}${others ? ` and ${others} more` : ''}`;
}

function Profile({ driver }) {
  const { displayName, notes, areas, documents } = driver;
  const recommended = recommendedLine(driver);
  return (
    <Body>
      <View className="items-center gap-1.5">
        <Avatar size={96} name={displayName} path={driver.photoUrl} />
        <Text variant="title" className="mt-1 max-w-full text-center">
          {displayName}
        </Text>
        <Rating driver={driver} />
        {recommended && (
          <Fact icon="ribbon" tone="info">
            {recommended}
          </Fact>
        )}
      </View>
      <Contacts driver={driver} />
      <Section title="About">
        {Boolean(notes) && <Text>{notes}</Text>}
        {areas.length > 0 && <Fact icon="map-outline">{areasLine(areas)}</Fact>}
      </Section>
      <Section title="Licences">
        <View>
          {documents
            .filter(({ vehicleId }) => !vehicleId)
            .map((document) => (
              <DocumentRow key={document.id} document={document} />
            ))}
        </View>
      </Section>
      <Fleet driver={driver} />
      <Reviews driver={driver} />
    </Body>
  );
}

function FavouriteButton({ driver: { id, favourite } }) {
  const [setFavourite, { isLoading, error }] = useSetFavouriteMutation();
  return (
    <>
      <Failure error={error} />
      <Button
        variant={favourite ? 'secondary' : 'primary'}
        icon={favourite ? 'heart' : 'heart-outline'}
        label={favourite ? 'Remove from favourites' : 'Add to favourites'}
        busy={isLoading}
        onPress={() => setFavourite({ driverId: id, favourite: !favourite })}
      />
    </>
  );
}

export function DriverScreen({ route }) {
  const query = useDriverQuery(route.params.driverId);
  // A saved profile is no longer shown once the server says that the driver has gone.
  const shown = query.error?.status === 404 ? { ...query, currentData: undefined } : query;
  const driver = shown.currentData;
  return (
    <Screen title="Driver" scroll={false} footer={driver && <FavouriteButton driver={driver} />}>
      <Loaded query={shown}>{() => <Profile driver={driver} />}</Loaded>
    </Screen>
  );
}
