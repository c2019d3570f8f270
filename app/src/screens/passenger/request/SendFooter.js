import { plural, t } from '@lingui/core/macro';
import { formatList } from '@private-driver/core/language';
import { formatPhone } from '@private-driver/core/phone';
import { childSeatsLine } from '@private-driver/core/words/trip';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Failure } from '../../../components/ui/Callout';
import { Text } from '../../../components/ui/Text';
import { areaTitle } from './areaWords';

function extrasOf({ guestName, guestPhone, childSeats, travelNumber, note }) {
  const guest = guestName.trim() || formatPhone(guestPhone);
  return [guest && t`Guest: ${guest}`, childSeats && childSeatsLine(childSeats), travelNumber, note]
    .map((extra) => extra && extra.trim().replace(/\s+/g, ' '))
    .filter(Boolean)
    .join(' · ');
}

/** Send, under whom the request goes to and what is easily overlooked in it, however far the page has scrolled. */
export function SendFooter({ chosen, summary, sender }) {
  const count = chosen.recipients ? chosen.reach?.drivers : 0;
  const names =
    chosen.drivers?.map(({ displayName }) => displayName) ?? chosen.areas.map(areaTitle);
  const extras = extrasOf(summary);

  return (
    <>
      <Failure error={sender.error} />
      <View role="status">
        {count !== undefined && (
          <Text className="text-center">
            {count
              ? plural(count, {
                  one: '# driver will receive it',
                  other: '# drivers will receive it',
                })
              : t`No driver would receive it`}
          </Text>
        )}
        <Text variant="small" numberOfLines={2} className="text-center">
          {formatList(names)}
        </Text>
        {Boolean(extras) && (
          <Text variant="small" tone="ink" numberOfLines={2} className="text-center">
            {extras}
          </Text>
        )}
      </View>
      <Button
        label={t`Send`}
        icon="paper-plane"
        busy={sender.sending}
        disabled={count === 0}
        onPress={sender.send}
      />
    </>
  );
}
