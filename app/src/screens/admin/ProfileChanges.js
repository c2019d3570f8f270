import { t } from '@lingui/core/macro';
import { profilePartName } from '@private-driver/core/words/papers';
import { vehicleName } from '@private-driver/core/words/terms';
import { Callout } from '../../components/ui/Callout';
import { bulleted } from '../../utils/bulleted';

function changeLine({ subject, vehicleId, earlier }, vehicles) {
  if (subject === 'vehicle' && !vehicleId) return t`Vehicle removed: ${earlier}`;
  const vehicle = vehicles.find(({ id }) => id === vehicleId);
  const part = profilePartName(subject) + (vehicle ? ` (${vehicleName(vehicle)})` : '');
  return earlier ? t`${part}, before: ${earlier}` : part;
}

/** Why a driver who is back in the queue was rejected, and what they have changed. */
export function ProfileChanges({ driver: { status, earlierReason, changes = [], vehicles } }) {
  const lines = changes.map((change) => changeLine(change, vehicles));
  const isFirstReview = status === 'pending' && !earlierReason;
  return (
    <>
      {Boolean(earlierReason) && (
        <Callout tone="muted" title={t`Rejected earlier`} message={earlierReason} />
      )}
      {(lines.length > 0 || Boolean(earlierReason)) && (
        <Callout
          tone="info"
          title={
            isFirstReview ? t`Changed since it was submitted` : t`Changed since the last review`
          }
          message={bulleted(lines) || t`No change is on record`}
        />
      )}
    </>
  );
}
