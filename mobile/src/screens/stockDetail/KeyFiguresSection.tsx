import type { StockDocument } from '@yukgak/domain/documents/stocks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { KEY_FIGURE_IDS, useFigureFormat } from '../../components/useFigureFormat';
import { spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';

export function KeyFiguresSection({ stock }: { stock: StockDocument }): ReactElement | null {
  const { t } = useTranslation('stockDetail');
  const { formatKeyFigure } = useFigureFormat();
  const figureIds = KEY_FIGURE_IDS.filter((figureId) => stock.keyFigures[figureId] !== null);
  if (figureIds.length === 0) return null;

  return (
    <>
      <SectionLabel label={t('figures.title')} />
      <Card style={styles.grid}>
        {figureIds.map((figureId) => (
          <View key={figureId} accessible style={styles.cell}>
            <Text size={12} color="muted">
              {t(`figures.${figureId}`)}
            </Text>
            <Text size={15} weight="semibold" mono>
              {formatKeyFigure(figureId, stock)}
            </Text>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: { width: '50%', gap: 2 },
});
