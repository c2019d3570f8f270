import { t } from '@lingui/core/macro';
import { useRef } from 'react';
import { View } from 'react-native';
import { DateField, TimeField } from '../../../components/ui/DateField';
import { Pills } from '../../../components/ui/Pills';
import { FieldNote } from '../../../components/ui/TextField';

/**
 * A date and a time in Italy, with the `reading` that `readTimes` gave them. A missing part counts
 * as an error only when `insisting`. `shortcuts` are days to pick in one tap.
 */
export function TimeFields({ labels, value, reading, days, shortcuts, insisting, onChange }) {
  const timePicker = useRef(null);
  const { day, time, repeatedHour } = value;
  const { instants, incomplete, problem } = reading;
  const error = incomplete && !insisting ? null : problem;

  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <View className="min-w-[10.5rem] flex-[6]">
          <DateField
            label={labels.date}
            {...days}
            value={day}
            invalid={Boolean(error) && !(incomplete && day)}
            onChange={(chosen) => {
              onChange({ day: chosen });
              if (!time) timePicker.current?.followOn();
            }}
          />
        </View>
        <View className="min-w-[9rem] flex-[5]">
          <TimeField
            ref={timePicker}
            label={labels.time}
            value={time}
            invalid={Boolean(error) && !(incomplete && time)}
            onChange={(chosen) => onChange({ time: chosen })}
          />
        </View>
      </View>
      <FieldNote error={error} />
      {instants.length === 2 ? (
        <>
          <FieldNote hint={t`Clocks go back that night, so ${time} comes twice.`} />
          <Pills
            label={t`Which ${time}`}
            options={[
              { value: 0, label: t`First, summer time` },
              { value: 1, label: t`Second, winter time` },
            ]}
            value={repeatedHour}
            onChange={(chosen) => onChange({ repeatedHour: chosen })}
          />
        </>
      ) : (
        shortcuts.length > 0 && (
          <Pills
            label={labels.shortcuts}
            options={shortcuts}
            value={day}
            onChange={(chosen) => onChange({ day: chosen })}
          />
        )
      )}
    </>
  );
}
