import { t } from '@lingui/core/macro';
import { shownName } from '@private-driver/core/places/names';
import { tripEnd } from '@private-driver/core/time';
import { formatHours, formatItalianTime } from '@private-driver/core/words/time';
import { waitLine } from '@private-driver/core/words/trip';
import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { RoadFacts, RoadLine } from './RoadFacts';

function Point({ icon, tone, name, notes, joined }) {
  const note = notes.filter(Boolean).join(' · ');
  return (
    <View className="flex-row gap-2">
      <View className="w-4 items-center pt-1">
        <Icon name={icon} size={15} tone={tone} />
        {joined && <View className="mt-0.5 w-px grow bg-outline" />}
      </View>
      <View className={joined ? 'flex-1 pb-2' : 'flex-1'}>
        <Text variant="strong">{name}</Text>
        {Boolean(note) && <Text variant="small">{note}</Text>}
      </View>
    </View>
  );
}

function pointsOf(trip, { brief, now }) {
  const line = (detail) => !brief && detail;
  const { stops = [] } = trip;
  const toName = shownName(trip.toName);
  const points = [
    {
      icon: 'radio-button-on',
      tone: 'accent',
      name: shownName(trip.fromName),
      notes: [line(trip.fromDetail)],
    },
    ...stops.map((stop) => ({
      icon: 'ellipse-outline',
      tone: 'muted',
      name: shownName(stop.name),
      notes: [line(stop.detail), waitLine(stop)],
    })),
  ];
  const last = { icon: 'location', tone: 'info', notes: [line(trip.toDetail)] };
  if (trip.type === 'transfer') return [...points, { ...last, name: toName }];

  const hours = formatHours(trip.durationHours);
  const time = trip.departAt && formatItalianTime(tripEnd(trip), now);
  return [
    ...points,
    toName && { ...last, name: t`Ends at ${toName}` },
    {
      ...last,
      icon: 'time',
      name: t`${hours} with driver`,
      notes: [line(time && t`Until ${time}`)],
    },
  ].filter(Boolean);
}

/**
 * Every point of a trip with its wait, the hours of a time-based one, and the road. `brief` drops
 * street lines, the notes on places that cars cannot reach, and the link to a map.
 */
export function TripRoute({ trip, brief = false }) {
  const points = pointsOf(trip, { brief, now: useNow() });
  return (
    <View className="gap-1.5">
      <View>
        {points.map((point, index) => (
          <Point key={index} {...point} joined={index < points.length - 1} />
        ))}
      </View>
      {brief ? <RoadLine trip={trip} /> : <RoadFacts trip={trip} />}
    </View>
  );
}
