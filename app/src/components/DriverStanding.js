import { Button } from './Button';
import { Callout } from './Callout';

const STANDINGS = {
  draft: {
    tone: 'accent',
    icon: 'id-card',
    title: 'Finish your profile',
    message: 'Requests arrive once your documents have been checked.',
    action: 'Continue your profile',
  },
  pending: {
    tone: 'info',
    icon: 'hourglass',
    title: 'Waiting for review',
    message: 'We are checking your documents. Requests arrive as soon as you are approved.',
    action: 'View your profile',
  },
  rejected: {
    tone: 'danger',
    title: 'Not approved yet',
    action: 'Correct your profile',
  },
  suspended: { tone: 'danger', title: 'Your account is suspended' },
};

/** Where a driver who is not approved stands. `onContinue` adds a button that leads to the profile. */
export function DriverStanding({ driver: { status, statusReason }, onContinue }) {
  if (status === 'approved') return null;
  const { action, message = statusReason, ...look } = STANDINGS[status];
  return (
    <Callout {...look} message={message}>
      {onContinue && action && (
        <Button
          compact
          variant={status === 'pending' ? 'neutral' : 'primary'}
          label={action}
          onPress={onContinue}
        />
      )}
    </Callout>
  );
}
