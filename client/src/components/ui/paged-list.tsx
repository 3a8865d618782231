import type { Page } from '@chalet/core/wire/common';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { cn } from '../../lib/cn';
import { useOnReturn } from '../../navigation/use-on-return';
import { useOnline } from '../../store/hooks';
import { itemsOf } from '../../store/paged';
import { FailureNotice } from './notice';
import { Spinner } from './spinner';
import { QueryState, type Loadable } from './states';
import { usePullToRefresh } from './use-pull-to-refresh';

const NARROWEST_COLUMN = 320;
const MOST_PAGES_REFRESHED = 3;

interface PagedListProps<Item> {
  /** The result of an infinite query's hook. */
  query: Loadable<{ pages: Page<Item>[] }> & {
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    fetchNextPage: () => unknown;
  };
  renderItem: (item: Item) => ReactNode;
  empty: ReactNode;
  /** Scrolls with the list. */
  header?: ReactNode;
  skeleton?: ReactNode;
  /** Uses as many columns as fit. */
  grid?: boolean;
  /** The rows touch each other and the list's edges. */
  flush?: boolean;
}

function inRows<Item>(items: Item[], columns: number): (Item | undefined)[][] {
  return Array.from({ length: Math.ceil(items.length / columns) }, (_, row) =>
    Array.from({ length: columns }, (_, column) => items[row * columns + column]),
  );
}

export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  skeleton,
  grid,
  flush,
}: PagedListProps<Item>): ReactElement {
  const [width, setWidth] = useState(0);
  const columns = grid ? Math.max(1, Math.floor(width / NARROWEST_COLUMN)) : 1;
  // FlatList's own numColumns cannot change without losing the header's state and the scroll.
  const rows = useMemo(
    () => inRows(itemsOf(query.currentData), columns),
    [query.currentData, columns],
  );
  // Not a gap: FlatList loses its place when the edge of its window falls between two rows.
  const spacing = !flush && 'pb-3';
  const failed = useOnline() && rows.length > 0 && !query.isFetching && Boolean(query.error);

  // Far down a list, a refresh would fetch every page again and move rows under the reader.
  useOnReturn(
    () => (query.currentData?.pages.length ?? 0) <= MOST_PAGES_REFRESHED && query.refetch(),
  );

  function footer(): ReactElement | null {
    if (query.isFetchingNextPage) return <Spinner />;
    const retry = query.hasNextPage ? query.fetchNextPage : query.refetch;
    return failed ? <FailureNotice error={query.error} onRetry={retry} /> : null;
  }

  return (
    <FlatList
      data={rows}
      keyExtractor={([first]) => first?.id ?? ''}
      renderItem={({ item: row }) => (
        <View className={cn('flex-row gap-3', spacing)}>
          {row.map((item, column) => (
            <View key={item?.id ?? column} className="flex-1">
              {item && renderItem(item)}
            </View>
          ))}
        </View>
      )}
      ListHeaderComponent={header ? <View className={cn('gap-4', spacing)}>{header}</View> : null}
      ListEmptyComponent={
        <QueryState query={query} skeleton={skeleton}>
          {() => empty}
        </QueryState>
      }
      ListFooterComponent={footer()}
      onEndReached={() => query.hasNextPage && !query.error && query.fetchNextPage()}
      onEndReachedThreshold={1.5}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width && setWidth(nativeEvent.layout.width)}
      refreshControl={usePullToRefresh(query.refetch)}
      initialNumToRender={4}
      maxToRenderPerBatch={4}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      className="flex-1"
      contentContainerClassName={cn('grow', !flush && 'p-4 pb-1')}
    />
  );
}
