import type { ListRenderItem } from '@shopify/flash-list';
import { formatNumber } from '@yukgak/domain/format';
import type { Criteria } from '@yukgak/domain/screening/criteria';
import type { ScoreRange } from '@yukgak/domain/screening/scoreRange';
import { FULL_SCORE_RANGE } from '@yukgak/domain/screening/scoreRange';
import {
  countByTotal,
  filterByConditions,
  filterByRange,
  sortRows,
} from '@yukgak/domain/screening/screenRows';
import type { ScoredRow } from '@yukgak/domain/screening/screenRows';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useCallback, useMemo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { QueryState } from '../../store/queryState';
import type { DecodedScreener } from '../../store/screeners';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { Text } from '../../ui/Text';
import { NotPublishedState } from '../NotPublishedState';
import { QueryView } from '../QueryView';
import { StockListSkeleton } from '../StockListSkeleton';
import { StockRow } from '../StockRow';
import { useOpenStock } from '../useOpenStock';
import { ScoreRangeCard } from './ScoreRangeCard';
import { useRowSubtitle } from './useRowSubtitle';

interface ScreenResultsProps {
  query: QueryState<DecodedScreener | null>;
  criteria: Criteria;
  onRangeChange: (range: ScoreRange) => void;
  /** The next step when no score in any range matches. */
  onReset: () => void;
  /** Drawn between the range card and the count. */
  controls?: ReactNode;
  /** Drawn beside the count. */
  actions: ReactNode;
}

/** The range card, a live count and the matching stocks. Everything is computed on the device. */
export function ScreenResults({
  query,
  criteria,
  onRangeChange,
  onReset,
  controls,
  actions,
}: ScreenResultsProps): ReactElement {
  const { t } = useTranslation('discover');
  const openStock = useOpenStock();
  const getSubtitle = useRowSubtitle(criteria);

  const { conditions, sortId, range } = criteria;
  const screener = query.currentData;
  const candidates = useMemo(
    () => sortRows(filterByConditions(screener?.rows ?? [], conditions), sortId),
    [screener, conditions, sortId],
  );
  const countsByTotal = useMemo(() => countByTotal(candidates), [candidates]);
  const rows = useMemo(() => filterByRange(candidates, range), [candidates, range]);

  const renderRow = useCallback<ListRenderItem<ScoredRow>>(
    ({ item }) => <StockRow stock={item} subtitle={getSubtitle(item)} onPress={openStock} />,
    [getSubtitle, openStock],
  );

  function renderEmptyState(): ReactElement {
    const count = candidates.length;
    return count === 0 ? (
      <EmptyState
        icon={SlidersHorizontal}
        title={t('empty.title')}
        action={{ label: t('empty.reset'), onPress: onReset }}
      />
    ) : (
      <EmptyState
        icon={SlidersHorizontal}
        title={t('empty.title')}
        message={t('empty.outsideRange', { count, formattedCount: formatNumber(count) })}
        action={{ label: t('empty.widen'), onPress: () => onRangeChange(FULL_SCORE_RANGE) }}
      />
    );
  }

  return (
    <List
      data={rows}
      renderItem={renderRow}
      keyExtractor={({ code }) => code}
      onRefresh={query.refetch}
      ListHeaderComponent={
        <>
          <ScoreRangeCard range={range} countsByTotal={countsByTotal} onChange={onRangeChange} />
          <View style={styles.controls}>{controls}</View>
          <View style={styles.summary}>
            <Text accessibilityLiveRegion="polite" size={15} weight="bold" style={styles.count}>
              {screener &&
                t('resultCount', { count: rows.length, formattedCount: formatNumber(rows.length) })}
            </Text>
            {actions}
          </View>
        </>
      }
      ListEmptyComponent={
        <QueryView query={query} skeleton={<StockListSkeleton />} errorTitle={t('errorTitle')}>
          {(loadedScreener) =>
            loadedScreener ? renderEmptyState() : <NotPublishedState onRetry={query.refetch} />
          }
        </QueryView>
      }
    />
  );
}

const styles = StyleSheet.create({
  controls: { marginTop: spacing.sm },
  summary: {
    marginBottom: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
  },
  count: { flexGrow: 1 },
});
