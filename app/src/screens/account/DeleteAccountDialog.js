import { plural, t } from '@lingui/core/macro';
import { Callout } from '../../components/ui/Callout';
import { ConfirmDialog } from '../../components/ui/Dialog';
import { useActivityQuery, useDeleteMeMutation } from '../../store/accountApi';

export function DeleteAccountDialog({ user, onClose }) {
  const { data: activity } = useActivityQuery(undefined, { skip: user.role === 'admin' });
  const [deleteMe] = useDeleteMeMutation();
  const count = activity?.upcomingBookings;

  return (
    <ConfirmDialog
      danger
      title={t`Delete your account?`}
      message={t`Your profile, files, favourites and contact details are erased for good. Quotes and bookings stay, under “Deleted user”.`}
      confirmLabel={t`Delete for good`}
      cancelLabel={t`Keep my account`}
      onConfirm={() => deleteMe().unwrap()}
      onClose={onClose}
    >
      {count > 0 && (
        <Callout
          tone="accent"
          title={plural(count, {
            one: 'You have # upcoming booking',
            other: 'You have # upcoming bookings',
          })}
          message={t`The other party is told that you have left, and can no longer reach you here.`}
        />
      )}
    </ConfirmDialog>
  );
}
