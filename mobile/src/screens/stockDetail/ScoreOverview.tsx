import type { StockDocument } from '@yukgak/domain/documents/stocks';
import { CARD_COUNT, POOL_SIZE } from '@yukgak/domain/parts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StockPreview } from '../../app/routes';
import { ChangeText } from '../../components/ChangeText';
import { joinDetails } from '../../components/joinDetails';
import { LabelledHexagon } from '../../components/LabelledHexagon';
import { ScoreText } from '../../components/ScoreText';
import { useFormat } from '../../components/useFormat';
import { spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { SectionLabel } from '../../ui/SectionLabel';
import { Skeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { useIsNarrowScreen } from '../../ui/useIsNarrowScreen';
import { ScoreBasis } from './ScoreBasis';

interface ScoreOverviewProps {
  preview: StockPreview;
  stock: StockDocument | undefined;
  isLoading: boolean;
}

export function ScoreOverview({
  preview,
  stock,
  isLoading,
}: ScoreOverviewProps): ReactElement | null {
  const { t } = useTranslation(['stockDetail', 'stock']);
  const { formatDate } = useFormat();
  const isNarrowScreen = useIsNarrowScreen();
  const { total, parts, delta, rank, market } = preview;
  if (typeof total !== 'number') return null;

  const score = stock?.score;
  const label = score
    ? t(stock.unscoredReason ? 'score.last' : 'score.dated', { date: formatDate(score.date) })
    : t('stock:score');
  const standing = joinDetails(
    typeof rank === 'number' &&
      t('score.rank', { rank, stockCount: market === 'US' ? CARD_COUNT : POOL_SIZE }),
    rank === null && t('score.unranked'),
    score && t('score.topPercent', { percent: score.topPercent }),
  );

  return (
    <Card style={styles.card}>
      <View style={styles.overview}>
        <View style={styles.figures}>
          <SectionLabel label={label} isCompact />
          <View style={styles.totalRow}>
            <ScoreText
              total={total}
              size={56}
              weight="bold"
              testID="detail-total"
              accessibilityLabel={t('stock:scoreValue', { total })}
            />
            <Text aria-hidden size={12} color="muted" mono>
              /100
            </Text>
          </View>
          {delta === 0 ? (
            <Text size={12} color="muted">
              {t('score.unchanged')}
            </Text>
          ) : (
            <ChangeText value={delta} size={14} />
          )}
          <Text size={12} color="secondary">
            {standing}
          </Text>
        </View>
        <View style={styles.hexagon}>
          <LabelledHexagon size={isNarrowScreen ? 88 : 104} parts={parts} />
        </View>
      </View>
      {score && <ScoreBasis score={score} />}
      {isLoading && (
        <View style={styles.placeholder}>
          <Skeleton height={14} />
          <Skeleton width="60%" height={14} />
          <Skeleton width="75%" height={24} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  // With large text the hexagon wraps under the figures.
  overview: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: spacing.md },
  figures: { flexGrow: 1, gap: 2 },
  totalRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  hexagon: { flexGrow: 1 },
  placeholder: { gap: spacing.md },
});
