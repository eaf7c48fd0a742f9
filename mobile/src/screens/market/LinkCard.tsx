import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';

export function LinkCard({ title, onPress }: { title: string; onPress: () => void }): ReactElement {
  return (
    <Card accessibilityLabel={title} onPress={onPress} style={styles.card}>
      <Text size={15} weight="semibold">
        {title}
      </Text>
      <Icon icon={ChevronRight} size={16} color="muted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
