import { t } from '@lingui/core/macro';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { DiscardDialog } from '../../../components/ui/DiscardGuard';
import { Panes } from '../../../components/ui/Panes';
import { EmptyState } from '../../../components/ui/States';
import { useWide } from '../../../styles/useWide';
import { laterScreen } from '../../later';
import { MyOffers } from './MyOffers';

const OfferPanel = laterScreen('OfferPanel');

function NothingOpen() {
  return (
    <EmptyState
      icon="pricetag-outline"
      title={t`Choose a request`}
      message={t`Its trip and your price open here. Enter sends the quote, and then opens the next request.`}
    />
  );
}

/**
 * The list and the open offer, which is the route's `requestId`: side by side in a wide window, and
 * otherwise one of them. What is typed survives a change between the two, as when a tablet turns.
 */
export function OffersDesk({ requestId, isTab = false }) {
  const navigation = useNavigation();
  const wide = useWide();
  const [hasUnsent, setHasUnsent] = useState(false);
  const [wanted, setWanted] = useState(null);
  // Reading an offer marks its news as seen, so none stays open behind another tab for nothing.
  const isOpen = (useIsFocused() || !isTab || hasUnsent) && Boolean(requestId);

  const open = useCallback(
    (id) => {
      const params = { requestId: id };
      if (!wide && !requestId) navigation.navigate('Offer', params);
      else if (hasUnsent && id !== requestId) setWanted(params);
      else navigation.setParams(params);
    },
    [wide, hasUnsent, requestId, navigation],
  );
  const list = <MyOffers openId={wide ? (requestId ?? null) : undefined} onOpen={open} />;

  return (
    <>
      <Panes side={(wide || !requestId) && list}>
        {isOpen ? (
          <OfferPanel
            pane={wide}
            requestId={requestId}
            onUnsent={setHasUnsent}
            onClose={isTab && !wide ? () => open(undefined) : undefined}
          />
        ) : (
          wide && <NothingOpen />
        )}
      </Panes>
      {wanted && (
        <DiscardDialog
          onDiscard={() => navigation.setParams(wanted)}
          onClose={() => setWanted(null)}
        />
      )}
    </>
  );
}
