import { t } from '@lingui/core/macro';
import { actionsOf } from '@private-driver/core/lifecycle';
import { formatPrice } from '@private-driver/core/money';
import { tripTitle } from '@private-driver/core/words/trip';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { chatLabel } from '../../../components/person/ContactButtons';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { Screen } from '../../../components/ui/Screen';
import { Loaded } from '../../../components/ui/States';
import { BackButton, TopBar } from '../../../components/ui/TopBar';
import { useOwnDriverQuery } from '../../../store/ownDriverApi';
import { useOfferQuery } from '../../../store/tripsApi';
import { OfferStage } from './OfferStage';
import { SkipButton, SkippedNote } from './Skipping';
import { KEPT_BY_EVENTS, useNextOffer } from './useNextOffer';

/** What became of the request before this one: a `quote`, or else a skip that can be undone. */
function LastAnswer({ answer: { offer, quote }, onUndone }) {
  const price = quote && formatPrice(quote.priceCents);
  const trip = tripTitle(offer);
  return (
    <View className="px-5 pt-2">
      {quote ? (
        <Callout tone="success" role="status" message={t`Sent ${price} for ${trip}`} />
      ) : (
        <SkippedNote offer={offer} onUndone={onUndone} />
      )}
    </View>
  );
}

function BarAction({ offer, onChat, onSkipped }) {
  // A booking has Chat among its contacts.
  if (offer.quote && offer.stage !== 'booked') {
    return (
      <Button
        compact
        variant={offer.unreadMessages ? 'secondary' : 'neutral'}
        icon="chatbubble-outline"
        label={chatLabel(offer.unreadMessages)}
        className="mr-2"
        onPress={onChat}
      />
    );
  }
  return actionsOf('driver', offer).skip && <SkipButton offer={offer} onSkipped={onSkipped} />;
}

/** One offer after another, as a screen or as the `pane` beside the list. In a tab, Back is `onClose`. */
export function OfferPanel({ requestId, pane, onUnsent, onClose }) {
  const navigation = useNavigation();
  const query = useOfferQuery(requestId);
  const ownDriver = useOwnDriverQuery(undefined, KEPT_BY_EVENTS);
  const offer = query.currentData;
  const [answer, setAnswer] = useState(null);
  const nextId = useNextOffer(offer, answer?.offer.id);

  const open = (id) => navigation.setParams({ requestId: id });
  const openChat = () => navigation.navigate('Chat', { requestId, driverId: offer.quote.driverId });
  function goOn(quote) {
    if (!nextId) return;
    setAnswer({ offer, quote, shownOn: nextId });
    open(nextId);
  }
  function undone({ id }) {
    setAnswer(null);
    open(id);
  }

  const hasOwnBar = pane || Boolean(onClose);
  const kinds = { private: t`Private passenger`, professional: t`Professional` };
  const bar = {
    title: offer?.passenger.displayName ?? t`Request`,
    subtitle: kinds[offer?.passenger.kind],
    actions: offer && <BarAction offer={offer} onChat={openChat} onSkipped={() => goOn()} />,
  };

  return (
    <Screen scroll={false} pane={pane} {...(!hasOwnBar && bar)}>
      {hasOwnBar && (
        <View className="flex-row items-center">
          {onClose && <BackButton className="ml-2" onPress={onClose} />}
          <View className="flex-1">
            <TopBar hasBack={false} {...bar} />
          </View>
        </View>
      )}
      {answer?.shownOn === requestId && offer?.stage === 'open' && (
        <LastAnswer answer={answer} onUndone={undone} />
      )}
      <Loaded query={offer ? ownDriver : query}>
        {(driver) => (
          <OfferStage
            key={requestId}
            offer={offer}
            driver={driver}
            reload={query.refetch}
            onChat={openChat}
            onSent={(quote, goesOn) => goesOn && goOn(quote)}
            onNext={nextId && (() => open(nextId))}
            onUnsent={onUnsent}
          />
        )}
      </Loaded>
    </Screen>
  );
}
