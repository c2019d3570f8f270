import { t } from '@lingui/core/macro';
import { actionsOf } from '@private-driver/core/lifecycle';
import { formatPrice } from '@private-driver/core/money';
import { memo } from 'react';
import { View } from 'react-native';
import { TripFacts } from '../../../components/trip/TripFacts';
import { TripRoute } from '../../../components/trip/TripRoute';
import { Card } from '../../../components/ui/Card';
import { Chip, StatusChip } from '../../../components/ui/Chip';
import { Text } from '../../../components/ui/Text';
import { offerStatus } from './offerLabels';
import { OfferTags } from './OfferTags';
import { Remarks } from './Remarks';
import { SkipButton, SkippedNote } from './Skipping';

/** Beside an editor `isOpen` decides the gold edge. Otherwise it marks what waits for the driver. */
export const IncomingCard = memo(function IncomingCard({ offer, isOpen, onOpen, onSkipped }) {
  const { stage, quote } = offer;
  const can = actionsOf('driver', offer);
  if (can.unskip) return <SkippedNote offer={offer} />;
  const unseen = stage === 'open' && !offer.seenAt && !quote;

  return (
    <View>
      <Card
        chosen={isOpen ?? (unseen || stage === 'accepted')}
        aria-current={isOpen}
        onPress={() => onOpen(offer.id)}
      >
        <View className="flex-row flex-wrap items-center gap-1.5">
          {unseen ? (
            <Chip label={t({ message: 'New', context: 'offers' })} icon="ellipse" />
          ) : (
            <StatusChip status={offerStatus(offer)} />
          )}
          {Boolean(offer.note) && <Chip tone="info" icon="document-text" label={t`Note`} />}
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
        <View className="gap-1.5">
          <TripRoute brief trip={offer} />
          <TripFacts trip={offer} />
        </View>
        <OfferTags offer={offer} />
        <Remarks offer={offer} />
      </Card>
      {/* It lies over the card, since a button cannot hold another. */}
      {can.skip && (
        <SkipButton offer={offer} className="absolute right-1 top-1.5" onSkipped={onSkipped} />
      )}
    </View>
  );
});
