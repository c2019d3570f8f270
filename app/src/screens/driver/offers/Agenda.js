import { t } from '@lingui/core/macro';
import { formatPrice } from '@private-driver/core/money';
import { italianClock, italianDay } from '@private-driver/core/time';
import { paymentLine } from '@private-driver/core/words/payments';
import { formatItalianDay } from '@private-driver/core/words/time';
import { partySummary, tripTitle } from '@private-driver/core/words/trip';
import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Chip, StatusChip } from '../../../components/ui/Chip';
import { pagingProps, QueryList, usePagedItems } from '../../../components/ui/PagedList';
import { EmptyState } from '../../../components/ui/States';
import { Tabs } from '../../../components/ui/Tabs';
import { Text } from '../../../components/ui/Text';
import { useNow } from '../../../hooks/useNow';
import { useOffersInfiniteQuery } from '../../../store/tripsApi';
import { Remarks } from './Remarks';

/** One entry for each way of each booking, in order of time. The first of each day `opensDay`. */
function entriesOf(offers, latestFirst) {
  const entries = offers
    .flatMap((offer) => [
      { id: offer.id, offer, at: offer.departAt },
      { id: `${offer.id} back`, offer, at: offer.returnAt, isReturn: true },
    ])
    .filter(({ at }) => at)
    .sort((a, b) => (new Date(a.at) - new Date(b.at)) * (latestFirst ? -1 : 1));
  return entries.map((entry, index) => ({
    ...entry,
    opensDay: index === 0 || italianDay(entries[index - 1].at) !== italianDay(entry.at),
  }));
}

function Day({ at }) {
  const now = useNow();
  const day = formatItalianDay(at, now);
  return (
    <Text variant="label" role="heading" aria-level={2} className="pt-1">
      {italianDay(at) === italianDay(now) ? t`Today, ${day}` : day}
    </Text>
  );
}

function Entry({ entry: { offer, at, isReturn }, isOpen, onOpen }) {
  const { passenger, guestName, quote, payment, onHold } = offer;
  return (
    <Card chosen={isOpen} onPress={() => onOpen(offer.id)}>
      <View className="flex-row flex-wrap items-center gap-2">
        <Text variant="heading">{italianClock(at).time}</Text>
        {isReturn && <Chip tone="info" label={t`Return`} />}
        {onHold && <StatusChip status="on_hold" />}
        {!isReturn && (
          <Text variant="heading" tone="accent" className="ml-auto">
            {formatPrice(quote.priceCents)}
          </Text>
        )}
      </View>
      <View className="gap-1">
        <Text variant="strong">
          {tripTitle(
            isReturn
              ? { fromName: offer.toName, toName: offer.fromName }
              : { ...offer, returnAt: null },
          )}
        </Text>
        <Text tone="muted">{`${guestName || passenger.displayName} · ${partySummary(offer)}`}</Text>
        {!onHold && <Text variant="small">{paymentLine(payment, 'driver')}</Text>}
      </View>
      <Remarks offer={offer} />
    </Card>
  );
}

/** The driver's bookings by day, soonest first, with the finished ones under a tab of their own. */
export function Agenda({ openId, onOpen }) {
  const [half, setHalf] = useState('booked');
  const query = useOffersInfiniteQuery(half);
  const offers = usePagedItems(query);
  const finished = half === 'finished';
  const halves = [
    { value: 'booked', label: t({ message: 'Upcoming', context: 'agenda' }) },
    { value: 'finished', label: t({ message: 'Finished', context: 'agenda' }) },
  ];

  return (
    <View className="flex-1">
      <View className="px-4">
        <Tabs label={t`Bookings`} options={halves} value={half} onChange={setHalf} />
      </View>
      <QueryList
        key={half}
        query={query}
        items={offers && entriesOf(offers, finished)}
        renderItem={(entry) => (
          <View className="gap-3">
            {entry.opensDay && <Day at={entry.at} />}
            <Entry entry={entry} isOpen={entry.offer.id === openId} onOpen={onOpen} />
          </View>
        )}
        empty={
          <EmptyState
            icon="calendar-outline"
            title={finished ? t`No finished trips` : t`No bookings yet`}
            message={
              finished
                ? t`A trip moves here a day after its last departure.`
                : t`Confirm an accepted quote to book the trip.`
            }
          />
        }
        {...pagingProps(query)}
      />
    </View>
  );
}
