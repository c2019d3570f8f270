import { t } from '@lingui/core/macro';
import { spoken } from '@private-driver/core/language';
import { DATA_CREDITS } from '@private-driver/core/places/credits';
import { Linking, View } from 'react-native';
import { MenuRow } from '../../components/ui/MenuRow';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';

export function CreditsScreen() {
  return (
    <Screen title={t`Data credits`}>
      <Text tone="muted">
        {t`Places and the map are built into the app from these open sources, so searching needs no connection and tells nobody what you type.`}
      </Text>
      <View>
        {DATA_CREDITS.map(({ name, gives, licence, url }) => (
          <MenuRow
            key={name}
            role="link"
            icon="library-outline"
            title={name}
            detail={`${spoken(gives)} · ${spoken(licence)}`}
            onPress={() => Linking.openURL(url)}
          />
        ))}
      </View>
    </Screen>
  );
}
