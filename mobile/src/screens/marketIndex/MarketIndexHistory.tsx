import type { IsoDate } from '@yukgak/domain/dates';
import type { MarketIndex, MarketIndexId } from '@yukgak/domain/documents/market';
import { formatNumber } from '@yukgak/domain/format';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LineChart } from '../../components/LineChart';
import type { ChartSeries } from '../../components/LineChartPlot';
import { MarketIndexReading } from '../../components/market/MarketIndexReading';
import { MARKET_INDEX_COLORS, MARKET_INDEX_IDS } from '../../components/market/marketIndexSeries';
import { useDescribeMarketIndex } from '../../components/market/useDescribeMarketIndex';
import { useFormat } from '../../components/useFormat';
import { spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { IndexComponents } from './IndexComponents';

const INDEX_DOMAIN = { minimum: 0, maximum: 100 };

/** `days` is oldest first. The components follow the day that is selected on the chart. */
export function MarketIndexHistory({ days }: { days: MarketIndex[] }): ReactElement | null {
  const { t } = useTranslation('market');
  const { formatDate } = useFormat();
  const describeMarketIndex = useDescribeMarketIndex();
  const [selectedDate, setSelectedDate] = useState<IsoDate>();
  const dates = days.map(({ date }) => date);
  const selectedDay = days.find(({ date }) => date === selectedDate);
  const day = selectedDay ?? days.at(-1);
  if (!day) return null;

  function createSeries(indexId: MarketIndexId): Required<ChartSeries> {
    return {
      values: days.map((entry) => entry[indexId]),
      color: MARKET_INDEX_COLORS[indexId],
      domain: INDEX_DOMAIN,
    };
  }

  return (
    <View>
      <Card style={styles.card}>
        <View style={styles.caption}>
          <Text size={13} weight="semibold">
            {formatDate(day.date, 'weekday')}
          </Text>
          <Text size={12} color="muted" mono>
            KOSPI {formatNumber(day.kospiClose, { fractionDigits: 2 })}
          </Text>
        </View>
        <View style={styles.readings}>
          {MARKET_INDEX_IDS.map((indexId) => (
            <View key={indexId} style={styles.reading}>
              <MarketIndexReading indexId={indexId} value={day[indexId]} />
            </View>
          ))}
        </View>
        <LineChart
          dates={dates}
          series={createSeries('sentiment')}
          secondarySeries={createSeries('overheat')}
          selectedIndex={selectedDay ? days.indexOf(selectedDay) : null}
          onSelect={(index) => setSelectedDate(dates[index])}
          accessibilityLabel={t('index.chart', { dayCount: days.length })}
          accessibilityValueText={`${formatDate(day.date)}, ${describeMarketIndex(day)}`}
        />
      </Card>
      <IndexComponents indexId="overheat" day={day} />
      <IndexComponents indexId="sentiment" day={day} />
      <Text size={12} color="muted" style={styles.method}>
        {t('index.method')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  readings: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  reading: { flexGrow: 1, minWidth: '45%' },
  method: { marginTop: spacing.lg },
});
