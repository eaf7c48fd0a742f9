import { skipToken } from '@reduxjs/toolkit/query';
import type { DailyScore } from '@yukgak/domain/documents/scores';
import type { HistoryPoint, StockDocument } from '@yukgak/domain/documents/stocks';
import { getHistoryStartDate, listHistoryDays } from '@yukgak/domain/historyWindow';
import { TIER_LIMITS } from '@yukgak/domain/limits';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppNavigation } from '../../app/routes';
import { QueryView } from '../../components/QueryView';
import { useLimits, useProUid } from '../../store/sessionHooks';
import { useGetStockHistoryQuery } from '../../store/stockSections';
import { useToday } from '../../store/useToday';
import { radii, spacing } from '../../theme/tokens';
import { SectionLabel } from '../../ui/SectionLabel';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Skeleton } from '../../ui/Skeleton';
import { SkeletonGroup } from '../../ui/SkeletonGroup';
import { HistoryChart } from './HistoryChart';

const FREE_DAY_COUNT = TIER_LIMITS.free.historyDayCount;
const DAY_COUNTS: number[] = [FREE_DAY_COUNT, TIER_LIMITS.pro.historyDayCount];
const CHART_CARD_HEIGHT = 260;

export function HistorySection({
  stock,
  score,
}: {
  stock: StockDocument;
  score: DailyScore;
}): ReactElement {
  const { t } = useTranslation(['stockDetail', 'common']);
  const navigation = useAppNavigation();
  const today = useToday();
  const uid = useProUid();
  const { historyDayCount } = useLimits();
  // Starting above every limit opens the tier's longest window, and follows a purchase or an expiry.
  const [chosenDayCount, setChosenDayCount] = useState(Infinity);
  const dayCount = Math.min(chosenDayCount, historyDayCount);
  const startDate = getHistoryStartDate(stock.date, today, dayCount);
  const needsLongHistory = dayCount > FREE_DAY_COUNT;
  const query = useGetStockHistoryQuery(
    needsLongHistory && uid ? { uid, code: stock.code } : skipToken,
  );

  const options = DAY_COUNTS.map((value) => {
    const label = t('history.dayCount', { dayCount: value });
    return value > historyDayCount
      ? { value, label: `${label} · PRO`, accessibilityLabel: t('common:needsPro', { label }) }
      : { value, label };
  });

  function selectDayCount(value: number): void {
    setChosenDayCount(value);
    if (value > historyDayCount) navigation.navigate('Paywall');
  }

  function renderChart(history: HistoryPoint[]): ReactElement {
    return (
      <HistoryChart days={listHistoryDays(history, score.region, startDate)} latestScore={score} />
    );
  }

  const skeleton = (
    <SkeletonGroup>
      <Skeleton height={CHART_CARD_HEIGHT} radius={radii.lg} />
    </SkeletonGroup>
  );

  return (
    <>
      <SectionLabel
        label={t('history.title')}
        trailing={
          <SegmentedControl
            accessibilityLabel={t('history.period')}
            options={options}
            value={dayCount}
            onChange={selectDayCount}
          />
        }
        style={styles.label}
      />
      {needsLongHistory ? (
        <QueryView query={query} skeleton={skeleton} errorTitle={t('history.errorTitle')}>
          {renderChart}
        </QueryView>
      ) : (
        renderChart(stock.history)
      )}
    </>
  );
}

const styles = StyleSheet.create({
  label: { flexWrap: 'wrap', marginTop: spacing.md, marginBottom: spacing.xs },
});
