import { plural, t } from '@lingui/core/macro';
import { ratingLine } from '@private-driver/core/words/terms';
import { ActivityIndicator, View } from 'react-native';
import { Avatar } from '../../../components/files/Picture';
import { areaLabel } from '../../../components/places/AreaPicker';
import { ChoiceRow } from '../../../components/ui/ChoiceRow';
import { Text } from '../../../components/ui/Text';
import { colors } from '../../../styles/tokens';
import { modeTitle, reachWords } from './areaWords';

function Reach({ mode: { reach, counting }, chosen, onlyNew }) {
  if (!reach) {
    return counting ? <ActivityIndicator aria-label={t`Counting`} color={colors.muted} /> : null;
  }
  const { drivers: count, fitting } = reach;
  return (
    <View className="shrink items-end">
      <Text tone={chosen ? 'accent' : 'ink'} className="text-right">
        {onlyNew
          ? plural(count, { one: '# more driver', other: '# more drivers' })
          : plural(count, { one: '# driver', other: '# drivers' })}
      </Text>
      {count > 0 && <Text variant="small" className="text-right">{t`${fitting} with room`}</Text>}
    </View>
  );
}

function favouritesDetail({ favourites, modes }) {
  if (!favourites) return t`Drivers you have saved`;
  if (favourites.length === 0) return t`No favourites yet. Add them from a driver’s profile`;
  if (!modes.favourites.recipients) return t`None of them can take requests now`;
  const [chosen, all] = [modes.favourites.drivers.length, favourites.length];
  return t`${chosen} of ${all} chosen`;
}

function FavouriteChoices({ recipients: { favourites = [], modes }, onChange }) {
  const driverIds = modes.favourites.drivers.map(({ id }) => id);
  return favourites.map((driver) => {
    const chosen = driverIds.includes(driver.id);
    const toggled = chosen ? driverIds.filter((id) => id !== driver.id) : [...driverIds, driver.id];
    return (
      <ChoiceRow
        key={driver.id}
        role="checkbox"
        title={driver.displayName}
        detail={driver.available ? ratingLine(driver) : t`Not taking requests now`}
        leading={<Avatar size={36} path={driver.photoUrl} name={driver.displayName} />}
        chosen={chosen}
        disabled={!driver.available}
        onPress={() => onChange({ driverIds: toggled })}
      />
    );
  });
}

function SameDriver({ choice: { sameDriver, target }, recipients: { favourites }, onChange }) {
  const isFavourite = !favourites || favourites.some(({ id }) => id === sameDriver.id);
  return (
    <ChoiceRow
      title={t`Same driver`}
      detail={sameDriver.displayName}
      note={
        isFavourite
          ? t`Only the driver who is booked for the way out`
          : t`Only the driver who is booked for the way out, who also joins your favourites`
      }
      chosen={target === 'driver'}
      onPress={() => onChange({ target: 'driver' })}
    />
  );
}

/**
 * The ways to address drivers, each with its count and whom it reaches. Children go under the
 * chosen area. `onlyNew` says that the counts leave out those who have the request already.
 */
export function RecipientModes({ onlyNew = false, children, ...props }) {
  const { choice, recipients, onChange } = props;
  return (
    <View role="radiogroup" aria-label={t`Who receives the request`} className="gap-2">
      {choice.sameDriver && <SameDriver {...props} />}
      {Object.entries(recipients.modes).map(([target, mode]) => {
        const chosen = target === choice.target;
        const anyFavourite = mode.recipients && t`Only the ones you tick, wherever they work`;
        return (
          <View key={target} className="gap-1.5">
            <ChoiceRow
              title={modeTitle(target)}
              detail={mode.area ? areaLabel(mode.area) : favouritesDetail(recipients)}
              trailing={<Reach {...{ mode, chosen, onlyNew }} />}
              note={mode.area ? reachWords(mode.area) : anyFavourite}
              chosen={chosen}
              disabled={!mode.recipients}
              onPress={() => onChange({ target })}
            />
            {chosen && (
              <View className="gap-1.5 pl-4">
                {mode.area ? children : <FavouriteChoices {...props} />}
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}
