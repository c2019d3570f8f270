import { t } from '@lingui/core/macro';
import { likelyArrival, roundMinutes, travelMinutes } from '@private-driver/core/time';
import { MAX_HOURS } from '@private-driver/core/trip';
import { formatHours, formatItalianTime, formatMinutes } from '@private-driver/core/words/time';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { tripEdited } from './draftSlice';

// What may well be a slip, but does not keep a request from being sent. Each shows only when due.

const Warning = (props) => <Callout tone="accent" role="status" {...props} />;

export function TooFewHours({ summary }) {
  const dispatch = useDispatch();
  const minutes = summary.type === 'time' && travelMinutes(summary);
  if (!minutes || !(roundMinutes(minutes) > summary.durationHours * 60)) return null;

  const needed = formatMinutes(roundMinutes(minutes));
  const asked = formatHours(summary.durationHours);
  const durationHours = Math.ceil(roundMinutes(minutes) / 30) / 2;
  const hours = formatHours(durationHours);
  return (
    <Warning message={t`Driving and waits take about ${needed}, more than the ${asked} you chose.`}>
      {durationHours <= MAX_HOURS && (
        <Button
          compact
          variant="secondary"
          label={t`Make it ${hours}`}
          onPress={() => dispatch(tripEdited({ durationHours }))}
        />
      )}
    </Warning>
  );
}

/** For a return within the request, or a request made as the return of another. */
export function ReturnTooEarly({ trip: { copyOf }, summary, now }) {
  const { departAt, returnAt } = summary;
  if (!departAt) return null;
  if (departAt <= copyOf?.outwardAt) {
    const time = formatItalianTime(copyOf.outwardAt, now);
    return (
      <Warning message={t`This return leaves before the outward trip, which is on ${time}.`} />
    );
  }
  const arrival = returnAt > departAt && likelyArrival(summary);
  if (!arrival || returnAt >= arrival) return null;
  const time = formatItalianTime(arrival, now);
  return <Warning message={t`The return leaves before you are likely to arrive, on ${time}.`} />;
}

export function SentMeanwhile({ draft: { sentMeanwhile } }) {
  if (!sentMeanwhile) return null;
  return (
    <Warning
      message={t`Your request went out before these changes. At Send you can replace it with this version.`}
    />
  );
}
