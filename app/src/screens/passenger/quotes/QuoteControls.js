import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { Pill, Pills } from '../../../components/ui/Pills';
import { useNarrow } from '../../../styles/useNarrow';
import { useOneLine } from './useOneLine';

export const sorts = () => [
  {
    value: 'fit',
    label: t`Best fit`,
    explanation: t`Enough room and valid papers first, then price against rating.`,
  },
  {
    value: 'price',
    label: t`Price`,
    explanation: t`Lowest first. Every price is the total for the trip, VAT included.`,
  },
  {
    value: 'rating',
    label: t`Rating`,
    explanation: t`Highest first, and many good reviews count for more than a few.`,
  },
  { value: 'newest', label: t`Newest`, explanation: t`The latest quote first.` },
];

const filters = () => [
  { name: 'fitting', label: t`Fits my party`, icon: 'people-outline' },
  { name: 'payLater', label: t`Pay after`, icon: 'wallet-outline' },
  { name: 'favourites', label: t`Favourites`, icon: 'heart-outline' },
];

export function QuoteControls({ order: { view, arrange } }) {
  const oneLine = useOneLine();
  const narrow = useNarrow();
  return (
    <View className={oneLine ? 'flex-row flex-wrap justify-between gap-x-4' : undefined}>
      <Pills
        spread={!oneLine}
        label={t`Sort quotes`}
        options={sorts()}
        value={view.sort}
        onChange={(sort) => arrange({ sort })}
      />
      <View className="flex-row flex-wrap gap-x-1.5">
        {filters().map(({ name, label, icon }) => (
          <Pill
            key={name}
            spread={!oneLine}
            chosen={Boolean(view[name])}
            onPress={() => arrange({ [name]: !view[name] })}
            label={label}
            icon={!narrow && icon}
          />
        ))}
      </View>
    </View>
  );
}
