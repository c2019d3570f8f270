import { Callout } from '../ui/Callout';
import { EmptyState } from '../ui/States';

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

/**
 * Where a driver who is not approved stands. With `onContinue` it takes the place of a list, and its
 * button leads to the profile.
 */
export function ApprovalState({ driver: { status, statusReason }, onContinue }) {
  if (status === 'approved') return null;
  const { tone, icon = 'alert-circle', title, message = statusReason, action } = STANDINGS[status];
  if (!onContinue) return <Callout tone={tone} icon={icon} title={title} message={message} />;

  const variant = status === 'pending' ? 'secondary' : 'primary';
  return (
    <EmptyState
      icon={`${icon}-outline`}
      title={title}
      message={message}
      action={action && { label: action, variant, onPress: onContinue }}
    />
  );
}
