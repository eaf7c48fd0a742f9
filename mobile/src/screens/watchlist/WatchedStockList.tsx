import { TIER_LIMITS } from '@yukgak/domain/limits';
import { createWatchEntry, sortWatchEntries } from '@yukgak/domain/watchlist';
import type { WatchSortKey } from '@yukgak/domain/watchlist';
import Star from 'lucide-react-native/icons/star';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScoreSummaryTiles } from '../../components/account/ScoreSummaryTiles';
import { FindStockState } from '../../components/FindStockState';
import { LockedRow } from '../../components/LockedRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { StockListSkeleton } from '../../components/StockListSkeleton';
import { useLimits } from '../../store/sessionHooks';
import { useStocksByCode } from '../../store/useStocksByCode';
import { useWatchlist } from '../../store/watchlistHooks';
import { spacing } from '../../theme/tokens';
import { List } from '../../ui/List';
import { ProLinks } from './ProLinks';
import { WatchlistToolbar } from './WatchlistToolbar';
import { WatchRow } from './WatchRow';

export function WatchedStockList({ uid }: { uid: string }): ReactElement {
  const { t } = useTranslation('watchlist');
  const { watchDayCount, hasScoreTracking } = useLimits();
  const [sortKey, setSortKey] = useState<WatchSortKey>('addedAt');
  const [isEditing, setIsEditing] = useState(false);

  const watchlistQuery = useWatchlist();
  const { items, hiddenCount = 0 } = watchlistQuery.currentData ?? {};
  const query = useStocksByCode(watchlistQuery, items?.map(({ code }) => code) ?? []);
  const stocks = query.currentData;
  const entries = useMemo(
    () =>
      items && stocks
        ? sortWatchEntries(
            items.map((item) => createWatchEntry(item, stocks.findStock(item.code))),
            sortKey,
          )
        : [],
    [items, stocks, sortKey],
  );
  const hasEntries = entries.length > 0;
  if (isEditing && !hasEntries) setIsEditing(false);
  // A subscriber's list has no limit, so their links go above it.
  const areLinksFirst = hasScoreTracking && hasEntries;

  return (
    <>
      <OfflineBanner query={query} date={stocks?.date} />
      <List
        // FlashList measures the rows of a hidden screen as 0 high. If it is then emptied, it keeps that
        // estimate and never draws another row.
        key={String(hasEntries)}
        data={entries}
        keyExtractor={({ code }) => code}
        renderItem={({ item }) => (
          <WatchRow entry={item} uid={uid} watchDayCount={watchDayCount} isEditing={isEditing} />
        )}
        ItemSeparatorComponent={RowSeparator}
        onRefresh={query.refetch}
        ListHeaderComponent={
          hasEntries ? (
            <>
              <ScoreSummaryTiles
                scores={entries}
                countLabel={t('summary.count')}
                changeLabel={t('summary.averageChange')}
              />
              {areLinksFirst && <ProLinks />}
              <WatchlistToolbar
                sortKey={sortKey}
                onSortKeyChange={setSortKey}
                isEditing={isEditing}
                onIsEditingChange={setIsEditing}
              />
            </>
          ) : null
        }
        ListEmptyComponent={
          <QueryView
            query={query}
            skeleton={<StockListSkeleton rowCount={4} isCardList />}
            errorTitle={t('errorTitle')}
          >
            {() => (
              <FindStockState
                icon={Star}
                title={t('empty.title')}
                message={t(hiddenCount > 0 ? 'empty.hiddenMessage' : 'empty.message')}
              />
            )}
          </QueryView>
        }
        ListFooterComponent={
          <>
            {hiddenCount > 0 && (
              <LockedRow
                label={t('hidden', {
                  count: hiddenCount,
                  dayCount: TIER_LIMITS.free.watchDayCount,
                })}
                style={styles.hiddenRow}
              />
            )}
            {!areLinksFirst && <ProLinks />}
          </>
        }
      />
    </>
  );
}

function RowSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  separator: { height: spacing.sm },
  hiddenRow: { marginTop: spacing.sm },
});
