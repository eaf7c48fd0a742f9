import { INVESTOR_TYPES } from '@yukgak/domain/documents/market';
import type { InvestorFlow, InvestorType } from '@yukgak/domain/documents/market';
import { sumFlows } from '@yukgak/domain/investorFlows';
import type { Language } from '@yukgak/domain/markets';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FlowAmountText } from '../../components/FlowAmountText';
import { LineChart } from '../../components/LineChart';
import { useDescribeFlow } from '../../components/useDescribeFlow';
import { useFormat } from '../../components/useFormat';
import { spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';

/** KRW per unit of the value axis, as `flow.axisUnit` names it: billions, or 억. */
const AXIS_UNITS: Record<Language, number> = { en: 1e9, ko: 1e8 };

/** The running total of one investor type. `flows` is newest first. */
export function CumulativeFlowChart({ flows }: { flows: InvestorFlow[] }): ReactElement {
  const { t } = useTranslation('market');
  const { formatDate, language } = useFormat();
  const describeFlow = useDescribeFlow();
  const [investorType, setInvestorType] = useState<InvestorType>('foreign');
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  const days = flows
    .map(({ date }, index) => ({ date, totals: sumFlows(flows.slice(index)) }))
    .reverse();
  const day = days.at(selectedIndex ?? -1);
  const values = days.map(({ totals }) => {
    const total = totals[investorType];
    return total === null ? null : total / AXIS_UNITS[language];
  });
  // A symmetric axis puts zero on the chart's middle line.
  const extent = Math.ceil(Math.max(1, ...values.map((value) => Math.abs(value ?? 0))));
  const title = t('flow.cumulative', { count: days.length });

  return (
    <>
      <SectionLabel label={title} trailing={t('flow.axisUnit')} />
      <Card style={styles.card}>
        <View style={styles.chips}>
          {INVESTOR_TYPES.map((type) => (
            <Chip
              key={type}
              label={t(`flow.investors.${type}`)}
              isSelected={type === investorType}
              onPress={() => setInvestorType(type)}
            />
          ))}
        </View>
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
              series={{ values, color: 'secondary', domain: { minimum: -extent, maximum: extent } }}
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
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  caption: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
