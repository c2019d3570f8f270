import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { STEPS } from './useOpenStep';
import { classes } from '../../../utils/classes';

export function StepProgress({ step }) {
  const [number, count] = [STEPS.indexOf(step) + 1, STEPS.length];
  return (
    <View className="flex-row items-center gap-1">
      {STEPS.map((name, index) => (
        <View
          key={name}
          className={classes('h-1 w-7 rounded-full', index < number ? 'bg-accent' : 'bg-edge')}
        />
      ))}
      <Text variant="label" className="flex-1 text-right">
        {t`Step ${number} of ${count}`}
      </Text>
    </View>
  );
}
