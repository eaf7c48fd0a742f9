import { skipToken } from '@reduxjs/toolkit/query';
import { FlashList } from '@shopify/flash-list';
import { addDays } from '@yukgak/domain/dates';
import type { ScoreDelta } from '@yukgak/domain/documents/scores';
import { TIER_LIMITS } from '@yukgak/domain/limits';
import Activity from 'lucide-react-native/icons/activity';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../app/routes';
import { ListEndNote } from '../../components/account/ListEndNote';
import { ScoreChangeRow } from '../../components/account/ScoreChangeRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryFallback } from '../../components/QueryFallback';
import { QueryView } from '../../components/QueryView';
import { StockListSkeleton } from '../../components/StockListSkeleton';
import { useFormat } from '../../components/useFormat';
import { replaceQueryData } from '../../store/queryState';
import { useGetTimelineInfiniteQuery } from '../../store/timeline';
import { useToday } from '../../store/useToday';
import { useWatchedCodes } from '../../store/watchlistHooks';
import { EmptyState } from '../../ui/EmptyState';
import { ListCell } from '../../ui/ListCell';
import { SectionLabel } from '../../ui/SectionLabel';
import { useContentPadding } from '../../ui/useContentPadding';
import { useRefreshControl } from '../../ui/useRefreshControl';

const DAY_COUNT = TIER_LIMITS.pro.historyDayCount;

export function TimelineList({ uid }: { uid: string }): ReactElement {
  const { t } = useTranslation('watchlist');
  const navigation = useAppNavigation();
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

  return (
    <>
      <OfflineBanner query={query} />
      <FlashList
        data={changes}
        testID="timeline-list"
        keyExtractor={({ code, date }) => `${code}_${date}`}
        renderItem={({ item, index }) => (
          <TimelineRow change={item} isFirstOfDate={item.date !== changes?.[index - 1]?.date} />
        )}
        onEndReached={() => hasNextPage && !isFetching && void fetchNextPage()}
        CellRendererComponent={ListCell}
        contentContainerStyle={useContentPadding()}
        refreshControl={useRefreshControl(query.refetch)}
        ListEmptyComponent={
          <QueryView
            query={query}
            skeleton={<StockListSkeleton />}
            errorTitle={t('timeline.errorTitle')}
          >
            {() => (
              <EmptyState
                icon={Activity}
                title={t('timeline.empty.title')}
                message={t('timeline.empty.message')}
                action={{ label: t('empty.action'), onPress: () => navigation.navigate('Search') }}
              />
            )}
          </QueryView>
        }
        ListFooterComponent={
          hasNextPage ? (
            <QueryFallback
              query={{ ...query, refetch: fetchNextPage }}
              skeleton={<StockListSkeleton rowCount={2} />}
            />
          ) : (
            <>
              {Boolean(changes?.length) && (
                <ListEndNote message={t('timeline.end', { count: DAY_COUNT })} />
              )}
            </>
          )
        }
      />
    </>
  );
}

function TimelineRow({
  change,
  isFirstOfDate,
}: {
  change: ScoreDelta;
  isFirstOfDate: boolean;
}): ReactElement {
  const { formatDate } = useFormat();
  const mainContribution = change.contributions.find(
    ({ hundredths }) => hundredths * change.delta > 0,
  );
  return (
    <>
      {isFirstOfDate && <SectionLabel label={formatDate(change.date, 'weekday')} />}
      <ScoreChangeRow stock={change} mainContribution={mainContribution} />
    </>
  );
}
