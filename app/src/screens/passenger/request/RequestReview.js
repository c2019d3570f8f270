import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { TripRoute } from '../../../components/trip/TripRoute';
import { TripDetails } from '../../../components/trip/TripSummary';
import { IconButton } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { ReturnTooEarly, SentMeanwhile, TooFewHours } from './DraftWarnings';
import { DuplicateWarning } from './DuplicateWarning';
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

/** All that Send would send, under whatever looks like a slip. */
export function RequestReview({ draft, summary, now }) {
  return (
    <>
      <SentMeanwhile draft={draft} />
      {/* After an unanswered Send the twin may be this very request, which is not sent twice. */}
      {!draft.tried && (
        <DuplicateWarning
          trip={summary}
          ifOpen={t`You already have an open request for this same trip. Sending makes a second one.`}
          ifBooked={t`You have already booked this same trip. Sending asks for a second car.`}
        />
      )}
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
