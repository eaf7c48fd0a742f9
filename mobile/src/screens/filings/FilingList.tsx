import { FlashList } from '@shopify/flash-list';
import type { IsoDate } from '@yukgak/domain/dates';
import type { Filing, FilingType } from '@yukgak/domain/documents/feeds';
import FileText from 'lucide-react-native/icons/file-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DocumentListSkeleton } from '../../components/DocumentListSkeleton';
import { FilingRow } from '../../components/FilingRow';
import { LockedRow } from '../../components/LockedRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryFallback } from '../../components/QueryFallback';
import { useFormat } from '../../components/useFormat';
import { useFilingStartDate, useGetFilingsInfiniteQuery } from '../../store/filings';
import type { FilingScope } from '../../store/queries/filings';
import { useLimits, useUser } from '../../store/sessionHooks';
import { useToday } from '../../store/useToday';
import { spacing } from '../../theme/tokens';
import type { Action } from '../../ui/action';
import { Banner } from '../../ui/Banner';
import { EmptyState } from '../../ui/EmptyState';
import { ListCell } from '../../ui/ListCell';
import { SectionLabel } from '../../ui/SectionLabel';
import { useContentPadding } from '../../ui/useContentPadding';
import { useRefreshControl } from '../../ui/useRefreshControl';

export const SKELETON_ROW_COUNT = 8;

export interface FilingListProps {
  scope: FilingScope;
  type: FilingType | null;
  onShowAllTypes: () => void;
  /** Undefined when the scope is already all stocks. */
  onShowAllStocks: (() => void) | undefined;
}

type ListItem = Filing | IsoDate;

function insertDateHeadings(filings: Filing[]): ListItem[] {
  return filings.flatMap((filing, index) =>
    filing.date === filings[index - 1]?.date ? [filing] : [filing.date, filing],
  );
}

function DateHeading({ date }: { date: IsoDate }): ReactElement {
  const { formatDate } = useFormat();
  const isThisYear = useToday().startsWith(date.slice(0, 4));
  return (
    <SectionLabel
      label={formatDate(date, isThisYear ? 'weekday' : 'long')}
      isCompact
      style={styles.heading}
    />
  );
}

function renderItem({ item }: { item: ListItem }): ReactElement {
  return typeof item === 'string' ? (
    <DateHeading date={item} />
  ) : (
    <FilingRow filing={item} heading="company" />
  );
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
  const items = useMemo(
    () => insertDateHeadings(currentData?.pages.flatMap((page) => page.documents) ?? []),
    [currentData],
  );
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(() => query.refetch({ refetchCachedPages: false }));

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
      <FlashList
        // New criteria start at the top.
        key={JSON.stringify(criteria)}
        testID="filing-list"
        data={items}
        renderItem={renderItem}
        CellRendererComponent={ListCell}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.receiptNo)}
        getItemType={(item) => typeof item}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => hasNextPage && !isFetching && void fetchNextPage()}
        onEndReachedThreshold={1}
        ListEmptyComponent={<View style={styles.spaced}>{renderEmpty()}</View>}
        ListFooterComponent={currentData && <View style={styles.spaced}>{renderFooter()}</View>}
        contentContainerStyle={contentPadding}
        refreshControl={refreshControl}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.lg },
  spaced: { paddingTop: spacing.md },
});
