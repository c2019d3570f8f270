import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';

const NOT_ALLOWED = 'Location is not allowed for this app. Type the place instead.';
const MESSAGES = {
  finding: 'Finding where you are…',
  slow: 'Finding you is taking a while. You can type the place instead.',
  denied: NOT_ALLOWED,
  blocked: NOT_ALLOWED,
  unavailable: 'Your device cannot tell where it is. Type the place instead.',
  far: 'You seem to be far from Italy. Type the place instead.',
};

/** How "Use my location" is going, or why it gave no place. */
export function LocationStatus({ location: { status, openSettings } }) {
  if (!status) return null;
  return (
    <Callout icon="locate" role="status" message={MESSAGES[status]}>
      {status === 'blocked' && (
        <Button compact variant="neutral" label="Open Settings" onPress={openSettings} />
      )}
    </Callout>
  );
}
