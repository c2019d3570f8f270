import { View } from 'react-native';
import { HasNoticeSlot } from './NoticeSlot';

/**
 * For a wide window: a list or a form at the `side`, and what it opens or shows. Either may be left
 * out, and the other then fills the window and keeps its state.
 */
export function Panes({ side, children }) {
  return (
    <View className="flex-1 flex-row">
      {side && (
        <View className={children ? 'w-[26rem] border-r border-hairline' : 'flex-1'}>{side}</View>
      )}
      {children && (
        <View className="flex-1">
          <HasNoticeSlot value={!side}>{children}</HasNoticeSlot>
        </View>
      )}
    </View>
  );
}
