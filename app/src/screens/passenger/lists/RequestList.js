import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/ui/Button';
import { PagedList } from '../../../components/ui/PagedList';
import { Screen } from '../../../components/ui/Screen';
import { SearchField } from '../../../components/ui/SearchList';
import { EmptyState, Unloaded } from '../../../components/ui/States';
import { Tabs } from '../../../components/ui/Tabs';
import { useDebounced } from '../../../hooks/useDebounced';
import { useStartRequest } from '../request';
import { DayHeading, firstOfEachDay } from './DayHeading';
import { noRequests } from './noRequests';
import { RequestCard } from './RequestCard';
import { useRequestList } from './useRequestList';

const halves = () => ({
  upcoming: {
    label: t`Upcoming`,
    other: 'past',
    none: t`No upcoming requests`,
    noMatch: t`No upcoming request matches`,
    show: t`Show upcoming requests`,
    showMatches: t`Show upcoming matches`,
  },
  past: {
    label: t`Past`,
    other: 'upcoming',
    none: t`No past requests`,
    noMatch: t`No past request matches`,
    show: t`Show past requests`,
    showMatches: t`Show past matches`,
  },
});

/** Says that one half is empty, and leads to the other when that is not. */
function EmptyHalf({ when, searching, hasOthers, onChange }) {
  const { other, none, noMatch } = halves()[when];
  const { show, showMatches } = halves()[other];
  const action = hasOthers && {
    label: searching ? showMatches : show,
    variant: 'secondary',
    onPress: () => onChange(other),
  };
  if (!searching) return <EmptyState icon="receipt-outline" title={none} action={action} />;
  return (
    <EmptyState
      icon="search-outline"
      title={noMatch}
      message={t`Try a town, an airport, a hotel, or the name of a guest or a driver.`}
      action={action}
    />
  );
}

/** The passenger's requests, by day. `beside` an open request, its rows leave the actions to it. */
export function RequestList({ beside, openId, onOpen }) {
  const [when, setWhen] = useState('upcoming');
  const [text, setText] = useState('');
  const search = useDebounced(text.trim());
  const { query, items, otherQuery, others } = useRequestList(when, search);
  const newRequest = { label: t`New request`, onPress: useStartRequest().newRequest };
  const hasNone = !search && items?.length === 0 && others?.length === 0;
  const dayStarters = firstOfEachDay(items ?? []);

  function empty() {
    if (!others) return <Unloaded query={otherQuery} />;
    if (hasNone) return <EmptyState {...noRequests()} action={newRequest} />;
    return (
      <EmptyHalf when={when} searching={search} hasOthers={others.length > 0} onChange={setWhen} />
    );
  }

  return (
    <Screen
      title={t`My Requests`}
      scroll={false}
      actions={
        !hasNone && <IconButton filled icon="add" tone="accent" className="mr-2" {...newRequest} />
      }
    >
      <View className="gap-3 px-4 pb-1">
        <Tabs
          label={t`Requests`}
          options={Object.entries(halves()).map(([value, { label }]) => ({ value, label }))}
          value={when}
          onChange={setWhen}
        />
        <SearchField
          label={t`Search by place, guest or driver`}
          placeholder={t`Place, guest or driver`}
          maxLength={100}
          value={text}
          onChangeText={setText}
        />
      </View>
      <PagedList
        key={when}
        query={query}
        renderItem={(request) => (
          <View className="gap-2">
            {dayStarters.has(request.id) && <DayHeading instant={request.departAt} />}
            <RequestCard
              request={request}
              copyable={!beside}
              chosen={request.id === openId}
              onOpen={onOpen}
            />
          </View>
        )}
        empty={empty()}
      />
    </Screen>
  );
}
