import { plural, t } from '@lingui/core/macro';
import { formatList } from '@private-driver/core/language';
import { Button } from '../../../components/ui/Button';
import { Failure } from '../../../components/ui/Callout';
import { Text } from '../../../components/ui/Text';
import { View } from 'react-native';
import { areaTitle } from './areaWords';

/** Send, under whom the request goes to and whom it is for, however far the page has scrolled. */
export function SendFooter({ chosen, summary, sender }) {
  const count = chosen.recipients ? chosen.reach?.drivers : 0;
  const names =
    chosen.drivers?.map(({ displayName }) => displayName) ?? chosen.areas.map(areaTitle);
  const guest = summary.guestName.trim();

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
          {[guest && t`Guest: ${guest}`, formatList(names)].filter(Boolean).join(' · ')}
        </Text>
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
