import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import type { ListProps } from './list-props';

export function List<Item>(props: ListProps<Item>): ReactElement {
  // New items arrive at the top, and should be seen there.
  return <FlashList {...props} maintainVisibleContentPosition={{ disabled: true }} />;
}
