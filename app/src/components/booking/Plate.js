import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { Text } from '../ui/Text';

/** A vehicle's plate, to be matched at the kerb. Nothing where the driver gave none. */
export function Plate({ plate }) {
  if (!plate) return null;
  return (
    <View className="mt-1 max-w-full flex-row flex-wrap items-center gap-x-2">
      <Text variant="small">{t`Plate`}</Text>
      <View className="max-w-full rounded-tag border border-outline px-2 py-0.5">
        <Text selectable className="font-bold tracking-widest">
          {plate}
        </Text>
      </View>
    </View>
  );
}
