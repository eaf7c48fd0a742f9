import { INVESTOR_TYPES } from '@yukgak/domain/documents/market';
import type { FlowAmounts } from '@yukgak/domain/investorFlows';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createUseStyles } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';
import { Text } from '../ui/Text';
import { FlowAmountText } from './FlowAmountText';
import { useDescribeFlow } from './useDescribeFlow';

/** Net buying by investor type: buying extends right of the axis, and selling left. */
export function InvestorFlowBars({ amounts }: { amounts: FlowAmounts }): ReactElement {
  const { t } = useTranslation('market');
  const styles = useStyles();
  const describeFlow = useDescribeFlow();
  const largestMagnitude = Math.max(
    1,
    ...INVESTOR_TYPES.map((type) => Math.abs(amounts[type] ?? 0)),
  );

  // Three columns instead of four rows, so that the axis stays straight at any text size.
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={describeFlow(amounts)}
      style={styles.chart}
    >
      <View>
        {INVESTOR_TYPES.map((type) => (
          <Text key={type} size={13} color="secondary" style={styles.text}>
            {t(`flow.investors.${type}`)}
          </Text>
        ))}
      </View>
      <View style={styles.plot}>
        <View style={styles.axis} />
        {INVESTOR_TYPES.map((type) => {
          const amount = amounts[type] ?? 0;
          const width = `${(50 * Math.abs(amount)) / largestMagnitude}%` as const;
          return (
            <View key={type} style={styles.barRow}>
              {amount !== 0 && (
                <View style={[styles.bar, amount > 0 ? styles.bought : styles.sold, { width }]} />
              )}
            </View>
          );
        })}
      </View>
      <View style={styles.amounts}>
        {INVESTOR_TYPES.map((type) => (
          <FlowAmountText key={type} amount={amounts[type]} size={13} style={styles.text} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  chart: { flexDirection: 'row', gap: spacing.md },
  text: { paddingVertical: 5 },
  plot: { flex: 1 },
  axis: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '50%',
    width: 1,
    backgroundColor: colors.borderStrong,
  },
  barRow: { flex: 1, justifyContent: 'center' },
  bar: { height: 8, minWidth: 2, borderRadius: radii.sm / 2 },
  bought: { marginLeft: '50%', backgroundColor: colors.up },
  sold: { alignSelf: 'flex-end', marginRight: '50%', backgroundColor: colors.down },
  amounts: { alignItems: 'flex-end' },
}));
