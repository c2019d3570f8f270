import { plural, t } from '@lingui/core/macro';
import { Fact } from '../../../components/ui/Fact';
import { Text } from '../../../components/ui/Text';
import { useNow } from '../../../hooks/useNow';
import { clashLine, closedLine } from './offerLabels';

/** What the driver must know or do before opening an offer. */
export function Remarks({ offer }) {
  const { stage, clashes = [], unreadMessages: count } = offer;
  const now = useNow();
  const clashWith = (trip) => t`Clashes with ${trip}`;
  return (
    <>
      {clashes.map((clash) => (
        <Fact key={clash.requestId} icon="alert-circle" tone="danger">
          {clashWith(clashLine(clash, now))}
        </Fact>
      ))}
      {count > 0 && (
        <Fact icon="chatbubble" tone="info">
          {plural(count, { one: '# new message', other: '# new messages' })}
        </Fact>
      )}
      {stage === 'closed' && <Text tone="muted">{closedLine(offer)}</Text>}
      {stage === 'accepted' && <Text tone="accent">{t`Confirm to get the job`}</Text>}
    </>
  );
}
