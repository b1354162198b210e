import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Loadable, PagedLoadable } from '../data/loadable';
import { List } from '../device/List';
import { usePullToRefresh } from '../kit/pull-to-refresh';
import { column } from '../kit/shapes';
import { Skeleton } from '../kit/Skeleton';
import { Stack } from '../kit/Stack';
import { space } from '../kit/tokens';
import { Loaded } from './Loaded';

interface Props<Item> {
  query: Loadable<Item[]> & Partial<PagedLoadable<Item>>;
  what: string;
  renderItem: (item: Item) => ReactNode;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactNode;
  /** Shown only when the list is known to be empty. */
  empty: ReactNode;
}

/** `Loaded` for a long list, with pull to refresh and paging. Put it in a `Screen` with `scroll={false}`. */
export function LoadedList<Item extends { id: string }>(props: Props<Item>): ReactElement {
  const { query, what, renderItem, header, empty } = props;
  const pull = usePullToRefresh(query.refetch);
  return (
    <List
      {...pull}
      data={query.data}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={[column, styles.row]}>{renderItem(item)}</View>}
      onEndReached={query.loadMore}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <Stack gap="lg" style={[column, styles.header]}>
          {header}
          <Loaded query={query} what={what}>
            {(items) => items.length === 0 && empty}
          </Loaded>
        </Stack>
      }
      ListFooterComponent={
        <View style={[column, styles.row]}>{query.loadingMore && <Skeleton cards={1} />}</View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.xs, paddingBottom: space.md },
  row: { paddingBottom: space.md },
});
