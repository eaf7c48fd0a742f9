import Newspaper from 'lucide-react-native/icons/newspaper';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DigestAlertRow } from '../../components/account/DigestAlertRow';
import { PushPermissionBanner } from '../../components/account/PushPermissionBanner';
import { FindStockState } from '../../components/FindStockState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryFallback } from '../../components/QueryFallback';
import { QueryView } from '../../components/QueryView';
import { StockListSkeleton } from '../../components/StockListSkeleton';
import { useGetDigestsInfiniteQuery } from '../../store/digests';
import { replaceQueryData } from '../../store/queryState';
import { spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { List } from '../../ui/List';
import { DigestCard } from './DigestCard';

export function DigestList({ uid }: { uid: string }): ReactElement {
  const { t } = useTranslation('digests');
  const digestsQuery = useGetDigestsInfiniteQuery(uid, { refetchOnMountOrArgChange: true });
  const { currentData, hasNextPage, isFetching, fetchNextPage } = digestsQuery;
  const digests = useMemo(() => currentData?.pages.flat(), [currentData]);
  const query = replaceQueryData(digestsQuery, digests);

  return (
    <>
      <OfflineBanner query={query} />
      <List
        data={digests}
        keyExtractor={({ weekOf }) => weekOf}
        renderItem={({ item }) => <DigestCard digest={item} />}
        onEndReached={() => hasNextPage && !isFetching && void fetchNextPage()}
        onRefresh={query.refetch}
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
              <FindStockState
                icon={Newspaper}
                title={t('empty.title')}
                message={t('empty.message')}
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
