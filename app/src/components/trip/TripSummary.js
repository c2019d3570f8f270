import { t } from '@lingui/core/macro';
import { formatPhone } from '@private-driver/core/phone';
import { tripEnd } from '@private-driver/core/time';
import { formatHours, formatItalianTime } from '@private-driver/core/words/time';
import { partySummary, waitLine } from '@private-driver/core/words/trip';
import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { Fact } from '../ui/Fact';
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
  const { toName, stops = [] } = trip;
  const points = [
    {
      icon: 'radio-button-on',
      tone: 'accent',
      name: trip.fromName,
      notes: [line(trip.fromDetail)],
    },
    ...stops.map((stop) => ({
      icon: 'ellipse-outline',
      tone: 'muted',
      name: stop.name,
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

function When({ icon, children }) {
  return (
    <Fact icon={icon}>
      {children} <Text tone="muted">{t`Italy time`}</Text>
    </Fact>
  );
}

/** When and who, and unless `brief` whatever else the passenger added. */
export function TripFacts({ trip, brief = false }) {
  const now = useNow();
  const { travelNumber, note } = trip;
  const back = trip.returnAt && formatItalianTime(trip.returnAt, now);
  const guest = [trip.guestName, !brief && formatPhone(trip.guestPhone)]
    .filter(Boolean)
    .join(' · ');
  return (
    <View className="gap-1.5">
      <When icon="calendar-outline">{formatItalianTime(trip.departAt, now)}</When>
      {Boolean(back) && <When icon="return-down-back-outline">{t`Return ${back}`}</When>}
      <Fact icon="people-outline">{partySummary(trip)}</Fact>
      {Boolean(guest) && <Fact icon="person-outline">{t`For ${guest}`}</Fact>}
      {!brief && Boolean(travelNumber) && (
        <Fact icon="ticket-outline">{t`Flight or train ${travelNumber}`}</Fact>
      )}
      {!brief && Boolean(note) && <Fact icon="document-text-outline">{note}</Fact>}
    </View>
  );
}

/** The whole of a request or an offer. */
export function TripSummary(props) {
  return (
    <View className="gap-3">
      <TripRoute {...props} />
      <TripFacts {...props} />
    </View>
  );
}
