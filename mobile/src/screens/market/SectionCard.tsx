import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';

interface SectionCardProps {
  title: string;
  note?: string;
  /** What a screen reader says after the title, in place of the children. */
  summary?: string;
  onPress?: () => void;
  children: ReactNode;
}

export function SectionCard({
  title,
  note,
  summary,
  onPress,
  children,
}: SectionCardProps): ReactElement {
  const pressProps = onPress ? { onPress, accessibilityLabel: `${title}, ${summary}` } : {};
  return (
    <Card {...pressProps} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.labels}>
          <Text size={15} weight="semibold">
            {title}
          </Text>
          <Text size={12} color="muted">
            {note}
          </Text>
        </View>
        {onPress && <Icon icon={ChevronRight} size={16} color="muted" />}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
