import type { StockDocument } from '@yukgak/domain/documents/stocks';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useDeferredValue, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ScreenProps, StockPreview } from '../../app/routes';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryFallback } from '../../components/QueryFallback';
import { useAppDispatch } from '../../store/hooks';
import { useStock } from '../../store/stocks';
import { invalidateStockSections } from '../../store/stockSections';
import { spacing } from '../../theme/tokens';
import { Banner } from '../../ui/Banner';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollContent } from '../../ui/ScrollContent';
import { DetailHeader } from './DetailHeader';
import { DetailSections } from './DetailSections';
import { DetailSkeleton } from './DetailSkeleton';
import { ScoreOverview } from './ScoreOverview';
import { StockHeading } from './StockHeading';
import { UnscoredNotice } from './UnscoredNotice';

/** The scroll offset, in points, at which the stock's name has left the page. */
const TITLE_SCROLL_OFFSET = 32;

function buildPreview(stock: StockDocument): StockPreview {
  const { code, name, nameKo, market, industryId, score, change } = stock;
  return {
    code,
    name,
    nameKo,
    market,
    industryId,
    total: score?.total,
    parts: score?.parts,
    rank: score?.rank,
    delta: change?.delta,
  };
}

export function StockDetailScreen({ route, navigation }: ScreenProps<'StockDetail'>): ReactElement {
  const { code } = route.params;
  const { t } = useTranslation(['stockDetail', 'common']);
  const dispatch = useAppDispatch();
  const query = useStock(code);
  const [isTitleVisible, setIsTitleVisible] = useState(false);
  // The first render holds only the name and the score; React renders the rest in the background.
  const hasPainted = useDeferredValue(true, false);

  const isUnknownCode = query.currentData === null;
  const stock = query.currentData ?? undefined;
  const deferredStock = useDeferredValue(hasPainted ? stock : undefined);
  const preview = stock ? buildPreview(stock) : route.params.preview;

  function refreshStock(): unknown {
    dispatch(invalidateStockSections(code));
    return query.refetch();
  }

  if (isUnknownCode) {
    return (
      <Screen>
        <ScreenHeader />
        <ScrollContent onRefresh={query.refetch}>
          <EmptyState
            icon={SearchX}
            title={t('notFound.title', { code })}
            message={t('notFound.message')}
            action={{ label: t('common:findStock'), onPress: () => navigation.replace('Search') }}
          />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen>
      <DetailHeader
        preview={hasPainted ? preview : undefined}
        stock={stock}
        isTitleVisible={isTitleVisible}
      />
      <OfflineBanner query={query} date={stock?.date} />
      <ScrollContent
        onRefresh={refreshStock}
        onScroll={({ nativeEvent }) =>
          setIsTitleVisible(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)
        }
        scrollEventThrottle={32}
      >
        <View style={styles.overview}>
          {preview && <StockHeading preview={preview} stock={stock} />}
          {stock && <UnscoredNotice stock={stock} />}
          {preview && (
            <ScoreOverview preview={preview} stock={stock} isLoading={!stock && !query.isError} />
          )}
          {stock?.riskFlags.map((riskFlag) => (
            <Banner
              key={riskFlag}
              icon={TriangleAlert}
              tone="warning"
              message={t(`riskFlags.${riskFlag}`)}
            />
          ))}
          {!stock && hasPainted && (
            <QueryFallback
              query={query}
              skeleton={<DetailSkeleton hasPreview={preview !== undefined} />}
              errorTitle={t('errorTitle')}
            />
          )}
        </View>
        {deferredStock && <DetailSections stock={deferredStock} />}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ overview: { gap: spacing.md } });
