import { shortlistText } from '@private-driver/core/comparison';
import { counted } from '@private-driver/core/trip';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { ConfirmDialog } from '../../../components/ui/Dialog';
import { MenuRow } from '../../../components/ui/MenuRow';
import { Sheet } from '../../../components/ui/Sheet';
import { useShare } from '../../../hooks/useShare';
import { useCancelRequestMutation } from '../../../store/tripsApi';
import { useNextTrips } from './useNextTrips';

/** What else can be done with an open request. */
export function RequestMenu({ request, shortlist, onClose }) {
  const { share, copied } = useShare();
  const nextTrips = useNextTrips(request);
  const [cancelRequest] = useCancelRequestMutation();
  const [cancelling, setCancelling] = useState(false);

  if (cancelling) {
    return (
      <ConfirmDialog
        danger
        title="Cancel this request?"
        message="Every quote ends, accepted ones too. To change the trip, repeat it afterwards."
        confirmLabel="Yes, cancel it"
        cancelLabel="Keep it open"
        onConfirm={() => cancelRequest({ requestId: request.id }).unwrap()}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet title="This request" onClose={onClose}>
      <ScrollView className="grow-0" contentContainerClassName="px-5 pb-5">
        {shortlist.length > 0 && (
          <MenuRow
            icon="share-outline"
            title="Share shortlist"
            detail={
              copied ? 'Copied to the clipboard' : `${counted(shortlist.length, 'quote')} as text`
            }
            onPress={() => share(shortlistText(shortlist, request))}
          />
        )}
        {nextTrips.map(({ onPress, ...row }) => (
          <MenuRow
            key={row.title}
            {...row}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
        <MenuRow
          icon="close-circle-outline"
          tone="danger"
          title="Cancel request"
          onPress={() => setCancelling(true)}
        />
      </ScrollView>
    </Sheet>
  );
}
