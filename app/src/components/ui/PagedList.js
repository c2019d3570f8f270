import { t } from '@lingui/core/macro';
import { useMemo, useState } from 'react';
import { FlatList, RefreshControl } from 'react-native';
import { colors } from '../../styles/tokens';
import { Button } from './Button';
import { Unloaded } from './States';

/** A list with pull to refresh and its waiting, error and `empty` states. */
export function QueryList({ query, items, empty, header, footer, renderItem, ...props }) {
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    await query.refetch();
    setRefreshing(false);
  }

  return (
    <FlatList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderItem(item)}
      contentContainerStyle={{ flexGrow: 1, gap: 12, padding: 16 }}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListEmptyComponent={items ? empty : <Unloaded query={query} />}
      ListFooterComponent={footer}
      refreshControl={
        <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={colors.accent} />
      }
      {...props}
    />
  );
}

/** The items of every loaded page of a list route, or undefined before the first. */
export function usePagedItems({ currentData }) {
  return useMemo(() => currentData?.pages.flatMap((page) => page.items), [currentData]);
}

/** What loads a list route's next page: the end of the list, or a tap when that failed. */
export function pagingProps(query, label = t`Show more`) {
  const { hasNextPage, isFetching, isFetchingNextPage, isError, fetchNextPage } = query;
  return {
    onEndReached: () => hasNextPage && !isFetching && !isError && fetchNextPage(),
    footer: hasNextPage ? (
      <Button
        compact
        variant="quiet"
        label={label}
        busy={isFetchingNextPage}
        onPress={fetchNextPage}
      />
    ) : null,
  };
}

/** A `QueryList` for a list route. */
export function PagedList({ query, ...props }) {
  return (
    <QueryList query={query} items={usePagedItems(query)} {...pagingProps(query)} {...props} />
  );
}
