import type { QuarterResult } from '@yukgak/domain/documents/stocks';
import type { QuarterFigure } from '@yukgak/domain/quarterGrowth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MISSING_VALUE } from '../../components/useFigureFormat';
import { useFormat } from '../../components/useFormat';
import { createUseStyles } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { Text } from '../../ui/Text';

const PLOT_HEIGHT = 64;
const MINIMUM_BAR_HEIGHT = 2;

/** One bar per quarter; a loss hangs below the baseline. */
export function QuarterBars({
  quarters,
  figure,
}: {
  quarters: QuarterResult[];
  figure: QuarterFigure;
}): ReactElement {
  const { t } = useTranslation('stockDetail');
  const styles = useStyles();
  const { formatAmount } = useFormat();
  const amounts = quarters.map((quarter) => quarter[figure] ?? 0);
  const maximum = Math.max(0, ...amounts);
  const pointsPerUnit = PLOT_HEIGHT / (maximum - Math.min(0, ...amounts) || 1);
  const baselineY = maximum * pointsPerUnit;

  function getBarBox(amount: number): { marginTop: number; height: number } {
    const height = Math.max(MINIMUM_BAR_HEIGHT, Math.abs(amount) * pointsPerUnit);
    return { marginTop: amount < 0 ? baselineY : baselineY - height, height };
  }

  return (
    <View style={styles.row}>
      <View style={[styles.baseline, { top: baselineY }]} />
      {quarters.map(({ periodEnd, currency, [figure]: amount }, index) => {
        const isNewest = index === quarters.length - 1;
        return (
          <View key={periodEnd} accessible style={styles.column}>
            <View style={styles.plot}>
              {amount !== null && (
                <View style={[styles.bar, isNewest && styles.newestBar, getBarBox(amount)]} />
              )}
            </View>
            <Text size={11} color="muted">
              {t('quarters.period', {
                year: periodEnd.slice(0, 4),
                month: Number(periodEnd.slice(5, 7)),
              })}
            </Text>
            <Text
              size={11}
              weight="semibold"
              color={isNewest ? 'text' : 'secondary'}
              align="center"
            >
              {amount === null ? MISSING_VALUE : formatAmount(amount, currency)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  baseline: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.border },
  column: { flex: 1, alignItems: 'center', gap: 2 },
  plot: { width: '56%', height: PLOT_HEIGHT, marginBottom: spacing.xs },
  bar: { borderRadius: 3, backgroundColor: colors.borderStrong },
  newestBar: { backgroundColor: colors.secondary },
}));
