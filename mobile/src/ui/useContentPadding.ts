import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_PADDING, spacing } from '../theme/tokens';

/** The `contentContainerStyle` of a screen's list: side padding, and clearance for the home bar. */
export function useContentPadding(): { paddingHorizontal: number; paddingBottom: number } {
  const { bottom } = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = spacing.lg + (hasTabBar ? 0 : bottom);
  return useMemo(() => ({ paddingHorizontal: SCREEN_PADDING, paddingBottom }), [paddingBottom]);
}
