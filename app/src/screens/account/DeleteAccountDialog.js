import { counted } from '@private-driver/core/trip';
import { Callout } from '../../components/ui/Callout';
import { ConfirmDialog } from '../../components/ui/Dialog';
import { useActivityQuery, useDeleteMeMutation } from '../../store/accountApi';

export function DeleteAccountDialog({ user, onClose }) {
  const { data: activity } = useActivityQuery(undefined, { skip: user.role === 'admin' });
  const [deleteMe] = useDeleteMeMutation();

  return (
    <ConfirmDialog
      danger
      title="Delete your account?"
      message="Your profile, files, favourites and contact details are erased for good. Quotes and bookings stay, under “Deleted user”."
      confirmLabel="Delete for good"
      cancelLabel="Keep my account"
      onConfirm={() => deleteMe().unwrap()}
      onClose={onClose}
    >
      {activity?.upcomingBookings > 0 && (
        <Callout
          tone="accent"
          title={`You have ${counted(activity.upcomingBookings, 'upcoming booking')}`}
          message="The other party is told that you have left, and can no longer reach you here."
        />
      )}
    </ConfirmDialog>
  );
}
