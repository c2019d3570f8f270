import { t } from '@lingui/core/macro';
import { Linking, View } from 'react-native';
import { Button } from '../ui/Button';

/** Call, E-mail and Chat, each only when it is possible. */
export function ContactButtons({ phone, email, onChat, unread = 0 }) {
  // A device with no phone or mail app refuses the link; the screen shows the details as text too.
  const open = (url) => () => Linking.openURL(url).catch(() => {});
  const buttons = [
    phone && { label: t`Call`, icon: 'call-outline', onPress: open(`tel:${phone}`) },
    email && {
      label: t`E-mail`,
      icon: 'mail-outline',
      onPress: open(`mailto:${encodeURIComponent(email).replace('%40', '@')}`),
    },
    onChat && { label: chatLabel(unread), icon: 'chatbubble-outline', onPress: onChat },
  ].filter(Boolean);

  return (
    <View className="flex-row flex-wrap gap-2">
      {buttons.map((button) => (
        <Button key={button.icon} compact variant="neutral" className="grow" {...button} />
      ))}
    </View>
  );
}

export const chatLabel = (unread) => (unread ? t`Chat (${unread})` : t`Chat`);
