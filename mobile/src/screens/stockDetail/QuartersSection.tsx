import type { QuarterResult, StockDocument } from '@yukgak/domain/documents/stocks';
import { formatPercent } from '@yukgak/domain/format';
import { getYearOnYearChange } from '@yukgak/domain/quarterGrowth';
import type { QuarterFigure } from '@yukgak/domain/quarterGrowth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChangeText } from '../../components/ChangeText';
import { spacing } from '../../theme/tokens';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { QuarterBars } from './QuarterBars';

/** The newest quarter back to the same quarter a year earlier. */
const SHOWN_QUARTER_COUNT = 5;

export function QuartersSection({ stock }: { stock: StockDocument }): ReactElement | null {
  const { t } = useTranslation('stockDetail');
  const { quarters, isFinancial } = stock;
  const shownQuarters = quarters.slice(-SHOWN_QUARTER_COUNT);
  const newestQuarter = shownQuarters.at(-1);
  // A financial company's revenue includes gross trading gains, so it says little about growth.
  const relevantFigures: QuarterFigure[] = isFinancial ? ['profit'] : ['revenue', 'profit'];
  const figures = relevantFigures.filter((figure) =>
    shownQuarters.some((quarter) => quarter[figure] !== null),
  );
  if (!newestQuarter || figures.length === 0) return null;

  return (
    <>
      <SectionLabel label={t('quarters.title')} />
      <Card style={styles.card}>
        {figures.map((figure) => (
          <View key={figure} style={styles.figure}>
            <View style={styles.heading}>
              <Text weight="semibold" style={styles.name}>
                {t(`quarters.${figure === 'revenue' ? figure : newestQuarter.profitMeasure}`)}
              </Text>
              <YearOnYearChange quarters={quarters} figure={figure} />
            </View>
            <QuarterBars quarters={shownQuarters} figure={figure} />
          </View>
        ))}
      </Card>
    </>
  );
}

function YearOnYearChange({
  quarters,
  figure,
}: {
  quarters: QuarterResult[];
  figure: QuarterFigure;
}): ReactElement | null {
  const { t } = useTranslation(['stockDetail', 'stock']);
  const change = getYearOnYearChange(quarters, figure);
  if (change === null) return null;
  return (
    <View accessible style={styles.heading}>
      <Text size={12} color="muted">
        {t('quarters.onTheYear')}
      </Text>
      {typeof change === 'number' ? (
        <ChangeText value={change} formatMagnitude={formatPercent} />
      ) : (
        <Badge label={t(`stock:tags.${change}`)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xl },
  figure: { gap: spacing.md },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexGrow: 1 },
});
