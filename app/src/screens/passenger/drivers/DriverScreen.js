import { t } from '@lingui/core/macro';
import { recommendedLine, speaksLine } from '@private-driver/core/words/terms';
import { formatDay } from '@private-driver/core/words/time';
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
import { useQuotedTrip } from './useQuotedTrip';

const NAMED_AREAS = 6;

function areasLine(areas) {
  const places = areas
    .slice(0, NAMED_AREAS)
    .map(({ name }) => name)
    .join(', ');
  const others = areas.length - NAMED_AREAS;
  return others > 0 ? t`Works in ${places} and ${others} more` : t`Works in ${places}`;
}

function Profile({ driver, trip }) {
  const { displayName, notes, areas, documents } = driver;
  const speaks = speaksLine(driver);
  const day = trip.travelDay && formatDay(trip.travelDay);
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
      <Section title={t`About`}>
        {Boolean(notes) && <Text>{notes}</Text>}
        {speaks && <Fact icon="language-outline">{speaks}</Fact>}
        {areas.length > 0 && <Fact icon="map-outline">{areasLine(areas)}</Fact>}
      </Section>
      <Section title={t`Licences`}>
        {day && (
          <Text tone="muted">{t`Papers are shown as they stand for your trip on ${day}.`}</Text>
        )}
        <View>
          {documents
            .filter(({ vehicleId }) => !vehicleId)
            .map((document) => (
              <DocumentRow key={document.id} document={document} travelDay={trip.travelDay} />
            ))}
        </View>
      </Section>
      <Fleet driver={driver} trip={trip} />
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
        label={favourite ? t`Remove from favourites` : t`Add to favourites`}
        busy={isLoading}
        onPress={() => setFavourite({ driverId: id, favourite: !favourite })}
      />
    </>
  );
}

export function DriverScreen({ route }) {
  const query = useDriverQuery(route.params.driverId);
  const trip = useQuotedTrip(route.params);
  // A saved profile is no longer shown once the server says that the driver has gone.
  const shown =
    query.error?.status === 404 || trip.loading ? { ...query, currentData: undefined } : query;
  const driver = shown.currentData;
  return (
    <Screen title={t`Driver`} scroll={false} footer={driver && <FavouriteButton driver={driver} />}>
      <Loaded query={shown}>{() => <Profile driver={driver} trip={trip} />}</Loaded>
    </Screen>
  );
}
