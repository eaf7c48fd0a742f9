import { INVESTOR_TYPES } from '@yukgak/domain/documents/market';
import type { InvestorFlow, InvestorType } from '@yukgak/domain/documents/market';
import { sumFlows } from '@yukgak/domain/investorFlows';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ChartDomain, ChartValues } from '../../components/chartGeometry';
import { FlowAmountText } from '../../components/FlowAmountText';
import { LineChart } from '../../components/LineChart';
import { useDescribeFlow } from '../../components/useDescribeFlow';
import { useFormat } from '../../components/useFormat';
import { spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { SectionLabel } from '../../ui/SectionLabel';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';

/** KRW per unit of the value axis, as `flow.axisUnit` names it. */
const AXIS_UNIT = 1e12;

/** Puts zero on the chart's middle line. */
function getSymmetricDomain(values: ChartValues): ChartDomain {
  const extent = Math.ceil(Math.max(1, ...values.map((value) => Math.abs(value ?? 0))));
  return { minimum: -extent, maximum: extent };
}

/** The running total of one investor type. `flows` is newest first. */
export function CumulativeFlowChart({ flows }: { flows: InvestorFlow[] }): ReactElement {
  const { t } = useTranslation('market');
  const { formatDate } = useFormat();
  const describeFlow = useDescribeFlow();
  const [investorType, setInvestorType] = useState<InvestorType>('foreign');
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  const days = flows
    .map(({ date }, index) => ({ date, totals: sumFlows(flows.slice(index)) }))
    .reverse();
  const day = days.at(selectedIndex ?? -1);
  const values = days.map(({ totals }) => {
    const total = totals[investorType];
    return total === null ? null : total / AXIS_UNIT;
  });
  const title = t('flow.cumulative', { count: days.length });

  return (
    <>
      <SectionLabel label={title} trailing={t('flow.axisUnit')} />
      <Card style={styles.card}>
        <SegmentedControl
          isFullWidth
          accessibilityLabel={t('flow.investorType')}
          options={INVESTOR_TYPES.map((value) => ({
            value,
            label: t(`flow.columns.${value}`),
            accessibilityLabel: t(`flow.investors.${value}`),
          }))}
          value={investorType}
          onChange={setInvestorType}
        />
        {day && (
          <>
            <View style={styles.caption}>
              <Text size={12} color="muted">
                {t('flow.totalThrough', { date: formatDate(day.date) })}
              </Text>
              <FlowAmountText amount={day.totals[investorType]} size={15} />
            </View>
            <LineChart
              dates={days.map(({ date }) => date)}
              series={{ values, color: 'secondary', domain: getSymmetricDomain(values) }}
              selectedIndex={selectedIndex}
              onSelect={setSelectedIndex}
              accessibilityLabel={title}
              accessibilityValueText={`${formatDate(day.date)}, ${describeFlow(day.totals, [investorType])}`}
            />
          </>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md },
  caption: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
