import { formatItalianTime } from '@private-driver/core/words/time';
import { italianClock, italianDay, tripEnd } from '@private-driver/core/time';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { useRef } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { DateField, TimeField } from '../../../components/ui/DateField';
import { Fact } from '../../../components/ui/Fact';
import { Pills } from '../../../components/ui/Pills';
import { Section } from '../../../components/ui/Section';
import { FieldNote } from '../../../components/ui/TextField';
import { departureChosen } from './draftSlice';
import { departureDays } from './readDraft';

function nearDays(now, min) {
  const today = italianDay(now);
  const tomorrow = format(addDays(new Date(`${today}T12:00`), 1), 'yyyy-MM-dd');
  return [
    { value: today, label: 'Today' },
    { value: tomorrow, label: 'Tomorrow' },
  ].filter(({ value }) => value >= min);
}

/** What the device's own clock reads at an instant, when that is not what Italy's do. */
function deviceTime(instant) {
  const { day, time } = italianClock(instant);
  const isSame = format(instant, 'yyyy-MM-dd HH:mm') === `${day} ${time}`;
  return isSame ? null : format(instant, 'EEE d MMM, HH:mm');
}

/** The choice in words, since a browser's 07/10 can be read two ways. */
function ChosenTime({ trip, now }) {
  const ownTime = deviceTime(trip.departAt);
  return (
    <>
      <Fact icon="calendar-outline">Leaves {formatItalianTime(trip.departAt, now)} Italy time</Fact>
      {ownTime && <Fact icon="globe-outline">That is {ownTime} where you are</Fact>}
      {trip.type === 'time' && (
        <Fact icon="flag-outline">Ends {formatItalianTime(tripEnd(trip), now)} Italy time</Fact>
      )}
    </>
  );
}

/** The date and time in Italy. A missing part counts as an error only when `insisting`. */
export function DepartureFields({ draft: { trip, timeRefusal }, departure, now, insisting }) {
  const dispatch = useDispatch();
  const timePicker = useRef(null);
  const choose = (changes) => dispatch(departureChosen(changes));
  const { departAt, instants, incomplete, problem } = departure;
  const error = timeRefusal ?? (incomplete && !insisting ? null : problem);
  const days = departureDays(now);

  return (
    <Section title="When, in Italy time">
      <View className="gap-1.5">
        <View className="flex-row flex-wrap gap-3">
          <View className="min-w-[10.5rem] flex-[6]">
            <DateField
              label="Date"
              {...days}
              value={trip.day}
              invalid={Boolean(error) && !(incomplete && trip.day)}
              onChange={(day) => {
                choose({ day });
                if (!trip.time) timePicker.current?.followOn();
              }}
            />
          </View>
          <View className="min-w-[9rem] flex-[5]">
            <TimeField
              ref={timePicker}
              label="Time"
              value={trip.time}
              invalid={Boolean(error) && !(incomplete && trip.time)}
              onChange={(time) => choose({ time })}
            />
          </View>
        </View>
        <FieldNote error={error} />
        {instants.length === 2 ? (
          <>
            <FieldNote hint={`Clocks go back that night, so ${trip.time} comes twice.`} />
            <Pills
              label={`Which ${trip.time}`}
              options={[
                { value: 0, label: 'First, summer time' },
                { value: 1, label: 'Second, winter time' },
              ]}
              value={trip.repeatedHour}
              onChange={(repeatedHour) => choose({ repeatedHour })}
            />
          </>
        ) : (
          <Pills
            label="Near dates"
            options={nearDays(now, days.min)}
            value={trip.day}
            onChange={(day) => choose({ day })}
          />
        )}
        {!error && departAt && <ChosenTime trip={{ ...trip, departAt }} now={now} />}
      </View>
    </Section>
  );
}
