import { skipToken } from '@reduxjs/toolkit/query';
import { addDays } from '@yukgak/domain/dates';
import type { IsoDate } from '@yukgak/domain/dates';
import type { DailyScore } from '@yukgak/domain/documents/scores';
import { useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../components/useFormat';
import { useLimits, useProUid } from '../../store/sessionHooks';
import { useGetDailyScoreQuery } from '../../store/stockSections';
import { useToday } from '../../store/useToday';
import { createUseStyles } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Skeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';

/** A date is read only after it has stayed selected this long, so that a scrub sends one request. */
const DEBOUNCE_DELAY_MS = 300;
const PLACEHOLDER_WIDTHS = ['100%', '90%', '60%'] as const;

export function DaySummaries({
  date,
  latestScore,
}: {
  date: IsoDate;
  latestScore: DailyScore;
}): ReactElement {
  const { t } = useTranslation(['stockDetail', 'common']);
  const styles = useStyles();
  const { localize, formatDate } = useFormat();
  const uid = useProUid();
  const { historyDayCount } = useLimits();
  const isReadable = date >= addDays(useToday(), -historyDayCount);
  const [debouncedDate, setDebouncedDate] = useState<IsoDate>();
  const query = useGetDailyScoreQuery(
    isReadable && debouncedDate === date ? { uid, code: latestScore.code, date } : skipToken,
  );

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedDate(date), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [date]);

  function renderDate(headingDate: IsoDate): ReactNode {
    return (
      <Text size={11} weight="semibold" color="muted">
        {formatDate(headingDate)}
      </Text>
    );
  }

  function renderSummary(score: DailyScore | null): ReactNode {
    return (
      <Text size={13}>{score ? localize(score.summary, score.summaryKo) : t('common:noData')}</Text>
    );
  }

  function renderNote(message: string): ReactNode {
    return (
      <Text size={13} color="muted">
        {message}
      </Text>
    );
  }

  function renderEarlierSummary(): ReactNode {
    if (!isReadable) return renderNote(t('history.summaryLimit', { dayCount: historyDayCount }));
    if (query.currentData !== undefined) return renderSummary(query.currentData);
    if (query.isError) {
      return (
        <>
          {renderNote(t('history.summaryFailed'))}
          <Button variant="link" size="small" label={t('common:retry')} onPress={query.refetch} />
        </>
      );
    }
    return PLACEHOLDER_WIDTHS.map((width) => (
      <Skeleton key={width} width={width} style={styles.placeholder} />
    ));
  }

  return (
    <View style={styles.row}>
      <View testID="earlier-summary" style={styles.column}>
        {renderDate(date)}
        {renderEarlierSummary()}
      </View>
      <View style={styles.column}>
        {renderDate(latestScore.date)}
        {renderSummary(latestScore)}
      </View>
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  column: {
    flex: 1,
    alignItems: 'flex-start',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surface2,
  },
  placeholder: { marginVertical: 2 },
}));
