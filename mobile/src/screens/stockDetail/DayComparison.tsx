import type { DailyScore } from '@yukgak/domain/documents/scores';
import type { HistoryPoint } from '@yukgak/domain/documents/stocks';
import { PART_IDS } from '@yukgak/domain/parts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChangeText } from '../../components/ChangeText';
import { useFormat } from '../../components/useFormat';
import { createUseStyles } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { Text } from '../../ui/Text';
import { DaySummaries } from './DaySummaries';

interface DayComparisonProps {
  point: HistoryPoint;
  latestScore: DailyScore;
}

/** The scrubbed day's stored parts and summary beside the latest ones. */
export function DayComparison({ point, latestScore }: DayComparisonProps): ReactElement {
  const { t } = useTranslation(['stockDetail', 'stock']);
  const styles = useStyles();
  const { formatDate } = useFormat();
  const headings = [
    formatDate(point.date, 'numeric'),
    formatDate(latestScore.date, 'numeric'),
    t('history.change'),
  ];
  return (
    <View testID="day-comparison" style={styles.table}>
      <View style={styles.row}>
        {headings.map((heading) => (
          <Text
            key={heading}
            size={11}
            weight="semibold"
            color="muted"
            align="right"
            style={styles.cell}
          >
            {heading}
          </Text>
        ))}
      </View>
      {PART_IDS.map((partId) => (
        <ComparisonRow
          key={partId}
          label={t(`stock:parts.${partId}`)}
          earlier={point.parts[partId]}
          latest={latestScore.parts[partId]}
        />
      ))}
      <ComparisonRow
        label={t('breakdown.total')}
        earlier={point.total}
        latest={latestScore.total}
        isTotal
      />
      <DaySummaries date={point.date} latestScore={latestScore} />
    </View>
  );
}

interface ComparisonRowProps {
  label: string;
  earlier: number;
  latest: number;
  isTotal?: boolean;
}

function ComparisonRow({
  label,
  earlier,
  latest,
  isTotal = false,
}: ComparisonRowProps): ReactElement {
  const styles = useStyles();
  const textProps = { size: 13, weight: isTotal ? 'semibold' : 'regular' } as const;
  return (
    <View accessible style={styles.row}>
      <Text {...textProps} color={isTotal ? 'text' : 'secondary'} style={styles.label}>
        {label}
      </Text>
      <Text {...textProps} mono align="right" style={styles.cell}>
        {earlier}
      </Text>
      <Text {...textProps} mono align="right" style={styles.cell}>
        {latest}
      </Text>
      <ChangeText value={latest - earlier} align="right" style={styles.cell} />
    </View>
  );
}

const useStyles = createUseStyles(({ textScale }) => ({
  table: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  label: { flex: 1 },
  cell: { minWidth: 50 * textScale },
}));
