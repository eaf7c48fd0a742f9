import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TextColor } from '../theme/colors';
import { spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  titleColor?: TextColor;
}

/** The layout that `ListRow` and `SwitchRow` share. `children` go at the trailing edge. */
export function RowContent({
  title,
  subtitle,
  icon,
  titleColor,
  children,
}: RowContentProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {icon && <Icon icon={icon} size={18} color={titleColor ?? 'muted'} />}
      <View style={styles.labels}>
        <Text weight="semibold" color={titleColor}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text size={12} color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  labels: { flex: 1, gap: 2 },
});
