import type { InvestorFlow } from '@yukgak/domain/documents/market';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NotPublishedState } from '../../components/NotPublishedState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { useMarketFlows } from '../../store/market';
import { radii, spacing } from '../../theme/tokens';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SectionLabel } from '../../ui/SectionLabel';
import { Skeleton } from '../../ui/Skeleton';
import { SkeletonGroup } from '../../ui/SkeletonGroup';
import { CumulativeFlowChart } from './CumulativeFlowChart';
import { DailyFlowHeader, DailyFlowRow } from './DailyFlowRow';
import { FlowTotals } from './FlowTotals';

function renderRow({ item }: { item: InvestorFlow }): ReactElement {
  return <DailyFlowRow flow={item} />;
}

export function InvestorFlowScreen(): ReactElement {
  const { t } = useTranslation('market');
  const query = useMarketFlows();
  const flows = query.currentData ?? [];

  return (
    <Screen>
      <ScreenHeader title={t('flow.title')} />
      <OfflineBanner query={query} date={flows[0]?.date} />
      <List
        data={flows}
        renderItem={renderRow}
        keyExtractor={({ date }) => date}
        onRefresh={query.refetch}
        ListHeaderComponent={
          flows.length === 0 ? null : (
            <>
              <FlowTotals flows={flows} />
              <CumulativeFlowChart flows={flows} />
              <SectionLabel label={t('flow.daily')} />
              <DailyFlowHeader />
            </>
          )
        }
        ListEmptyComponent={
          <QueryView
            query={query}
            errorTitle={t('errorTitle')}
            skeleton={
              <SkeletonGroup style={styles.skeleton}>
                <Skeleton height={38} radius={radii.xl} />
                <Skeleton height={172} radius={radii.lg} />
                <Skeleton height={280} radius={radii.lg} />
              </SkeletonGroup>
            }
          >
            {() => <NotPublishedState onRetry={query.refetch} />}
          </QueryView>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.lg } });
