import { t } from '@lingui/core/macro';
import { tripTitle } from '@private-driver/core/words/trip';
import { Screen } from '../../../components/ui/Screen';
import { EmptyState, Loaded } from '../../../components/ui/States';
import { useRequestQuery } from '../../../store/tripsApi';

/** The frame of a screen about a booking. A link can lead here before there is one. */
export function BookingScreen({ title, requestId, children }) {
  const query = useRequestQuery(requestId);
  return (
    <Screen
      scroll={false}
      title={title}
      subtitle={query.currentData && tripTitle(query.currentData)}
    >
      <Loaded query={query}>
        {(request) =>
          request.bookedQuoteId ? (
            children(request, query.refetch)
          ) : (
            <EmptyState icon="receipt-outline" title={t`This request is not booked`} />
          )
        }
      </Loaded>
    </Screen>
  );
}
