import { TextInput, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Icon, IconTile } from '../../../components/ui/Icon';
import { Tappable } from '../../../components/ui/Tappable';
import { Text } from '../../../components/ui/Text';
import { FieldNote } from '../../../components/ui/TextField';
import { lineTyped } from './draftSlice';
import { colors } from '../../../styles/tokens';
import { classes } from '../../../utils/classes';
import { ENDS, KINDS } from './ends';

/** One end of the trip: its place and, once that is chosen, its street or hotel line. */
export function PlaceSelector({ end, draft: { trip, route }, hint, onPress }) {
  const dispatch = useDispatch();
  const { name, icon, tone } = ENDS[end];
  const place = route?.[end];
  const label = route?.summary[`${end}Name`] ?? 'Choose a place';
  const error = route?.errors[end];

  return (
    <View className="gap-1.5">
      <View
        className={classes(
          'overflow-hidden rounded-field border bg-card',
          place ? 'border-accent' : 'border-edge',
        )}
      >
        <Tappable
          aria-label={`${name}: ${label}`}
          className="flex-row items-center gap-3 px-3 py-2.5"
          onPress={onPress}
        >
          <IconTile name={place ? KINDS[place.kind].icon : icon} tone={tone} />
          <View className="flex-1">
            <Text variant="tag" tone="muted">
              {name}
            </Text>
            <Text variant="strong" tone={place ? 'ink' : 'hint'}>
              {label}
            </Text>
          </View>
          <Icon name="chevron-forward" size={18} tone="hint" />
        </Tappable>
        {place && (
          <TextInput
            aria-label={`${name} street or hotel`}
            aria-invalid={Boolean(error)}
            className="ml-12 min-h-11 border-t border-hairline px-3 py-2 text-body text-ink"
            placeholder={KINDS[place.kind].line}
            placeholderTextColor={colors.hint}
            selectionColor={colors.accent}
            keyboardAppearance="dark"
            autoCorrect={false}
            value={trip[end].line}
            onChangeText={(line) => dispatch(lineTyped({ end, line }))}
          />
        )}
      </View>
      <FieldNote error={error} hint={hint} />
    </View>
  );
}
