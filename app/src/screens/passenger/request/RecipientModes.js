import { ratingLine } from '@private-driver/core/words/terms';
import { counted } from '@private-driver/core/trip';
import { ActivityIndicator, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { areaLabel } from '../../../components/places/AreaPicker';
import { ChoiceRow } from '../../../components/ui/ChoiceRow';
import { Avatar } from '../../../components/files/Picture';
import { Text } from '../../../components/ui/Text';
import { tripEdited } from './draftSlice';
import { colors } from '../../../styles/tokens';
import { AreaChoices, WiderArea } from './AreaChoices';

const TITLES = {
  region: 'Region',
  province: 'Province',
  municipality: 'Municipality',
  favourites: 'Favourites',
};

function Reach({ mode: { reach, counting }, chosen }) {
  if (!reach) {
    return counting ? <ActivityIndicator aria-label="Counting" color={colors.muted} /> : null;
  }
  return (
    <View className="shrink items-end">
      <Text tone={chosen ? 'accent' : 'ink'}>{counted(reach.drivers, 'driver')}</Text>
      {reach.drivers > 0 && (
        <Text variant="small" className="text-right">
          {reach.fitting} with room
        </Text>
      )}
    </View>
  );
}

function favouritesDetail({ favourites, driverIds, modes }) {
  if (!favourites) return 'Drivers you have saved';
  if (favourites.length === 0) return 'No favourites yet. Add them from a driver’s profile';
  if (!modes.favourites.recipients) return 'None of them can take requests now';
  return `${driverIds.length} of ${favourites.length} chosen`;
}

function FavouriteChoices({ recipients: { favourites = [], driverIds } }) {
  const dispatch = useDispatch();
  return (
    <View className="gap-2 pl-4">
      {favourites.map((driver) => {
        const chosen = driverIds.includes(driver.id);
        const toggled = chosen
          ? driverIds.filter((id) => id !== driver.id)
          : [...driverIds, driver.id];
        return (
          <ChoiceRow
            key={driver.id}
            role="checkbox"
            title={driver.displayName}
            detail={driver.available ? ratingLine(driver) : 'Not taking requests now'}
            leading={<Avatar size={36} path={driver.photoUrl} name={driver.displayName} />}
            chosen={chosen}
            disabled={!driver.available}
            onPress={() => dispatch(tripEdited({ driverIds: toggled }))}
          />
        );
      })}
    </View>
  );
}

/** The four ways to address drivers, each with its count, and the choices under the chosen one. */
export function RecipientModes({ draft: { trip, route }, recipients }) {
  const dispatch = useDispatch();
  return (
    <View role="radiogroup" aria-label="Who receives the request" className="gap-2">
      {Object.entries(recipients.modes).map(([target, mode]) => {
        const chosen = target === recipients.target;
        return (
          <View key={target} className="gap-1.5">
            <ChoiceRow
              title={TITLES[target]}
              detail={mode.area ? areaLabel(mode.area) : favouritesDetail(recipients)}
              trailing={<Reach mode={mode} chosen={chosen} />}
              chosen={chosen}
              disabled={!mode.recipients}
              onPress={() => dispatch(tripEdited({ target }))}
            />
            {chosen && mode.area && (
              <>
                <WiderArea recipients={recipients} />
                <AreaChoices trip={trip} route={route} recipients={recipients} />
              </>
            )}
            {chosen && !mode.area && <FavouriteChoices recipients={recipients} />}
          </View>
        );
      })}
    </View>
  );
}
