import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/ui/Button';
import { PagedList } from '../../../components/ui/PagedList';
import { Screen } from '../../../components/ui/Screen';
import { SearchField } from '../../../components/ui/SearchList';
import { EmptyState, Unloaded } from '../../../components/ui/States';
import { Tabs } from '../../../components/ui/Tabs';
import { useDebounced } from '../../../hooks/useDebounced';
import { NO_REQUESTS } from './noRequests';
import { RequestCard } from './RequestCard';
import { useRequestList } from './useRequestList';

const HALVES = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

export function RequestsScreen({ navigation }) {
  const [when, setWhen] = useState('upcoming');
  const [text, setText] = useState('');
  const search = useDebounced(text.trim());
  const { query, items, otherQuery, others } = useRequestList(when, search);
  const otherHalf = when === 'past' ? 'upcoming' : 'past';
  const newRequest = { label: 'New request', onPress: () => navigation.navigate('RouteStep') };
  const hasNone = !search && items?.length === 0 && others?.length === 0;

  function emptyState() {
    if (hasNone) return { ...NO_REQUESTS, action: newRequest };
    const showOthers = others.length > 0 && {
      label: `Show ${otherHalf} ${search ? 'matches' : 'requests'}`,
      variant: 'secondary',
      onPress: () => setWhen(otherHalf),
    };
    if (!search)
      return { icon: 'receipt-outline', title: `No ${when} requests`, action: showOthers };
    return {
      icon: 'search-outline',
      title: `No ${when} request matches`,
      message: 'Try a town, an airport, a hotel or the name of a guest.',
      action: showOthers,
    };
  }

  return (
    <Screen
      title="My Requests"
      scroll={false}
      actions={
        !hasNone && <IconButton filled icon="add" tone="accent" className="mr-2" {...newRequest} />
      }
    >
      <View className="gap-3 px-4 pb-1">
        <Tabs label="Requests" options={HALVES} value={when} onChange={setWhen} />
        <SearchField
          label="Search by place or guest"
          placeholder="Place or guest"
          maxLength={100}
          value={text}
          onChangeText={setText}
        />
      </View>
      <PagedList
        key={when}
        query={query}
        renderItem={(request) => <RequestCard copyable request={request} />}
        empty={others ? <EmptyState {...emptyState()} /> : <Unloaded query={otherQuery} />}
      />
    </Screen>
  );
}
