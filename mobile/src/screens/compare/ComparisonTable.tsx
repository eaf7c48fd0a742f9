import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat } from '../../components/useFormat';
import { createUseStyles } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { Text } from '../../ui/Text';
import { useIsNarrowScreen } from '../../ui/useIsNarrowScreen';
import { MAXIMUM_STOCK_COUNT } from './compareSlots';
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
  // Three stocks leave a narrow screen no room for a label column, so each label takes its own line.
  const hasLabelColumn = !useIsNarrowScreen() || names.length < MAXIMUM_STOCK_COUNT;
  return (
    <View>
      <View aria-hidden style={styles.heading}>
        {hasLabelColumn && <View style={styles.cell} />}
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
          <Text size={13} color="secondary" style={hasLabelColumn ? styles.cell : styles.labelLine}>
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
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  labelLine: { width: '100%' },
  cell: { flex: 1 },
}));
