import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat } from '../../components/useFormat';
import { createUseStyles } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { Text } from '../../ui/Text';
import type { ComparedStock } from './compareSlots';

export interface ComparisonRow {
  label: string;
  /** One per compared stock. */
  cells: { text: string; isHighlighted?: boolean }[];
}

interface ComparisonTableProps {
  comparedStocks: ComparedStock[];
  rows: ComparisonRow[];
}

export function ComparisonTable({ comparedStocks, rows }: ComparisonTableProps): ReactElement {
  const styles = useStyles();
  const { getName } = useFormat();
  const names = comparedStocks.map(({ stock }) => getName(stock));
  return (
    <View>
      <View aria-hidden style={styles.heading}>
        <View style={styles.label} />
        {comparedStocks.map(({ stock, color }) => (
          <Text
            key={stock.code}
            size={11}
            weight="semibold"
            color={color}
            align="right"
            numberOfLines={2}
            style={styles.cell}
          >
            {getName(stock)}
          </Text>
        ))}
      </View>
      {rows.map(({ label, cells }) => (
        <View
          key={label}
          accessible
          accessibilityLabel={`${label}: ${cells.map(({ text }, index) => `${names[index]} ${text}`).join(', ')}`}
          style={styles.row}
        >
          <Text size={13} color="secondary" style={styles.label}>
            {label}
          </Text>
          {cells.map(({ text, isHighlighted }, index) => (
            <Text
              key={index}
              size={13}
              weight={isHighlighted ? 'bold' : 'regular'}
              color={isHighlighted ? comparedStocks[index]?.color : 'secondary'}
              mono
              align="right"
              style={styles.cell}
            >
              {text}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  label: { flex: 1 },
  cell: { flex: 1 },
}));
