import type { InvestorFlow } from '@yukgak/domain/documents/market';
import { getLargestFlowTypes, sumFlows } from '@yukgak/domain/investorFlows';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InvestorFlowBars } from '../../components/InvestorFlowBars';
import { useDescribeFlow } from '../../components/useDescribeFlow';
import { useFormat } from '../../components/useFormat';
import { SectionLabel } from '../../ui/SectionLabel';
import { EmptySection } from './EmptySection';
import { SectionCard } from './SectionCard';
import { SummarySheet } from './SummarySheet';

const SUMMARY_DAY_COUNT = 5;

/** `flows` is newest first. */
export function InvestorFlowSection({ flows }: { flows: InvestorFlow[] }): ReactElement {
  const { t } = useTranslation('market');
  const { formatDate } = useFormat();
  const describeFlow = useDescribeFlow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('flow.title');
  const [latestFlow] = flows;
  if (!latestFlow) return <EmptySection title={title} />;

  const note = `KOSPI, ${formatDate(latestFlow.date)}`;
  const recentFlows = flows.slice(0, SUMMARY_DAY_COUNT);

  return (
    <>
      <SectionCard
        title={title}
        note={note}
        summary={describeFlow(latestFlow)}
        onPress={() => setIsSheetOpen(true)}
      >
        <InvestorFlowBars amounts={latestFlow} />
      </SectionCard>
      <SummarySheet
        isOpen={isSheetOpen}
        title={title}
        description={`${note}. ${describeFlow(latestFlow, getLargestFlowTypes(latestFlow))}`}
        fullScreen="InvestorFlow"
        onClose={() => setIsSheetOpen(false)}
      >
        <SectionLabel label={t('flow.recentDays', { count: recentFlows.length })} />
        <InvestorFlowBars amounts={sumFlows(recentFlows)} />
      </SummarySheet>
    </>
  );
}
