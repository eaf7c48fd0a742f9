import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../app/routes';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryFallback } from '../../components/QueryFallback';
import { TabHeader } from '../../components/TabHeader';
import { useHomeSnapshot } from '../../store/homeSnapshots';
import {
  MARKET_INDEX_PERIODS,
  useIndustries,
  useMarketFlows,
  useMarketIndexes,
} from '../../store/market';
import { mergeQueries } from '../../store/mergeQueries';
import { spacing } from '../../theme/tokens';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { IndustryMapSection } from './IndustryMapSection';
import { IndustrySearchSection } from './IndustrySearchSection';
import { InvestorFlowSection } from './InvestorFlowSection';
import { LinkCard } from './LinkCard';
import { MarketIndexSection } from './MarketIndexSection';
import { RevisionsSection } from './RevisionsSection';
import { SectionQueryView } from './SectionQueryView';

export function MarketScreen(): ReactElement {
  const { t } = useTranslation(['market', 'common', 'revisions', 'filings']);
  const navigation = useAppNavigation();
  const indexesQuery = useMarketIndexes(MARKET_INDEX_PERIODS.short);
  const industriesQuery = useIndustries();
  const flowsQuery = useMarketFlows();
  const snapshotQuery = useHomeSnapshot('KR');
  const queries = [indexesQuery, industriesQuery, flowsQuery, snapshotQuery];
  const screenQuery = mergeQueries(queries);
  const haveAllFailed = queries.every(
    ({ isError, currentData }) => isError && currentData === undefined,
  );
  const date = indexesQuery.currentData?.at(-1)?.date ?? snapshotQuery.currentData?.date;

  return (
    <Screen>
      <TabHeader title={t('common:tabs.Market')} />
      <OfflineBanner query={screenQuery} date={date} />
      <ScrollContent onRefresh={screenQuery.refetch} contentContainerStyle={styles.content}>
        {haveAllFailed ? (
          <QueryFallback query={screenQuery} skeleton={null} errorTitle={t('errorTitle')} />
        ) : (
          <>
            <SectionQueryView title={t('index.title')} query={indexesQuery} skeletonHeight={88}>
              {(days) => <MarketIndexSection days={days} />}
            </SectionQueryView>
            <SectionQueryView
              title={t('industries.title')}
              query={industriesQuery}
              skeletonHeight={56}
            >
              {(industries) => <IndustryMapSection industries={industries} />}
            </SectionQueryView>
            <SectionQueryView title={t('flow.title')} query={flowsQuery} skeletonHeight={112}>
              {(flows) => <InvestorFlowSection flows={flows} />}
            </SectionQueryView>
            <SectionQueryView
              title={t('revisions:title')}
              query={snapshotQuery}
              skeletonHeight={41}
            >
              {(snapshot) => <RevisionsSection counts={snapshot?.revisionCounts ?? null} />}
            </SectionQueryView>
          </>
        )}
        <View style={styles.links}>
          <IndustrySearchSection />
          <LinkCard title={t('filings:title')} onPress={() => navigation.navigate('Filings')} />
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10 },
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, marginBottom: spacing.xs },
});
