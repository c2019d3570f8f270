import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { TripRoute } from '../../../components/trip/TripRoute';
import { TripDetails } from '../../../components/trip/TripSummary';
import { Button, IconButton } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { Card } from '../../../components/ui/Card';
import { ReturnTooEarly, SentMeanwhile, TooFewHours } from './DraftWarnings';
import { useDuplicate } from './useDuplicate';
import { useOpenStep } from './useOpenStep';

function Part({ label, step, children }) {
  const openStep = useOpenStep();
  return (
    <View className="flex-row gap-2">
      <View className="flex-1">{children}</View>
      <IconButton
        icon="create-outline"
        tone="accent"
        label={label}
        className="-mr-2 -mt-2.5"
        onPress={() => openStep(step)}
      />
    </View>
  );
}

function Duplicate({ summary, from }) {
  const navigation = useNavigation();
  const twin = useDuplicate(summary, from);
  if (!twin) return null;
  return (
    <Callout
      tone="accent"
      role="status"
      message={
        twin.status === 'open'
          ? t`You already have an open request for this same trip. Sending makes a second one.`
          : t`You have already booked this same trip. Sending asks for a second car.`
      }
    >
      <Button
        compact
        variant="neutral"
        label={t`See that request`}
        onPress={() => navigation.navigate('Request', { requestId: twin.id })}
      />
    </Callout>
  );
}

/** All that Send would send, under whatever looks like a slip. */
export function RequestReview({ draft, summary, now }) {
  return (
    <>
      <SentMeanwhile draft={draft} />
      {/* After an unanswered Send the twin may be this very request, which is not sent twice. */}
      {!draft.tried && <Duplicate summary={summary} from={draft.route.from} />}
      <ReturnTooEarly trip={draft.trip} summary={summary} now={now} />
      <TooFewHours summary={summary} />
      <Card role="group" aria-label={t`Your request`}>
        <Part label={t`Change the route`} step="RouteStep">
          <TripRoute trip={summary} />
        </Part>
        <View className="h-px bg-hairline" />
        <Part label={t`Change the details`} step="DetailsStep">
          <TripDetails trip={summary} />
        </Part>
      </Card>
    </>
  );
}
