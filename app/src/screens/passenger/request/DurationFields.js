import { t } from '@lingui/core/macro';
import { MAX_HOURS, MIN_HOURS } from '@private-driver/core/trip';
import { formatMinutes } from '@private-driver/core/words/time';
import { View } from 'react-native';
import { Pills } from '../../../components/ui/Pills';
import { Stepper } from '../../../components/ui/Stepper';

const COMMON_HOURS = [2, 3, 4, 8, 12];

export function DurationFields({ value, onChange, error }) {
  return (
    <View className="gap-1 rounded-field border border-edge px-3 pb-1 pt-2.5">
      <Stepper
        label={t`Hours`}
        hint={t`${MIN_HOURS} to ${MAX_HOURS}`}
        icon="time"
        min={MIN_HOURS}
        max={MAX_HOURS}
        step={0.5}
        value={value}
        onChange={onChange}
        error={error}
      />
      <Pills
        spread
        label={t`Common durations`}
        options={COMMON_HOURS.map((hours) => ({ value: hours, label: formatMinutes(hours * 60) }))}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}
