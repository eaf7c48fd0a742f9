import type { Mover } from '@yukgak/domain/documents/home';
import { TIER_LIMITS } from '@yukgak/domain/limits';
import Activity from 'lucide-react-native/icons/activity';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ScreenProps } from '../../app/routes';
import { LockedRow } from '../../components/LockedRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryFallback } from '../../components/QueryFallback';
import { QueryView } from '../../components/QueryView';
import { StockListSkeleton } from '../../components/StockListSkeleton';
import { useFormat } from '../../components/useFormat';
import { useHomeSnapshot } from '../../store/homeSnapshots';
import { useProMovers } from '../../store/movers';
import { useScreener } from '../../store/screeners';
import { spacing } from '../../theme/tokens';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Text } from '../../ui/Text';
import { MoverRow } from './MoverRow';

export function MoversScreen({ route }: ScreenProps<'Movers'>): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const { formatDate } = useFormat();
  const query = useHomeSnapshot(route.params.region);
  const snapshot = query.currentData;
  const proMovers = useProMovers(snapshot);
  const movers: Mover[] = proMovers?.currentData ?? snapshot?.movers ?? [];
  const screener = useScreener(route.params.region).currentData;
  const rowsByCode = screener?.date === snapshot?.date ? screener?.rowsByCode : undefined;

  function renderFooter(): ReactElement | null {
    // A list shorter than the free tier's cap is already complete.
    if (movers.length < TIER_LIMITS.free.moverCount || proMovers?.currentData) return null;
    return proMovers ? (
      <QueryFallback
        query={proMovers}
        skeleton={<StockListSkeleton rowCount={4} />}
        errorTitle={t('movers.loadFailed')}
      />
    ) : (
      <LockedRow label={t('movers.locked', { count: TIER_LIMITS.pro.moverCount })} />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('movers.title')} />
      <OfflineBanner query={query} date={snapshot?.date} />
      <List
        data={movers}
        keyExtractor={(mover) => mover.code}
        renderItem={({ item }) => <MoverRow mover={item} row={rowsByCode?.get(item.code)} />}
        onRefresh={() => Promise.all([query.refetch(), proMovers?.refetch()])}
        ListHeaderComponent={
          snapshot?.previousDate ? (
            <Text size={13} color="muted" style={styles.period}>
              {t('movers.period', {
                region: t(`common:regions.${snapshot.region}`),
                previousDate: formatDate(snapshot.previousDate),
                date: formatDate(snapshot.date),
              })}
            </Text>
          ) : null
        }
        ListEmptyComponent={
          <QueryView query={query} skeleton={<StockListSkeleton rowCount={5} />}>
            {() => (
              <EmptyState
                icon={Activity}
                title={t('movers.emptyTitle')}
                message={t('movers.emptyMessage')}
              />
            )}
          </QueryView>
        }
        ListFooterComponent={renderFooter()}
        ListFooterComponentStyle={styles.footer}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  period: { marginBottom: spacing.sm },
  footer: { marginTop: spacing.md },
});
