import type { StockCard } from '@yukgak/domain/documents/home';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChangeText } from '../../components/ChangeText';
import { Hexagon } from '../../components/Hexagon';
import { joinDetails } from '../../components/joinDetails';
import { ScoreText } from '../../components/ScoreText';
import { useDescribeStock } from '../../components/useDescribeStock';
import { useFormat } from '../../components/useFormat';
import { useMarketName } from '../../components/useMarketName';
import { useOpenStock } from '../../components/useOpenStock';
import { spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';

export const ScoreCard = memo(function ScoreCard({ card }: { card: StockCard }): ReactElement {
  const { t } = useTranslation('stock');
  const { getName, localize } = useFormat();
  const getMarketName = useMarketName();
  const describeStock = useDescribeStock();
  const openStock = useOpenStock();
  const summary = localize(card.shortSummary, card.shortSummaryKo);
  const listing = joinDetails(
    getMarketName(card.market),
    card.usGroup && card.code,
    card.usGroup && t(`usGroups.${card.usGroup}`),
  );

  return (
    <Card
      padding="compact"
      accessibilityLabel={describeStock(
        card,
        t('rankValue', { rank: card.rank }),
        listing,
        summary,
      )}
      onPress={() => openStock(card)}
      style={styles.card}
      testID="score-card"
    >
      <Hexagon size={48} parts={card.parts} />
      <View style={styles.labels}>
        <Text size={15} weight="semibold" numberOfLines={2}>
          {getName(card)}
        </Text>
        <Text size={12} color="muted">
          {joinDetails(t('rank', { rank: card.rank }), listing)}
        </Text>
        <Text size={13} color="secondary">
          {summary}
        </Text>
      </View>
      <View style={styles.figures}>
        <ScoreText total={card.total} size={24} />
        <ChangeText value={card.delta} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    paddingVertical: 10,
  },
  labels: { flex: 1, gap: 1 },
  figures: { alignItems: 'flex-end' },
});
