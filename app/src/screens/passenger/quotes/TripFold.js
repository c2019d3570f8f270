import { isBooking } from '@private-driver/core/lifecycle';
import { formatItalianTime } from '@private-driver/core/words/time';
import { partySummary } from '@private-driver/core/words/trip';
import { useState } from 'react';
import { View } from 'react-native';
import { StatusChip } from '../../../components/ui/Chip';
import { Icon } from '../../../components/ui/Icon';
import { RouteMap } from '../../../components/map/RouteMap';
import { Tappable } from '../../../components/ui/Tappable';
import { Text } from '../../../components/ui/Text';
import { TripFacts, TripRoute } from '../../../components/trip/TripSummary';
import { useNow } from '../../../hooks/useNow';

/** The trip in two lines, which unfold into its map and details, and how far the request has got. */
export function TripFold({ request }) {
  const now = useNow();
  const [unfolded, setUnfolded] = useState(false);
  const { recipientCount, seenCount, quoteCount } = request;

  return (
    <View className="rounded-field border border-hairline bg-sheet px-3.5 py-2.5">
      <Tappable
        aria-expanded={unfolded}
        className="flex-row items-center gap-2"
        onPress={() => setUnfolded(!unfolded)}
      >
        <View className="flex-1">
          <Text>
            {formatItalianTime(request.departAt, now)} <Text tone="muted">Italy time</Text>
          </Text>
          <Text tone="muted">{partySummary(request)}</Text>
        </View>
        <View className="items-end gap-1">
          <StatusChip status={request.status} />
          <View className="flex-row items-center gap-1">
            <Text variant="small" tone="accent">
              Details
            </Text>
            <Icon name={unfolded ? 'chevron-up' : 'chevron-down'} size={16} tone="accent" />
          </View>
        </View>
      </Tappable>
      {unfolded && (
        <View className="gap-3 py-3">
          <RouteMap trip={request} height={150} />
          <TripRoute trip={request} />
          <TripFacts trip={request} />
        </View>
      )}
      {!isBooking(request.status) && (
        <View className="mt-2 border-t border-hairline pt-2.5">
          <Text variant="small" tone="ink" numberOfLines={1} adjustsFontSizeToFit>
            {`${recipientCount} reached · ${seenCount} saw it · ${quoteCount} quoted`}
          </Text>
        </View>
      )}
    </View>
  );
}
