import type { FilingType } from '@yukgak/domain/documents/feeds';
import FileText from 'lucide-react-native/icons/file-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateHeading } from '../../components/DateHeading';
import { DocumentListSkeleton } from '../../components/DocumentListSkeleton';
import { FilingRow } from '../../components/FilingRow';
import { LockedRow } from '../../components/LockedRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryFallback } from '../../components/QueryFallback';
import { useFilingStartDate, useGetFilingsInfiniteQuery } from '../../store/filings';
import type { FilingScope } from '../../store/queries/filings';
import { useLimits, useUser } from '../../store/sessionHooks';
import { spacing } from '../../theme/tokens';
import type { Action } from '../../ui/action';
import { Banner } from '../../ui/Banner';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';

export const SKELETON_ROW_COUNT = 8;

export interface FilingListProps {
  scope: FilingScope;
  type: FilingType | null;
  onShowAllTypes: () => void;
  /** Undefined when the scope is already all stocks. */
  onShowAllStocks: (() => void) | undefined;
}

export function FilingList({
  scope,
  type,
  onShowAllTypes,
  onShowAllStocks,
}: FilingListProps): ReactElement {
  const { t } = useTranslation(['filings', 'common']);
  const { filingDayCount } = useLimits();
  const criteria = { uid: useUser()?.uid ?? null, scope, type, startDate: useFilingStartDate() };
  // A refetch reads every loaded page again, which is too much for each return from the browser.
  const query = useGetFilingsInfiniteQuery(criteria, { refetchOnFocus: false });
  const { currentData, hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } = query;
  const filings = useMemo(
    () => currentData?.pages.flatMap(({ documents }) => documents),
    [currentData],
  );

  function getEmptyAction(): Action | undefined {
    if (type !== null) return { label: t('empty.showAllTypes'), onPress: onShowAllTypes };
    return onShowAllStocks && { label: t('empty.showAllStocks'), onPress: onShowAllStocks };
  }

  function renderEmpty(): ReactNode {
    if (!currentData) {
      return (
        <QueryFallback
          query={query}
          skeleton={<DocumentListSkeleton rowCount={SKELETON_ROW_COUNT} />}
          errorTitle={t('errorTitle')}
        />
      );
    }
    const title =
      filingDayCount === null ? t('empty.ever') : t('empty.recent', { dayCount: filingDayCount });
    return <EmptyState icon={FileText} title={title} action={getEmptyAction()} />;
  }

  function renderFooter(): ReactNode {
    if (isFetchNextPageError) {
      return (
        <Banner
          icon={TriangleAlert}
          message={t('nextPageFailed')}
          action={{ label: t('common:retry'), onPress: fetchNextPage }}
        />
      );
    }
    if (hasNextPage) return <DocumentListSkeleton rowCount={1} />;
    return (
      filingDayCount !== null && <LockedRow label={t('locked', { dayCount: filingDayCount })} />
    );
  }

  return (
    <>
      {!isFetchNextPageError && <OfflineBanner query={query} />}
      <List
        // New criteria start at the top.
        key={JSON.stringify(criteria)}
        testID="filing-list"
        data={filings}
        keyExtractor={({ receiptNo }) => receiptNo}
        renderItem={({ item, index }) => (
          <>
            {item.date !== filings?.[index - 1]?.date && <DateHeading date={item.date} />}
            <FilingRow filing={item} heading="company" />
          </>
        )}
        onEndReached={() => hasNextPage && !isFetching && void fetchNextPage()}
        onEndReachedThreshold={1}
        ListEmptyComponent={<View style={styles.spaced}>{renderEmpty()}</View>}
        ListFooterComponent={currentData && <View style={styles.spaced}>{renderFooter()}</View>}
        onRefresh={() => query.refetch({ refetchCachedPages: false })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  spaced: { paddingTop: spacing.md },
});
