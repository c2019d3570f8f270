import { View } from 'react-native';
import { useConnection } from '../../hooks/useConnection';
import { TINTS } from '../../styles/tones';
import { classes } from '../../utils/classes';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = {
  info: 'information-circle',
  muted: 'information-circle',
  accent: 'alert-circle',
  success: 'checkmark-circle',
  danger: 'alert-circle',
};

/** A tinted message. Its children, such as a button, go under the text. */
export function Callout({ tone = 'info', icon = ICONS[tone], title, message, children, ...props }) {
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={classes('gap-3 rounded-field p-3.5', TINTS[tone])}
      {...props}
    >
      <View className="flex-row gap-2.5">
        <Icon name={icon} tone={tone} />
        <View className="flex-1 gap-0.5">
          {Boolean(title) && <Text variant="strong">{title}</Text>}
          {Boolean(message) && <Text>{message}</Text>}
        </View>
      </View>
      {children}
    </View>
  );
}

/** The server's message for a failed call. "You are offline" goes when the connection is back. */
export function Failure({ error }) {
  const { online } = useConnection();
  if (!error || (error.code === 'offline' && online)) return null;
  return <Callout tone="danger" message={error.message} />;
}
