import type { MarkdownToJSX } from 'markdown-to-jsx/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { createUseStyles } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { MarkdownInline } from './MarkdownInline';

/** The first column holds names and the others figures. */
export function MarkdownTable({
  node,
  style,
}: {
  node: MarkdownToJSX.TableNode;
  style: StyleProp<ViewStyle>;
}): ReactElement {
  const styles = useStyles();
  return (
    <Card padding="rows" style={style}>
      {[node.header, ...node.cells].map((cells, rowIndex) => (
        <View key={rowIndex} style={[styles.row, rowIndex > 0 && styles.divider]}>
          {cells.map((nodes, columnIndex) => (
            <Text
              key={columnIndex}
              size={rowIndex === 0 ? 12 : 13}
              color={rowIndex === 0 ? 'muted' : 'text'}
              mono={rowIndex > 0 && columnIndex > 0}
              align={node.align[columnIndex] ?? 'left'}
              style={columnIndex === 0 ? styles.nameCell : styles.figureCell}
            >
              <MarkdownInline nodes={nodes} />
            </Text>
          ))}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  nameCell: { flex: 2 },
  figureCell: { flex: 1 },
}));
