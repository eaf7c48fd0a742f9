import { formatNumber } from '@yukgak/domain/format';
import { summarizeScores } from '@yukgak/domain/watchlist';
import type { TrackedScore } from '@yukgak/domain/watchlist';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { StatTile } from '../../ui/StatTile';
import { ChangeText } from '../ChangeText';

interface ScoreSummaryTilesProps {
  scores: TrackedScore[];
  countLabel: string;
  changeLabel: string;
}

/** The count, the average score and the average change of a group of stocks. */
export function ScoreSummaryTiles({
  scores,
  countLabel,
  changeLabel,
}: ScoreSummaryTilesProps): ReactElement {
  const { t } = useTranslation('watchlist');
  const { averageTotal, averageChange } = summarizeScores(scores);
  return (
    <View style={styles.tiles}>
      <StatTile label={countLabel} value={formatNumber(scores.length)} />
      <StatTile
        label={t('summary.averageTotal')}
        value={averageTotal === null ? '–' : formatNumber(averageTotal, { fractionDigits: 1 })}
      />
      <StatTile
        label={changeLabel}
        value={
          averageChange === null ? (
            '–'
          ) : (
            <ChangeText value={averageChange} fractionDigits={1} size={20} weight="semibold" />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ tiles: { flexDirection: 'row', gap: spacing.sm } });
