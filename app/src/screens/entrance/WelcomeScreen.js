import { t } from '@lingui/core/macro';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { Image, View } from 'react-native';
import { useDispatch } from 'react-redux';
import mark from '../../../assets/mark.png';
import { LanguageChoice } from '../../components/person/LanguageChoice';
import { Button } from '../../components/ui/Button';
import { Chip } from '../../components/ui/Chip';
import { Fact } from '../../components/ui/Fact';
import { Gradient } from '../../components/ui/Gradient';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useServerInfoQuery } from '../../store/accountApi';
import { codeDropped, linkDropped } from '../../store/entrance';
import { useNarrow } from '../../styles/useNarrow';
import { Farewell } from './Farewell';

export function WelcomeScreen({ navigation }) {
  const dispatch = useDispatch();
  const { data: server } = useServerInfoQuery();
  const markSize = useNarrow() ? 48 : 84;

  // Whoever comes back here has given up, and the next to sign in may be someone else.
  useFocusEffect(
    useCallback(() => {
      dispatch(linkDropped());
      dispatch(codeDropped());
    }, [dispatch]),
  );

  return (
    <View className="flex-1">
      <Gradient name="page" />
      <Screen>
        <View className="-my-3 items-end">
          <LanguageChoice />
        </View>
        <Farewell />
        <View className="grow items-center justify-center gap-3">
          <View className="rounded-full border border-edge bg-card p-4 min-[360px]:mb-3 min-[360px]:p-6">
            <Image source={mark} aria-hidden style={{ width: markSize, height: markSize }} />
          </View>
          <Text variant="hero" role="heading" aria-level={1} className="text-center">
            Private Driver
          </Text>
          <Text variant="strong" tone="muted" className="max-w-xs text-center">
            {t`Describe your trip in Italy. Licensed chauffeurs answer with their price.`}
          </Text>
          {server?.demo && <Chip tone="info" label={t`Demo with simulated drivers`} />}
          <View className="mt-2 max-w-full gap-3 min-[360px]:mt-5">
            <Fact icon="flash" tone="accent">
              {t`Quotes arrive live, side by side`}
            </Fact>
            <Fact icon="shield-checkmark" tone="accent">
              {t`Licences and insurance checked`}
            </Fact>
            <Fact icon="pricetag" tone="accent">
              {t`One total price, VAT included`}
            </Fact>
          </View>
        </View>
        <View className="gap-3 px-1 pb-2">
          <Button label={t`Create account`} onPress={() => navigation.navigate('SignUp')} />
          <Button
            variant="secondary"
            label={t`Sign in`}
            onPress={() => navigation.navigate('SignIn')}
          />
        </View>
      </Screen>
    </View>
  );
}
