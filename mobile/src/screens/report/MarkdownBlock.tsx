import { RuleType } from 'markdown-to-jsx/native';
import type { MarkdownToJSX } from 'markdown-to-jsx/native';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Divider } from '../../ui/Divider';
import { Text } from '../../ui/Text';
import { MarkdownInline } from './MarkdownInline';
import { MarkdownTable } from './MarkdownTable';

const HEADING_SIZES = { 1: 24, 2: 20, 3: 17, 4: 15, 5: 15, 6: 15 } as const;

export const MarkdownBlock = memo(function MarkdownBlock({
  node,
}: {
  node: MarkdownToJSX.ASTNode;
}): ReactElement {
  switch (node.type) {
    case RuleType.heading:
      return (
        <Text
          accessibilityRole="header"
          size={HEADING_SIZES[node.level]}
          weight="bold"
          style={[styles.block, node.level > 1 && styles.heading]}
        >
          <MarkdownInline nodes={node.children} />
        </Text>
      );
    case RuleType.table:
      return <MarkdownTable node={node} style={styles.block} />;
    case RuleType.orderedList:
    case RuleType.unorderedList:
      return (
        <View style={[styles.block, styles.list]}>
          {node.items.map((nodes, index) => (
            <View key={index} style={styles.listItem}>
              <Text color="muted">
                {node.type === RuleType.orderedList ? `${index + 1}.` : '•'}
              </Text>
              <Text color="secondary" style={styles.listText}>
                <MarkdownInline nodes={nodes} />
              </Text>
            </View>
          ))}
        </View>
      );
    case RuleType.blockQuote:
      return (
        <Text size={12} color="muted" style={styles.block}>
          <MarkdownInline nodes={node.children} />
        </Text>
      );
    case RuleType.breakThematic:
      return (
        <View style={styles.rule}>
          <Divider />
        </View>
      );
    default:
      return (
        <Text color="secondary" style={styles.block}>
          <MarkdownInline nodes={[node]} />
        </Text>
      );
  }
});

const styles = StyleSheet.create({
  block: { marginBottom: spacing.sm },
  heading: { marginTop: spacing.lg },
  rule: { paddingVertical: spacing.lg },
  list: { gap: spacing.xs },
  listItem: { flexDirection: 'row', gap: spacing.sm },
  listText: { flex: 1 },
});
