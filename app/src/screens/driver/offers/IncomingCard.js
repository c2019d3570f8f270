import { formatPrice } from '@private-driver/core/money';
import { counted } from '@private-driver/core/trip';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Chip, StatusChip } from '../../../components/ui/Chip';
import { Fact } from '../../../components/ui/Fact';
import { Text } from '../../../components/ui/Text';
import { TripFacts, TripRoute } from '../../../components/trip/TripSummary';
import { isStranded, offerStatus } from './offerLabels';

function Remark({ offer }) {
  if (offer.stage === 'closed') return <Text tone="muted">{offer.closedReason}</Text>;
  if (offer.stage === 'accepted') return <Text tone="accent">Confirm to get the job</Text>;
  if (!isStranded(offer)) return null;
  return (
    <Fact icon="alert-circle" tone="danger">
      The passenger is no longer available
    </Fact>
  );
}

export const IncomingCard = memo(function IncomingCard({ offer }) {
  const navigation = useNavigation();
  const { stage, quote, unreadMessages } = offer;
  const unseen = stage === 'open' && !offer.seenAt && !quote;

  return (
    <Card
      chosen={unseen || stage === 'accepted'}
      onPress={() => navigation.navigate('Offer', { requestId: offer.id })}
    >
      <View className="flex-row flex-wrap items-center gap-2">
        {unseen ? <Chip label="New" icon="ellipse" /> : <StatusChip status={offerStatus(offer)} />}
        {unreadMessages > 0 && (
          <Chip tone="info" icon="chatbubble" label={counted(unreadMessages, 'new message')} />
        )}
        {quote && stage !== 'open' && (
          <Text
            variant="heading"
            tone={stage === 'closed' ? 'muted' : 'accent'}
            className="ml-auto"
          >
            {formatPrice(quote.priceCents)}
          </Text>
        )}
      </View>
      <TripRoute brief trip={offer} />
      <TripFacts brief trip={offer} />
      <Remark offer={offer} />
    </Card>
  );
});
