import { QUOTE_SORTS } from '@private-driver/core/comparison';
import { isBooking } from '@private-driver/core/lifecycle';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { Pill, Pills } from '../../../components/ui/Pills';
import { Section } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';
import { hasLostDriver } from '../../../components/booking/paymentState';
import { BookingPanel } from '../booking';
import { TripFold } from './TripFold';
import { useNextTrips } from './useNextTrips';

const SORTS = Object.entries(QUOTE_SORTS).map(([value, { label }]) => ({ value, label }));

const WHY_CLOSED = {
  cancelled: {
    title: 'This request was cancelled',
    message: 'Its quotes no longer hold, and you owe nothing.',
  },
  expired: {
    title: 'This request has expired',
    message: 'Its departure time passed before a driver was booked. You owe nothing.',
  },
};

function QuoteControls({ order: { view, arrange } }) {
  const filter = (name) => ({
    chosen: view[name],
    onPress: () => arrange({ [name]: !view[name] }),
  });
  return (
    <View>
      <Pills
        spread
        label="Sort quotes"
        options={SORTS}
        value={view.sort}
        onChange={(sort) => arrange({ sort })}
      />
      <View className="flex-row flex-wrap gap-x-2">
        <Pill icon="people-outline" label="Fits my party" {...filter('fitting')} />
        <Pill icon="heart-outline" label="Favourites" {...filter('favourites')} />
      </View>
      <Text variant="small" className="mt-1">
        {QUOTE_SORTS[view.sort].explanation}
      </Text>
    </View>
  );
}

function Outcome({ request }) {
  const nextTrips = useNextTrips(request);
  // The booking's own warning offers Repeat when its driver has gone.
  const stranded = hasLostDriver(request);
  return (
    <View className="gap-4">
      {isBooking(request.status) ? (
        <BookingPanel request={request} />
      ) : (
        <Callout tone="muted" {...WHY_CLOSED[request.status]} />
      )}
      {!stranded && (
        <View className="flex-row flex-wrap gap-2">
          {nextTrips.map(({ title, icon, onPress }) => (
            <Button
              key={title}
              compact
              variant="secondary"
              className="grow"
              label={title}
              icon={icon}
              onPress={onPress}
            />
          ))}
        </View>
      )}
      {request.quotes.length > 0 && <Section title="Quotes" />}
    </View>
  );
}

export function RequestHeader({ request, order }) {
  const isOpen = request.status === 'open';
  return (
    <View className={isOpen ? 'gap-2' : 'gap-4'}>
      <TripFold request={request} />
      {!isOpen && <Outcome request={request} />}
      {isOpen && request.quotes.length > 0 && <QuoteControls order={order} />}
    </View>
  );
}
