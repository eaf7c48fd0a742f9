import { FlashList } from '@shopify/flash-list';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../app/routes';
import { DigestAlertRow } from '../../components/account/DigestAlertRow';
import { PushPermissionBanner } from '../../components/account/PushPermissionBanner';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryFallback } from '../../components/QueryFallback';
import { QueryView } from '../../components/QueryView';
import { StockListSkeleton } from '../../components/StockListSkeleton';
import { useGetDigestsInfiniteQuery } from '../../store/digests';
import { replaceQueryData } from '../../store/queryState';
import { spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListCell } from '../../ui/ListCell';
import { useContentPadding } from '../../ui/useContentPadding';
import { useRefreshControl } from '../../ui/useRefreshControl';
import { DigestCard } from './DigestCard';

export function DigestList({ uid }: { uid: string }): ReactElement {
  const { t } = useTranslation(['digests', 'watchlist']);
  const navigation = useAppNavigation();
  const digestsQuery = useGetDigestsInfiniteQuery(uid, { refetchOnMountOrArgChange: true });
  const { currentData, hasNextPage, isFetching, fetchNextPage } = digestsQuery;
  const digests = useMemo(() => currentData?.pages.flat(), [currentData]);
  const query = replaceQueryData(digestsQuery, digests);

  return (
    <>
      <OfflineBanner query={query} />
      <FlashList
        data={digests}
        keyExtractor={({ weekOf }) => weekOf}
        renderItem={({ item }) => <DigestCard digest={item} />}
        onEndReached={() => hasNextPage && !isFetching && void fetchNextPage()}
        maintainVisibleContentPosition={{ disabled: true }}
        CellRendererComponent={ListCell}
        contentContainerStyle={useContentPadding()}
        refreshControl={useRefreshControl(query.refetch)}
        ListHeaderComponent={
          <View style={styles.header}>
            <PushPermissionBanner />
            <Card padding="rows">
              <DigestAlertRow />
            </Card>
          </View>
        }
        ListEmptyComponent={
          <QueryView
            query={query}
            skeleton={<StockListSkeleton rowCount={4} isCardList />}
            errorTitle={t('errorTitle')}
          >
            {() => (
              <EmptyState
                icon={Newspaper}
                title={t('empty.title')}
                message={t('empty.message')}
                action={{
                  label: t('watchlist:empty.action'),
                  onPress: () => navigation.navigate('Search'),
                }}
              />
            )}
          </QueryView>
        }
        ListFooterComponent={
          hasNextPage ? (
            <QueryFallback
              query={{ ...query, refetch: fetchNextPage }}
              skeleton={<StockListSkeleton rowCount={1} isCardList />}
            />
          ) : null
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm, marginBottom: spacing.lg } });
