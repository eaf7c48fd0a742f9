import { skipToken } from '@reduxjs/toolkit/query';
import type { IsoDate } from '@yukgak/domain/dates';
import type { DailyScore } from '@yukgak/domain/documents/scores';
import { useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../components/useFormat';
import { useProUid } from '../../store/sessionHooks';
import { useGetDailyScoreQuery } from '../../store/stockSections';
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
  const [debouncedDate, setDebouncedDate] = useState<IsoDate>();
  const query = useGetDailyScoreQuery(
    debouncedDate === date ? { uid, code: latestScore.code, date } : skipToken,
  );

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedDate(date), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [date]);

  function renderSummary(score: DailyScore | null): ReactNode {
    return (
      <Text size={13}>{score ? localize(score.summary, score.summaryKo) : t('common:noData')}</Text>
    );
  }

  function renderEarlierSummary(): ReactNode {
    if (query.currentData !== undefined) return renderSummary(query.currentData);
    if (!query.isError)
      return PLACEHOLDER_WIDTHS.map((width) => (
        <Skeleton key={width} width={width} style={styles.placeholder} />
      ));
    return (
      <>
        <Text size={13} color="muted">
          {t('history.summaryFailed')}
        </Text>
        <Button variant="link" size="small" label={t('common:retry')} onPress={query.refetch} />
      </>
    );
  }

  return (
    <View style={styles.row}>
      {[
        { date, summary: renderEarlierSummary() },
        { date: latestScore.date, summary: renderSummary(latestScore) },
      ].map((column, index) => (
        <View key={index} style={styles.column}>
          <Text size={11} weight="semibold" color="muted">
            {formatDate(column.date)}
          </Text>
          {column.summary}
        </View>
      ))}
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
