import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { IconButton } from '../components/ui/Button';
import { Icon } from '../components/ui/Icon';
import { IntoNoticeSlot } from '../components/ui/NoticeSlot';
import { Tappable } from '../components/ui/Tappable';
import { Text } from '../components/ui/Text';
import { useNotice } from './useNotice';

/** The latest notice, for a few seconds. */
export function NoticeBanner() {
  const { notice, open, dismiss } = useNotice();
  if (!notice) return null;

  return (
    <IntoNoticeSlot>
      <View
        role="alert"
        className="w-full max-w-column flex-row items-center self-center rounded-field border border-accent bg-control"
      >
        <Tappable className="flex-1 flex-row items-center gap-2.5 px-3 py-2" onPress={open}>
          <Icon name={notice.icon} tone="accent" />
          <View className="flex-1">
            <Text numberOfLines={1}>{notice.title}</Text>
            <Text variant="small" numberOfLines={1}>
              {notice.body}
            </Text>
          </View>
        </Tappable>
        <IconButton icon="close" label={t`Dismiss`} tone="muted" onPress={dismiss} />
      </View>
    </IntoNoticeSlot>
  );
}
