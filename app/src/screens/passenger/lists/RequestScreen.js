import { Panes } from '../../../components/ui/Panes';
import { useWide } from '../../../styles/useWide';
import { RequestPage } from '../quotes';
import { RequestList } from './RequestList';

/** One request, with My Requests beside it in a wide window. */
export function RequestScreen({ navigation, route }) {
  const { requestId } = route.params;
  const wide = useWide();
  const open = (id) => navigation.setParams({ requestId: id });
  return (
    <Panes side={wide && <RequestList beside openId={requestId} onOpen={open} />}>
      <RequestPage key={requestId} requestId={requestId} pane={wide} />
    </Panes>
  );
}
