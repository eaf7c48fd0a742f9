import type { ReactElement, Ref } from 'react';
import { ScrollView } from 'react-native';
import type { ScrollViewProps } from 'react-native';

import { useContentPadding } from './useContentPadding';
import { useRefreshControl } from './useRefreshControl';

interface ScrollContentProps extends ScrollViewProps {
  onRefresh?: () => unknown;
  ref?: Ref<ScrollView>;
}

/** The padded, scrolling body of a screen that is not a list. */
export function ScrollContent({
  onRefresh,
  contentContainerStyle,
  ...scrollViewProps
}: ScrollContentProps): ReactElement {
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[contentPadding, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}
