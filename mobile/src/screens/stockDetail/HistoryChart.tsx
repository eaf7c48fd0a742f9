import { HISTORY_START_DATE } from '@yukgak/domain/calendar';
import type { IsoDate } from '@yukgak/domain/dates';
import type { DailyScore } from '@yukgak/domain/documents/scores';
import { getScoreAxisRange } from '@yukgak/domain/historyWindow';
import type { HistoryDay } from '@yukgak/domain/historyWindow';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LineChart } from '../../components/LineChart';
import { useFormat } from '../../components/useFormat';
import { spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { Text } from '../../ui/Text';
import { DayComparison } from './DayComparison';
import { LegendItem } from './LegendItem';
import { SectionNote } from './SectionNote';

interface HistoryChartProps {
  days: HistoryDay[];
  latestScore: DailyScore;
}

export function HistoryChart({ days, latestScore }: HistoryChartProps): ReactElement {
  const { t } = useTranslation(['stockDetail', 'stock', 'common']);
  const { formatDate, formatPrice } = useFormat();
  const [selectedDate, setSelectedDate] = useState<IsoDate>();
  const points = days.flatMap((day) => day.point ?? []);
  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint) return <SectionNote message={t('common:noData')} />;

  const selectedDay = days.find((day) => day.date === selectedDate);
  const { date, point } = selectedDay ?? { date: lastPoint.date, point: lastPoint };
  const close = point && formatPrice(point.close, latestScore.region);
  const backfilledIndices = days.flatMap((day, index) => (day.point?.isBackfilled ? [index] : []));

  function getNote(): string {
    if (point) return t('history.hint');
    if (date >= HISTORY_START_DATE) return t('history.notScored');
    return t('history.startsOn', { date: formatDate(HISTORY_START_DATE, 'long') });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.legend}>
        <Text size={12} color="secondary" style={styles.date}>
          {formatDate(date)}
        </Text>
        <View style={styles.legend}>
          <LegendItem
            color="score"
            label={point ? t('stock:score') : t('common:noData')}
            value={point?.total}
          />
          {close && <LegendItem color="muted" label={t('history.close')} value={close} />}
        </View>
      </View>
      <LineChart
        dates={days.map((day) => day.date)}
        series={{
          values: days.map((day) => day.point?.total ?? null),
          color: 'score',
          domain: getScoreAxisRange(points.map(({ total }) => total)),
        }}
        secondarySeries={{ values: days.map((day) => day.point?.close ?? null), color: 'muted' }}
        markedIndices={backfilledIndices}
        selectedIndex={selectedDay ? days.indexOf(selectedDay) : null}
        onSelect={(index) => setSelectedDate(days[index]?.date)}
        accessibilityLabel={t('history.summary', {
          firstTotal: firstPoint.total,
          firstDate: formatDate(firstPoint.date),
          lastTotal: lastPoint.total,
          lastDate: formatDate(lastPoint.date),
        })}
        accessibilityValueText={
          point
            ? t('history.daySummary', { date: formatDate(date), total: point.total, close })
            : `${formatDate(date)}, ${t('common:noData')}`
        }
      />
      {backfilledIndices.length > 0 && (
        <LegendItem color="muted" label={t('history.backfilled')} isHollow />
      )}
      <Divider />
      {point && date !== latestScore.date ? (
        <DayComparison point={point} latestScore={latestScore} />
      ) : (
        <Text size={12} color="muted">
          {getNote()}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    maxWidth: '100%',
    columnGap: spacing.md,
  },
  date: { flexGrow: 1 },
});
