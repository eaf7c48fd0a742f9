import type { DailyScore } from '@yukgak/domain/documents/scores';
import { PART_IDS } from '@yukgak/domain/parts';
import type { PartId } from '@yukgak/domain/parts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LabelledHexagon } from '../../components/LabelledHexagon';
import { MISSING_VALUE } from '../../components/useFigureFormat';
import { useFormat } from '../../components/useFormat';
import { spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import type { ComparedStock } from './compareSlots';
import { ComparisonTable } from './ComparisonTable';
import type { ComparisonRow } from './ComparisonTable';

/** Highlights the highest measured value; an imputed 50 is marked and never wins. */
function buildPartCells(scores: (DailyScore | null)[], partId: PartId): ComparisonRow['cells'] {
  const measuredValues = scores.map((score) =>
    score && !score.imputedParts.includes(partId) ? score.parts[partId] : null,
  );
  const highestValue = Math.max(...measuredValues.filter((value) => value !== null));
  return scores.map((score, index) => {
    if (!score) return { text: MISSING_VALUE };
    const value = score.parts[partId];
    return measuredValues[index] === null
      ? { text: `*${value}` }
      : { text: `${value}`, isHighlighted: value === highestValue };
  });
}

export function PartsComparison({
  comparedStocks,
}: {
  comparedStocks: ComparedStock[];
}): ReactElement {
  const { t } = useTranslation(['compare', 'stock']);
  const { getName } = useFormat();
  // A halted stock's last score belongs to another day's ranking.
  const scores = comparedStocks.map(({ stock }) =>
    stock.unscoredReason === null ? stock.score : null,
  );
  const series = comparedStocks.flatMap(({ color }, index) =>
    scores[index] ? [{ parts: scores[index].parts, color }] : [],
  );
  const rows = PART_IDS.map((partId) => ({
    label: t(`stock:shortParts.${partId}`),
    cells: buildPartCells(scores, partId),
  }));
  const names = comparedStocks.map(({ stock }) => getName(stock)).join(', ');

  return (
    <>
      <SectionLabel label={t('parts')} />
      <Card padding="rows">
        <View style={styles.hexagon}>
          <LabelledHexagon
            size={168}
            series={series}
            accessibilityLabel={t('hexagonSummary', { names })}
          />
        </View>
        <ComparisonTable comparedStocks={comparedStocks} rows={rows} />
        {scores.some((score) => score && score.imputedParts.length > 0) && (
          <Text size={11} color="muted" style={styles.note}>
            {t('imputedNote')}
          </Text>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  hexagon: { paddingTop: spacing.lg },
  note: { paddingBottom: spacing.md },
});
