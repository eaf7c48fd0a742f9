import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import type { TextColor } from '../theme/colors';
import { createUseStyles, useTheme } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'link';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `large` is the block at the end of a form or sheet; `small` is a pill. */
  size?: 'large' | 'small';
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, TextColor> = {
  primary: 'onInverse',
  secondary: 'text',
  danger: 'danger',
  link: 'accent',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      accessibilityState={{ busy: isLoading }}
      isDisabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} size={18} color={color} />
      )}
      <Text
        size={size === 'large' ? 15 : 13}
        weight="semibold"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  label: { flexShrink: 1 },
  large: { minHeight: 50, borderRadius: radii.lg },
  small: { borderRadius: radii.pill },
  primary: { backgroundColor: colors.inverse },
  secondary: { borderWidth: 1, borderColor: colors.borderStrong, backgroundColor: colors.surface2 },
  danger: { borderWidth: 1, borderColor: colors.danger },
  link: { paddingHorizontal: 0 },
}));
