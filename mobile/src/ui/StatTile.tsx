import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import { Card } from './Card';
import { Text } from './Text';

interface StatTileProps {
  label: string;
  /** A string is drawn as a large figure; anything else as it is. */
  value: ReactNode;
  caption?: string;
}

/** Shares the width of a row equally with its siblings. */
export function StatTile({ label, value, caption }: StatTileProps): ReactElement {
  return (
    <Card padding="compact" style={styles.tile}>
      <Text size={12} color="muted">
        {label}
      </Text>
      {typeof value === 'string' ? (
        <Text size={20} weight="semibold" mono>
          {value}
        </Text>
      ) : (
        value
      )}
      {caption !== undefined && (
        <Text size={11} color="muted">
          {caption}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, justifyContent: 'space-between', gap: spacing.xs },
});
