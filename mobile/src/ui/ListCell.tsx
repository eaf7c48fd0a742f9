import { useLayoutEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';

/**
 * The `CellRendererComponent` of a FlashList whose data can shrink. A layout event can arrive after
 * its row has moved or left, and FlashList then throws on the old index (its issue 2291).
 */
export function ListCell({ onLayout, ...viewProps }: ViewProps): ReactElement {
  const currentOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => {
      currentOnLayout.current = undefined;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={(event) => currentOnLayout.current?.(event)} />;
}
