import { FlashList } from '@shopify/flash-list';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

import { ListCell } from './ListCell';
import { useContentPadding } from './useContentPadding';
import { useRefreshControl } from './useRefreshControl';

/** By default FlashList scrolls to follow its first visible row, which hides rows added above it. */
const NO_SCROLL_ANCHORING = { disabled: true };

interface ListProps<TItem> extends FlashListProps<TItem> {
  onRefresh?: () => unknown;
  ref?: Ref<FlashListRef<TItem>>;
}

/** The padded, virtualized body of a list screen. */
export function List<TItem>({ onRefresh, ...listProps }: ListProps<TItem>): ReactElement {
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlashList
      CellRendererComponent={ListCell}
      contentContainerStyle={contentPadding}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      refreshControl={refreshControl}
      {...listProps}
    />
  );
}
