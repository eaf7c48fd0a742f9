import type { MarketIndex, MarketIndexId } from '@yukgak/domain/documents/market';
import { formatNumber } from '@yukgak/domain/format';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChangeText } from '../../components/ChangeText';
import { MarketIndexReading } from '../../components/market/MarketIndexReading';
import { MARKET_INDEX_IDS } from '../../components/market/marketIndexSeries';
import { useBandName } from '../../components/market/useBandName';
import { useDescribeMarketIndex } from '../../components/market/useDescribeMarketIndex';
import { useFormat } from '../../components/useFormat';
import { spacing } from '../../theme/tokens';
import { EmptySection } from './EmptySection';
import { MarketIndexTrend } from './MarketIndexTrend';
import { SectionCard } from './SectionCard';
import { SummaryRow } from './SummaryRow';
import { SummarySheet } from './SummarySheet';

function getIndexChange(
  day: MarketIndex,
  previousDay: MarketIndex | undefined,
  indexId: MarketIndexId,
): number | null {
  const value = day[indexId];
  const previousValue = previousDay?.[indexId] ?? null;
  return value === null || previousValue === null ? null : value - previousValue;
}

/** `days` is oldest first. */
export function MarketIndexSection({ days }: { days: MarketIndex[] }): ReactElement {
  const { t } = useTranslation(['market', 'stock']);
  const { formatDate } = useFormat();
  const describeMarketIndex = useDescribeMarketIndex();
  const getBandName = useBandName();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('index.title');
  const day = days.at(-1);
  const previousDay = days.at(-2);
  if (!day) return <EmptySection title={title} />;

  const kospiClose = formatNumber(day.kospiClose, { fractionDigits: 2 });
  const kospiPercentChange = previousDay && 100 * (day.kospiClose / previousDay.kospiClose - 1);

  return (
    <>
      <SectionCard
        title={title}
        note={`KOSPI ${kospiClose}`}
        summary={describeMarketIndex(day)}
        onPress={() => setIsSheetOpen(true)}
      >
        <View style={styles.preview}>
          <View style={styles.readings}>
            {MARKET_INDEX_IDS.map((indexId) => (
              <MarketIndexReading key={indexId} indexId={indexId} value={day[indexId]} />
            ))}
          </View>
          <MarketIndexTrend days={days} />
        </View>
      </SectionCard>
      <SummarySheet
        isOpen={isSheetOpen}
        title={title}
        description={t('index.summary', { date: formatDate(day.date) })}
        fullScreen="MarketIndex"
        onClose={() => setIsSheetOpen(false)}
      >
        {MARKET_INDEX_IDS.map((indexId) => (
          <SummaryRow
            key={indexId}
            title={t(`stock:marketIndexes.${indexId}`)}
            subtitle={getBandName(indexId, day[indexId])}
            figure={String(day[indexId] ?? '–')}
            change={<ChangeText value={getIndexChange(day, previousDay, indexId)} />}
          />
        ))}
        <SummaryRow
          title="KOSPI"
          subtitle={t('index.close')}
          figure={kospiClose}
          change={<ChangeText value={kospiPercentChange} fractionDigits={2} suffix="%" />}
        />
      </SummarySheet>
    </>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  readings: { gap: spacing.xs },
});
