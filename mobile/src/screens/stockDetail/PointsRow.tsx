import { formatNumber } from '@yukgak/domain/format';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChangeText } from '../../components/ChangeText';
import { spacing } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

interface PointsRowProps {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  hundredths: number;
  /** Makes `subtitle` a link. */
  onPress?: () => void;
}

/** One term of a score's change. */
export function PointsRow({
  icon,
  title,
  subtitle,
  hundredths,
  onPress,
}: PointsRowProps): ReactElement {
  const points = hundredths / 100;
  const content = (
    <>
      <Icon icon={icon} size={18} color="muted" />
      <View style={styles.labels}>
        <Text weight="semibold">{title}</Text>
        {subtitle !== undefined && (
          <Text size={12} color={onPress ? 'accent' : 'muted'}>
            {onPress ? `${subtitle} ›` : subtitle}
          </Text>
        )}
      </View>
      <ChangeText value={points} fractionDigits={2} size={14} />
    </>
  );
  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  const label = [title, subtitle, formatNumber(points, { fractionDigits: 2, isSigned: true })].join(
    ', ',
  );
  return (
    <Touchable
      accessibilityRole="link"
      accessibilityLabel={label}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  labels: { flex: 1 },
});
