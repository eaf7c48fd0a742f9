import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { Text } from './Text';

export function Paragraph({ title, body }: { title: string; body: string }): ReactElement {
  return (
    <View style={styles.paragraph}>
      <Text accessibilityRole="header" size={15} weight="semibold">
        {title}
      </Text>
      <Text color="secondary">{body}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ paragraph: { flexShrink: 1, gap: spacing.xs } });
