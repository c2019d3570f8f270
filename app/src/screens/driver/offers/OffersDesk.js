import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { ConfirmDialog } from '../../../components/ui/Dialog';
import { Panes } from '../../../components/ui/Panes';
import { EmptyState } from '../../../components/ui/States';
import { MyOffers } from './MyOffers';
import { OfferPanel } from './OfferPanel';

/** For a wide window: the list beside the open offer, which is the route's `requestId`. */
export function OffersDesk({ requestId }) {
  const navigation = useNavigation();
  const [hasUnsent, setHasUnsent] = useState(false);
  const [wantedId, setWantedId] = useState(null);

  const open = useCallback(
    (id) => {
      if (hasUnsent && id !== requestId) setWantedId(id);
      else navigation.setParams({ requestId: id });
    },
    [hasUnsent, requestId, navigation],
  );

  return (
    <Panes side={<MyOffers openId={requestId ?? null} onOpen={open} />}>
      {requestId ? (
        <OfferPanel pane requestId={requestId} onUnsent={setHasUnsent} />
      ) : (
        <EmptyState
          icon="pricetag-outline"
          title={t`Choose a request`}
          message={t`Its trip and your price open here. Enter sends the quote, and then opens the next request.`}
        />
      )}
      {wantedId && (
        <ConfirmDialog
          danger
          title={t`Discard your changes?`}
          message={t`What you typed here has not been saved.`}
          confirmLabel={t`Discard`}
          cancelLabel={t`Keep editing`}
          onConfirm={() => navigation.setParams({ requestId: wantedId })}
          onClose={() => setWantedId(null)}
        />
      )}
    </Panes>
  );
}
