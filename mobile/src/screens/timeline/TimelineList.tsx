import { skipToken } from '@reduxjs/toolkit/query';
import { addDays } from '@yukgak/domain/dates';
import type { PartContribution, ScoreDelta } from '@yukgak/domain/documents/scores';
import { TIER_LIMITS } from '@yukgak/domain/limits';
import Activity from 'lucide-react-native/icons/activity';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListEndNote } from '../../components/account/ListEndNote';
import { ScoreChangeRow } from '../../components/account/ScoreChangeRow';
import { DateHeading } from '../../components/DateHeading';
import { FindStockState } from '../../components/FindStockState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryFallback } from '../../components/QueryFallback';
import { QueryView } from '../../components/QueryView';
import { StockListSkeleton } from '../../components/StockListSkeleton';
import { replaceQueryData } from '../../store/queryState';
import { useGetTimelineInfiniteQuery } from '../../store/timeline';
import { useToday } from '../../store/useToday';
import { useWatchedCodes } from '../../store/watchlistHooks';
import { List } from '../../ui/List';

const DAY_COUNT = TIER_LIMITS.pro.historyDayCount;

/** The largest contribution in the direction of the change. */
function findMainContribution({ contributions, delta }: ScoreDelta): PartContribution | undefined {
  return contributions.find(({ hundredths }) => hundredths * delta > 0);
}

export function TimelineList({ uid }: { uid: string }): ReactElement {
  const { t } = useTranslation('watchlist');
  const startDate = addDays(useToday(), -DAY_COUNT);
  const codesQuery = useWatchedCodes();
  const codes = codesQuery.currentData;
  const timelineQuery = useGetTimelineInfiniteQuery(codes ? { uid, codes, startDate } : skipToken);
  const { currentData, hasNextPage, isFetching, fetchNextPage } = timelineQuery;
  const changes = useMemo(
    () => currentData?.pages.flatMap(({ documents }) => documents),
    [currentData],
  );
  const query = replaceQueryData(codes ? timelineQuery : codesQuery, changes);

  function renderFooter(): ReactElement | null {
    if (hasNextPage) {
      return (
        <QueryFallback
          query={{ ...query, refetch: fetchNextPage }}
          skeleton={<StockListSkeleton rowCount={2} />}
        />
      );
    }
    return changes?.length ? (
      <ListEndNote message={t('timeline.end', { count: DAY_COUNT })} />
    ) : null;
  }

  return (
    <>
      <OfflineBanner query={query} />
      <List
        data={changes}
        testID="timeline-list"
        keyExtractor={({ code, date }) => `${code}_${date}`}
        renderItem={({ item, index }) => (
          <>
            {item.date !== changes?.[index - 1]?.date && <DateHeading date={item.date} />}
            <ScoreChangeRow stock={item} mainContribution={findMainContribution(item)} />
          </>
        )}
        onEndReached={() => hasNextPage && !isFetching && void fetchNextPage()}
        onRefresh={query.refetch}
        ListEmptyComponent={
          <QueryView
            query={query}
            skeleton={<StockListSkeleton />}
            errorTitle={t('timeline.errorTitle')}
          >
            {() => (
              <FindStockState
                icon={Activity}
                title={t('timeline.empty.title')}
                message={t('timeline.empty.message')}
              />
            )}
          </QueryView>
        }
        ListFooterComponent={renderFooter()}
      />
    </>
  );
}
