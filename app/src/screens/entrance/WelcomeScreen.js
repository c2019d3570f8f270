import { Image, View } from 'react-native';
import { useSelector } from 'react-redux';
import mark from '../../../assets/mark.png';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { Chip } from '../../components/ui/Chip';
import { Fact } from '../../components/ui/Fact';
import { Gradient } from '../../components/ui/Gradient';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useServerInfoQuery } from '../../store/accountApi';
import { selectSession } from '../../store/session';
import { useNarrow } from '../../styles/useNarrow';

export function WelcomeScreen({ navigation }) {
  const { farewell } = useSelector(selectSession);
  const { data: server } = useServerInfoQuery();
  const markSize = useNarrow() ? 48 : 84;

  return (
    <View className="flex-1">
      <Gradient name="page" />
      <Screen>
        {farewell && <Callout tone="accent" message={farewell} />}
        <View className="grow items-center justify-center gap-3">
          <View className="rounded-full border border-edge bg-card p-4 min-[360px]:mb-3 min-[360px]:p-6">
            <Image source={mark} aria-hidden style={{ width: markSize, height: markSize }} />
          </View>
          <Text variant="hero" role="heading" aria-level={1} className="text-center">
            Private Driver
          </Text>
          <Text variant="strong" tone="muted" className="max-w-xs text-center">
            Describe your trip in Italy. Licensed chauffeurs answer with their price.
          </Text>
          {server?.demo && <Chip tone="info" label="Demo with simulated drivers" />}
          <View className="mt-2 max-w-full gap-3 min-[360px]:mt-5">
            <Fact icon="flash" tone="accent">
              Quotes arrive live, side by side
            </Fact>
            <Fact icon="shield-checkmark" tone="accent">
              Licences and insurance checked
            </Fact>
            <Fact icon="pricetag" tone="accent">
              One total price, VAT included
            </Fact>
          </View>
        </View>
        <View className="gap-3 px-1 pb-2">
          <Button label="Create account" onPress={() => navigation.navigate('SignUp')} />
          <Button
            variant="secondary"
            label="Sign in"
            onPress={() => navigation.navigate('SignIn')}
          />
        </View>
      </Screen>
    </View>
  );
}
