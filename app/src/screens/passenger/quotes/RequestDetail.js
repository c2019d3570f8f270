import { t } from '@lingui/core/macro';
import { liveQuotes, quoteBadges } from '@private-driver/core/comparison';
import { commonTerms } from '@private-driver/core/words/comparison';
import { tripRoadLine, tripTitle } from '@private-driver/core/words/trip';
import { useCallback, useMemo, useRef, useState } from 'react';
import { IconButton } from '../../../components/ui/Button';
import { QueryList } from '../../../components/ui/PagedList';
import { Screen } from '../../../components/ui/Screen';
import { columnWidth } from '../../../styles/tokens';
import { MoreDriversSheet } from '../request';
import { CompareBar } from './CompareBar';
import { ListNotes } from './ListNotes';
import { NoQuotes } from './NoQuotes';
import { QuoteRow } from './QuoteRow';
import { RequestHeader } from './RequestHeader';
import { RequestMenu } from './RequestMenu';
import { useOneLine } from './useOneLine';
import { useSteadyOrder } from './useSteadyOrder';

/** How many quotes are compared or shared when the passenger has picked none. */
const TOP = 3;

const LIST = { flexGrow: 1, gap: 10, padding: 12 };
const COLUMN = { width: '100%', maxWidth: columnWidth, alignSelf: 'center' };

/** What a row needs of the request, as one object that outlives each refetch. */
function useTrip({
  type,
  durationHours,
  departAt,
  returnAt,
  passengers,
  luggage,
  childSeats,
  route,
}) {
  return useMemo(
    () => ({ type, durationHours, departAt, returnAt, passengers, luggage, childSeats, route }),
    [type, durationHours, departAt, returnAt, passengers, luggage, childSeats, route],
  );
}

/** A switch for each quote, by its id, and the function that sets one. */
function useSwitches() {
  const [switches, setSwitches] = useState({});
  return [switches, useCallback((id, on) => setSwitches((all) => ({ ...all, [id]: on })), [])];
}

/** The live quotes in the list that are ticked, or else its first few, in the list's order. */
function shortlistOf(shown, ticks) {
  const live = liveQuotes(shown);
  const ticked = live.filter(({ id }) => ticks[id]);
  const picked = ticked.length > 0;
  return { picked, quotes: picked ? ticked : live.slice(0, TOP) };
}

export function RequestDetail({ query, request, saved, pane, onAsk }) {
  const list = useRef(null);
  const trip = useTrip(request);
  const order = useSteadyOrder(request, saved);
  const [ticks, setTick] = useSwitches();
  const [unfolded, setUnfolded] = useSwitches();
  const [sheet, setSheet] = useState(null);

  const { quotes } = request;
  const isOpen = request.status === 'open';
  const oneLine = useOneLine() && isOpen;
  const badges = quoteBadges(quotes, request);
  const common = useMemo(() => (isOpen ? commonTerms(quotes, trip) : []), [isOpen, quotes, trip]);
  const commonKeys = common.map(({ key }) => key).join();
  const shortlist = shortlistOf(order.shown, ticks);
  const offerMoreDrivers = () => setSheet('moreDrivers');
  const closeSheet = () => setSheet(null);

  function sortAgain() {
    order.arrange();
    list.current.scrollToOffset({ offset: 0 });
  }

  return (
    <Screen
      pane={pane}
      title={tripTitle(request)}
      subtitle={tripRoadLine(request)}
      scroll={false}
      actions={
        isOpen && (
          <IconButton
            icon="ellipsis-horizontal"
            label={t`More actions`}
            onPress={() => setSheet('menu')}
          />
        )
      }
      footer={
        isOpen && quotes.length > 0 ? (
          <CompareBar request={request} order={order} shortlist={shortlist} onSort={sortAgain} />
        ) : null
      }
    >
      <QueryList
        ref={list}
        query={query}
        items={order.shown}
        initialNumToRender={oneLine ? 9 : 5}
        maxToRenderPerBatch={4}
        windowSize={3}
        contentContainerStyle={[LIST, !isOpen && COLUMN]}
        header={<RequestHeader request={request} order={order} />}
        empty={
          isOpen ? (
            <NoQuotes request={request} order={order} onMoreDrivers={offerMoreDrivers} />
          ) : null
        }
        footer={
          isOpen && quotes.length > 0 ? (
            <ListNotes sort={order.view.sort} common={common} onMoreDrivers={offerMoreDrivers} />
          ) : null
        }
        renderItem={(quote) => (
          <QuoteRow
            quote={quote}
            trip={trip}
            commonKeys={commonKeys}
            oneLine={oneLine}
            isOpen={isOpen}
            onHold={request.onHold && quote.status === 'booked'}
            isNew={order.isNew(quote)}
            lowestPrice={badges.lowestPrice.includes(quote.id)}
            bestRated={badges.bestRated.includes(quote.id)}
            ticked={shortlist.picked && shortlist.quotes.includes(quote)}
            unfolded={unfolded[quote.id] ?? (isOpen && quotes.length === 1)}
            onTick={setTick}
            onUnfold={setUnfolded}
            onAsk={onAsk}
          />
        )}
      />
      {sheet === 'menu' && (
        <RequestMenu request={request} shortlist={shortlist} onClose={closeSheet} />
      )}
      {sheet === 'moreDrivers' && <MoreDriversSheet request={request} onClose={closeSheet} />}
    </Screen>
  );
}
