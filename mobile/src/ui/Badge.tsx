import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createUseStyles } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: 'neutral' | 'accent' | 'warning';
  /** `small` sits beside a name; `medium` is a tag under a summary. */
  size?: 'small' | 'medium';
}

const LABEL_COLORS = { neutral: 'secondary', accent: 'accent', warning: 'score' } as const;

export function Badge({ label, tone = 'neutral', size = 'small' }: BadgeProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles[size], tone === 'accent' && styles.accent]}>
      <Text size={size === 'small' ? 11 : 12} weight="semibold" color={LABEL_COLORS[tone]}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  badge: {
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.surface3,
  },
  small: { paddingVertical: 2 },
  medium: { paddingVertical: spacing.xs },
  accent: { backgroundColor: colors.accentTint },
}));
