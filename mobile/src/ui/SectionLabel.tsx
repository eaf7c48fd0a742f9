import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../theme/tokens';
import { Text } from './Text';

interface SectionLabelProps {
  label: string;
  /** A string is drawn as a muted note; anything else, such as a link button, as it is. */
  trailing?: ReactNode;
  /** Omits the 44-point height that separates sections, for use inside a card. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SectionLabel({
  label,
  trailing,
  isCompact = false,
  style,
}: SectionLabelProps): ReactElement {
  return (
    <View style={[styles.row, !isCompact && styles.spaced, style]}>
      <Text accessibilityRole="header" size={12} weight="bold" color="muted" style={styles.label}>
        {label}
      </Text>
      {typeof trailing === 'string' ? (
        <Text size={12} color="muted">
          {trailing}
        </Text>
      ) : (
        trailing
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  spaced: { minHeight: MIN_TOUCH_SIZE, marginTop: spacing.xs },
  label: { flexShrink: 1, letterSpacing: 0.6, textTransform: 'uppercase' },
});
