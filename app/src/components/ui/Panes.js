import { View } from 'react-native';
import { HasNoticeSlot } from './NoticeSlot';

/** For a wide window: a list or a form on the left, and what it opens or shows on the right. */
export function Panes({ side, children }) {
  return (
    <View className="flex-1 flex-row">
      <View className="w-[26rem] border-r border-hairline">{side}</View>
      <View className="flex-1">
        <HasNoticeSlot value={false}>{children}</HasNoticeSlot>
      </View>
    </View>
  );
}
