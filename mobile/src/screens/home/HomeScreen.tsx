import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import type { StockCard } from '@yukgak/domain/documents/home';
import type { Region } from '@yukgak/domain/markets';
import { useMemo, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotPublishedState } from '../../components/NotPublishedState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { TabHeader } from '../../components/TabHeader';
import { useHomeSnapshot } from '../../store/homeSnapshots';
import { useProMovers } from '../../store/movers';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { CardListHeading } from './CardListHeading';
import type { UsGroupFilter } from './CardListHeading';
import { HomeFooter } from './HomeFooter';
import { HomeSkeleton } from './HomeSkeleton';
import { MarketGauges } from './MarketGauges';
import { MoversStrip } from './MoversStrip';
import { RegionBar } from './RegionBar';
import { ScoreCard } from './ScoreCard';

const renderCard: ListRenderItem<StockCard> = ({ item }) => <ScoreCard card={item} />;

export function HomeScreen(): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const [region, setRegion] = useState<Region>('KR');
  const [usGroup, setUsGroup] = useState<UsGroupFilter>('all');
  const query = useHomeSnapshot(region);
  const snapshot = query.currentData;
  const proMovers = useProMovers(snapshot);

  const list = useRef<FlashListRef<StockCard>>(null);
  useScrollToTop(list);

  const cards = useMemo(() => {
    const allCards = snapshot?.cards ?? [];
    return region === 'US' && usGroup !== 'all'
      ? allCards.filter((card) => card.usGroup === usGroup)
      : allCards;
  }, [snapshot, region, usGroup]);

  return (
    <Screen>
      <TabHeader title={t('common:appName')} hasLogo />
      <OfflineBanner query={query} date={snapshot?.date} />
      <List
        ref={list}
        data={cards}
        keyExtractor={(card) => card.code}
        renderItem={renderCard}
        onRefresh={() => Promise.all([query.refetch(), proMovers?.refetch()])}
        testID="home-list"
        ListHeaderComponent={
          <>
            <RegionBar region={region} onRegionChange={setRegion} snapshot={snapshot} />
            {snapshot && (
              <>
                {snapshot.marketIndex && <MarketGauges marketIndex={snapshot.marketIndex} />}
                <MoversStrip
                  key={region}
                  region={region}
                  movers={proMovers?.currentData ?? snapshot.movers}
                />
                <CardListHeading
                  snapshot={snapshot}
                  usGroup={usGroup}
                  onUsGroupChange={setUsGroup}
                />
              </>
            )}
          </>
        }
        ListEmptyComponent={
          <QueryView query={query} skeleton={<HomeSkeleton />} errorTitle={t('loadFailed')}>
            {() => <NotPublishedState onRetry={query.refetch} />}
          </QueryView>
        }
        ListFooterComponent={snapshot ? <HomeFooter /> : null}
      />
    </Screen>
  );
}
