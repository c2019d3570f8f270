import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { Tappable } from '../../../components/ui/Tappable';
import { Text } from '../../../components/ui/Text';
import { useNarrow } from '../../../styles/useNarrow';
import { classes } from '../../../utils/classes';

const filters = () => [
  [undefined, t({ message: 'All', context: 'offers' })],
  ['open', t({ message: 'Open', context: 'offers' })],
  ['quoted', t({ message: 'Quoted', context: 'offers' })],
  ['accepted', t({ message: 'Accepted', context: 'offers' })],
  ['booked', t({ message: 'Booked', context: 'offers' })],
  ['closed', t({ message: 'Closed', context: 'offers' })],
];

/** Every filter in view at once: in one row, or in two where a line holds few letters. */
export function FilterBar({ value, onChange }) {
  const narrow = useNarrow();
  return (
    <View
      role="radiogroup"
      aria-label={t`Show`}
      className="mx-3 mt-2 flex-row flex-wrap rounded-field border border-edge bg-card p-0.5"
    >
      {filters().map(([filter, label]) => (
        <Tappable
          key={label}
          role="radio"
          aria-label={label}
          aria-checked={filter === value}
          className={classes(
            'min-w-11 grow items-center justify-center rounded-tile px-0.5',
            narrow && 'basis-[33%]',
            filter === value && 'bg-accent',
          )}
          onPress={() => onChange(filter)}
        >
          <Text variant="small" tone={filter === value ? 'onAccent' : 'ink'}>
            {label}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}
