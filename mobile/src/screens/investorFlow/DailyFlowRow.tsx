import { INVESTOR_TYPES } from '@yukgak/domain/documents/market';
import type { InvestorFlow } from '@yukgak/domain/documents/market';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FlowAmountText } from '../../components/FlowAmountText';
import { useDescribeFlow } from '../../components/useDescribeFlow';
import { useFormat } from '../../components/useFormat';
import { createUseStyles } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { Text } from '../../ui/Text';

export function DailyFlowHeader(): ReactElement {
  const { t } = useTranslation('market');
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.row, styles.header]}>
      <View style={styles.date} />
      {INVESTOR_TYPES.map((type) => (
        <Text key={type} size={11} color="muted" align="right" style={styles.amount}>
          {t(`flow.columns.${type}`)}
        </Text>
      ))}
    </View>
  );
}

export const DailyFlowRow = memo(function DailyFlowRow({
  flow,
}: {
  flow: InvestorFlow;
}): ReactElement {
  const styles = useStyles();
  const { formatDate } = useFormat();
  const describeFlow = useDescribeFlow();
  return (
    <View
      accessible
      accessibilityLabel={`${formatDate(flow.date)}, ${describeFlow(flow)}`}
      style={styles.row}
    >
      <Text size={11} color="secondary" mono style={styles.date}>
        {formatDate(flow.date, 'numeric')}
      </Text>
      {INVESTOR_TYPES.map((type) => (
        <FlowAmountText
          key={type}
          amount={flow[type]}
          size={11}
          align="right"
          style={styles.amount}
        />
      ))}
    </View>
  );
});

const useStyles = createUseStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  header: { paddingTop: 0, paddingBottom: spacing.sm },
  date: { flex: 5 },
  amount: { flex: 8 },
}));
