import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NotPublishedState } from '../../components/NotPublishedState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { MARKET_INDEX_PERIODS, useMarketIndexes } from '../../store/market';
import { radii, spacing } from '../../theme/tokens';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollContent } from '../../ui/ScrollContent';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Skeleton } from '../../ui/Skeleton';
import { SkeletonGroup } from '../../ui/SkeletonGroup';
import { MarketIndexHistory } from './MarketIndexHistory';

export function MarketIndexScreen(): ReactElement {
  const { t } = useTranslation('market');
  const [period, setPeriod] = useState<number>(MARKET_INDEX_PERIODS.short);
  const query = useMarketIndexes(period);

  return (
    <Screen>
      <ScreenHeader title={t('index.title')} />
      <OfflineBanner query={query} date={query.currentData?.at(-1)?.date} />
      <ScrollContent onRefresh={query.refetch} contentContainerStyle={styles.content}>
        <SegmentedControl
          accessibilityLabel={t('period')}
          options={Object.values(MARKET_INDEX_PERIODS).map((count) => ({
            value: count,
            label: t('dayCount', { count }),
          }))}
          value={period}
          onChange={setPeriod}
        />
        <QueryView
          query={query}
          errorTitle={t('errorTitle')}
          skeleton={
            <SkeletonGroup style={styles.skeleton}>
              <Skeleton height={290} radius={radii.lg} />
              <Skeleton height={260} radius={radii.lg} />
            </SkeletonGroup>
          }
        >
          {(days) =>
            days.length === 0 ? (
              <NotPublishedState onRetry={query.refetch} />
            ) : (
              <MarketIndexHistory days={days} />
            )
          }
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  skeleton: { gap: spacing.xxl },
});
