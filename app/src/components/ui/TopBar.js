import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { IconButton } from './Button';
import { Text } from './Text';

export function BackButton(props) {
  const navigation = useNavigation();
  return <IconButton icon="arrow-back" label={t`Back`} onPress={navigation.goBack} {...props} />;
}

/** A tab's own screen has a large title and no way back. */
export function TopBar({ title, subtitle, actions, isTab = false, hasBack = !isTab }) {
  return (
    <View className="min-h-14 flex-row items-center gap-1 border-b border-hairline px-2 py-1.5">
      {hasBack && <BackButton />}
      <View className={hasBack ? 'flex-1 pr-2' : 'flex-1 px-2 py-1'}>
        <Text variant={isTab ? 'title' : 'heading'} role="heading" aria-level={1} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="small" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}
