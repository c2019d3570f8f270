import { t } from '@lingui/core/macro';
import { MAX_STOP_MINUTES } from '@private-driver/core/trip';
import { formatMinutes } from '@private-driver/core/words/time';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/ui/Button';
import { Stepper } from '../../../components/ui/Stepper';
import { pointEdited, stopMoved } from './draftSlice';

const WAIT_STEP = 15;

/** A stop's wait and, among several stops, the buttons that move it. */
export function StopControls({ draft: { trip, route }, index }) {
  const dispatch = useDispatch();
  const { slot, waitMinutes } = trip.stops[index];
  const error = route?.points[index + 1].waitError;
  const number = index + 1;
  const time = !error && waitMinutes >= 60 && formatMinutes(waitMinutes);
  const moveTo = (to) => () => dispatch(stopMoved({ slot, to }));

  return (
    <View className="border-t border-hairline px-3 py-1.5">
      <Stepper
        label={t`Wait at stop ${number}`}
        hint={time || t`In minutes`}
        min={0}
        max={MAX_STOP_MINUTES}
        step={WAIT_STEP}
        value={waitMinutes}
        error={error}
        onChange={(minutes) => dispatch(pointEdited({ slot, waitMinutes: minutes }))}
      />
      <View className="-mx-3 flex-row flex-wrap">
        {index > 0 && (
          <Button
            compact
            variant="quiet"
            onPress={moveTo(index - 1)}
            icon="arrow-up"
            label={t`Earlier`}
            aria-label={t`Move stop ${number} earlier`}
          />
        )}
        {number < trip.stops.length && (
          <Button
            compact
            variant="quiet"
            onPress={moveTo(index + 1)}
            icon="arrow-down"
            label={t`Later`}
            aria-label={t`Move stop ${number} later`}
          />
        )}
      </View>
    </View>
  );
}
