import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/Icon';
import { ItalyBackdrop } from '../../../components/map/RouteMap';
import { Screen } from '../../../components/ui/Screen';
import { Section } from '../../../components/ui/Section';
import { EmptyState, Unloaded } from '../../../components/ui/States';
import { Text } from '../../../components/ui/Text';
import { selectUser } from '../../../store/session';
import { laterPart } from '../../later';
import { useStartRequest } from '../request/first';
import { noRequests } from './noRequests';
import { RequestCard } from './RequestCard';
import { useRequestList } from './useRequestList';

const SHOWN_REQUESTS = 3;
const DraftCard = laterPart('DraftCard');

function Shortcut({ icon, title, onPress }) {
  return (
    <Card className="grow basis-[8rem]" aria-label={title} onPress={onPress}>
      <View className="-m-1 flex-row items-center gap-2.5">
        <View className="hidden min-[360px]:flex">
          <IconTile name={icon} size={32} />
        </View>
        <Text className="flex-1 text-center min-[360px]:text-left">{title}</Text>
      </View>
    </Card>
  );
}

function NextRequests({ onOpen }) {
  const { query, items, otherQuery, others } = useRequestList('upcoming');
  if (!items) return <Unloaded query={query} />;
  if (items.length > 0) {
    return (
      <Section title={t`Coming up`}>
        {items.slice(0, SHOWN_REQUESTS).map((request) => (
          <RequestCard key={request.id} dated request={request} onOpen={onOpen} />
        ))}
      </Section>
    );
  }
  if (!others) return <Unloaded query={otherQuery} />;
  if (others.length > 0) {
    return (
      <Section title={t`Go again`}>
        <RequestCard dated copyable request={others[0]} onOpen={onOpen} />
      </Section>
    );
  }
  return <EmptyState {...noRequests()} />;
}

export function HomeScreen({ navigation }) {
  const { displayName } = useSelector(selectUser);
  const { newRequest } = useStartRequest();
  const open = (screen) => () => navigation.navigate(screen);

  return (
    <Screen>
      <View>
        <Text variant="label" tone="accent">
          Private Driver
        </Text>
        <Text variant="title" role="heading" aria-level={1} numberOfLines={2}>
          {t`Hello, ${displayName}`}
        </Text>
      </View>
      <View className="overflow-hidden rounded-dialog border border-edge">
        <View className="min-h-48 justify-center p-5">
          <ItalyBackdrop />
          <View className="w-3/5 gap-2">
            <Text variant="hero">{t`Where\nto?`}</Text>
            <Text tone="muted" className="max-w-40">
              {t`Quotes from licensed drivers across Italy`}
            </Text>
          </View>
        </View>
        <View className="bg-sheet p-3">
          <Button icon="add" label={t`New request`} onPress={newRequest} />
        </View>
      </View>
      <DraftCard />
      <View className="flex-row flex-wrap gap-3">
        <Shortcut icon="receipt-outline" title={t`My Requests`} onPress={open('Requests')} />
        <Shortcut icon="heart-outline" title={t`Favourites`} onPress={open('Favourites')} />
      </View>
      <NextRequests onOpen={(requestId) => navigation.navigate('Request', { requestId })} />
    </Screen>
  );
}
