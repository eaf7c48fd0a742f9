import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TextColor } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { Text } from '../../ui/Text';
import { TextSpan } from '../../ui/TextSpan';

interface LegendItemProps {
  color: TextColor;
  label: string;
  value?: string | number;
  isHollow?: boolean;
}

export function LegendItem({
  color,
  label,
  value,
  isHollow = false,
}: LegendItemProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.item}>
      <View
        style={[
          styles.dot,
          { borderColor: colors[color] },
          !isHollow && { backgroundColor: colors[color] },
        ]}
      />
      <Text size={12} color={color} style={styles.label}>
        {label}
        {value !== undefined && (
          <>
            {' '}
            <TextSpan weight="semibold" mono>
              {value}
            </TextSpan>
          </>
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: { width: 8, height: 8, borderWidth: 1, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
