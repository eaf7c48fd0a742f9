import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { createUseStyles } from '../theme/theme';
import { MIN_TOUCH_SIZE, radii, spacing } from '../theme/tokens';
import type { Action } from './action';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface BannerProps {
  icon: LucideIcon;
  message: string;
  tone?: 'neutral' | 'warning';
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  icon,
  message,
  tone = 'neutral',
  action,
  style,
}: BannerProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessibilityLiveRegion="polite" style={[styles.banner, style]}>
      <Icon icon={icon} size={16} color={tone === 'warning' ? 'score' : 'text'} />
      <Text size={13} weight="semibold" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} variant="link" size="small" />}
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surface3,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
}));
