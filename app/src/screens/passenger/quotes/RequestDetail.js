import {
  liveQuotes,
  MAX_COMPARED,
  MIN_COMPARED,
  quoteBadges,
} from '@private-driver/core/comparison';
import { tripTitle } from '@private-driver/core/words/trip';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import { IconButton } from '../../../components/ui/Button';
import { QueryList } from '../../../components/ui/PagedList';
import { Screen } from '../../../components/ui/Screen';
import { AcceptDialog } from './AcceptDialog';
import { CompareBar } from './CompareBar';
import { NoQuotes } from './NoQuotes';
import { QuoteCard } from './QuoteCard';
import { RequestHeader } from './RequestHeader';
import { RequestMenu } from './RequestMenu';
import { selectionParam } from './selection';
import { useSteadyOrder } from './useSteadyOrder';

/** How many quotes are compared or shared when the passenger has picked none. */
const TOP = 3;

/** What a card needs of the request, as one object that outlives each refetch. */
function useTrip({ type, durationHours, departAt, passengers, luggage, childSeats }) {
  return useMemo(
    () => ({ type, durationHours, departAt, passengers, luggage, childSeats }),
    [type, durationHours, departAt, passengers, luggage, childSeats],
  );
}

export function RequestDetail({ query, request }) {
  const navigation = useNavigation();
  const list = useRef(null);
  const trip = useTrip(request);
  const order = useSteadyOrder(request);
  const [pickedIds, setPickedIds] = useState([]);
  const [accepting, setAccepting] = useState(null);
  const [menuOpen, setMenuOpen] = useState(false);

  const isOpen = request.status === 'open';
  const badges = quoteBadges(request.quotes, request);
  const picked = liveQuotes(pickedIds.map((id) => request.quotes.find((one) => one.id === id)));
  const shortlist = picked.length > 0 ? picked : liveQuotes(order.ranked).slice(0, TOP);

  const togglePick = useCallback(
    (id) => setPickedIds((ids) => (ids.includes(id) ? ids.filter((x) => x !== id) : [...ids, id])),
    [],
  );

  function sortAgain() {
    order.arrange();
    list.current.scrollToOffset({ offset: 0 });
  }

  return (
    <Screen
      title={tripTitle(request)}
      scroll={false}
      actions={
        isOpen && (
          <IconButton
            icon="ellipsis-horizontal"
            label="More actions"
            onPress={() => setMenuOpen(true)}
          />
        )
      }
      footer={
        isOpen && request.quotes.length > 0 ? (
          <CompareBar
            quotes={request.quotes}
            order={order}
            count={shortlist.length}
            picked={picked.length > 0}
            ready={shortlist.length >= MIN_COMPARED && shortlist.length <= MAX_COMPARED}
            onSort={sortAgain}
            onCompare={() =>
              navigation.navigate('Compare', {
                requestId: request.id,
                quotes: selectionParam(shortlist),
              })
            }
          />
        ) : null
      }
    >
      <QueryList
        ref={list}
        query={query}
        items={order.shown}
        initialNumToRender={3}
        maxToRenderPerBatch={3}
        windowSize={5}
        header={<RequestHeader request={request} order={order} />}
        empty={isOpen ? <NoQuotes request={request} order={order} /> : null}
        renderItem={(quote) => (
          <QuoteCard
            quote={quote}
            trip={trip}
            round={order.round}
            isOpen={isOpen}
            isNew={order.isNew(quote)}
            lowestPrice={badges.lowestPrice.includes(quote.id)}
            bestRated={badges.bestRated.includes(quote.id)}
            picked={picked.includes(quote)}
            onPick={togglePick}
            onAccept={setAccepting}
          />
        )}
      />
      {accepting && (
        <AcceptDialog request={request} seen={accepting} onClose={() => setAccepting(null)} />
      )}
      {menuOpen && (
        <RequestMenu request={request} shortlist={shortlist} onClose={() => setMenuOpen(false)} />
      )}
    </Screen>
  );
}
