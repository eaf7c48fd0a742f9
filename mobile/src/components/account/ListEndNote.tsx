import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Text } from '../../ui/Text';

/** Says why a list ends where it does. */
export function ListEndNote({ message }: { message: string }): ReactElement {
  return (
    <Text size={12} color="muted" align="center" style={styles.note}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({ note: { paddingTop: spacing.lg } });
