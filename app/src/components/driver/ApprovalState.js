import { t } from '@lingui/core/macro';
import { Callout } from '../ui/Callout';
import { EmptyState } from '../ui/States';

const statuses = () => ({
  draft: {
    tone: 'accent',
    icon: 'id-card',
    title: t`Finish your profile`,
    message: t`Requests arrive once your documents have been checked.`,
    action: t`Continue your profile`,
  },
  pending: {
    tone: 'info',
    icon: 'hourglass',
    title: t`Waiting for review`,
    message: t`We are checking your documents. Requests arrive as soon as you are approved.`,
    action: t`View your profile`,
  },
  rejected: {
    tone: 'danger',
    title: t`Not approved yet`,
    action: t`Correct your profile`,
  },
  suspended: { tone: 'danger', title: t`Your account is suspended` },
});

/**
 * Where a driver who is not approved stands. With `onContinue` it takes the place of a list, and its
 * button leads to the profile.
 */
export function ApprovalState({ driver: { status, statusReason }, onContinue }) {
  if (status === 'approved') return null;
  const { tone, icon = 'alert-circle', title, message = statusReason, action } = statuses()[status];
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
