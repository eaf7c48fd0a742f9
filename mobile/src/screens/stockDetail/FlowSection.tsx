import type { InvestorFlow } from '@yukgak/domain/documents/market';
import { sumFlows } from '@yukgak/domain/investorFlows';
import type { FlowPeriod } from '@yukgak/domain/investorFlows';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FlowPeriodControl } from '../../components/FlowPeriodControl';
import { InvestorFlowBars } from '../../components/InvestorFlowBars';
import { LockedRow } from '../../components/LockedRow';
import { QueryView } from '../../components/QueryView';
import { useFormat } from '../../components/useFormat';
import { useLimits, useProUid } from '../../store/sessionHooks';
import { useGetStockFlowsQuery } from '../../store/stockSections';
import { spacing } from '../../theme/tokens';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { SectionNote } from './SectionNote';
import { SectionSkeleton } from './SectionSkeleton';

const DEFAULT_PERIOD: FlowPeriod = 5;

export function FlowSection({ code }: { code: string }): ReactElement {
  const { t } = useTranslation('stockDetail');
  const { hasStockFlow } = useLimits();
  const query = useGetStockFlowsQuery({ uid: useProUid(), code }, { skip: !hasStockFlow });
  return (
    <>
      <SectionLabel label={t('flow.title')} />
      {hasStockFlow ? (
        <QueryView query={query} skeleton={<SectionSkeleton />} errorTitle={t('flow.errorTitle')}>
          {(flows) => <FlowCard flows={flows} />}
        </QueryView>
      ) : (
        <LockedRow label={t('flow.locked')} />
      )}
    </>
  );
}

/** `flows` is newest first. */
function FlowCard({ flows }: { flows: InvestorFlow[] }): ReactElement {
  const { t } = useTranslation('stockDetail');
  const { formatDate } = useFormat();
  const [period, setPeriod] = useState<FlowPeriod>(DEFAULT_PERIOD);
  const periodFlows = flows.slice(0, period);
  const endDate = periodFlows[0]?.date;
  const startDate = periodFlows.at(-1)?.date;
  if (!startDate || !endDate) return <SectionNote message={t('flow.empty')} />;

  const isEstimated = periodFlows.some((flow) => flow.isEstimated);
  return (
    <Card style={styles.card}>
      <FlowPeriodControl value={period} onChange={setPeriod} />
      <View style={styles.caption}>
        <Text size={12} color="muted">
          {startDate === endDate
            ? t('flow.singleDay', { date: formatDate(endDate) })
            : t('flow.period', { startDate: formatDate(startDate), endDate: formatDate(endDate) })}
        </Text>
        {isEstimated && <Badge label={t('flow.estimated')} />}
      </View>
      <InvestorFlowBars amounts={sumFlows(periodFlows)} />
      {isEstimated && (
        <Text size={11} color="muted">
          {t('flow.estimatedNote')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  caption: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
