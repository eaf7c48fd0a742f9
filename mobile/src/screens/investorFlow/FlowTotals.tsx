import type { InvestorFlow } from '@yukgak/domain/documents/market';
import { sumFlows } from '@yukgak/domain/investorFlows';
import type { FlowPeriod } from '@yukgak/domain/investorFlows';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FlowPeriodControl } from '../../components/FlowPeriodControl';
import { InvestorFlowBars } from '../../components/InvestorFlowBars';
import { useFormat } from '../../components/useFormat';
import { spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { SectionLabel } from '../../ui/SectionLabel';

/** `flows` is newest first. The dates show how many days were summed, when fewer are stored. */
export function FlowTotals({ flows }: { flows: InvestorFlow[] }): ReactElement {
  const { t } = useTranslation('market');
  const { formatDate } = useFormat();
  const [period, setPeriod] = useState<FlowPeriod>(1);
  const periodFlows = flows.slice(0, period);
  const boundaryFlows = new Set([periodFlows.at(-1), periodFlows[0]]);
  const dateRange = [...boundaryFlows]
    .flatMap((flow) => (flow ? formatDate(flow.date) : []))
    .join(' – ');

  return (
    <>
      <FlowPeriodControl value={period} onChange={setPeriod} />
      <Card style={styles.card}>
        <SectionLabel isCompact label={t('flow.netBuying')} trailing={dateRange} />
        <InvestorFlowBars amounts={sumFlows(periodFlows)} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, marginTop: spacing.sm } });
