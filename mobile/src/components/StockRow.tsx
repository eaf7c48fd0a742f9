import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { StockPreview } from '../app/routes';
import { createUseStyles } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ChangeText } from './ChangeText';
import { Hexagon } from './Hexagon';
import { ScoreText } from './ScoreText';
import { useDescribeStock } from './useDescribeStock';
import { useFormat } from './useFormat';

interface StockRowProps {
  stock: StockPreview;
  subtitle?: string;
  /** Pass a stable function, such as the result of `useOpenStock`, to keep the row memoized. */
  onPress: (stock: StockPreview) => void;
  hasDivider?: boolean;
}

export const StockRow = memo(function StockRow({
  stock,
  subtitle,
  onPress,
  hasDivider = true,
}: StockRowProps): ReactElement {
  const styles = useStyles();
  const { getName } = useFormat();
  const describeStock = useDescribeStock();
  return (
    <Touchable
      accessibilityLabel={describeStock(stock, subtitle)}
      onPress={() => onPress(stock)}
      style={[styles.row, hasDivider && styles.divider]}
      testID="stock-row"
    >
      {stock.parts !== undefined && <Hexagon size={38} parts={stock.parts} />}
      <View style={styles.labels}>
        <Text weight="semibold" numberOfLines={2}>
          {getName(stock)}
        </Text>
        {subtitle !== undefined && (
          <Text size={12} color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.figures}>
        <ScoreText total={stock.total ?? null} />
        <ChangeText value={stock.delta} />
      </View>
    </Touchable>
  );
});

const useStyles = createUseStyles(({ colors }) => ({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
  labels: { flex: 1, gap: 2 },
  figures: { alignItems: 'flex-end' },
}));
