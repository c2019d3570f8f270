import { t } from '@lingui/core/macro';
import { partySummary } from '@private-driver/core/words/trip';
import { useState } from 'react';
import { View } from 'react-native';
import { RouteMap } from '../../../components/map/RouteMap';
import { RequestStatus } from '../../../components/trip/RequestStatus';
import { TripSummary } from '../../../components/trip/TripSummary';
import { TripTimes } from '../../../components/trip/TripTimes';
import { Icon } from '../../../components/ui/Icon';
import { Tappable } from '../../../components/ui/Tappable';
import { Text } from '../../../components/ui/Text';
import { classes } from '../../../utils/classes';

/** The trip in a few lines, which unfold into its map and details, and how far the request has got. */
export function TripFold({ request, className }) {
  const [unfolded, setUnfolded] = useState(false);
  const { recipientCount, seenCount, quoteCount, guestName, travelNumber } = request;
  const who = [guestName && t`For ${guestName}`, partySummary(request), travelNumber];

  return (
    <View className={classes('rounded-field border border-hairline bg-sheet px-3 py-2', className)}>
      <Tappable
        aria-expanded={unfolded}
        className="flex-row gap-2"
        onPress={() => setUnfolded(!unfolded)}
      >
        <View className="flex-1">
          <TripTimes dated trip={request} />
          <Text variant="small" tone="ink">
            {who.filter(Boolean).join(' · ')}
          </Text>
          {!request.bookedQuoteId && (
            <Text variant="small">
              {t`${recipientCount} reached · ${seenCount} saw it · ${quoteCount} quoted`}
            </Text>
          )}
        </View>
        <View className="items-end justify-between gap-1">
          <RequestStatus request={request} />
          <View className="flex-row items-center gap-1">
            <Text variant="small" tone="accent">
              {t`Details`}
            </Text>
            <Icon name={unfolded ? 'chevron-up' : 'chevron-down'} size={16} tone="accent" />
          </View>
        </View>
      </Tappable>
      {unfolded && (
        <View className="gap-3 pb-1 pt-3">
          <RouteMap trip={request} height={150} />
          <TripSummary trip={request} />
        </View>
      )}
    </View>
  );
}
