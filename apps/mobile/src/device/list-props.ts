import type { ReactElement } from 'react';

/** What FlashList and FlatList take alike. */
export interface ListProps<Item> {
  data: Item[] | undefined;
  keyExtractor: (item: Item) => string;
  renderItem: (row: { item: Item }) => ReactElement;
  onEndReached?: () => void;
  refreshing: boolean;
  onRefresh: () => void;
  keyboardShouldPersistTaps: 'handled';
  ListHeaderComponent: ReactElement;
  ListFooterComponent: ReactElement;
}
