import { View } from 'react-native';
import { Icon, IconTile } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** A hairline row that leads somewhere. */
export function MenuRow({ icon, title, detail, tone = 'accent', trailing, ...props }) {
  return (
    <Tappable className="flex-row items-center gap-3 border-b border-hairline py-3" {...props}>
      <IconTile name={icon} tone={tone} />
      <View className="flex-1">
        <Text variant="strong" tone={tone === 'danger' ? 'danger' : 'ink'}>
          {title}
        </Text>
        {Boolean(detail) && <Text variant="small">{detail}</Text>}
      </View>
      {trailing}
      <Icon name="chevron-forward" size={18} tone="hint" />
    </Tappable>
  );
}
