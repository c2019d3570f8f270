import { t } from '@lingui/core/macro';
import { TextInput, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Icon, IconTile } from '../../../components/ui/Icon';
import { Tappable } from '../../../components/ui/Tappable';
import { Text } from '../../../components/ui/Text';
import { FieldNote } from '../../../components/ui/TextField';
import { colors } from '../../../styles/tokens';
import { classes } from '../../../utils/classes';
import { pointEdited } from './draftSlice';
import { KIND_ICONS, lineHint, pointLabels } from './pointLabels';
import { SavePlaceButton } from './SavePlaceButton';

/**
 * One point of the trip: its place and, once that is chosen, its street or hotel line. `action`
 * takes the place of the chevron, and children go under the line.
 */
export function PlaceSelector({ slot, draft, hint, action, onPress, children }) {
  const dispatch = useDispatch();
  const { trip, route, directory } = draft;
  const labels = pointLabels(trip, slot);
  const { place, detail, lineError } = route?.points.find((point) => point.slot === slot) ?? {};
  const label = place ? directory.shownName(directory.placeLabel(place)) : t`Choose a place`;

  return (
    <View className="gap-1.5">
      <View
        className={classes('rounded-field border bg-card', place ? 'border-accent' : 'border-edge')}
      >
        <View className="flex-row items-center">
          <Tappable
            aria-label={`${labels.name}: ${label}`}
            className="flex-1 flex-row items-center gap-3 rounded-field px-3 py-2.5"
            onPress={onPress}
          >
            <IconTile name={place ? KIND_ICONS[place.kind] : labels.icon} tone={labels.tone} />
            <View className="flex-1">
              <Text variant="tag" tone="muted">
                {labels.name}
              </Text>
              <Text variant="strong" tone={place ? 'ink' : 'hint'}>
                {label}
              </Text>
            </View>
            {!action && <Icon name="chevron-forward" size={18} tone="hint" />}
          </Tappable>
          {action}
        </View>
        {place && (
          <View className="ml-12 flex-row items-center border-t border-hairline">
            <TextInput
              aria-label={labels.line}
              aria-invalid={Boolean(lineError)}
              className="min-h-11 min-w-0 flex-1 py-2 pl-3 text-body text-ink"
              placeholder={lineHint(place.kind)}
              placeholderTextColor={colors.hint}
              selectionColor={colors.accent}
              keyboardAppearance="dark"
              autoCorrect={false}
              value={detail}
              onChangeText={(line) => dispatch(pointEdited({ slot, line, typed: true }))}
            />
            <SavePlaceButton label={labels.save} place={place} placeLabel={label} line={detail} />
          </View>
        )}
        {children}
      </View>
      <FieldNote error={lineError} hint={hint} />
    </View>
  );
}
