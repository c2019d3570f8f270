import { t } from '@lingui/core/macro';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';

const messageFor = (status) =>
  ({
    finding: t`Finding where you are…`,
    slow: t`Finding you is taking a while. You can type the place instead.`,
    unavailable: t`Your device cannot tell where it is. Type the place instead.`,
    far: t`You seem to be far from Italy. Type the place instead.`,
  })[status] ?? t`Location is not allowed for this app. Type the place instead.`;

/** How "Use my location" is going, or why it gave no place. */
export function LocationStatus({ location: { status, openSettings } }) {
  if (!status) return null;
  return (
    <Callout icon="locate" role="status" message={messageFor(status)}>
      {status === 'blocked' && (
        <Button compact variant="neutral" label={t`Open Settings`} onPress={openSettings} />
      )}
    </Callout>
  );
}
