import { t } from '@lingui/core/macro';
import { italianClock, italianDay, likelyArrival, tripEnd } from '@private-driver/core/time';
import { formatDay, formatItalianTime } from '@private-driver/core/words/time';
import { formatISO } from 'date-fns/formatISO';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Fact } from '../../../components/ui/Fact';
import { Section } from '../../../components/ui/Section';
import { FieldNote } from '../../../components/ui/TextField';
import { departureChosen } from './draftSlice';
import { daysFromToday, daysOfReturn } from './nearDays';
import { departureDays } from './readDraft';
import { TimeFields } from './TimeFields';

const pickupHint = (kind) =>
  ({
    airport: t`Give the time of the pickup, not of the landing. Allow for passport control and bags.`,
    station: t`Give the time of the pickup, a few minutes after the train gets in.`,
  })[kind];

/** What the device's own clock reads at an instant, when that is not what Italy's do. */
function deviceTime(instant) {
  const [day, time] = formatISO(instant).slice(0, 16).split('T');
  const italy = italianClock(instant);
  return day === italy.day && time === italy.time ? null : `${formatDay(day, 'weekday')}, ${time}`;
}

function Ending({ summary, now }) {
  if (summary.type === 'time') {
    const time = formatItalianTime(tripEnd(summary), now);
    return <Fact icon="flag-outline">{t`Ends ${time} Italy time`}</Fact>;
  }
  const arrival = likelyArrival(summary);
  if (!arrival) {
    return summary.route?.ferry ? (
      <Fact icon="boat-outline">{t`The arrival depends on the ferry`}</Fact>
    ) : null;
  }
  const sameDay = italianDay(arrival) === italianDay(summary.departAt);
  const time = sameDay ? italianClock(arrival).time : formatItalianTime(arrival, now);
  return <Fact icon="flag-outline">{t`Likely arrival about ${time}, without traffic`}</Fact>;
}

/** The choice in words, since a browser's 07/10 can be read two ways. */
function ChosenTime({ summary, now }) {
  const time = formatItalianTime(summary.departAt, now);
  const ownTime = deviceTime(summary.departAt);
  return (
    <>
      <Fact icon="calendar-outline">{t`Pickup ${time} Italy time`}</Fact>
      {ownTime && <Fact icon="globe-outline">{t`That is ${ownTime} where you are`}</Fact>}
      <Ending summary={summary} now={now} />
    </>
  );
}

/** The pickup's date and time in Italy. */
export function DepartureFields({ draft, departure, summary, now, insisting }) {
  const dispatch = useDispatch();
  const { trip, route, timeRefusal } = draft;
  const reading = timeRefusal ? { ...departure, problem: timeRefusal } : departure;
  const days = departureDays(now);
  const outwardAt = trip.copyOf?.outwardAt;
  const outward = Date.parse(outwardAt) > now && formatItalianTime(outwardAt, now);
  const nearDays = outward ? daysOfReturn(italianDay(outwardAt)) : daysFromToday(italianDay(now));

  return (
    <Section title={t`Pickup, in Italy time`}>
      <View className="gap-1.5">
        <FieldNote hint={outward && t`The way out leaves on ${outward}.`} />
        <FieldNote hint={pickupHint(route.from.kind)} />
        <TimeFields
          labels={{ date: t`Date`, time: t`Time`, shortcuts: t`Near dates` }}
          value={trip}
          shortcuts={nearDays.filter(({ value }) => value >= days.min)}
          onChange={(changes) => dispatch(departureChosen(changes))}
          {...{ reading, days, insisting }}
        />
        {!reading.problem && <ChosenTime summary={summary} now={now} />}
      </View>
    </Section>
  );
}
