import { t } from '@lingui/core/macro';
import { formatNumber } from '@private-driver/core/language';
import { View } from 'react-native';
import { Chip } from '../../../components/ui/Chip';
import { useNow } from '../../../hooks/useNow';
import { countdown } from './offerLabels';

function baseLine(kmFromBase) {
  const km = formatNumber(Math.round(kmFromBase));
  return kmFromBase < 1 ? t`At your base` : t`${km} km from base`;
}

/** How soon a live offer leaves and how far it is from base. */
export function OfferTags({ offer }) {
  const now = useNow();
  if (offer.stage === 'closed') return null;
  const soon = countdown(offer.departAt, now);
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {soon && <Chip icon="time" {...soon} />}
      {Number.isFinite(offer.kmFromBase) && (
        <Chip tone="muted" icon="home" label={baseLine(offer.kmFromBase)} />
      )}
    </View>
  );
}
