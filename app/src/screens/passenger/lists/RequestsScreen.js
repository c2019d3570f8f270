import { t } from '@lingui/core/macro';
import { useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { Panes } from '../../../components/ui/Panes';
import { EmptyState } from '../../../components/ui/States';
import { useWide } from '../../../styles/useWide';
import { RequestPage } from '../quotes';
import { RequestList } from './RequestList';
import { useRequestList } from './useRequestList';

/** Opens the next trip when there is one, so that the pane does not start empty. */
function NothingOpen({ onOpen }) {
  const nextId = useRequestList('upcoming').items?.[0]?.id;
  useEffect(() => {
    if (nextId) onOpen(nextId);
  }, [nextId, onOpen]);
  return <EmptyState icon="pricetags-outline" title={t`Open a request to see its quotes`} />;
}

/** My Requests, with the open one beside it in a wide window. */
export function RequestsScreen({ navigation, route }) {
  const wide = useWide();
  // Reading a request marks its quotes as seen, so none stays open behind another tab.
  const isChosenTab = useNavigationState(({ routes, index }) => routes[index].key === route.key);
  const openId = route.params?.open;
  const open = (requestId) =>
    wide
      ? navigation.setParams({ open: requestId })
      : navigation.navigate('Request', { requestId });

  return (
    <Panes side={<RequestList beside={wide} openId={wide && openId} onOpen={open} />}>
      {wide &&
        isChosenTab &&
        (openId ? (
          <RequestPage pane key={openId} requestId={openId} />
        ) : (
          <NothingOpen onOpen={open} />
        ))}
    </Panes>
  );
}
