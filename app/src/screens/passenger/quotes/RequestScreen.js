import { Screen } from '../../../components/ui/Screen';
import { Loaded } from '../../../components/ui/States';
import { useRequestQuery } from '../../../store/tripsApi';
import { RequestDetail } from './RequestDetail';

export function RequestScreen({ route }) {
  const query = useRequestQuery(route.params.requestId);
  const request = query.currentData;

  if (!request) {
    return (
      <Screen title="Request" scroll={false}>
        <Loaded query={query} />
      </Screen>
    );
  }
  // Booking or closing starts the page afresh, from its top.
  return <RequestDetail key={`${request.id} ${request.status}`} query={query} request={request} />;
}
