import { Button } from '../../../components/ui/Button';
import { chatLabel } from '../../../components/person/ContactButtons';
import { Screen } from '../../../components/ui/Screen';
import { Loaded } from '../../../components/ui/States';
import { useOwnDriverQuery } from '../../../store/ownDriverApi';
import { useOfferQuery } from '../../../store/tripsApi';
import { AcceptedOffer } from './AcceptedOffer';
import { BookedOffer } from './BookedOffer';
import { ClosedOffer } from './ClosedOffer';
import { QuoteEditor } from './QuoteEditor';

const VIEWS = {
  open: QuoteEditor,
  quoted: QuoteEditor,
  accepted: AcceptedOffer,
  booked: BookedOffer,
  closed: ClosedOffer,
};
const KINDS = { private: 'Private passenger', professional: 'Professional' };

export function OfferScreen({ navigation, route: { params } }) {
  const { requestId } = params;
  const query = useOfferQuery(requestId);
  const ownDriver = useOwnDriverQuery();
  const offer = query.currentData;
  const Stage = VIEWS[offer?.stage];
  const openChat = () => navigation.navigate('Chat', { requestId, driverId: offer.quote.driverId });

  return (
    <Screen
      scroll={false}
      title={offer?.passenger.displayName ?? 'Request'}
      subtitle={KINDS[offer?.passenger.kind]}
      actions={
        // A booking has Chat among its contacts.
        offer?.quote &&
        offer.stage !== 'booked' && (
          <Button
            compact
            variant={offer.unreadMessages ? 'secondary' : 'neutral'}
            icon="chatbubble-outline"
            label={chatLabel(offer.unreadMessages)}
            className="mr-2"
            onPress={openChat}
          />
        )
      }
    >
      <Loaded query={offer ? ownDriver : query}>
        {(driver) => (
          <Stage
            // The editor starts afresh from each version that the server holds.
            key={`${requestId} ${offer.quote?.version} ${offer.stage}`}
            offer={offer}
            driver={driver}
            onChat={openChat}
          />
        )}
      </Loaded>
    </Screen>
  );
}
