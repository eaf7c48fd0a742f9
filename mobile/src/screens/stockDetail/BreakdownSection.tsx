import type { DailyScore } from '@yukgak/domain/documents/scores';
import type { StockDocument } from '@yukgak/domain/documents/stocks';
import { formatNumber } from '@yukgak/domain/format';
import { computeWeightedSum, PART_IDS } from '@yukgak/domain/parts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../app/routes';
import { ScoreText } from '../../components/ScoreText';
import { spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { PartBar } from './PartBar';

export function BreakdownSection({
  stock,
  score,
}: {
  stock: StockDocument;
  score: DailyScore;
}): ReactElement {
  const { t } = useTranslation('stockDetail');
  const navigation = useAppNavigation();
  const sum = formatNumber(computeWeightedSum(score.parts) / 100, { fractionDigits: 2 });
  const notes = [
    stock.market === 'US' && t('breakdown.usNote'),
    stock.isFinancial && t('breakdown.financialNote'),
  ].filter(Boolean);

  return (
    <>
      <SectionLabel
        label={t('breakdown.title')}
        trailing={
          <Button
            variant="link"
            size="small"
            label={t('breakdown.methodology')}
            onPress={() => navigation.navigate('Methodology')}
          />
        }
      />
      <Card padding="rows">
        {PART_IDS.map((partId) => (
          <PartBar
            key={partId}
            partId={partId}
            value={score.parts[partId]}
            isImputed={score.imputedParts.includes(partId)}
            metrics={stock.metrics}
          />
        ))}
        <View
          accessible
          accessibilityLabel={t('breakdown.totalSummary', { sum, total: score.total })}
          style={styles.totalRow}
        >
          <Text weight="semibold" style={styles.totalLabel}>
            {t('breakdown.total')}
          </Text>
          <Text size={12} color="muted" mono>{`${sum} →`}</Text>
          <ScoreText total={score.total} size={17} />
        </View>
      </Card>
      {notes.length > 0 && (
        <Text size={12} color="muted" style={styles.note}>
          {notes.join(' ')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  totalRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  totalLabel: { flex: 1 },
  note: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
});
