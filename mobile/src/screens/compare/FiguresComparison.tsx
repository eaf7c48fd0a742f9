import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { KEY_FIGURE_IDS, useFigureFormat } from '../../components/useFigureFormat';
import { Card } from '../../ui/Card';
import { SectionLabel } from '../../ui/SectionLabel';
import type { ComparedStock } from './compareSlots';
import { ComparisonTable } from './ComparisonTable';

/** A price per share says nothing beside another company's. */
const COMPARABLE_FIGURE_IDS = KEY_FIGURE_IDS.filter((figureId) => figureId !== 'targetPrice');

export function FiguresComparison({
  comparedStocks,
}: {
  comparedStocks: ComparedStock[];
}): ReactElement {
  const { t } = useTranslation('stockDetail');
  const { formatKeyFigure } = useFigureFormat();
  const rows = COMPARABLE_FIGURE_IDS.map((figureId) => ({
    label: t(`figures.${figureId}`),
    cells: comparedStocks.map(({ stock }) => ({ text: formatKeyFigure(figureId, stock) })),
  }));
  return (
    <>
      <SectionLabel label={t('figures.title')} />
      <Card padding="rows">
        <ComparisonTable comparedStocks={comparedStocks} rows={rows} />
      </Card>
    </>
  );
}
