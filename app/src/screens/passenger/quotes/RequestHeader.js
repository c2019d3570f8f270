import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { Section } from '../../../components/ui/Section';
import { BookingPanel } from '../booking';
import { PriceGlance } from './PriceGlance';
import { QuoteControls } from './QuoteControls';
import { TripFold } from './TripFold';
import { useNextTrips } from '../request/first';
import { useOneLine } from './useOneLine';

const whyClosed = () => ({
  cancelled: {
    title: t`This request was cancelled`,
    message: t`Its quotes no longer hold, and you owe nothing.`,
  },
  expired: {
    title: t`This request has expired`,
    message: t`Its departure time passed before a driver was booked. You owe nothing.`,
  },
});

function NextTrips({ request }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {useNextTrips(request).map(({ title, ...action }) => (
        <Button
          key={title}
          compact
          variant="secondary"
          className="grow"
          label={title}
          {...action}
        />
      ))}
    </View>
  );
}

function ClosedHeader({ request }) {
  return (
    <View className="gap-4 pb-1">
      <TripFold request={request} />
      {request.bookedQuoteId ? (
        <BookingPanel request={request} />
      ) : (
        <Callout tone="muted" {...whyClosed()[request.status]} />
      )}
      {/* A booking on hold offers Repeat in its own warning. */}
      {!request.onHold && <NextTrips request={request} />}
      {request.quotes.length > 0 && <Section title={t`Quotes`} />}
    </View>
  );
}

export function RequestHeader({ request, order }) {
  const oneLine = useOneLine();
  if (request.status !== 'open') return <ClosedHeader request={request} />;
  if (request.quotes.length === 0) return <TripFold request={request} />;
  return (
    <View className="gap-1">
      <View className={oneLine ? 'flex-row items-start gap-8' : 'gap-2'}>
        <TripFold request={request} className={oneLine && 'flex-1'} />
        <PriceGlance request={request} className={oneLine ? 'w-2/5 pt-2' : 'px-1'} />
      </View>
      <QuoteControls order={order} />
    </View>
  );
}
