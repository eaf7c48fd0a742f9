import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_PADDING, spacing } from '../theme/tokens';

/** The row that tab and stack headers share. Icon buttons line up with the screen padding. */
export function HeaderBar({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.bar}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: SCREEN_PADDING - 2,
  },
});
