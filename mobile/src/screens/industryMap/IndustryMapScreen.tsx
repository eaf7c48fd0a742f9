import type { Industry } from '@yukgak/domain/documents/market';
import { sortIndustries } from '@yukgak/domain/industryMap';
import type { IndustrySortKey } from '@yukgak/domain/industryMap';
import { INDUSTRY_IDS } from '@yukgak/domain/markets';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../app/routes';
import { IndustryTile } from '../../components/market/IndustryTile';
import { useDescribeIndustry } from '../../components/market/useDescribeIndustry';
import { useTileColumnCount } from '../../components/market/useTileColumnCount';
import { NotPublishedState } from '../../components/NotPublishedState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { useIndustries } from '../../store/market';
import { radii, spacing } from '../../theme/tokens';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollContent } from '../../ui/ScrollContent';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Skeleton } from '../../ui/Skeleton';
import { SkeletonGroup } from '../../ui/SkeletonGroup';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { HeatLegend } from './HeatLegend';

const SORT_KEYS: IndustrySortKey[] = ['avgScore', 'change4w'];

export function IndustryMapScreen(): ReactElement {
  const { t } = useTranslation('market');
  const navigation = useAppNavigation();
  const describeIndustry = useDescribeIndustry();
  const columnCount = useTileColumnCount();
  const [sortKey, setSortKey] = useState<IndustrySortKey>('avgScore');
  const query = useIndustries();
  // Rounded down, so that a rounding error cannot wrap the last column.
  const cellStyle = [styles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` as const }];

  function renderMap(industries: Industry[]): ReactElement {
    if (industries.length === 0) return <NotPublishedState onRetry={query.refetch} />;
    return (
      <>
        <View style={styles.grid}>
          {sortIndustries(industries, sortKey).map((industry) => (
            <Touchable
              key={industry.id}
              testID="industry-tile"
              accessibilityLabel={describeIndustry(industry)}
              onPress={() => navigation.navigate('IndustrySearch', { industryId: industry.id })}
              style={cellStyle}
            >
              <IndustryTile industry={industry} />
            </Touchable>
          ))}
        </View>
        <HeatLegend />
      </>
    );
  }

  const hasChanges = query.currentData?.some(({ change4w }) => change4w !== null) ?? true;
  return (
    <Screen>
      <ScreenHeader title={t('industries.title')} />
      <OfflineBanner query={query} date={query.currentData?.[0]?.date} />
      <ScrollContent onRefresh={query.refetch} contentContainerStyle={styles.content}>
        <View style={styles.controls}>
          {hasChanges && (
            <SegmentedControl
              accessibilityLabel={t('industries.order')}
              options={SORT_KEYS.map((value) => ({
                value,
                label: t(`industries.sortKeys.${value}`),
              }))}
              value={sortKey}
              onChange={setSortKey}
            />
          )}
          <Text size={12} color="muted">
            {t(hasChanges ? 'industries.changeNote' : 'industries.noChangeYet')}
          </Text>
        </View>
        <QueryView
          query={query}
          errorTitle={t('errorTitle')}
          skeleton={
            <SkeletonGroup style={styles.grid}>
              {INDUSTRY_IDS.map((industryId) => (
                <View key={industryId} style={cellStyle}>
                  <Skeleton height={104} radius={radii.md} />
                </View>
              ))}
            </SkeletonGroup>
          }
        >
          {renderMap}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  cell: { padding: spacing.xs },
});
