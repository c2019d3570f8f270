import { View } from 'react-native';
import { Body, Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { BackButton } from '../../components/ui/TopBar';

/** The frame of the sign-in screens: a way back, a hero line, and the form. */
export function EntranceFrame({ title, lead, back = <BackButton />, footer, children }) {
  return (
    <Screen scroll={false} footer={footer}>
      <View className="flex-row px-2 pt-1.5">{back}</View>
      <Body>
        <View className="gap-2">
          <Text variant="hero" role="heading" aria-level={1}>
            {title}
          </Text>
          <Text tone="muted">{lead}</Text>
        </View>
        {children}
      </Body>
    </Screen>
  );
}
