import { plural, t } from '@lingui/core/macro';
import { formatPrice } from '@private-driver/core/money';
import { partySummary, tripTitle } from '@private-driver/core/words/trip';
import { View } from 'react-native';
import { RequestStatus } from '../../../components/trip/RequestStatus';
import { TripTimes } from '../../../components/trip/TripTimes';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { Fact } from '../../../components/ui/Fact';
import { Tappable } from '../../../components/ui/Tappable';
import { Text } from '../../../components/ui/Text';
import { useNextTrips } from '../request/first';
import { nextStepOf } from './nextStep';

/** "5 quotes from €420", counting for the price only those that fit; once booked, the price. */
function Quotes({ request: { status, quoteCount, priceCents, fittingPriceCents } }) {
  const isOpen = status === 'open';
  const cents = (isOpen ? fittingPriceCents : priceCents) ?? null;
  const count = plural(quoteCount, { one: '# quote', other: '# quotes' });
  if (cents === null) {
    return (
      <Text tone="muted" className="ml-auto">
        {isOpen && quoteCount === 0 ? t`No quotes yet` : count}
      </Text>
    );
  }
  const price = formatPrice(cents);
  return (
    <Text tone="muted" className="ml-auto">
      {count}
      {isOpen ? ' ' : ' · '}
      <Text tone="accent" className="font-bold">
        {isOpen ? t`from ${price}` : price}
      </Text>
    </Text>
  );
}

function Trip({ request, dated }) {
  const { guestName } = request;
  const facts = [guestName && t`For ${guestName}`, partySummary(request)];
  return (
    <View className="gap-0.5">
      <Text variant="strong">{tripTitle(request)}</Text>
      <TripTimes trip={request} dated={dated} />
      <Text tone="muted">{facts.filter(Boolean).join(' · ')}</Text>
    </View>
  );
}

function Copies({ request }) {
  return (
    <View className="-mx-4 -mb-4 flex-row flex-wrap border-t border-hairline">
      {useNextTrips(request).map(({ title, ...action }) => (
        <Button key={title} compact variant="quiet" label={title} className="grow" {...action} />
      ))}
    </View>
  );
}

/**
 * A request in a list. It is `dated` where no heading gives its day, and with `copyable` it also
 * offers Repeat and Return trip.
 */
export function RequestCard({ request, dated, copyable, chosen, onOpen }) {
  const { unreadMessages } = request;
  const next = nextStepOf(request);

  return (
    <Card chosen={chosen}>
      <Tappable
        aria-current={chosen || undefined}
        className={copyable ? '-mx-4 -mb-3 -mt-4 gap-2 px-4 py-3' : '-m-4 gap-2 px-4 py-3'}
        onPress={() => onOpen(request.id)}
      >
        <View className="flex-row flex-wrap items-center gap-2">
          <RequestStatus request={request} />
          {unreadMessages > 0 && (
            <Chip
              tone="info"
              icon="chatbubble"
              label={plural(unreadMessages, { one: '# unread', other: '# unread' })}
            />
          )}
          <Quotes request={request} />
        </View>
        <Trip request={request} dated={dated} />
        {next && (
          <Fact icon={next.icon} tone={next.tone}>
            {next.text}
          </Fact>
        )}
      </Tappable>
      {copyable && <Copies request={request} />}
    </Card>
  );
}
